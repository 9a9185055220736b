import fc from 'fast-check';

import { REACTION_KINDS } from '../model/community';
import { DAY_MS } from '../model/time';
import { bodyProblem, isSuspended, suspensionEnd, tidyBody, withReaction } from './community';

test('tidying keeps paragraphs and closes up runs of empty lines', () => {
  expect(tidyBody(' One \r\n\r\nTwo\n \n\t\n\nThree\n')).toBe('One\n\nTwo\n\nThree');
});

test('tidying loses no words, and the server’s second pass changes nothing', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'ab é\n\r\t\u2028\u00a0', '🌊') });
  fc.assert(
    fc.property(typed, (text) => {
      const tidied = tidyBody(text);
      expect(tidied.replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      expect(tidyBody(tidied)).toBe(tidied);
    }),
  );
});

test.each([
  ['post', 'a'.repeat(1000), undefined],
  ['comment', 'a'.repeat(501), 'invalid_input'],
  ['comment', '💚', undefined],
  ['post', '\u200b \u3164', 'invalid_input'],
  ['post', '\u202e\u0007\ufe0f\u115f', 'invalid_input'],
  ['comment', '1200 calories', 'contains_numbers'],
])('%#: a %s is judged by its length and words', (type, body, code) => {
  expect(bodyProblem(type, body)?.code).toBe(code);
});

test('a suspension lasts seven days, or for good', () => {
  const week = suspensionEnd('suspend_week', 0);
  expect([isSuspended(week, 7 * DAY_MS - 1), isSuspended(week, 7 * DAY_MS)]).toEqual([true, false]);
  expect(isSuspended(suspensionEnd('suspend_permanently', 0), Date.UTC(3000, 0))).toBe(true);
  expect([suspensionEnd('hide', 0), suspensionEnd('restore', 0)]).toEqual([null, null]);
});

test('any run of taps counts each of a reader’s reactions once', () => {
  const taps = fc.array(fc.tuple(fc.constantFrom(...REACTION_KINDS), fc.boolean()));
  const start = { reactions: { heart: 2, hug: 2, strength: 2 }, myReactions: [] };
  fc.assert(
    fc.property(taps, (made) => {
      const post = made.reduce((held, [kind, on]) => withReaction(held, kind, on), start);
      for (const kind of REACTION_KINDS) {
        const on = made.findLast(([tapped]) => tapped === kind)?.[1] ?? false;
        expect([post.reactions[kind], post.myReactions.includes(kind)]).toEqual([on ? 3 : 2, on]);
      }
    }),
  );
});
