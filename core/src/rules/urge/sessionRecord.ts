import { LIMITS } from '../../model/limits';
import type { UrgeSession } from '../../model/records';
import { SECOND_MS, toInstant } from '../../model/time';
import { spendsAllowance } from '../allowances';
import type { RunningSession } from './session';

/** What History and the server keep of a session. Its tool is the last one used. */
export function sessionRecord(session: RunningSession): UrgeSession {
  return {
    ...session.stamp,
    urgeType: session.urgeType,
    intensityBefore: session.intensityBefore,
    intensityAfter: session.intensityAfter,
    toolId: session.toolId,
    durationSec: Math.min(LIMITS.durationSec, Math.floor(session.elapsedMs / SECOND_MS)),
    outcome: session.outcome,
    startedAt: toInstant(session.startedAt),
    endedAt: session.endedAt === null ? null : toInstant(session.endedAt),
    checkIns: session.checkIns,
  };
}

/**
 * What a step changed in the record, or null when only time has passed, which is not worth a sync.
 * Writing just these fields leaves an edit made in History standing.
 */
export function recordChange(
  before: RunningSession,
  after: RunningSession,
): Partial<UrgeSession> | null {
  const was = sessionRecord(before);
  const is = sessionRecord(after);
  const changed = Object.entries(is).filter(
    ([field, value]) => value !== was[field as keyof UrgeSession],
  );
  const matters =
    changed.some(([field]) => field !== 'durationSec') ||
    spendsAllowance(was) !== spendsAllowance(is);
  if (!matters) return null;
  return { ...Object.fromEntries(changed), durationSec: is.durationSec };
}
