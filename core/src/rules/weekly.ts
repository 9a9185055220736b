import type { UrgeSession } from '../model/records';
import type { LocalDate } from '../model/time';
import { addDays, dateOfRecord } from './days';

export interface WeekFigures {
  /** Monday to Sunday. */
  days: { date: LocalDate; count: number }[];
  count: number;
  /** Null when no session has a second rating. Negative for a rise. */
  averageDrop: number | null;
  /** From 0 to 1. Null when no session has a real outcome. */
  rodeOutRate: number | null;
}

export function intensityDrop({
  intensityBefore,
  intensityAfter,
}: Pick<UrgeSession, 'intensityBefore' | 'intensityAfter'>): number | null {
  return intensityAfter === null ? null : intensityBefore - intensityAfter;
}

export function mondayOf(date: LocalDate): LocalDate {
  return addDays(date, -((new Date(date).getUTCDay() + 6) % 7));
}

function mean(values: readonly number[]): number | null {
  return values.length === 0 ? null : values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function weekFigures(sessions: readonly UrgeSession[], monday: LocalDate): WeekFigures {
  const byDate = new Map<LocalDate, UrgeSession[]>(
    Array.from({ length: 7 }, (_, day) => [addDays(monday, day), []]),
  );
  for (const session of sessions)
    byDate.get(dateOfRecord(session, session.startedAt))?.push(session);
  const week = [...byDate.values()].flat();
  const finished = week.filter(({ outcome }) => outcome !== null && outcome !== 'abandoned');
  return {
    days: [...byDate].map(([date, { length }]) => ({ date, count: length })),
    count: week.length,
    averageDrop: mean(week.flatMap((session) => intensityDrop(session) ?? [])),
    rodeOutRate: mean(finished.map(({ outcome }) => Number(outcome === 'rode_out'))),
  };
}
