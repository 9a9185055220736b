import type { Store } from '@companion/core/model/billing';

import type { Database } from '../../database/database';
import type { PurchaseKey } from '../../services/stores/gateway';

export interface Purchase extends PurchaseKey {
  userId: string;
  productId: string;
  active: boolean;
  /** Null until it has been paid for. */
  expiresAt: Date | null;
  replaces: string | null;
  asOf: Date;
  /** When to ask the store again, if ever. */
  checkAt: Date | null;
}

export type PaidPurchase = Pick<Purchase, 'store' | 'productId' | 'sandbox' | 'active'> & {
  expiresAt: Date;
};

export class PurchaseRepository {
  constructor(private readonly database: Database) {}

  /** One change can touch several purchases and accounts. Changes are few and brief, so they queue. */
  exclusively<T>(work: () => Promise<T>): Promise<T> {
    return this.database.transaction(async () => {
      await this.database.query("SELECT pg_advisory_xact_lock(hashtext('store_purchases'))");
      return work();
    });
  }

  /** Those of the accounts that exist, in the order given. None can be deleted until the commit. */
  async holdAccounts(userIds: string[]): Promise<string[]> {
    const rows = await this.database.query<{ id: string }>(
      'SELECT id FROM users WHERE id = ANY($1::uuid[]) FOR KEY SHARE',
      [userIds],
    );
    return userIds.filter((userId) => rows.some(({ id }) => id === userId));
  }

  async find(store: Store, id: string): Promise<Pick<Purchase, 'userId' | 'asOf'> | undefined> {
    const [row] = await this.database.query<Purchase>(
      'SELECT user_id AS "userId", as_of AS "asOf" FROM store_purchases WHERE store = $1 AND id = $2',
      [store, id],
    );
    return row;
  }

  /** The one that grants the most comes first. One that another has replaced grants nothing. */
  listPaid(userId: string): Promise<PaidPurchase[]> {
    return this.database.query<PaidPurchase>(
      `SELECT store, product_id AS "productId", sandbox, expires_at AS "expiresAt",
         active AND NOT EXISTS (
           SELECT FROM store_purchases WHERE store = own.store AND replaces = own.id) AS active
       FROM store_purchases own WHERE user_id = $1 AND expires_at IS NOT NULL
       ORDER BY 5 DESC, expires_at DESC`,
      [userId],
    );
  }

  async save(purchase: Purchase): Promise<void> {
    const { store, id, userId, productId, sandbox, active, expiresAt, replaces, asOf, checkAt } =
      purchase;
    await this.database.query(
      `INSERT INTO store_purchases
         (store, id, user_id, product_id, sandbox, active, expires_at, replaces, as_of, check_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
       ON CONFLICT (store, id) DO UPDATE SET user_id = $3, product_id = $4, sandbox = $5,
         active = $6, expires_at = $7, as_of = $9, check_at = $10,
         replaces = COALESCE($8, store_purchases.replaces)`,
      [store, id, userId, productId, sandbox, active, expiresAt, replaces, asOf, checkAt],
    );
  }

  async schedule({ store, id }: PurchaseKey, checkAt: Date): Promise<void> {
    await this.database.query(
      'UPDATE store_purchases SET check_at = $3 WHERE store = $1 AND id = $2',
      [store, id, checkAt],
    );
  }

  /** For one that the store denies knowing: it is asked about until it has long lapsed. */
  async putOff({ store, id }: PurchaseKey, checkAt: Date, lapsedBefore: Date): Promise<void> {
    await this.database.query(
      `UPDATE store_purchases SET check_at = CASE WHEN expires_at > $4 THEN $3::timestamptz END
       WHERE store = $1 AND id = $2`,
      [store, id, checkAt, lapsedBefore],
    );
  }

  /** Takes purchases that are due, and puts them off so that no other instance takes them too. */
  claimDue(store: Store, now: Date, retryAt: Date, limit: number): Promise<PurchaseKey[]> {
    return this.database.query<PurchaseKey>(
      `WITH due AS MATERIALIZED (
         SELECT id FROM store_purchases WHERE store = $1 AND check_at <= $2
         ORDER BY check_at LIMIT $4 FOR UPDATE SKIP LOCKED)
       UPDATE store_purchases SET check_at = $3 WHERE store = $1 AND id IN (SELECT id FROM due)
       RETURNING store, id, sandbox`,
      [store, now, retryAt, limit],
    );
  }
}
