import type { Instant } from '@companion/core/model/time';
import { useMemo } from 'react';

import { useFullHistory, useRecords } from '@/hooks/records/useRecords';
import type { StoredRecord } from '@/services/contracts/records';

export type HistoryEntry = StoredRecord<'urge-session'> | StoredRecord<'reflection'>;

export function madeAt(entry: HistoryEntry): Instant {
  return entry.type === 'reflection' ? entry.createdAt : entry.startedAt;
}

/** Sessions and reflections together, newest first. `complete` once the older ones are loaded. */
export function useHistory(): { entries: HistoryEntry[]; complete: boolean } {
  const complete = useFullHistory();
  const sessions = useRecords('urge-session');
  const reflections = useRecords('reflection');
  const entries = useMemo(
    () => [...sessions, ...reflections].sort((a, b) => (madeAt(a) < madeAt(b) ? 1 : -1)),
    [sessions, reflections],
  );
  return { entries, complete };
}
