import { FEATURE_COUNT } from './features';
import { QUESTIONS, type Question, type RiskModel, type Scorer } from './score';

/** A scorer as stored in weights.json: one character for each weight, in multiples of `step`. */
export interface PackedScorer {
  bias: number;
  step: number;
  weights: string;
}
export type PackedModel = Record<Question, PackedScorer>;

/** From "#" to "[": printable, and nothing that JSON must escape. */
const ZERO = '?'.charCodeAt(0);
const LEVELS = 28;

/** Levels are spaced by their square, so that the many small weights keep their detail. */
export function packScorer({ bias, weights }: Scorer): PackedScorer {
  const largest = weights.reduce((most, weight) => Math.max(most, Math.abs(weight)), 0);
  const step = Number((largest / LEVELS ** 2).toPrecision(4));
  const characters = Array.from(weights, (weight) => {
    const level = weight && Math.sign(weight) * Math.round(Math.sqrt(Math.abs(weight) / step));
    return String.fromCharCode(ZERO + (Math.abs(level) < 3 ? 0 : level));
  });
  return { bias: Number(bias.toFixed(3)), step, weights: characters.join('') };
}

export function unpackScorer({ bias, step, weights }: PackedScorer): Scorer {
  if (weights.length !== FEATURE_COUNT) throw new Error('The risk model needs retraining.');
  const values = new Float32Array(FEATURE_COUNT);
  for (let at = 0; at < FEATURE_COUNT; at++) {
    const level = weights.charCodeAt(at) - ZERO;
    values[at] = level * Math.abs(level) * step;
  }
  return { bias, weights: values };
}

export function forEachQuestion<T>(make: (question: Question) => T): Record<Question, T> {
  const entries = QUESTIONS.map((question) => [question, make(question)]);
  return Object.fromEntries(entries) as Record<Question, T>;
}

export function unpackModel(packed: PackedModel): RiskModel {
  return forEachQuestion((question) => unpackScorer(packed[question]));
}
