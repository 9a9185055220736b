import { addDays } from '@companion/core/rules/days';
import type { Instant, LocalDate } from '@companion/core/model/time';

const TIME = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const DAY = new Intl.DateTimeFormat(undefined, {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
});
const FULL_DATE = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});

/** In the device's own style: 21:30 or 9:30 PM. */
export function timeOfDay(date: Date): string {
  return TIME.format(date);
}

/** HH:mm, as a reminder time is stored. */
export function clockTime(date: Date): string {
  return date.toTimeString().slice(0, 5);
}

export function fullDate(date: Date): string {
  return FULL_DATE.format(date);
}

export function dayName(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  const noon = new Date(`${date}T12:00:00`);
  return date.slice(0, 4) === today.slice(0, 4) ? DAY.format(noon) : fullDate(noon);
}

/** The time a record was made. After travel only its local hour is known, so that is shown. */
export function recordTime(madeAt: Instant, localHour?: number): string {
  const date = new Date(madeAt);
  if (localHour === undefined || localHour === date.getHours()) return timeOfDay(date);
  return `Around ${timeOfDay(new Date(2000, 0, 1, localHour))}`;
}
