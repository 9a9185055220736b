import { SECOND_MS } from '@companion/core/model/time';

import type { Config } from '../../config/config';

const DELAY_MS = 35 * SECOND_MS;

/** Resolves when a message may go on, or to false if this attempt is to be ignored. */
export type Gate = (messageKey: string, signal: AbortSignal) => Promise<boolean>;

export function gateFor(mode: Config['coachTestMode']): Gate {
  if (mode === 'delayed') return (_key, signal) => delay(signal);
  if (mode === undefined) return async () => true;
  const seen = new Set<string>();
  return async (key) => {
    const isRetry = seen.has(key);
    seen.add(key);
    return isRetry;
  };
}

function delay(signal: AbortSignal): Promise<boolean> {
  return new Promise((resolve) => {
    const end = (goOn: boolean): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', giveUp);
      resolve(goOn);
    };
    const timer = setTimeout(() => end(true), DELAY_MS);
    const giveUp = (): void => end(false);
    signal.addEventListener('abort', giveUp);
    if (signal.aborted) giveUp();
  });
}
