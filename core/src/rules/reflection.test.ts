import fc from 'fast-check';

import { hasPhrase, NO_ANSWERS, reflectionProblem, togglePhrase } from './reflection';

test('a suggestion joins typed words and leaves again without touching them', () => {
  const joined = togglePhrase('cost 1,200 at the garage', 'Tired');
  expect(joined).toBe('cost 1,200 at the garage, Tired');
  expect(togglePhrase(joined, 'Tired')).toBe('cost 1,200 at the garage');
  expect(togglePhrase('Tired, Alone', 'Tired')).toBe('Alone');
});

test('a typed phrase counts as its suggestion, whatever its case and spacing', () => {
  expect(hasPhrase('work,  missed  a MEAL. ', 'Missed a meal')).toBe(true);
  expect(hasPhrase('not tired', 'Tired')).toBe(false);
});

test('toggling always flips that phrase', () => {
  fc.assert(
    fc.property(fc.string(), fc.constantFrom('Tired', 'An argument'), (text, phrase) => {
      const once = togglePhrase(text, phrase);
      expect(hasPhrase(once, phrase)).toBe(!hasPhrase(text, phrase));
      expect(hasPhrase(togglePhrase(once, phrase), phrase)).toBe(hasPhrase(text, phrase));
    }),
  );
});

test('one tap is enough to save, and a text over its limit is named', () => {
  expect(reflectionProblem({ ...NO_ANSWERS, thoughts: ' ' })).toMatch(/at least one/);
  expect(reflectionProblem({ ...NO_ANSWERS, feelings: ['Sad'] })).toBeNull();
  expect(reflectionProblem({ ...NO_ANSWERS, thoughts: 'x'.repeat(2000) })).toBeNull();
  expect(reflectionProblem({ ...NO_ANSWERS, thoughts: 'x'.repeat(2001) })).toMatch(
    /Thoughts.*2000/,
  );
});
