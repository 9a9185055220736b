import type { ReflectionAnswers } from '@companion/core/rules/reflection';

import { useDeviceValue } from '@/hooks/records/useDeviceValue';
import type { Slot } from '@/services/contracts/deviceValues';

/** What a reflection screen is about: a saved one, a session, a lesson's practice, or nothing. */
export type ReflectionTarget = { id?: string; sessionId?: string; lessonId?: string };

export interface ReflectionDraft {
  target: ReflectionTarget;
  answers: ReflectionAnswers;
}

const DRAFTS: Slot<ReflectionDraft[]> = { key: 'reflection-drafts', empty: [] };

const keyOf = ({ id, sessionId, lessonId }: ReflectionTarget): string | undefined =>
  id ?? sessionId ?? lessonId;

interface ReflectionDrafts {
  latest: ReflectionDraft | undefined;
  find: (target: ReflectionTarget) => ReflectionDraft | undefined;
  keep: (draft: ReflectionDraft) => void;
  drop: (target: ReflectionTarget) => void;
}

export function useReflectionDrafts(): ReflectionDrafts {
  const [drafts, setDrafts] = useDeviceValue(DRAFTS);
  const others = (target: ReflectionTarget): ReflectionDraft[] =>
    drafts.filter((draft) => keyOf(draft.target) !== keyOf(target));
  return {
    latest: drafts[0],
    find: (target) => drafts.find((draft) => keyOf(draft.target) === keyOf(target)),
    keep: (draft) => setDrafts([draft, ...others(draft.target)]),
    drop: (target) => setDrafts(others(target)),
  };
}
