import type { Entitlement } from '../model/account';
import { HOUR_MS } from '../model/time';

/** A phone with no signal cannot learn of a renewal, so it trusts its copy this much longer. */
export const OFFLINE_GRACE_MS = 72 * HOUR_MS;

export function isEntitled(entitlement: Entitlement | null, now: number, graceMs = 0): boolean {
  if (!entitlement?.active) return false;
  return entitlement.expiresAt === null || now < Date.parse(entitlement.expiresAt) + graceMs;
}
