import { noteSpent } from '@companion/core/rules/urge/freeSession';
import { hasLapsed, type RunningSession } from '@companion/core/rules/urge/session';
import { useEffect } from 'react';

import { useMember } from '@/context/MemberContext';
import { useDeviceValue } from '@/hooks/records/useDeviceValue';
import { useRecord } from '@/hooks/records/useRecords';
import { useClock } from '@/hooks/ui/useClock';
import { notifyStorageFull } from '@/lib/notify';

import { RUNNING_SESSION, SPENT_SESSIONS } from './slots';
import { useSessionEvents } from './useSessionEvents';

const LATEST_SESSIONS = 20;

/** Notes each session that spends an allowance as it appears, from this phone or another. */
function useSpentSessionLog(): void {
  const { records, values } = useMember();
  useEffect(() => {
    const note = () => {
      const spent = values.get(SPENT_SESSIONS);
      const noted = noteSpent(spent, records.list('urge-session').slice(0, LATEST_SESSIONS));
      if (noted !== spent) values.set(SPENT_SESSIONS, noted).catch(notifyStorageFull);
    };
    note();
    return records.subscribe(note);
  }, [records, values]);
}

/** The session under way, or null. One left for too long is closed here as not finished. */
export function useRunningSession(): RunningSession | null {
  const [session, , forget] = useDeviceValue(RUNNING_SESSION);
  const record = useRecord('urge-session', session?.id);
  const send = useSessionEvents();
  useSpentSessionLog();

  const lapsed = useClock((now) => session !== null && hasLapsed(session, now));
  // Deleted, or given an outcome, in History or on another phone: that stands.
  const overtaken =
    session !== null &&
    (!record || (record.outcome !== null && record.outcome !== session.outcome));

  useEffect(() => {
    if (overtaken) forget();
    else if (lapsed) send({ type: 'seen' });
  }, [overtaken, lapsed, forget, send]);

  return overtaken || lapsed ? null : session;
}
