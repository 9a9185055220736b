import { DAY_MS, HOUR_MS, MINUTE_MS } from '@companion/core/model/time';

import { atOnce } from '../../testing/apiClient';
import { billingForSuite, MONTH_MS, verify } from './testing/billingSuite';

const { suite, STORES, isSubscribed, subscriber } = billingForSuite();
const { server, sweepAfter } = suite;

test('a purchase is acknowledged, at the next sweep if that fails at first', async () => {
  expect((await subscriber('google')).bought.acknowledged).toBe(true);
  suite.stores.outage = /:acknowledge/;
  const { member, bought } = await subscriber('google');
  expect([await isSubscribed(member), bought.acknowledged]).toEqual([true, false]);
  suite.stores.outage = undefined;
  await sweepAfter(10 * MINUTE_MS);
  expect(bought.acknowledged).toBe(true);
});

test('a pending purchase changes nothing until it is paid', async () => {
  const { member, bought, answer } = await subscriber('google', { state: 'PENDING' });
  expect([answer.data.entitlement, bought.acknowledged]).toEqual([null, false]);
  STORES.google.renew(bought);
  await sweepAfter(HOUR_MS);
  expect([await isSubscribed(member), bought.acknowledged]).toEqual([true, true]);
});

test.each(['ON_HOLD', 'PAUSED', 'EXPIRED', 'PENDING_PURCHASE_CANCELED', 'SOMETHING_NEW'])(
  'the state %s grants nothing',
  async (state) => {
    const { member, answer } = await subscriber('google', { state });
    expect([answer.status, await isSubscribed(member)]).toEqual([200, false]);
  },
);

test('a change of plan retires the old token once it is paid for', async () => {
  const { member, proof } = await subscriber('google');
  const next = await server.signIn();
  const upgrade = STORES.google.buy(next, { linkedPurchaseToken: proof, state: 'PENDING' });
  await verify(next, 'google', upgrade.token);
  expect([await isSubscribed(member), await isSubscribed(next)]).toEqual([true, false]);
  await verify(next, 'google', STORES.google.renew(upgrade).token);
  await verify(member, 'google', proof);
  expect([await isSubscribed(member), await isSubscribed(next)]).toEqual([false, true]);
});

test('a token that Play denies takes nothing away, and is given up long after it lapses', async () => {
  const { member, bought } = await subscriber('google');
  bought.token = 'forgotten';
  await sweepAfter(DAY_MS);
  expect(await isSubscribed(member)).toBe(true);
  await sweepAfter(3 * MONTH_MS);
  const asked = suite.stores.requests.length;
  await sweepAfter(MONTH_MS);
  expect(suite.stores.requests).toHaveLength(asked);
});

test('a sweep re-reads more subscriptions than it asks about at once', async () => {
  const all = await atOnce(25, () => subscriber('google'));
  for (const { bought } of all) STORES.google.refund(bought);
  await sweepAfter(DAY_MS);
  expect(await Promise.all(all.map(({ member }) => isSubscribed(member)))).not.toContain(true);
});
