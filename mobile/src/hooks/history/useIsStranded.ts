import { isStranded } from '@companion/core/rules/urge/stranded';

import { useMember } from '@/context/MemberContext';
import { useClock } from '@/hooks/ui/useClock';
import { RUNNING_SESSION } from '@/hooks/urge/slots';

import type { HistoryEntry } from './useHistory';

/** A session that its phone never came back to. One running on this phone may be paused for hours. */
export function useIsStranded(entry: HistoryEntry | undefined): boolean {
  const { values } = useMember();
  return useClock(
    (now) =>
      entry?.type === 'urge-session' &&
      isStranded(entry, now) &&
      values.get(RUNNING_SESSION)?.id !== entry.id,
  );
}
