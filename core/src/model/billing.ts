export const STORES = ['apple', 'google'] as const;
export type Store = (typeof STORES)[number];

/**
 * The body of `POST /billing/store/verify`. When buying, the app gives the store the member's id,
 * as Apple's `appAccountToken` or Play's obfuscated account id.
 */
export interface StorePurchase {
  store: Store;
  /** StoreKit's signed transaction (`jwsRepresentation`), or Play's purchase token. */
  proof: string;
}

export type BillingSetup =
  | { kind: 'local' }
  /** A store that the operator has not set up has no products. */
  | { kind: 'store'; productIds: Record<Store, string[]> };
