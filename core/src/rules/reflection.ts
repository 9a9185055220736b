import { LIMITS } from '../model/limits';
import type { Reflection } from '../model/records';

export type ReflectionAnswers = Pick<Reflection, 'trigger' | 'feelings' | 'thoughts' | 'helped'>;

export const NO_ANSWERS: ReflectionAnswers = {
  trigger: '',
  feelings: [],
  thoughts: '',
  helped: '',
};

/** Everything typed, for the risk screen. */
export function wordsOf({ trigger, thoughts, helped }: ReflectionAnswers): string {
  return [trigger, thoughts, helped].join('\n').trim();
}

export function isBlank(answers: ReflectionAnswers): boolean {
  return wordsOf(answers) === '' && answers.feelings.length === 0;
}

/** Says why a reflection cannot be saved, or null when it can. */
export function reflectionProblem(answers: ReflectionAnswers): string | null {
  if (isBlank(answers)) return 'Tap or write at least one thing first.';
  const tooLong = (['trigger', 'thoughts', 'helped'] as const).find(
    (field) => answers[field].length > LIMITS[field],
  );
  if (!tooLong) return null;
  const names = { trigger: 'What set it off', thoughts: 'Thoughts', helped: 'What helped' };
  return `“${names[tooLong]}” holds up to ${LIMITS[tooLong]} characters. Shorten it a little; nothing is lost.`;
}

/** Tapped suggestions and typed words share one text, with commas between them. */
export function phrasesIn(text: string): string[] {
  return text
    .split(',')
    .map((phrase) => phrase.trim())
    .filter(Boolean);
}

/** Two phrases with the same key are the same phrase, however they were typed. */
export function phraseKey(phrase: string): string {
  return phrase
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[\s.!]+/g, ' ')
    .trim();
}

export function hasPhrase(text: string, phrase: string): boolean {
  return phrasesIn(text).some((held) => phraseKey(held) === phraseKey(phrase));
}

/** Adds or removes one phrase and leaves the member's own words as they typed them. */
export function togglePhrase(text: string, phrase: string): string {
  if (!hasPhrase(text, phrase))
    return [text.replace(/[\s,]+$/, ''), phrase].filter(Boolean).join(', ');
  return text
    .split(',')
    .filter((held) => phraseKey(held) !== phraseKey(phrase))
    .join(',')
    .trim();
}
