import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { MINUTE_MS } from '@companion/core/model/time';

import { connect } from './modules/coach/testing/socketClient';
import { POSTGRES_BIN } from './testing/postgres';
import { newRecordPath, pullAll, SAMPLES } from './testing/sampleRecords';
import { createStorage, POSTGRES_URL } from './testing/storage';
import { startTestServer, TestClock } from './testing/testServer';

const run = promisify(execFile);
const SIGNING_SECRET = 'kept apart from the backup, and the same after it';

// The commands of docs/deployment.md.
const EMBEDDED = {
  save: ({ DATA_DIR }, file) => run('tar', ['-czf', file, '-C', DATA_DIR, '.']),
  async load({ DATA_DIR }, file) {
    await rm(path.join(DATA_DIR, 'database'), { recursive: true });
    await run('tar', ['-xzf', file, '-C', DATA_DIR]);
  },
};
const POSTGRES = {
  save: ({ DATABASE_URL }, file) =>
    run(`${POSTGRES_BIN}/pg_dump`, ['--format=custom', '--file', file, DATABASE_URL]),
  load: ({ DATABASE_URL }, file) =>
    run(`${POSTGRES_BIN}/pg_restore`, [
      '--single-transaction',
      '--no-owner',
      '--dbname',
      DATABASE_URL,
      file,
    ]),
};
const { save, load } = POSTGRES_URL ? POSTGRES : EMBEDDED;

(POSTGRES_URL && !POSTGRES_BIN ? describe.skip : describe)('a restore from backup', () => {
  const clock = new TestClock();
  const lineageOf = async (running) => (await running.guest.get('/lineage')).data.lineage;
  const start = (storage, env) =>
    startTestServer({ storage, clock, env: { SIGNING_SECRET, ...env } });
  const exported = async (member) => ({
    ...(await member.get('/account/export')).data,
    exportedAt: null,
  });
  const laterPath = newRecordPath();
  let folder, storages, server, member, atBackup, lineages, cursor, refreshToken;

  beforeAll(async () => {
    folder = await mkdtemp(path.join(tmpdir(), 'companion-backup-'));
    const backup = path.join(folder, 'backup');
    storages = [await createStorage(), await createStorage()];
    const [lost, fresh] = storages;

    server = await start(lost);
    member = await server.signInSubscriber();
    for (const [type, body] of Object.entries(SAMPLES)) await member.put(newRecordPath(type), body);
    await (await connect(member)).say('I feel like bingeing');
    atBackup = await exported(member);
    lineages = [await lineageOf(server)];
    await server.stop();
    await save(lost.env, backup);

    clock.advance(MINUTE_MS);
    server = await start(lost);
    await member.at(server).put(laterPath, SAMPLES.reflection);
    ({ cursor } = await pullAll(member.at(server)));
    ({ refreshToken } = member);
    for (let turn = 0; turn < 3; turn++) {
      ({ refreshToken } = (await server.guest.post('/auth/refresh', { refreshToken })).data);
    }
    lineages.push(await lineageOf(server));
    await server.stop();

    clock.advance(MINUTE_MS);
    await load(fresh.env, backup);
    server = await start(fresh);
    member = member.at(server);
  });
  afterAll(async () => {
    await server.stop();
    await Promise.all(storages.map((storage) => storage.remove()));
    await rm(folder, { recursive: true });
  });

  test('brings back all that the member had', async () => {
    expect(atBackup.records).toHaveLength(Object.keys(SAMPLES).length);
    expect(await exported(member)).toEqual(atBackup);
    expect((await (await connect(member)).say('Thank you')).type).toBe('coach_message');
  });

  test('changes the lineage, which a restart does not', async () => {
    expect(lineages[1]).toBe(lineages[0]);
    expect(await lineageOf(server)).not.toBe(lineages[0]);
  });

  test('keeps signed in a phone that has refreshed since the backup', async () => {
    expect((await server.guest.post('/auth/refresh', { refreshToken })).status).toBe(200);
  });

  test('takes a lost record again, beyond the cursors that other phones hold', async () => {
    expect((await pullAll(member, cursor)).records).toEqual([]);
    const { data } = await member.put(laterPath, SAMPLES.reflection);
    expect((await pullAll(member, cursor)).records).toEqual([data]);
  });

  test('can be announced by hand', async () => {
    const before = await lineageOf(server);
    await server.stop();
    server = await start(storages[1], { RESTORE_LABEL: 'snapshot of 6 January' });
    expect(await lineageOf(server)).not.toBe(before);
  });
});
