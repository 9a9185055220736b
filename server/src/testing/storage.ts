import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';

import manifest from '../../package.json';
import { openEmbedded } from '../database/embedded';

export const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

const BLANK = path.join(
  ROOT,
  `node_modules/.cache/pglite-${manifest.dependencies['@electric-sql/pglite']}`,
);

/** A data folder and an empty database, as the settings that lead to them. */
export interface Storage {
  env: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

export async function createStorage({ embedded = !POSTGRES_URL } = {}): Promise<Storage> {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'companion-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (embedded || !POSTGRES_URL) {
    await cp(await blankEmbedded(), DATA_DIR, { recursive: true });
    return { env: { DATA_DIR }, remove: removeFolder };
  }
  const name = `companion_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`CREATE DATABASE ${name}`);
  return {
    env: { DATA_DIR, DATABASE_URL: Object.assign(new URL(POSTGRES_URL), { pathname: name }).href },
    async remove() {
      await administer(`DROP DATABASE ${name} WITH (FORCE)`);
      await removeFolder();
    },
  };
}

/** Creating an embedded database takes seconds, so suites copy one that is made once. */
async function blankEmbedded(): Promise<string> {
  if (existsSync(BLANK)) return BLANK;
  await mkdir(path.dirname(BLANK), { recursive: true });
  const draft = await mkdtemp(`${BLANK}-`);
  await (await openEmbedded(draft)).close();
  // Another worker may have got there first.
  await rename(draft, BLANK).catch(() => rm(draft, { recursive: true }));
  return BLANK;
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
