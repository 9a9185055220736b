import { tzOffset } from '@date-fns/tz/tzOffset';

import { MINUTE_MS } from '../model/time';

/** 0 to 23. For the server: it needs `Intl` zone data. */
export function hourInZone(epochMs: number, timezone: string): number {
  return new Date(epochMs + tzOffset(timezone, new Date(epochMs)) * MINUTE_MS).getUTCHours();
}
