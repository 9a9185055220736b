import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { FOR_GOOD } from '@companion/core/rules/community';

import { inFeed, newPost, sendPost } from './modules/community/testing/community';
import { parseCommand } from './modules/operator/command';
import { Mailbox } from './modules/operator/mailbox';
import { OperatorService } from './modules/operator/operator.service';
import { createStorage, ROOT } from './testing/storage';
import { serverForSuite, startTestServer } from './testing/testServer';

async function operator(env, ...words) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/operator.ts', ...words], {
    cwd: ROOT,
    // Blank settings count as unset, and keep a developer's .env out of the test.
    env: { TSX_TSCONFIG_PATH: 'server/tsconfig.json', DATABASE_URL: '', NODE_ENV: '', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const [code] = await once(child, 'close');
  return { code, output };
}

const server = serverForSuite();
const run = (...words) => new OperatorService(server.context).run(parseCommand(words));
const queueStatus = async (member) => (await member.get('/moderation/queue')).status;

test('makes a moderator while the server runs, however the address is typed', async () => {
  const member = await server.signIn();
  const typed = ` ${member.email.toUpperCase()} `;
  expect(await operator(server.storage.env, 'moderator', 'add', typed)).toEqual({
    code: 0,
    output: 'That account is now a moderator.\n',
  });
  expect(await queueStatus(member)).toBe(200);
  await run('moderator', 'remove', member.email);
  expect(await queueStatus(member)).toBe(403);
});

test('makes a moderator while the server is stopped', async () => {
  const storage = await createStorage();
  const before = await startTestServer({ storage });
  const member = await before.signIn();
  await before.stop();
  const { code } = await operator(storage.env, 'moderator', 'add', member.email);
  const after = await startTestServer({ storage });
  const status = await queueStatus(member.at(after));
  await after.stop();
  await storage.remove();
  expect([code, status]).toEqual([0, 200]);
});

test.each(['runs', 'is stopped'])('deletes an account while the server %s', async (state) => {
  const storage = await createStorage();
  let own = await startTestServer({ storage });
  const [member, other] = [await own.signInSubscriber(), await own.signIn()];
  const postId = await newPost(member);
  if (state === 'is stopped') await own.stop();
  const { code } = await operator(storage.env, 'account', 'delete', member.email);
  if (state === 'is stopped') own = await startTestServer({ storage });
  const { status } = await member.at(own).get('/account');
  const post = await inFeed(other.at(own), postId);
  await own.stop();
  await storage.remove();
  expect([code, status]).toEqual([0, 401]);
  expect(post).toMatchObject({ alias: 'deleted member', body: '' });
});

test('lists a suspension without an address, and lifts it', async () => {
  const member = await server.signInSubscriber();
  const { id, alias } = member.user;
  await server.context.accounts.suspend(id, FOR_GOOD);
  expect((await run('suspension', 'list')).lines).toEqual([
    JSON.stringify({ id, until: FOR_GOOD, alias }),
  ]);
  expect((await run('suspension', 'lift', id.toUpperCase())).ok).toBe(true);
  expect((await sendPost(member)).status).toBe(200);
  expect((await run('suspension', 'lift', member.email)).ok).toBe(false);
});

describe('the mailbox', () => {
  const dataDir = () => path.join(server.storage.env.DATA_DIR, 'another');
  const folder = () => path.join(dataDir(), 'operator');
  const openMailbox = async () => {
    const mailbox = new Mailbox(dataDir());
    await mailbox.open();
    return mailbox;
  };

  test('drops what was left in it before the server started', async () => {
    await openMailbox();
    await writeFile(path.join(folder(), 'abandoned.request'), '{}');
    await openMailbox();
    expect(await readdir(folder())).toEqual([]);
  });

  test('answers a command that fails', async () => {
    const mailbox = await openMailbox();
    const asked = mailbox.ask({ name: 'moderator list' });
    const fail = () => Promise.reject(new Error('Broken'));
    let logged;
    while (!logged) await mailbox.answerAll(fail).catch((error) => (logged = error));
    expect((await asked).ok).toBe(false);
  });
});

test('makes no database where there is none', async () => {
  const DATA_DIR = path.join(server.storage.env.DATA_DIR, 'mistyped');
  const { code, output } = await operator({ DATA_DIR }, 'moderator', 'list');
  expect([code, existsSync(DATA_DIR)]).toEqual([1, false]);
  expect(output).toContain('There is no database');
});

test('finds an Apple or Google account by its id', async () => {
  const { id } = await server.context.accounts.findOrCreate('apple:001234.abcd');
  await run('moderator', 'add', id);
  expect((await run('moderator', 'list')).lines).toContain(`${id} apple:001234.abcd`);
  expect((await run('moderator', 'add', 'nobody@example.org')).ok).toBe(false);
});

test('lists reported coach replies, newest first, without their reporter', async () => {
  const { user } = await server.signIn();
  await server.context.database.query(
    `INSERT INTO coach_reports (user_id, exchange_position, reply, reported_at) VALUES
       ($1, 1, '{"text":"Older"}', '2027-01-01Z'), ($1, 2, '{"text":"Newer"}', '2027-01-02Z')`,
    [user.id],
  );
  expect((await run('coach-reports')).lines).toHaveLength(2);
  expect((await run('coach-reports', '1')).lines).toEqual([
    '{"reportedAt":"2027-01-02T00:00:00.000Z","reply":{"text":"Newer"}}',
  ]);
});

test.each([
  '',
  'moderator',
  'moderator add',
  'moderator add nobody',
  'moderator add a@example.org b@example.org',
  'moderator promote a@example.org',
  'account delete',
  'account delete everyone',
  'suspension list a@example.org',
  'coach-reports 0',
  'coach-reports many',
])('"%s" is no command', (line) => {
  expect(parseCommand(line.split(' '))).toBeNull();
});
