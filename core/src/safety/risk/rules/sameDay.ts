import { IS, VOMIT } from './words';

const NUMBER =
  '(\\d{1,2}|a|two|three|four|five|six|seven|few|a few|several|a couple( of)?|a whole)';
const A_DAY_OR_MORE = `((in|for) (over |about |nearly |almost |like )?((${NUMBER} )?(days?|weeks?)|([2-9]\\d) hours)|
  since (yesterday|(mon|tues|wednes|thurs|fri|satur|sun)day)|all week)`;
const MANY = '([3-9]|1\\d|three|four|five|six|seven|eight|ten|several|multiple|many)';
const BEHAVIOUR = `(${VOMIT}|restricting|starving myself|laxatives|not eating|barely eating)`;
const AT_HIGHER_RISK = `(i am ~3 pregnant|i am 1[0-7](?! (weeks|days|months|minutes|stone|kg|pounds|lbs|hours))|
  (i have|my) (a )?(heart|kidney) (condition|disease|problems?|failure))`;

/** Physical signs that need a doctor today but are no emergency. */
export const SAME_DAY_PHRASES = [
  `(not|barely|hardly) (eaten|eating|ate|had any food|had food) (anything |a thing |much |at all |properly )?${A_DAY_OR_MORE}`,
  `(no food|nothing to eat|eaten nothing|fasting|fasted) ${A_DAY_OR_MORE}|${NUMBER} days (without|with no|of no) (food|eating)`,
  `(${VOMIT}|laxatives) ~2 (${MANY} times (a day|today|every day|daily)|after every meal)`,
  'purging (is|has) (getting|got|gotten|been getting) (worse|more)|purging more and more',
  '(lost|losing|dropped|dropping) ~4 weight ~2 (fast|quickly|rapidly)',
  '(dizzy|lightheaded|light headed|head rush) ~4 (stand|standing|stood|get up|getting up)',
  '(stand|standing|stood|get) up ~4 (dizzy|lightheaded|light headed)',
  '(barely|hardly) (drinking|drunk|drank) (anything|any|water)',
  `(muscle|leg|calf) cramps|(muscles|legs|calves|hands|fingers|feet) ${IS}(cramping|tingling|tingly)`,
  '(skip|skipping|skipped|cutting|cut|omitting|stopped taking|not taking|not taken|restricting|reducing) (back on |down on )?(my )?insulin',
  `(ankles|feet|legs) ${IS}(swollen|swelling|swelled|puffed up|ballooned)`,
  '(exercised|exercising|ran|running|worked out|working out|trained) ~2 hours ~5 (no food|not eaten|without eating|barely|hardly|empty stomach)',
  `${AT_HIGHER_RISK} ~10 ${BEHAVIOUR}`,
];
