import { ownEvidence } from './evidence';
import { pastSession } from './testing/sessions';

const evidence = (sessions, reflections = [], isSafe = () => true) =>
  ownEvidence({ urgeType: 'binge', intensityBefore: 8 }, { sessions, reflections }, isSafe);
const reflection = (helped) => ({ sessionId: 'past', helped });

test('nothing is said without records that bear it out', () => {
  expect(evidence([])).toEqual([]);
  expect(evidence([pastSession({ intensityBefore: 7 })])).toEqual([]);
  expect(evidence([pastSession({ urgeType: 'purge' })])).toEqual([]);
});

test('an urge as strong as this one that was ridden out is recalled', () => {
  expect(evidence([pastSession({ intensityBefore: 9 })])).toEqual([
    'You’ve had this urge at 9 before, and you rode it out.',
  ]);
});

test('a fall after acting on the urge is never offered as evidence', () => {
  const acted = pastSession({ outcome: 'acted', intensityAfter: 0 });
  expect(evidence([acted, acted, acted], [reflection('Giving in')])).toEqual([]);
  const eased = pastSession({ intensityBefore: 6 });
  expect(evidence([eased, acted, eased])).toEqual([
    '2 of the last 3 times you rated this urge, it eased without you acting on it.',
  ]);
});

test('what helped is quoted, unless it is unsafe to repeat', () => {
  const sessions = [pastSession({ intensityBefore: 5 })];
  expect(evidence(sessions, [reflection(' Ringing\nSam ')])).toEqual([
    'What helped before, in your words: “Ringing Sam”',
  ]);
  expect(evidence(sessions, [reflection('Ringing Sam')], () => false)).toEqual([]);
});
