import { once } from 'node:events';
import { createServer } from 'node:net';

import { atOnce } from './testing/apiClient';
import { newRecordPath, pullAll, SAMPLES } from './testing/sampleRecords';
import { spawnServer } from './testing/serverProcess';
import { createStorage, POSTGRES_URL } from './testing/storage';

let storage;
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
});

test('acknowledged writes and sign-ins survive kill -9 and an immediate restart', async () => {
  const doomed = start();
  const member = await doomed.signIn();
  const acknowledged = [];
  await atOnce(8, async () => {
    for (;;) {
      const answer = await member.put(newRecordPath(), SAMPLES.reflection).catch(() => null);
      if (!answer) return;
      if (acknowledged.push(answer.data) === 150) doomed.kill('SIGKILL');
    }
  });

  const restarted = start();
  const { records } = await pullAll(member.at({ url: await restarted.ready() }));
  expect(acknowledged.length).toBeGreaterThanOrEqual(150);
  expect(records).toEqual(expect.arrayContaining(acknowledged));
  expect(await restarted.kill('SIGTERM')).toEqual({
    code: 0,
    output: expect.stringMatching(/^Companion is ready at \S+\n$/),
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
