import type { Entitlement, Plan } from '@companion/core/model/account';
import type { Store } from '@companion/core/model/billing';

export type PurchaseOutcome =
  | 'purchased'
  | 'cancelled'
  | 'pending'
  /** The store has taken it, and our server has yet to hear of it. */
  | 'unconfirmed'
  /** Genuine, but expired, refunded or unpaid. */
  | 'not-active'
  | 'nothing-to-restore';

/** Failures reject and change nothing. On success the account's entitlement is already updated. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  restore(): Promise<PurchaseOutcome>;
  getEntitlement(): Promise<Entitlement | null>;
}

export interface ShopProduct {
  productId: string;
  title: string;
  price: string;
  /** ISO 8601, such as P1M. */
  period: string;
}

export interface ShopPurchase {
  id: string;
  proof: string;
}

export type ShopAnswer =
  | ({ outcome: 'purchased' } & ShopPurchase)
  | { outcome: 'cancelled' | 'pending' | 'already-owned' };

/** The phone's own store, as `modules/store-billing` presents it. */
export interface Shop {
  store: Store;
  products(productIds: string[]): Promise<ShopProduct[]>;
  buy(productId: string, memberId: string): Promise<ShopAnswer>;
  /** May ask for the store's password, so it is for the Restore button alone. */
  owned(): Promise<ShopPurchase[]>;
  unfinished(): Promise<ShopPurchase[]>;
  finish(id: string): Promise<void>;
  /** Renewals, approvals and purchases made outside the app. */
  addListener(event: 'purchase', listener: (purchase: ShopPurchase) => void): { remove(): void };
}
