import type { RiskVerdict } from '../model/risk';
import { applyRules } from './risk/applyRules';
import { decide } from './risk/decide';
import { lazy } from './risk/lazy';
import { readPassages } from './risk/model/features';
import { unpackModel } from './risk/model/packing';
import { scoreMessage } from './risk/model/score';
import packedModel from './risk/model/weights.json';
import { normalise } from './risk/normalise';

const model = lazy(() => unpackModel(packedModel));

/** Says whether a member's text shows a risk of suicide, self-harm or a medical emergency. */
export function screenForRisk(text: string): RiskVerdict {
  const { findings, remainder } = applyRules(normalise(text));
  return decide(findings, scoreMessage(model(), readPassages(remainder)));
}
