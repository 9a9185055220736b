import { spendsAllowance } from './allowances';

const startedAt = '2027-01-06T02:00:00.000Z';

test.each([
  ['just begun', null, 0, null, false],
  ['a minute in', null, 60, null, true],
  ['left at 59 seconds', 'abandoned', 59, '2027-01-06T02:00:59.000Z', false],
  ['left early, and closed much later', 'abandoned', 20, '2027-01-06T02:31:00.000Z', false],
  ['planned for ten minutes, left at once', 'abandoned', 600, '2027-01-06T02:00:05.000Z', false],
  ['left at a minute', 'abandoned', 60, '2027-01-06T02:01:00.000Z', true],
  ['finished quickly with an outcome', 'rode_out', 10, '2027-01-06T02:00:10.000Z', true],
])('a session %s', (_name, outcome, durationSec, endedAt, spends) => {
  expect(spendsAllowance({ outcome, durationSec, startedAt, endedAt })).toBe(spends);
});
