import { thenUpTo, type Rule } from './rule';
import {
  HEDGES,
  LINKS,
  NO_NOUN,
  OTHER_SUBJECTS,
  SOMEONE_IS,
  WEIGHING,
  WEIGHT_CHANGE,
} from './words';

const WEIGHT = [30, 700] as const;
const UNLIKE_AN_AGE = [85, 450] as const;
const GIRTH = 'waist|thighs?|hips';
const BODY =
  'thin(?:ner|nest)?|skinn\\w+|heav(?:y|ier|iest)|lightest|lowest|highest|huge|fat|target|(?:the|safe|magic|my) number|numbers|body';

/** Figures for a body whose unit is left for the reader to supply. */
export function bodyRules(): Record<string, Rule> {
  const links = thenUpTo(6, LINKS);
  const hedges = thenUpTo(3, HEDGES);
  const anAge = `(?:${SOMEONE_IS}|at|nearly|almost|my|by|over|past|since)${hedges} @@`;
  const unitless = { after: NO_NOUN, unless: OTHER_SUBJECTS };
  return {
    bmi: { range: [9, 80], before: `(?:bmi|body mass index)(?: \\.)?${links}` },
    bmiLast: { range: [9, 80], after: '(?:s |ish |\\( |is (?:my|the|a) (?:\\w+ )?|for )?bmi' },
    bmiNearby: { range: [10, 60], shape: 'decimal', near: 'bmi|(?:under|over)weight|obese' },
    bmiInPassing: {
      range: [10, 50],
      before: 'bmi(?: [a-z,]+){1,7}',
      after: NO_NOUN,
      unless: `${anAge}|(?:top|about) @@`,
    },

    goalWeight: { before: `u?gw(?: \\d)?${links}` },
    shorthand: { range: [33, 700], before: `[cshl]w${links}`, after: `${NO_NOUN}|goal` },
    shorthandLast: {
      range: WEIGHT,
      after: '(?:\\( |is my |was my )?(?:u?gw|[shl]w|goal (?:\\.|weight)|cw (?:[.,)]|u?gw|and))',
    },

    weight: {
      range: WEIGHT,
      before: `(?:${WEIGHING}|heaviest|lightest)${thenUpTo(6, `${LINKS}|me|myself|and|(?:and|said|says) (?:i|im)|\\.`)}`,
      unless: '\\. (?:at|in) @@',
    },
    weightInStones: {
      range: [4, 30],
      before: `(?:(?:i|she|he|to|now|only|\\.) weighs?|scales? (?:\\w+ )?(?:said|says?|saying))${hedges}`,
      after: `${NO_NOUN}|\\d+`,
    },
    onTheScales: { range: WEIGHT, after: 'on (?:the|my|her|their) scales?' },
    unitFirst: {
      before: `(?:kgs?|kilos|lbs)${thenUpTo(3, '[:=(-]|lost|gained|down|up|today|is|now')}`,
      after: NO_NOUN,
    },
    afterHeight: {
      range: [35, 450],
      before: `(?:height|\\d+ cm)${thenUpTo(4, `${LINKS}|and|&|im|tall`)}`,
      after: NO_NOUN,
    },
    beforeHeight: { range: UNLIKE_AN_AGE, after: '(?:at|and|,|/|@) height' },

    change: {
      range: [2, 300],
      before: `(?:${WEIGHT_CHANGE})${hedges}`,
      after: NO_NOUN,
      unless: `${OTHER_SUBJECTS}|game|match|@@ (?:-|to) \\d+|@@ (?:[a-z]+ly|or|to|for|on|out)`,
    },
    upOrDown: {
      range: [2, 150],
      before: `(?:[.,]|im|i am|and|already) (?:up|down)${hedges}`,
      ...unitless,
    },
    overOrUnder: {
      range: [2, 300],
      after: '(?:over|under)weight|heavier|lighter',
      unless: '(?:at|was|im|aged?) @@ (?:over|under)weight (?:and|,)',
    },
    reached: {
      range: [35, 450],
      before: `(?:(?:down|up|back|dropped|drop|dropping|slipped) to|dropped from|(?:get|got|getting|stay|staying|dip|dipped|go|be) (?:under|below)|(?:plateau(?:ed)?|stuck|maintain(?:ing|ed)?)(?: at)?|(?:lowest|highest|goal|target)${thenUpTo(3, 'range|is|was|of|at|:')})${hedges}`,
      ...unitless,
    },
    fromOneToAnother: { range: UNLIKE_AN_AGE, before: '\\d{2,3} to', ...unitless },
    being: {
      range: UNLIKE_AN_AGE,
      before: `(?:${SOMEONE_IS}|at|sub|currently|digits ,|(?:doctor|nurse|gp|dietitian) (?:said|told me)|in the(?: low| high| mid)?|(?:\\.|i|finally|just|ive) (?:hit|reach(?:ed)?)|been (?:under|over)|(?:want|wanna|need|used|have)(?: to)? be|(?:went|gone) from)${hedges}`,
      after: NO_NOUN,
      unless: `${OTHER_SUBJECTS}|day|gran\\w*|nan|nana|old|died|alive|feel|until|till|when im|the (?:\\w+ )?@@ (?!s )\\w+`,
    },
    atAnExtreme: {
      range: [36, 450],
      before: `(?:${SOMEONE_IS})${hedges}`,
      near: 'at (?:my|her|his) (?:lowest|highest|sickest|\\w+iest|thinnest|lightest|biggest|smallest)',
      ...unitless,
    },
    scaleReading: { range: [38, 450], shape: 'decimal', ...unitless },
    nearWeighing: {
      range: WEIGHT,
      after: NO_NOUN,
      near: `${WEIGHING}|kgs?|lbs|[hl]w|u?gw|thinnest|skinniest|heaviest|lightest`,
      unless: `${anAge}|days?|streak|number @@`,
    },
    nearBody: {
      range: WEIGHT,
      before: `(?:is|was|of|to|:|said|says|saw|seeing|see)${hedges}`,
      after: NO_NOUN,
      near: BODY,
      unless: `${anAge}|${OTHER_SUBJECTS}`,
    },

    clothesSize: {
      range: [0, 34],
      before: `size${thenUpTo(2, 'uk|us|is|was')}`,
      unless: 'shoes?|boots?|trainers|feet|font|needles?|hook|ring|group|class|football|@@ fits',
    },
    sizesChanged: { after: '(?:dress|clothes|jeans?|pants?) sizes?' },
    girth: {
      range: [12, 150],
      before: `(?:${GIRTH})${thenUpTo(4, `${LINKS}|measures?|measured`)}`,
      unless: 'at @@',
    },
    girthLast: {
      range: [3, 150],
      after: `(?:inch(?:es)? |in |cm )?(?:(?:off|from|around) (?:my )?)?(?:${GIRTH})`,
    },
  };
}
