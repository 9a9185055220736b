import { conceptsOf, stem } from './concepts';

/**
 * Each sort of feature is hashed into its own stretch of the weight table. The table is mostly
 * empty, so that a word never seen in training seldom borrows another's weight.
 */
export const FEATURE_RANGES = {
  word: { start: 0, size: 65521 },
  wordPair: { start: 65521, size: 131071 },
  letters: { start: 196592, size: 65521 },
  concept: { start: 262113, size: 16381 },
  conceptPair: { start: 278494, size: 131071 },
  conceptBesideWord: { start: 409565, size: 65521 },
} as const;
export const FEATURE_COUNT = 475086;

export type FeatureSort = keyof typeof FEATURE_RANGES;

/** A stretch of text that is scored on its own, so that calm text around it cannot dilute it. */
export interface Passage {
  features: number[];
  words: number;
}

const CLAUSE_WORDS = 24;
const PASSAGE_CLAUSES = 4;
const PASSAGE_WORDS = 48;
const NEGATION_REACH = 4;
const PAIR_REACH = 5;
const LETTER_RUN = 4;

/** FNV-1a, carried on from `seed` so that a pair can be hashed without joining its strings. */
function hash(text: string, seed = 0x811c9dc5, from = 0, to = text.length): number {
  let value = Math.imul(seed ^ 32, 0x01000193);
  for (let at = from; at < to; at++) value = Math.imul(value ^ text.charCodeAt(at), 0x01000193);
  return value;
}

function slot(sort: FeatureSort, hashed: number): number {
  const { start, size } = FEATURE_RANGES[sort];
  return start + ((hashed >>> 0) % size);
}

interface Clause {
  features: number[];
  concepts: string[];
  words: number;
}

function readClause(words: readonly string[]): Clause {
  const stems = words.map(stem);
  const concepts = conceptsOf(stems);
  const features: number[] = [];
  let negatedUntil = -1;
  stems.forEach((word, at) => {
    const previous = hash(stems[at - 1] ?? '^');
    const next = stems[at + 1] ?? '$';
    features.push(slot('word', hash(words[at] ?? '')), slot('word', hash(word, 1)));
    features.push(slot('wordPair', hash(word, previous)));
    if (next === '$') features.push(slot('wordPair', hash(next, hash(word))));
    const padded = `<${words[at]}>`;
    for (let from = 0; from + LETTER_RUN <= padded.length; from++) {
      features.push(slot('letters', hash(padded, 0, from, from + LETTER_RUN)));
    }
    for (const concept of concepts[at] ?? []) {
      const hashed = hash(concept, 2);
      features.push(slot('concept', at <= negatedUntil ? hash('!', hashed) : hashed));
      features.push(slot('conceptBesideWord', hash(concept, previous)));
      features.push(slot('conceptBesideWord', hash(next, hashed)));
      for (const later of concepts.slice(at + 1, at + 1 + PAIR_REACH).flat()) {
        features.push(slot('conceptPair', hash(later, hashed)));
      }
    }
    if (concepts[at]?.includes('not')) negatedUntil = at + NEGATION_REACH;
  });
  return { features, concepts: concepts.flat(), words: words.length };
}

/** Sentences, with any that runs on cut into overlapping pieces. */
function splitClauses(normalised: string): string[][] {
  return normalised.split(' . ').flatMap((sentence) => {
    const words = sentence.split(' ').filter(Boolean);
    const pieces: string[][] = [];
    for (let start = 0; start < words.length; start += CLAUSE_WORDS / 2) {
      pieces.push(words.slice(start, start + CLAUSE_WORDS));
      if (start + CLAUSE_WORDS >= words.length) break;
    }
    return pieces;
  });
}

/** Every clause, and every short run of neighbouring clauses. */
export function* readPassages(normalised: string): Generator<Passage> {
  const clauses = splitClauses(normalised).map(readClause);
  for (let first = 0; first < clauses.length; first++) {
    const features = new Set<number>();
    const concepts = new Set<string>();
    let words = 0;
    for (const clause of clauses.slice(first, first + PASSAGE_CLAUSES)) {
      words += clause.words;
      if (words > PASSAGE_WORDS) break;
      for (const feature of clause.features) features.add(feature);
      for (const concept of clause.concepts) {
        if (concepts.has(concept)) continue;
        // Multiplying makes this pair the same in either order.
        const hashed = hash(concept, 3) | 1;
        for (const other of concepts) {
          features.add(slot('conceptPair', Math.imul(hashed, hash(other, 3) | 1)));
        }
        concepts.add(concept);
      }
      yield { features: [...features], words };
    }
  }
}
