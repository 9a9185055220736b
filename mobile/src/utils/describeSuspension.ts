import type { Instant } from '@companion/core/model/time';
import { FOR_GOOD } from '@companion/core/rules/community';

import { fullDate, timeOfDay } from './formatTime';

export function describeSuspension(until: Instant): string {
  const end = new Date(until);
  const length =
    until === FOR_GOOD
      ? 'Posting is closed for your account permanently.'
      : `Posting is paused for your account until ${fullDate(end)}, ${timeOfDay(end)}.`;
  return `${length} You can still read, and the rest of the app is here for you.`;
}
