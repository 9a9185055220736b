import { DAY_MS, HOUR_MS, toInstant } from '@companion/core/model/time';

import { newRecordPath, SAMPLES } from '../../testing/sampleRecords';
import { serverForSuite } from '../../testing/testServer';

const server = serverForSuite();
let member;
beforeEach(async () => {
  member = await server.signIn();
});

describe('profile', () => {
  test('a change touches only its own fields, tidied', async () => {
    const change = {
      goals: ['heal_habits'],
      reminderTime: '20:30',
      timezone: 'Asia/Kolkata',
      onboarded: true,
    };
    await member.patch('/account', {
      ...change,
      alias: '  Zoë   Rain ',
      patterns: ['binge', 'binge'],
    });
    const { data } = await member.patch('/account', { reminderTime: null });
    expect(data).toEqual({
      user: {
        ...member.user,
        ...change,
        alias: 'Zoë Rain',
        patterns: ['binge'],
        reminderTime: null,
      },
      entitlement: null,
      crisisUntil: null,
    });
  });

  test.each([
    ['alias', 'ab'],
    ['alias', null],
    ['alias', 'Deleted Member'],
    ['patterns', ['diet']],
    ['goals', 'heal_habits'],
    ['reminderTime', '24:00'],
    ['timezone', 'Mars/Olympus'],
    ['timezone', ['UTC']],
    ['onboarded', 'yes'],
  ])('%s of %j is refused by name and changes nothing', async (field, value) => {
    const { error } = await member.patch('/account', { onboarded: true, [field]: value });
    expect(error).toMatchObject({ code: 'invalid_input', field });
    expect((await member.get('/account')).data.user).toEqual(member.user);
  });

  test('no request sets a role, an identity or an entitlement', async () => {
    const { data } = await member.patch('/account', {
      role: 'moderator',
      id: 'x',
      authSubject: 'email:x',
      entitlement: { active: true },
      crisisUntil: '2030-01-01T00:00:00Z',
    });
    expect(data).toEqual({ user: member.user, entitlement: null, crisisUntil: null });
  });

  test('a shorter suspension never replaces a longer one', async () => {
    const longer = toInstant(server.clock.now + 7 * DAY_MS);
    await server.context.accounts.suspend(member.user.id, longer);
    await server.context.accounts.suspend(member.user.id, toInstant(server.clock.now + DAY_MS));
    expect((await member.get('/account')).data.user.suspendedUntil).toBe(longer);
  });
});

test('the crisis flag runs a day from the latest hit, which is never in the future', async () => {
  const { now } = server.clock;
  const raise = async (at) =>
    (await member.post('/account/crisis-flag', { raisedAt: toInstant(at) })).data.crisisUntil;
  expect(await raise(now - HOUR_MS)).toBe(toInstant(now + 23 * HOUR_MS));
  expect(await raise(now + 400 * DAY_MS)).toBe(toInstant(now + DAY_MS));
  expect(await raise(now - 5 * HOUR_MS)).toBe(toInstant(now + DAY_MS));
});

test('the ten newest push tokens are kept, each once', async () => {
  for (const name of 'abcdefghijkk') {
    server.clock.advance(1);
    await member.put('/account/push-token', { token: name, platform: 'ios' });
  }
  const rows = await server.context.database.query(
    'SELECT token FROM push_tokens WHERE user_id = $1 ORDER BY token',
    [member.user.id],
  );
  expect(rows.map(({ token }) => token).join('')).toBe('bcdefghijk');
});

test('the export holds the member’s live records, and no token or other member', async () => {
  const other = await server.signIn();
  await other.put(newRecordPath(), { ...SAMPLES.reflection, thoughts: 'Not theirs' });
  await member.put('/account/push-token', { token: 'push-token', platform: 'web' });
  await member.put(newRecordPath('urge-session'), SAMPLES['urge-session']);
  await member.delete(newRecordPath());
  const { data } = await member.get('/account/export');
  expect(data).toMatchObject({
    version: 1,
    user: member.user,
    records: [SAMPLES['urge-session']],
    dailyUsage: [{ date: '2027-01-06', toolSessions: 1 }],
  });
  for (const hidden of ['Not theirs', other.user.id, 'push-token', member.refreshToken]) {
    expect(JSON.stringify(data)).not.toContain(hidden);
  }
});
