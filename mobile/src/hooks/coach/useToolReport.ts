import { toolReportLine } from '@companion/core/content/coach/toolReport';
import { STILL_INTENSE_FROM } from '@companion/core/rules/urge/session';
import { useLocalSearchParams } from 'expo-router';

import { useRecord } from '@/hooks/records/useRecords';

/** How the session just left went, in words that the member may choose to send. */
export function useToolReport(): string | null {
  const { afterSession } = useLocalSearchParams<{ afterSession?: string }>();
  const session = useRecord('urge-session', afterSession);
  if (!session) return null;
  const { urgeType, outcome, intensityAfter } = session;
  const stillStrong = (intensityAfter ?? 0) >= STILL_INTENSE_FROM;
  return toolReportLine({ urgeType, outcome, stillStrong });
}
