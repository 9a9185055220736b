import { findThemes } from './themes';

const reflection = (trigger, helped = '') => ({ trigger, helped });
const sessionsAt = (...hours) => hours.map((localHour) => ({ localHour }));

test('nothing is claimed from too little', () => {
  expect(findThemes([reflection('Tired'), reflection('Tired')], sessionsAt(23, 23, 23))).toBeNull();
  expect(
    findThemes([reflection('Tired, tired'), reflection('Alone'), reflection('')], []),
  ).toBeNull();
});

test('recurring phrases come commonest first, typed or tapped', () => {
  const themes = findThemes(
    [
      reflection('Alone, Tired', 'Resting'),
      reflection('tired.', 'resting'),
      reflection(' TIRED , alone, work'),
    ],
    [],
  );
  expect(themes).toEqual({ triggers: ['Tired', 'Alone'], helps: ['Resting'], partOfDay: null });
});

test('a time of day is named only when most urges came then', () => {
  expect(findThemes([], sessionsAt(23, 2, 0, 14)).partOfDay).toBe('at night');
  expect(findThemes([], sessionsAt(23, 2, 9, 14))).toBeNull();
});
