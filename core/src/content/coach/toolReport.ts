import type { Outcome, UrgeType } from '../../model/records';

export interface ToolReport {
  urgeType: UrgeType;
  outcome: Outcome | null;
  /** The urge was still intense when the session ended. */
  stillStrong: boolean;
}

const OPENINGS: Record<UrgeType, string> = {
  binge: 'I used a tool for an urge to binge',
  purge: 'I used a tool for an urge to purge',
  restrict: 'I used a tool for an urge to restrict',
  other: 'I used a tool for an urge',
};

const ENDINGS: Record<Outcome, string> = {
  rode_out: 'and I rode it out',
  partly: 'and I partly rode it out',
  acted: 'and I acted on it',
  abandoned: "but I didn't finish",
};

/** With an urge to restrict, getting through means eating. */
const RESTRICT_ENDINGS: Record<Outcome, string> = {
  ...ENDINGS,
  rode_out: 'and I ate',
  partly: 'and I ate some',
  acted: "but I couldn't eat this time",
};

/** The message, in the member's voice, that tells the coach how a session went. */
export function toolReportLine({ urgeType, outcome, stillStrong }: ToolReport): string {
  const endings = urgeType === 'restrict' ? RESTRICT_ENDINGS : ENDINGS;
  const line = `${OPENINGS[urgeType]}, ${endings[outcome ?? 'abandoned']}.`;
  return stillStrong ? `${line} The urge is still strong.` : line;
}
