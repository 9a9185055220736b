import { thenUpTo, upTo, type Rule } from './rule';
import { BODY_UNITS, CALORIES, LINKS, NO_NOUN } from './words';

const BEFORE_UNIT =
  '[\\n+~()/=-]|k|s|ish|odd|or so|or more|or less|something|plus|extra|more|fewer|less|whole|entire|full|net|total|active|empty|liquid|daily|additional|measly|little|tiny|stupid|bloody|damn|goddamn|f\\w{0,4}(?:ing|in|kn)|freaking|last|stubborn|lousy|\\w+(?:ful|ous|ble|less|ty|ky)|disgusting|unwanted|hidden|wasted|of (?:those|these|the|my)';

/** A unit one word away, as in "500 sad calories", unless that word begins a new thought. */
export function distantUnit(): Rule {
  const newThought = `${NO_NOUN}|[a-z]+(?:ing|ed|s)|about|of|not|never|zero|count|track|heart|head|those|these|your|how|what|why|where|all|any`;
  return {
    range: [2, 20000],
    after: `(?!(?:${newThought}) )[a-z]+ (?:calories|k?cals|pounds|kilos|kgs?|lbs)`,
  };
}

/** Figures with their unit. They are stopped whatever is weighed, so the rule is easy to learn. */
export function unitRules(): Record<string, Rule> {
  return {
    unit: { after: `${upTo(3, BEFORE_UNIT)}(?:${BODY_UNITS}|${CALORIES})` },
    unitAfterStop: { after: '[.,:] (?:kgs?|lbs?|k?cals?|kj|calories \\.)', unless: 'day @@' },
    foodWeight: { after: `${upTo(1, '-|\\+|ish')}(?:g|gs|gr|gms?|gramm?e?s?|oz|ounces?)` },
    poundSign: { range: [2, 700], after: '#' },
    letterC: {
      range: [50, 9999],
      after: 'c|kc',
      unless: 'oven|bak(?:e|ed|ing)|roast|degrees|fan|room|flat|bus|cents?|costs?',
    },
    shareOfBody: {
      after: '(?:%|percent|per cent) (?:body ?fat|bf|of (?:my )?(?:ideal )?(?:body ?)?weight|ibw)',
    },
    bodyFat: {
      before: `(?:body ?fat|bf %)${thenUpTo(4, `${LINKS}|percentage|%`)}`,
      after: `%|percent|${NO_NOUN}`,
    },
  };
}
