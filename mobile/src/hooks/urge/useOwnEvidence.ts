import { ownEvidence } from '@companion/core/rules/urge/evidence';
import type { RunningSession } from '@companion/core/rules/urge/session';
import { screenForRisk } from '@companion/core/safety/screenForRisk';
import { useMemo } from 'react';

import { useIsDrawn } from '@/hooks/records/useIsDrawn';
import { useRecords } from '@/hooks/records/useRecords';

/** Figures may be weights or amounts, which are never repeated back. */
function isSafeToQuote(text: string): boolean {
  return !/\d/.test(text) && !screenForRisk(text).flagged;
}

export function useOwnEvidence({ id, urgeType, intensityBefore }: RunningSession): string[] {
  const all = useRecords('urge-session');
  const reflections = useRecords('reflection');
  // Screening a quote may be the first use of the risk model, which is slow to load.
  const drawn = useIsDrawn();
  return useMemo(() => {
    if (!drawn) return [];
    const sessions = all.filter((past) => past.id !== id);
    return ownEvidence({ urgeType, intensityBefore }, { sessions, reflections }, isSafeToQuote);
  }, [drawn, all, reflections, id, urgeType, intensityBefore]);
}
