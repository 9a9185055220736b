import { decodeJwt } from 'jose/jwt/decode';

import { HOUR_MS, MINUTE_MS } from '@companion/core/model/time';

import { createChain } from '../../services/stores/testing/certificates';
import { atOnce, tally } from '../../testing/apiClient';
import { billingForSuite, MONTH_MS, verify } from './testing/billingSuite';

const { suite, STORES, isSubscribed, subscriber } = billingForSuite();
const { server, sweepAfter } = suite;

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
