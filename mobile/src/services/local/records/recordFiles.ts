import { ignore } from '../../support/turns';
import { DamagedData } from '../cipher';
import type { Files } from '../vault';
import type { Entry } from './changes';
import { byKey, Draft, type Bucket } from './draft';
import { bucketOf, EMPTY_HEAD, isShortOfRecent, type Head } from './layout';

const HEAD_FILE = 'records';
const BUCKET_FOLDER = 'older/';
const NO_ENTRIES: Bucket = new Map();

/** The head alone, which stays small however many records there are, or the buckets too. */
export type Reach = 'latest' | 'all';

function fileOf(head: Head, bucket: string): string {
  return `${BUCKET_FOLDER}${bucket}.${head.buckets[bucket]}`;
}

function filesOf(head: Head): string[] {
  return Object.keys(head.buckets).map((bucket) => fileOf(head, bucket));
}

/**
 * What is stored, as far as it has been read. A changed bucket is written under a new name and the
 * head is written last, so a kill leaves either the old revision or the new one, cursor included.
 */
export class RecordFiles {
  head = EMPTY_HEAD;
  private recent = NO_ENTRIES;
  private readonly loaded = new Map<string, Bucket>();
  private readonly damaged = new Set<string>();

  find(key: string): Entry | undefined {
    return this.recent.get(key) ?? this.loaded.get(fileOf(this.head, bucketOf(key)))?.get(key);
  }

  isFullyLoaded(): boolean {
    return filesOf(this.head).every((file) => this.loaded.has(file));
  }

  /** A few buckets alone would be a history with holes in it, so it is all of them or none. */
  visible(reach: Reach): Bucket[] {
    const older = reach === 'all' && this.isFullyLoaded() ? filesOf(this.head) : [];
    return [this.recent, ...older.map((file) => this.loaded.get(file) ?? NO_ENTRIES)];
  }

  needsRepair(): boolean {
    return filesOf(this.head).some((file) => this.damaged.has(file));
  }

  /** Reads the head, and up to `buckets` of those not yet loaded. */
  async read(files: Files, buckets: number): Promise<void> {
    const head = (await files.reread<Head>(HEAD_FILE)) ?? EMPTY_HEAD;
    const missing = filesOf(head).filter((file) => !this.loaded.has(file));
    for (const file of missing.slice(0, buckets)) await this.load(files, file);
    this.moveTo(head);
  }

  /** `committed` runs in the same tick as the new revision becomes visible. */
  async commit(
    files: Files,
    change: (draft: Draft) => Promise<void>,
    committed: () => void,
  ): Promise<void> {
    const previous = this.head;
    const draft = new Draft(previous, async (bucket) =>
      bucket in previous.buckets ? this.load(files, fileOf(previous, bucket)) : NO_ENTRIES,
    );
    await change(draft);
    if (isShortOfRecent(draft.recentEntries(), draft.head.archivedUntil)) await draft.regather();
    await draft.finish();
    if (this.needsRepair()) await this.repair(files, draft);

    const buckets = [...draft.rewritten].filter(([, bucket]) => bucket.size > 0);
    try {
      for (const [name, bucket] of buckets) {
        await files.write(fileOf(draft.head, name), [...bucket.values()]);
      }
      await files.write(HEAD_FILE, draft.head);
      for (const [name, bucket] of buckets) this.loaded.set(fileOf(draft.head, name), bucket);
      this.moveTo(draft.head);
      committed();
    } finally {
      if (draft.rewritten.size > 0) await this.sweep(files).catch(ignore);
    }
  }

  /** Removes the buckets of other revisions, which may hold words that were since deleted. */
  async sweep(files: Files): Promise<void> {
    const head = await files.reread<Head>(HEAD_FILE);
    const current = new Set(filesOf(head ?? EMPTY_HEAD));
    await files.remove((await files.list(BUCKET_FOLDER)).filter((file) => !current.has(file)));
  }

  /** Goes on without a bucket that will not open, and fetches the account's records afresh. */
  private async repair(files: Files, draft: Draft): Promise<void> {
    await draft.regather();
    await draft.finish();
    for (const file of this.damaged) await files.keepApart(file);
    draft.head.cursor = null;
  }

  private async load(files: Files, file: string): Promise<Bucket> {
    const known = this.loaded.get(file);
    if (known) return known;
    const entries = await files.read<Entry[]>(file).catch((error: unknown) => {
      if (!(error instanceof DamagedData)) throw error;
    });
    if (!entries) this.damaged.add(file);
    const bucket = byKey(entries ?? []);
    this.loaded.set(file, bucket);
    return bucket;
  }

  private moveTo(head: Head): void {
    if (head === this.head) return;
    this.head = head;
    this.recent = byKey(head.entries);
    const current = new Set(filesOf(head));
    for (const file of this.loaded.keys()) if (!current.has(file)) this.loaded.delete(file);
  }
}
