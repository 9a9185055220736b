import { FLOOD } from './modules/coach/reply.service';
import { connect } from './modules/coach/testing/socketClient';
import { atOnce, newEmail, tally } from './testing/apiClient';
import { newRecordPath, pullAll, SAMPLES } from './testing/sampleRecords';
import { createStorage, POSTGRES_URL } from './testing/storage';
import { startTestServer, TestClock } from './testing/testServer';

(POSTGRES_URL ? describe : describe.skip)('instances on one PostgreSQL', () => {
  let storage, first, second;
  const either = (index) => (index % 2 ? first : second);

  beforeAll(async () => {
    storage = await createStorage();
    const clock = new TestClock();
    // They start together, so they race to migrate.
    [first, second] = await atOnce(2, () => startTestServer({ storage, clock }));
  });
  afterAll(async () => {
    await Promise.all([first.stop(), second.stop()]);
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
  ])('both honour a %s, and close its open sockets', async (_name, end) => {
    const member = await first.signIn();
    const chats = await atOnce(2, (index) => connect(member.at(either(index))));
    await end(member);
    expect((await member.at(second).get('/account')).status).toBe(401);
    expect(await Promise.all(chats.map(({ closed }) => closed))).toEqual([4401, 4401]);
  });

  test('a code from one works once on the other, and so do its tokens', async () => {
    const email = newEmail();
    await first.guest.post('/auth/email/request', { email });
    const proof = { email, code: first.codeFor(email) };
    const { data } = await second.guest.post('/auth/email/verify', proof);
    expect((await first.guest.post('/auth/email/verify', proof)).error.code).toBe('code_expired');
    const pairs = await atOnce(2, (index) =>
      either(index).guest.post('/auth/refresh', { refreshToken: data.refreshToken }),
    );
    expect(tally(pairs)).toEqual({ ok: 2 });
    expect(pairs[0].data).toEqual(pairs[1].data);
  });

  test('a phone that pulls while both write misses nothing', async () => {
    const member = await first.signIn();
    let writing = true;
    const writes = atOnce(60, (index) =>
      member.at(either(index)).put(newRecordPath(), SAMPLES.reflection),
    ).finally(() => (writing = false));
    const pulled = [];
    for (let turn = 0, cursor = '', more = true; more; turn++) {
      more = writing;
      const page = await pullAll(member.at(either(turn)), cursor);
      pulled.push(...page.records.map(({ id }) => id));
      cursor = page.cursor;
    }
    expect(pulled.sort()).toEqual((await writes).map(({ data }) => data.id).sort());
  });

  test('one carries on a conversation that the other began, under one flood limit', async () => {
    const member = await first.signIn();
    const [here, there] = await atOnce(2, (index) => connect(member.at(either(index))));
    expect((await here.say('I feel hopeless')).text).toMatch(/suicide|your life/);
    expect((await there.say('yes')).riskKind).toBe('suicide');
    await atOnce(FLOOD.limit - 1, () => first.context.throttle.spend(FLOOD, member.user.id));
    expect((await there.say('hello')).code).toBe('rate_limited');
  });
});
