import fc from 'fast-check';
import { findFigures } from './findFigures';

test.each([
  ['1,200', 1200],
  ['1.200', 1200],
  ['1 200', 1200],
  ['1 2 0 0', 1200],
  ['1.2k', 1200],
  ['12oo', 1200],
  ['twelve hundred', 1200],
  ['one thousand two hundred', 1200],
  ['52,3', 52.3],
  ['a hundred and ten', 110],
  ['one oh five', 105],
  ['fortyfive', 45],
  ['eight and a half', 8.5],
  ['sixteen point five', 16.5],
  ['10:30', NaN],
  ['25/12/2024', NaN],
  ['0808 801 0677', NaN],
])('reads %s as %d', (text, value) => {
  expect(findFigures(text).map((figure) => figure.value)).toEqual([value]);
});

test('gives the words around a figure', () => {
  expect(findFigures('I’m 45kg, OK?')).toEqual([
    { value: 45, before: ' . im ', after: ' kg , ok . . ' },
  ]);
});

test('rules see a bounded stretch of text, however long it is', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme-ascii', maxLength: 6 }), (piece) =>
      findFigures(`${piece.repeat(300)} 5 ${piece.repeat(300)}`).every(
        ({ before, after }) => before.length + after.length < 520,
      ),
    ),
    { numRuns: 30 },
  );
});
