import fc from 'fast-check';
import { aliasProblem } from '../rules/alias';
import { containsNumbers } from './numbersFilter';

const rows = (text) => text.trim().split(/\s*\|\s*/);

test.each(
  rows(`1200 calories | 1,200 Cals | 1.2k kcal | 5000kJ | 8st 4 | 8st4 | nine stone | BMI of 17.5 |
  my bmi is now 16 | CW: 130 GW: 110 | ugw95 | twelve hundred calories | forty-five kilos | ４５ｋｇ |
  ٤٥ kg | 1 2 0 0 c a l | a 500-calorie day | I weigh 112 | lost half a stone | 12OO cals |
  the scale said 140 | down to a size 6 | 800/1200 cals | 110lbs | 18% body fat | 11st`),
)('stops %s', (text) => expect(containsNumbers(text)).toBe(true));

test.each(
  rows(`30 days without purging | my 1st week | 21st of May | urge was 8/10 | 3 meals and 2 snacks |
  call 0808 801 0677 | 2 calls today | 5 calm breaths | 12 steps | 3 stories | I ran a 5k |
  no calories counted for 10 days | stopped weighing 3 weeks ago | CW: weight talk | it cost 20 pounds |
  I have not weighed in 6 months | worried about weight since 2019 | two birds with one stone`),
)('lets through %s', (text) => expect(containsNumbers(text)).toBe(false));

test('any figure with a unit is stopped, however it is spaced', () => {
  const gap = fc.constantFrom('', ' ', '   ', '\u00a0', '\n', '-');
  const unit = fc.constantFrom('kg', 'LBS', 'kcal', 'Calories', 'kJ', 'stone');
  fc.assert(
    fc.property(fc.nat(9999), gap, unit, (...parts) => containsNumbers(`It was ${parts.join('')}`)),
  );
});

test('an alias cannot hold a weight', () => {
  expect(aliasProblem('willow_45kg')).toBe('Please leave out numbers about weight or calories');
  expect(aliasProblem('Willow 45')).toBeNull();
});
