import type { UrgeType } from '../../../model/records';
import { isMealUnderWay, type MealStage } from '../../../rules/urge/meal';
import { MEAL_STAGE_NAMES } from '../meals';
import { MEAL_OPENINGS } from './mealOpenings';
import type { Script } from './shape';

const COMPANY: Record<MealStage, readonly string[]> = {
  choose: [
    'If you have a meal plan from your care team, go with that. It has already decided for you.',
    'Stuck between two things? Take the first one you thought of. Neither is wrong.',
    'It doesn’t need cooking, and it doesn’t need to be special. What you have is good enough.',
    'Something familiar is fine. Today’s job is eating, and that’s all.',
    'You could ask someone to choose for you, or have what they’re having.',
    'If there’s little in, use what there is. A friend or a food bank can help, and there’s no shame in asking.',
    'You don’t need to read any labels for this.',
    'Take the phone with you while you get it. There’s no hurry here.',
  ],
  'first-bite': [
    'Pick it up, or pick up the fork. That’s a step by itself.',
    'Waiting doesn’t often make it easier. Try counting down from three.',
    'Put on some music or a voice you like, and begin while it plays.',
    'It’s all right to cry, or shake, and eat at the same time.',
    'Let your shoulders drop. Breathe out. Then one bite.',
    'You could tell someone “I’m about to eat”. They needn’t say anything clever.',
    'You’ve chosen already, so there’s nothing left to decide.',
    'Still here? That’s okay. The first bite is there whenever you reach for it.',
  ],
  eating: [
    'One bite, then the next. Nothing else needs doing.',
    'Something to think about: where would you go, if you could be anywhere for an afternoon?',
    'If you’ve paused, that’s all right. Pick up where you left off.',
    'Look up for a moment. What can you see from here?',
    'If your mind starts adding things up, let it trail off. You don’t need the answer.',
    'Which song would you most like to hear right now? Put it on, if you can.',
    'Let your shoulders drop, and carry on.',
    'All over the world, people are sitting down to eat just now. You’re one of them.',
    'Think of an animal you’ve been fond of. What did it do that made you smile?',
    'Anxiety can rise during a meal. It doesn’t mean anything is going wrong.',
    'What’s a film or a book you’d like to meet again for the first time?',
    'You’re allowed to like it. You’re allowed not to, and to eat it anyway.',
    'Feel your feet on the floor, and have the next bite.',
    'Who is easy to be around? Imagine them across from you, chatting about their day.',
    'There’s no perfect way to do this. Your way, today, is fine.',
    'What would you like to learn, if it were easy?',
    'Thoughts can comment all they like. They don’t get a say in this meal.',
    'Picture a place you knew well as a child. What was by the door?',
    'If you need longer, add more time. The meal sets the pace, and the clock follows.',
    'Which season do you like best, and what’s the first sign of it?',
    'This is for the things you care about. They all run on food.',
    'No words for a bit. Just company while you eat.',
  ],
  after: [
    'Give your hands something to do: a doodle, a game, a message to someone.',
    'Feelings after eating can be strong. They aren’t a verdict on what you ate.',
    'If your mind replays the meal, let it run in the background. There’s nothing to work out.',
    'Get cosy. A blanket, a cushion, something easy to watch or listen to.',
    'Keep your attention on the outside. Name three things you can hear.',
    'Resting is the right thing to be doing now.',
    'What would you say to a friend who had just done something this hard?',
    'You could tell someone “I ate, and it’s a bit hard”. That’s a whole message.',
    'Look out of a window, or at a picture, and find something you hadn’t noticed.',
    'You don’t have to feel good about it for it to have been good for you.',
  ],
  next: [
    'A common rhythm is three meals and two or three snacks, with no long gaps while you’re awake.',
    'If your care team has given you a plan, its times come first.',
    'You don’t need to decide what it will be. When is enough for now.',
    'Hunger signals can be unreliable for a while. The clock can stand in for them.',
    'If you’re hungry before then, you can eat before then. It’s a plan, and never a limit.',
    'What might get in the way? Think of one thing that would make it easier.',
    'Could you have it with someone, or tell someone your plan?',
    'Picture where you’ll be, and sitting down to it.',
  ],
};

/** True before, during and after a meal. */
const AT_THE_TABLE: Record<UrgeType, readonly string[]> = {
  binge: [
    'Ordinary eating is never giving in, even when the urge is close by.',
    'No food is off limits, and none has to be finished off today.',
    'Whatever happened earlier, you still need your meals. The day isn’t ruined.',
    'An urge to binge isn’t greed. Regular meals are one way to turn it down.',
    'If “I’ve blown it” turns up, it’s only a thought. Eating isn’t blowing anything.',
    'There will be food again later. Your body can take a while to trust that.',
  ],
  purge: [
    'You don’t owe anything for eating. Not now, and not tomorrow.',
    'Food is allowed to stay. There is never anything to undo.',
    'Guilt can be very loud when you have done nothing wrong.',
    'Being near other people can make mealtimes, and the time after, a little easier.',
    'This is hard because you’re doing something different, not because you’re doing it badly.',
    'Every meal that you keep is practice for the next.',
  ],
  restrict: [
    'The rule may sound certain. Sounding certain doesn’t make it right.',
    'You need food today whatever you did, or ate, yesterday.',
    'If the voice gets louder, it may be because you’re going against it. You’re doing nothing wrong.',
    'You would want someone you love to eat. That goes for you too.',
    'The urge may offer a deal: later, or less. You don’t have to bargain with it.',
    'Think of one thing you’d like to have energy for. Eating is on the way to it.',
  ],
  other: [
    'Food isn’t a reward or a debt. You need it on the days you rest, too.',
    'Your body isn’t a problem that has to be solved today.',
    'Nothing needs checking before a meal, or after one.',
    'A rule can feel like a fact when you’ve followed it for a long time. It’s still only a rule.',
    'You need your meals on hard days just as much as on easy ones.',
    'You are much more than the thing this urge wants you to attend to.',
  ],
};

const CLOSE_MID_MEAL = [
  'The timer is nearly done, but a meal takes as long as it takes. Add more time if you’d like.',
  'Nearly time, and there’s no need to stop or hurry. You can stay here while you eat.',
  'The clock is almost up. Your meal isn’t on the clock, so take more time if it helps.',
];

const CLOSE_AFTER_MEAL = [
  'Nearly there. Your next meal or snack goes ahead, however you feel between now and then.',
  'Almost done. Each ordinary meal is a piece of recovery, and the next one is too.',
  'The time is nearly up. Go gently, and eat again when the time comes.',
];

export function mealScript(urgeType: UrgeType, stage: MealStage): Script {
  const title = MEAL_STAGE_NAMES[stage];
  const lines = isMealUnderWay(stage) ? CLOSE_MID_MEAL : CLOSE_AFTER_MEAL;
  return {
    opening: [{ title, lines: MEAL_OPENINGS[stage][urgeType] }],
    middle: { title, lines: COMPANY[stage], forThisUrge: AT_THE_TABLE[urgeType] },
    close: [{ title, lines }],
  };
}
