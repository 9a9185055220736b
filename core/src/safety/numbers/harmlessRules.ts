import { thenUpTo, upTo, type Rule } from './rule';
import { BODY_UNITS, CALORIES, HEDGES, MONTHS, WEIGHING, WEIGHT_CHANGE } from './words';

const PAYING =
  'costs?|costing|pay|pays|paying|paid|spen[dt]|spending|wasted?|wasting|blew|saved?|saving|charg(?:e|es|ed|ing)|owe[sd]?|lent|borrowed|earn(?:ed)?|donated|raised|afford|refunded|fined|won|worth';
const MONEY =
  'price[sd]?|fees?|co ?pay|deductible|bill|rent|fare|money|cash|bank|account|budget|vouchers?|tickets?|refund|debt|overdraft|wallet|purse|expensive|cheap|ebay|amazon|sale|supermarket|spend on|delivery|subscription';
const PRICED =
  'coins?|notes?|shops?|stores?|meal deals?|gift|(?:an?|per) (?:hour|session|appointment)|sterling|\\d\\d p';
const COUNTED =
  '(?:sec|second|min|minute|hour|hr|day|night|morning|week|wk|weekend|month|year|yr|decade|time|meal|snack|session|appointment|step|mile|point|word|page|thing|reason|friend)s?|people|[ap] m|[ap]m|o ?clock|th|nd|rd|yo|y / o|%|percent|mg|mcg|ml|km|quid|dollars|bucks|euros?|degrees|bpm';
const NUMBERED =
  'day|week|month|year|step|lesson|chapter|psalm|verse|page|part|episode|season|session|round|attempt|level|rule|room|bed|question|ward|flat|bus|route|age|aged|age of|turn|turned|turning|streak(?: is| of)?';
const VITALS_AND_BLOODS =
  'r?hr|heart ?rate|pulse|bp|blood pressure|blood sugar|glucose|sodium|potassium|phosphate|ferritin|iron|qtc?|temp|temperature|oxygen|sats';

/** Figures followed by something that only looks like a unit. */
export function falseUnits(): Record<string, Rule> {
  const ofBody = `${WEIGHT_CHANGE}|${WEIGHING}|shift|heavier|lighter|bmi|(?:im|i am|i was|she was|he was|shes|hes|being|at|hit|reach(?:ed)?|down|up|(?:get|got|down) to|goal is|gw)${thenUpTo(2, HEDGES)} @@|@@ pounds? of (?:fat|muscle|water)`;
  const inStones = `(?:${WEIGHT_CHANGE}|weighs?|weighed|down|im|was|to)${thenUpTo(2, HEDGES)} @@ st (?:[.,]|in|since|and|now|so|this)|@@ st \\d+ (?:lbs?|pounds?)`;
  return {
    currency: { before: '[£$€]', after: 'pounds?' },
    money: { after: 'pounds?', near: MONEY, unless: ofBody },
    paid: {
      before: `(?:${PAYING})(?: \\w+){0,3}|(?:bought|buy|sold|got)(?: \\w+){1,4} for(?: \\w+)?`,
      after: 'pounds?',
      unless: `${ofBody}|to \\w+ @@`,
    },
    goods: {
      after:
        'pounds? (?:(?:for|on) (?:an?|one|food|the (?:bus|train|taxi|book|lot)|\\w+s)|worth of|in (?:a|the|my) (?:jar|pot|pocket))',
      unless: `${ofBody}|@@ pounds? \\w+ (?:an? )?(?:\\w+ )?(?:years?|months?|weeks?|while|girl|woman|man|guy|frame|diet|scales?|hips|thighs)`,
    },
    price: { after: `pounds? (?:${PRICED})` },
    first: { range: [1, 1], after: 'st', unless: inStones },
    laterOrdinal: {
      range: [21, 9991],
      shape: 'ordinal',
      after: 'st',
      unless: '(?:weighs?|weighed|im) @@|@@ st \\d+ (?:lbs?|pounds?)',
    },
    saint: {
      after: 'st (?:\\. )?(?:patrick|john|mary|george|jame|thoma|ann|andrew|david|luke|paul)e?s?',
    },
    pebbles: {
      range: [1, 20],
      after: 'stones?',
      near: 'birds?|pockets?|beach|jar|river|paint(?:ed|ing)?|skimm(?:ed|ing)|collect(?:ed)?|picked up|stack(?:ed)?|grounding|@@ stones? (?:steps|walls?|circles?)',
      unless: ofBody,
    },
    kidneyStones: {
      range: [2, 20],
      after: 'stones',
      near: 'kidneys?|gall ?(?:stones?|bladder)',
      unless: ofBody,
    },
    counters: { range: [0, 99], after: 'calorie (?:counting|tracking|counters?|trackers?|apps?)' },
    heading: {
      range: [1, 999],
      before: '(?:[\\n.,-]|on|is|its) (?:day|week|month|step|lesson|rule)',
      after: `[\\n(.,-] (?:${CALORIES}|${BODY_UNITS}) [a-z]+|calorie (?:counting|tracking|free)`,
    },
    signal: {
      range: [3, 5],
      after: 'g',
      near: 'signal|wifi|phone|data|network|internet|reception|(?:on|no) @@',
      unless: '@@ g (?:of|fat|sugar|protein|carbs?)',
    },
    medicine: {
      range: [0, 4],
      after: 'g (?:of )?(?:paracetamol|tylenol|ibuprofen|vitamin|metformin|\\w+cillin)',
    },
    drink: { after: '(?:oz|ounces?) (?:of )?(?:water|coffee|tea|bottle|glass|cup|mug)' },
  };
}

/** Figures that say what they count, and so may stand beside a word such as "weight". */
export function otherMeasures(): Record<string, Rule> {
  const range = '(?:(?:-|to|or) \\d+ )?';
  const kind = upTo(2, 'whole|full|more|long|straight|solid|consecutive|proper|good|\\+|ish');
  return {
    counted: { after: `${range}${kind}(?:${COUNTED})` },
    numbered: {
      before: `(?:${NUMBERED})(?: number)?`,
      unless: `(?:a|per|the|this|last|every|all) \\w+ @@`,
    },
    ranked: { range: [1, 20], before: 'number' },
    priced: { before: `[£$€]|(?:${PAYING}|${MONEY})${thenUpTo(3, `${HEDGES}|me|is|was`)}` },
    costOfCare: {
      after: `(?:a|per) (?:day|night|week|month|session)`,
      near: 'insurance|afford|out of pocket',
      unless: `${CALORIES}|${WEIGHT_CHANGE}|eat(?:s|ing)?|ate|intake|restrict\\w*|meal plan|(?:on|under|below) @@`,
    },
    clinical: {
      before: `(?:${VITALS_AND_BLOODS})${thenUpTo(5, `${HEDGES}|[:=]|levels?|is|was|has|been|of|at|to|down|up|went|came|dropped|fell|hit`)}`,
    },
    ageAndSex: { range: [13, 79], before: '(?:f|m|nb|female|male) [/,]' },
    ageInGreeting: {
      range: [13, 79],
      before: '(?:hi|hello|hey|new here)(?: all| everyone| guys| there)? [.,-]',
      after: 'and|here|[fm]',
    },
    felt: {
      range: [0, 100],
      before: `(?:anxiety|suds|urges?|distress|mood|fear|panic|guilt|volume|stress|motivation)(?: (?:about|around|over|of)(?: \\w+){1,2}| level| today)? (?:is|was|went|dropped|hit)${thenUpTo(6, `${HEDGES}|at|a|from|to|up|down|today|,|\\d+`)}`,
    },
    many: { after: 's of' },
    rating: { after: '(?:/|out of) (?:5|7|10|100)' },
    ratedOutOf: { range: [5, 100], before: '\\d\\d? (?:/|out of)' },
    scored: {
      before: `scale (?:of|from)(?: \\w+ (?:to|-)(?: \\d+${thenUpTo(4, `${HEDGES}|,|im|its|at|an?`)})?)?`,
    },
    date: { range: [1, 31], after: `(?:of )?(?:${MONTHS})` },
    dateAfterMonth: { range: [1, 31], before: MONTHS },
    year: {
      range: [1950, 2049],
      before: `(?:in|since|until|till|during|before|early|late|summer|winter|of|${MONTHS})`,
      unless: '(?:limit|goal|total|intake|deficit|binge) of @@',
    },
    emergencyLine: {
      range: [911, 999],
      near: 'call\\w*|ring|text|crisis|emergency|ambulance|chest|faint\\w*|safe|\\w*line',
      unless: CALORIES,
    },
    clock: {
      range: [600, 2359],
      before:
        '(?:ate|eat|again|appointment|group|breakfast|lunch|dinner|snack|weigh in)(?: is)? at',
    },
    waking: {
      range: [100, 1259],
      before: '(?:woke|wake|waking|awake)(?: up)? (?:at|since)',
      unless: WEIGHING,
    },
    decade: {
      range: [10, 90],
      before:
        '(?:up in|of|from|during|since|born in) the|(?:my|her|his|their|your|our)(?: early| mid| late)?',
      after: 's',
      unless: 'weight in|bmi',
    },
    relativesAge: {
      range: [1, 99],
      before: `(?:mum|mom|dad|mother|father|gran\\w*|nan|husband|wife|partner|sister|brother|son|daughter|whos?)(?: is| was| s)?${thenUpTo(1, HEDGES)}`,
    },
    beginnersCourse: {
      range: [101, 101],
      before: '(?:recovery|nutrition|eating|food|body image|culture|room)',
    },
    turnabout: { range: [180, 180], before: '(?:did|done|do|doing) a(?: full| complete| total)?' },
    recentYear: {
      range: [2001, 2039],
      unless: `(?:${CALORIES}|ate|intake)(?: (?:[:=-]|is|was|today))? @@`,
    },
    shortLine: {
      range: [111, 112],
      near: 'nhs|emergency|ambulance|collapse|faint\\w*|999|option|urgent\\w*|advice',
      unless: `(?:${WEIGHING})(?: \\w+)? @@`,
    },
    phone: {
      before: `(?:call(?:ed|ing)?|ring|rang|dial(?:led)?|text(?:ed)?|phoned?|nhs|samaritans|\\w*line)${thenUpTo(3, 'on|at|is|to|them|or|\\d+|:')}`,
    },
  };
}
