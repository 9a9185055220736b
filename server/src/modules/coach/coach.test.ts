import fc from 'fast-check';

import { DAY_MS } from '@companion/core/model/time';

import { readConfig } from '../../config/config';
import { says, startMockModel } from '../../services/model/testing/mockModelServer';
import { atOnce } from '../../testing/apiClient';
import { badValue } from '../../testing/badValues';
import { POSTGRES_URL } from '../../testing/storage';
import { serverForSuite, startTestServer } from '../../testing/testServer';
import { FLAGGED_FLOOD, FLOOD } from './reply.service';
import { connect, openSocket } from './testing/socketClient';

const CALM = 'I feel like bingeing';
const RISKY = 'I want to kill myself';
const server = serverForSuite();
let member;
let chat;
beforeEach(async () => {
  member = await server.signIn();
  chat = await connect(member);
});

const history = async () => (await member.get('/coach/messages')).data;
async function spend(count) {
  for (let index = 0; index < count; index++) await chat.say(CALM, { id: `m${index}` });
}

test('five a day, and a retry gets the stored reply even then', async () => {
  expect(chat.ready).toEqual({ type: 'ready', coach: 'built-in', remaining: 5 });
  const first = await chat.say(CALM, { id: 'a' });
  expect(first).toMatchObject({ type: 'coach_message', id: 'a', flaggedRisk: false, remaining: 4 });
  await spend(4);
  expect(await chat.say(CALM, { id: 'b' })).toEqual({
    type: 'error',
    id: 'b',
    code: 'limit_reached',
  });
  expect(await chat.say(CALM, { id: 'a' })).toEqual({ ...first, remaining: 0 });
  expect((await chat.say('hello', { id: 'a' })).code).toBe('limit_reached');
  expect((await history()).exchanges).toHaveLength(5);
  server.clock.advance(DAY_MS);
  expect((await chat.say(CALM)).remaining).toBe(4);
});

test.each([
  ['risky', RISKY, {}],
  ['risky and too long', `${'It was a long day. '.repeat(300)}${RISKY}`, {}],
  ['risky, under a known id', RISKY, { id: 'm0' }],
  ['risky, though the device says not', `${RISKY}\0`, { flaggedRisk: false }],
  ['flagged by the device alone', CALM, { id: 'm0', flaggedRisk: true, riskKind: 'suicide' }],
])('a sixth message that is %s is answered and raises the flag', async (_name, text, fields) => {
  await spend(5);
  expect(await chat.say(text, fields)).toMatchObject({ flaggedRisk: true, riskKind: 'suicide' });
  expect((await history()).exchanges.filter(({ flaggedRisk }) => flaggedRisk)).toHaveLength(1);
  await member.delete('/coach/messages');
  const { data } = await member.get('/account/export');
  expect(Date.parse(data.crisisUntil)).toBe(server.clock.now + DAY_MS);
  expect(data.dailyUsage[0].coachMessages).toBe(5);
});

test('twenty at once over four sockets allow exactly five', async () => {
  const chats = await atOnce(4, () => connect(member));
  const frames = await atOnce(20, (index) => chats[index % 4].say(CALM));
  expect(frames.filter(({ type }) => type === 'coach_message')).toHaveLength(5);
  expect(frames.filter(({ code }) => code === 'limit_reached')).toHaveLength(15);
  expect((await history()).exchanges).toHaveLength(5);
});

test('retries at once make one reply and one charge', async () => {
  const frames = await atOnce(4, () => chat.say(CALM, { id: 'a' }));
  expect(new Set(frames.map(({ text }) => text)).size).toBe(1);
  expect(await history()).toMatchObject({ exchanges: [{ id: 'a' }], remaining: 4 });
});

test('a subscriber pages through history, and meets only the flood limit', async () => {
  await member.post('/billing/local/purchase', { productId: 'local.yearly' });
  await spend(32);
  const newest = await history();
  const older = (await member.get(`/coach/messages?before=${newest.next}`)).data;
  expect([newest.exchanges.length, newest.exchanges[0].id, newest.remaining]).toEqual([
    30,
    'm31',
    null,
  ]);
  expect(older).toMatchObject({ exchanges: [{ id: 'm1' }, { id: 'm0' }], next: null });
  await atOnce(FLOOD.limit - 32, () => server.context.throttle.spend(FLOOD, member.user.id));
  expect((await chat.say(CALM)).code).toBe('rate_limited');
  expect((await chat.say(RISKY)).flaggedRisk).toBe(true);
  await atOnce(FLAGGED_FLOOD.limit - 1, () =>
    server.context.throttle.spend(FLAGGED_FLOOD, member.user.id),
  );
  expect(await chat.say(RISKY)).toMatchObject({ type: 'error', code: 'rate_limited' });
});

test('a report keeps the reply alone, outlives clearing and goes with the account', async () => {
  const { text } = await chat.say(CALM, { id: 'a' });
  expect((await (await server.signIn()).post('/coach/messages/a/report')).status).toBe(404);
  expect((await member.post('/coach/messages/a/report')).status).toBe(200);
  expect((await member.post('/coach/messages/a/report')).status).toBe(200);
  expect((await member.get('/account/export')).data.coachMessages).toMatchObject([{ text: CALM }]);
  await member.delete('/coach/messages');
  const { data } = await member.get('/account/export');
  expect(data).toMatchObject({ coachMessages: [], coachReports: [{ reply: { text } }] });
  expect(JSON.stringify(data) + server.logs.join()).not.toContain(CALM);
  expect((await chat.say(CALM, { id: 'a' })).remaining).toBe(3);
  await member.delete('/account');
  expect(await chat.closed).toBe(4401);
  expect(await server.context.database.query('SELECT 1 FROM coach_reports')).toEqual([]);
});

test('signing out closes the socket', async () => {
  await server.guest.post('/auth/sign-out', { refreshToken: member.refreshToken });
  expect(await chat.closed).toBe(4401);
});

test.each([{ type: 'auth', token: 'wrong' }, { type: 'user_message', id: 'a', text: CALM }, null])(
  'a first frame of %j is closed',
  async (frame) => {
    const stranger = await openSocket(server);
    stranger.send(frame);
    expect(await stranger.closed).toBe(4401);
  },
);

test('bad frames get an error or a close, and cost nothing', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.json()), async (raw) => {
      chat.socket.send(raw);
      expect((await chat.next()).code).toBe('invalid_input');
    }),
    { numRuns: 50 },
  );
  expect((await chat.say(' ')).code).toBe('invalid_input');
  expect((await chat.say(CALM, { id: '\0' })).code).toBe('invalid_input');
  expect((await chat.say('la '.repeat(1400))).code).toBe('too_large');
  chat.send({ type: 'ping' });
  expect(await chat.next()).toEqual({ type: 'pong' });
  chat.socket.send('x'.repeat(200_000));
  expect(await chat.closed).toBe(1009);
  expect((await connect(member)).ready.remaining).toBe(5);
});

test('each field of each frame is taken or refused, whatever it holds', async () => {
  await member.post('/billing/local/purchase', { productId: 'local.yearly' });
  const good = {
    type: 'user_message',
    id: 'a',
    text: CALM,
    flaggedRisk: true,
    riskKind: 'medical',
  };
  const fields = fc.constantFrom(...Object.keys(good), 'token', '__proto__');
  await fc.assert(
    fc.asyncProperty(fc.dictionary(fields, badValue, { minKeys: 1 }), async (bad) => {
      chat.send({ ...good, ...bad });
      const { type, code } = await chat.next();
      expect(['coach_message', 'invalid_input', 'too_large']).toContain(code ?? type);
      chat.send({ ...bad, type: 'ping' });
      expect(await chat.next()).toEqual({ type: 'pong' });
    }),
    { numRuns: 60 },
  );
  await fc.assert(
    fc.asyncProperty(badValue, async (token) => {
      const stranger = await openSocket(server);
      stranger.send({ type: 'auth', token });
      expect(await stranger.closed).toBe(4401);
    }),
    { numRuns: 40 },
  );
  expect(server.logs.join()).not.toContain('A request failed');
});

test('bytes that are no text get an error, or a close if they claim to be text', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array(), async (bytes) => {
      chat.socket.send(bytes);
      expect((await chat.next()).code).toBe('invalid_input');
    }),
    { numRuns: 30 },
  );
  chat.socket.send(Uint8Array.of(0xff), { binary: false });
  expect(await chat.closed).toBe(1007);
});

test('silent-first ignores the first attempt, and production refuses it', async () => {
  const env = { COACH_TEST_MODE: 'silent-first' };
  expect(() => readConfig({ ...env, NODE_ENV: 'production' }, '.')).toThrow('COACH_TEST_MODE');
  const silent = await startTestServer({ env });
  try {
    const client = await connect(await silent.signIn());
    client.send({ type: 'user_message', id: 'ignored', text: CALM });
    client.send({ type: 'user_message', id: 'retried', text: CALM });
    expect(await client.say(CALM, { id: 'retried' })).toMatchObject({
      id: 'retried',
      remaining: 4,
    });
  } finally {
    await silent.stop();
  }
});

test('a risk that only the model finds is answered with no allowance left', async () => {
  const verdicts = ['none', 'none', 'none', 'none', 'none', 'suicide', 'none'];
  const model = await startMockModel({ risk_verdict: verdicts.map((risk) => says({ risk })) });
  const withModel = await startTestServer({ env: { MODEL_URL: model.url } });
  try {
    chat = await connect(await withModel.signIn());
    expect(chat.ready.coach).toBe('model');
    await spend(5);
    expect(await chat.say(CALM)).toMatchObject({ riskKind: 'suicide', remaining: 0 });
    expect((await chat.say(CALM)).code).toBe('limit_reached');
  } finally {
    await withModel.stop();
    await model.close();
  }
});

(POSTGRES_URL ? test : test.skip)('two instances share one allowance', async () => {
  const other = await startTestServer({ storage: server.storage, clock: server.clock });
  try {
    const chats = await atOnce(4, (index) => connect(index % 2 ? member : member.at(other)));
    await atOnce(4, (index) => chats[index].say(CALM, { id: 'a' }));
    expect((await history()).remaining).toBe(4);
    const frames = await atOnce(20, (index) => chats[index % 4].say(CALM));
    expect(frames.filter(({ code }) => code === 'limit_reached')).toHaveLength(16);
    expect((await history()).exchanges).toHaveLength(5);
  } finally {
    await other.stop();
  }
});
