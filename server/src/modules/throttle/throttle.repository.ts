import type { Database } from '../../database/database';

export interface Tally {
  hits: number;
  resetsAt: Date;
}

export class ThrottleRepository {
  constructor(private readonly database: Database) {}

  /** Adds a hit, starting a new window if the last has ended. The count stops at `cap`. */
  async hit(key: string, cap: number, now: Date, resetsAt: Date): Promise<Tally> {
    const [tally] = await this.database.query<Tally>(
      `INSERT INTO throttles AS held (key, hits, resets_at) VALUES ($1, 1, $4)
       ON CONFLICT (key) DO UPDATE SET
         hits = CASE WHEN held.resets_at <= $3 THEN 1 ELSE LEAST(held.hits + 1, $2) END,
         resets_at = CASE WHEN held.resets_at <= $3 THEN $4 ELSE held.resets_at END
       RETURNING hits, resets_at AS "resetsAt"`,
      [key, cap, now, resetsAt],
    );
    return tally as Tally;
  }

  async takeBack(key: string, limit: number): Promise<void> {
    await this.database.query(
      'UPDATE throttles SET hits = GREATEST(LEAST(hits, $2) - 1, 0) WHERE key = $1',
      [key, limit],
    );
  }

  async remove(key: string): Promise<void> {
    await this.database.query('DELETE FROM throttles WHERE key = $1', [key]);
  }

  async removeEnded(now: Date): Promise<void> {
    await this.database.query('DELETE FROM throttles WHERE resets_at <= $1', [now]);
  }
}
