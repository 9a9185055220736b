import type { UrgeType } from '../../../model/records';
import type { Situation } from '../../../rules/urge/toolOrder';
import type { Script } from './shape';
import { firstLines, lastLines, PARTING, STEADYING } from './steadying';

/** Shared with grounding, so these say nothing about the breath. */
export const SETTLE: Record<UrgeType, readonly string[]> = {
  binge: [
    'An urge to binge makes everything feel fast. Sit down, and let these minutes be slow.',
    'You don’t have to argue with the urge to binge. Take a seat, and give your mind somewhere else to rest.',
    'Nothing has to be decided about food this minute. Sit somewhere comfortable.',
    'The pull to binge can stay in the background. Sit back, and let your hands go loose.',
    'You noticed the urge and stopped, which is a hard thing to do. Find a seat.',
  ],
  purge: [
    'Sit somewhere away from the usual place. The urge to purge can shout while you stay here.',
    'There is nothing to undo. Take a seat, near other people if you can.',
    'An urge to purge can feel like panic. Sit down, and feel your feet on the floor.',
    'Choose a seat and let it be your place for now. You don’t have to go anywhere.',
    'You came here, and that was hard. Sit back, and loosen anything that feels tight.',
  ],
  restrict: [
    'A short while to steady yourself, and then food. Sit where you’re going to eat, if you can.',
    'This is a run-up to eating, not a way around it. Take a seat, with your food close by.',
    'Fear before a meal is real. Sit with it a moment, and then take it with you to eat.',
    'You don’t have to get calm before you eat. A little steadier is plenty. Sit down.',
    'First a few quiet moments, then a first bite. Nothing more than that to think about.',
  ],
  other: [
    'The urge wants you up and doing. Sit down, and let these minutes be slow.',
    'Nothing needs checking or fixing this minute. Find a comfortable seat.',
    'You can leave the urge unanswered. Sit back, and let your hands go loose.',
    'You noticed the pull and stopped, which is a hard thing to do. Take a seat.',
    'Move a little way from whatever set this off, and sit somewhere that feels easier.',
  ],
};

const FIND_THE_PACE = [
  'Breathe in as the flower opens, and out as it closes. Ordinary breaths, just a little slower.',
  'Follow the flower, in and out, with no holding in between. Change the pace if it doesn’t suit you.',
  'Let the air in as the petals open. Let it go, a little longer, as they fold.',
  'Join the flower whenever you’re ready. Small, easy breaths are all it takes.',
  'In as it opens, out as it closes. Your eyes can close: each turn has its own pulse in your hand.',
];

const CAUTION = [
  'If you feel dizzy, tingly or more panicky, stop and breathe as usual. “Eyes open” may suit you better.',
  'Never force it. If you get dizzy or panicky, go back to your own breathing, or try “Eyes open”.',
  'Breathing isn’t for everyone. If it makes you dizzy, tingly or panicky, stop and choose “Eyes open”.',
];

const FOLLOW = [
  'Let the out-breath be soft and long, as if you were misting a window.',
  'Lost the rhythm? That’s fine. There is always another breath to join.',
  'With the next breath out, let your shoulders come down.',
  'Notice the air at the tip of your nose. Cooler coming in, warmer going out.',
  'You don’t need a deep breath. A comfortable one is the right size.',
  'Try a word for each half. “Here” as you breathe in, “now” as you breathe out.',
  'Let your tongue rest and your teeth part a little.',
  'Thoughts will keep coming. Let them talk in the background while you follow the flower.',
  'Feel your feet on the floor each time you breathe out.',
  'You don’t have to feel calm for this to count. You only have to be here.',
  'Listen to the sound of your breath, like small waves on a beach.',
  'Let your hands lie open. There’s nothing they need to do.',
  'If this pace is a strain, change it. The right one is the one that feels easy.',
  'Soften the space between your eyebrows.',
  'Notice the turn, where in becomes out. It happens by itself.',
  'If you like, hum very quietly as you breathe out.',
  'Let whatever you’re sitting on do a little more of the work.',
  'Each time you drift off and come back, you’re practising. Come back kindly.',
  'Imagine the breath out travelling down your arms and leaving by your fingertips.',
  'As you breathe in: “This is hard.” As you breathe out: “I can be kind to myself.”',
  'Is anything a little looser than when you began? It’s fine if not.',
  'No words for a while. Just the flower, opening and closing.',
];

const FOLLOW_FOR: Record<UrgeType, readonly string[]> = {
  binge: [
    'The urge is in a hurry and your breath isn’t. Go with the slower one.',
    'When a thought about bingeing comes, let it stay for one breath, then return to the flower.',
    'One breath without acting on it. And now another. That’s all this is.',
  ],
  purge: [
    'Keep your attention up high and outside: the flower, the air on your face.',
    'Each breath out is one more in which you’ve stayed. You needn’t think further than that.',
    'When “I have to” comes, answer with one slow breath out, and stay in your seat.',
  ],
  restrict: [
    'As you breathe out, picture just the first bite. Not the whole meal, only its start.',
    'You can begin eating now, if you like, and keep this rhythm between bites.',
    'The breath is here to help you to the table. Go whenever you can. You needn’t wait for the end.',
  ],
  other: [
    'When the urge asks again, answer with one slow breath out.',
    'Let the flower do the moving. You can stay still.',
    'One breath without acting on it. And now another. That’s all this is.',
  ],
};

const EASE_OFF = [
  'A few more breaths. There’s nothing to get right in them.',
  'Nearly there. Notice how you are now, without judging it.',
  'The last few breaths. You can find this rhythm again anywhere, with no phone.',
  'Almost done. Let the sounds of the room come back in.',
  'Just a few more. Thank yourself for stopping, even if it feels odd.',
];

export function breathingScript(situation: Situation): Script {
  const { urgeType } = situation;
  return {
    opening: [
      { title: 'Settle', lines: firstLines(SETTLE, situation) },
      { title: 'Find the pace', lines: FIND_THE_PACE },
      { title: 'Keep it gentle', lines: CAUTION },
    ],
    middle: {
      title: 'Follow the flower',
      lines: FOLLOW,
      forThisUrge: [...FOLLOW_FOR[urgeType], ...STEADYING[urgeType]],
    },
    close: [
      { title: 'Last breaths', lines: EASE_OFF },
      { title: 'Last breaths', lines: lastLines(PARTING, situation) },
    ],
  };
}
