import { SECOND_MS } from '../../model/time';

export const DEFAULT_BREATH_SEC = 10;
const IN_SHARE = 0.4;

export interface BreathPhase {
  /** `rest` is ordinary breathing before the first paced breath. It is never a hold. */
  name: 'in' | 'out' | 'rest';
  leftMs: number;
}

/**
 * Breaths are counted back from the end, so that any length at any pace closes on a whole
 * out-breath. What does not divide evenly is left at the start, to settle in.
 */
export function breathPhase(elapsedMs: number, lengthMs: number, breathSec: number): BreathPhase {
  const breathMs = breathSec * SECOND_MS;
  const firstBreathAt = lengthMs % breathMs;
  if (elapsedMs < firstBreathAt) return { name: 'rest', leftMs: firstBreathAt - elapsedMs };
  if (elapsedMs >= lengthMs) return { name: 'out', leftMs: 0 };

  const inMs = Math.round(breathMs * IN_SHARE);
  const intoBreath = (elapsedMs - firstBreathAt) % breathMs;
  return intoBreath < inMs
    ? { name: 'in', leftMs: inMs - intoBreath }
    : { name: 'out', leftMs: breathMs - intoBreath };
}
