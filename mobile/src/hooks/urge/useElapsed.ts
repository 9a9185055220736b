import { SECOND_MS } from '@companion/core/model/time';
import { buildSteps, stepAt, type Step } from '@companion/core/rules/urge/script';
import { elapsedAt, type RunningSession } from '@companion/core/rules/urge/session';
import { useSyncExternalStore } from 'react';

const LOOK_EVERY_MS = 200;

function watchTime(listener: () => void): () => void {
  const timer = setInterval(listener, LOOK_EVERY_MS);
  return () => clearInterval(timer);
}

/** Renders every second, so keep it in a small leaf. */
export function useElapsedSec(session: RunningSession): number {
  return useSyncExternalStore(watchTime, () =>
    Math.floor(elapsedAt(session, Date.now()) / SECOND_MS),
  );
}

/** The step that is due now. Steps missed while the phone was locked are passed over. */
export function useStep(session: RunningSession, eyesOpen: boolean): Step | undefined {
  const scriptSec = (ms: number) => (ms - session.scriptFromMs) / SECOND_MS;
  const steps = buildSteps({ ...session, eyesOpen }, scriptSec(session.lengthMs));
  const atSec = useSyncExternalStore(
    watchTime,
    () => stepAt(steps, scriptSec(elapsedAt(session, Date.now())))?.atSec ?? 0,
  );
  return stepAt(steps, atSec);
}
