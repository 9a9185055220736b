import type { LocalDate } from '../model/time';
import { addDays } from './days';

/**
 * Consecutive days with a session, reflection or completed lesson. It holds until today ends, and
 * counts tomorrow too, since a flight west can put a record's date ahead of the calendar.
 */
export function streakLength(activeDates: ReadonlySet<LocalDate>, today: LocalDate): number {
  let day = [addDays(today, 1), today, addDays(today, -1)].find((date) => activeDates.has(date));
  let length = 0;
  while (day !== undefined && activeDates.has(day)) {
    length += 1;
    day = addDays(day, -1);
  }
  return length;
}
