import { isUUID } from 'class-validator';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@companion/core/model/time';

import type { Standing } from '../../services/stores/gateway';
import type { Clock } from '../../utils/clock';
import type { EntitlementService } from './entitlement.service';
import type { PurchaseRepository } from './purchase.repository';

export const CHECK_SOON_MS = 5 * MINUTE_MS;
/** A renewal is seen at the next sweep, and a paying member must not be locked out until then. */
const RENEWAL_LEEWAY_MS = 30 * MINUTE_MS;

/** Decides whose a subscription is, and keeps their entitlement in step with it. */
export class PurchaseService {
  constructor(
    private readonly purchases: PurchaseRepository,
    private readonly entitlements: EntitlementService,
    private readonly clock: Clock,
  ) {}

  /**
   * Gives the owner's id. That is the account named at the last payment while it exists, else the one
   * that holds the subscription or its predecessor, else the claimant. With none, nothing is kept.
   */
  record(standing: Standing, claimantId?: string): Promise<string | undefined> {
    const { store, id, productId, sandbox, replaces, expiresAt } = standing;
    return this.purchases.exclusively(async () => {
      const held = await this.purchases.find(store, id);
      if (held && held.asOf.getTime() > standing.asOf) return held.userId;

      const replaced = replaces ? await this.purchases.find(store, replaces) : undefined;
      const accounts = await this.purchases.holdAccounts(
        [standing.buyerId?.toLowerCase(), held?.userId, replaced?.userId, claimantId].filter(
          (userId): userId is string => isUUID(userId),
        ),
      );
      const [ownerId] = accounts;
      if (!ownerId) return undefined;

      const active = standing.state === 'active';
      const leeway = active && standing.renews ? RENEWAL_LEEWAY_MS : 0;
      await this.purchases.save({
        store,
        id,
        userId: ownerId,
        productId,
        sandbox,
        active,
        expiresAt: expiresAt === null ? null : new Date(expiresAt + leeway),
        replaces: replaces ?? null,
        asOf: new Date(standing.asOf),
        checkAt: nextCheck(standing, this.clock()),
      });
      await this.entitle(ownerId);
      for (const formerId of new Set([held?.userId, replaced?.userId])) {
        if (formerId && formerId !== ownerId && accounts.includes(formerId))
          await this.withdraw(formerId);
      }
      return ownerId;
    });
  }

  private async entitle(userId: string): Promise<void> {
    const [best] = await this.purchases.listPaid(userId);
    if (!best) return;
    const { active, productId, expiresAt } = best;
    await this.entitlements.record(userId, {
      active,
      productId,
      expiresAt: expiresAt.toISOString(),
      source: 'store',
    });
  }

  /** For an account that has lost a subscription to another. Any that it still has stay in force. */
  private async withdraw(userId: string): Promise<void> {
    const entitlement = await this.entitlements.find(userId);
    if (entitlement) await this.entitlements.record(userId, { ...entitlement, active: false });
    await this.entitle(userId);
  }
}

/** Daily, which is how a refund on Play is seen, and sooner when something is about to change. */
function nextCheck({ state, expiresAt, acknowledge }: Standing, now: number): Date | null {
  if (state === 'ended') return null;
  if (acknowledge) return new Date(now + CHECK_SOON_MS);
  if (state !== 'active') return new Date(now + (state === 'unpaid' ? HOUR_MS : DAY_MS));
  return new Date(Math.min(Math.max(expiresAt ?? 0, now + CHECK_SOON_MS), now + DAY_MS));
}
