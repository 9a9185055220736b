import fc from 'fast-check';

import { addDays, dateInZone } from './days';
import { streakLength } from './streak';

const streak = (dates, today) => streakLength(new Set(dates), today);

test('a new member has a streak of 0', () => {
  expect(streak([], '2027-01-06')).toBe(0);
});

test('the streak holds until today ends, and ends after a whole day away', () => {
  const dates = ['2026-12-31', '2027-01-01', '2027-01-02'];
  expect(streak(dates, '2027-01-02')).toBe(3);
  expect(streak(dates, '2027-01-03')).toBe(3);
  expect(streak(dates, '2027-01-04')).toBe(0);
});

test('23- and 25-hour days count once each', () => {
  for (const [first, last] of [
    ['2027-03-14T05:00:00Z', '2027-03-15T03:59:00Z'],
    ['2027-11-07T04:00:00Z', '2027-11-08T04:59:00Z'],
  ]) {
    const day = dateInZone(Date.parse(first), 'America/New_York');
    expect(dateInZone(Date.parse(last), 'America/New_York')).toBe(day);
    expect(streak([addDays(day, -1), day, addDays(day, 1)], addDays(day, 1))).toBe(3);
  }
});

test('flying from Auckland to Kathmandu, into the day before, loses nothing', () => {
  const now = Date.parse('2027-01-06T12:00:00Z');
  expect(dateInZone(now, 'Pacific/Auckland')).toBe('2027-01-07');
  expect(
    streak(['2027-01-05', '2027-01-06', '2027-01-07'], dateInZone(now, 'Asia/Kathmandu')),
  ).toBe(3);
});

test('any unbroken run that reaches today is counted whole', () => {
  fc.assert(
    fc.property(fc.nat(3000), fc.integer({ min: 1, max: 400 }), (offset, length) => {
      const today = addDays('2024-01-01', offset);
      const run = Array.from({ length }, (_, back) => addDays(today, -back));
      expect(streak([...run, addDays(today, -length - 1)], today)).toBe(length);
    }),
  );
});
