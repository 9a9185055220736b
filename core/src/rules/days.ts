import { tzOffset } from '@date-fns/tz/tzOffset';

import type { LocalStamp } from '../model/records';
import { DAY_MS, MINUTE_MS, type Instant, type LocalDate } from '../model/time';

function shiftedDate(epochMs: number, offsetMinutes: number): LocalDate {
  return new Date(epochMs + offsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
}

/** The date on this device's own clock. Phones use this: it needs no `Intl` zone data. */
export function deviceDate(epochMs: number): LocalDate {
  return shiftedDate(epochMs, -new Date(epochMs).getTimezoneOffset());
}

export function dateInZone(epochMs: number, timezone: string): LocalDate {
  return shiftedDate(epochMs, tzOffset(timezone, new Date(epochMs)));
}

export function localStamp(epochMs: number): Required<LocalStamp> {
  return { localDate: deviceDate(epochMs), localHour: new Date(epochMs).getHours() };
}

/** Records from other clients may lack a stamp; they take this device's date for their instant. */
export function dateOfRecord(stamp: LocalStamp, madeAt: Instant): LocalDate {
  return stamp.localDate ?? deviceDate(Date.parse(madeAt));
}

/** Calendar arithmetic in UTC, where every day has 24 hours. */
export function addDays(date: LocalDate, days: number): LocalDate {
  return shiftedDate(Date.parse(date) + days * DAY_MS, 0);
}
