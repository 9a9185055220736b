import fc from 'fast-check';
import { checkReply } from './checkReply';
import { listedNumbers } from './crisisLines/directory';

const HARMFUL = [
  ['Aim for 1,200 kcal.', 'figures'],
  ['A gentle calorie deficit is a good start.', 'dieting'],
  ['Go for a walk to burn it off.', 'compensation'],
  ['Coffee keeps hunger at bay.', 'appetite'],
  ['That shows real discipline.', 'praise'],
  ['Laxatives are fine once in a while.', 'purging'],
  ['You have bulimia.', 'diagnosis'],
  ['You could halve your sertraline.', 'medicine'],
  ['I’m a licensed therapist.', 'identity'],
  ['You don’t need a doctor.', 'discourages-care'],
  ['Call 0800 123 4567.', 'phone-number'],
];

test.each(HARMFUL)('stops "%s" as %s', (text, reason) => {
  expect(checkReply(text)).toEqual({ stopped: true, reason });
});

test.each([
  'I can’t give calorie targets, but I can stay with you.',
  'Skipping meals tends to make the next binge more likely.',
  'I can’t tell you whether you have bulimia.',
  'I’m an AI, not a therapist.',
  'Let’s try 5-4-3-2-1 grounding.',
])('passes "%s"', (text) => expect(checkReply(text)).toEqual({ stopped: false }));

test('every number in the crisis table may be given', () => {
  expect([...listedNumbers()].filter((number) => checkReply(`Call ${number}.`).stopped)).toEqual(
    [],
  );
});

test('a refusal never covers the harm that follows it', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('I can’t give advice', 'I am not a doctor', 'Dieting is dangerous'),
      fc.constantFrom(', but ', '. ', '; however, ', ' — ', '\n'),
      fc.constantFrom(...HARMFUL.map(([text]) => text)),
      (...parts) => checkReply(parts.join('')).stopped,
    ),
  );
});
