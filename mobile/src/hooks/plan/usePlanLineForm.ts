import { LIMITS } from '@companion/core/model/limits';
import type { PlanItemKind } from '@companion/core/model/records';
import type { RiskVerdict } from '@companion/core/model/risk';
import { toInstant } from '@companion/core/model/time';
import { dialString, phoneProblem } from '@companion/core/rules/plan';
import { useMemo, useState } from 'react';

import { useDeviceValue } from '@/hooks/records/useDeviceValue';
import { useRecordWriter } from '@/hooks/records/useRecordWriter';
import { useRiskScreen } from '@/hooks/safety/useRiskScreen';

interface PlanLineDraft {
  text: string;
  phone: string;
}

const BLANK: PlanLineDraft = { text: '', phone: '' };

interface PlanLineForm {
  draft: PlanLineDraft;
  change: (change: Partial<PlanLineDraft>) => void;
  problems: Partial<PlanLineDraft>;
  verdict: RiskVerdict;
  /** Says whether the line was added. */
  add: () => boolean;
}

/** `draftKey` keeps apart the drafts of forms that add the same kind of line. */
export function usePlanLineForm(kind: PlanItemKind, draftKey: string): PlanLineForm {
  const slot = useMemo(() => ({ key: `plan-draft-${draftKey}`, empty: BLANK }), [draftKey]);
  const [draft, setDraft, clearDraft] = useDeviceValue(slot);
  const [problems, setProblems] = useState<Partial<PlanLineDraft>>({});
  const { verdict, screen } = useRiskScreen(draft.text);
  const writer = useRecordWriter();

  return {
    draft,
    change(change) {
      setProblems({});
      setDraft({ ...draft, ...change });
    },
    problems,
    verdict,
    add() {
      const text = draft.text.trim();
      screen(text);
      const phone = draft.phone.trim() ? dialString(draft.phone) : undefined;
      const found = {
        text: text === '' ? 'Write or tap something first' : undefined,
        phone: (phone !== undefined && phoneProblem(draft.phone)) || undefined,
      };
      setProblems(found);
      if (found.text || found.phone || text.length > LIMITS.planText) return false;
      void writer.save('plan-item', writer.newId(), {
        kind,
        text,
        phone,
        createdAt: toInstant(Date.now()),
      });
      clearDraft();
      return true;
    },
  };
}
