import type { Goal, Pattern } from '../model/account';

export const PATTERN_LABELS: Record<Pattern, { label: string; detail: string }> = {
  binge: { label: 'Bingeing', detail: 'Eating that feels out of control' },
  purge: { label: 'Purging', detail: 'Trying to make up for eating' },
  restrict: { label: 'Restricting', detail: 'Skipping, limiting or fearing food' },
  food_thoughts: { label: 'Food thoughts', detail: 'Food takes up too much of my mind' },
};

export const GOAL_LABELS: Record<Goal, string> = {
  stop_bingeing_or_purging: 'Stop bingeing or purging',
  break_restriction: 'Break restriction',
  heal_habits: 'Heal disordered habits',
  change_relationship: 'Change my relationship with food',
  feel_in_control: 'Feel more in control and less ashamed',
};
