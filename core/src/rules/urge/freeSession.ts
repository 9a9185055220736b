import { FREE_SESSIONS_PER_DAY } from '../../model/limits';
import type { UrgeSession } from '../../model/records';
import type { LocalDate } from '../../model/time';
import { spendsAllowance } from '../allowances';
import { dateOfRecord } from '../days';

/** The sessions that spent each date's allowance. It outlives their records, so deleting refunds nothing. */
export type SpentSessions = Readonly<Record<LocalDate, readonly string[]>>;

/** Enough for any flight across the date line to land on a date that is still remembered. */
const DATES_KEPT = 7;

/** Returns `spent` itself when there is nothing new to remember. */
export function noteSpent(
  spent: SpentSessions,
  sessions: readonly (UrgeSession & { id: string })[],
): SpentSessions {
  const byDate = new Map(Object.entries(spent));
  for (const session of sessions.filter(spendsAllowance)) {
    const date = dateOfRecord(session, session.startedAt);
    const ids = byDate.get(date) ?? [];
    if (!ids.includes(session.id)) byDate.set(date, [...ids, session.id]);
  }
  const kept = [...byDate].sort(([a], [b]) => (a < b ? 1 : -1)).slice(0, DATES_KEPT);
  return kept.every(([date, ids]) => spent[date] === ids) ? spent : Object.fromEntries(kept);
}

export interface Access {
  entitled: boolean;
  inCrisis: boolean;
}

export function canStartSession(spent: SpentSessions, today: LocalDate, access: Access): boolean {
  return access.entitled || access.inCrisis || (spent[today]?.length ?? 0) < FREE_SESSIONS_PER_DAY;
}
