import { MINUTE_MS } from '@companion/core/model/time';

import type { AreaContext } from '../context';

/** One allowance for each network, whichever way its people sign in. */
export function spendSignInCall({ config, throttle }: AreaContext, network: string): Promise<void> {
  const rate = {
    name: 'sign-in calls',
    limit: config.signInCallsPerNetwork,
    windowMs: 10 * MINUTE_MS,
  };
  return throttle.spend(rate, network);
}
