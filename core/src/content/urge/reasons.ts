import type { ToolId, UrgeType } from '../../model/records';
import type { RankedTool, Situation } from '../../rules/urge/toolOrder';

export const URGE_HINTS: Record<UrgeType, string> = {
  binge: 'A pull to eat that feels out of control',
  restrict: 'A pull to skip, put off or cut down food',
  purge: 'A pull to undo eating',
  other: 'Exercise, checking, weighing or something else',
};

const WHEN_FOOD_IS_DUE: Partial<Record<ToolId, string>> = {
  'eat-regularly': 'Hunger makes urges louder, so food comes first.',
  'paced-breathing': 'A short steadier on the way to eating.',
  'urge-surfing': 'For after you’ve eaten, if the urge is still there.',
};

const AFTER_A_MEAL: Partial<Record<ToolId, string>> = {
  'eat-regularly': 'Company for the stretch after eating, and your next meal.',
  'paced-breathing': 'Something steady to follow, now that you’ve eaten.',
};

const REASONS: Record<UrgeType, Partial<Record<ToolId, string>>> = {
  binge: {
    'urge-surfing': 'Watch the pull rise and fall without acting on it.',
    'delay-distract': 'Give your hands and eyes something else to do.',
    'paced-breathing': 'Slow things down when it all feels rushed.',
    'eat-regularly': 'Plan your next meal, so you know food is coming.',
  },
  purge: {
    'delay-distract': 'Stay busy and in company, away from the usual place.',
    'paced-breathing': 'Steady the panic and stay where you are.',
    'urge-surfing': 'Let the “I have to” be there without obeying it.',
    'eat-regularly': 'Keep your next meal, to loosen the cycle.',
  },
  restrict: {
    'eat-regularly': 'Company from choosing something to afterwards.',
    'paced-breathing': 'A short steadier, leading into the meal.',
    'urge-surfing': 'For the fear, while you’re eating.',
  },
  other: {
    'paced-breathing': 'Slow down and be still for a while.',
    'urge-surfing': 'Watch the pull change without answering it.',
    'delay-distract': 'Give your hands and eyes something else to do.',
    'eat-regularly': 'Plan your next meal. Urges are harder when underfed.',
  },
};

/** One line on why a tool is offered. */
export function toolReason({ toolId, helped }: RankedTool, situation: Situation): string {
  if (helped) {
    return helped.rodeOut === helped.tried
      ? `You rode it out the last ${helped.tried} times you used this.`
      : `You rode it out ${helped.rodeOut} of the last ${helped.tried} times you used this.`;
  }
  const { urgeType, foodDue, hasEaten } = situation;
  const afterFood = hasEaten ? AFTER_A_MEAL[toolId] : undefined;
  const forFood =
    foodDue && !hasEaten && urgeType !== 'restrict' ? WHEN_FOOD_IS_DUE[toolId] : undefined;
  return afterFood ?? forFood ?? REASONS[urgeType][toolId] ?? '';
}
