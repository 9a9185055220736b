import { jest } from '@jest/globals';
import jwt from 'jsonwebtoken';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@companion/core/model/time';

import { ApiClient, atOnce, tally } from '../../testing/apiClient';
import { serverForSuite } from '../../testing/testServer';

const server = serverForSuite({ env: { ACCESS_TOKEN_SECONDS: '900' } });
const refresh = ({ refreshToken }) => server.guest.post('/auth/refresh', { refreshToken });
const signOut = ({ refreshToken }) => server.guest.post('/auth/sign-out', { refreshToken });
const statusWith = async (token) => (await new ApiClient(server.url, token).get('/account')).status;

test('an access token expires, and a refresh gives a new pair', async () => {
  const member = await server.signIn();
  server.clock.advance(15 * MINUTE_MS);
  expect(await statusWith(member.accessToken)).toBe(401);
  const { data } = await refresh(member);
  expect(data.refreshToken).not.toBe(member.refreshToken);
  expect(await statusWith(data.accessToken)).toBe(200);
});

test('a lost reply can be asked for again hours later, until its token has been used', async () => {
  const member = await server.signIn();
  await refresh(member);
  server.clock.advance(9 * HOUR_MS);
  const second = (await refresh(member)).data;
  expect(await statusWith(second.accessToken)).toBe(200);
  const third = (await refresh(second)).data;
  expect((await refresh(member)).status).toBe(401);
  expect((await refresh(third)).status).toBe(200);
});

test('tabs that refresh together are given the same successor', async () => {
  const member = await server.signIn();
  const answers = await atOnce(6, () => refresh(member));
  expect(tally(answers)).toEqual({ ok: 6 });
  expect(new Set(answers.map(({ data }) => data.refreshToken)).size).toBe(1);
});

test('a sign-in lasts while it is used, and ends after 180 idle days', async () => {
  let tokens = await server.signIn();
  for (const idleDays of [179, 179]) {
    server.clock.advance(idleDays * DAY_MS);
    tokens = (await refresh(tokens)).data;
  }
  server.clock.advance(180 * DAY_MS);
  expect((await refresh(tokens)).status).toBe(401);
});

test('signing out ends that device’s tokens at once, and no other’s', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email);
  const newer = (await refresh(phone)).data;
  expect(tally([await signOut(phone), await signOut(phone)])).toEqual({ ok: 2 });
  expect(await statusWith(newer.accessToken)).toBe(401);
  expect((await refresh(newer)).status).toBe(401);
  expect(await statusWith(tablet.accessToken)).toBe(200);
});

test('altered, unsigned and swapped tokens are refused', async () => {
  const { accessToken, refreshToken } = await server.signIn();
  const claims = jwt.decode(accessToken);
  const notAccess = [
    undefined,
    refreshToken,
    jwt.sign(claims, 'another secret'),
    jwt.sign(claims, '', { algorithm: 'none' }),
  ];
  for (const token of notAccess) expect(await statusWith(token)).toBe(401);
  for (const token of [accessToken, refreshToken.replace('.0.', '.1.'), `${refreshToken}x`]) {
    expect((await refresh({ refreshToken: token })).status).toBe(401);
    await signOut({ refreshToken: token });
  }
  expect(await statusWith(accessToken)).toBe(200);
});

test('first sign-ins at the same moment make one account', async () => {
  const results = await atOnce(5, () => server.context.signIns.begin('apple:001'));
  expect(new Set(results.map(({ user }) => user.id)).size).toBe(1);
});

test('a watcher hears of its own sign-out, or of the account’s deletion', async () => {
  const { signIns } = server.context;
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email);
  const heard = [jest.fn(), jest.fn(), jest.fn()];
  const counts = () => heard.map(({ mock }) => mock.calls.length);
  signIns.watch(await signIns.authenticate(phone.accessToken), heard[0]);
  signIns.watch(await signIns.authenticate(tablet.accessToken), heard[1]);
  signIns.watch(await signIns.authenticate(tablet.accessToken), heard[2])();
  await signOut(phone);
  await signIns.noticeEndedElsewhere();
  expect(counts()).toEqual([1, 0, 0]);
  await tablet.delete('/account');
  expect(counts()).toEqual([1, 1, 0]);
});
