import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { atOnce, newEmail, tally } from './testing/apiClient';
import { newRecordPath, pullAll, SAMPLES } from './testing/sampleRecords';
import { createStorage, POSTGRES_URL } from './testing/storage';
import { startTestServer, TestClock } from './testing/testServer';

/** A way to the database that can be cut, as a restart cuts it. */
async function openRelay(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  const relay = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => sockets.delete(socket));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const own = relay.address().port;
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${own}` }).href,
    mend: () => once(relay.listen(own, '127.0.0.1'), 'listening'),
    cut() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}

(POSTGRES_URL ? describe : describe.skip)('instances on one PostgreSQL', () => {
  let storage, relay, first, second;
  const either = (index) => (index % 2 ? first : second);

  beforeAll(async () => {
    storage = await createStorage();
    relay = await openRelay(storage.env.DATABASE_URL);
    const clock = new TestClock();
    // They start together, so they race to migrate.
    [first, second] = await Promise.all([
      startTestServer({ storage, clock }),
      startTestServer({ storage, clock, env: { DATABASE_URL: relay.url } }),
    ]);
  });
  afterAll(async () => {
    await Promise.all([first.stop(), second.stop()]);
    relay.cut();
    await storage.remove();
  });

  test('share the limits on codes and guesses', async () => {
    const email = newEmail();
    const requests = await atOnce(10, (index) =>
      either(index).guest.post('/auth/email/request', { email }),
    );
    expect(tally(requests)).toEqual({ ok: 1, rate_limited: 9 });
    const code = (first.codeFor(email) || second.codeFor(email)) === '000000' ? '000001' : '000000';
    const guesses = await atOnce(20, (index) =>
      either(index).guest.post('/auth/email/verify', { email, code }),
    );
    expect(tally(guesses)).toEqual({ wrong_code: 5, code_expired: 15 });
  });

  test('share allowances', async () => {
    const member = await first.signIn();
    const path = newRecordPath('urge-session');
    await atOnce(20, async (index) => {
      await either(index).context.usage.chargeCoachMessage(member.user, 5);
      await member.at(either(index)).put(path, SAMPLES['urge-session']);
    });
    expect(await first.context.usage.today(member.user)).toMatchObject({
      coachMessages: 5,
      toolSessions: 1,
    });
  });

  test.each([
    ['sign-out', (member) => member.post('/auth/sign-out', { refreshToken: member.refreshToken })],
    ['deletion', (member) => member.delete('/account')],
  ])('both honour a %s, and tell their watchers', async (_name, end) => {
    const member = await first.signIn();
    const { signIns } = second.context;
    const watched = await signIns.authenticate(member.accessToken);
    const heard = new Promise((resolve) => signIns.watch(watched, resolve));
    await end(member);
    expect((await member.at(second).get('/account')).status).toBe(401);
    await heard;
  });

  test('one that loses the database says so, signs nobody out, and recovers', async () => {
    const member = await second.signIn();
    const answers = await atOnce(60, async (index) => {
      const answer = await (index % 4
        ? member.put(newRecordPath(), SAMPLES.reflection)
        : member.get('/account'));
      if (index === 10) relay.cut();
      return answer;
    });
    expect(answers.filter(({ status }) => status !== 200 && status !== 503)).toEqual([]);
    expect(
      tally([
        await member.get('/health'),
        await member.get('/account'),
        await member.post('/auth/refresh', { refreshToken: member.refreshToken }),
        await member.post('/auth/email/request', { email: member.email }),
      ]),
    ).toEqual({ unavailable: 4 });

    await relay.mend();
    const acknowledged = answers.map(({ data }) => data).filter((data) => data?.type);
    expect((await pullAll(member)).records).toEqual(expect.arrayContaining(acknowledged));
  });
});
