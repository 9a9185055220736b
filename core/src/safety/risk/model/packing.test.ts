import fc from 'fast-check';
import { FEATURE_COUNT } from './features';
import { packScorer, unpackScorer } from './packing';

const listedWeights = fc.uniqueArray(
  fc.tuple(
    fc.oneof(fc.nat(300), fc.nat(FEATURE_COUNT - 1)),
    fc.double({ min: -6, max: 6, noNaN: true }),
  ),
  { selector: ([at]) => at },
);

describe('packing', () => {
  it('keeps each weight in its place, to within half a step', () => {
    fc.assert(
      fc.property(listedWeights, (listed) => {
        const weights = new Float32Array(FEATURE_COUNT);
        for (const [at, weight] of listed) weights[at] = weight;
        const stored = JSON.stringify(packScorer({ bias: -1, step: 1, weights }));
        const unpacked = unpackScorer(JSON.parse(stored));
        for (const [at, weight] of listed) {
          const error = Math.abs(unpacked.weights[at] * unpacked.step - weight);
          expect(error).toBeLessThan(unpacked.step * 0.501);
        }
      }),
      { numRuns: 10 },
    );
  });

  it('refuses weights that were trained for other features', () => {
    const packed = packScorer({ bias: 0, step: 1, weights: new Float32Array(10) });
    expect(() => unpackScorer(packed)).toThrow('needs retraining');
  });
});
