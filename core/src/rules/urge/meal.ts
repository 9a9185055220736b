export const MEAL_STAGES = ['choose', 'first-bite', 'eating', 'after', 'next'] as const;
/** The member moves through these at their own pace: a timer cannot know that someone has eaten. */
export type MealStage = (typeof MEAL_STAGES)[number];

/** Someone who has just eaten is helped to plan the next meal, not told to eat now. */
export function firstMealStage(foodFirst: boolean): MealStage {
  return foodFirst ? 'choose' : 'next';
}

export function mealStageBeside(stage: MealStage, direction: 1 | -1): MealStage | null {
  return MEAL_STAGES[MEAL_STAGES.indexOf(stage) + direction] ?? null;
}

export function isMealUnderWay(stage: MealStage): boolean {
  return MEAL_STAGES.indexOf(stage) < MEAL_STAGES.indexOf('after');
}
