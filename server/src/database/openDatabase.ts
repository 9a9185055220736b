import 'reflect-metadata';
import pg from 'pg';
import { DataSource, MigrationExecutor } from 'typeorm';

import { HOUR_MS } from '@companion/core/model/time';

import type { Config } from '../config/config';
import { describeError, type Logger } from '../config/logger';
import type { AreaModule } from '../modules/area';
import { repeat } from '../utils/repeat';
import { StartupError } from '../utils/startupError';
import { Database } from './database';
import { openEmbedded } from './embedded';

const MIGRATION_LOCK = 7_310_001;
const POOL_WAIT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 30_000;

/** Connects to PostgreSQL, or starts the embedded one, and brings the schema up to date. */
export async function openDatabase(
  config: Config,
  modules: readonly AreaModule[],
  logger: Logger,
): Promise<Database> {
  const embedded = config.databaseUrl ? undefined : await openEmbedded(config.dataDir);
  const source = new DataSource({
    type: 'postgres',
    driver: pg,
    entities: modules.flatMap((module) => module.entities ?? []),
    migrations: modules.flatMap((module) => module.migrations ?? []),
    installExtensions: false,
    connectTimeoutMS: POOL_WAIT_MS,
    poolErrorHandler: (error) =>
      logger.warn({ error: describeError(error) }, 'A database connection was lost'),
    extra: embedded?.pool ?? {
      connectionString: config.databaseUrl,
      max: config.databasePoolSize,
      keepAlive: true,
      keepAliveInitialDelayMillis: POOL_WAIT_MS,
      statement_timeout: STATEMENT_TIMEOUT_MS,
      // An instance that vanishes mid-transaction would keep a member's rows locked.
      idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    },
  });
  // The embedded database has no autovacuum.
  const stopVacuuming = embedded && repeat(HOUR_MS, () => source.query('VACUUM ANALYZE'), logger);
  const close = async (): Promise<void> => {
    await stopVacuuming?.();
    if (source.isInitialized) await source.destroy();
    await embedded?.close();
  };

  try {
    await source.initialize().catch((error: NodeJS.ErrnoException) => {
      if (embedded) throw error;
      throw new StartupError(
        `The database at DATABASE_URL could not be opened (${error.message || error.code}).`,
      );
    });
    await migrate(source);
  } catch (error) {
    await close();
    throw error;
  }
  return new Database(source, close);
}

/** Instances that start together take turns, and a kill part-way leaves the schema as it was. */
function migrate(source: DataSource): Promise<void> {
  return source.transaction(async (manager) => {
    await manager.query('SET LOCAL statement_timeout = 0');
    await manager.query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
    await new MigrationExecutor(source, manager.queryRunner).executePendingMigrations();
  });
}
