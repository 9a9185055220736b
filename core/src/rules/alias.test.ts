import { aliasProblem } from './alias';

test('an alias cannot be made of letters that draw nothing', () => {
  expect(aliasProblem('\u3164\u3164\u3164')).not.toBeNull();
  expect(aliasProblem('고요한 강')).toBeNull();
});
