import { LIMITS } from '../../model/limits';
import type { CheckIn, LocalStamp, Outcome, ToolId } from '../../model/records';
import { MINUTE_MS, SECOND_MS } from '../../model/time';
import { firstMealStage, type MealStage } from './meal';
import { isFoodFirst, safeTools, suggestedMinutes, type Situation } from './toolOrder';

export const AWAY_LIMIT_MS = 30 * MINUTE_MS;
export const EXTRA_MINUTES = 5;
export const STILL_INTENSE_FROM = 7;

const SHORTEST_MS = LIMITS.sessionMinutesMin * MINUTE_MS;
const LONGEST_MS = LIMITS.sessionMinutesMax * MINUTE_MS;

export type Stage = 'tool' | 'rating' | 'outcome' | 'aftercare' | 'what-next' | 'closed';
export type ChosenOutcome = Exclude<Outcome, 'abandoned'>;

export interface SessionStart extends Situation {
  id: string;
  intensityBefore: number;
  toolId: ToolId;
  minutes: number;
  fromCoach: boolean;
  /** Goes up by one with each session, and picks that session's wording. */
  variant: number;
  stamp: LocalStamp;
  /** A rehearsal from a lesson, with no urge and no record. */
  practice?: boolean;
}

/** Time is `elapsedMs` as it stood at `seenAt`, so nothing depends on a timer having fired. */
export interface RunningSession extends Omit<SessionStart, 'minutes'> {
  stage: Stage;
  startedAt: number;
  endedAt: number | null;
  /** When the session was last on screen. */
  seenAt: number;
  elapsedMs: number;
  lengthMs: number;
  paused: boolean;
  /** The elapsed time at which the present tool, or stage of the meal, began its script. */
  scriptFromMs: number;
  mealStage: MealStage;
  checkIns: CheckIn[];
  intensityAfter: number | null;
  outcome: Outcome | null;
}

export type SessionEvent =
  | { type: 'seen' | 'pause' | 'resume' | 'extend' | 'finish' | 'back' | 'continue' | 'leave' }
  | { type: 'change-tool'; toolId: ToolId }
  | { type: 'reach-meal-stage'; mealStage: MealStage }
  | { type: 'check-in'; intensity: number }
  | { type: 'rate'; intensity: number | null }
  | { type: 'choose-outcome'; outcome: ChosenOutcome };

export function startSession({ minutes, ...start }: SessionStart, now: number): RunningSession {
  return {
    ...start,
    stage: 'tool',
    startedAt: now,
    endedAt: null,
    seenAt: now,
    elapsedMs: 0,
    lengthMs: Math.min(LONGEST_MS, Math.max(SHORTEST_MS, minutes * MINUTE_MS)),
    paused: false,
    scriptFromMs: 0,
    mealStage: firstMealStage(isFoodFirst(start)),
    checkIns: [],
    intensityAfter: null,
    outcome: null,
  };
}

/** A clock that was set back adds no time and takes none away. */
export function elapsedAt(session: RunningSession, now: number): number {
  if (session.stage !== 'tool' || session.paused) return session.elapsedMs;
  return Math.min(session.lengthMs, session.elapsedMs + Math.max(0, now - session.seenAt));
}

export function hasLapsed(session: RunningSession, now: number): boolean {
  return now - session.seenAt > AWAY_LIMIT_MS;
}

export function canExtend({ lengthMs, elapsedMs }: RunningSession): boolean {
  return lengthMs - elapsedMs + EXTRA_MINUTES * MINUTE_MS <= LONGEST_MS;
}

export function isStillIntense({ intensityAfter }: RunningSession): boolean {
  return intensityAfter !== null && intensityAfter >= STILL_INTENSE_FROM;
}

/** "Partly" can mean some purging, which needs the same check for warning signs. */
function needsAftercare({ urgeType, outcome }: RunningSession): boolean {
  return outcome === 'acted' || (outcome === 'partly' && urgeType === 'purge');
}

function close(session: RunningSession): RunningSession {
  return {
    ...session,
    stage: 'closed',
    outcome: session.outcome ?? 'abandoned',
    endedAt: session.endedAt ?? Math.max(session.startedAt, session.seenAt),
  };
}

function windDown(session: RunningSession): RunningSession {
  return isStillIntense(session) || session.fromCoach
    ? { ...session, stage: 'what-next' }
    : close(session);
}

function runFor(session: RunningSession, ms: number): RunningSession {
  return { ...session, stage: 'tool', paused: false, lengthMs: session.elapsedMs + ms };
}

function changeTool(session: RunningSession, toolId: ToolId): RunningSession {
  if (!safeTools(session).includes(toolId)) return session;
  const suggestedMs = suggestedMinutes(toolId, session) * MINUTE_MS;
  const leftMs = session.stage === 'tool' ? session.lengthMs - session.elapsedMs : 0;
  // A meal gets its full time however little was left, and a lead-in to one stays short.
  const keepsTime = leftMs >= SHORTEST_MS && !isFoodFirst(session);
  return {
    ...runFor(session, keepsTime ? leftMs : suggestedMs),
    toolId,
    scriptFromMs: session.elapsedMs,
    variant: session.variant + 1,
  };
}

function reachMealStage(session: RunningSession, mealStage: MealStage): RunningSession {
  const leftMs = session.lengthMs - session.elapsedMs;
  return {
    ...runFor(session, Math.max(leftMs, SHORTEST_MS)),
    mealStage,
    scriptFromMs: session.elapsedMs,
    hasEaten: mealStage === 'after' || (mealStage === 'next' && session.hasEaten),
  };
}

function checkIn(session: RunningSession, intensity: number): RunningSession {
  const atSec = Math.min(LIMITS.durationSec, Math.floor(session.elapsedMs / SECOND_MS));
  const earlier = session.checkIns.filter((mark) => mark.atSec !== atSec);
  return { ...session, checkIns: [...earlier, { atSec, intensity }].slice(-LIMITS.checkIns) };
}

function chooseOutcome(session: RunningSession, outcome: ChosenOutcome): RunningSession {
  const ended = { ...session, outcome, endedAt: Math.max(session.startedAt, session.seenAt) };
  if (needsAftercare(ended)) return { ...ended, stage: 'aftercare' };
  // "I ate" settles where the meal has got to, so any more time is for the stretch after it.
  const saysTheyAte = session.urgeType === 'restrict' && outcome === 'rode_out';
  return windDown(
    saysTheyAte && !session.hasEaten
      ? { ...ended, hasEaten: true, mealStage: 'after', scriptFromMs: session.elapsedMs }
      : ended,
  );
}

function apply(session: RunningSession, event: SessionEvent): RunningSession {
  const { stage } = session;
  const inTool = stage === 'tool';

  switch (event.type) {
    case 'seen':
      return session;
    case 'pause':
    case 'resume':
      return inTool ? { ...session, paused: event.type === 'pause' } : session;
    case 'extend': {
      const extraMs = EXTRA_MINUTES * MINUTE_MS;
      if (!inTool) return runFor(session, extraMs);
      return canExtend(session) ? { ...session, lengthMs: session.lengthMs + extraMs } : session;
    }
    case 'change-tool':
      return changeTool(session, event.toolId);
    case 'reach-meal-stage':
      return inTool ? reachMealStage(session, event.mealStage) : session;
    case 'check-in':
      return inTool ? checkIn(session, event.intensity) : session;
    case 'finish':
      return inTool ? { ...session, stage: 'rating' } : session;
    case 'back':
      if (stage === 'outcome') return { ...session, stage: 'rating' };
      return stage === 'rating' && session.elapsedMs < session.lengthMs
        ? { ...session, stage: 'tool' }
        : session;
    case 'rate':
      return stage === 'rating'
        ? { ...session, stage: 'outcome', intensityAfter: event.intensity }
        : session;
    case 'choose-outcome':
      return inTool || stage === 'outcome' ? chooseOutcome(session, event.outcome) : session;
    case 'continue':
      if (stage === 'aftercare') return windDown(session);
      return stage === 'what-next' ? close(session) : session;
    case 'leave':
      return close(session);
  }
}

/** Brings the session up to `now`, then applies the event. One that no longer fits is ignored. */
export function reduceSession(
  session: RunningSession,
  event: SessionEvent,
  now: number,
): RunningSession {
  if (session.stage === 'closed') return session;
  if (hasLapsed(session, now)) return close(session);

  const elapsedMs = elapsedAt(session, now);
  const next = apply({ ...session, elapsedMs, seenAt: now }, event);
  const timeIsUp = next.stage === 'tool' && next.elapsedMs >= next.lengthMs;
  return timeIsUp ? { ...next, stage: 'rating' } : next;
}
