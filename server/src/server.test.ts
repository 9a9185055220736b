import { once } from 'node:events';
import { createServer } from 'node:net';

import { connect } from './modules/coach/testing/socketClient';
import { held, says, startMockModel } from './services/model/testing/mockModelServer';
import { atOnce } from './testing/apiClient';
import { newRecordPath, pullAll, SAMPLES } from './testing/sampleRecords';
import { spawnServer } from './testing/serverProcess';
import { createStorage, POSTGRES_URL } from './testing/storage';

const MESSAGE = { type: 'user_message', id: 'a', text: 'I feel like bingeing' };

let storage, model;
const spawned = [];
function start(env) {
  spawned.push(spawnServer({ ...storage.env, ...env }));
  return spawned.at(-1);
}

beforeEach(async () => {
  storage = await createStorage();
});
afterEach(async () => {
  await Promise.all(spawned.splice(0).map((server) => server.kill('SIGKILL')));
  await storage.remove();
  await model?.close();
  model = undefined;
});

/** A member whose message has reached the model, which holds its reply. */
async function startMidReply() {
  const reply = held(says({ reply: 'That sounds hard.', suggestions: [], tool: 'none' }));
  model = await startMockModel({ risk_verdict: [says({ risk: 'none' })], coach_reply: [reply] });
  const server = start({ MODEL_URL: model.url });
  const member = await server.signIn();
  const chat = await connect(member);
  chat.send(MESSAGE);
  await reply.asked;
  return { server, member, chat, reply };
}

test('kill -9 mid-sync and mid-reply loses nothing, and retries double nothing', async () => {
  const { server, member, chat, reply } = await startMidReply();
  const session = { ...SAMPLES['urge-session'], startedAt: '2020-01-06T02:00:00.000Z' };
  const acknowledged = [];
  const unanswered = await atOnce(8, async () => {
    for (;;) {
      const path = newRecordPath('urge-session');
      const answer = await member.put(path, session).catch(() => null);
      if (!answer) return path;
      if (acknowledged.push(answer.data) === 100) server.kill('SIGKILL');
    }
  });
  expect(await chat.closed).toBe(1006);
  reply.release();

  const again = member.at({ url: await start({ MODEL_URL: model.url }).ready() });
  expect((await pullAll(again)).records).toEqual(expect.arrayContaining(acknowledged));
  for (const path of unanswered) await again.put(path, session);
  const retrying = await connect(again);
  expect(retrying.ready.remaining).toBe(5);
  expect(await retrying.say(MESSAGE.text, MESSAGE)).toMatchObject({ remaining: 4 });

  const sessions = acknowledged.length + unanswered.length;
  const { records, coachMessages, dailyUsage } = (await again.get('/account/export')).data;
  expect(records).toHaveLength(sessions);
  expect(coachMessages).toMatchObject([{ text: MESSAGE.text }]);
  expect(dailyUsage[0].toolSessions).toBe(sessions);
});

test('SIGTERM closes idle sockets, takes no new work, and finishes a reply in flight', async () => {
  const { server, member, chat, reply } = await startMidReply();
  const idle = await connect(member);
  const exited = server.kill('SIGTERM');
  expect(await idle.closed).toBe(1012);
  await expect(connect(member)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
  reply.release();
  expect(await chat.next()).toMatchObject({ answeredBy: 'model', remaining: 4 });
  expect(await chat.closed).toBe(1012);
  expect(await exited).toEqual({
    code: 0,
    output: expect.stringMatching(/^Companion is ready at \S+\nSign-in code .*\n$/),
  });
});

test('a taken port gets one sentence', async () => {
  const squatter = createServer();
  await once(squatter.listen(0, '127.0.0.1'), 'listening');
  const ended = await start({ PORT: String(squatter.address().port) }).exited;
  squatter.close();
  expect(ended).toEqual({
    code: 1,
    output: expect.stringMatching(/^Port \d+ is already in use.*\.\n$/),
  });
});

(POSTGRES_URL ? test.skip : test)(
  'a data folder in use gets one sentence, and its owner carries on',
  async () => {
    const member = await start().signIn();
    expect(await start().exited).toEqual({
      code: 1,
      output: expect.stringMatching(/^The data folder .* is in use.*\.\n$/),
    });
    expect((await member.get('/account')).status).toBe(200);
  },
);
