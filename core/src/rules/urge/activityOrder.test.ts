import fc from 'fast-check';

import { ACTIVITIES, PLACES } from '../../content/urge/activities';
import { suggestIdeas } from './activityOrder';

const ideas = (request) =>
  suggestIdeas({
    urgeType: 'binge',
    place: 'home',
    energy: 'low',
    variant: 0,
    own: [],
    favourites: [],
    hidden: [],
    ...request,
  });

test('there are at least forty activities, none of an excluded kind', () => {
  expect(new Set(ACTIVITIES.map(({ id }) => id)).size).toBe(ACTIVITIES.length);
  expect(ACTIVITIES.length).toBeGreaterThanOrEqual(40);
  const excluded =
    /\b(walk|run|jog|danc|stretch|yoga|ice\b|cold|shower|bath|teeth|gum|tea\b|drink|cook|food|mirror|scroll|feed)/i;
  expect(ACTIVITIES.filter(({ text }) => excluded.test(text))).toEqual([]);
});

test('favourites lead, then the member’s own, and hidden ones never show', () => {
  const own = [{ id: 'mine', text: 'Brush the dog' }];
  const ids = ideas({ own, favourites: ['map'], hidden: ['rain'] }).map(({ id }) => id);
  expect(ids.slice(0, 2)).toEqual(['map', 'mine']);
  expect(ids).not.toContain('rain');
});

test('every place and energy has plenty that fits, with company first for a purge urge', () => {
  const request = fc.record({
    urgeType: fc.constantFrom('binge', 'purge', 'other'),
    place: fc.constantFrom(...PLACES),
    energy: fc.constantFrom('low', 'some'),
    variant: fc.nat(500),
  });
  fc.assert(
    fc.property(request, (asked) => {
      const found = ideas(asked);
      expect(new Set(found).size).toBe(found.length);
      expect(found.length).toBeGreaterThanOrEqual(15);
      expect(found.every(({ places }) => places.includes(asked.place))).toBe(true);
      if (asked.energy === 'low') expect(found.every(({ energy }) => energy === 'low')).toBe(true);
      if (asked.urgeType === 'purge') expect(found[0].company).toBe(true);
    }),
  );
});
