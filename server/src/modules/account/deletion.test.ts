import { RECORD_TYPES } from '@companion/core/model/records';

import { atOnce, tally } from '../../testing/apiClient';
import { newRecordPath, pullAll, SAMPLES } from '../../testing/sampleRecords';
import { serverForSuite } from '../../testing/testServer';
import { AREA_MODULES } from '..';

/** Tables that hold nothing of an account's. Any other must lead to `users` by a foreign key. */
const UNLINKED_TABLES = ['lessons', 'migrations', 'sign_in_codes', 'throttles'];

let erasureFails = false;
const fragileModule = {
  create: () => ({
    async erase() {
      if (erasureFails) throw new Error('Erasure failed');
    },
  }),
};
const server = serverForSuite({ modules: [...AREA_MODULES, fragileModule] });
const query = (text) => server.context.database.query(text);
const tables = async () =>
  (await query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")).map(
    (row) => row.tablename,
  );

async function everyRow() {
  const rows = [];
  for (const table of await tables()) {
    rows.push(
      ...(await query(`SELECT '${table} ' || t::text AS row FROM ${table} t`)).map(
        ({ row }) => row,
      ),
    );
  }
  // The count of calls from a network belongs to no account.
  return rows.filter((row) => !row.startsWith('throttles')).sort();
}

async function busyMember() {
  const member = await server.signInSubscriber();
  for (const type of RECORD_TYPES) await member.put(newRecordPath(type), SAMPLES[type]);
  await member.put('/account/push-token', { token: 'push', platform: 'android' });
  await server.guest.post('/auth/email/request', { email: member.email });
  return member;
}

test('every table leads to its account, so deletion cannot miss one', async () => {
  const linked = await query(`
    WITH RECURSIVE linked (id) AS (
      SELECT 'users'::regclass::oid
      UNION SELECT conrelid FROM pg_constraint JOIN linked ON confrelid = id WHERE confdeltype IN ('c', 'n')
    ) SELECT id::regclass::text AS name FROM linked`);
  const unlinked = (await tables()).filter((table) => !linked.some(({ name }) => name === table));
  expect(unlinked.sort()).toEqual(UNLINKED_TABLES);
});

test('deletion leaves every table as it was before the account', async () => {
  await busyMember();
  const before = await everyRow();
  const member = await busyMember();
  expect((await member.delete('/account')).status).toBe(200);
  expect(await everyRow()).toEqual(before);
});

test('every device is refused at once, and the address starts afresh', async () => {
  const tablet = await server.signIn();
  const phone = await server.signIn(tablet.email);
  await phone.put(newRecordPath(), SAMPLES.reflection);
  await phone.delete('/account');
  expect(
    tally([
      await phone.get('/account'),
      await tablet.put(newRecordPath(), SAMPLES.reflection),
      await server.guest.post('/auth/refresh', { refreshToken: tablet.refreshToken }),
    ]),
  ).toEqual({ unauthorized: 3 });
  const again = await server.signIn(phone.email);
  expect(again.user.id).not.toBe(phone.user.id);
  expect((await pullAll(again)).records).toEqual([]);
});

test('uploads that race the deletion leave nothing behind', async () => {
  const member = await busyMember();
  const answers = await atOnce(60, (index) => {
    if (index === 15) return member.delete('/account');
    if (index % 5 === 0)
      return member.post('/billing/local/purchase', { productId: 'local.monthly' });
    return member.put(newRecordPath('urge-session'), SAMPLES['urge-session']);
  });
  expect(answers[15].status).toBe(200);
  expect(answers.filter(({ status }) => status !== 200 && status !== 401)).toEqual([]);
  expect((await everyRow()).join()).not.toContain(member.user.id);
});

test('if one area cannot erase its part, nothing is erased', async () => {
  const member = await busyMember();
  const before = await everyRow();
  erasureFails = true;
  const { error } = await member.delete('/account');
  erasureFails = false;
  expect(error.code).toBe('internal');
  expect(await everyRow()).toEqual(before);
});
