import type { PlanItemKind } from '@companion/core/model/records';

import { useRecords } from '@/hooks/records/useRecords';
import type { StoredRecord } from '@/services/contracts/records';

export type Plan = Record<PlanItemKind, StoredRecord<'plan-item'>[]>;

/** Each kind's lines in the order they were written. */
export function usePlan(): Plan {
  const plan: Plan = { reason: [], step: [], person: [], activity: [] };
  for (const item of useRecords('plan-item')) plan[item.kind].unshift(item);
  return plan;
}
