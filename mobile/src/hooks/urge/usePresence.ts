import { SECOND_MS } from '@companion/core/model/time';
import { elapsedAt, type RunningSession } from '@companion/core/rules/urge/session';
import { useEffect } from 'react';

import { keepScreenAwake, signalTimeUp } from '@/lib/urgeCues';

import { useIsOnScreen } from './useIsOnScreen';
import type { SendEvent } from './useSessionEvents';

const SEEN_EVERY_MS = 15 * SECOND_MS;

/** While a session is on screen: notes that it is, ends it on time, and keeps the screen awake. */
export function usePresence(session: RunningSession | null, send: SendEvent): void {
  const onScreen = useIsOnScreen();
  const playing = onScreen && session?.stage === 'tool' && !session.paused;

  useEffect(() => {
    if (!onScreen) return;
    const seen = () => send({ type: 'seen' });
    seen();
    const timer = setInterval(seen, SEEN_EVERY_MS);
    return () => {
      clearInterval(timer);
      seen();
    };
  }, [onScreen, send]);

  useEffect(() => {
    if (!playing) return;
    const leftMs = session.lengthMs - elapsedAt(session, Date.now());
    const timer = setTimeout(() => send({ type: 'seen' }), leftMs);
    return () => clearTimeout(timer);
  }, [playing, session, send]);

  useEffect(() => (playing ? keepScreenAwake() : undefined), [playing]);

  const timeIsUp = session !== null && session.elapsedMs >= session.lengthMs;
  useEffect(() => {
    if (timeIsUp) signalTimeUp();
  }, [timeIsUp]);
}
