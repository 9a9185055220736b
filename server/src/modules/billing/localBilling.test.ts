import { DAY_MS } from '@companion/core/model/time';

import { serverForSuite } from '../../testing/testServer';

const server = serverForSuite();
const isSubscribed = (member) => server.context.entitlements.isSubscribed(member.user.id);

test('either plan subscribes its buyer alone, and restores on their other device', async () => {
  const bystander = await server.signIn();
  const { data: plans } = await server.guest.get('/billing/plans');
  expect(plans.map(({ period }) => period)).toEqual(['month', 'year']);
  for (const { productId, price } of plans) {
    expect(price).toContain('test');
    const member = await server.signIn();
    const { data } = await member.post('/billing/local/purchase', { productId });
    expect(data.entitlement).toMatchObject({ active: true, productId, source: 'store' });
    const tablet = await server.signIn(member.email);
    expect((await tablet.post('/billing/local/restore')).data).toEqual(data);
  }
  expect(await isSubscribed(bystander)).toBe(false);
});

test('an unknown plan, or a restore with nothing bought, changes nothing', async () => {
  const member = await server.signIn();
  expect((await member.post('/billing/local/purchase', { productId: 'gold' })).error.field).toBe(
    'productId',
  );
  expect((await member.post('/billing/local/restore')).error.code).toBe('not_found');
  expect(await isSubscribed(member)).toBe(false);
});

test('a plan lapses, and a restore renews it', async () => {
  const member = await server.signInSubscriber();
  server.clock.advance(365 * DAY_MS);
  expect(await isSubscribed(member)).toBe(false);
  await (await server.signIn(member.email)).post('/billing/local/restore');
  expect(await isSubscribed(member)).toBe(true);
});
