import { ApiFailure } from '../contracts/api';
import type { Member } from '../contracts/auth';
import type { Billing, Shop } from '../contracts/billing';
import type { ServiceStore } from '../contracts/service';
import { createLocalBilling } from '../local/stand-ins/localBilling';
import { createStoreBilling } from './storeBilling';

/**
 * The server says whether billing is local or the store's. It is asked each time, so that nobody
 * pays while it is known to be out of reach.
 */
export function createBilling(member: Member, service: ServiceStore, shop: Shop | null): Billing {
  async function current(): Promise<Billing> {
    const { billing } = await service.fetch();
    if (billing.kind === 'local') return createLocalBilling(member);
    if (shop && billing.productIds[shop.store].length > 0)
      return createStoreBilling(member, shop, billing.productIds[shop.store]);
    throw new ApiFailure({
      code: 'forbidden',
      message: shop
        ? 'Subscriptions are not on sale on this phone yet.'
        : 'Subscriptions are bought and restored in the phone app. Yours then works here too.',
    });
  }

  return {
    getPlans: async () => (await current()).getPlans(),
    purchase: async (productId) => (await current()).purchase(productId),
    restore: async () => (await current()).restore(),
    getEntitlement: async () => member.account.get().entitlement,
  };
}
