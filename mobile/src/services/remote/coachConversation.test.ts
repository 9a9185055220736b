import fc from 'fast-check';

import { createConversation } from './coachConversation';

const RISKY = 'I want to hurt myself';
const PAGE = 30;
const READY = { type: 'ready', coach: 'built-in', remaining: null };

let serial = 0;
const exchanges = (count) =>
  Array.from({ length: count }, () => ({
    id: `old${++serial}`,
    text: 'Hello',
    flaggedRisk: false,
    riskKind: null,
    createdAt: new Date(Date.now() + serial * 1000).toISOString(),
    reply: { text: 'Here' },
  }));
const idsOf = (turns) => turns.map(({ id }) => id);
const settle = () => jest.advanceTimersByTimeAsync(0);

function phone({ status = 'open', disk = new Map(), server = [] } = {}) {
  const sent = [];
  const refused = [];
  const raiseCrisisFlag = jest.fn();
  let hear;
  let ids = 0;
  const link = {
    status: () => status,
    tryNow: () => undefined,
    open: (onFrame) => ((hear = onFrame), () => undefined),
    send: async (frame) => status === 'open' && sent.push(frame) > 0,
  };
  const values = {
    get: (slot) => disk.get(slot.key) ?? slot.empty,
    set: async (slot, value) => void disk.set(slot.key, value),
  };
  const cache = { read: async (slot) => values.get(slot), write: values.set };
  const api = {
    async call(method, path) {
      if (status === 'offline') throw new Error('offline');
      if (method === 'DELETE') return void server.splice(0);
      const end = Number(path.split('before=')[1] ?? server.length);
      const start = Math.max(0, end - PAGE);
      const exchanges = server.slice(start, end).reverse();
      return { exchanges, next: start > 0 ? `${start}` : null, remaining: null, coach: 'built-in' };
    },
  };
  const member = { values, cache, api, account: { raiseCrisisFlag } };
  const chat = createConversation(member, link, () => `id${++ids}`);
  chat.start((text) => refused.push(text));
  const answer = (id) =>
    hear({ type: 'coach_message', id, text: 'Here', flaggedRisk: false, riskKind: null });
  return { chat, sent, refused, disk, raiseCrisisFlag, hear, answer };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('three retries and a late reply make one turn', () => {
  const { chat, sent, answer } = phone();
  chat.say('I skipped a meal');
  for (let tries = 0; tries < 3; tries += 1) {
    jest.advanceTimersByTime(30_000);
    expect(chat.thread().turns[0].unanswered).toBe('failed');
    chat.retry(chat.thread().turns[0]);
  }
  answer('id1');
  jest.advanceTimersByTime(30_000);
  expect(sent.map(({ id }) => id)).toEqual(['id1', 'id1', 'id1', 'id1']);
  expect(chat.thread().turns).toMatchObject([{ reply: { text: 'Here' }, unanswered: undefined }]);
});

test('the server can neither lower a flag nor send it to the Paywall', () => {
  const { chat, hear, answer, refused } = phone();
  chat.say(RISKY);
  hear({ type: 'error', id: 'id1', code: 'limit_reached' });
  answer('id1');
  expect(refused).toEqual([]);
  expect(chat.thread().turns).toMatchObject([{ flaggedRisk: true }]);
});

test('offline, a flagged message outlives a relaunch and is not sent by itself', () => {
  const { chat, disk, raiseCrisisFlag } = phone({ status: 'offline' });
  chat.say(RISKY);
  expect(raiseCrisisFlag).toHaveBeenCalled();
  const relaunched = phone({ disk });
  expect(relaunched.chat.thread().turns).toMatchObject([{ text: RISKY, flaggedRisk: true }]);
  expect(relaunched.sent).toEqual([]);
});

test('a double tap sends one message', () => {
  const { chat, sent } = phone();
  chat.say('I want to binge');
  chat.say('I want to binge');
  expect(sent).toHaveLength(1);
});

test('screening comes before the length limit', () => {
  const { chat, sent } = phone();
  expect(chat.say(`${RISKY}. ${'and so on '.repeat(500)}`)).toBe(false);
  expect(chat.thread().turns).toMatchObject([{ flaggedRisk: true, unanswered: 'too-long' }]);
  expect(sent).toEqual([]);
});

test('a message lost with its socket is sent again, unless it has already failed', async () => {
  const { chat, sent, hear, answer } = phone();
  chat.say('Too long ago');
  await jest.advanceTimersByTimeAsync(30_000);
  chat.say('Answered');
  chat.say('Lost');
  await settle();
  answer('id2');
  hear(READY);
  expect(idsOf(sent)).toEqual(['id1', 'id2', 'id3', 'id3']);
});

test('a new or retried message goes last, even when the clock is slow', async () => {
  const server = exchanges(2);
  const { chat } = phone({ server });
  chat.say('First');
  await chat.refresh();
  chat.say('Second');
  chat.retry(chat.thread().turns.find(({ id }) => id === 'id1'));
  await chat.refresh();
  expect(idsOf(chat.thread().turns)).toEqual([...idsOf(server), 'id2', 'id1']);
});

test('a refresh keeps the older pages, and the turns keep their identity', async () => {
  const { chat } = phone({ server: exchanges(100) });
  await chat.refresh();
  await chat.loadOlder();
  const before = chat.thread();
  await chat.refresh();
  expect(chat.thread().olderCursor).toBe(before.olderCursor);
  expect(chat.thread().turns.filter((turn) => before.turns.includes(turn))).toHaveLength(60);
});

test('a relaunch with no signal shows the thread, unless it was cleared', async () => {
  const { chat, disk } = phone({ server: exchanges(100) });
  await chat.refresh();
  await chat.loadOlder();
  const relaunch = async () => {
    await settle();
    const offline = phone({ disk, status: 'offline' }).chat;
    await offline.refresh();
    return offline.thread().turns;
  };
  expect(await relaunch()).toHaveLength(60);
  await chat.clear();
  expect(await relaunch()).toEqual([]);
});

test('whatever another phone does, paging back gives the server’s thread exactly', async () => {
  const step = fc.oneof(fc.constantFrom('older', 'refresh', 'relaunch', 'cleared'), fc.nat(40));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
      const place = { disk: new Map(), server: exchanges(200) };
      let { chat } = phone(place);
      for (const next of steps) {
        if (next === 'older') await chat.loadOlder();
        else if (next === 'refresh') await chat.refresh();
        else if (next === 'relaunch') ({ chat } = phone(place));
        else if (next === 'cleared') place.server.splice(0);
        else place.server.push(...exchanges(next));
        await settle();
      }
      await chat.refresh();
      while (chat.thread().olderCursor) await chat.loadOlder();
      expect(idsOf(chat.thread().turns)).toEqual(idsOf(place.server));
    }),
    { numRuns: 60 },
  );
});
