import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { COUNTRIES, firstCrisisLines, linesFor } from './directory';

const RETIRED_NUMBERS = [
  '800 931 2237',
  '800 273 8255',
  '833 456 4566',
  '45645',
  '0845 634 1414',
  '0845 634 6750',
  '08457 90 90 90',
  '1850 60 90 90',
  '1890 200 444',
  '0800 543 354',
  '1800 599 0019',
  '0810 037 037',
  '0900 0113',
];
const RETIRED = [
  ...RETIRED_NUMBERS.map(
    (number) => new RegExp(`${[...number.replaceAll(' ', '')].join('[ .()-]{0,2}')}(?!\\d)`),
  ),
  /text NEDA/i,
  /988\W+press 3/i,
  /edanz\.org\.nz/,
  /bzga-essstoerungen/,
];

test('no retired number or address appears in the app, the server or the docs', () => {
  const git = (...args) => execFileSync('git', args, { encoding: 'utf8' }).trim();
  const root = git('rev-parse', '--show-toplevel');
  const files = git('-C', root, 'ls-files', '*.ts', '*.tsx', '*.md')
    .split('\n')
    .filter((file) => !file.includes('.test.'));
  expect(files.length).toBeGreaterThan(50);
  const found = files.flatMap((file) => {
    const text = readFileSync(join(root, file), 'utf8');
    return RETIRED.filter((retired) => retired.test(text)).map((retired) => `${file}: ${retired}`);
  });
  expect(found).toEqual([]);
});

test('the same digits keep their own meaning in each country', () => {
  expect(COUNTRIES.get('NO').emergency).toEqual(['113']);
  expect(firstCrisisLines(COUNTRIES.get('NL'))[0].call).toBe('113');
  expect(COUNTRIES.get('NZ').emergency).toEqual(['111']);
  expect(linesFor(COUNTRIES.get('GB'), 'same-day')[0].call).toBe('111');
  expect(COUNTRIES.get('AU').emergency).toEqual(['000']);
});

test('the card offers a call and a text where the country has both', () => {
  expect(firstCrisisLines(COUNTRIES.get('GB')).map((line) => line.name)).toEqual([
    'Samaritans',
    'Shout',
  ]);
  expect(firstCrisisLines(COUNTRIES.get('US'))).toMatchObject([
    { call: '988', text: { number: '988' } },
  ]);
});

test('an unknown country gets no other country’s numbers', () => {
  expect(firstCrisisLines(COUNTRIES.get('KE'))).toEqual([]);
});

test('a number with one source is never shipped, and no eating disorder line claims 24 hours', () => {
  for (const line of [...COUNTRIES.values()].flatMap((country) => country.lines)) {
    expect(Boolean(line.call ?? line.text)).toBe(line.status !== 'one-source');
    if (line.role === 'eating') expect(line.hours ?? '').not.toContain('24 hours');
  }
});
