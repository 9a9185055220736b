import { createConversation } from './coachConversation';

const RISKY = 'I want to hurt myself';

function phone({ status = 'open', disk = new Map() } = {}) {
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
  const member = { values, account: { raiseCrisisFlag }, api: {} };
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

test('screening comes before the length limit', () => {
  const { chat, sent } = phone();
  expect(chat.say(`${RISKY}. ${'and so on '.repeat(500)}`)).toBe(false);
  expect(chat.thread().turns).toMatchObject([{ flaggedRisk: true, unanswered: 'too-long' }]);
  expect(sent).toEqual([]);
});
