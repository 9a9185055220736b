import type { Page } from '@companion/core/model/community';

export const PAGE_SIZE = 20;
/** One row more than a page tells whether another follows. */
export const PAGE_LIMIT = `LIMIT ${PAGE_SIZE + 1}`;

export function toPage<Row extends { position: string }, T>(
  rows: Row[],
  toWire: (row: Row) => T,
): Page<T> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { items: rows.slice(0, PAGE_SIZE).map(toWire), cursor: last?.position ?? null };
}
