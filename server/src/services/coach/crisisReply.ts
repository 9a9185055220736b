import type { RiskKind } from '@companion/core/model/risk';
import { takeLine, wordingsOf, stepId } from './builtIn/lines';
import { normalise } from './builtIn/normalise';
import { STEPS } from './builtIn/steps';
import { answerIn } from './builtIn/understand';
import type { CoachAnswer } from './coach';
import { CRISIS_REPLIES } from './conversations/crisis';
import { recall } from './memory';

/** The fixed reply to a flagged message. Its memory keeps the next turns aware of the crisis. */
export function crisisReply(kind: RiskKind, stored: unknown, now = Date.now()): CoachAnswer {
  const step = CRISIS_REPLIES[kind];
  const memory = recall(stored, now);
  const text = takeLine(wordingsOf(step), memory);
  return {
    text,
    suggestions: (step.answers ?? []).flatMap(({ chip }) => chip ?? []),
    action: step.action,
    risk: kind,
    answeredBy: 'built-in',
    memory: { ...memory, topic: null, asked: stepId(step), crisis: { kind, at: now, turns: 0 } },
  };
}

/**
 * The risk in a message that is harmless alone, such as "yes" after a question about suicide.
 * Call it before checking the allowance, so that such an answer is never refused.
 */
export function riskInAnswer(text: string, stored: unknown, now = Date.now()): RiskKind | null {
  const asked = STEPS.get(recall(stored, now).asked);
  const next = asked && answerIn(normalise(text), asked)?.next;
  return next && 'risk' in next ? next.risk : null;
}
