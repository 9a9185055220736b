import type { RiskVerdict } from '@companion/core/model/risk';
import { screenForRisk } from '@companion/core/safety/screenForRisk';
import { useCallback, useEffect, useState } from 'react';

import { useMember } from '@/context/MemberContext';
import { afterNextFrame } from '@/lib/afterNextFrame';

const NOTHING_FOUND: RiskVerdict = { flagged: false, seeSomeoneToday: false };
const TYPING_PAUSE_MS = 2000;

interface RiskScreen {
  /** Once flagged it stays flagged: deleting the words does not remove the need. */
  verdict: RiskVerdict;
  /** Call before saving or sending. A hit raises the account's crisis flag. */
  screen: (text: string) => RiskVerdict;
}

/** Loads the risk model before anything is written, so that Save or Send does not wait for it. */
export function prepareScreening(): void {
  void afterNextFrame().then(() => screenForRisk('Hello'));
}

/** Screens on the device. `typed` is screened at each pause, since some words are never saved. */
export function useRiskScreen(typed = ''): RiskScreen {
  const { account } = useMember();
  const [verdict, setVerdict] = useState<RiskVerdict>(NOTHING_FOUND);

  const screen = useCallback(
    (text: string) => {
      const found = screenForRisk(text);
      if (found.flagged) account.raiseCrisisFlag();
      setVerdict((shown) => (shown.flagged && !found.flagged ? shown : found));
      return found;
    },
    [account],
  );

  useEffect(prepareScreening, []);
  useEffect(() => {
    if (typed.trim() === '') return;
    const pause = setTimeout(() => screen(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed, screen]);

  return { verdict, screen };
}
