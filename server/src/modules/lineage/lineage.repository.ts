import type { Database } from '../../database/database';

export class LineageRepository {
  constructor(private readonly database: Database) {}

  /**
   * What a restore cannot carry over. Loading a dump makes new tables, perhaps in a new cluster;
   * point-in-time recovery and the promotion of a standby begin a new timeline.
   */
  async identity(): Promise<unknown[]> {
    return this.database.query(
      `SELECT system_identifier, 'users'::regclass::oid AS users_table,
         left(pg_walfile_name(pg_current_wal_lsn()), 8) AS timeline
       FROM pg_control_system()`,
    );
  }
}
