import { BINGEING_EXAMPLES } from './bingeing';
import { BODY_EXAMPLES } from './body';
import { FEELING_EXAMPLES } from './feelings';
import { PEOPLE_EXAMPLES } from './people';
import { PROGRESS_EXAMPLES } from './progress';
import { PURGING_EXAMPLES } from './purging';
import { RESTRICTING_EXAMPLES } from './restricting';
import { TELLTALES } from './telltales';
import { UNTELLING_EXAMPLES } from './untelling';

export const NO_SITUATION = 'none';

/**
 * Ways that a member might raise each situation, by its id. They are model-written, and mostly
 * oblique, because the cues already catch plain wording.
 */
export const EXAMPLES: ReadonlyMap<string, readonly string[]> = new Map(
  Object.entries({
    ...BINGEING_EXAMPLES,
    ...PURGING_EXAMPLES,
    ...RESTRICTING_EXAMPLES,
    ...BODY_EXAMPLES,
    ...PEOPLE_EXAMPLES,
    ...FEELING_EXAMPLES,
    ...PROGRESS_EXAMPLES,
    [NO_SITUATION]: UNTELLING_EXAMPLES,
  }).map(([id, lines]) => [
    id,
    [...lines.trim().split(/\s*\n\s*/), ...(TELLTALES[id]?.split(/,\s*/) ?? [])],
  ]),
);
