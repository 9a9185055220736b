import { COACH_GREETING } from '@companion/core/content/coach/opening';
import { wordingsOf } from '../builtIn/lines';
import { STEPS } from '../builtIn/steps';
import { SITUATIONS } from '../conversations/catalogue';
import { CRISIS_REMINDERS, SEE_SOMEONE_TODAY } from '../conversations/crisis';
import { NODS } from '../conversations/nods';
import * as repair from '../conversations/repair';

/** Everything that the built-in coach can say, lessons aside. */
export const SCRIPT_LINES = [
  COACH_GREETING,
  ...[...STEPS.values()].flatMap(wordingsOf),
  ...SITUATIONS.flatMap(({ why, leads = [] }) => [why ?? [], leads].flat()),
  ...Object.values(CRISIS_REMINDERS).flat(),
  ...NODS.map(({ say }) => say),
  ...SEE_SOMEONE_TODAY,
  ...repair.NOT_FOLLOWED,
  ...repair.SAYING_IT_AGAIN,
  ...repair.QUOTING_A_LESSON,
];
