import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@companion/core/model/time';

import { atOnce, newEmail, tally } from '../../testing/apiClient';
import { serverForSuite } from '../../testing/testServer';

const server = serverForSuite({ env: { TRUST_PROXY: '1', SIGN_IN_CALLS_PER_NETWORK: '150' } });
const request = (email) => server.guest.post('/auth/email/request', { email });
const verify = (email, code = server.codeFor(email)) =>
  server.guest.post('/auth/email/verify', { email, code });
const wrongCode = (email) => (server.codeFor(email) === '000000' ? '000001' : '000000');

let email;
beforeEach(() => {
  email = newEmail();
  server.clock.advance(HOUR_MS);
});

test('a code makes a member with an alias, and is in no reply', async () => {
  expect((await request(email)).data).toEqual({});
  const { data } = await verify(email);
  expect(data.user).toMatchObject({ role: 'member', onboarded: false, timezone: 'UTC' });
  expect(data.user.alias).toMatch(/^\w+ \w+$/);
  expect(JSON.stringify(data)).not.toContain(email);
});

test('an address and a code match however they are typed', async () => {
  const { user } = await server.signIn(email);
  await request(`  ${email.toUpperCase()} `);
  const { data } = await verify(`${email}\n`, server.codeFor(email).replace(/^.../, ' $& '));
  expect(data.user.id).toBe(user.id);
});

test.each([
  '',
  'sam',
  'a@example.org,b@example.org',
  'a@example.org\nBcc: x',
  '\u001b[2Ja@example.org',
  7,
  null,
])('the address %j is refused by name', async (typed) => {
  expect((await request(typed)).error).toMatchObject({ code: 'invalid_input', field: 'email' });
});

test('a code works once, even when sent twice at the same moment', async () => {
  await request(email);
  expect(tally(await atOnce(4, () => verify(email)))).toEqual({ ok: 1, code_expired: 3 });
});

test('a code expires, and is good only for its own address', async () => {
  await request(email);
  expect((await verify(newEmail(), server.codeFor(email))).error.code).toBe('code_expired');
  server.clock.advance(10 * MINUTE_MS);
  expect((await verify(email)).error.code).toBe('code_expired');
});

test('four slips are forgiven', async () => {
  await request(email);
  await atOnce(4, () => verify(email, wrongCode(email)));
  expect((await verify(email)).status).toBe(200);
});

test('a code takes five guesses however many arrive at once, and a new one works', async () => {
  await request(email);
  expect(tally(await atOnce(20, () => verify(email, wrongCode(email))))).toEqual({
    wrong_code: 5,
    code_expired: 15,
  });
  expect((await verify(email)).error.code).toBe('code_expired');
  server.clock.advance(30 * SECOND_MS);
  await request(email);
  expect((await verify(email)).status).toBe(200);
});

test('asking again too soon says how long to wait, until the code is used', async () => {
  await request(email);
  server.clock.advance(10 * SECOND_MS);
  const refused = await request(email);
  expect(refused.error).toMatchObject({ code: 'rate_limited', retryAfterSec: 20 });
  expect(refused.headers.get('retry-after')).toBe('20');
  expect((await verify(email)).status).toBe(200);
  expect((await request(email)).status).toBe(200);
});

test('an address gets five unused codes an hour and twenty a day', async () => {
  const sentEachHour = [];
  for (let hour = 0; hour < 5; hour += 1) {
    const answers = [];
    for (let minute = 0; minute < 7; minute += 1) {
      answers.push(await request(email));
      server.clock.advance(MINUTE_MS);
    }
    sentEachHour.push(tally(answers).ok ?? 0);
    server.clock.advance(HOUR_MS);
  }
  expect(sentEachHour).toEqual([5, 5, 5, 5, 0]);
});

test('one network’s limit leaves other networks alone', async () => {
  const requestFrom = (network) =>
    server.guest.send('/auth/email/request', {
      method: 'POST',
      headers: { 'x-forwarded-for': network },
      body: JSON.stringify({ email: newEmail() }),
    });
  expect(tally(await atOnce(152, () => requestFrom('192.0.2.1')))).toEqual({
    ok: 150,
    rate_limited: 2,
  });
  expect((await requestFrom('192.0.2.2')).status).toBe(200);
});

test('a waiting code is stored without its address or digits, and swept once expired', async () => {
  const stored = () =>
    server.context.database.query(
      'SELECT t::text FROM sign_in_codes t UNION SELECT t::text FROM throttles t',
    );
  await request(email);
  expect(JSON.stringify(await stored())).not.toMatch(
    new RegExp(`${email}|${server.codeFor(email)}`),
  );
  server.clock.advance(25 * HOUR_MS);
  for (const area of server.context.areas) await area.sweep?.();
  expect(await stored()).toEqual([]);
});
