import type { UrgeType } from '../../model/records';

export const EMERGENCY_SIGNS = [
  'Fainting, a seizure, confusion or being too weak to stand',
  'Chest or neck pain, or trouble breathing',
  'A racing, uneven or very slow heartbeat',
  'Any blood, or severe belly pain',
  'Not able to drink',
  'More of any medicine or pills than is safe',
] as const;

export const SAME_DAY_ADVICE =
  'Dizzy, cramping or tingling, missed insulin, or purging more than usual? Speak to a doctor or nurse today.';

export interface Aftercare {
  kindWord: string;
  caution: string;
  nextMeal: string;
}

export const AFTERCARE: Record<UrgeType, Aftercare> = {
  binge: {
    kindWord:
      'A binge is something that happened. It isn’t who you are, and it doesn’t undo your work. You came here and said so, which is hard.',
    caution: 'Severe belly pain, a hard, swollen belly, chest pain or fainting needs help now.',
    nextMeal:
      'You may feel a pull to make up for it. That is what starts the loop again. Have your next meal or snack as usual, with nothing taken off.',
  },
  purge: {
    kindWord:
      'The urge was very strong, and you’ve been through a lot just now. This doesn’t undo your work. Rest somewhere comfortable, near someone if you can.',
    caution: 'Warning signs can come on later. If you feel unwell, get help straight away.',
    nextMeal:
      'There is nothing to make up for. Your body needs looking after, so have your next meal or snack as usual. A doctor can help with purging, without blame.',
  },
  restrict: {
    kindWord:
      'The fear was very loud this time. That isn’t a flaw in you, and trying still counts. You don’t have to wait for tomorrow to try again.',
    caution:
      'Fainting, chest pain or an uneven heartbeat needs help now. If you’re dizzy, or have had little or no food for a day, speak to a doctor today.',
    nextMeal:
      'Your body still needs this food. Try again soon, with something that feels more possible, or with someone beside you.',
  },
  other: {
    kindWord:
      'Old habits are strong, and one time doesn’t undo your work. You noticed it and said so. That is where change starts.',
    caution: 'Fainting, chest pain or an uneven heartbeat needs help now.',
    nextMeal:
      'Whatever you did or found out, it changes nothing about your next meal. Have it as usual, and let yourself rest.',
  },
};

/** What each outcome means, so that ordinary eating is never counted as acting on an urge. */
export const OUTCOME_HINTS: Record<UrgeType, Record<'rode_out' | 'partly' | 'acted', string>> = {
  binge: {
    rode_out: 'I didn’t binge. Ordinary eating counts here.',
    partly: 'It started, and I stopped or slowed it.',
    acted: 'It happened. I could use a kind word.',
  },
  purge: {
    rode_out: 'I didn’t make up for eating in any way.',
    partly: 'It started, and I stopped.',
    acted: 'It happened. I could use a kind word.',
  },
  restrict: {
    rode_out: 'I had my meal or snack.',
    partly: 'I made a start on it.',
    acted: 'It was too much just now.',
  },
  other: {
    rode_out: 'I didn’t do it.',
    partly: 'It started, and I stopped or did less.',
    acted: 'It happened. I could use a kind word.',
  },
};

/** A fall is not success and a rise is not failure, so neither is praised or regretted. */
export function describeChange(urgeType: UrgeType, before: number, after: number): string {
  if (after < before) return `From ${before} to ${after}. It changed while you stayed with it.`;
  if (after === before) return `Still ${after}. An urge can stay put, and you can still choose.`;
  return urgeType === 'restrict'
    ? `From ${before} to ${after}. Fear often rises around eating. It doesn’t mean you did it wrong.`
    : `From ${before} to ${after}. Urges do rise sometimes. It doesn’t mean you did it wrong.`;
}
