import { ownEvidence } from '@companion/core/rules/urge/evidence';
import type { RunningSession } from '@companion/core/rules/urge/session';
import { screenForRisk } from '@companion/core/safety/screenForRisk';
import { useMemo } from 'react';

import { useRecords } from '@/hooks/records/useRecords';

/** Figures may be weights or amounts, which are never repeated back. */
function isSafeToQuote(text: string): boolean {
  return !/\d/.test(text) && !screenForRisk(text).flagged;
}

export function useOwnEvidence({ id, urgeType, intensityBefore }: RunningSession): string[] {
  const all = useRecords('urge-session');
  const reflections = useRecords('reflection');
  return useMemo(() => {
    const sessions = all.filter((past) => past.id !== id);
    return ownEvidence({ urgeType, intensityBefore }, { sessions, reflections }, isSafeToQuote);
  }, [all, reflections, id, urgeType, intensityBefore]);
}
