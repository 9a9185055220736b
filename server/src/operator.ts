import 'reflect-metadata';
import { existsSync } from 'node:fs';
import path from 'node:path';
import dotenv from 'dotenv';

import { readConfig, type Config } from './config/config';
import { createLogger } from './config/logger';
import { openDatabase } from './database/openDatabase';
import { AREA_MODULES } from './modules';
import {
  parseCommand,
  runCommand,
  USAGE,
  type Command,
  type Outcome,
} from './modules/operator/command';
import { Mailbox } from './modules/operator/mailbox';
import { StartupError } from './utils/startupError';

async function carryOut(command: Command, config: Config): Promise<Outcome> {
  const embedded = !config.databaseUrl;
  if (embedded && !existsSync(path.join(config.dataDir, 'database'))) {
    throw new StartupError(
      `There is no database in ${config.dataDir}: give the DATA_DIR or DATABASE_URL that the server uses.`,
    );
  }
  try {
    const database = await openDatabase(config, AREA_MODULES, createLogger('silent'));
    return await runCommand(command, database).finally(database.close);
  } catch (error) {
    // An embedded database is refused only when another process holds it, so that one is asked.
    const answer =
      embedded && error instanceof StartupError && (await new Mailbox(config.dataDir).ask(command));
    if (!answer) throw error;
    return answer;
  }
}

// This file runs from server/src, or as a bundle from server/dist.
const root = path.resolve(import.meta.dirname, '../..');
dotenv.config({ path: path.join(root, '.env'), quiet: true });

try {
  const command = parseCommand(process.argv.slice(2));
  if (!command) throw new StartupError(USAGE);
  const { ok, lines } = await carryOut(command, readConfig(process.env, root));
  for (const line of lines) (ok ? console.log : console.error)(line);
  process.exitCode = ok ? 0 : 1;
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
}
