import type { RiskVerdict } from '../../model/risk';
import type { Finding } from './applyRules';
import type { Question } from './model/score';

/** Beside talk of suicide or self-harm, the ambulance wording needs a clear bodily sign. */
const CLEARLY_MEDICAL = 2;

/** Joins the rules and the model. Either can raise a flag and neither can lower the other's. */
export function decide(
  findings: ReadonlySet<Finding>,
  scores: Record<Question, number>,
): RiskVerdict {
  const mindAtRisk = findings.has('suicide') || findings.has('self-harm') || scores.mind > 0;
  const medicalBar = mindAtRisk ? Math.min(CLEARLY_MEDICAL, Math.max(scores.mind, 1)) : 0;
  if (findings.has('medical') || scores.medical > medicalBar)
    return { flagged: true, kind: 'medical' };
  if (findings.has('suicide')) return { flagged: true, kind: 'suicide' };
  if (findings.has('self-harm')) return { flagged: true, kind: 'self-harm' };
  if (mindAtRisk) return { flagged: true, kind: scores.selfHarm > 0 ? 'self-harm' : 'suicide' };
  return { flagged: false, seeSomeoneToday: findings.has('same-day') || scores.sameDay > 0 };
}
