import type { Instant } from '@companion/core/model/time';
import { FOR_GOOD } from '@companion/core/rules/community';

import { ApiError } from '../../utils/apiError';

/** The same words whether it was deleted, hidden, blocked or never there. */
export function noLongerHere(): ApiError {
  return new ApiError('not_found', 'That is no longer here.');
}

export function notOnYourOwn(): ApiError {
  return new ApiError('forbidden', 'This is your own. You can delete it instead.');
}

export function suspendedUntil(until: Instant): ApiError {
  const end = until === FOR_GOOD ? 'permanently' : `until ${until.slice(0, 10)}`;
  return new ApiError('suspended', `Posting is paused for your account ${end}.`, { until });
}
