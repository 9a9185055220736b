import { lazy } from '../lazy';
import { BODY_CONCEPTS } from './bodyConcepts';
import { FRAMING_CONCEPTS } from './framingConcepts';
import { MIND_CONCEPTS } from './mindConcepts';

const LONGEST_PHRASE = 5;

/** Strips regular endings. The result need not be a word, only the same for a word's forms. */
export function stem(word: string): string {
  if (word.length <= 3) return word;
  const root = word.replace(/([^su])s$/, '$1').replace(/^(.{3,}?)(?:ing|ed)$/, '$1');
  // Short roots keep their "e", or "scared" would be a "scar" and "note" a "not".
  if (/^[^aeiou]*[aeiou][^aeiouwxy]$/.test(root) && /(?:ing|ed)$/.test(word)) return `${root}e`;
  const single = root.replace(/([bgmnprt])\1$/, '$1');
  return /^[^aeiou]*[aeiou][^aeiou]e$/.test(single) ? single : single.replace(/(...)e$/, '$1');
}

const index = lazy(() => {
  const families = { ...MIND_CONCEPTS, ...BODY_CONCEPTS, ...FRAMING_CONCEPTS };
  const byPhrase = new Map<string, string[]>();
  for (const [concept, phrases] of Object.entries(families)) {
    for (const phrase of phrases.split(/\s+/)) {
      let key = '';
      // Every beginning of a phrase has an entry, so a search can stop at the first gap.
      for (const word of phrase.split('_')) {
        key += ` ${stem(word)}`;
        if (!byPhrase.has(key)) byPhrase.set(key, []);
      }
      byPhrase.get(key)?.push(concept);
    }
  }
  return byPhrase;
});

/** The families of every listed word or phrase that starts at `start`. */
export function conceptsAt(stems: readonly string[], start: number): string[] {
  if (/^\d/.test(stems[start] ?? '')) return ['count', ...listedAt(stems, start)];
  return listedAt(stems, start);
}

function listedAt(stems: readonly string[], start: number): string[] {
  const found: string[] = [];
  let key = '';
  for (const word of stems.slice(start, start + LONGEST_PHRASE)) {
    key += ` ${word}`;
    const concepts = index().get(key);
    if (!concepts) break;
    found.push(...concepts);
  }
  return found;
}
