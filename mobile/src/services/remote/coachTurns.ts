import type { CoachExchange, CoachPage } from '@companion/core/model/coach';
import { toInstant, type Instant } from '@companion/core/model/time';

import type { Turn } from '../contracts/coach';

/** How far back a crisis card still outlives a relaunch on a device too full for the copy. */
const CARD_KEPT_FOR_TURNS = 30;
const COPIED_TURNS = 120;

/** The answered end of the thread, as it is kept on the device for a launch with no signal. */
export interface ThreadCopy {
  turns: Turn[];
  olderCursor: string | null;
  /** Up to this turn the thread is known to have no gaps. */
  wholeUntil: string | null;
}

export const latestFlagged = (turns: readonly Turn[]): Turn | undefined =>
  turns.filter((turn) => turn.flaggedRisk).at(-1);

/** What must outlive a relaunch with no signal: unanswered words, and the crisis card. */
export function worthKeeping(turns: readonly Turn[]): Turn[] {
  const flagged = latestFlagged(turns.slice(-CARD_KEPT_FOR_TURNS));
  return turns
    .filter((turn) => !turn.reply || turn === flagged)
    .map((turn) => (turn.unanswered === 'waiting' ? { ...turn, unanswered: 'failed' } : turn));
}

/** A long thread is cut where a page began, so that paging can carry on from there. */
export function copyOf({
  turns,
  ...rest
}: Omit<ThreadCopy, 'turns'> & { turns: readonly Turn[] }): ThreadCopy {
  const answered = turns.filter((turn) => turn.reply);
  if (answered.length <= COPIED_TURNS) return { ...rest, turns: answered };
  const latest = answered.slice(-COPIED_TURNS);
  const start = latest.findIndex((turn) => turn.olderCursor);
  const olderCursor = latest[start]?.olderCursor;
  return olderCursor
    ? { ...rest, turns: latest.slice(start), olderCursor }
    : { turns: latest, olderCursor: null, wholeUntil: null };
}

/** Later than every turn, even on a phone whose clock is slow. */
export function stampAfter(turns: readonly Turn[], now: number): Instant {
  const last = turns.at(-1);
  return toInstant(last ? Math.max(now, Date.parse(last.createdAt) + 1) : now);
}

/** Either side can raise the flag and neither can lower it. A reply is never taken back. */
export function withServerCopy(mine: Turn | undefined, theirs: CoachExchange): Turn {
  const reply = theirs.reply ?? mine?.reply ?? null;
  const merged: Turn = {
    ...mine,
    ...theirs,
    flaggedRisk: theirs.flaggedRisk || Boolean(mine?.flaggedRisk),
    riskKind: theirs.riskKind ?? mine?.riskKind ?? null,
    reply,
    unanswered: reply ? undefined : (mine?.unanswered ?? 'failed'),
  };
  // An unchanged turn keeps its identity, so that it is not drawn again.
  return mine && JSON.stringify(mine) === JSON.stringify(merged) ? mine : merged;
}

/** `others` is oldest first. */
export function withTurns(turns: readonly Turn[], others: readonly Turn[]): Turn[] {
  const mine = new Map(turns.map((turn) => [turn.id, turn]));
  const theirs = others.map((one) => withServerCopy(mine.get(one.id), one));
  for (const { id } of others) mine.delete(id);
  return [...mine.values(), ...theirs]
    .map((turn) => ({ turn, time: Date.parse(turn.createdAt) }))
    .sort((a, b) => a.time - b.time)
    .map(({ turn }) => turn);
}

export function turnsOf({ exchanges, next }: CoachPage): Turn[] {
  return [...exchanges]
    .reverse()
    .map((one, index) => (index === 0 && next ? { ...one, olderCursor: next } : one));
}
