import type { RecordType } from '@companion/core/model/records';
import { useEffect, useSyncExternalStore } from 'react';

import { useMember } from '@/context/MemberContext';
import { notify } from '@/lib/notify';
import type { StoredRecord } from '@/services/contracts/records';

/** Newest first. Sessions and reflections are the latest ones, until `useFullHistory` loads the rest. */
export function useRecords<T extends RecordType>(type: T): readonly StoredRecord<T>[] {
  const { records } = useMember();
  return useSyncExternalStore(records.subscribe, () => records.list(type));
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
      records
        .loadAll()
        .catch(() => notify('Some older records would not open. They have not been erased.'));
  }, [records, needed]);
  return useSyncExternalStore(records.subscribe, () => records.isFullyLoaded());
}
