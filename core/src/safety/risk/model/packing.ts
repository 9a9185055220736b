import { FEATURE_COUNT } from './features';
import { QUESTIONS, type Question, type RiskModel, type Scorer } from './score';

/**
 * A scorer as stored in weights.json. Only weights other than zero are listed: `levels` has one
 * character for each, in multiples of `step`, and `gaps` says how many zeros come before it.
 */
export interface PackedScorer {
  features: number;
  bias: number;
  step: number;
  gaps: string;
  levels: string;
}
export type PackedModel = Record<Question, PackedScorer>;

/** Characters run from "#" to "~". */
const FIRST = '#'.charCodeAt(0);
const LEVELS = 45;
const ZERO = FIRST + LEVELS;
/** In `gaps`, the last character stands for this many zeros with no weight after them. */
const LONG_GAP = 91;
const STEP = 0.15;

export function packScorer({ bias, step, weights }: Scorer): PackedScorer {
  let gaps = '';
  let levels = '';
  let next = 0;
  weights.forEach((weight, at) => {
    const level = Math.max(-LEVELS, Math.min(LEVELS, Math.round((weight * step) / STEP)));
    if (level === 0) return;
    const gap = at - next;
    gaps += String.fromCharCode(FIRST + LONG_GAP).repeat(Math.floor(gap / LONG_GAP));
    gaps += String.fromCharCode(FIRST + (gap % LONG_GAP));
    levels += String.fromCharCode(ZERO + level);
    next = at + 1;
  });
  return { features: weights.length, bias: Number(bias.toFixed(3)), step: STEP, gaps, levels };
}

export function unpackScorer({ features, bias, step, gaps, levels }: PackedScorer): Scorer {
  if (features !== FEATURE_COUNT) throw new Error('The risk model needs retraining.');
  const weights = new Int8Array(FEATURE_COUNT);
  let next = 0;
  let listed = 0;
  for (let at = 0; at < gaps.length; at++) {
    const gap = gaps.charCodeAt(at) - FIRST;
    next += gap;
    if (gap < LONG_GAP) weights[next++] = levels.charCodeAt(listed++) - ZERO;
  }
  return { bias, step, weights };
}

export function forEachQuestion<T>(make: (question: Question) => T): Record<Question, T> {
  const entries = QUESTIONS.map((question) => [question, make(question)]);
  return Object.fromEntries(entries) as Record<Question, T>;
}

export function unpackModel(packed: PackedModel): RiskModel {
  return forEachQuestion((question) => unpackScorer(packed[question]));
}
