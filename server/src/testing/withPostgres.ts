// Runs the command in its arguments with TEST_DATABASE_URL leading to a throwaway PostgreSQL.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startPostgres } from './postgres';

const [command = '', ...args] = process.argv.slice(2);
const postgres = await startPostgres({ fsync: 'off' });
try {
  const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
  const child = spawn(command, args, { env, stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
  const [code] = await once(child, 'close');
  process.exitCode = code ?? 1;
} finally {
  await postgres.remove();
}
