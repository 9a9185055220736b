import fc from 'fast-check';

import { addDays } from './days';
import { mondayOf, weekFigures } from './weekly';

const session = (localDate, intensityBefore, intensityAfter, outcome) => ({
  localDate,
  intensityBefore,
  intensityAfter,
  outcome,
});

test('a week follows the two formulas and leaves out other weeks', () => {
  const figures = weekFigures(
    [
      session('2027-01-04', 8, 3, 'rode_out'),
      session('2027-01-04', 4, 6, 'acted'),
      session('2027-01-06', 7, null, 'partly'),
      session('2027-01-07', 5, 5, 'rode_out'),
      session('2027-01-10', 9, null, 'abandoned'),
      session('2027-01-10', 9, null, null),
      session('2027-01-03', 10, 0, 'rode_out'),
      session('2027-01-11', 10, 0, 'rode_out'),
    ],
    '2027-01-04',
  );
  expect(figures).toMatchObject({ count: 6, averageDrop: 1, rodeOutRate: 0.5 });
  expect(figures.days.map((day) => day.count)).toEqual([2, 0, 1, 1, 0, 0, 2]);
});

test('with nothing to average there is no figure, rather than a zero', () => {
  expect(weekFigures([session('2027-01-05', 9, null, 'abandoned')], '2027-01-04')).toMatchObject({
    count: 1,
    averageDrop: null,
    rodeOutRate: null,
  });
});

test('every day of a week finds the same Monday', () => {
  fc.assert(
    fc.property(fc.integer({ min: -500, max: 500 }), fc.nat(6), (weeks, day) => {
      const monday = addDays('2027-01-04', weeks * 7);
      expect(mondayOf(addDays(monday, day))).toBe(monday);
    }),
  );
});
