import { randomUUID } from 'node:crypto';

import type { Account, ProfileChange, Role, User } from '@companion/core/model/account';
import type { Instant } from '@companion/core/model/time';
import { generateAlias } from '@companion/core/rules/alias';
import { extendCrisisFlag } from '@companion/core/rules/crisisFlag';

import { notSignedIn } from '../../utils/apiError';
import type { Clock } from '../../utils/clock';
import type { EntitlementService } from '../billing/entitlement.service';
import type { UserEntity } from './user.entity';
import type { UserRepository } from './user.repository';

export class AccountService {
  constructor(
    private readonly users: UserRepository,
    private readonly entitlements: EntitlementService,
    private readonly clock: Clock,
  ) {}

  /** Throws `unauthorized` if the account has been deleted. */
  async get(userId: string): Promise<Account> {
    const row = await this.users.find(userId);
    if (!row) throw notSignedIn();
    return {
      user: toUser(row),
      entitlement: await this.entitlements.find(userId),
      crisisUntil: row.crisisUntil?.toISOString() ?? null,
    };
  }

  async findOrCreate(authSubject: string): Promise<User> {
    const row = await this.users.findOrCreate({
      id: randomUUID(),
      authSubject,
      alias: generateAlias(Math.random),
      createdAt: new Date(this.clock()),
    });
    if (!row) throw notSignedIn();
    return toUser(row);
  }

  changeProfile(userId: string, change: ProfileChange): Promise<void> {
    return this.users.update(userId, change);
  }

  /** A hit that a phone reports late keeps its own time; one from the future counts as now. */
  raiseCrisisFlag(userId: string, raisedAt = this.clock()): Promise<void> {
    const until = extendCrisisFlag(null, Math.min(raisedAt, this.clock()));
    return this.users.extendCrisis(userId, new Date(until));
  }

  /** A shorter suspension never replaces a longer one. */
  suspend(userId: string, until: Instant): Promise<void> {
    return this.users.extendSuspension(userId, new Date(until));
  }

  /** For an operator's command, never for a route. False if there is no such account. */
  setRole(authSubject: string, role: Role): Promise<boolean> {
    return this.users.setRole(authSubject, role);
  }
}

function toUser(row: UserEntity): User {
  const { id, role, alias, patterns, goals, reminderTime, timezone, onboarded } = row;
  return {
    id,
    role,
    alias,
    patterns,
    goals,
    reminderTime,
    timezone,
    onboarded,
    createdAt: row.createdAt.toISOString(),
    suspendedUntil: row.suspendedUntil?.toISOString() ?? null,
  };
}
