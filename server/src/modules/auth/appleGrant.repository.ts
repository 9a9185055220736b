import { randomUUID } from 'node:crypto';

import type { Database } from '../../database/database';

export interface AppleGrant {
  id: string;
  sealedToken: string;
  retries: number;
}

export class AppleGrantRepository {
  constructor(private readonly database: Database) {}

  async replace(userId: string, sealedToken: string): Promise<void> {
    await this.database.query(
      `INSERT INTO apple_grants (id, user_id, sealed_token) VALUES ($1, $2, $3)
       ON CONFLICT (user_id) DO UPDATE SET id = $1, sealed_token = $3`,
      [randomUUID(), userId, sealedToken],
    );
  }

  async find(userId: string): Promise<AppleGrant | undefined> {
    const [grant] = await this.database.query<AppleGrant>(
      'SELECT id, sealed_token AS "sealedToken", retries FROM apple_grants WHERE user_id = $1',
      [userId],
    );
    return grant;
  }

  /** Takes grants whose account is gone, and puts them off so that no other instance takes them too. */
  claimOwed(now: Date, retryAt: Date, limit: number): Promise<AppleGrant[]> {
    return this.database.query<AppleGrant>(
      `UPDATE apple_grants SET retries = retries + 1, retry_at = $2
       WHERE id IN (
         SELECT id FROM apple_grants WHERE user_id IS NULL AND (retry_at IS NULL OR retry_at <= $1)
         ORDER BY retry_at NULLS FIRST LIMIT $3 FOR UPDATE SKIP LOCKED)
       RETURNING id, sealed_token AS "sealedToken", retries`,
      [now, retryAt, limit],
    );
  }

  async remove(id: string): Promise<void> {
    await this.database.query('DELETE FROM apple_grants WHERE id = $1', [id]);
  }
}
