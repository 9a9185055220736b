import type { LiveRecord, RecordFields, RecordType } from '@companion/core/model/records';
import type { LocalDate } from '@companion/core/model/time';

import type { Observable } from './observable';

export type SyncState = 'local' | 'synced';
export type StoredRecord<T extends RecordType> = LiveRecord<T> & { syncState: SyncState };

/**
 * A member's records on this device. Reads come from memory and keep their identity until something
 * changes. Plan items, preferences, lesson progress and the latest sessions and reflections are there
 * from the start; older ones arrive after `loadAll`.
 */
export interface RecordStore extends Observable {
  /** Newest first, by when each was made. Never the older ones, so its cost does not grow. */
  list<T extends RecordType>(type: T): readonly StoredRecord<T>[];
  /** As `list`, with the older ones too once they are loaded. */
  listAll<T extends RecordType>(type: T): readonly StoredRecord<T>[];
  find<T extends RecordType>(type: T, id: string): StoredRecord<T> | undefined;
  /** Every date with a session, reflection or completed lesson, loaded or not. */
  activeDates(): ReadonlySet<LocalDate>;
  loadAll(): Promise<void>;
  isFullyLoaded(): boolean;
  /** Shows at once. Rejects when the device cannot store it; it then stays in memory and syncs. */
  save<T extends RecordType>(type: T, id: string, fields: RecordFields[T]): Promise<void>;
  remove(type: RecordType, id: string): Promise<void>;
  unsyncedCount(): number;
}
