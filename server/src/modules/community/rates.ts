import { HOUR_MS } from '@companion/core/model/time';

import type { Rate } from '../throttle/throttle.service';

const hourly = (name: string, limit: number): Rate => ({ name, limit, windowMs: HOUR_MS });

/** For each member. Generous for a person, and small for a script. */
export const RATES = {
  post: hourly('community post', 30),
  comment: hourly('community comment', 120),
  reaction: hourly('community reaction', 1200),
  report: hourly('community report', 60),
  filter: hourly('community hide or block', 300),
};
