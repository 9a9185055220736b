export type RiskKind = 'suicide' | 'self-harm' | 'medical';

export type RiskVerdict =
  | { flagged: true; kind: RiskKind }
  /** `seeSomeoneToday` marks a physical sign that needs same-day care but is no emergency. */
  | { flagged: false; seeSomeoneToday: boolean };
