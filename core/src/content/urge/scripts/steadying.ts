import type { UrgeType } from '../../../model/records';
import type { Situation } from '../../../rules/urge/toolOrder';

/** Lines about each kind of urge that are true whichever tool is running. */
export const STEADYING: Record<UrgeType, readonly string[]> = {
  binge: [
    'No food is being taken away from you. You’re only giving yourself a little room to choose.',
    'The urge may say “just this once” or “start again tomorrow”. You can hear that and not answer.',
    'If a meal or snack comes due, stop and have it. Ordinary eating is never giving in.',
    'An urge to binge isn’t greed. It often turns up when you’re tired, underfed or hurting.',
    'Whatever you’ve eaten today, the day isn’t ruined. Your next meal still belongs to you.',
    'The urge promises relief. What might you need relief from? You don’t have to solve it now.',
    'It can feel as if it’s already decided. It isn’t. You’re here, doing something else.',
    'Many people know this exact pull, and some are feeling it right now. You’re not the only one.',
  ],
  purge: [
    'What you ate is allowed to stay. There is nothing to undo.',
    'If you can, stay away from the place where it usually happens. Near other people is good.',
    'The urge may say this is an emergency. That is fear talking, and fear can be sat with.',
    'You don’t owe anything for eating. Not now, and not tomorrow.',
    'Guilt can be very loud when you have done nothing wrong.',
    'This is hard because you’re doing something different, not because you’re doing it badly.',
    'Your next meal or snack stays where it was. Keeping it helps to loosen the cycle.',
    'You don’t have to feel comfortable to stay where you are. Staying counts, however it feels.',
  ],
  restrict: [
    'You don’t have to feel hungry, or ready, to eat. You can be frightened and still do it.',
    'The rule may sound certain. Sounding certain doesn’t make it right.',
    'You need food today whatever you did, or ate, yesterday.',
    'If the voice gets louder, it may be because you’re going against it. You’re doing nothing wrong.',
    'You would want someone you love to eat. That goes for you too.',
    'There’s no need to feel you deserve it first. People need food, and you’re a person.',
    'The urge may offer a deal: later, or less. You don’t have to bargain with it.',
    'Think of one thing you’d like to have energy for. Eating is on the way to it.',
  ],
  other: [
    'The urge may promise that doing it once will settle things. Has that ever lasted long?',
    'You can leave the question unanswered for now. Not knowing is uncomfortable, and allowed.',
    'Rest doesn’t need a reason. You’re allowed to be still.',
    'Your body isn’t a problem that has to be solved today.',
    'A rule can feel like a fact when you’ve followed it for a long time. It’s still only a rule.',
    'If a meal or snack comes due, stop and have it. It doesn’t depend on anything else you do.',
    'Whatever this urge is, it matters enough to get some care. It doesn’t need a name.',
    'You are much more than the thing this urge wants you to attend to.',
  ],
};

const FOOD_FIRST_OPENING = [
  'Food comes first, as you may be hungry. Use this to steady yourself on the way to eating, or just after.',
  'Hunger needs food, not waiting out. If you haven’t eaten yet, let this lead you into a meal or snack.',
  'This goes alongside eating, never in place of it. Get something to eat as soon as you can.',
];

const FOOD_FIRST_CLOSE = [
  'If you haven’t eaten yet, that is the next step. Sit down to a meal or snack.',
  'Now for food, if it’s still due. Eating when you need to is looking after yourself.',
  'Take this steadiness with you to your meal or snack. You can have company for that too.',
];

type ByUrge = Record<UrgeType, readonly string[]>;

/** The restrict lines already lead to eating; for the rest, a meal that is due replaces them. */
function unlessFoodIsDue(lines: ByUrge, instead: readonly string[], situation: Situation) {
  const { urgeType, foodDue } = situation;
  return foodDue && urgeType !== 'restrict' ? instead : lines[urgeType];
}

export function firstLines(lines: ByUrge, situation: Situation): readonly string[] {
  return unlessFoodIsDue(lines, FOOD_FIRST_OPENING, situation);
}

export function lastLines(lines: ByUrge, situation: Situation): readonly string[] {
  return unlessFoodIsDue(lines, FOOD_FIRST_CLOSE, situation);
}

export const PARTING: ByUrge = {
  binge: [
    'If the urge comes back, you can come back too. Keep your next meal or snack as planned.',
    'Choose one small thing to do next, somewhere comfortable. Your next meal stays in place.',
    'Go gently into the next hour, and eat at your usual time, whatever happened today.',
  ],
  purge: [
    'Stay where you are a little longer, or go and be near someone. There is nothing to undo.',
    'Pick something gentle to do next, away from the usual place. Keep your next meal as planned.',
    'If the pull is still strong, take more time. You don’t have to make up for anything.',
  ],
  restrict: [
    'Eating is the next step, even if the fear comes along. You can have company while you do.',
    'You don’t need to feel calm first. Go to your food, or carry on with it, one bite at a time.',
    'Let the next thing you do be eating. The fear can come too, but it doesn’t get to choose.',
  ],
  other: [
    'Choose one small thing to do next that has nothing to do with the urge.',
    'If it asks again later, you can give the same answer. These minutes were practice.',
    'Go gently into the next hour, and keep your meals and your rest as they were.',
  ],
};
