import { lazy } from '../lazy';
import { BODY_CONCEPTS } from './bodyConcepts';
import { FIGURES_OF_SPEECH } from './figuresOfSpeech';
import { FRAMING_CONCEPTS } from './framingConcepts';
import { MIND_CONCEPTS } from './mindConcepts';

const LONGEST_PHRASE = 5;
const FIGURE = 'figure';

/** Strips regular endings. The result need not be a word, only the same for a word's forms. */
export function stem(word: string): string {
  if (word.length <= 3 || !/(?:[se]|ing|ed|([bgmnprt])\1)$/.test(word)) return word;
  const root = word.replace(/([^su])s$/, '$1').replace(/^(.{3,}?)(?:ing|(?<!e)ed)$/, '$1');
  // Short roots keep their "e", or "scared" would be a "scar" and "note" a "not".
  if (/^[^aeiou]*[aeiou][^aeiouwxy]$/.test(root) && /(?:ing|ed)$/.test(word)) return `${root}e`;
  const single = root.replace(/([bgmnprt])\1$/, '$1');
  return /^[^aeiou]*[aeiou][^aeiou]e$/.test(single) ? single : single.replace(/(...)e$/, '$1');
}

const index = lazy(() => {
  const families = {
    ...MIND_CONCEPTS,
    ...BODY_CONCEPTS,
    ...FRAMING_CONCEPTS,
    [FIGURE]: FIGURES_OF_SPEECH,
  };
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

/** The families of what starts at `start`. Only a figure of speech takes up more than one word. */
function listedAt(stems: readonly string[], start: number): { concepts: string[]; span: number } {
  const concepts = /^\d/.test(stems[start] ?? '') ? ['count'] : [];
  let key = '';
  for (const [at, word] of stems.slice(start, start + LONGEST_PHRASE).entries()) {
    key += ` ${word}`;
    const listed = index().get(key);
    if (!listed) break;
    if (listed.includes(FIGURE)) return { concepts: [FIGURE], span: at + 1 };
    concepts.push(...listed);
  }
  return { concepts, span: 1 };
}

/** For each word, the families that start there. */
export function conceptsOf(stems: readonly string[]): string[][] {
  let next = 0;
  return stems.map((_, at) => {
    if (at < next) return [];
    const { concepts, span } = listedAt(stems, at);
    next = at + span;
    return concepts;
  });
}
