import type { Instant } from '@companion/core/model/time';
import { useMemo, useState } from 'react';

import { useIsDrawn } from '@/hooks/records/useIsDrawn';
import { useAllRecords, useFullHistory } from '@/hooks/records/useRecords';
import type { StoredRecord } from '@/services/contracts/records';

/** Laying out thousands of rows at once would hold up a tap, so the list grows as it is scrolled. */
const FIRST_FRAME = 2;
const STRETCH = 250;

export type HistoryEntry = StoredRecord<'urge-session'> | StoredRecord<'reflection'>;

export function madeAt(entry: HistoryEntry): Instant {
  return entry.type === 'reflection' ? entry.createdAt : entry.startedAt;
}

/** The newest `count` of two lists that are each in order already. */
function interleaved(
  some: readonly HistoryEntry[],
  others: readonly HistoryEntry[],
  count: number,
): HistoryEntry[] {
  const merged: HistoryEntry[] = [];
  for (let taken = 0; merged.length < count;) {
    const [one, other] = [some[taken], others[merged.length - taken]];
    const next = one && (!other || madeAt(one) > madeAt(other)) ? one : other;
    if (!next) break;
    if (next === one) taken += 1;
    merged.push(next);
  }
  return merged;
}

interface History {
  /** Sessions and reflections together, newest first. */
  entries: HistoryEntry[];
  /** Whether the older ones are loaded. */
  complete: boolean;
  showMore: () => void;
}

export function useHistory(): History {
  const complete = useFullHistory();
  const sessions = useAllRecords('urge-session');
  const reflections = useAllRecords('reflection');
  const [wanted, setWanted] = useState(STRETCH);
  const count = useIsDrawn() ? wanted : FIRST_FRAME;
  const entries = useMemo(
    () => interleaved(sessions, reflections, count),
    [sessions, reflections, count],
  );
  const showMore = (): void => {
    if (entries.length === wanted) setWanted(wanted + STRETCH);
  };
  return { entries, complete, showMore };
}
