import type { Entitlement, Plan } from '@companion/core/model/account';

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'nothing-to-restore';

/** Failures reject and change nothing. On success the account's entitlement is already updated. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  restore(): Promise<PurchaseOutcome>;
  getEntitlement(): Promise<Entitlement | null>;
}
