import type { RecordType } from '@companion/core/model/records';

import type { StoredRecord } from '@/services/contracts/records';

import { useFullHistory, useRecord } from './useRecords';

/** A record of any age, for a screen opened by its id. `loading` until it is found or known gone. */
export function useStoredRecord<T extends RecordType>(
  type: T,
  id: string | undefined,
): { record: StoredRecord<T> | undefined; loading: boolean } {
  const record = useRecord(type, id);
  const missing = id !== undefined && !record;
  const complete = useFullHistory(missing);
  return { record, loading: missing && !complete };
}
