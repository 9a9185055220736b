import type { RecordFields, RecordType } from '@companion/core/model/records';
import { useMemo } from 'react';

import { useMember } from '@/context/MemberContext';
import { notifyStorageFull } from '@/lib/notify';
import { services } from '@/services';

export interface RecordWriter {
  newId(): string;
  /** Shows at once. Resolves to whether the device stored it; if not, the member has been told. */
  save<T extends RecordType>(type: T, id: string, fields: RecordFields[T]): Promise<boolean>;
  remove(type: RecordType, id: string): Promise<boolean>;
}

function wasStored(write: Promise<void>): Promise<boolean> {
  return write.then(
    () => true,
    () => {
      notifyStorageFull();
      return false;
    },
  );
}

export function useRecordWriter(): RecordWriter {
  const { records } = useMember();
  return useMemo(
    () => ({
      newId: services.newId,
      save: (type, id, fields) => wasStored(records.save(type, id, fields)),
      remove: (type, id) => wasStored(records.remove(type, id)),
    }),
    [records],
  );
}
