import type { Account } from '@companion/core/model/account';
import { STORES, type Store, type StorePurchase } from '@companion/core/model/billing';
import { DAY_MS, MINUTE_MS } from '@companion/core/model/time';

import { createAppStore, type AppStore } from '../../services/stores/appStore';
import { describeFailure } from '../../services/stores/call';
import {
  NotOurPurchase,
  type PurchaseKey,
  type Standing,
  type StoreGateway,
} from '../../services/stores/gateway';
import { Play } from '../../services/stores/play';
import { ApiError } from '../../utils/apiError';
import type { AreaContext } from '../context';
import type { Rate } from '../throttle/throttle.service';
import type { PurchaseRepository } from './purchase.repository';
import { CHECK_SOON_MS, PurchaseService } from './purchase.service';

/** Each one spends the operator's quota at the store. */
const VERIFICATIONS: Rate = { name: 'purchase checks', limit: 30, windowMs: 10 * MINUTE_MS };
/** Play forgets a token this long after it expires. */
const FORGOTTEN_MS = 60 * DAY_MS;
const READS_AT_ONCE = 10;
const BATCHES_A_SWEEP = 100;

/** Everything granted here was first read from the store itself. A failed look-up changes nothing. */
export class StoreBillingService {
  private gateways: { apple?: AppStore; google?: StoreGateway } = {};
  private readonly ledger: PurchaseService;
  private stopped = false;

  constructor(
    private readonly purchases: PurchaseRepository,
    private readonly context: AreaContext,
  ) {
    this.ledger = new PurchaseService(purchases, context.entitlements, context.clock);
  }

  async start(): Promise<void> {
    const { appStore, play, urlOf } = this.context.config.stores;
    this.gateways = {
      apple: appStore && (await createAppStore(appStore, urlOf)),
      google: play && new Play(play, urlOf, this.context.clock),
    };
  }

  stop(): void {
    this.stopped = true;
  }

  async verify(userId: string, { store, proof }: StorePurchase): Promise<Account> {
    const { accounts, throttle } = this.context;
    const gateway = this.gateways[store];
    if (!gateway) throw storeUnavailable();
    await throttle.spend(VERIFICATIONS, userId);
    const standing = await gateway.verify(proof).catch((error: unknown) => {
      // A wrong package, product id or root certificate shows only as this, for every member.
      if (error instanceof NotOurPurchase) this.warn(store, error, 'A purchase was rejected');
      return this.refuse(store, error);
    });
    const ownerId = await this.settle(standing, userId);
    if (ownerId !== undefined && ownerId !== userId) {
      throw new ApiError(
        'purchase_in_use',
        'That subscription belongs to another account. Sign in the way you did when you subscribed.',
      );
    }
    return accounts.get(userId);
  }

  /**
   * Notifications come late, twice and out of order, and a refund may concern an earlier period,
   * so each is only a cue to look. An error makes Apple send it again.
   */
  async hearFromApple(signedPayload: string): Promise<void> {
    const { apple } = this.gateways;
    if (!apple) throw storeUnavailable();
    const purchase = await apple
      .subjectOf(signedPayload)
      .catch((error) => this.refuse('apple', error));
    if (!purchase) return;
    await this.purchases.schedule(purchase, new Date(this.context.clock()));
    await this.settle(await apple.read(purchase).catch((error) => this.refuse('apple', error)));
  }

  async rereadDue(): Promise<void> {
    await Promise.all(STORES.map((store) => this.rereadDueAt(store)));
  }

  private async rereadDueAt(store: Store): Promise<void> {
    const gateway = this.gateways[store];
    for (let batch = 0; gateway && batch < BATCHES_A_SWEEP && !this.stopped; batch += 1) {
      const now = this.context.clock();
      const due = await this.purchases.claimDue(
        store,
        new Date(now),
        new Date(now + CHECK_SOON_MS),
        READS_AT_ONCE,
      );
      const answered = await Promise.all(due.map((purchase) => this.reread(gateway, purchase)));
      // Nothing is left, or the store is down.
      if (!answered.includes(true)) return;
    }
  }

  /** True if the store answered. */
  private async reread(gateway: StoreGateway, purchase: PurchaseKey): Promise<boolean> {
    try {
      await this.settle(await gateway.read(purchase));
      return true;
    } catch (error) {
      this.warn(purchase.store, error, 'A subscription could not be re-read');
      if (!(error instanceof NotOurPurchase)) return false;
      const now = this.context.clock();
      await this.purchases.putOff(purchase, new Date(now + DAY_MS), new Date(now - FORGOTTEN_MS));
      return true;
    }
  }

  /** A failed acknowledgement is tried again at the next sweep, long before Play would refund. */
  private async settle(standing: Standing, claimantId?: string): Promise<string | undefined> {
    const ownerId = await this.ledger.record(standing, claimantId);
    if (ownerId === undefined) return undefined;
    await standing
      .acknowledge?.()
      .catch((error) => this.warn(standing.store, error, 'A purchase could not be acknowledged'));
    return ownerId;
  }

  private refuse(store: Store, error: unknown): never {
    if (error instanceof NotOurPurchase) {
      throw new ApiError('purchase_rejected', 'The store couldn’t confirm that purchase.');
    }
    this.warn(store, error, 'A store look-up failed');
    throw storeUnavailable();
  }

  private warn(store: Store, error: unknown, message: string): void {
    this.context.logger.warn({ store, ...describeFailure(error) }, message);
  }
}

function storeUnavailable(): ApiError {
  return new ApiError(
    'provider_unavailable',
    'We can’t check with the store just now. If you have paid, try Restore in a little while.',
  );
}
