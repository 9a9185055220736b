import { LIMITS } from '@companion/core/model/limits';
import type { ToolId } from '@companion/core/model/records';
import {
  reduceSession,
  startSession,
  type RunningSession,
} from '@companion/core/rules/urge/session';
import { useCallback, useState } from 'react';

import { usePresence } from './usePresence';
import type { SendEvent } from './useSessionEvents';

/** A session held only in memory: it makes no record and spends no allowance. */
export function usePractice(toolId: ToolId): [RunningSession, SendEvent] {
  const [session, setSession] = useState(() =>
    startSession(
      {
        id: 'practice',
        urgeType: 'other',
        foodDue: false,
        intensityBefore: 0,
        toolId,
        minutes: LIMITS.sessionMinutesMin,
        fromCoach: false,
        variant: new Date().getMinutes(),
        stamp: {},
        practice: true,
      },
      Date.now(),
    ),
  );
  const send = useCallback<SendEvent>((event) => {
    const now = Date.now();
    setSession((held) => reduceSession(held, event, now));
  }, []);
  usePresence(session, send);
  return [session, send];
}
