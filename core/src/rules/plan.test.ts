import { dialString, phoneProblem } from './plan';

test.each([
  ['07700 900123', '07700900123'],
  ['+44 (0)7700 900-123', '+447700900123'],
  ['(202) 555–0100', '2025550100'],
  ['\u202a+1 202.555.0100\u202c', '+12025550100'],
  ['０７７００９００１２３', '07700900123'],
])('%s dials as %s', (typed, dialled) => {
  expect(dialString(typed)).toBe(dialled);
  expect(phoneProblem(typed)).toBeNull();
});

test.each([
  ['()', /Use digits/],
  ['call mum', /Use digits/],
  ['555?body=hi', /Use digits/],
  ['1'.repeat(31), /too long/],
])('%s is refused with its cause', (typed, cause) => {
  expect(phoneProblem(typed)).toMatch(cause);
});
