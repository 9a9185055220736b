import DataLoader from 'dataloader';

import type { User } from '@companion/core/model/account';

import type { Database } from '../../database/database';

/** Who is calling, and from which of their devices. */
export interface Member extends Pick<User, 'id' | 'role' | 'timezone'> {
  signInId: string;
}

export class SignInRepository {
  /**
   * Requests that arrive in one turn of the event loop share a query. Nothing is cached, and the
   * query starts after each has arrived, so none can miss a sign-out that came before it.
   */
  private readonly members = new DataLoader((ids: readonly string[]) => this.findMembers(ids), {
    cache: false,
    batchScheduleFn: (run) => setImmediate(run),
  });

  constructor(private readonly database: Database) {}

  async create(id: string, userId: string, expiresAt: Date): Promise<void> {
    await this.database.query(
      'INSERT INTO sign_ins (id, user_id, generation, expires_at) VALUES ($1, $2, 0, $3)',
      [id, userId, expiresAt],
    );
  }

  /** Not for use inside a transaction, which other callers would then join. */
  findMember(signInId: string): Promise<Member | null> {
    return this.members.load(signInId);
  }

  /**
   * Moves to the generation after `used`, if that is the newest, the one before, or one that a
   * restore from backup has lost. Gives the user's id.
   */
  async rotate(id: string, used: number, now: Date, expiresAt: Date): Promise<string | undefined> {
    const [row] = await this.database.query<{ userId: string }>(
      `UPDATE sign_ins SET generation = $2::integer + 1, expires_at = $4
       WHERE id = $1 AND generation <= $2 + 1 AND expires_at > $3
       RETURNING user_id AS "userId"`,
      [id, used, now, expiresAt],
    );
    return row?.userId;
  }

  async findEnded(ids: string[]): Promise<string[]> {
    const rows = await this.database.query<{ id: string }>(
      `SELECT id FROM unnest($1::uuid[]) AS asked (id)
       WHERE NOT EXISTS (SELECT 1 FROM sign_ins WHERE sign_ins.id = asked.id)`,
      [ids],
    );
    return rows.map(({ id }) => id);
  }

  async remove(id: string): Promise<void> {
    await this.database.query('DELETE FROM sign_ins WHERE id = $1', [id]);
  }

  async removeExpired(now: Date): Promise<void> {
    await this.database.query('DELETE FROM sign_ins WHERE expires_at <= $1', [now]);
  }

  private async findMembers(signInIds: readonly string[]): Promise<(Member | null)[]> {
    const rows = await this.database.query<Member>(
      `SELECT users.id, role, timezone, sign_ins.id AS "signInId"
       FROM sign_ins JOIN users ON users.id = user_id WHERE sign_ins.id = ANY ($1)`,
      [signInIds],
    );
    const found = new Map(rows.map((member) => [member.signInId, member]));
    return signInIds.map((id) => found.get(id) ?? null);
  }
}
