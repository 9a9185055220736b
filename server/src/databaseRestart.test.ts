import { setTimeout as sleep } from 'node:timers/promises';

import { connect, openSocket } from './modules/coach/testing/socketClient';
import { held, says, startMockModel } from './services/model/testing/mockModelServer';
import { atOnce, tally } from './testing/apiClient';
import { POSTGRES_BIN, startPostgres } from './testing/postgres';
import { newRecordPath, pullAll, SAMPLES } from './testing/sampleRecords';
import { spawnServer } from './testing/serverProcess';
import { createStorage, POSTGRES_URL } from './testing/storage';

const CALM = 'I feel like bingeing';
const SAFE = says({ risk: 'none' });

/** Polls, with the test's own timeout as the bound. */
async function until(condition) {
  while (!(await condition())) await sleep(10);
}

(POSTGRES_URL && POSTGRES_BIN ? describe : describe.skip)('when PostgreSQL restarts', () => {
  const plan = { risk_verdict: [SAFE] };
  let postgres, storage, model, server, member, chat;
  const isReady = async () => (await member.get('/health')).status === 200;

  beforeAll(async () => {
    [postgres, storage, model] = await Promise.all([
      startPostgres(),
      createStorage(),
      startMockModel(plan),
    ]);
    // In a process of its own, where an unhandled error would be fatal.
    server = spawnServer({ ...storage.env, DATABASE_URL: postgres.url, MODEL_URL: model.url });
  });
  beforeEach(async () => {
    member = await server.signIn();
    await member.post('/billing/local/purchase', { productId: 'local.yearly' });
    chat = await connect(member);
  });
  afterAll(async () => {
    await server.kill('SIGKILL');
    await Promise.all([postgres.remove(), storage.remove(), model.close()]);
  });

  test.each(['fast', 'immediate'])(
    'under load (%s), retries lose and double nothing, on the same socket',
    async (mode) => {
      const lineage = (await member.get('/lineage')).data;
      const [written, replies] = [[], []];
      const refusals = new Set();
      let loading = true;
      async function insist(attempt) {
        await until(async () => {
          const code = await attempt();
          if (code) refusals.add(code);
          return code !== 'unavailable';
        });
      }
      async function write(path = newRecordPath('urge-session')) {
        await insist(async () => (await member.put(path, SAMPLES['urge-session'])).error?.code);
        written.push(path);
      }
      async function talk(id = `m${replies.length}`) {
        await insist(async () => (await chat.say(CALM, { id })).code);
        replies.unshift(id);
      }
      const load = atOnce(7, async (index) => {
        while (loading && (index > 0 || replies.length < 30)) await (index > 0 ? write() : talk());
      });

      await until(() => written.length > 20 && replies.length > 1);
      await postgres.stop(mode);
      await until(() => refusals.size > 0);
      await postgres.start();
      const before = written.length;
      await until(() => written.length > before + 20);
      loading = false;
      await load;
      await talk();

      expect([...refusals]).toEqual(['unavailable']);
      const { records } = await pullAll(member);
      expect(records.map(({ type, id }) => `/records/${type}/${id}`).sort()).toEqual(
        written.sort(),
      );
      const { coachMessages, dailyUsage } = (await member.get('/account/export')).data;
      const total = (count) => dailyUsage.reduce((sum, day) => sum + day[count], 0);
      expect(coachMessages.map(({ id }) => id).reverse()).toEqual(replies);
      expect([total('coachMessages'), total('toolSessions')]).toEqual([
        replies.length,
        written.length,
      ]);
      expect((await member.get('/lineage')).data).toEqual(lineage);
    },
  );

  test('meanwhile the server is alive, signs nobody out, and passes on a crisis that it finds', async () => {
    const verdict = held(says({ risk: 'suicide' }));
    plan.risk_verdict = [verdict];
    const screened = chat.say(CALM);
    await verdict.asked;
    await postgres.stop();
    verdict.release();
    plan.risk_verdict = [SAFE];
    expect(await screened).toMatchObject({ type: 'coach_message', riskKind: 'suicide' });

    expect((await fetch(`${member.url}/ping`)).status).toBe(204);
    const answers = [
      await member.get('/health'),
      await member.get('/account'),
      await member.post('/auth/refresh', { refreshToken: member.refreshToken }),
      await member.post('/auth/email/request', { email: member.email }),
    ];
    expect(tally(answers)).toEqual({ unavailable: 4 });
    expect(answers.map(({ status }) => status)).toEqual([503, 503, 503, 503]);
    const newcomer = await openSocket(member);
    newcomer.send({ type: 'auth', token: member.accessToken });
    expect(await newcomer.closed).toBe(1013);

    await postgres.start();
    await until(isReady);
    expect((await chat.say(CALM)).type).toBe('coach_message');
  });
});
