import type {
  RecordFields,
  RecordPage,
  RecordType,
  WireRecord,
} from '@companion/core/model/records';
import type { LocalDate } from '@companion/core/model/time';

import type { RecordStore, StoredRecord } from '../../contracts/records';
import { createSignal } from '../../support/signal';
import { coalesce, ignore } from '../../support/turns';
import type { Vault } from '../vault';
import { arrival, deletion, edit, keyOf, type Change, type Entry } from './changes';
import type { Draft } from './draft';
import { copyOf, count, type Tally } from './layout';
import { revise } from './order';
import { RecordFiles } from './recordFiles';

/** The records as screens and sync see them: what is stored, under the changes not yet written. */
export class DeviceRecords implements RecordStore {
  private readonly stored = new RecordFiles();
  private readonly waiting = new Map<string, Change[]>();
  private waitingCursor: { from: string | null; to: string | null } | null = null;
  private wantsAll = false;

  private readonly changed = createSignal();
  private readonly edited = createSignal();
  readonly subscribe = this.changed.subscribe;
  /** Hears the member's own saves and deletions only. */
  readonly subscribeToEdits = this.edited.subscribe;

  private version = 0;
  private readonly lists = new Map<RecordType, { version: number; entries: Entry[] }>();
  private summary = { version: -1, unsynced: 0, dates: new Set<LocalDate>() };

  constructor(
    private readonly vault: Vault,
    private readonly now: () => number,
  ) {}

  list = <T extends RecordType>(type: T): readonly StoredRecord<T>[] => {
    let list = this.lists.get(type);
    if (list?.version !== this.version) {
      const current = this.select((entry) => entry.type === type && !entry.deleted);
      list = { version: this.version, entries: revise(list?.entries ?? [], current) };
      this.lists.set(type, list);
    }
    return list.entries as StoredRecord<T>[];
  };

  find = <T extends RecordType>(type: T, id: string): StoredRecord<T> | undefined => {
    const entry = this.entry(keyOf({ type, id }));
    return entry?.deleted ? undefined : (entry as StoredRecord<T> | undefined);
  };

  activeDates = (): ReadonlySet<LocalDate> => this.summarise().dates;
  unsyncedCount = (): number => this.summarise().unsynced;
  isFullyLoaded = (): boolean => this.stored.isFullyLoaded();

  loadAll = async (): Promise<void> => {
    this.wantsAll = true;
    if (this.isFullyLoaded()) return;
    // A full device can fail to write and still have read everything.
    await this.settle().catch((error: unknown) => {
      if (!this.isFullyLoaded()) throw error;
    });
  };

  save = <T extends RecordType>(type: T, id: string, fields: RecordFields[T]): Promise<void> => {
    const key = keyOf({ type, id });
    return this.make(key, edit({ type, id }, fields, this.entry(key), this.now()));
  };

  remove = (type: RecordType, id: string): Promise<void> =>
    this.make(keyOf({ type, id }), deletion({ type, id }, this.now()));

  /** Takes in what is stored, another tab's writes included, and writes what is still waiting. */
  readonly settle = coalesce(() => this.write());

  /** The current version, a deletion marker included. */
  entry(key: string): Entry | undefined {
    const stored = this.stored.find(key);
    return this.waiting.get(key)?.reduce((held, change) => change(held), stored) ?? stored;
  }

  async unsynced(): Promise<Entry[]> {
    if (this.unsyncedCount() === 0) return [];
    const loaded = (): Entry[] => this.select((entry) => entry.syncState === 'local');
    if (loaded().length < this.unsyncedCount()) await this.loadAll().catch(ignore);
    return loaded();
  }

  cursor(): string | null {
    return this.waitingCursor ? this.waitingCursor.to : this.stored.head.cursor;
  }

  /** Like the two below, this shows at once and is written by the next `settle`. */
  acceptAnswer(sent: Entry, answer: WireRecord): void {
    this.queue(keyOf(sent), arrival(answer, sent));
    this.publish();
  }

  acceptPage(from: string | null, page: RecordPage): void {
    for (const record of page.records) this.queue(keyOf(record), arrival(record));
    this.moveCursor(from, page.cursor);
    if (page.records.length > 0) this.publish();
  }

  moveCursor(from: string | null, to: string | null): void {
    if (from === to) return;
    this.waitingCursor = {
      from: this.waitingCursor?.to === from ? this.waitingCursor.from : from,
      to,
    };
  }

  /** Leaves only what the server does not have. */
  dropSynced(): Promise<void> {
    return this.write(async (draft) => {
      await draft.regather((entry) => entry.syncState === 'local');
      draft.head.cursor = null;
    });
  }

  /** Clears away files that a kill left behind. */
  tidy(): Promise<void> {
    return this.vault.use('records', (files) => this.stored.sweep(files));
  }

  private make(key: string, change: Change): Promise<void> {
    this.queue(key, change);
    this.publish();
    const written = this.settle();
    this.edited.emit();
    return written;
  }

  private queue(key: string, change: Change): void {
    this.waiting.set(key, [...(this.waiting.get(key) ?? []), change]);
  }

  private publish(): void {
    this.version += 1;
    this.changed.emit();
  }

  private write(lastStep?: (draft: Draft) => Promise<void>): Promise<void> {
    return this.vault.use('records', async (files) => {
      const { stored } = this;
      const before = { head: stored.head, full: stored.isFullyLoaded() };
      await stored.read(files, this.wantsAll);
      if (stored.head !== before.head || stored.isFullyLoaded() !== before.full) this.publish();

      const batch = [...this.waiting];
      const cursor = this.waitingCursor;
      if (batch.length === 0 && !cursor && !lastStep && !stored.needsRepair()) return;
      await stored.commit(
        files,
        async (draft) => {
          for (const [key, changes] of batch) await draft.apply(key, changes);
          // Pages that began elsewhere say nothing of the records in between.
          if (cursor?.from === draft.head.cursor) draft.head.cursor = cursor.to;
          await lastStep?.(draft);
        },
        () => {
          for (const [key, written] of batch) {
            const later = this.waiting.get(key)?.slice(written.length) ?? [];
            if (later.length > 0) this.waiting.set(key, later);
            else this.waiting.delete(key);
          }
          const moved = this.waitingCursor;
          if (moved === cursor) this.waitingCursor = null;
          else if (moved && cursor?.from === moved.from) {
            this.waitingCursor = { from: cursor.to, to: moved.to };
          }
          this.publish();
        },
      );
    });
  }

  private select(wanted: (entry: Entry) => boolean): Entry[] {
    const found: Entry[] = [];
    for (const bucket of this.stored.visible()) {
      bucket.forEach((entry, key) => {
        if (wanted(entry) && !this.waiting.has(key)) found.push(entry);
      });
    }
    for (const key of this.waiting.keys()) {
      const entry = this.entry(key);
      if (entry && wanted(entry)) found.push(entry);
    }
    return found;
  }

  private summarise(): { unsynced: number; dates: ReadonlySet<LocalDate> } {
    if (this.summary.version === this.version) return this.summary;
    const tally: Tally = copyOf(this.stored.head.tally);
    for (const key of this.waiting.keys()) {
      count(tally, this.stored.find(key), -1);
      count(tally, this.entry(key), 1);
    }
    const before = this.summary.dates;
    const dates = Object.keys(tally.dates);
    const same = dates.length === before.size && dates.every((date) => before.has(date));
    this.summary = {
      version: this.version,
      unsynced: tally.unsynced,
      dates: same ? before : new Set(dates),
    };
    return this.summary;
  }
}
