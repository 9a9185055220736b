import type { LocalDate } from '@companion/core/model/time';

import type { Database } from '../../database/database';

export interface DailyUsage {
  date: LocalDate;
  coachMessages: number;
  toolSessions: number;
}

const COLUMNS = `to_char(date, 'YYYY-MM-DD') AS date,
  coach_messages AS "coachMessages", tool_sessions AS "toolSessions"`;

/**
 * WITH clauses that count each row of `source` (user_id, session_id, date) once per session id.
 * They join the statement that stores the session, so a crash cannot part the two.
 */
export function countSessionClauses(source: string): string {
  return `
    first_count AS (
      INSERT INTO counted_sessions (user_id, session_id) SELECT user_id, session_id FROM ${source}
      ON CONFLICT DO NOTHING RETURNING session_id
    ),
    counted AS (
      INSERT INTO daily_usage AS held (user_id, date, tool_sessions)
      SELECT user_id, date, 1 FROM ${source} JOIN first_count USING (session_id)
      ON CONFLICT (user_id, date) DO UPDATE SET tool_sessions = held.tool_sessions + 1
    )`;
}

export class UsageRepository {
  constructor(private readonly database: Database) {}

  async find(userId: string, date: LocalDate): Promise<DailyUsage | undefined> {
    const [usage] = await this.database.query<DailyUsage>(
      `SELECT ${COLUMNS} FROM daily_usage WHERE user_id = $1 AND date = $2`,
      [userId, date],
    );
    return usage;
  }

  findAll(userId: string): Promise<DailyUsage[]> {
    return this.database.query(
      `SELECT ${COLUMNS} FROM daily_usage WHERE user_id = $1 ORDER BY date`,
      [userId],
    );
  }

  async addCoachMessage(
    userId: string,
    date: LocalDate,
    limit: number | null,
  ): Promise<number | null> {
    const [usage] = await this.database.query<{ count: number }>(
      `INSERT INTO daily_usage AS held (user_id, date, coach_messages) VALUES ($1, $2, 1)
       ON CONFLICT (user_id, date) DO UPDATE SET coach_messages = held.coach_messages + 1
         WHERE $3::integer IS NULL OR held.coach_messages < $3
       RETURNING coach_messages AS count`,
      [userId, date, limit],
    );
    return usage?.count ?? null;
  }
}
