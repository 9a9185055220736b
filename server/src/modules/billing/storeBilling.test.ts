import { decodeJwt } from 'jose/jwt/decode';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@companion/core/model/time';

import { createChain } from '../../services/stores/testing/certificates';
import { storesForSuite } from '../../services/stores/testing/suite';
import { atOnce, tally } from '../../testing/apiClient';

const suite = storesForSuite();
const { server, sweepAfter } = suite;
const MONTH_MS = 30 * DAY_MS;
const isSubscribed = (member) => server.context.entitlements.isSubscribed(member.user.id);
const verify = (member, store, proof) => member.post('/billing/store/verify', { store, proof });

/** The same events, in each store's own terms. */
const STORES = {
  apple: {
    buy: (buyer, more = {}) =>
      suite.stores.appStore.buy({ appAccountToken: buyer?.user.id, ...more }),
    proof: (bought) => suite.stores.appStore.proof(bought),
    renew: (bought) =>
      Object.assign(bought, { status: 1, expiresDate: server.clock.now + MONTH_MS }),
    cancel: (bought) => Object.assign(bought, { autoRenewStatus: 0 }),
    grace: (bought, until) => Object.assign(bought, { status: 4, gracePeriodExpiresDate: until }),
    stall: (bought) => Object.assign(bought, { status: 3 }),
    refund: (bought) => Object.assign(bought, { status: 5, revocationDate: server.clock.now }),
  },
  google: {
    buy: (buyer, more = {}) => suite.stores.play.buy({ accountId: buyer?.user.id, ...more }),
    proof: (bought) => bought.token,
    renew: (bought) =>
      Object.assign(bought, { state: 'ACTIVE', expiresAt: server.clock.now + MONTH_MS }),
    cancel: (bought) => Object.assign(bought, { state: 'CANCELED' }),
    grace: (bought, until) => Object.assign(bought, { state: 'IN_GRACE_PERIOD', expiresAt: until }),
    stall: (bought) => Object.assign(bought, { state: 'ON_HOLD' }),
    refund: (bought) => Object.assign(bought, { state: 'EXPIRED' }),
  },
};

async function subscriber(store, more = {}) {
  const member = await server.signIn();
  const bought = STORES[store].buy(member, more);
  const proof = await STORES[store].proof(bought);
  return { member, bought, proof, answer: await verify(member, store, proof) };
}

// Earlier tests' subscriptions would be re-read at every sweep.
afterEach(() => server.context.database.query('DELETE FROM store_purchases'));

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

describe('the App Store', () => {
  const notify = (body) => server.guest.post('/billing/apple/notifications', body);
  const announce = async (type, bought?) =>
    notify(await suite.stores.appStore.notification(type, bought));

  test('a sandbox purchase counts, and is marked', async () => {
    const { member } = await subscriber('apple', { environment: 'Sandbox' });
    const { data } = await member.get('/account/export');
    expect(data.storePurchases).toMatchObject([{ active: true, sandbox: true }]);
  });

  test.each([
    { bundleId: 'org.example.other' },
    { environment: 'Xcode' },
    { environment: 'LocalTesting' },
  ])('a transaction with %j is rejected', async (fields) => {
    expect((await subscriber('apple', fields)).answer.error.code).toBe('purchase_rejected');
  });

  test('a transaction or notification is rejected under another root, or once edited', async () => {
    const member = await server.signIn();
    const bought = STORES.apple.buy(member);
    const proof = await STORES.apple.proof(bought);
    const { signedPayload } = await suite.stores.appStore.notification('SUBSCRIBED', bought);
    const stranger = await createChain();
    const edited = (jws) => {
      const [header, , signature] = jws.split('.');
      const payload = Buffer.from(JSON.stringify({ ...decodeJwt(jws), edited: true }));
      return `${header}.${payload.toString('base64url')}.${signature}`;
    };
    const answers = [
      await verify(member, 'apple', await stranger.sign(decodeJwt(proof))),
      await verify(member, 'apple', edited(proof)),
      await notify({ signedPayload: await stranger.sign(decodeJwt(signedPayload)) }),
      await notify({ signedPayload: edited(signedPayload) }),
    ];
    expect(tally(answers)).toEqual({ purchase_rejected: 4 });
    expect(await isSubscribed(member)).toBe(false);
  });

  test('notifications grant and withdraw at once, and an old one undoes nothing', async () => {
    const member = await server.signIn();
    const bought = STORES.apple.buy(member, { appAccountToken: member.user.id.toUpperCase() });
    const subscribed = await suite.stores.appStore.notification('SUBSCRIBED', bought);
    await notify(subscribed);
    expect(await isSubscribed(member)).toBe(true);
    await announce('REFUND', STORES.apple.refund(bought));
    expect((await notify(subscribed)).status).toBe(200);
    expect(await isSubscribed(member)).toBe(false);
    await announce(
      'REFUND_REVERSED',
      Object.assign(bought, { status: 1, revocationDate: undefined }),
    );
    expect(await isSubscribed(member)).toBe(true);
  });

  test('a refund of an earlier period leaves the present one alone', async () => {
    const { member, bought } = await subscriber('apple');
    await announce('REFUND', STORES.apple.refund({ ...bought }));
    expect(await isSubscribed(member)).toBe(true);
  });

  test('an answer that was signed earlier never overwrites a later one', async () => {
    const { member, bought, proof } = await subscriber('apple');
    const before = { ...bought, signedDate: server.clock.now, revocationDate: undefined };
    server.clock.advance(1);
    await announce('REFUND', STORES.apple.refund(bought));
    Object.assign(bought, before);
    expect((await verify(member, 'apple', proof)).data.entitlement.active).toBe(false);
  });

  test('a notification that cannot be followed up is refused, and followed up at the next sweep', async () => {
    const { member, bought } = await subscriber('apple');
    suite.stores.outage = /./;
    expect((await announce('REFUND', STORES.apple.refund(bought))).status).toBe(503);
    suite.stores.outage = undefined;
    await sweepAfter(MINUTE_MS);
    expect(await isSubscribed(member)).toBe(false);
  });

  test('a test notification, or one about nobody here, is accepted and keeps nothing', async () => {
    const answers = [
      await announce('TEST'),
      await announce('DID_RENEW', STORES.apple.buy(undefined)),
    ];
    expect(tally(answers)).toEqual({ ok: 2 });
    expect(await server.context.database.query('SELECT FROM store_purchases')).toEqual([]);
  });

  test('subscriptions that Apple has forgotten do not hold up a renewal', async () => {
    const forgotten = await atOnce(10, () => subscriber('apple', { environment: 'Sandbox' }));
    for (const { bought } of forgotten) bought.environment = 'Cleared';
    const { member, proof } = forgotten[0];
    expect((await verify(member, 'apple', proof)).error.code).toBe('provider_unavailable');
    server.clock.advance(MINUTE_MS);
    const paying = await subscriber('apple');
    server.clock.advance(MONTH_MS + HOUR_MS);
    STORES.apple.renew(paying.bought);
    await sweepAfter(0);
    expect(await isSubscribed(paying.member)).toBe(true);
  });

  test('paying again from another account moves the subscription there', async () => {
    const { member, bought } = await subscriber('apple');
    const next = await server.signIn();
    Object.assign(bought, { appAccountToken: next.user.id, productId: 'plus.yearly' });
    await verify(next, 'apple', await STORES.apple.proof(bought));
    expect([await isSubscribed(member), await isSubscribed(next)]).toEqual([false, true]);
  });
});

describe('Google Play', () => {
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
});
