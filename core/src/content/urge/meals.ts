import type { MealStage } from '../../rules/urge/meal';

export const MEAL_STAGE_NAMES: Record<MealStage, string> = {
  choose: 'Choose something',
  'first-bite': 'The first bite',
  eating: 'While you eat',
  after: 'Just after',
  next: 'Your next meal',
};

/** What the member says to leave each stage. */
export const MEAL_STAGE_ACTIONS: Record<MealStage, string> = {
  choose: 'I’ve got something',
  'first-bite': 'I’ve started',
  eating: 'I’ve finished eating',
  after: 'Plan my next meal',
  next: 'That’s my plan',
};

/** Waking is offered only at night. By day it would be a plan to go without. */
export function nextMealChoices(localHour: number): string[] {
  const isNight = localHour >= 22 || localHour < 5;
  return ['Soon', isNight ? 'On waking' : 'In 2–3 hours', 'Usual time'];
}

export const EATING_CAUTIONS = [
  {
    title: 'Very little food for days, or losing weight fast?',
    text: 'Get medical advice today about eating again safely. Keep eating while you arrange it.',
  },
  {
    title: 'If you have diabetes',
    text: 'Follow your diabetes team’s plan. Treat a low blood sugar at once, and never wait it out.',
  },
  {
    title: 'If you have a care team',
    text: 'Their meal plan comes before anything here.',
  },
] as const;
