import { FILLER, VOMIT } from './words';

const DAYS = '((\\d{1,2}|a|two|three|four|five|six|few|a few|several|a couple of) )?(days?|week)';

/** Physical signs that need a doctor today but are no emergency. */
export const SAME_DAY_PHRASES = [
  `(have not|barely|hardly) (eaten|had any food) ~2 (in|for) ~1 ${DAYS}`,
  `(${VOMIT}|laxatives) ~1 ([3-9]|1\\d|three|four|five|six|several|multiple) times (a day|today|every day|daily)`,
  '(dizzy|lightheaded|light headed) ~2 (when|whenever|every time) i (stand|get up)',
  '(skipping|skipped|cutting|omitting|stopped taking|not taking|not taken|restricting) (my )?insulin',
  `(ankles|feet|legs) (are|have) ${FILLER}(swollen|swelling)`,
  `pregnant ~8 (${VOMIT}|restricting)`,
];
