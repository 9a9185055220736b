import { isUUID } from 'class-validator';

import type { CoachReply } from '@companion/core/model/coachReply';

import type { Database } from '../../database/database';

export interface KnownAccount {
  id: string;
  authSubject: string;
}

export class OperatorRepository {
  constructor(private readonly database: Database) {}

  /** `who` is an account's id or its `authSubject`. */
  async findAccount(who: string): Promise<KnownAccount | undefined> {
    const [account] = await this.database.query<KnownAccount>(
      `SELECT id, auth_subject AS "authSubject" FROM users
       WHERE ${isUUID(who) ? 'id' : 'auth_subject'} = $1`,
      [who],
    );
    return account;
  }

  findSuspended(now: Date): Promise<{ id: string; until: Date; alias: string }[]> {
    return this.database.query(
      'SELECT id, suspended_until AS until, alias FROM users WHERE suspended_until > $1 ORDER BY 2, 3',
      [now],
    );
  }

  /** False if there was none in force. */
  async liftSuspension(id: string, now: Date): Promise<boolean> {
    const lifted = await this.database.query(
      'UPDATE users SET suspended_until = NULL WHERE id = $1 AND suspended_until > $2 RETURNING 1',
      [id, now],
    );
    return lifted.length > 0;
  }

  findModerators(): Promise<KnownAccount[]> {
    return this.database.query(
      `SELECT id, auth_subject AS "authSubject" FROM users WHERE role = 'moderator' ORDER BY 2`,
    );
  }

  /** Newest first, and never who reported them. */
  findCoachReports(limit: number): Promise<{ reportedAt: Date; reply: CoachReply }[]> {
    return this.database.query(
      `SELECT reported_at AS "reportedAt", reply FROM coach_reports
       ORDER BY reported_at DESC, exchange_position DESC LIMIT $1`,
      [limit],
    );
  }
}
