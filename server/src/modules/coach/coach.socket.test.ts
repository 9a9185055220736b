import { once } from 'node:events';
import { createServer } from 'node:http';
import { jest } from '@jest/globals';

import { createLogger } from '../../config/logger';
import { atOnce } from '../../testing/apiClient';
import { CoachSocket } from './coach.socket';
import { CHARACTERS_PER_BEAT, SOCKETS_PER_MEMBER } from './memberLimits';
import { gateFor } from './testMode';
import { connect, openSocket } from './testing/socketClient';

// The socket alone, with no database, so that its timers can be moved by hand.
let http, coachSocket, member, replyTo;

async function start(mode) {
  replyTo = jest.fn(async (_userId, { id }) => ({ type: 'coach_message', id }));
  coachSocket = new CoachSocket({
    logger: createLogger('silent'),
    signIns: { authenticate: async (id) => ({ id }), watch: () => () => {} },
    replies: { standing: async () => ({}), replyTo },
    gate: gateFor(mode),
  });
  http = createServer().on('upgrade', (...args) => coachSocket.upgrade(...args));
  await once(http.listen(0, '127.0.0.1'), 'listening');
  member = { url: `http://127.0.0.1:${http.address().port}`, accessToken: 'sam' };
}

/** Frames keep their order, so a pong shows that the server has read all that came before. */
async function expectOpen(client) {
  client.send({ type: 'ping' });
  expect(await client.next()).toEqual({ type: 'pong' });
}

beforeEach(
  () => void jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }),
);
afterEach(async () => {
  await coachSocket.stop();
  await once(http.close(), 'close');
  jest.useRealTimers();
});

test('a socket has ten seconds to sign in', async () => {
  await start();
  const [silent, slow] = await atOnce(2, () => openSocket(member));
  jest.advanceTimersByTime(9999);
  slow.send({ type: 'auth', token: 'sam' });
  expect((await slow.next()).type).toBe('ready');
  jest.advanceTimersByTime(1);
  expect(await silent.closed).toBe(4401);
  await expectOpen(slow);
});

test('a socket that misses a ping is dropped at the next, and one that answers stays', async () => {
  await start();
  const alive = await connect(member);
  const dead = await openSocket(member, { autoPong: false });
  dead.send({ type: 'auth', token: 'sam' });
  await dead.next();
  jest.advanceTimersByTime(30_000);
  await Promise.all([once(alive.socket, 'ping'), once(dead.socket, 'ping')]);
  await Promise.all([expectOpen(alive), expectOpen(dead)]);
  jest.advanceTimersByTime(30_000);
  expect(await dead.closed).toBe(1006);
  await expectOpen(alive);
});

test('delayed holds a message for 35 seconds, and does not hold up a shutdown', async () => {
  await start('delayed');
  const chat = await connect(member);
  chat.send({ type: 'user_message', id: 'a', text: 'hello' });
  await expectOpen(chat);
  jest.advanceTimersByTime(34_999);
  await expectOpen(chat);
  expect(replyTo).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(await chat.next()).toEqual({ type: 'coach_message', id: 'a' });

  chat.send({ type: 'user_message', id: 'b', text: 'hello' });
  await expectOpen(chat);
  await coachSocket.stop();
  expect(await chat.closed).toBe(1012);
  expect(replyTo).toHaveBeenCalledTimes(1);
});

test('a shutdown gives up on a reply after 25 seconds', async () => {
  await start();
  replyTo.mockImplementation((_userId, _message, signal) => once(signal, 'abort'));
  const chat = await connect(member);
  chat.send({ type: 'user_message', id: 'a', text: 'hello' });
  await expectOpen(chat);
  const stopped = coachSocket.stop();
  jest.advanceTimersByTime(24_999);
  await expectOpen(chat);
  jest.advanceTimersByTime(1);
  await stopped;
  expect(await chat.closed).toBe(1006);
  expect(replyTo.mock.calls[0][2].aborted).toBe(true);
});

test('the 601st frame between two beats closes the socket', async () => {
  await start();
  const chat = await connect(member);
  await expectOpen(chat);
  for (let count = 2; count < 601; count++) chat.send({ type: 'ping' });
  expect(await chat.closed).toBe(1008);
});

test('a member’s text is limited over all their sockets, until the next beat', async () => {
  await start();
  const text = 'a'.repeat(CHARACTERS_PER_BEAT / 4);
  const [first, second] = await atOnce(2, () => connect(member));
  for (const chat of [first, second, first, second]) await chat.say(text);
  await expect(first.say('a')).rejects.toThrow('1008');
  await expect((await connect(member)).say('a')).rejects.toThrow('1008');
  expect(replyTo).toHaveBeenCalledTimes(4);
  const other = await connect({ ...member, accessToken: 'alex' });
  expect((await other.say(text)).type).toBe('coach_message');
  jest.advanceTimersByTime(30_000);
  expect((await second.say(text)).type).toBe('coach_message');
});

test('one socket too many closes that member’s oldest', async () => {
  await start();
  const other = await connect({ ...member, accessToken: 'alex' });
  const oldest = await connect(member);
  const rest = await atOnce(SOCKETS_PER_MEMBER, () => connect(member));
  expect(await oldest.closed).toBe(1008);
  await Promise.all([other, ...rest].map(expectOpen));
});
