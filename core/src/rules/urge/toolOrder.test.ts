import fc from 'fast-check';

import { toolReason } from '../../content/urge/reasons';
import { anyHistory, anySituation, pastSession } from './testing/sessions';
import { likelyUrgeType, rankTools, safeTools } from './toolOrder';

const order = (urgeType, foodDue, history = []) =>
  rankTools({ urgeType, foodDue }, history).map((tool) => tool.toolId);
const times = (count, fields) => Array.from({ length: count }, () => pastSession(fields));

test.each([
  ['binge', false, 'urge-surfing delay-distract paced-breathing eat-regularly'],
  ['binge', true, 'eat-regularly paced-breathing urge-surfing'],
  ['purge', false, 'delay-distract paced-breathing urge-surfing eat-regularly'],
  ['purge', true, 'eat-regularly delay-distract paced-breathing urge-surfing'],
  ['restrict', false, 'eat-regularly paced-breathing urge-surfing'],
  ['other', false, 'paced-breathing urge-surfing delay-distract eat-regularly'],
])('%s, food due %s', (urgeType, foodDue, expected) => {
  expect(order(urgeType, foodDue).join(' ')).toBe(expected);
});

test('a tool moves up after three sessions that went well, for that kind of urge only', () => {
  const breathing = { toolId: 'paced-breathing' };
  expect(order('binge', false, times(2, breathing))[0]).toBe('urge-surfing');
  expect(order('binge', false, times(3, breathing))[0]).toBe('paced-breathing');
  expect(order('purge', false, times(3, breathing))[0]).toBe('delay-distract');
  expect(order('binge', false, times(5, { ...breathing, outcome: 'acted' }))[0]).toBe(
    'urge-surfing',
  );
});

test('no history can move eating from first place, or add or drop a tool', () => {
  fc.assert(
    fc.property(anySituation, anyHistory, (situation, history) => {
      const ranked = rankTools(situation, history);
      const ids = ranked.map((tool) => tool.toolId);
      expect([...ids].sort()).toEqual([...safeTools(situation)].sort());
      if (situation.foodDue || situation.urgeType === 'restrict') {
        expect(ids[0]).toBe('eat-regularly');
      }
      if (situation.urgeType === 'restrict') expect(ids).not.toContain('delay-distract');
      for (const tool of ranked) expect(toolReason(tool, situation)).not.toBe('');
    }),
  );
});

test('the type is taken from the last session, then from the member’s patterns', () => {
  expect(likelyUrgeType([pastSession({ urgeType: 'purge' })], ['restrict'])).toBe('purge');
  expect(likelyUrgeType([], ['food_thoughts', 'restrict'])).toBe('restrict');
  expect(likelyUrgeType([], ['food_thoughts'])).toBe('other');
});
