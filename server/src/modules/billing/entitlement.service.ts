import type { Entitlement } from '@companion/core/model/account';
import { isEntitled } from '@companion/core/rules/entitlement';

import type { Clock } from '../../utils/clock';
import type { EntitlementRepository } from './entitlement.repository';

export class EntitlementService {
  constructor(
    private readonly entitlements: EntitlementRepository,
    private readonly clock: Clock,
  ) {}

  find(userId: string): Promise<Entitlement | null> {
    return this.entitlements.find(userId);
  }

  async isSubscribed(userId: string): Promise<boolean> {
    return isEntitled(await this.find(userId), this.clock());
  }

  /** Only for what a store has confirmed, or for a local purchase outside production. */
  record(userId: string, entitlement: Entitlement): Promise<void> {
    return this.entitlements.save(userId, entitlement);
  }
}
