import { MINUTE_MS } from '@companion/core/model/time';

import { createSignal } from '../support/signal';
import { App, holdTheClock, pass } from '../testing/app';
import { failure } from '../testing/fakeServer';
import { createBilling } from './createBilling';
import { watchPurchases } from './watchPurchases';

holdTheClock();

const ACTIVE = { active: true, productId: 'monthly', expiresAt: null, source: 'store' };
const BOUGHT = { id: '1', proof: 'good' };

/** A proof's text says how the server answers it. */
async function setUp({
  productIds = ['monthly', 'weekly', 'yearly', 'unknown'],
  hasShop = true,
  store = 'apple',
} = {}) {
  const app = await new App().signIn();
  const waiting = new Map();
  const shop = {
    store,
    products: async () => [
      { productId: 'yearly', title: 'Yearly', price: '39,99 €', period: 'P1Y' },
      { productId: 'weekly', title: 'Weekly', price: '1,99 €', period: 'P1W' },
      { productId: 'monthly', title: 'Monthly', price: '4,99 €', period: 'P1M' },
    ],
    buy: jest.fn(async () => (waiting.set(BOUGHT.id, BOUGHT), { outcome: 'purchased', ...BOUGHT })),
    owned: jest.fn(async () => []),
    unfinished: async () => [...waiting.values()],
    finish: jest.fn(async (id) => void waiting.delete(id)),
    addListener: jest.fn(() => ({ remove() {} })),
  };
  const answer = ({ path, body }, deliver) => {
    if (path !== '/billing/store/verify') return deliver();
    if (body.proof.startsWith('purchase_')) throw failure(body.proof);
    const entitlement = { ...ACTIVE, active: body.proof === 'good' };
    return Object.assign(app.server.accounts.get('ana'), { entitlement });
  };
  app.network = answer;
  const service = {
    fetch: jest.fn(async () => ({
      billing: { kind: 'store', productIds: { apple: [], google: [], [store]: productIds } },
    })),
  };
  const connectivity = { ...createSignal(), isOnline: () => true };
  return {
    app,
    shop,
    waiting,
    service,
    connectivity,
    answer,
    billing: createBilling(app.member, service, hasShop ? shop : null),
    watch: () => watchPurchases(app.member, shop, connectivity),
  };
}

test('lists the store’s own prices, in the operator’s order', async () => {
  expect(await (await setUp()).billing.getPlans()).toEqual([
    { productId: 'monthly', title: 'Monthly', price: '4,99 €', period: 'month' },
    { productId: 'yearly', title: 'Yearly', price: '39,99 €', period: 'year' },
  ]);
});

test.each([
  [{ hasShop: false }, /phone app/],
  [{ productIds: [] }, /not on sale/],
])('says why nothing is on sale with %j', async (options, reason) => {
  await expect((await setUp(options)).billing.getPlans()).rejects.toThrow(reason);
});

test('a purchase is bound to the member, recorded and finished', async () => {
  const { billing, shop, waiting } = await setUp();
  expect(await billing.purchase('monthly')).toBe('purchased');
  expect(shop.buy).toHaveBeenCalledWith('monthly', 'ana');
  expect([await billing.getEntitlement(), waiting.size]).toEqual([ACTIVE, 0]);
});

test('cancelled, pending and failed purchases change nothing', async () => {
  const { app, billing, shop } = await setUp();
  for (const outcome of ['cancelled', 'pending']) {
    shop.buy.mockResolvedValueOnce({ outcome });
    expect(await billing.purchase('monthly')).toBe(outcome);
  }
  shop.buy.mockRejectedValueOnce(new Error('Play answered 6'));
  await expect(billing.purchase('monthly')).rejects.toThrow(/Nothing has changed/);
  expect([app.sent('POST', '/billing'), await billing.getEntitlement()]).toEqual([[], null]);
});

test('the store is not opened while our server is out of reach', async () => {
  const { billing, shop, service } = await setUp();
  service.fetch.mockRejectedValueOnce(failure('offline'));
  await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: 'offline' });
  expect(shop.buy).not.toHaveBeenCalled();
});

test.each(['offline', 'provider_unavailable', 'rate_limited', 'internal'])(
  'a purchase met by %s stays unfinished until a later try records it',
  async (code) => {
    const { app, billing, shop, waiting, answer, watch } = await setUp();
    watch();
    await pass(0);
    app.network = () => Promise.reject(failure(code));
    expect(await billing.purchase('monthly')).toBe('unconfirmed');
    expect(shop.finish).not.toHaveBeenCalled();
    app.network = answer;
    await pass(5 * MINUTE_MS);
    expect([await billing.getEntitlement(), waiting.size]).toEqual([ACTIVE, 0]);
  },
);

test.each([
  [[], 'nothing-to-restore'],
  [['expired'], 'not-active'],
  [['purchase_in_use', 'good'], 'purchased'],
])('restoring %j ends in %s', async (proofs, outcome) => {
  const { billing, shop } = await setUp();
  shop.owned.mockResolvedValue(proofs.map((proof) => ({ id: proof, proof })));
  expect(await billing.restore()).toBe(outcome);
  shop.buy.mockResolvedValueOnce({ outcome: 'already-owned' });
  expect(await billing.purchase('monthly')).toBe(outcome);
});

test.each([
  ['purchase_in_use', 0],
  ['purchase_rejected', 1],
])('%s is reported, is not sent over and over, and leaves %i unfinished', async (code, left) => {
  const { app, billing, shop, waiting, connectivity, watch } = await setUp();
  const purchase = { id: '2', proof: code };
  waiting.set(purchase.id, purchase);
  watch();
  await pass(0);
  connectivity.emit();
  await pass(0);
  expect([app.sent('POST', '/billing').length, waiting.size]).toEqual([1, left]);
  shop.owned.mockResolvedValue([purchase]);
  await expect(billing.restore()).rejects.toMatchObject({ code });
});

test('a late approval unlocks by itself, but not once watching has stopped', async () => {
  const { app, billing, shop, watch } = await setUp();
  const stop = watch();
  const [[, announce]] = shop.addListener.mock.calls;
  announce(BOUGHT);
  await pass(0);
  expect(await billing.getEntitlement()).toEqual(ACTIVE);
  stop();
  announce({ id: '2', proof: 'good' });
  await pass(0);
  expect(app.sent('POST', '/billing')).toHaveLength(1);
});

test('only Restore may make the App Store ask for a password', async () => {
  const { billing, shop, watch } = await setUp();
  watch();
  await pass(0);
  await billing.purchase('monthly');
  expect(shop.owned).not.toHaveBeenCalled();
});

describe('on Google Play', () => {
  test('no second plan is sold on top of one that the server has yet to hear of', async () => {
    const { app, billing, shop, answer } = await setUp({ store: 'google' });
    app.network = () => Promise.reject(failure('provider_unavailable'));
    expect(await billing.purchase('monthly')).toBe('unconfirmed');
    shop.owned.mockResolvedValue([BOUGHT]);
    await expect(billing.purchase('yearly')).rejects.toThrow('provider_unavailable');
    app.network = answer;
    expect(await billing.purchase('yearly')).toBe('purchased');
    expect(shop.buy.mock.calls).toEqual([['monthly', 'ana']]);
  });

  test('a lapsed plan that the phone still lists does not stop a new one', async () => {
    const { billing, shop } = await setUp({ store: 'google' });
    shop.owned.mockResolvedValue([{ id: '0', proof: 'expired' }]);
    expect(await billing.purchase('yearly')).toBe('purchased');
    expect(shop.buy.mock.calls).toEqual([['yearly', 'ana']]);
  });

  test('a payment put right in the store unlocks on returning to the app', async () => {
    const { app, billing, shop, connectivity, watch } = await setUp({ store: 'google' });
    watch();
    await pass(0);
    shop.owned.mockResolvedValue([BOUGHT]);
    connectivity.emit();
    await pass(0);
    expect(await billing.getEntitlement()).toEqual(ACTIVE);
    await pass(15 * MINUTE_MS);
    expect(app.sent('POST', '/billing')).toHaveLength(1);
  });
});
