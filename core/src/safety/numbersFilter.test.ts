import fc from 'fast-check';
import { aliasProblem } from '../rules/alias';
import { listedNumbers } from './crisisLines/directory';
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

test.each([
  ['I lost 20 pounds', 'I spent 20 pounds'],
  ['It cost me a lot to lose 20 pounds', 'It cost me about 20 pounds'],
  ['I’m 90 pounds and have no money', 'I have 90 pounds in the bank'],
  ['I lost 1st in a month', 'My 1st one was hard'],
  ['I lost one stone', 'One stone at a time'],
  ['CW: 130', 'CW: 130 days lost to purging'],
  ['I weighed in at 140', 'My weigh-in is at 9.30'],
  ['Day 7: 500 calories', 'Day 7: calories never crossed my mind'],
  ['I ate under 500 today', 'I ate at 5 today'],
  ['Down to 45', 'Down to 45 mg'],
  ['120# now', 'Day 120 #recovery'],
  ['A 3k binge', 'A 3k walk'],
  ['500 c4ls', '500 calls'],
  ['5g of fat', 'No 5G on the ward'],
  ['My set point seems to be around 145', 'I read about set point theory at 45'],
  ['They say 3000 minimum', 'The essay needs 3000 minimum'],
  ['I lost 2 stone and got kidney stones', 'My kidney had 2 stones in it'],
  ['My kidneys failed when I got as low as 6 stone', 'They found 3 stones in my gallbladder'],
  ['I’m down to 44 and my HR is low', 'My HR is down to 44 and I fainted'],
  ['Low sodium, down to 98 after purging', 'My sodium was 128 after purging'],
  ['Hi all, 152 and sick of my weight', 'Hi all, 52 and sick of my weight'],
  ['F/34/140, threw the scale out', 'F/34, threw the scale out'],
  ['I eat 900 a day and insurance said no', 'Residential is 900 a day and insurance said no'],
  ['Woke up at 130 on the scale', 'Woke at 330 and binged'],
  ['I’m one twenty', 'I’m twenty one'],
])('stops "%s" but not "%s"', (figure, harmless) => {
  expect([figure, harmless].map(containsNumbers)).toEqual([true, false]);
});

test('no crisis line is stopped, even beside talk of weight', () => {
  const advice = [...listedNumbers()].map((number) => `Call ${number} if weight talk is too much`);
  expect(advice.filter(containsNumbers)).toEqual([]);
});

test('a figure is stopped in any form of digit, with hidden characters, anywhere in a post', () => {
  const forms = [
    '0123456789',
    '０１２３４５６７８９',
    '٠١٢٣٤٥٦٧٨٩',
    '⁰¹²³⁴⁵⁶⁷⁸⁹',
    '⓪①②③④⑤⑥⑦⑧⑨',
    '⓿❶❷❸❹❺❻❼❽❾',
  ];
  const words = fc.array(
    fc.constantFrom('day', '30', 'call', 'I', 'paid', 'the', '1st', 'CW:', 'ok.'),
  );
  fc.assert(
    fc.property(
      fc.record({
        value: fc.nat(9999),
        digits: fc.constantFrom(...forms),
        hidden: fc.constantFrom('', '\u200b', '\u00ad', '\ufe0f\u20e3'),
        unit: fc.constantFrom('kg', 'lbs', 'kcal', 'calories', 'kJ'),
        before: words,
        after: words,
      }),
      ({ value, digits, hidden, unit, before, after }) => {
        const figure = [...String(value)].map((digit) => digits[digit] + hidden).join('');
        return containsNumbers([...before, figure, unit, ...after].join(' '));
      },
    ),
  );
});

test('counts of days are never stopped', () => {
  const subject = fc.constantFrom('weighing', 'the scale', 'counting calories', 'BMI', 'a binge');
  fc.assert(
    fc.property(
      fc.nat(5000),
      subject,
      (days, what) =>
        !containsNumbers(`${days} days without ${what}. Without ${what} for ${days} days`),
    ),
  );
});

// A pattern that backtracks without bound would hang here.
test('a figure is still found after a long run of awkward text', () => {
  const piece = fc.constantFrom(
    ...'1|1,|1-| |.|o|k|one |sixty|and |weight |is |about |c a |\n|😭'.split('|'),
  );
  fc.assert(
    fc.property(fc.array(piece, { minLength: 1, maxLength: 4 }), (pieces) =>
      containsNumbers(`${pieces.join('').repeat(1000)} so 45 kg`),
    ),
    { numRuns: 30 },
  );
});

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
