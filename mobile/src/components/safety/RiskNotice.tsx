import { SEE_SOMEONE_TODAY } from '@companion/core/content/crisis';
import type { RiskVerdict } from '@companion/core/model/risk';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';

import { CrisisCard } from './CrisisCard';

/** What a member sees, privately, for a verdict of `useRiskScreen`. */
export function RiskNotice({ verdict }: { verdict: RiskVerdict }): ReactElement | null {
  if (verdict.flagged) return <CrisisCard kind={verdict.kind} />;
  return verdict.seeSomeoneToday ? (
    <Notice kind="warm" icon="medkit-outline" text={SEE_SOMEONE_TODAY} />
  ) : null;
}
