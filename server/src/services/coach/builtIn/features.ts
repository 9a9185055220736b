import { MEANINGS } from '../conversations/meanings';

/** A name, and how much it counts. */
export type Features = Map<string, number>;

const WEIGHT = { word: 1, meaning: 1, form: 0.6, neighbours: 0.5, meanings: 0.4, piece: 0.25 };
const PIECE_LENGTH = 4;
const DENIAL = /^(?:not|no|never)$/;
const DENIAL_REACH = 3;

/** Enough to join "skip", "skips" and "skipping". Figures of one length are all alike. */
function stem(word: string): string {
  if (/^\d/.test(word)) return word.replace(/\d/g, '0');
  return word
    .replace(/(?<=.{2}[^s])s$/, '')
    .replace(/(?<=.{3})(?:ing|ed)$/, '')
    .replace(/(?<=.{4})e$/, '')
    .replace(/([^aeiouls])\1$/, '$1');
}

const MEANINGS_OF = new Map<string, string[]>();
for (const [meaning, words] of Object.entries(MEANINGS)) {
  for (const root of new Set(words.split(/\s+/).map(stem))) {
    MEANINGS_OF.set(root, [...(MEANINGS_OF.get(root) ?? []), meaning.toUpperCase()]);
  }
}

/** Pieces of a word survive most misspellings of it. */
function addPieces(word: string, features: Features): void {
  if (word.length <= PIECE_LENGTH) return;
  const padded = `<${word}>`;
  for (let at = 0; at + PIECE_LENGTH <= padded.length; at++) {
    features.set(`~${padded.slice(at, at + PIECE_LENGTH)}`, WEIGHT.piece);
  }
}

function addClause(clause: string, features: Features): void {
  let previous: string[] = [];
  let denied = 0;
  for (const word of clause.split(' ')) {
    const root = stem(word);
    const own = MEANINGS_OF.get(root) ?? [];
    const sign = denied > 0 ? '!' : '';
    features.set(root, WEIGHT.word);
    // The form tells "eating" from "ate", and both from "not eating".
    features.set(`=${sign}${word}`, WEIGHT.form);
    for (const meaning of own) features.set(sign + meaning, WEIGHT.meaning);
    const current = [root, ...own];
    for (const left of previous) {
      for (const right of current) features.set(`${left} ${right}`, WEIGHT.neighbours);
    }
    addPieces(word, features);
    previous = current;
    denied = DENIAL.test(word) ? DENIAL_REACH : denied - 1;
  }
}

/** The meanings of a normalised message's words, in capitals. */
export function meaningsIn(text: string): string[] {
  return [...new Set(text.split(' ').flatMap((word) => MEANINGS_OF.get(stem(word)) ?? []))];
}

/** What a normalised message is compared by. */
export function featuresOf(text: string): Features {
  const features: Features = new Map();
  const meanings = meaningsIn(text);
  for (const clause of text.split(' , ')) addClause(clause, features);
  for (const one of meanings) {
    for (const other of meanings) if (one < other) features.set(`${one}+${other}`, WEIGHT.meanings);
  }
  return features;
}
