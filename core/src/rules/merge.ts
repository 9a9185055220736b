import { toInstant, type Instant } from '../model/time';

interface Version {
  updatedAt: Instant;
  deleted?: boolean;
}

/** Whether `incoming` replaces `held`: deletion beats any edit, then the later one wins. */
export function supersedes(incoming: Version, held: Version): boolean {
  if (held.deleted) return false;
  if (incoming.deleted) return true;
  return Date.parse(incoming.updatedAt) > Date.parse(held.updatedAt);
}

/** A device stamps an edit later than the version it edited, so a slow clock can still edit. */
export function stampEdit(edited: Version | undefined, now: number): Instant {
  return toInstant(edited ? Math.max(now, Date.parse(edited.updatedAt) + 1) : now);
}
