import { LIMITS } from '../model/limits';
import { foldText } from '../safety/foldText';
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

/** Digits, and Cyrillic and Greek letters, that pass for each Latin letter. */
const LOOKALIKES = {
  a: '4аα',
  c: 'с',
  d: 'ԁ',
  e: '3еε',
  i: '1ıіι',
  m: 'м',
  o: '0оο',
  p: 'рρ',
  s: '5ѕ',
  t: '7тτ',
};
const LATIN = new Map(
  Object.entries(LOOKALIKES).flatMap(([latin, others]) => [...others].map((one) => [one, latin])),
);

const CLOSED_ACCOUNT = /^deleted$|deleted(member|user|account)/;
const STAFF_ANYWHERE = /moderator|administrator|companion(team|support|staff|coach|app|help)/;
/** Only as words, which leaves "Badminton" and "Stafford" free. */
const STAFF_WORD = /^(admins?|mods?|staff|official)$/;
/** Only with nothing else, which leaves "Team Willow" free. */
const STAFF_NAME =
  /^(the)?(companion|support|team|coach|help|community|safety|admin|mod|staff|official)+$/;

/** The alias's words, read once with digits as gaps and once with them as letters. */
function readings(alias: string): string[][] {
  const folded = foldText(alias.replace(/([a-z])([A-Z])/g, '$1 $2'));
  return [folded.replace(/\d/g, ' '), folded].map(
    (text) =>
      [...text]
        .map((one) => LATIN.get(one) ?? one)
        .join('')
        .match(/\p{L}+/gu) ?? [],
  );
}

function posesAsStaff(words: string[]): boolean {
  const whole = words.join('');
  // Neighbours are joined, since a word can be spelt out with gaps.
  const runs = words.flatMap((_, from) =>
    words.slice(from).map((_, more) => words.slice(from, from + more + 1).join('')),
  );
  return (
    STAFF_ANYWHERE.test(whole) || STAFF_NAME.test(whole) || runs.some((run) => STAFF_WORD.test(run))
  );
}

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
  const read = readings(alias);
  if (read.some((words) => CLOSED_ACCOUNT.test(words.join('')))) {
    return 'That name is kept for closed accounts';
  }
  if (read.some(posesAsStaff)) return 'That name could be taken for our team. Please pick another';
  if (containsNumbers(alias)) return NUMBERS_MESSAGE;
  return null;
}
