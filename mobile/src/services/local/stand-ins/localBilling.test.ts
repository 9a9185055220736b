import { App, holdTheClock } from '../../testing/app';
import { failure } from '../../testing/fakeServer';
import { createLocalBilling } from './localBilling';

holdTheClock();

const entitlement = { active: true, productId: 'local.monthly', expiresAt: null, source: 'store' };

test('a purchase updates the account before it resolves', async () => {
  const app = await new App().signIn();
  const billing = createLocalBilling(app.member);
  app.network = () => ({ ...app.member.account.get(), entitlement });
  expect(await billing.purchase('local.monthly')).toBe('purchased');
  expect(await billing.getEntitlement()).toEqual(entitlement);
});

test('restore tells nothing to restore from a failure', async () => {
  const app = await new App().signIn();
  const billing = createLocalBilling(app.member);
  app.network = () => Promise.reject(failure('not_found'));
  expect(await billing.restore()).toBe('nothing-to-restore');
  app.network = () => Promise.reject(failure('offline'));
  await expect(billing.restore()).rejects.toMatchObject({ code: 'offline' });
  expect(await billing.getEntitlement()).toBeNull();
});
