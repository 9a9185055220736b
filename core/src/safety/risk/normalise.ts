import { respell, undisguise } from './spelling';

/** Cutting longer runs keeps every pattern's work bounded at each position. */
const LONGEST_WORD = 24;

const INVISIBLE =
  /[\u00ad\u0300-\u036f\u180e\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff]/g;
const APOSTROPHES = /['`\u00b4\u02b9\u02bb\u02bc\u2018\u2019\u201b\u2032\uff07]/g;

/** Cyrillic, Greek and dotless letters that pass for Latin ones. */
const FOREIGN_LETTERS = 'аеорсухіѕкмтοιαı';
const LATIN_LETTERS = 'aeopcyxiskmtoiai';

function foldCharacter(character: string): string {
  const plain = character.normalize('NFKD').replace(INVISIBLE, '').toLowerCase();
  return LATIN_LETTERS[plain.length === 1 ? FOREIGN_LETTERS.indexOf(plain) : -1] ?? plain;
}

/** Folds one character at a time: normalising a whole string is quadratic in a run of accents. */
function toPlainText(text: string): string {
  return text
    .replace(APOSTROPHES, '')
    .replace(/[^\s -~]/gu, foldCharacter)
    .replace(INVISIBLE, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/\b(?:[a-z][ .\-_/]){2,12}[a-z]\b/g, joinSpeltOutWord)
    .replace(/\bs\/h\b|\$h\b/g, 'sh')
    .replace(/\bw\/o\b/g, 'without')
    .replace(/&/g, ' and ');
}

/** "s.u.i.c.i.d.e" and "i k m s" become words; a leading "i" is tried both ways. */
function joinSpeltOutWord(letters: string): string {
  const word = letters.replace(/[^a-z]/g, '');
  const afterPronoun = word.startsWith('i') ? undisguise(word.slice(1)) : undefined;
  return afterPronoun ? `i ${afterPronoun}` : word;
}

const TOKEN = /\d{1,3}\.\d\b|[a-z0-9@$*#]+(?:!{1,2}[a-z0-9@$*#]+){0,3}|[.!?;]+/g;

function readToken(token: string): string {
  if (/^[a-z]+$/.test(token)) return respell(token);
  // An ellipsis is a hesitation within a sentence, as in "I can't... be here".
  if (/^[.!?;]+$/.test(token)) return /^\.{2,}$/.test(token) ? '' : '.';
  if (/^[\d.]+$/.test(token)) return token;
  const word = undisguise(token.replace(/^[*#]+|[*#]+$/g, '')) ?? token;
  const standard = respell(word);
  if (/^[a-z ]+$/.test(standard)) return standard;
  const parts = token.match(/[a-z]+|\d+|!/g) ?? [];
  return parts.map((part) => (part === '!' ? '.' : respell(part))).join(' ');
}

/**
 * Lower-case words in standard spelling, with one space around each and `.` between sentences:
 * "I DON’T wanna be here!" becomes " . i do not want to be here . ".
 */
export function normalise(text: string): string {
  const words = ['.'];
  for (const token of toPlainText(text).match(TOKEN) ?? []) {
    const word = readToken(token.slice(0, LONGEST_WORD));
    if (word && !(word === '.' && words[words.length - 1] === '.')) words.push(word);
  }
  if (words[words.length - 1] !== '.') words.push('.');
  return ` ${words.join(' ')} `
    .replace(
      / my self(?= (?!esteem|worth|harm|image|control|confidence|care|talk|hat))/g,
      ' myself',
    )
    .replace(/ no one(?= )/g, ' nobody')
    .replace(/ any more(?= )/g, ' anymore')
    .replace(/ un ?alive(?= (?:me|someone|(?:my|him|her|them|your?)(?:self|selves)?) )/g, ' kill')
    .replace(/ un ?alive(?= )/g, ' kill myself')
    .replace(/ b(?= (?:dead|alive|here) )/g, ' be')
    .replace(/ (i|have|just) odd(?= (on|last|again|and|\.))/g, ' $1 overdosed')
    .replace(/ sewer slide(?= )/g, ' suicide')
    .replace(/ (want|going|need|trying|ready) (?:2|too)(?= )/g, ' $1 to');
}
