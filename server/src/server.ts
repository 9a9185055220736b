import path from 'node:path';
import dotenv from 'dotenv';

import { readConfig } from './config/config';
import { startServer } from './startServer';
import { StartupError } from './utils/startupError';

// This file runs from server/src, or as a bundle from server/dist.
const root = path.resolve(import.meta.dirname, '../..');
dotenv.config({ path: path.join(root, '.env'), quiet: true });

try {
  const server = await startServer(readConfig(process.env, root));
  // Ctrl-C arrives twice under npm: from the terminal, and passed on by the parent.
  const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log(`Companion is ready at ${server.url}`);
  await signalled;
  await server.stop();
  process.exit(0);
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
