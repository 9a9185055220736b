import type { Instant } from '@companion/core/model/time';

import type { Entry } from './changes';

/** Past this many new entries, sorting them all is quicker than placing each. */
const PLACED_ONE_BY_ONE = 20;

export function madeAt(entry: Entry): Instant {
  if ('startedAt' in entry) return entry.startedAt;
  if ('completedAt' in entry) return entry.completedAt;
  return 'createdAt' in entry ? entry.createdAt : entry.updatedAt;
}

interface Timed {
  entry: Entry;
  time: number;
}

function timed(entry: Entry): Timed {
  return { entry, time: Date.parse(madeAt(entry)) };
}

function compare(a: Timed, b: Timed): number {
  return b.time - a.time || (a.entry.id < b.entry.id ? 1 : -1);
}

export function newestFirst(entries: Entry[]): Entry[] {
  return entries
    .map(timed)
    .sort(compare)
    .map(({ entry }) => entry);
}

/** `current` in order, without sorting thousands for one save. Gives `before` itself if it stands. */
export function revise(before: Entry[], current: Entry[]): Entry[] {
  const added = new Set(current);
  const list = before.filter((entry) => added.delete(entry));
  if (added.size === 0) return list.length === before.length ? before : list;
  if (added.size > PLACED_ONE_BY_ONE) return newestFirst(current);
  for (const placing of [...added].map(timed)) {
    const index = list.findIndex((entry) => compare(placing, timed(entry)) < 0);
    list.splice(index === -1 ? list.length : index, 0, placing.entry);
  }
  return list;
}
