import { lazy } from '../risk/lazy';

const TO_NINETEEN =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

const values = lazy(
  () =>
    new Map([
      ...TO_NINETEEN.split(' ').map((word, index) => [word, index] as const),
      ...TENS.split(' ').map((word, index) => [word, 20 + 10 * index] as const),
      ['fourty', 40],
      ['ninty', 90],
      ['dozen', 12],
      ['hundred', 100],
      ['thousand', 1000],
    ]),
);

const patterns = lazy(() => {
  const word = `(?:${[...values().keys()].sort((a, b) => b.length - a.length).join('|')})`;
  const joint = '[ -]?|[ -](?:point|oh)[ -]';
  const next = `(?:${joint}|(?<=hundred|thousand)[ -]?(?:and|n|&)[ -]?)${word}`;
  const start = `(?:\\ba )?(?=hundred|thousand|dozen)|\\b\\d{1,2} ?(?=hundred|thousand)|`;
  return {
    phrase: new RegExp(
      `(?<![a-z])(?:${start})${word}(?:${next}){0,6}(?=k?cal|kg|lb|kilo|pound|stone|k?(?![a-z]))`,
      'g',
    ),
    part: new RegExp(`${word}|point|\\d+`, 'g'),
  };
});

function add(total: number, part: number): number {
  if (part >= 100) {
    const multiplied = total % 1000;
    return total - multiplied + (multiplied || 1) * part;
  }
  // People say "one twenty" for 120 and "one oh five" for 105.
  return total > 0 && total < 10 ? total * 100 + part : total + part;
}

function valueOf(phrase: string): number {
  const parts: string[] = phrase.match(patterns().part) ?? [];
  const numbers = parts.map((part) => values().get(part) ?? Number(part));
  const point = parts.indexOf('point');
  if (point < 0) return numbers.reduce(add, 0);
  return numbers.slice(0, point).reduce(add, 0) + (numbers[point + 1] ?? 0) / 10;
}

/** "One" and "a" are figures in "lost a stone", but not in "one stone at a time". */
const ONE_UNIT = [
  /(?<=\b(?:los[et]|losing|gain(?:ed|ing)?|drop(?:ped)?|shed|put(?:ting)? on|down|up)(?: (?:over|nearly|almost|about|another|just))? )(?:an?|one)(?= (?:whole )?(?:stone|kilo|pound)\b)/g,
  /(?:\bhalf|\bquarter|\b1[/⁄]2)(?: of)? an?(?= (?:stone|kilo|pound|kg|lb)\b)/g,
  /\b(?:an?|one)(?= (?:stone|kilo|pound) (?:and a half|lighter|heavier|(?:over|under)weight)| (?:kg|lb)\b)/g,
  /\bone(?= and a half| kilo\b| (?:stone|pound) (?:down|up|lost|gained|to go)\b)/g,
];

/** Writes "a hundred and ten" as 110. A lone "one" stays a word, since it is seldom a figure. */
export function readNumberWords(text: string): string {
  return ONE_UNIT.reduce((result, pattern) => result.replace(pattern, '1'), text)
    .replace(patterns().phrase, (phrase) => (phrase === 'one' ? phrase : ` ${valueOf(phrase)} `))
    .replace(/(\d)[ -]{0,2}(?:(?:and|&|n)[ -]a[ -](?:half|quarter|bit)|[13]⁄[24])/g, '$1.5')
    .replace(/(\d) {1,2}point {1,2}(?=\d)/g, '$1.');
}
