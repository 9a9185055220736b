import type { RecordType } from '@companion/core/model/records';
import { useEffect, useSyncExternalStore } from 'react';

import { useMember } from '@/context/MemberContext';
import { afterNextFrame } from '@/lib/afterNextFrame';
import { notify } from '@/lib/notify';
import type { StoredRecord } from '@/services/contracts/records';

/** Newest first. Of sessions and reflections it gives only the latest, however many there are. */
export function useRecords<T extends RecordType>(type: T): readonly StoredRecord<T>[] {
  const { records } = useMember();
  return useSyncExternalStore(records.subscribe, () => records.list(type));
}

/** The latest at once, and all of them as soon as the older ones are loaded. */
export function useAllRecords<T extends RecordType>(type: T): readonly StoredRecord<T>[] {
  const { records } = useMember();
  useFullHistory();
  return useSyncExternalStore(records.subscribe, () => records.listAll(type));
}

export function useRecord<T extends RecordType>(
  type: T,
  id: string | null | undefined,
): StoredRecord<T> | undefined {
  const { records } = useMember();
  return useSyncExternalStore(records.subscribe, () => (id ? records.find(type, id) : undefined));
}

/** Loads the older records, and says when all are there. */
export function useFullHistory(needed = true): boolean {
  const { records } = useMember();
  useEffect(() => {
    if (needed)
      afterNextFrame()
        .then(() => records.loadAll())
        .catch(() => notify('Some older records would not open. They have not been erased.'));
  }, [records, needed]);
  return useSyncExternalStore(records.subscribe, () => records.isFullyLoaded());
}
