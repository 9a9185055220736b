import { LIMITS } from '../../model/limits';
import type { LiveRecord } from '../../model/records';
import { MINUTE_MS } from '../../model/time';
import { AWAY_LIMIT_MS } from './session';

const QUIET_LIMIT_MS = LIMITS.sessionMinutesMax * MINUTE_MS + AWAY_LIMIT_MS;

/**
 * No outcome, and no change for as long as the longest tool and the longest absence together. It is
 * for showing and is never saved, since the session's own phone may hold an outcome not yet sent.
 */
export function isStranded(
  { outcome, updatedAt }: Pick<LiveRecord<'urge-session'>, 'outcome' | 'updatedAt'>,
  now: number,
): boolean {
  return outcome === null && now - Date.parse(updatedAt) > QUIET_LIMIT_MS;
}
