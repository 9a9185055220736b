import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Command, Outcome } from './command';

export const POLL_MS = 500;
const PATIENCE_MS = 20_000;
const REQUEST = '.request';
const REPLY = '.reply';
const FAILED: Outcome = { ok: false, lines: ['The server could not do that. Its log says why.'] };

/**
 * How a command reaches the server that holds an embedded database, which no second process may
 * open. It is a private folder beside the database, so no network can reach it, and whoever can
 * write to it could already change the database's own files.
 */
export class Mailbox {
  private readonly folder: string;

  constructor(dataDir: string) {
    this.folder = path.join(dataDir, 'operator');
  }

  /** Starts empty: a command that was given up on must not run days later, nor its answer linger. */
  async open(): Promise<void> {
    await rm(this.folder, { recursive: true, force: true });
    await this.makeFolder();
  }

  /** Null if nobody answered in time. */
  async ask(command: Command): Promise<Outcome | null> {
    await this.makeFolder();
    const name = path.join(this.folder, randomUUID());
    await put(name + REQUEST, command);
    for (let waited = 0; waited < PATIENCE_MS; waited += POLL_MS / 5) {
      if (existsSync(name + REPLY)) return take<Outcome>(name + REPLY);
      await sleep(POLL_MS / 5);
    }
    await rm(name + REQUEST, { force: true });
    return null;
  }

  async answerAll(run: (command: Command) => Promise<Outcome>): Promise<void> {
    for (const file of await readdir(this.folder)) {
      if (!file.endsWith(REQUEST)) continue;
      const name = path.join(this.folder, path.basename(file, REQUEST));
      let outcome = FAILED;
      try {
        outcome = await run(await take<Command>(name + REQUEST));
      } finally {
        await put(name + REPLY, outcome);
      }
    }
  }

  private async makeFolder(): Promise<void> {
    await mkdir(this.folder, { recursive: true, mode: 0o700 });
  }
}

/** A file gets its name only when whole, so that the other side never reads half of it. */
async function put(file: string, value: unknown): Promise<void> {
  await writeFile(`${file}.draft`, JSON.stringify(value));
  await rename(`${file}.draft`, file);
}

async function take<T>(file: string): Promise<T> {
  const text = await readFile(file, 'utf8');
  await rm(file);
  return JSON.parse(text) as T;
}
