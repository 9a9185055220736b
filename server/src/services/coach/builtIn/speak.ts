import type { CoachAnswer } from '../coach';
import { SAYING_IT_AGAIN } from '../conversations/repair';
import type { Step } from '../conversations/script';
import type { CoachMemory } from '../memory';
import { isUnsaid, stepId, takeLine, wordingsOf } from './lines';

export function isFresh(step: Step, memory: CoachMemory): boolean {
  return wordingsOf(step).some((line) => isUnsaid(line, memory));
}

/** Words a step, and notes in `memory` that it was said and what it asked. */
export function speak(step: Step, memory: CoachMemory, lead?: string): CoachAnswer {
  // Some things, such as the warning signs, must be said again. The coach then owns up to it.
  const opening = lead ?? (isFresh(step, memory) ? '' : takeLine(SAYING_IT_AGAIN, memory));
  const line = takeLine(wordingsOf(step), memory);
  const { answers = [], chips = [], action } = step;
  memory.asked = step.answers || step.anyAnswer ? stepId(step) : null;
  return {
    text: `${opening} ${line}`.trim(),
    suggestions: [...answers.flatMap(({ chip }) => chip ?? []), ...chips],
    ...(action && { action }),
    risk: null,
    answeredBy: 'built-in',
    memory,
  };
}
