import { streakLength } from '@companion/core/rules/streak';
import { useMemo, useSyncExternalStore } from 'react';

import { useMember } from '@/context/MemberContext';
import { useToday } from '@/hooks/ui/useClock';

export function useStreak(): number {
  const { records } = useMember();
  const dates = useSyncExternalStore(records.subscribe, () => records.activeDates());
  const today = useToday();
  return useMemo(() => streakLength(dates, today), [dates, today]);
}
