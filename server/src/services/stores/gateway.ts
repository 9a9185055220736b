import type { Store } from '@companion/core/model/billing';

/** A subscription as its store describes it at one moment. Times are epoch milliseconds. */
export interface Standing {
  store: Store;
  /** Apple's original transaction id, or Play's purchase token. It outlasts renewals. */
  id: string;
  productId: string;
  sandbox: boolean;
  /** `unpaid` has never been paid for. `stalled` may come back by itself; `ended` will not. */
  state: 'active' | 'unpaid' | 'stalled' | 'ended';
  /** The end of what is paid for, or of the grace period. */
  expiresAt: number | null;
  renews: boolean;
  asOf: number;
  /** The account that the app named when buying. It may have been deleted since. */
  buyerId?: string;
  /** The id of the subscription that this one takes over from. */
  replaces?: string;
  /** Present while the store still waits to hear that the purchase was delivered. */
  acknowledge?(): Promise<void>;
}

export type PurchaseKey = Pick<Standing, 'store' | 'id' | 'sandbox'>;

/** Either method throws `NotOurPurchase` for a definite no. Any other error is a failed look-up. */
export interface StoreGateway {
  /** Checks what a phone sent, and gives the subscription's present standing. */
  verify(proof: string): Promise<Standing>;
  read(purchase: PurchaseKey): Promise<Standing>;
}

/** Forged, unknown to the store, or for another app or product. */
export class NotOurPurchase extends Error {
  override readonly name = 'NotOurPurchase';
}
