import 'reflect-metadata';
import { existsSync } from 'node:fs';
import path from 'node:path';
import dotenv from 'dotenv';

import { readConfig, type Config } from './config/config';
import { createLogger } from './config/logger';
import { keptSigningSecret } from './config/signingSecret';
import { openDatabase } from './database/openDatabase';
import { AREA_MODULES } from './modules';
import type { Area } from './modules/area';
import { createAreaContext } from './modules/context';
import { parseCommand, USAGE, type Command, type Outcome } from './modules/operator/command';
import { Mailbox } from './modules/operator/mailbox';
import { OperatorService } from './modules/operator/operator.service';
import { terminalMailer } from './services/mail/mailer';
import { Signer } from './utils/signer';
import { StartupError } from './utils/startupError';

/** Makes every area, as the server does, since each has its part in a deletion. None is started. */
async function runHere(command: Command, config: Config): Promise<Outcome> {
  const logger = createLogger('warn');
  const signer = new Signer(config.signingSecret ?? (await keptSigningSecret(config.dataDir)));
  const database = await openDatabase(config, AREA_MODULES, logger);
  const areas: Area[] = [];
  const context = createAreaContext(
    { config, logger, clock: Date.now, database, mailer: terminalMailer, signer },
    areas,
  );
  areas.push(...AREA_MODULES.map((module) => module.create(context)));
  return new OperatorService(context).run(command).finally(database.close);
}

async function carryOut(command: Command, config: Config): Promise<Outcome> {
  const embedded = !config.databaseUrl;
  if (embedded && !existsSync(path.join(config.dataDir, 'database'))) {
    throw new StartupError(
      `There is no database in ${config.dataDir}: give the DATA_DIR or DATABASE_URL that the server uses.`,
    );
  }
  try {
    return await runHere(command, config);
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
