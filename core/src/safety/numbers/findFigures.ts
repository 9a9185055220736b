import { lazy } from '../risk/lazy';
import { readNumberWords } from './numberWords';
import { undisguise } from './undisguise';

/** A number and its neighbours, which have one space on each side of every word or sign. */
export interface Figure {
  /** NaN for a time, a date, a phone number or the like. */
  value: number;
  before: string;
  after: string;
}

/** Rules see only this much around a figure, which keeps the work linear in the text. */
const REACH = 12;
const LONGEST_WORD = 20;

const HEIGHT =
  /\b[4-6] ?(?:['′"”]|ft|foot|feet) {0,2}(?:(?:1[01]|\d)(?!\d) ?(?:["”′']{1,2}|in\b)?|(?= ))/g;
const CLOCK = /\d\d?:\d\d(?!\d)/;
const DATE = /\d\d?[/.]\d\d?[/.]\d{2,4}/;
const PHONE =
  /\d{1,4}(?:-\d{1,4}){2,}|(?:0\d{1,4}|(?<=\+)\d\d?|1[38]00|116|\d{3}\)|\d{3}(?= \d{3} \d{4}))(?:[ -]\d{2,4}){1,4}/;
const SPACED_OUT = /\d(?: \d(?!\d)){2,}/;
const GROUPED = /\d\d?(?:[,. ]\d{3}(?!\d))+/;
const PLAIN = /\d+(?:[.,]\d+)?/;
const WORD_OR_SIGN = /[a-z]+|[\n!-/:-@£€]/;

const tokenPattern = lazy(() => {
  const kinds = [CLOCK, DATE, PHONE, SPACED_OUT, GROUPED, PLAIN, WORD_OR_SIGN];
  return new RegExp(kinds.map(({ source }) => source).join('|'), 'g');
});

function tokensOf(text: string): string[] {
  const tidied = readNumberWords(undisguise(text))
    .replace(HEIGHT, ' height ')
    .replace(/(?<=bmi|weight|[cg]w|intake)'s\b/g, ' is')
    .replace(/(?<=[a-z])'|-(?=[a-z])|(?<=[a-z])-/g, (sign) => (sign === '-' ? ' ' : ''))
    .replace(/#(?=[a-z\d])/g, ' number ')
    .replace(/[-=]{1,3}>|[→➡]/g, ' to ')
    .replace(/⚖/g, ' scale ')
    .replace(/\.{2,}|[—\p{So}]+/gu, '-')
    .replace(/["'“”]/g, ' ')
    .replace(/[!?;]+/g, '.');
  return tidied.match(tokenPattern()) ?? [];
}

function valueOf(token: string): number {
  if (/^\d(?: \d)+$|^\d\d?(?:[,. ]\d{3})+$/.test(token)) return Number(token.replace(/\D/g, ''));
  return Number(token.replace(',', '.'));
}

const isNumber = (token: string): boolean => /^\d/.test(token);

function asNeighbour(token: string): string {
  return isNumber(token) ? token.replace(/\D/g, '').slice(0, 5) : token.slice(0, LONGEST_WORD);
}

/** Every number in a text, however it is written. */
export function findFigures(text: string): Figure[] {
  const tokens = ['.', ...tokensOf(text), '.'];
  const neighbours = tokens.map(asNeighbour);
  const span = (from: number, to: number): string =>
    ` ${neighbours.slice(Math.max(0, from), to).join(' ')} `;
  return tokens.flatMap((token, index) => {
    if (!isNumber(token)) return [];
    const inThousands = tokens[index + 1] === 'k' && valueOf(token) < 20;
    const next = index + (inThousands ? 2 : 1);
    return {
      value: valueOf(token) * (inThousands ? 1000 : 1),
      before: span(index - REACH, index),
      after: span(next, next + REACH),
    };
  });
}
