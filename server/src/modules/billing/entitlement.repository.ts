import type { Entitlement } from '@companion/core/model/account';

import type { Database } from '../../database/database';
import { EntitlementEntity } from './entitlement.entity';

export class EntitlementRepository {
  constructor(private readonly database: Database) {}

  async find(userId: string): Promise<Entitlement | null> {
    const row = await this.database.repository(EntitlementEntity).findOneBy({ userId });
    if (!row) return null;
    const { active, productId, expiresAt, source } = row;
    return { active, productId, expiresAt: expiresAt?.toISOString() ?? null, source };
  }

  async save(userId: string, entitlement: Entitlement): Promise<void> {
    const expiresAt = entitlement.expiresAt === null ? null : new Date(entitlement.expiresAt);
    await this.database
      .repository(EntitlementEntity)
      .upsert({ ...entitlement, userId, expiresAt }, ['userId']);
  }
}
