import { HOUR_MS } from '@companion/core/model/time';

import type { Rate } from '../throttle/throttle.service';

const hourly = (name: string, limit: number): Rate => ({ name, limit, windowMs: HOUR_MS });

/** For each member. Generous for a person, and small for a script. */
export const RATES = {
  post: hourly('community post', 30),
  comment: hourly('community comment', 120),
  // Every attempt at either is screened, even one that is refused, and that costs by the character.
  attempt: hourly('community attempt', 600),
  longAttempt: hourly('community attempt over length', 30),
  reaction: hourly('community reaction', 1200),
  report: hourly('community report', 60),
  filter: hourly('community hide or block', 300),
};
