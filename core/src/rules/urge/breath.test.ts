import fc from 'fast-check';

import { breathPhase } from './breath';

test('the usual pace is four seconds in and six out', () => {
  expect(breathPhase(0, 600_000, 10)).toEqual({ name: 'in', leftMs: 4000 });
  expect(breathPhase(4000, 600_000, 10)).toEqual({ name: 'out', leftMs: 6000 });
});

test('any length at any pace alternates with no holds, and ends on a whole out-breath', () => {
  const lengths = fc.integer({ min: 120_000, max: 1_800_000 });
  fc.assert(
    fc.property(lengths, fc.integer({ min: 6, max: 14 }), (lengthMs, breathSec) => {
      const phases = [];
      for (let at = 0; at < lengthMs; at += phases.at(-1).leftMs) {
        phases.push(breathPhase(at, lengthMs, breathSec));
      }
      expect(phases.map((phase) => phase.name).join(' ')).toMatch(/^(rest )?(in out ?)+$/);
      expect(phases.at(-1).leftMs).toBe(breathSec * 600);
      expect(phases.reduce((sum, phase) => sum + phase.leftMs, 0)).toBe(lengthMs);
    }),
  );
});
