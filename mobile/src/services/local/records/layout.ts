import type { RecordType } from '@companion/core/model/records';
import type { Instant, LocalDate } from '@companion/core/model/time';
import { dateOfRecord } from '@companion/core/rules/days';

import type { Entry } from './changes';
import { madeAt, newestFirst } from './order';

const BUCKETS = 128;
/** How many of the newest stay in the head. Records of any other type all do. */
const RECENT: Partial<Record<RecordType, number>> = { 'urge-session': 40, reflection: 10 };
/** Records leave the head in batches, so that an ordinary save writes one file. */
const SPARE = 20;

/** The one file read at start, and the one whose write commits a change. */
export interface Head {
  revision: number;
  cursor: string | null;
  /** Which life of the server's database the cursor and every `synced` refer to. */
  lineage?: string;
  entries: Entry[];
  /** For each bucket of older records, the revision that wrote its current file. */
  buckets: Record<string, number>;
  /** For each type, no record in a bucket was made later than this. */
  archivedUntil: Partial<Record<RecordType, Instant>>;
  /** Over the head and every bucket. */
  tally: Tally;
}

export interface Tally {
  unsynced: number;
  dates: Record<LocalDate, number>;
}

export const EMPTY_HEAD: Head = {
  revision: 0,
  cursor: null,
  entries: [],
  buckets: {},
  archivedUntil: {},
  tally: { unsynced: 0, dates: {} },
};

/** FNV-1a, folded. Part of the stored format. */
export function bucketOf(key: string): string {
  let hash = 0x811c9dc5;
  for (let i = 0; i < key.length; i += 1) hash = Math.imul(hash ^ key.charCodeAt(i), 0x01000193);
  return String(((hash ^ (hash >>> 16)) >>> 0) % BUCKETS);
}

/** Adds an entry to the tally, or with -1 takes it out. */
export function count(tally: Tally, entry: Entry | undefined, sign: 1 | -1): void {
  if (!entry) return;
  if (entry.syncState === 'local') tally.unsynced += sign;
  if (entry.deleted || entry.type === 'plan-item' || entry.type === 'preferences') return;
  const date = dateOfRecord(entry, madeAt(entry));
  const total = (tally.dates[date] ?? 0) + sign;
  if (total !== 0) tally.dates[date] = total;
  else delete tally.dates[date];
}

export function copyOf(tally: Tally): Tally {
  return { unsynced: tally.unsynced, dates: { ...tally.dates } };
}

function liveOfType(entries: Entry[], type: string): Entry[] {
  return entries.filter((entry) => entry.type === type && !entry.deleted);
}

/** The entries that should leave the head now. */
export function overflowOf(entries: Entry[]): Entry[] {
  const older = Object.entries(RECENT).flatMap(([type, kept]) =>
    newestFirst(liveOfType(entries, type)).slice(kept),
  );
  const overflow = [...older, ...entries.filter((entry) => entry.deleted)];
  return overflow.length > SPARE ? overflow : [];
}

/** Whether deletions have left the head short of the newest records while buckets hold more. */
export function isShortOfRecent(entries: Entry[], archivedUntil: Head['archivedUntil']): boolean {
  return Object.entries(archivedUntil).some(([type, until]) => {
    const recent = liveOfType(entries, type).filter(
      (entry) => Date.parse(madeAt(entry)) >= Date.parse(until),
    );
    return recent.length < (RECENT[type as RecordType] ?? 0) / 2;
  });
}
