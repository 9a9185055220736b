import type { RiskVerdict } from '@companion/core/model/risk';
import { toInstant } from '@companion/core/model/time';
import { localStamp } from '@companion/core/rules/days';
import {
  isBlank,
  NO_ANSWERS,
  reflectionProblem,
  wordsOf,
  type ReflectionAnswers,
} from '@companion/core/rules/reflection';
import { useState } from 'react';

import { useRecordWriter } from '@/hooks/records/useRecordWriter';
import { useRiskScreen } from '@/hooks/safety/useRiskScreen';
import { afterNextFrame } from '@/lib/afterNextFrame';
import type { StoredRecord } from '@/services/contracts/records';

import { useReflectionDrafts, type ReflectionTarget } from './useReflectionDrafts';

export interface ReflectionForm {
  answers: ReflectionAnswers;
  change: (change: Partial<ReflectionAnswers>) => void;
  hasDraft: boolean;
  discardDraft: () => void;
  verdict: RiskVerdict;
  problem: string | null;
  /** What was saved, once it has been. */
  saved: ReflectionAnswers | null;
  save: () => void;
}

export function useReflectionForm(
  target: ReflectionTarget,
  existing: StoredRecord<'reflection'> | undefined,
): ReflectionForm {
  const writer = useRecordWriter();
  const drafts = useReflectionDrafts();
  const draft = drafts.find(target);
  const { trigger, feelings, thoughts, helped } = draft?.answers ?? existing ?? NO_ANSWERS;
  const answers = { trigger, feelings, thoughts, helped };
  // Only words being written now are screened: rereading an old reflection is not a new crisis.
  const { verdict, screen } = useRiskScreen(draft ? wordsOf(answers) : '');
  // Fixed up front, so that a double tap on Save makes one record.
  const [newId] = useState(writer.newId);
  const [problem, setProblem] = useState<string | null>(null);
  const [saved, setSaved] = useState<ReflectionAnswers | null>(null);

  async function save(): Promise<void> {
    await afterNextFrame();
    if (draft) screen(wordsOf(answers));
    const found = reflectionProblem(answers);
    setProblem(found);
    if (found) return;
    const now = Date.now();
    const made = existing ?? {
      sessionId: target.sessionId ?? null,
      createdAt: toInstant(now),
      ...localStamp(now),
    };
    // The draft goes only once the device holds the record.
    if (!(await writer.save('reflection', existing?.id ?? newId, { ...made, ...answers }))) return;
    setSaved(answers);
    drafts.drop(target);
  }

  return {
    answers,
    change(change) {
      const changed = { ...answers, ...change };
      setProblem(null);
      if (isBlank(changed) && !existing) drafts.drop(target);
      else drafts.keep({ target, answers: changed });
    },
    hasDraft: draft !== undefined,
    discardDraft: () => drafts.drop(target),
    verdict,
    problem,
    saved,
    save: () => void save(),
  };
}
