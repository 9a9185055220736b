import { MINUTE_MS } from '../../model/time';
import { isStranded } from './stranded';

const updatedAt = '2027-01-06T02:00:00.000Z';
const after = (minutes) => Date.parse(updatedAt) + minutes * MINUTE_MS;

test.each([
  [null, -5, false],
  [null, 60, false],
  [null, 61, true],
  ['rode_out', 10_000, false],
])('outcome %s, %i minutes on: %s', (outcome, minutes, stranded) => {
  expect(isStranded({ outcome, updatedAt }, after(minutes))).toBe(stranded);
});
