import { BINGEING } from './bingeing';
import { BODY } from './body';
import { BOUNDARIES } from './boundaries';
import { BROAD } from './broad';
import { CIRCUMSTANCES } from './circumstances';
import { CONTINUING } from './continuing';
import { DISCLOSURES } from './disclosures';
import { FEELINGS } from './feelings';
import { LIVING_WITH_IT } from './livingWithIt';
import { PEOPLE } from './people';
import { PROGRESS } from './progress';
import { PURGING } from './purging';
import { RESTRICTING } from './restricting';
import type { Situation } from './script';
import { SMALL_TALK } from './smallTalk';
import { THINKING } from './thinking';
import { TOOL_SESSIONS } from './toolSessions';

/** Between situations of equal rank, the earlier one is answered. */
export const SITUATIONS: readonly Situation[] = [
  ...DISCLOSURES,
  ...BOUNDARIES,
  ...PURGING,
  ...BINGEING,
  ...RESTRICTING,
  ...THINKING,
  ...LIVING_WITH_IT,
  ...PEOPLE,
  ...BODY,
  ...CIRCUMSTANCES,
  ...FEELINGS,
  ...PROGRESS,
  ...TOOL_SESSIONS,
  ...CONTINUING,
  ...SMALL_TALK,
  ...BROAD,
];

export const SITUATION_BY_ID: ReadonlyMap<string | null, Situation> = new Map(
  SITUATIONS.map((situation) => [situation.id, situation]),
);
