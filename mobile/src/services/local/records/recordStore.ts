import type { RecordFields, RecordType, WireRecord } from '@companion/core/model/records';
import type { LocalDate } from '@companion/core/model/time';

import type { RecordStore, StoredRecord } from '../../contracts/records';
import { createSignal } from '../../support/signal';
import { coalesce, ignore } from '../../support/turns';
import type { Files, Vault } from '../vault';
import { arrival, deletion, edit, keyOf, type Change, type Entry } from './changes';
import type { Draft } from './draft';
import { count, type Tally } from './layout';
import { revise } from './order';
import { RecordFiles, type Reach } from './recordFiles';

/** Long work is cut into pieces of these sizes, so that a tap or a save gets in between them. */
const BUCKETS_PER_TURN = 8;
const RECORDS_PER_STRETCH = 200;

type Step = (draft: Draft, files: Files) => Promise<void>;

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
  private readonly lists = new Map<string, { version: number; entries: Entry[] }>();
  private summary = { version: -1, unsynced: 0, dates: new Set<LocalDate>() };

  constructor(
    private readonly vault: Vault,
    private readonly now: () => number,
  ) {}

  list = <T extends RecordType>(type: T): readonly StoredRecord<T>[] =>
    this.ordered(type, 'latest');

  listAll = <T extends RecordType>(type: T): readonly StoredRecord<T>[] =>
    this.ordered(type, 'all');

  find = <T extends RecordType>(type: T, id: string): StoredRecord<T> | undefined => {
    const entry = this.entry(keyOf({ type, id }));
    return entry?.deleted ? undefined : (entry as StoredRecord<T> | undefined);
  };

  activeDates = (): ReadonlySet<LocalDate> => this.summarise().dates;
  unsyncedCount = (): number => this.summarise().unsynced;
  isFullyLoaded = (): boolean => this.stored.isFullyLoaded();

  loadAll = async (): Promise<void> => {
    while (!this.isFullyLoaded()) {
      await this.vault.use('records', (files) => this.read(files, BUCKETS_PER_TURN));
    }
    this.wantsAll = true;
    // A full device can fail to write and still have read everything.
    if (this.stored.needsRepair()) await this.settle().catch(ignore);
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
    const loaded = (): Entry[] => this.select('all', (entry) => entry.syncState === 'local');
    if (loaded().length < this.unsyncedCount()) await this.loadAll().catch(ignore);
    return loaded();
  }

  cursor(): string | null {
    return this.waitingCursor ? this.waitingCursor.to : this.stored.head.cursor;
  }

  /** Like `moveCursor`, this shows at once and is written by the next `settle`. */
  acceptAnswer(sent: Entry, answer: WireRecord): void {
    this.queue(keyOf(sent), arrival(answer, sent));
    this.publish();
  }

  /**
   * Stores what a pull fetched, and shows it then: thousands of records waiting in memory would slow
   * every read. They wait there only when the device cannot store them. Never rejects.
   */
  async acceptPull(from: string | null, records: WireRecord[], to: string | null): Promise<void> {
    if (records.length === 0 && from === to) return;
    try {
      await this.write(async (draft, files) => {
        for (const [index, record] of records.entries()) {
          await draft.apply(keyOf(record), [arrival(record)]);
          if ((index + 1) % RECORDS_PER_STRETCH > 0) continue;
          await draft.archive();
          await files.giveWay();
        }
        if (from === draft.head.cursor) draft.head.cursor = to;
      });
    } catch {
      for (const record of records) this.queue(keyOf(record), arrival(record));
      this.moveCursor(from, to);
      this.publish();
    }
  }

  /** True after a restore from backup. The server may then lack any record, so each is offered again. */
  async followLineage(lineage: string): Promise<boolean> {
    const before = this.stored.head.lineage;
    if (before === lineage) return false;
    await this.write(async (draft) => {
      const known = draft.head.lineage ?? lineage;
      draft.head.lineage = lineage;
      if (known === lineage) return;
      await draft.regather((entry) => ({ ...entry, syncState: 'local' }));
      draft.head.cursor = null;
    });
    return before !== undefined;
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
      await draft.regather((entry) => (entry.syncState === 'local' ? entry : null));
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

  private async read(files: Files, buckets: number): Promise<void> {
    const { stored } = this;
    const before = { head: stored.head, full: stored.isFullyLoaded() };
    await stored.read(files, buckets);
    if (stored.head !== before.head || stored.isFullyLoaded() !== before.full) this.publish();
  }

  private write(lastStep?: Step): Promise<void> {
    return this.vault.use('records', async (files) => {
      const { stored } = this;
      await this.read(files, this.wantsAll ? Infinity : 0);

      const batch = [...this.waiting];
      const cursor = this.waitingCursor;
      if (batch.length === 0 && !cursor && !lastStep && !stored.needsRepair()) return;
      await stored.commit(
        files,
        async (draft) => {
          for (const [key, changes] of batch) await draft.apply(key, changes);
          // Pages that began elsewhere say nothing of the records in between.
          if (cursor?.from === draft.head.cursor) draft.head.cursor = cursor.to;
          await lastStep?.(draft, files);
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

  private ordered<T extends RecordType>(type: T, reach: Reach): readonly StoredRecord<T>[] {
    const name = `${reach} ${type}`;
    let list = this.lists.get(name);
    if (list?.version !== this.version) {
      const current = this.select(reach, (entry) => entry.type === type && !entry.deleted);
      list = { version: this.version, entries: revise(list?.entries ?? [], current) };
      this.lists.set(name, list);
    }
    return list.entries as StoredRecord<T>[];
  }

  private select(reach: Reach, wanted: (entry: Entry) => boolean): Entry[] {
    const found: Entry[] = [];
    for (const bucket of this.stored.visible(reach)) {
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
    // Only the difference is counted: a copy of years of dates would slow every save.
    const { tally } = this.stored.head;
    const change: Tally = { unsynced: 0, dates: {} };
    for (const key of this.waiting.keys()) {
      count(change, this.stored.find(key), -1);
      count(change, this.entry(key), 1);
    }
    const before = this.summary.dates;
    const dates = Object.keys(tally.dates)
      .concat(Object.keys(change.dates).filter((date) => !(date in tally.dates)))
      .filter((date) => (tally.dates[date] ?? 0) + (change.dates[date] ?? 0) > 0);
    const same = dates.length === before.size && dates.every((date) => before.has(date));
    this.summary = {
      version: this.version,
      unsynced: tally.unsynced + change.unsynced,
      dates: same ? before : new Set(dates),
    };
    return this.summary;
  }
}
