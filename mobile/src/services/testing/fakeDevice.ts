import { randomBytes } from 'node:crypto';

import type { Device } from '../local/device';
import { createLock } from '../support/turns';

/** What outlives a run of the app, with the faults that a test can switch on. */
export class Disk {
  entries = new Map<string, string>();
  keychain = new Map<string, string>();
  full = false;
  readsFail = false;
  /** The app is killed when it tries one more change than this. */
  changesUntilKill = Infinity;
  read: string[] = [];
  written: string[] = [];

  private run = { lock: createLock(), listeners: new Set<{ tab: object; hear(): void }>() };

  /** Every tab that is open now can no longer read or write. */
  kill(): void {
    this.run = { lock: createLock(), listeners: new Set() };
    this.changesUntilKill = Infinity;
  }

  nameOf(ending: RegExp): string {
    return [...this.entries.keys()].filter(
      (name) => !name.includes('/shared.') && ending.test(name),
    )[0];
  }

  openTab(): Device {
    const { run } = this;
    const tab = {};
    const reading = async <T>(work: () => T): Promise<T> => {
      if (run !== this.run || this.readsFail) throw new Error('Cannot read');
      return work();
    };
    const changing = async (work: () => unknown): Promise<void> => {
      if (run === this.run && this.changesUntilKill-- <= 0) this.kill();
      if (run !== this.run) throw new Error('Killed');
      work();
    };
    return {
      entries: {
        get: (name) => reading(() => (this.read.push(name), this.entries.get(name) ?? null)),
        names: () => reading(() => [...this.entries.keys()]),
        set: (name, text) =>
          changing(() => {
            if (this.full) throw new Error('database or disk is full');
            this.written.push(name);
            this.entries.set(name, text);
          }),
        remove: async (names) => {
          for (const name of names) await changing(() => this.entries.delete(name));
        },
      },
      keychain: {
        get: (name) => reading(() => this.keychain.get(name) ?? null),
        set: (name, secret) => changing(() => this.keychain.set(name, secret)),
        remove: (name) => changing(() => this.keychain.delete(name)),
      },
      lock: run.lock,
      tabs: {
        subscribe(hear) {
          const listener = { tab, hear };
          run.listeners.add(listener);
          return () => run.listeners.delete(listener);
        },
        announce: () => run.listeners.forEach((other) => other.tab !== tab && other.hear()),
      },
      randomBytes: (length) => new Uint8Array(randomBytes(length)),
    };
  }
}
