import type { Outcome, ToolId, UrgeType } from '../../model/records';

export const URGE_LABELS: Record<UrgeType, string> = {
  binge: 'Binge',
  restrict: 'Restrict',
  purge: 'Purge',
  other: 'Other',
};

export const TOOL_NAMES: Record<ToolId, string> = {
  'urge-surfing': 'Urge surfing',
  'paced-breathing': 'Paced breathing',
  'delay-distract': 'Delay and distract',
  'eat-regularly': 'Eat regularly',
};

const OUTCOME_LABELS: Record<Outcome, string> = {
  rode_out: 'Rode it out',
  partly: 'Partly',
  acted: 'Acted on it',
  abandoned: 'Not finished',
};

/** Riding out an urge to restrict means eating, so "rode it out" could be read as its opposite. */
const RESTRICT_OUTCOME_LABELS: Record<Outcome, string> = {
  ...OUTCOME_LABELS,
  rode_out: 'I ate',
  partly: 'I ate some',
  acted: 'I couldn’t this time',
};

export function outcomeLabel(urgeType: UrgeType, outcome: Outcome | null): string {
  if (outcome === null) return 'In progress';
  return (urgeType === 'restrict' ? RESTRICT_OUTCOME_LABELS : OUTCOME_LABELS)[outcome];
}
