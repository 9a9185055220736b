import type { ProfileChange, Role } from '@companion/core/model/account';

import type { Database } from '../../database/database';
import { UserEntity } from './user.entity';

const DELETION_LOCK = 7_310_009;

export class UserRepository {
  constructor(private readonly database: Database) {}

  find(id: string): Promise<UserEntity | null> {
    return this.database.repository(UserEntity).findOneBy({ id });
  }

  /** Two first sign-ins at once make one account. */
  async findOrCreate(
    user: Pick<UserEntity, 'id' | 'authSubject' | 'alias' | 'createdAt'>,
  ): Promise<UserEntity | null> {
    const users = this.database.repository(UserEntity);
    await users.createQueryBuilder().insert().values(user).orIgnore().execute();
    return users.findOneBy({ authSubject: user.authSubject });
  }

  async update(id: string, change: ProfileChange): Promise<void> {
    if (Object.values(change).every((value) => value === undefined)) return;
    await this.database.repository(UserEntity).update({ id }, change);
  }

  async setRole(authSubject: string, role: Role): Promise<boolean> {
    const { affected } = await this.database
      .repository(UserEntity)
      .update({ authSubject }, { role });
    return affected === 1;
  }

  async extendCrisis(id: string, until: Date): Promise<void> {
    await this.database.query(
      'UPDATE users SET crisis_until = GREATEST(crisis_until, $2) WHERE id = $1',
      [id, until],
    );
  }

  async extendSuspension(id: string, until: Date): Promise<void> {
    await this.database.query(
      'UPDATE users SET suspended_until = GREATEST(suspended_until, $2) WHERE id = $1',
      [id, until],
    );
  }

  /** Runs `first`, then deletes the user, in one transaction during which nothing can refer to them anew. */
  remove(id: string, first: () => Promise<void>): Promise<void> {
    return this.database.transaction(async () => {
      // Deletions take turns: each changes rows that refer to other accounts, so two could deadlock.
      await this.database.query('SELECT pg_advisory_xact_lock($1)', [DELETION_LOCK]);
      const locked = await this.database.query('SELECT 1 FROM users WHERE id = $1 FOR UPDATE', [
        id,
      ]);
      if (locked.length === 0) return;
      await first();
      await this.database.repository(UserEntity).delete({ id });
    });
  }
}
