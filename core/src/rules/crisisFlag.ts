import { HOUR_MS, toInstant, type Instant } from '../model/time';

export const CRISIS_FLAG_MS = 24 * HOUR_MS;

/** The flag's end after a hit. A hit can only move it later. */
export function extendCrisisFlag(until: Instant | null, hitAt: number): Instant {
  return toInstant(Math.max(until === null ? 0 : Date.parse(until), hitAt + CRISIS_FLAG_MS));
}

export function isInCrisis(until: Instant | null, now: number): boolean {
  return until !== null && now < Date.parse(until);
}
