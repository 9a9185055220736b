import { keyOf, type Change, type Entry } from './changes';
import { bucketOf, copyOf, count, overflowOf, type Head } from './layout';
import { madeAt } from './order';

export type Bucket = ReadonlyMap<string, Entry>;

export function byKey(entries: Entry[]): Map<string, Entry> {
  return new Map(entries.map((entry) => [keyOf(entry), entry]));
}

function isSame(a: Bucket, b: Bucket): boolean {
  return a.size === b.size && [...a].every(([key, entry]) => b.get(key) === entry);
}

/** The next revision, worked out in memory. Each record is in the head or in its bucket, never both. */
export class Draft {
  readonly head: Head;
  readonly rewritten = new Map<string, Map<string, Entry>>();
  private readonly recent: Map<string, Entry>;

  constructor(
    private readonly previous: Head,
    private readonly readBucket: (bucket: string) => Promise<Bucket>,
  ) {
    this.recent = byKey(previous.entries);
    this.head = {
      ...previous,
      revision: previous.revision + 1,
      buckets: { ...previous.buckets },
      archivedUntil: { ...previous.archivedUntil },
      tally: copyOf(previous.tally),
    };
  }

  recentEntries(): Entry[] {
    return [...this.recent.values()];
  }

  async apply(key: string, changes: Change[]): Promise<void> {
    const archived = !this.recent.has(key) && (await this.bucket(bucketOf(key))).get(key);
    const held = archived || this.recent.get(key);
    const next = changes.reduce<Entry | undefined>((entry, change) => change(entry), held);
    if (!next || next === held) return;
    if (archived) (await this.rewrite(bucketOf(key))).delete(key);
    this.recent.set(key, next);
    count(this.head.tally, held, -1);
    count(this.head.tally, next, 1);
  }

  /** Gathers every record as `keep` returns it and counts them afresh, for `finish` to lay out. */
  async regather(keep: (entry: Entry) => Entry | null = (entry) => entry): Promise<void> {
    for (const name of Object.keys(this.head.buckets)) {
      const bucket = await this.rewrite(name);
      bucket.forEach((entry, key) => this.recent.set(key, entry));
      bucket.clear();
    }
    this.head.archivedUntil = {};
    this.head.tally = { unsynced: 0, dates: {} };
    for (const [key, entry] of this.recent) {
      const kept = keep(entry);
      if (kept) {
        this.recent.set(key, kept);
        count(this.head.tally, kept, 1);
      } else this.recent.delete(key);
    }
  }

  /** Moves what has overflowed the head into its buckets. */
  async archive(): Promise<void> {
    const { archivedUntil } = this.head;
    for (const entry of overflowOf(this.recentEntries())) {
      const key = keyOf(entry);
      (await this.rewrite(bucketOf(key))).set(key, entry);
      this.recent.delete(key);
      const until = archivedUntil[entry.type];
      if (!entry.deleted && (!until || Date.parse(madeAt(entry)) > Date.parse(until))) {
        archivedUntil[entry.type] = madeAt(entry);
      }
    }
  }

  async finish(): Promise<void> {
    await this.archive();
    const { buckets } = this.head;
    for (const [name, bucket] of this.rewritten) {
      const revision = this.previous.buckets[name];
      if (bucket.size === 0) delete buckets[name];
      else if (revision !== undefined && isSame(bucket, await this.readBucket(name))) {
        buckets[name] = revision;
        this.rewritten.delete(name);
      }
    }
    this.head.entries = this.recentEntries();
  }

  private async bucket(name: string): Promise<Bucket> {
    return this.rewritten.get(name) ?? this.readBucket(name);
  }

  private async rewrite(name: string): Promise<Map<string, Entry>> {
    const bucket = this.rewritten.get(name) ?? new Map(await this.readBucket(name));
    this.rewritten.set(name, bucket);
    this.head.buckets[name] = this.head.revision;
    return bucket;
  }
}
