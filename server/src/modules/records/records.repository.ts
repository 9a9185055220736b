import type { RecordType } from '@companion/core/model/records';
import type { Instant, LocalDate } from '@companion/core/model/time';

import type { Database } from '../../database/database';
import { countSessionClauses } from '../usage/usage.repository';

export interface RecordKey {
  type: RecordType;
  id: string;
}

export interface RecordRow extends RecordKey {
  sequence: string;
  updatedAt: Date;
  /** Null once deleted. */
  fields: object | null;
}

export interface RecordWrite extends RecordKey {
  fields: object | null;
  /** As the device stamped it, perhaps in the future. */
  updatedAt: Instant;
  now: Instant;
  /** For a session that spends an allowance. */
  chargeOn: LocalDate | null;
}

const COLUMNS = 'type, id, sequence, updated_at AS "updatedAt", fields';

/*
 * - The user's row is locked first, as account deletion does, so the two cannot deadlock.
 * - The member's counter stays locked until commit, so their writes become visible in the order of
 *   their sequence numbers and a cursor never passes over one.
 * - The counter keeps up with the clock, so after a restore from backup new writes still land
 *   beyond the cursors that phones hold.
 * - The WHERE is core's `supersedes`. It compares the stamp as sent, and stores it clamped to now
 *   but always later than before, so that two edits in one millisecond both count.
 */
const UPSERT = `
  owner AS (SELECT id FROM users WHERE id = $1 FOR KEY SHARE),
  next AS (
    INSERT INTO record_sequences AS counter (user_id, latest)
    SELECT id, extract(epoch FROM $6::timestamptz) * 1000000 FROM owner
    ON CONFLICT (user_id) DO UPDATE SET latest = GREATEST(counter.latest + 1, excluded.latest)
    RETURNING user_id, latest
  ),
  written AS (
    INSERT INTO records AS held (user_id, type, id, sequence, fields, updated_at)
    SELECT user_id, $2, $3, latest, $4, LEAST($5::timestamptz, $6::timestamptz) FROM next
    ON CONFLICT (user_id, type, id) DO UPDATE SET
      sequence = excluded.sequence,
      fields = excluded.fields,
      updated_at = GREATEST(excluded.updated_at, held.updated_at + interval '1 millisecond')
    WHERE held.fields IS NOT NULL AND (excluded.fields IS NULL OR $5 > held.updated_at)
    RETURNING ${COLUMNS}
  )`;
const WRITE = `WITH ${UPSERT} SELECT * FROM written`;
const WRITE_AND_COUNT = `WITH ${UPSERT},
  spent AS (SELECT user_id, $3::uuid AS session_id, $7::date AS date FROM next),
  ${countSessionClauses('spent')}
  SELECT * FROM written`;

export class RecordsRepository {
  constructor(private readonly database: Database) {}

  /** Gives the new row, or nothing if the version already held stands. */
  async write(userId: string, write: RecordWrite): Promise<RecordRow | undefined> {
    const { type, id, fields, updatedAt, now, chargeOn } = write;
    const values = [userId, type, id, fields && JSON.stringify(fields), updatedAt, now];
    const [row] = await (chargeOn === null
      ? this.database.query<RecordRow>(WRITE, values)
      : this.database.query<RecordRow>(WRITE_AND_COUNT, [...values, chargeOn]));
    return row;
  }

  async find(userId: string, { type, id }: RecordKey): Promise<RecordRow | undefined> {
    const [row] = await this.database.query<RecordRow>(
      `SELECT ${COLUMNS} FROM records WHERE user_id = $1 AND type = $2 AND id = $3`,
      [userId, type, id],
    );
    return row;
  }

  findAfter(userId: string, sequence: string, limit: number): Promise<RecordRow[]> {
    return this.database.query(
      `SELECT ${COLUMNS} FROM records WHERE user_id = $1 AND sequence > $2 ORDER BY sequence LIMIT $3`,
      [userId, sequence, limit],
    );
  }

  findLive(userId: string): Promise<RecordRow[]> {
    return this.database.query(
      `SELECT ${COLUMNS} FROM records WHERE user_id = $1 AND fields IS NOT NULL ORDER BY sequence`,
      [userId],
    );
  }
}
