import fc from 'fast-check';

import { LESSONS } from '../content/lessons/course';
import { OUTCOMES, URGE_TYPES } from '../model/records';
import { isLessonOpen, lessonForReflection, nextLesson } from './lessons';

const IDS = LESSONS.map((lesson) => lesson.id);
const suggested = (moment, reader?) =>
  lessonForReflection({ feelings: [], trigger: '', ...moment }, reader)?.id;

const moments = fc.record({
  urgeType: fc.constantFrom(...URGE_TYPES),
  outcome: fc.constantFrom(null, ...OUTCOMES),
  feelings: fc.subarray(['bored', 'ashamed', 'tired', 'lonely', 'anxious', 'numb']),
  trigger: fc.oneof(fc.string(), fc.constantFrom('skipped lunch', 'the mirror', 'gym')),
});

test('the next lesson is the earliest one not completed', () => {
  expect(nextLesson(new Set())?.id).toBe('L01');
  expect(nextLesson(new Set(['L01', 'L03', 'unknown']))?.id).toBe('L02');
  expect(nextLesson(new Set(IDS))).toBeNull();
});

test('lesson 4 needs an entitlement and lesson 3 does not', () => {
  expect(isLessonOpen(LESSONS[2], false)).toBe(true);
  expect(isLessonOpen(LESSONS[3], false)).toBe(false);
  expect(isLessonOpen(LESSONS[3], true)).toBe(true);
});

test.each([
  [{ urgeType: 'binge', outcome: 'acted', feelings: ['ashamed'] }, 'L10'],
  [{ urgeType: 'restrict', outcome: 'partly' }, 'L19'],
  [{ urgeType: 'purge', outcome: 'rode_out' }, 'L20'],
  [{ urgeType: 'binge', outcome: 'rode_out', trigger: 'Skipped  LUNCH' }, 'L07'],
  [{ trigger: 'I hadn’t eaten' }, 'L07'],
  [{ feelings: ['Ashamed'] }, 'L25'],
  [{ trigger: 'saw a photo of myself' }, 'L33'],
  [{ trigger: 'barely slept' }, 'L15'],
  [{ trigger: 'a triple booking', feelings: ['hopeful'] }, undefined],
  [{}, undefined],
])('a reflection of %j suggests %s', (moment, lessonId) => {
  expect(suggested(moment)).toBe(lessonId);
});

test('a free member is offered a free lesson in place of a locked one', () => {
  const reader = { entitled: false, completedIds: new Set() };
  expect(suggested({ urgeType: 'restrict', outcome: 'acted' }, reader)).toBe('L02');
});

test('a suggestion is never locked or already completed', () => {
  fc.assert(
    fc.property(moments, fc.boolean(), fc.subarray(IDS), (moment, entitled, completed) => {
      const lesson = lessonForReflection(moment, { entitled, completedIds: new Set(completed) });
      if (!lesson) return;
      expect(entitled || lesson.freeTier).toBe(true);
      expect(completed).not.toContain(lesson.id);
    }),
  );
});

test('an urge to restrict never leads to the lessons on distraction or surfing', () => {
  fc.assert(
    fc.property(moments, fc.subarray(IDS), (moment, completed) => {
      const reader = { entitled: true, completedIds: new Set(completed) };
      expect(['L16', 'L18']).not.toContain(suggested({ ...moment, urgeType: 'restrict' }, reader));
    }),
  );
});
