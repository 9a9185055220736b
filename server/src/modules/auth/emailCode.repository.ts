import type { Database } from '../../database/database';

export class EmailCodeRepository {
  constructor(private readonly database: Database) {}

  async replace(addressHash: string, codeHash: string, expiresAt: Date): Promise<void> {
    await this.database.query(
      `INSERT INTO sign_in_codes (address_hash, code_hash, attempts, expires_at) VALUES ($1, $2, 0, $3)
       ON CONFLICT (address_hash) DO UPDATE SET code_hash = $2, attempts = 0, expires_at = $3`,
      [addressHash, codeHash, expiresAt],
    );
  }

  /** Spends an attempt and gives the hash to compare with, if a live code has an attempt left. */
  async attempt(addressHash: string, maxAttempts: number, now: Date): Promise<string | undefined> {
    const [row] = await this.database.query<{ codeHash: string }>(
      `UPDATE sign_in_codes SET attempts = attempts + 1
       WHERE address_hash = $1 AND attempts < $2 AND expires_at > $3
       RETURNING code_hash AS "codeHash"`,
      [addressHash, maxAttempts, now],
    );
    return row?.codeHash;
  }

  /** True for only one of any number of callers. */
  async remove(addressHash: string): Promise<boolean> {
    const rows = await this.database.query(
      'DELETE FROM sign_in_codes WHERE address_hash = $1 RETURNING 1',
      [addressHash],
    );
    return rows.length > 0;
  }

  async removeExpired(now: Date): Promise<void> {
    await this.database.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
  }
}
