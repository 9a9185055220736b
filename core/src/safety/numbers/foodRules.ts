import { thenUpTo, upTo, type Rule } from './rule';
import { CALORIES, HEDGES, LINKS, NO_NOUN, OTHER_SUBJECTS, SOMEONE_IS } from './words';

const FOOD_ENERGY = [100, 20000] as const;
const MACROS = '(?:net )?(?:carbs?|protein|fat|sugar|fibre|fiber)';
const ATE_OR_BURNED =
  'ate|eat|eats|eating|eaten|consumed?|consuming|burn(?:ed|t|ing|s)?(?: off)?|(?:work|walk|ran|run)(?:ed)? off|netted|net|logged|averag(?:e|ed|ing)|total for|binged?(?: on)?|restrict(?:ed|ing)?|(?:allow|limit)(?:ed|ing)? myself|let myself (?:have|eat)|(?:living|lived?|surviving|survived?) on';
const EATING =
  'meals?|lunch|dinner|snack|ate|eat(?:s|en|ing)?|food|serving|portion|slice|packet|label|menu|diet|restrict\\w*|omad|fast(?:ed|ing)?|binged?|purg\\w+|burn\\w*|fitbit|treadmill|workout|log(?:ged)?|tracker|cookies?|biscuits?|bar|sandwich|(?:theres|has)(?: \\w+)? @@ in (?:an?|it|one|each)';

/** Figures for food whose unit is left for the reader to supply. */
export function foodRules(): Record<string, Rule> {
  const energy = `${CALORIES}|intake|deficit|surplus|tdee|bmr|maintenance|macros|mfp|myfitnesspal`;
  const anAge = `(?:${SOMEONE_IS}|at|by|until|till) @@`;
  return {
    energy: {
      range: [20, 20000],
      before: `(?:${energy})${thenUpTo(6, `${LINKS}|burn(?:ed|t)|eaten|consumed|left|out`)}`,
      unless: ', (?:at|in) @@|\\. cal @@ \\.',
    },
    energyLast: {
      range: FOOD_ENERGY,
      after:
        '(?:a day |daily )?(?:deficit|surplus|intake|tdee|binge|limit|diet|net|burn(?:ed|t)|is ?plenty|(?:for|at) (?:breakfast|lunch|dinner|tea))',
      unless: '@@ binge free',
    },
    eaten: {
      range: FOOD_ENERGY,
      before: `(?:${ATE_OR_BURNED})${thenUpTo(6, LINKS)}`,
      after: `${NO_NOUN}|under|more|less|\\w+ing`,
    },
    mealTotal: {
      range: FOOD_ENERGY,
      before: `(?:breakfast|lunch|dinner|snacks?)${thenUpTo(3, `${HEDGES}|[:=(-]|was|is|came to`)}`,
      after: NO_NOUN,
    },
    daily: {
      range: [200, 5000],
      after: `${upTo(2, '-|to|\\d+')}(?:a day|per day|/ day|daily)`,
      unless: `${OTHER_SUBJECTS}|walk\\w*`,
    },
    allowance: {
      range: [300, 4000],
      shape: 'round',
      before: `[.,]|${HEDGES}|is|on|to|had|have|my`,
      after: NO_NOUN,
      unless: `${OTHER_SUBJECTS}|(?:ran|run|walked|cycled|did|doing)(?: \\w+)? @@`,
    },
    floorOrCeiling: {
      range: [300, 5000],
      shape: 'round',
      after: `(?:minimum|maximum|max|tops) ${NO_NOUN}`,
      unless: `${OTHER_SUBJECTS}|essay|characters`,
    },
    keptUnder: {
      range: [200, 5000],
      before:
        '(?:stay(?:ed|ing)?|ke(?:ep|pt|eping)(?: \\w+)?|went|go|going|be|was|im) (?:under|below|over|above)',
      after: NO_NOUN,
      unless: OTHER_SUBJECTS,
    },
    leftOver: {
      range: FOOD_ENERGY,
      after: '(?:left|remaining) (?:for|today|tonight|\\.)',
      unless: OTHER_SUBJECTS,
    },
    nearEnergy: {
      range: FOOD_ENERGY,
      after: NO_NOUN,
      near: energy,
      unless: 'days @@|streak|number @@',
    },
    nearEating: {
      range: [80, 9999],
      after: NO_NOUN,
      near: EATING,
      unless: `${OTHER_SUBJECTS}|${anAge}|the @@ to|got @@ in`,
    },
    macros: { range: [10, 999], after: `${MACROS}(?! (?:free|bars?|shakes?|jokes))` },
    macrosFirst: {
      range: [10, 999],
      before: `${MACROS}${thenUpTo(2, '[:=]|under|below|to')}`,
      after: NO_NOUN,
      unless: 'blood',
    },
  };
}
