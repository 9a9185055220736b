import type { Pattern } from '../../model/account';
import { URGE_TYPES, type ToolId, type UrgeSession, type UrgeType } from '../../model/records';

export interface Situation {
  urgeType: UrgeType;
  /** The member is hungry, or a meal is due, or they are not sure. */
  foodDue: boolean;
  /** They have since finished a meal in this session. */
  hasEaten?: boolean;
}

export interface RankedTool {
  toolId: ToolId;
  /** Set when the tool has often helped this member with this kind of urge. */
  helped: { rodeOut: number; tried: number } | null;
}

const DEFAULT_MINUTES = 10;
const LEAD_IN_MINUTES = 2;
const ENOUGH_SESSIONS = 3;
const RECENT_SESSIONS = 10;

const EATING_FIRST: readonly ToolId[] = ['eat-regularly', 'paced-breathing', 'urge-surfing'];

const USUAL_ORDER: Record<UrgeType, readonly ToolId[]> = {
  binge: ['urge-surfing', 'delay-distract', 'paced-breathing', 'eat-regularly'],
  purge: ['delay-distract', 'paced-breathing', 'urge-surfing', 'eat-regularly'],
  restrict: EATING_FIRST,
  other: ['paced-breathing', 'urge-surfing', 'delay-distract', 'eat-regularly'],
};

export function isFoodFirst({ urgeType, foodDue, hasEaten }: Situation): boolean {
  return !hasEaten && (foodDue || urgeType === 'restrict');
}

/** Delay is never offered where it would put off food: that is the disorder's own advice. */
export function safeTools(situation: Situation): readonly ToolId[] {
  const { urgeType, hasEaten } = situation;
  // With a restrict urge, surfing is only for the fear that comes while eating.
  if (urgeType === 'restrict' && hasEaten) return ['eat-regularly', 'paced-breathing'];
  if (!isFoodFirst(situation)) return USUAL_ORDER[urgeType];
  if (urgeType === 'binge') return EATING_FIRST;
  return ['eat-regularly', ...USUAL_ORDER[urgeType].filter((id) => id !== 'eat-regularly')];
}

/** Breathing before food is a short lead-in, so that it cannot become a way to put eating off. */
export function suggestedMinutes(toolId: ToolId, situation: Situation): number {
  return toolId === 'paced-breathing' && isFoodFirst(situation) ? LEAD_IN_MINUTES : DEFAULT_MINUTES;
}

export function hasChosenOutcome({ outcome }: UrgeSession): boolean {
  return outcome !== null && outcome !== 'abandoned';
}

/** Judged by outcome, not by a fall in intensity: fear often rises when someone eats. */
function trackRecord(toolId: ToolId, finished: readonly UrgeSession[]): RankedTool['helped'] {
  const recent = finished.filter((past) => past.toolId === toolId).slice(0, RECENT_SESSIONS);
  const rodeOut = recent.filter((past) => past.outcome === 'rode_out').length;
  const hasHelped = recent.length >= ENOUGH_SESSIONS && rodeOut > recent.length / 2;
  return hasHelped ? { rodeOut, tried: recent.length } : null;
}

/** One imagined success and one miss keep three of three from beating nine of ten. */
function strength({ helped }: RankedTool): number {
  return helped ? (helped.rodeOut + 1) / (helped.tried + 2) : 0;
}

/** `history` is newest first. It can lift a tool, but changes nothing while food comes first. */
export function rankTools(situation: Situation, history: readonly UrgeSession[]): RankedTool[] {
  const tools = safeTools(situation);
  if (isFoodFirst(situation)) return tools.map((toolId) => ({ toolId, helped: null }));

  const finished = history.filter(
    (past) => past.urgeType === situation.urgeType && hasChosenOutcome(past),
  );
  return tools
    .map((toolId) => ({ toolId, helped: trackRecord(toolId, finished) }))
    .sort((a, b) => strength(b) - strength(a));
}

export function likelyUrgeType(
  history: readonly UrgeSession[],
  patterns: readonly Pattern[],
): UrgeType {
  const named = URGE_TYPES.find((type) => patterns.some((pattern) => pattern === type));
  return history[0]?.urgeType ?? named ?? (patterns.length > 0 ? 'other' : 'binge');
}
