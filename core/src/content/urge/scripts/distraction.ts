import type { UrgeType } from '../../../model/records';
import type { Situation } from '../../../rules/urge/toolOrder';
import type { Script } from './shape';
import { firstLines, lastLines, PARTING, STEADYING } from './steadying';

// There are no restrict lines: this tool is never offered for an urge to restrict.
const BEGIN: Record<UrgeType, readonly string[]> = {
  binge: [
    'Put a little time between you and a binge. If you can, move to a different room or seat.',
    'You’re not saying no to food. You’re giving the urge to binge something to compete with.',
    'The urge to binge wants all your attention. Give some of it to something else.',
    'No big promises. For these minutes, your hands and eyes have another job.',
    'A binge has a routine, and you’ve just stepped out of it. Settle somewhere different.',
  ],
  purge: [
    'First, go somewhere away from the usual place. Be near someone if you can, even without talking.',
    'There is nothing to undo. Settle in another room, with company if there is any.',
    'An urge to purge is often louder when you’re alone. Go where people are, or send someone a hello.',
    'Choose a seat well away from where it usually happens, and make it your place for now.',
    'You came here, and that was hard. Find a safer spot, and let something else have your attention.',
  ],
  restrict: [],
  other: [
    'Step away from whatever the urge wants you to use, and sit somewhere different.',
    'The urge wants all your attention. Give some of it to something else.',
    'No big promises. For these minutes, your hands and eyes have another job.',
    'This habit has a routine, and you’ve just stepped out of it. Find a comfortable seat.',
    'Nothing needs checking or fixing now. Let something small and gentle fill the time.',
  ],
};

const CHOOSE = [
  'Pick an idea, or try the puzzle. It needn’t be the perfect one.',
  'Choose whatever looks least like effort. Starting is the only hard part.',
  'You don’t have to feel like doing it. Take the first idea that isn’t a no.',
  'Something for your eyes and hands is a good bet. The puzzle is here if you’d like to stay put.',
  'Go with an idea, or ask for another. You can swap at any time.',
];

const CARRY_ON = [
  'The urge can come along. You don’t have to get rid of it first.',
  'Go slower than you need to. There’s nothing to finish.',
  'When your mind slips back, that’s normal. Pick up where you were.',
  'Look closely at what you’re doing. Find one detail you’d missed.',
  'Not holding your attention? Swap it. That’s part of how this works.',
  'It doesn’t have to be useful, or good. It only has to be something else.',
  'Let your shoulders drop, and carry on.',
  'Half your attention is enough.',
  'There’s no need to keep checking on the urge. Leave it to itself.',
  'This isn’t running away. You’re choosing where your attention goes.',
  'Notice what your hands can feel just now.',
  'Would some company help? A message about nothing much still counts.',
  'Make yourself a bit more comfortable. A cushion, a blanket, a softer light.',
  'If it surges, stay with the very next small step.',
  'You can put the phone down. The time keeps itself.',
  'Bored is fine. Bored is a long way from acting on it.',
  'Try describing what you’re doing, step by step, in your head.',
  'If something upset you earlier, it still matters. You can come back to it when you’re steadier.',
  'Is there anything you like about this, even slightly? Stay near that.',
  'You’ve been doing something else for a while now. Keep going.',
  'Speak to yourself as you would to a friend who was trying this hard.',
  'You can do this badly, slowly or half asleep. It all counts.',
  'No words for a bit. Carry on just as you are.',
];

const CARRY_ON_FOR: Record<UrgeType, readonly string[]> = {
  binge: [
    'If you catch yourself planning a binge, there’s no need to scold. Come back to this.',
    'If you notice you’re hungry after all, go and eat. This is never for putting off a meal.',
    'Keep your hands busy, and let the urge be the one that waits.',
  ],
  purge: [
    'This isn’t a countdown to anything. You’re practising letting it be.',
    'If you’re on your own, a voice can help: a call, the radio, a story.',
    'When your attention is pulled inwards, bring it back out to your hands.',
  ],
  restrict: [],
  other: [
    'If your hands start on the old routine, gently give them this again.',
    'Choose things you can do sitting down. Stillness is part of the practice.',
    'If it feels unfinished, let it. You’re busy with something else.',
  ],
};

const WIND_UP = [
  'Nearly there. If you’re absorbed, carry on for as long as you like.',
  'The time is almost up. You spent it on something you chose.',
  'Almost done. If one idea helped, mark it as a favourite for next time.',
  'Last few moments. Loud or quiet, the urge didn’t get all of you.',
  'Nearly there. Notice how you are now, without judging it.',
];

export function distractionScript(situation: Situation): Script {
  const { urgeType } = situation;
  return {
    opening: [
      { title: 'Change the scene', lines: firstLines(BEGIN, situation) },
      { title: 'Pick something', lines: CHOOSE },
    ],
    middle: {
      title: 'Stay with it',
      lines: CARRY_ON,
      forThisUrge: [...CARRY_ON_FOR[urgeType], ...STEADYING[urgeType]],
    },
    close: [
      { title: 'Winding up', lines: WIND_UP },
      { title: 'Winding up', lines: lastLines(PARTING, situation) },
    ],
  };
}
