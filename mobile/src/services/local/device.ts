import type { Observable } from '../contracts/observable';
import type { Lock } from '../support/turns';

/** All that the data layer needs of a phone or browser. Only a single write has to be atomic. */
export interface Device {
  entries: {
    get(name: string): Promise<string | null>;
    set(name: string, text: string): Promise<void>;
    remove(names: string[]): Promise<void>;
    names(): Promise<readonly string[]>;
  };
  keychain: {
    get(name: string): Promise<string | null>;
    set(name: string, secret: string): Promise<void>;
    remove(name: string): Promise<void>;
  };
  /** Holds across browser tabs. Not re-entrant. */
  lock: Lock;
  /** Listeners hear what the other tabs announce. */
  tabs: Observable & { announce(): void };
  randomBytes(length: number): Uint8Array;
}
