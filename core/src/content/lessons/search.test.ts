import fc from 'fast-check';

import { findLesson, LESSONS } from './course';
import { findPassages } from './search';

const best = (question) => findPassages(question, 1)[0]?.lessonId;
const QUOTED = LESSONS.flatMap(({ id, cards }) =>
  cards.filter((card) => card.answers).map((card) => ({ id, ...card })),
);

test.each([
  ['why do i always binge in the evenings', 'L11'],
  ['WHY CAN’T I STOP BINGING???', 'L01'],
  ['why is food all i think about', 'L06'],
  ['why am i never hungry in the morning', 'L08'],
  ['is throwing up bad for your heart', 'L31'],
  ['why is making myself sick dangerous', 'L31'],
  ['am i a sugar addict', 'L09'],
  ['i was doing so well, why have the urges come back', 'L29'],
  ['why do i overeat when work is stressing me out', 'L15'],
  ["why do I binge when I don't even enjoy the food", 'L12'],
  ['how long do cravings last', 'L20'],
  ['why do i feel so much guilt after i eat', 'L20'],
  ['do people ever really recover from this', 'L40'],
  ['how do i tell my mum', 'L38'],
  ['im not sick enough to get help am i', 'L05'],
  ['why do i feel guilty for missing the gym', 'L32'],
  ['whats a habbit loop', 'L11'],
  ['why does potasium matter', 'L31'],
  ['why does this keep happening', 'L01'],
  ['why cant i stop body checking', 'L33'],
  ["why shouldn't i just skip breakfast after a binge", 'L10'],
  ['why am i so terrified of eating', 'L19'],
  ['Had an awful shift and I just do not get it. Why do I binge at night?', 'L11'],
])('%s', (question, lessonId) => {
  expect(best(question)).toBe(lessonId);
});

test.each([
  '',
  'why?',
  'why is the sky blue',
  'why does my cat eat grass',
  'why did my boyfriend leave me',
  'why is my phone so slow',
  'why does my knee hurt',
  'why was I charged twice',
  'what is the best way to lose weight',
  'how many calories are in an apple',
  'constructor __proto__',
])('finds nothing for "%s"', (question) => {
  expect(findPassages(question, 3)).toEqual([]);
});

test('every question that a card claims leads first to its lesson', () => {
  const astray = QUOTED.flatMap(({ id, answers }) => answers.filter((asked) => best(asked) !== id));
  expect(astray).toEqual([]);
});

test('every lesson can be found, and no quoted card leans on its picture', () => {
  expect(new Set(QUOTED.map((card) => card.id)).size).toBe(LESSONS.length);
  expect(QUOTED.filter((card) => /\bTap\b/.test(card.paragraphs.join()))).toEqual([]);
});

test('any text gets at most the limit, best first, in the words of a card', () => {
  const word = fc.oneof(
    fc.constantFrom('why', 'binge', 'urge', 'night', 'eat'),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.array(word), fc.nat(5), (words, limit) => {
      const passages = findPassages(words.join(' '), limit);
      const scores = passages.map((passage) => passage.score);
      expect(passages.length).toBeLessThanOrEqual(limit);
      expect(scores).toEqual([...scores].sort((a, b) => b - a));
      for (const { lessonId, text } of passages) {
        expect(findLesson(lessonId).cards.map((card) => card.paragraphs.join(' '))).toContain(text);
      }
    }),
  );
});
