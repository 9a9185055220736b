import type { UrgeSession } from '../model/records';
import { SECOND_MS } from '../model/time';

const FREE_LOOK_SEC = 60;

/**
 * Whether a session uses up a free member's one for the day. Leaving within a minute with no
 * outcome of their own spends nothing, and nor does a session that has only just begun.
 */
export function spendsAllowance(
  session: Pick<UrgeSession, 'outcome' | 'durationSec' | 'startedAt' | 'endedAt'>,
): boolean {
  const { outcome, durationSec, startedAt, endedAt } = session;
  if (outcome !== null && outcome !== 'abandoned') return true;
  const endedEarly =
    endedAt !== null && Date.parse(endedAt) - Date.parse(startedAt) < FREE_LOOK_SEC * SECOND_MS;
  return durationSec >= FREE_LOOK_SEC && !endedEarly;
}
