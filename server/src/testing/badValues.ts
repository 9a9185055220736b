import fc from 'fast-check';

export const AWKWARD: unknown[] = [
  null,
  '',
  ' ',
  '\0',
  '\ud800',
  -1,
  1e308,
  2 ** 31,
  [],
  [null],
  [[]],
  {},
  { length: 1 },
  { toString: 1 },
  { then: 1 },
  [{ constructor: 1 }],
  JSON.parse('{"__proto__":{"role":"moderator"}}'),
  "'; DROP TABLE users; --",
  'x'.repeat(5000),
  '0000-01-01T00:00:00Z',
  '1970-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '9999-12-31T23:59:59.999Z',
  '2016-12-31T23:59:60Z',
];

export const badValue = fc.oneof(fc.constantFrom(...AWKWARD), fc.jsonValue({ maxDepth: 3 }));
