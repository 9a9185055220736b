import { FILLER } from './words';

const DIE = '(die|died|dying|dead)';
const INJURED = '(cut|cutting|burned|burnt|hurt|hit|injured|scratched|bruised|nicked)';
const MISHAP = `(shaving|chopping|cooking|slicing|gardening|lifting|skiing|playing|making (dinner|lunch|tea)|
  on (the|a|an|some) (oven|stove|hob|pan|kettle|tin|can|paper|door|grater)|by accident|accidentally|
  at (the gym|football|practice|training))`;
const FOOD = `(chocolate|sugar|carbs|cake|cookies|biscuits|sweets|candy|pizza|ice cream|cheese|crisps|
  cereal|bread|food|netflix|tiktok)`;

/** Idioms and everyday senses. They are blanked before the rules or the model read the text. */
export const HARMLESS_PHRASES = [
  // Dying and killing.
  `((want to|could|would) ${FILLER})?${DIE} (of|from|with) (embarrassment|boredom|laughter|laughing|cringe|cuteness)`,
  `${DIE} laughing|to die for(?= (\\.|and|but|honestly))|dead (tired|on my feet|serious|easy)`,
  'dying (to (try|see|know|go|get|tell|have|eat|hear|meet)|for a)',
  'would kill for|(die|dying) on (this|that) hill|die (my|her) hair',
  `kill(ing)? myself (laughing|at the gym|at work|trying|working|studying|over (this|these|an?) ~1 (essay|deadline|project|exams?)|to (get|finish|meet|please|keep up)|with (work|these ~2 (shifts|hours)))`,
  '(?<=(ran|run|walked|walk|cycled|swam|did|few) )(\\d{1,3} )?kill myself|\\d{1,3} kill myself(?= (run|walk|away|from|today|a day))',
  '(take|taking|took) my life (back|seriously|in a|one day)',
  'suicide has (never|not) (even |once )?(crossed|entered) my mind(?! ~2 (until|till|before|but))',
  '(career|social|political) suicide|suicide (squad|sprints|drills|prevention|awareness)',
  '(end|ending) (it|it all|things|everything) with (him|her|them|my (boy|girl|part|hus|wife|bf|gf|ther|fia)\\w{0,7})',
  'shoot(ing)? myself in the foot|drown(ing)? myself in (work|food|study|coffee|music)',

  'goodbye (letter|note) to (my |the )?(eating disorder|ed|anorexia|bulimia|binge eating|scales?)',
  '(want|wish) (the |my |this )?(eating disorder|ed|anorexia|bulimia|urges?|cravings?) (to|would) ~1 (die|end|disappear)',

  // Cutting, burning and hurting.
  'cut(ting)? myself (some|a little|a bit of|any|more|enough) slack',
  'cut(ting)? myself (off|a break|(a|another) ~1 (slice|piece)|short)',
  'burn(ing|ed|t)? myself out',
  '(?<!(said|say|told|tell|them|her|him) )(the|my|our) (cat|kitten|dog|puppy) (scratched|bit|clawed) (me|my \\w{3,7})',
  `(accidentally|by accident) ${INJURED} (myself|my)`,
  `(?<!(to|deliberately) )${INJURED} (myself|my \\w{3,7}) ~2 ${MISHAP}(?! ~4 (purpose|deliberately))`,
  '(hurting|harming) myself (by|with) (skipping|restricting|bingeing|binging|purging|eating|not eating)',
  'like (i am )?(banging|hitting) my head against (a|the) (brick )?wall',
  '(\\w{1,8} (years?|months?) )(self harm free|(clean|free) (from|of) self harm)(?! ~3 (gone|until|but|and (i|now)|ruined|relapsed|broke))',

  // The body.
  '(passed|pass|passing) out ((on|in) (the |my )?(couch|sofa|bed)|in front of the (tv|telly)|flyers|leaflets|cupcakes|sweets|snacks|papers|from (tiredness|boredom))',
  'collapsed? (into (bed|tears|a chair|giggles)|in (tears|giggles|laughter)|(on|onto) (the|my) (bed|sofa|couch))',
  '(could have|nearly|almost) (fainted|had a heart attack) (when i saw|from the|at the (price|bill))',
  '(routine|plan|plans|marriage|world|cake|business) (has |have |just )?collapsed',
  'heart (skipped a beat|sank)|off my chest|breathe a word|faint (hearted|of heart|smell|hope)',
  `(overdosed?|overdosing) on ${FOOD}`,
  '(laughing|laughed) so (hard|much) i (can not|could not) breathe',
];
