import type { CoachExchange } from '@companion/core/model/coach';

import type { Turn } from '../contracts/coach';

export const latestFlagged = (turns: readonly Turn[]): Turn | undefined =>
  turns.filter((turn) => turn.flaggedRisk).at(-1);

/** What must outlive a relaunch with no signal: unanswered words, and the crisis card. */
export function worthKeeping(turns: readonly Turn[]): Turn[] {
  const flagged = latestFlagged(turns);
  return turns
    .filter((turn) => !turn.reply || turn === flagged)
    .map((turn) => (turn.unanswered === 'waiting' ? { ...turn, unanswered: 'failed' } : turn));
}

/** Either side can raise the flag and neither can lower it. A reply is never taken back. */
export function withServerCopy(mine: Turn | undefined, theirs: CoachExchange): Turn {
  const reply = theirs.reply ?? mine?.reply ?? null;
  return {
    ...theirs,
    flaggedRisk: theirs.flaggedRisk || Boolean(mine?.flaggedRisk),
    riskKind: theirs.riskKind ?? mine?.riskKind ?? null,
    reply,
    unanswered: reply ? undefined : (mine?.unanswered ?? 'failed'),
  };
}

export function withPage(turns: readonly Turn[], page: readonly CoachExchange[]): Turn[] {
  const mine = new Map(turns.map((turn) => [turn.id, turn]));
  const theirs = [...page].reverse().map((one) => withServerCopy(mine.get(one.id), one));
  for (const { id } of page) mine.delete(id);
  return [...theirs, ...mine.values()].sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
  );
}
