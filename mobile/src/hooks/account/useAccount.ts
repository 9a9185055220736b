import type { Account } from '@companion/core/model/account';
import { isInCrisis } from '@companion/core/rules/crisisFlag';
import { isEntitled, OFFLINE_GRACE_MS } from '@companion/core/rules/entitlement';
import { useSyncExternalStore } from 'react';

import { useMember } from '@/context/MemberContext';
import { useClock } from '@/hooks/ui/useClock';

export function useAccount(): Account {
  const { account } = useMember();
  return useSyncExternalStore(account.subscribe, () => account.get());
}

export function useIsSubscribed(): boolean {
  const { entitlement } = useAccount();
  return useClock((now) => isEntitled(entitlement, now, OFFLINE_GRACE_MS));
}

/** The 24-hour flag. It unlocks the urge tools and hides upsells. */
export function useIsInCrisis(): boolean {
  const { crisisUntil } = useAccount();
  return useClock((now) => isInCrisis(crisisUntil, now));
}
