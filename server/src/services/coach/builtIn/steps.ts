import { SITUATIONS } from '../conversations/catalogue';
import { CRISIS_REPLIES, STAYING_WITH_CRISIS } from '../conversations/crisis';
import { ANY_TOPIC, NOT_UNDERSTOOD } from '../conversations/repair';
import type { Next, Step } from '../conversations/script';
import { stepId } from './lines';

function reachableSteps(): Set<Step> {
  const steps = new Set<Step>();
  const visit = (next: Next | undefined): void => {
    if (!next || !('say' in next) || steps.has(next)) return;
    steps.add(next);
    next.answers?.forEach((answer) => visit(answer.next));
    visit(next.anyAnswer);
  };
  [
    ...SITUATIONS.flatMap(({ open, more = [], followUps = [] }) => [
      ...open,
      ...more,
      ...followUps.map(({ next }) => next),
    ]),
    ...Object.values(CRISIS_REPLIES),
    ...Object.values(STAYING_WITH_CRISIS),
    ...ANY_TOPIC,
    NOT_UNDERSTOOD,
  ].forEach(visit);
  return steps;
}

export const STEPS: ReadonlyMap<string | null, Step> = new Map(
  [...reachableSteps()].map((step) => [stepId(step), step]),
);
