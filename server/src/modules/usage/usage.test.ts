import { HOUR_MS } from '@companion/core/model/time';

import { atOnce, tally } from '../../testing/apiClient';
import { newRecordPath, SAMPLES } from '../../testing/sampleRecords';
import { serverForSuite } from '../../testing/testServer';

const server = serverForSuite();
const session = SAMPLES['urge-session'];
const sessionsToday = async (member) =>
  (await server.context.usage.today(member.user)).toolSessions;

test('a session counts once however often it is sent, and deleting it refunds nothing', async () => {
  const member = await server.signIn();
  const path = newRecordPath('urge-session');
  await member.put(path, { ...session, outcome: null, endedAt: null, durationSec: 0 });
  expect(await sessionsToday(member)).toBe(0);
  await atOnce(8, (index) =>
    member.put(path, { ...session, updatedAt: `2027-01-06T03:0${index}:00Z` }),
  );
  await member.delete(path);
  await member.put(path, session);
  expect(await sessionsToday(member)).toBe(1);
});

test('sessions past the free one are never refused', async () => {
  const member = await server.signIn();
  expect(tally(await atOnce(6, () => member.put(newRecordPath('urge-session'), session)))).toEqual({
    ok: 6,
  });
  expect(await sessionsToday(member)).toBe(6);
});

test('a session counts on the day that it began in the account’s zone', async () => {
  const member = await server.signIn();
  await member.patch('/account', { timezone: 'America/New_York' });
  await member.put(newRecordPath('urge-session'), session);
  expect(await server.context.usage.history(member.user.id)).toEqual([
    { date: '2027-01-05', toolSessions: 1, coachMessages: 0 },
  ]);
});

test('twenty coach messages at once get exactly five, and no date is ever refilled', async () => {
  const { user } = await server.signIn();
  const allowedIn = async (timezone) => {
    const counts = await atOnce(20, () =>
      server.context.usage.chargeCoachMessage({ id: user.id, timezone }, 5),
    );
    return counts.filter((count) => count !== null).length;
  };
  expect(await allowedIn('UTC')).toBe(5);
  expect(await allowedIn('Europe/Paris')).toBe(0);
  expect(await allowedIn('Pacific/Auckland')).toBe(5);
  expect(await allowedIn('UTC')).toBe(0);
  server.clock.advance(12 * HOUR_MS);
  expect(await allowedIn('UTC')).toBe(0);
  expect(await server.context.usage.chargeCoachMessage(user, null)).toBe(6);
});
