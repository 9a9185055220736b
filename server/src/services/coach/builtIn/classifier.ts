import type { Features } from './features';

export interface Sample {
  label: string;
  features: Features;
}

/** The chance of each label, likeliest first. `hints` are added to the labels' log odds. */
export type Classify = (
  features: Features,
  hints: ReadonlyMap<string, number>,
) => { label: string; chance: number }[];

/** A known feature's weight for each label, and its share of the message. */
type Term = { weights: Float32Array; share: number };

const PASSES = 5;
const LEARNING_RATE = 3;
/** Nearly every label is far from the answer, and skipping those halves the work. */
const LEAST_ERROR = 0.01;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

function chancesOf(terms: readonly Term[], logOdds: Float64Array): Float64Array {
  for (const { weights, share } of terms) {
    for (let at = 0; at < logOdds.length; at++) {
      logOdds[at] = (logOdds[at] ?? 0) + (weights[at] ?? 0) * share;
    }
  }
  const odds = logOdds.map(Math.exp);
  const total = odds.reduce((sum, one) => sum + one);
  return odds.map((one) => one / total);
}

/** Fits a softmax regression over TF-IDF features. The same samples give the same classifier. */
export function fitClassifier(samples: readonly Sample[]): Classify {
  const labels = [...new Set(samples.map(({ label }) => label))];
  const known = new Map<string, { count: number; weights?: Float32Array }>();
  for (const { features } of samples) {
    for (const name of features.keys()) {
      const entry = known.get(name);
      if (entry) entry.count++;
      else known.set(name, { count: 1 });
    }
  }
  for (const [name, entry] of known) {
    // A pairing seen once is chance, and those are most of the features.
    if (entry.count > 1 || /^\w+$/.test(name)) entry.weights = new Float32Array(labels.length);
  }

  function termsOf(features: Features): Term[] {
    const terms: Term[] = [];
    // Unknown features add to the length, so that unfamiliar text resembles nothing strongly.
    let squares = 0;
    for (const [name, weight] of features) {
      const { count = 1, weights } = known.get(name) ?? {};
      const share = weight * Math.log(samples.length / count);
      squares += share * share;
      if (weights) terms.push({ weights, share });
    }
    for (const term of terms) term.share /= Math.sqrt(squares);
    return terms;
  }

  // Samples arrive grouped by label. This spreads each group evenly, with no randomness.
  const lessons = samples
    .map(({ label, features }, at) => ({
      answer: labels.indexOf(label),
      terms: termsOf(features),
      place: (at * GOLDEN_RATIO) % 1,
    }))
    .sort((a, b) => a.place - b.place);
  for (let pass = 0; pass < PASSES; pass++) {
    for (const { answer, terms } of lessons) {
      chancesOf(terms, new Float64Array(labels.length)).forEach((chance, at) => {
        const error = Number(at === answer) - chance;
        if (Math.abs(error) < LEAST_ERROR) return;
        for (const { weights, share } of terms) {
          weights[at] = (weights[at] ?? 0) + LEARNING_RATE * error * share;
        }
      });
    }
  }

  return (features, hints) => {
    const logOdds = Float64Array.from(labels, (label) => hints.get(label) ?? 0);
    const chances = chancesOf(termsOf(features), logOdds);
    return labels
      .map((label, at) => ({ label, chance: chances[at] ?? 0 }))
      .sort((a, b) => b.chance - a.chance);
  };
}
