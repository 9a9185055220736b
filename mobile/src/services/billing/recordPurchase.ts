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
  account.adopt(await api.call<Account>('POST', '/billing/store/verify', body));
  await shop.finish(id).catch(ignore);
}
