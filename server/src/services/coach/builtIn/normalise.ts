import { LIMITS } from '@companion/core/model/limits';
import type { Cues } from '../conversations/script';
import { plainWord } from './spelling';

/** Puts a message, however it was typed, into the form that cues are written in. */
export function normalise(text: string): string {
  const words = text
    .normalize('NFKD')
    // A few characters expand many times over.
    .slice(0, 2 * LIMITS.coachMessage)
    .toLowerCase()
    .replace(/\b(i|we)['’‘`ʼ]ll\b/g, '$1 will')
    .replace(/\bi['’‘`ʼ]d\b/g, 'i would')
    .replace(/\bb[/&]p/g, 'bp')
    .replace(/[😢😭😞😔💔🥺]|:['’]?\(/gu, ' sad ')
    .replace(/👍/gu, ' ok ')
    .replace(/[\p{M}\p{Cf}'’‘`ʼ]/gu, '')
    .replace(/[.,;:!?\n]+/g, ' , ')
    .match(/[\p{L}\p{N}]+|,/gu);
  return (words ?? [])
    .map(plainWord)
    .join(' ')
    .replace(/(?:, )+,/g, ',')
    .replace(/^,(?: |$)| ,$/g, '')
    .replace(
      /\bill (?=never|be|try|do|have|get|go|eat|just|gain|binge|purge|call|text|message|tell|ring|lose|feel|make|ask|not|always|end)/g,
      'i will ',
    );
}

const compiled = new WeakMap<Cues, RegExp>();

function patternOf(cues: Cues): RegExp {
  const pattern = compiled.get(cues) ?? new RegExp(`\\b(?:${cues.join('|')})\\b`, 'g');
  compiled.set(cues, pattern);
  return pattern;
}

const NEGATION =
  /\b(?:not(?: think i)?(?: (?:feel|feeling|felt|really|that|very|so|even|too|am|be|been|being|have|had|got|any|an?|actually|as))*|no(?: more| longer)?|without(?: any| feeling)?|never|less) $/;
const NEGATION_REACH = 48;

/** Whether normalised text holds one of the cues, other than as something it denies. */
export function mentions(text: string, cues: Cues | undefined): boolean {
  if (!cues) return false;
  for (const { index } of text.matchAll(patternOf(cues))) {
    if (!NEGATION.test(text.slice(Math.max(0, index - NEGATION_REACH), index))) return true;
  }
  return false;
}

/** Whether the text holds one of the cues only to deny it, as in "I'm not anxious". */
export function denies(text: string, cues: Cues | undefined): boolean {
  return cues !== undefined && text.search(patternOf(cues)) >= 0 && !mentions(text, cues);
}
