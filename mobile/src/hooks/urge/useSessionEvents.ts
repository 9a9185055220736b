import {
  reduceSession,
  type RunningSession,
  type SessionEvent,
} from '@companion/core/rules/urge/session';
import { recordChange } from '@companion/core/rules/urge/sessionRecord';
import { useCallback } from 'react';

import { useMember } from '@/context/MemberContext';
import { useRecordWriter } from '@/hooks/records/useRecordWriter';
import { notifyStorageFull } from '@/lib/notify';

import { RUNNING_SESSION } from './slots';

export type SendEvent = (event: SessionEvent) => void;

/**
 * Applies an event to the running session and its record, and gives the result. It reads the store
 * and not a render's copy, so that two quick taps see each other.
 */
export function useSessionEvents(): (event: SessionEvent) => RunningSession | null {
  const { values, records } = useMember();
  const writer = useRecordWriter();
  return useCallback(
    (event) => {
      const before = values.get(RUNNING_SESSION);
      if (!before) return null;
      const after = reduceSession(before, event, Date.now());

      const record = records.find('urge-session', after.id);
      const change = recordChange(before, after);
      if (record && change) void writer.save('urge-session', after.id, { ...record, ...change });

      values.set(RUNNING_SESSION, after.stage === 'closed' ? null : after).catch(() => {
        // A full phone is reported when the member acts, not every few seconds through an urge.
        if (event.type !== 'seen') notifyStorageFull();
      });
      return after;
    },
    [values, records, writer],
  );
}
