import fc from 'fast-check';
import { SITUATION_BY_ID } from '../conversations/catalogue';
import { NOT_UNDERSTOOD } from '../conversations/repair';
import { chipsFor } from './alongside';
import { fitClassifier } from './classifier';
import { featuresOf } from './features';

const classify = fitClassifier(
  [
    ['shop', 'lost in the supermarket'],
    ['shop', 'the supermarket is too big'],
    ['sleep', 'awake all night'],
    ['sleep', 'still awake in bed'],
  ].map(([label, text]) => ({ label, features: featuresOf(text) })),
);
const likeliest = (text, hints = []) => classify(featuresOf(text), new Map(hints))[0];

test('a misspelling or a word of like meaning is enough', () => {
  expect(likeliest('suparmarket').label).toBe('shop');
  expect(likeliest('aldi').label).toBe('shop');
  expect(likeliest('insomnia').label).toBe('sleep');
});

test('unfamiliar text resembles nothing, and a hint then decides', () => {
  expect(likeliest('qwzx').chance).toBeCloseTo(0.5);
  expect(likeliest('qwzx', [['sleep', 1]]).label).toBe('sleep');
});

test('the chances of any text add up to one', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const chances = classify(featuresOf(text), new Map()).map(({ chance }) => chance);
      expect(chances[0] + chances[1]).toBeCloseTo(1);
    }),
  );
});

test('guesses are offered first, and a painful one never is', () => {
  const guesses = ['grief', 'lonely', 'low'].map((id) => SITUATION_BY_ID.get(id));
  expect(chipsFor(guesses, NOT_UNDERSTOOD)).toEqual([
    'I feel lonely',
    'I feel low',
    "I'm having an urge",
    'Eating is hard today',
  ]);
});
