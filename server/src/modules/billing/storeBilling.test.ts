import { DAY_MS, HOUR_MS, MINUTE_MS } from '@companion/core/model/time';

import { atOnce, tally } from '../../testing/apiClient';
import { billingForSuite, MONTH_MS, verify } from './testing/billingSuite';

const { suite, STORES, isSubscribed, subscriber } = billingForSuite();
const { server, sweepAfter } = suite;

describe.each(Object.entries(STORES))('%s', (store, events) => {
  test('a purchase subscribes its buyer, any number of times, and exports without its id', async () => {
    const { member, bought, proof, answer } = await subscriber(store);
    expect(answer.data.entitlement).toMatchObject({ active: true, productId: 'plus.monthly' });
    expect((await verify(member, store, proof)).data).toEqual(answer.data);
    const { data } = await member.get('/account/export');
    expect(data.storePurchases).toMatchObject([
      { store, productId: 'plus.monthly', sandbox: false },
    ]);
    expect(JSON.stringify(data)).not.toContain(bought.token ?? bought.originalTransactionId);
  });

  test('another product, or a made-up proof, is rejected', async () => {
    const { member, answer } = await subscriber(store, { productId: 'tip.jar' });
    const madeUp = ['made-up', '..', 'a/../../b?c', 'e30.e30.', 'é ', '\ud800', 'x'.repeat(9000)];
    const answers = await Promise.all(madeUp.map((proof) => verify(member, store, proof)));
    expect(tally([answer, ...answers])).toEqual({ purchase_rejected: 8 });
    expect(server.logs.at(-1)).toContain('A purchase was rejected');
    expect(await isSubscribed(member)).toBe(false);
  });

  test('it goes to the account that it was bought for, whoever sends it first', async () => {
    const [buyer, other] = [await server.signIn(), await server.signIn()];
    const proof = await events.proof(events.buy(buyer));
    expect((await verify(other, store, proof)).error.code).toBe('purchase_in_use');
    expect([await isSubscribed(buyer), await isSubscribed(other)]).toEqual([true, false]);
  });

  test('deletion releases it to exactly one new account, which then gets its renewals', async () => {
    const { member, bought, proof } = await subscriber(store);
    await member.delete('/account');
    const heirs = await atOnce(6, () => server.signIn());
    const answers = await Promise.all(heirs.map((heir) => verify(heir, store, proof)));
    expect(tally(answers)).toEqual({ ok: 1, purchase_in_use: 5 });
    server.clock.advance(MONTH_MS);
    events.renew(bought);
    await sweepAfter(DAY_MS);
    expect(await Promise.all(heirs.map(isSubscribed))).toEqual(answers.map(({ error }) => !error));
  });

  test('checks that race the deletion leave nothing behind', async () => {
    const { member, proof } = await subscriber(store);
    const answers = await atOnce(20, (index) =>
      index === 12 ? member.delete('/account') : verify(member, store, proof),
    );
    expect(answers.filter(({ status }) => status !== 200 && status !== 401)).toEqual([]);
    expect(await server.context.database.query('SELECT FROM store_purchases')).toEqual([]);
  });

  test('a renewal leaves no gap before the sweep that sees it', async () => {
    const { member, bought } = await subscriber(store);
    await sweepAfter(MONTH_MS - MINUTE_MS);
    server.clock.advance(10 * MINUTE_MS);
    events.renew(bought);
    expect(await isSubscribed(member)).toBe(true);
    await sweepAfter(0);
    server.clock.advance(MONTH_MS - HOUR_MS);
    expect(await isSubscribed(member)).toBe(true);
  });

  test('a cancelled one runs to the end of its period and no further', async () => {
    const { member, bought } = await subscriber(store);
    events.cancel(bought);
    await sweepAfter(MONTH_MS - 1);
    expect(await isSubscribed(member)).toBe(true);
    server.clock.advance(1);
    expect(await isSubscribed(member)).toBe(false);
  });

  test('a failed payment keeps it through the grace period, and a later payment brings it back', async () => {
    const { member, bought } = await subscriber(store);
    events.grace(bought, server.clock.now + MONTH_MS + 7 * DAY_MS);
    await sweepAfter(MONTH_MS + 6 * DAY_MS);
    expect(await isSubscribed(member)).toBe(true);
    events.stall(bought);
    await sweepAfter(DAY_MS);
    expect(await isSubscribed(member)).toBe(false);
    events.renew(bought);
    await sweepAfter(DAY_MS);
    expect(await isSubscribed(member)).toBe(true);
  });

  test('a refund is seen within a day, and a proof saved before it grants nothing', async () => {
    const { member, bought, proof } = await subscriber(store);
    await sweepAfter(HOUR_MS);
    events.refund(bought);
    await sweepAfter(DAY_MS);
    expect(await isSubscribed(member)).toBe(false);
    const { data } = await verify(await server.signIn(member.email), store, proof);
    expect(data.entitlement.active).toBe(false);

    const asked = suite.stores.requests.length;
    await sweepAfter(MONTH_MS);
    expect(suite.stores.requests).toHaveLength(asked);
  });

  test('an outage grants nothing, takes nothing and logs no proof, and the look-up is retried', async () => {
    const { member, bought, proof, answer } = await subscriber(store);
    events.refund(bought);
    suite.stores.outage = /./;
    const late = await subscriber(store);
    expect(late.answer.error.code).toBe('provider_unavailable');
    expect(await isSubscribed(late.member)).toBe(false);
    await sweepAfter(DAY_MS);
    expect(await server.context.entitlements.find(member.user.id)).toEqual(answer.data.entitlement);
    expect(server.logs.join()).not.toContain(proof);
    suite.stores.outage = undefined;
    await sweepAfter(10 * MINUTE_MS);
    expect(await isSubscribed(member)).toBe(false);
  });
});

test('a refund at one store leaves a subscription at the other in force', async () => {
  const { member, bought } = await subscriber('apple', {
    expiresDate: server.clock.now + 365 * DAY_MS,
  });
  await verify(member, 'google', STORES.google.buy(member, { productId: 'plus.yearly' }).token);
  STORES.apple.refund(bought);
  await sweepAfter(DAY_MS);
  expect(await server.context.entitlements.find(member.user.id)).toMatchObject({
    active: true,
    productId: 'plus.yearly',
  });
});

test('one member cannot use up the quota at a store', async () => {
  const member = await server.signIn();
  const answers = await atOnce(32, () => verify(member, 'google', 'made-up'));
  expect(tally(answers)).toEqual({ purchase_rejected: 30, rate_limited: 2 });
});
