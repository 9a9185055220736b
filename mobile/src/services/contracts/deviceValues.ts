import type { Observable } from './observable';

/** Names one stored value. Change `key` when the value's shape changes. */
export interface Slot<T> {
  key: string;
  empty: T;
}

/** Small, encrypted, never synced and in memory from the start: drafts, the running session. */
export interface DeviceValues extends Observable {
  get<T>(slot: Slot<T>): T;
  /** Shows at once and is cheap enough to call on each keystroke. Rejects as `RecordStore.save` does. */
  set<T>(slot: Slot<T>, value: T): Promise<void>;
  clear(slot: Slot<unknown>): Promise<void>;
}

/** Larger copies of server data, encrypted and read on demand. A failure here loses nothing. */
export interface DeviceCache {
  read<T>(slot: Slot<T>): Promise<T>;
  write<T>(slot: Slot<T>, value: T): Promise<void>;
}
