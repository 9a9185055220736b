import type { UrgeSession } from '../model/records';

const FREE_LOOK_SEC = 60;

/**
 * Whether a session uses up a free member's one for the day. Leaving within a minute with no
 * outcome of their own spends nothing, and nor does a session that has only just begun.
 */
export function spendsAllowance(
  session: Pick<UrgeSession, 'outcome' | 'durationSec' | 'startedAt' | 'endedAt'>,
): boolean {
  if (session.outcome !== null && session.outcome !== 'abandoned') return true;
  if (session.endedAt === null) return session.durationSec >= FREE_LOOK_SEC;
  return Date.parse(session.endedAt) - Date.parse(session.startedAt) >= FREE_LOOK_SEC * 1000;
}
