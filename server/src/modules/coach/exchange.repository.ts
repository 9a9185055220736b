import { createHash } from 'node:crypto';

import type { CoachReply } from '@companion/core/model/coachReply';
import type { RiskKind } from '@companion/core/model/risk';

import type { Database } from '../../database/database';

export interface Exchange {
  id: string;
  text: string;
  riskKind: RiskKind | null;
  reply: CoachReply;
  memory: unknown;
  createdAt: Date;
}

export type StoredExchange = Exchange & { position: string };

export interface ReportedReply {
  reply: CoachReply;
  reportedAt: Date;
}

const COLUMNS = `position, id, text, risk_kind AS "riskKind", reply, memory,
  created_at AS "createdAt"`;
/** By arrival, so that a slow reply stored late never displaces the memory of a crisis. */
const NEWEST_FIRST = 'ORDER BY created_at DESC, position DESC';

function digestOf(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

/** An exchange is known by its id and its text together. */
export class ExchangeRepository {
  constructor(private readonly database: Database) {}

  async find(userId: string, id: string, text: string): Promise<StoredExchange | undefined> {
    const [exchange] = await this.database.query<StoredExchange>(
      `SELECT ${COLUMNS} FROM coach_exchanges WHERE user_id = $1 AND id = $2 AND digest = $3`,
      [userId, id, digestOf(text)],
    );
    return exchange;
  }

  /** A null `limit` gives them all. */
  findNewest(userId: string, limit: number | null): Promise<StoredExchange[]> {
    return this.database.query(
      `SELECT ${COLUMNS} FROM coach_exchanges WHERE user_id = $1 ${NEWEST_FIRST} LIMIT $2`,
      [userId, limit],
    );
  }

  findBefore(userId: string, position: string, limit: number): Promise<StoredExchange[]> {
    return this.database.query(
      `SELECT ${COLUMNS} FROM coach_exchanges WHERE user_id = $1 AND (created_at, position) <
         (SELECT created_at, position FROM coach_exchanges WHERE user_id = $1 AND position = $2)
       ${NEWEST_FIRST} LIMIT $3`,
      [userId, position, limit],
    );
  }

  /** False if it is already held. Only a flagged version replaces one, and only an unflagged one. */
  async add(userId: string, exchange: Exchange): Promise<boolean> {
    const { id, text, riskKind, reply, memory, createdAt } = exchange;
    const written = await this.database.query(
      `INSERT INTO coach_exchanges AS held (user_id, id, digest, text, risk_kind, reply, memory, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
       ON CONFLICT (user_id, id, digest) DO UPDATE
         SET risk_kind = excluded.risk_kind, reply = excluded.reply, memory = excluded.memory
         WHERE held.risk_kind IS NULL AND excluded.risk_kind IS NOT NULL
       RETURNING 1`,
      [
        userId,
        id,
        digestOf(text),
        text,
        riskKind,
        JSON.stringify(reply),
        JSON.stringify(memory),
        createdAt,
      ],
    );
    return written.length > 0;
  }

  async removeAll(userId: string): Promise<void> {
    await this.database.query('DELETE FROM coach_exchanges WHERE user_id = $1', [userId]);
  }

  /** Copies the reply and none of the member's message. False if there is no such exchange. */
  async report(userId: string, id: string, at: Date): Promise<boolean> {
    const written = await this.database.query(
      `INSERT INTO coach_reports (user_id, exchange_position, reply, reported_at)
       SELECT user_id, position, reply, $3::timestamptz FROM coach_exchanges
       WHERE user_id = $1 AND id = $2 ${NEWEST_FIRST} LIMIT 1
       ON CONFLICT (user_id, exchange_position) DO UPDATE SET reply = excluded.reply
       RETURNING 1`,
      [userId, id, at],
    );
    return written.length > 0;
  }

  findReports(userId: string): Promise<ReportedReply[]> {
    return this.database.query(
      `SELECT reply, reported_at AS "reportedAt" FROM coach_reports
       WHERE user_id = $1 ORDER BY exchange_position`,
      [userId],
    );
  }
}
