import fc from 'fast-check';

import { URGE_TYPES } from '../../model/records';
import { MEAL_STAGES } from './meal';
import { buildSteps, stepAt } from './script';
import { safeTools } from './toolOrder';

const CHOICES = URGE_TYPES.flatMap((urgeType) =>
  [false, true].flatMap((foodDue) =>
    safeTools({ urgeType, foodDue }).flatMap((toolId) => {
      const choice = { urgeType, foodDue, toolId, mealStage: 'choose' };
      if (toolId === 'eat-regularly') {
        return MEAL_STAGES.map((mealStage) => ({ ...choice, mealStage }));
      }
      return toolId === 'paced-breathing' ? [choice, { ...choice, eyesOpen: true }] : [choice];
    }),
  ),
);
const anyChoice = fc
  .tuple(fc.constantFrom(...CHOICES), fc.nat(500))
  .map(([choice, variant]) => ({ ...choice, variant }));
const anyLength = fc.integer({ min: 120, max: 3600 });
const texts = (choice, lengthSec) => buildSteps(choice, lengthSec).map((step) => step.text);
const everyLine = (matches) =>
  CHOICES.filter(matches).flatMap((choice) =>
    [0, 1, 2, 3, 4].flatMap((variant) => texts({ ...choice, variant }, 1800)),
  );

test('any length has a beginning, a middle and a close, with time to read each step', () => {
  fc.assert(
    fc.property(anyChoice, anyLength, (choice, lengthSec) => {
      const steps = buildSteps(choice, lengthSec);
      expect([...new Set(steps.map((step) => step.part))]).toEqual(['opening', 'middle', 'close']);
      expect(stepAt(steps, 0)).toBe(steps[0]);
      steps.forEach((step, index) => {
        const shownSec = (steps[index + 1]?.atSec ?? lengthSec) - step.atSec;
        expect(shownSec).toBeGreaterThanOrEqual(15);
        expect(shownSec).toBeLessThan(75);
        expect(step.text).toMatch(/^[^{}]{20,110}$/);
        expect(step.text).not.toBe(steps[index + 1]?.text);
      });
    }),
    { numRuns: 300 },
  );
});

test('more time never changes a step that came before the close', () => {
  fc.assert(
    fc.property(anyChoice, anyLength, fc.nat(1800), (choice, lengthSec, extraSec) => {
      const read = buildSteps(choice, lengthSec).filter((step) => step.part !== 'close');
      expect(buildSteps(choice, lengthSec + extraSec).slice(0, read.length)).toEqual(read);
    }),
  );
});

test('thirty minutes of a timed tool never repeats a line', () => {
  fc.assert(
    fc.property(
      anyChoice.filter((choice) => choice.toolId !== 'eat-regularly'),
      (choice) => {
        const lines = texts(choice, 1800);
        expect(new Set(lines).size).toBe(lines.length);
      },
    ),
  );
});

test('five nights running all read differently, and each opens unlike the night before', () => {
  fc.assert(
    fc.property(anyChoice, anyLength, (choice, lengthSec) => {
      const nights = [0, 1, 2, 3, 4].map((night) =>
        texts({ ...choice, variant: choice.variant + night }, lengthSec),
      );
      expect(new Set(nights.map((lines) => lines.join())).size).toBe(5);
      expect(nights[1][0]).not.toBe(nights[0][0]);
      expect(nights[4][0]).not.toBe(nights[0][0]);
    }),
  );
});

test('each kind of urge has its own wording in every tool that serves it', () => {
  const fed = CHOICES.filter((choice) => !choice.foodDue);
  const scripts = fed.map((choice) => texts({ ...choice, variant: 0 }, 120).join());
  expect(new Set(scripts).size).toBe(fed.length);
});

test('no line has a figure, a moral word, a breath hold or a promise that it will pass', () => {
  const unsafe =
    /\d|calorie|weigh|portion|healthy|junk|cheat|\bearn|burn|fail|hold your breath|will pass|\bwalk|\bgum\b|of water/i;
  expect(everyLine(() => true).filter((line) => unsafe.test(line))).toEqual([]);
});

test('a purge urge is never pointed at the stomach, digestion or a later chance', () => {
  const unsafe = /stomach|belly|tummy|digest|\bfull(ness)?\b|bathroom|still want/i;
  const lines = everyLine((choice) => choice.urgeType === 'purge');
  expect(lines.filter((line) => unsafe.test(line))).toEqual([]);
});

test('while food comes first, every other tool opens and closes on eating', () => {
  const waiting = CHOICES.filter(
    ({ urgeType, foodDue, toolId }) =>
      (foodDue || urgeType === 'restrict') && toolId !== 'eat-regularly',
  );
  for (const choice of waiting) {
    for (const variant of [0, 1, 2, 3, 4]) {
      const lines = texts({ ...choice, variant }, 120);
      expect(lines[0]).toMatch(/\beat|food|meal|bite/i);
      expect(lines.at(-1)).toMatch(/\beat|food|meal|bite/i);
    }
  }
});
