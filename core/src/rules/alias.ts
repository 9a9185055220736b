import { LIMITS } from '../model/limits';
import { containsNumbers, NUMBERS_MESSAGE } from '../safety/numbersFilter';

const MOODS = [
  'Quiet',
  'Gentle',
  'Steady',
  'Calm',
  'Kind',
  'Bright',
  'Patient',
  'Brave',
  'Warm',
  'Easy',
  'Mellow',
  'Hopeful',
];
const PLACES = [
  'Harbour',
  'Willow',
  'River',
  'Meadow',
  'Fern',
  'Lantern',
  'Cedar',
  'Tide',
  'Pebble',
  'Heron',
  'Valley',
  'Comet',
];

/** Hangul fillers count as letters, and draw nothing. */
const BLANK_LETTER = /[\u115f\u1160\u3164\uffa0]/;

/** `random` gives numbers from 0 up to 1. The alias has no digits, which could read as a weight. */
export function generateAlias(random: () => number): string {
  return [MOODS, PLACES].map((words) => words[Math.floor(random() * words.length)]).join(' ');
}

export function normalizeAlias(typed: string): string {
  return typed.normalize('NFC').trim().replace(/\s+/g, ' ');
}

/** Says what is wrong with a normalized alias, or null when nothing is. */
export function aliasProblem(alias: string): string | null {
  if (alias.length < LIMITS.aliasMin || alias.length > LIMITS.aliasMax) {
    return `Use ${LIMITS.aliasMin} to ${LIMITS.aliasMax} characters`;
  }
  if (!/^[\p{L}\p{M}\p{N} _.'’-]+$/u.test(alias) || BLANK_LETTER.test(alias)) {
    return 'Use letters, digits, spaces, dots, dashes or underscores';
  }
  if (/^deleted member$/i.test(alias)) return 'That name is kept for closed accounts';
  if (containsNumbers(alias)) return NUMBERS_MESSAGE;
  return null;
}
