import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder of PostgreSQL's programs, or undefined on a machine without them. */
export const POSTGRES_BIN = [
  ...(process.env.PATH ?? '').split(path.delimiter),
  ...(existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [])
    .sort((a, b) => Number(b) - Number(a))
    .map((version) => path.join(DEBIAN_VERSIONS, version, 'bin')),
].find((folder) => ['initdb', 'pg_dump'].every((name) => existsSync(path.join(folder, name))));

/** `fast` is an operator's shutdown, and `immediate` is a crash. */
export type StopMode = 'fast' | 'immediate';

export interface ThrowawayPostgres {
  /** Its `postgres` database, with no password. The address outlives a restart. */
  url: string;
  stop(mode?: StopMode): Promise<void>;
  start(): Promise<void>;
  restart(mode?: StopMode): Promise<void>;
  /** Stops it if it is running, and deletes its files. */
  remove(): Promise<void>;
}

/** A real PostgreSQL on a free port, in a temporary folder. `settings` are postgresql.conf's. */
export async function startPostgres(
  settings: Record<string, string | number> = {},
): Promise<ThrowawayPostgres> {
  const bin = POSTGRES_BIN;
  if (!bin) throw new Error('PostgreSQL is not installed: put its initdb on PATH.');
  const folder = await mkdtemp(path.join(tmpdir(), 'companion-postgres-'));
  const data = path.join(folder, 'data');
  const owner = await unprivilegedOwner();
  if (owner) await chown(folder, owner.uid, owner.gid);
  const call = async (program: string, ...args: string[]): Promise<void> => {
    await run(path.join(bin, program), ['-D', data, ...args], { cwd: folder, ...owner });
  };

  const port = await freePort();
  const options = Object.entries({
    listen_addresses: '127.0.0.1',
    port,
    unix_socket_directories: folder,
    max_connections: 300,
    ...settings,
  }).map(([name, value]) => `-c ${name}=${value}`);
  const start = () => call('pg_ctl', '-w', '-l', 'log', '-o', options.join(' '), 'start');
  const stop = (mode: StopMode = 'fast') => call('pg_ctl', '-w', '-m', mode, 'stop');
  const remove = async (): Promise<void> => {
    if (existsSync(path.join(data, 'postmaster.pid'))) await stop('immediate');
    await rm(folder, { recursive: true, force: true });
  };

  try {
    await call('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
    await start();
  } catch (error) {
    await remove();
    throw error;
  }
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    restart: (mode) => stop(mode).then(start),
    remove,
  };
}

/** PostgreSQL refuses to run as root. */
async function unprivilegedOwner(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = async (flag: string) => Number((await run('id', [flag, 'nobody'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

async function freePort(): Promise<number> {
  const holder = createServer();
  await once(holder.listen(0, '127.0.0.1'), 'listening');
  const { port } = holder.address() as AddressInfo;
  await once(holder.close(), 'close');
  return port;
}
