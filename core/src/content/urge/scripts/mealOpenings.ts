import type { UrgeType } from '../../../model/records';
import type { MealStage } from '../../../rules/urge/meal';

type ByUrge = Record<UrgeType, readonly string[]>;

/** The first thing said at each stage, which is where the kinds of urge differ most. */
export const MEAL_OPENINGS: Record<MealStage, ByUrge> = {
  choose: {
    binge: [
      'Hunger feeds an urge to binge, so food comes first. Choose a meal or snack you’d call ordinary.',
      'Eating now isn’t giving in. Pick something, and a place to sit down with it.',
      'Your body may simply need food. Choose a meal or snack, as you would for a friend.',
    ],
    purge: [
      'You still need to eat, even with this urge. Choose something, and a place to stay afterwards.',
      'Pick a meal or snack that feels possible. If someone can sit with you, ask them.',
      'Skipping this would feed the cycle. Choose something, and something gentle to do after.',
    ],
    restrict: [
      'The way through this urge is to eat. Choose something that feels possible. It needn’t feel easy.',
      'You don’t have to want it, or feel hungry. Pick a meal or snack, and let that be the decision.',
      'The urge says to skip it, and you came here. Now choose something to eat.',
    ],
    other: [
      'Food comes first, and it doesn’t depend on anything else. Choose a meal or snack.',
      'Urges are harder when you’re underfed. Pick something to eat, and somewhere to sit.',
      'You don’t have to do anything before you’re allowed to eat. Choose something now.',
    ],
  },
  'first-bite': {
    binge: [
      'Serve it, and sit down with it. This is a meal with a beginning and an end. Start when you like.',
      'Take a seat, away from where you made it if you can. There’s no rush on the first bite.',
      'This food is allowed. Sit down, and take the first bite in your own time.',
    ],
    purge: [
      'Sit somewhere you can stay afterwards. This food is for keeping. Take the first bite.',
      'Your mind may jump ahead to after. Come back to now, and just the first bite.',
      'Feet on the floor, shoulders down. Begin when you can. You’ll have company for after, too.',
    ],
    restrict: [
      'This is often the hardest moment. You don’t have to face the whole meal. Just the first bite.',
      'Ready may not come, and you can start without it. Breathe out, and take one bite.',
      'The fear may peak just here. Let it be loud, and take the first bite anyway.',
    ],
    other: [
      'Sit down with it, and leave everything else for now. Take the first bite.',
      'Nothing needs checking first. Breathe out, and begin.',
      'Put anything the urge wants out of reach. Then start, in your own time.',
    ],
  },
  eating: {
    binge: [
      'You’re eating because you need to. This is a meal, and you’re allowed to enjoy it.',
      'You’ve started. Go at an ordinary pace. There will be more food later, and tomorrow.',
      'This is what looking after yourself can look like. Stay seated, and take your time.',
    ],
    purge: [
      'You’ve started. Keep your attention on the room around you, and carry on.',
      'You’re eating, with the urge right there. That takes courage. One bite at a time.',
      'This is ordinary food doing an ordinary job. Keep going, at your own pace.',
    ],
    restrict: [
      'You’ve started, which is often the hardest part. Now just the next bite.',
      'That took courage. Keep going, at a steady pace, with the fear beside you.',
      'You went against the urge. It may complain. Carry on eating while it does.',
    ],
    other: [
      'You’ve started. For now, eating is the only thing to do.',
      'Stay seated, and carry on. The urge can wait outside.',
      'This meal comes with no conditions. Keep going, at your own pace.',
    ],
  },
  after: {
    binge: [
      'That was a meal, not a slip. If there’s a pull to keep going, move somewhere else and sit a while.',
      'You fed yourself. Leave the clearing up for later, and settle somewhere comfortable.',
      'The meal has ended, and another will come. Let yourself land somewhere else for a bit.',
    ],
    purge: [
      'This can be the hardest stretch. Stay away from the usual place, and near people if you can.',
      'You ate, and it’s allowed to stay. Settle somewhere safer, with something for your hands.',
      'The urge may rise now. You expected it, and you don’t have to go with it. Stay here.',
    ],
    restrict: [
      'You ate. Guilt may come now. It only means you broke an old rule, not that you did wrong.',
      'That was hard, and you did it. Feeling worse for a while doesn’t mean it was a mistake.',
      'You went against the urge. Rest now. There’s nothing to make up for.',
    ],
    other: [
      'You ate, and there’s nothing to check or make up for. Stay sitting a while.',
      'The urge may ask for something in return. You don’t owe it anything.',
      'The meal is done and needs no follow-up. Settle somewhere comfortable.',
    ],
  },
  next: {
    binge: [
      'Knowing when you’ll next eat can take some heat out of an urge to binge. When will it be?',
      'Long gaps raise the odds of a binge. Decide when your next meal or snack is.',
      'More food is coming, whatever happened today. Choose when.',
    ],
    purge: [
      'Keeping your next meal helps to loosen the cycle. Decide now when it will be.',
      'The urge may suggest skipping the next one. Choose a time for it anyway.',
      'Your next meal or snack goes ahead as usual, with nothing taken off. When will it be?',
    ],
    restrict: [
      'This doesn’t count against the next one. Decide now when you’ll eat again.',
      'Choose your next time to eat now, so the fear doesn’t get to choose it later.',
      'The next meal or snack goes ahead, hungry or not. When will it be?',
    ],
    other: [
      'A steady rhythm of eating makes other urges easier to meet. When will you next eat?',
      'Your next meal doesn’t depend on what you do before it. Choose when it will be.',
      'Take one decision off your mind. When is your next meal or snack?',
    ],
  },
};
