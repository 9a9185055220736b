import fc from 'fast-check';

import { aliasProblem, generateAlias, normalizeAlias } from './alias';

const problemWith = (typed: string) => aliasProblem(normalizeAlias(typed));

test.each([
  'Moderator',
  'Mod Sam',
  'ModSam',
  'admin1',
  'Adm1n',
  'аdmin',
  'Ａｄｍｉｎ',
  'Modérator Jo',
  'The Coach',
  'Companion',
  'companionteam jo',
  'Support Team',
  'Official Willow',
])('%s poses as staff', (alias) => {
  expect(problemWith(alias)).toMatch(/our team/);
});

test.each([
  'Badminton Fan',
  'Stafford',
  'Modest Fern',
  'Team Willow',
  'Needs Support',
  'Kind Companion',
  'Мария',
  '小さな川',
  'Willow 45',
])('%s is free', (alias) => {
  expect(problemWith(alias)).toBeNull();
});

test('no case, spacing or separator frees a reserved name', () => {
  const disguise = fc.array(fc.tuple(fc.boolean(), fc.constantFrom('', '', ...' _.-’')), {
    minLength: 13,
    maxLength: 13,
  });
  const name = fc.constantFrom('deletedmember', 'moderator', 'admin', 'staff', 'support');
  fc.assert(
    fc.property(name, disguise, (letters, changes) => {
      const typed = [...letters].map((letter, place) => {
        const [upper, gap] = changes[place];
        return (upper ? letter.toUpperCase() : letter) + gap;
      });
      expect(problemWith(typed.join(''))).toMatch(/^That name|^Use \d/);
    }),
  );
});

test('every suggested alias is allowed', () => {
  for (let pair = 0; pair < 144; pair += 1) {
    const picks = [Math.floor(pair / 12), pair % 12];
    expect(aliasProblem(generateAlias(() => (picks.shift() + 0.5) / 12))).toBeNull();
  }
});

test('an alias cannot be made of letters that draw nothing', () => {
  expect(aliasProblem('\u3164\u3164\u3164')).not.toBeNull();
  expect(aliasProblem('고요한 강')).toBeNull();
});
