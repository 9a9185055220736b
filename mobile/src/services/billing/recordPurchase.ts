import type { Account } from '@companion/core/model/account';
import type { StorePurchase } from '@companion/core/model/billing';

import { failedWith } from '../contracts/api';
import type { Member } from '../contracts/auth';
import type { Shop, ShopPurchase } from '../contracts/billing';
import { ignore } from '../support/turns';

/** Sending it again would get the same answer. */
export function wasRefused(error: unknown): boolean {
  return failedWith(error, 'purchase_rejected', 'purchase_in_use', 'invalid_input');
}

/** Finishes a purchase only once the server has it. Until then the store keeps offering it. */
export async function recordPurchase(
  { api, account }: Member,
  shop: Shop,
  { id, proof }: ShopPurchase,
): Promise<void> {
  const body: StorePurchase = { store: shop.store, proof };
  const finish = (): Promise<void> => shop.finish(id).catch(ignore);
  try {
    account.adopt(await api.call<Account>('POST', '/billing/store/verify', body));
  } catch (error) {
    // The server has it for its owner. Left unfinished, it can stop StoreKit from selling again.
    if (failedWith(error, 'purchase_in_use')) await finish();
    throw error;
  }
  await finish();
}
