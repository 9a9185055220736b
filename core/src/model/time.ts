/** An ISO 8601 instant in UTC, such as 2027-01-06T02:00:00.000Z. */
export type Instant = string;
/** A calendar date where the member was, such as 2027-01-06. */
export type LocalDate = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}
