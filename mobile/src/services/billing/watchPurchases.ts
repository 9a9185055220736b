import { MINUTE_MS } from '@companion/core/model/time';
import { isEntitled } from '@companion/core/rules/entitlement';

import type { Member } from '../contracts/auth';
import type { Shop, ShopPurchase } from '../contracts/billing';
import type { Connectivity } from '../contracts/connectivity';
import { coalesce, ignore } from '../support/turns';
import { recordPurchase, wasRefused } from './recordPurchase';

const LOOK_EVERY_MS = 5 * MINUTE_MS;

/** Brings the server each purchase that it lacks: approved late, renewed, or cut off by a kill. */
export function watchPurchases(member: Member, shop: Shop, connectivity: Connectivity): () => void {
  const heard = new Map<string, ShopPurchase>();
  const refused = new Set<string>();
  let stopped = false;

  /** Play announces nothing when a held or paused plan resumes, and lists plans with no password. */
  function unrecorded(): Promise<ShopPurchase[]> {
    const entitled = isEntitled(member.account.get().entitlement, Date.now());
    return shop.store === 'google' && !entitled ? shop.owned() : shop.unfinished();
  }

  const catchUp = coalesce(async () => {
    for (const purchase of await unrecorded().catch(() => [])) heard.set(purchase.id, purchase);
    for (const purchase of [...heard.values()]) {
      if (stopped || !connectivity.isOnline()) return;
      try {
        if (!refused.has(purchase.id)) await recordPurchase(member, shop, purchase);
        heard.delete(purchase.id);
      } catch (error) {
        if (wasRefused(error)) refused.add(purchase.id);
      }
    }
  });
  const look = (): void => void catchUp().catch(ignore);

  const listening = shop.addListener('purchase', (purchase) => {
    heard.set(purchase.id, purchase);
    look();
  });
  const unsubscribe = connectivity.subscribe(look);
  const timer = setInterval(look, LOOK_EVERY_MS);
  look();
  return () => {
    stopped = true;
    listening.remove();
    unsubscribe();
    clearInterval(timer);
  };
}
