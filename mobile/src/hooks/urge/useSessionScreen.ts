import type { RunningSession, SessionEvent } from '@companion/core/rules/urge/session';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useDeferredValue, useState } from 'react';

import { goHome } from '@/lib/navigation';

import { usePresence } from './usePresence';
import { useRunningSession } from './useRunningSession';
import { useSessionEvents, type SendEvent } from './useSessionEvents';

export interface SessionScreen {
  session: RunningSession | null;
  send: SendEvent;
  leaveForCoach: () => void;
}

export function useSessionScreen(): SessionScreen {
  const running = useRunningSession();
  const apply = useSessionEvents();
  const [exit, setExit] = useState<'reflection' | 'coach' | null>(null);
  usePresence(running, apply);

  // The last state stays drawn while the screen slides away.
  const [shown, setShown] = useState(running);
  if (running && running !== shown) setShown(running);

  // A tap is drawn before the next stage, or the next screen, is built.
  const session = useDeferredValue(shown);
  const id = shown?.id;
  const isOver = useDeferredValue(running === null);
  useFocusEffect(
    useCallback(() => {
      if (!isOver) return;
      if (exit === 'reflection') router.replace(`/reflection?sessionId=${id}`);
      else if (exit === 'coach') router.dismissTo(`/coach?afterSession=${id}`);
      else goHome();
    }, [isOver, exit, id]),
  );

  const send = useCallback(
    (event: SessionEvent) => {
      const next = apply(event);
      const finished = next?.stage === 'closed' && next.outcome !== 'abandoned';
      if (finished && event.type !== 'leave') setExit('reflection');
    },
    [apply],
  );

  function leaveForCoach() {
    setExit('coach');
    apply({ type: 'leave' });
  }

  return { session, send, leaveForCoach };
}
