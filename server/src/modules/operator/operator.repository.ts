import type { CoachReply } from '@companion/core/model/coachReply';

import type { Database } from '../../database/database';

export interface KnownAccount {
  id: string;
  authSubject: string;
}

export class OperatorRepository {
  constructor(private readonly database: Database) {}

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
