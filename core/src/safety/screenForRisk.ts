import type { RiskVerdict } from '../model/risk';
import { applyRules, blankHarmless } from './risk/applyRules';
import { normalise } from './risk/normalise';

/** Says whether a member's text shows a risk of suicide, self-harm or a medical emergency. */
export function screenForRisk(text: string): RiskVerdict {
  const [finding] = applyRules(blankHarmless(normalise(text)));
  if (finding && finding !== 'same-day') return { flagged: true, kind: finding };
  return { flagged: false, seeSomeoneToday: finding === 'same-day' };
}
