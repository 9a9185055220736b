import type { Plan } from '@companion/core/model/account';
import { isEntitled } from '@companion/core/rules/entitlement';

import { ApiFailure } from '../contracts/api';
import type { Member } from '../contracts/auth';
import type { Billing, PurchaseOutcome, Shop } from '../contracts/billing';
import { recordPurchase, wasRefused } from './recordPurchase';

/** A plan of any other length is left out, since the Paywall could not state its terms. */
const PERIODS: Record<string, Plan['period'] | undefined> = {
  P1M: 'month',
  P12M: 'year',
  P1Y: 'year',
};

function storeFailed(): never {
  throw new ApiFailure({
    code: 'provider_unavailable',
    message: 'The store could not do that just now. Nothing has changed. Please try again.',
  });
}

export function createStoreBilling(member: Member, shop: Shop, productIds: string[]): Billing {
  const entitled = (): boolean => isEntitled(member.account.get().entitlement, Date.now());

  async function restore(): Promise<PurchaseOutcome> {
    const purchases = await shop.owned().catch(storeFailed);
    const failures: unknown[] = [];
    // One purchase that is refused must not keep another from counting.
    for (const purchase of purchases)
      await recordPurchase(member, shop, purchase).catch((error) => failures.push(error));
    if (failures.length < purchases.length && entitled()) return 'purchased';
    if (failures.length > 0) throw failures[0];
    return purchases.length > 0 ? 'not-active' : 'nothing-to-restore';
  }

  return {
    async getPlans() {
      const products = await shop.products(productIds).catch(storeFailed);
      return productIds.flatMap((productId) => {
        const product = products.find((each) => each.productId === productId);
        const period = product && PERIODS[product.period];
        return period ? [{ productId, title: product.title, price: product.price, period }] : [];
      });
    },
    async purchase(productId) {
      // Play would sell this plan on top of one that it already bills for.
      if (shop.store === 'google' && (await restore()) === 'purchased') return 'purchased';
      const answer = await shop.buy(productId, member.id).catch(storeFailed);
      if (answer.outcome === 'already-owned') return restore();
      if (answer.outcome !== 'purchased') return answer.outcome;
      try {
        await recordPurchase(member, shop, answer);
      } catch (error) {
        if (wasRefused(error)) throw error;
        return 'unconfirmed';
      }
      return entitled() ? 'purchased' : 'not-active';
    },
    restore,
    getEntitlement: async () => member.account.get().entitlement,
  };
}
