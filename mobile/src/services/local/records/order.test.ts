import fc from 'fast-check';

import { reflection } from '../../testing/app';
import { newestFirst, revise } from './order';

test('revising a list gives what sorting it afresh would', () => {
  const row = fc.record({ hoursAgo: fc.nat(8), before: fc.boolean(), after: fc.boolean() });
  fc.assert(
    fc.property(fc.array(row, { maxLength: 120, size: 'max' }), (rows) => {
      const entries = rows.map(({ hoursAgo }, i) => ({
        ...reflection('', hoursAgo),
        id: `r-${i}`,
      }));
      const before = newestFirst(entries.filter((_entry, i) => rows[i].before));
      const after = entries.filter((_entry, i) => rows[i].after);
      expect(revise(before, after)).toEqual(newestFirst(after));
    }),
  );
});
