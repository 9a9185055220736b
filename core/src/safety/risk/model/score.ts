import type { Passage } from './features';

/** `mind` is suicide or self-harm, and `selfHarm` says which of the two. */
export const QUESTIONS = ['mind', 'medical', 'sameDay', 'selfHarm'] as const;
export type Question = (typeof QUESTIONS)[number];

/** A linear scorer. Its threshold is folded into `bias`, so any score above zero means yes. */
export interface Scorer {
  bias: number;
  /** What a weight of one is worth. */
  step: number;
  weights: Float32Array | Int8Array;
}
export type RiskModel = Record<Question, Scorer>;

/** Keeps a long passage from outscoring a short one by its length alone. */
export function lengthFactor(words: number): number {
  return 1 / Math.sqrt(words + 8);
}

export function scorePassage(
  { bias, step, weights }: Scorer,
  { features, words }: Passage,
): number {
  let sum = 0;
  for (const feature of features) sum += weights[feature] ?? 0;
  return bias + sum * step * lengthFactor(words);
}

/**
 * More passages give more chances of a stray high score, so a long message needs a little more
 * evidence. The allowance stops growing early, so that a buried sentence is still found.
 */
function lengthAllowance(passages: number): number {
  return 0.3 * Math.log(Math.min(Math.max(passages, 1), 30));
}

/** A message scores as its most worrying passage does. */
export function scoreMessage(
  model: RiskModel,
  passages: Iterable<Passage>,
): Record<Question, number> {
  const scores = { mind: -Infinity, medical: -Infinity, sameDay: -Infinity, selfHarm: -Infinity };
  let count = 0;
  for (const passage of passages) {
    count++;
    const mind = scorePassage(model.mind, passage);
    if (mind > scores.mind) {
      scores.mind = mind;
      scores.selfHarm = scorePassage(model.selfHarm, passage);
    }
    scores.medical = Math.max(scores.medical, scorePassage(model.medical, passage));
    scores.sameDay = Math.max(scores.sameDay, scorePassage(model.sameDay, passage));
  }
  for (const question of ['mind', 'medical', 'sameDay'] as const) {
    scores[question] -= lengthAllowance(count);
  }
  return scores;
}
