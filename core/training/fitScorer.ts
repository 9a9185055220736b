import {
  FEATURE_COUNT,
  FEATURE_RANGES,
  type FeatureSort,
  type Passage,
} from '../src/safety/risk/model/features';
import { lengthFactor, scorePassage, type Scorer } from '../src/safety/risk/model/score';

/** One message, of which at least one passage shows `answer` if it is true, and none if false. */
export interface Case {
  passages: Passage[];
  answer: boolean;
  importance: number;
}

const EPOCHS = 10;
/** The epochs after these run on the largest weights alone, which make up for the rest. */
const EPOCHS_BEFORE_PRUNING = 4;
const DROPOUT = 0.15;
const DECAY = 0.0003;
const DAMPING = 0.05;
const TEMPERATURE = 0.5;
const FEWEST_SIGHTINGS = 2;
const NEGLIGIBLE_ERROR = 0.003;

/** Word families learn fastest, because they carry over best to wording that was never seen. */
const LEARNING_RATES: Record<FeatureSort, number> = {
  word: 0.3,
  wordPair: 0.3,
  letters: 0.1,
  concept: 0.8,
  conceptPair: 0.3,
  conceptBesideWord: 0.15,
};

/** Mulberry32. */
function seededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

function shuffled<T>(items: readonly T[], random: () => number): T[] {
  const keyed = items.map((item) => ({ item, key: random() }));
  return keyed.sort((a, b) => a.key - b.key).map(({ item }) => item);
}

/** Draws a passage, the high-scoring ones most often, since no label says which one matters. */
function drawPassage(
  scorer: Scorer,
  passages: Passage[],
  random: () => number,
): Passage | undefined {
  if (passages.length === 1) return passages[0];
  let best: Passage | undefined;
  let bestScore = -Infinity;
  for (const passage of passages) {
    const score = scorePassage(scorer, passage) - TEMPERATURE * Math.log(-Math.log(random()));
    if (score > bestScore) [best, bestScore] = [passage, score];
  }
  return best;
}

/** In how many of the cases each feature occurs. */
function countSightings(cases: readonly Case[]): Int32Array {
  const counts = new Int32Array(FEATURE_COUNT);
  const lastCase = new Int32Array(FEATURE_COUNT).fill(-1);
  cases.forEach(({ passages }, index) => {
    for (const { features } of passages) {
      for (const at of features) {
        if (lastCase[at] !== index) counts[at] = (counts[at] ?? 0) + 1;
        lastCase[at] = index;
      }
    }
  });
  return counts;
}

/** A feature learns faster the more it favours one answer, and not at all if seen only once. */
function learningRates(cases: readonly Case[]): Float32Array {
  const yesCases = cases.filter(({ answer }) => answer);
  const noCases = cases.filter(({ answer }) => !answer);
  const [inYes, inNo] = [countSightings(yesCases), countSightings(noCases)];
  const odds = yesCases.length / noCases.length;
  const rates = new Float32Array(FEATURE_COUNT);
  for (const [sort, { start, size }] of Object.entries(FEATURE_RANGES)) {
    for (let at = start; at < start + size; at++) {
      const [yes, no] = [inYes[at] ?? 0, inNo[at] ?? 0];
      if (yes + no < FEWEST_SIGHTINGS) continue;
      const leaning = Math.abs(Math.log((yes / odds + 2) / (no + 2)));
      rates[at] = LEARNING_RATES[sort as FeatureSort] * (0.5 + 0.4 * leaning);
    }
  }
  return rates;
}

/** Zeroes all but the `count` largest weights, and stops the others from learning again. */
function prune(weights: Float32Array, rates: Float32Array, count: number): void {
  const sizes = weights.filter(Boolean).map(Math.abs).sort();
  const smallest = sizes[sizes.length - count] ?? 0;
  weights.forEach((weight, at) => {
    if (Math.abs(weight) < smallest) weights[at] = rates[at] = 0;
  });
}

/** Logistic regression by AdaGrad with feature dropout, averaged over the later epochs. */
export function fitScorer(cases: readonly Case[], weightCount: number, seed: number): Scorer {
  const random = seededRandom(seed);
  const rates = learningRates(cases);
  const scorer = { bias: -2, step: 1, weights: new Float32Array(FEATURE_COUNT) };
  const { weights } = scorer;
  const squares = new Float32Array(FEATURE_COUNT).fill(DAMPING);
  const average = { bias: 0, step: 1, weights: new Float32Array(FEATURE_COUNT) };
  const averagedEpochs = EPOCHS / 2;

  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    if (epoch === EPOCHS_BEFORE_PRUNING) prune(weights, rates, weightCount);
    for (const { passages, answer, importance } of shuffled(cases, random)) {
      const passage = drawPassage(scorer, passages, random);
      if (!passage) continue;
      const kept = passage.features.filter((at) => rates[at] !== 0 && random() >= DROPOUT);
      const factor = lengthFactor(passage.words) / (1 - DROPOUT);
      const score = kept.reduce((sum, at) => sum + (weights[at] ?? 0) * factor, scorer.bias);
      const error = importance * (1 / (1 + Math.exp(-score)) - Number(answer));
      scorer.bias -= 0.01 * error;
      if (Math.abs(error) < NEGLIGIBLE_ERROR) continue;
      for (const at of kept) {
        const weight = weights[at] ?? 0;
        const gradient = error * factor + DECAY * weight;
        const square = (squares[at] ?? 0) + gradient ** 2;
        squares[at] = square;
        weights[at] = weight - ((rates[at] ?? 0) * gradient) / Math.sqrt(square);
      }
    }
    if (epoch < EPOCHS - averagedEpochs) continue;
    average.bias += scorer.bias / averagedEpochs;
    average.weights = average.weights.map((sum, at) => sum + (weights[at] ?? 0) / averagedEpochs);
  }
  return average;
}
