import type { UrgeType } from '../../../model/records';
import type { Situation } from '../../../rules/urge/toolOrder';
import type { Script } from './shape';
import { firstLines, lastLines, PARTING, STEADYING } from './steadying';

const ARRIVE: Record<UrgeType, readonly string[]> = {
  binge: [
    'You felt the pull to binge and you came here. Sit somewhere comfortable. There’s nothing to fight.',
    'For these minutes you don’t have to binge, or promise that you won’t. Just find a place to sit.',
    'The urge to binge is here, and so are you. Let the chair, the bed or the floor hold you.',
    'You’ve made a gap between the urge and a binge. Settle into it, wherever you are.',
    'You don’t need willpower for this. Sit down, and get a little curious about the pull to binge.',
  ],
  purge: [
    'The urge to purge is here, and you came here. Sit somewhere away from the usual place.',
    'Find a spot that feels safer, near other people if you can. There’s nothing you need to undo.',
    'This can feel very urgent. Sit down, feet on the floor, and let the urge to purge be here too.',
    'You’ve made a gap between the urge and purging. Wrap up in something soft, and settle into it.',
    'Choose a seat and let it be your place for now. You can watch the urge to purge from here.',
  ],
  restrict: [
    'This one is for while you eat. Have your food with you. You’ll be surfing the fear, never the hunger.',
    'Sit down with your meal or snack and begin. The fear can come along while you eat.',
    'Bring your food here first. Hunger needs feeding, and it’s only the fear that you’ll be watching.',
    'Take a first bite when you can. You don’t have to wait for the fear to leave before you eat.',
    'Food in front of you, feet on the floor. Keep eating while you get to know the fear.',
  ],
  other: [
    'Something is pulling at you, and you came here. Sit down. There’s nothing to fight.',
    'For these minutes you don’t have to check, fix or do anything. Find somewhere to be still.',
    'The urge is here, and so are you. Let the chair, the bed or the floor hold you.',
    'You’ve made a gap between the urge and the habit. Settle into it, wherever you are.',
    'Put down anything the urge wants you to use, and sit a little way from it.',
  ],
};

// "{it}" is the urge, except with a restrict urge, where it is the fear. Hunger is never surfed.
// No line sends attention to the stomach, which makes an urge to purge worse.
const NOTICE = [
  'Where does {it} show up? Perhaps your jaw, your shoulders or your hands. Or only in your thoughts.',
  'Say to yourself, “Here is {it}.” You’re the one noticing, so there is more to you than this.',
  'How did you know {it} had arrived? A thought, a picture, a restlessness? Find that first sign.',
  'Turn towards {it} a little, as you might towards a sound in another room.',
  'Look for {it} in your face, your arms, your hands. If that’s too much, just notice what it’s saying.',
];

const DESCRIBE = [
  'Find a word or two for it. Tense, buzzing, dull, hot? There’s no wrong answer.',
  'If {it} had a shape and a colour, what would they be? Are its edges sharp or soft?',
  'If {it} were weather, what kind would it be? A gale, a fog, the air before a storm?',
  'Does it push or pull? Is it steady, or does it come in pulses?',
  'If {it} had a voice, would it shout, plead or whisper? Describe it as you would to a friend.',
];

const WATCH = [
  'Picture {it} as a wave. You can’t stop a wave, but you can let it lift you and set you down.',
  'Is it stronger than a minute ago, softer, or the same? Any answer is fine. You’re only looking.',
  'If it’s rising, you aren’t doing this wrong. Waves rise. Stay with this one.',
  'Your mind will wander. When you notice, come back to the water. That is the whole skill.',
  'Let your shoulders drop a little. You can feel {it} without bracing against it.',
  'Try putting “I’m having the thought that…” in front of whatever your mind is saying.',
  'See if there’s a part of you that {it} hasn’t reached. A foot, an elbow. Rest there a moment.',
  'You don’t have to get through the whole day. Only this breath, and then the next.',
  'Look for small changes. Has {it} moved, spread or softened at the edges?',
  'There’s no need to make {it} go away. It can be here while you choose what you do.',
  'If watching gets too much, look around and name three things you see. Come back when you like.',
  'Is there a feeling underneath? Lonely, angry, worn out? See if naming it helps. It’s fine if not.',
  'Imagine making a bit more room around {it}, so that it isn’t pressed so tightly against you.',
  'The thoughts may sound convincing. Let each one drift by, like something on the water.',
  'Unclench your jaw. Open your hands. Notice whether {it} changes when you do.',
  'Were there a few seconds just now when you forgot about it? Even strong waves have gaps.',
  'What would you say to a friend who felt this? Try saying it to yourself, in the same voice.',
  'Feel what’s holding you up. It has been there all along, through every rise and fall.',
  'Bored or impatient? That can be watched too. It’s one more thing passing through.',
  'Describe {it} again, as if for the first time. Do the same words still fit?',
  'A second wave doesn’t cancel the first. You already know how to stay with one.',
  'Nothing to do for a while. Watch the light swell and settle, and let the water move.',
];

const WATCH_FOR: Record<UrgeType, readonly string[]> = {
  binge: [
    'Pictures of food may come. Let them come and go, without following them or pushing them out.',
    'Notice the hurry in it. The urge says “now”. See what it’s like to go slowly anyway.',
    'Wanting can be very strong and still be only wanting. Watch it ask, and ask again.',
  ],
  purge: [
    'If your attention is pulled inwards, bring it out to your hands, your feet, the sounds around you.',
    'Notice the “I have to”. Watch it as a sentence your mind is saying, and stay in your seat.',
    'The panic and the urge may rise together. Let them both be waves. You’re staying here.',
  ],
  restrict: [
    'Take the next bite, and watch what the fear does. It may rise. You can keep eating while it does.',
    'If you’ve paused, that’s all right. Pick up where you left off, with the fear beside you.',
    'What did the fear say would happen? Notice what is really happening, and have another bite.',
    'The rule may sound certain. Let it have its say, and take the next bite.',
    'You don’t have to feel hungry, or ready. You can be frightened and keep eating.',
    'If the fear gets louder, it may be because you’re going against it. Carry on with your food.',
    'It may offer a deal: stop here, finish later. Notice the offer, and have another bite.',
    'You need this food whatever you did, or ate, yesterday. Keep going.',
    'Watch the moment just before a bite, and the moment just after. Is the fear the same in both?',
    'You would want someone you love to finish their meal. Go on with yours.',
    'One more bite, with the wave right where it is.',
  ],
  other: [
    'Notice the “just once, just quickly”. Watch it ask, and let your hands stay where they are.',
    'Restlessness can be a wave too. Let it move through you while you stay still.',
    'Something may feel unfinished. See what it’s like to leave it that way.',
  ],
};

const ASHORE = [
  'Nearly there. Take one last look at {it}. Whatever it’s doing now, you stayed with it.',
  'The time is almost up. Louder or quieter, {it} was here and you kept yourself company.',
  'Start to come back to the room. Notice the light, the sounds, what’s under your feet.',
  'Think back to how {it} felt when you began. Changed or not, you made room for it.',
  'Let the water carry on without you. You’ve practised feeling {it} without obeying it.',
];

export function surfingScript(situation: Situation): Script {
  const { urgeType } = situation;
  const subject = urgeType === 'restrict' ? 'the fear' : 'the urge';
  const worded = (lines: readonly string[]) => lines.map((line) => line.replace('{it}', subject));
  return {
    opening: [
      { title: 'Arrive', lines: firstLines(ARRIVE, situation) },
      { title: 'Notice it', lines: worded(NOTICE) },
      { title: 'Describe it', lines: worded(DESCRIBE) },
    ],
    middle: {
      title: urgeType === 'restrict' ? 'Keep eating, and watch' : 'Watch it change',
      lines: worded(WATCH),
      // With a restrict urge every such line returns to the food, so watching never replaces eating.
      forThisUrge: [
        ...WATCH_FOR[urgeType],
        ...(urgeType === 'restrict' ? [] : STEADYING[urgeType]),
      ],
    },
    close: [
      { title: 'Coming ashore', lines: worded(ASHORE) },
      { title: 'Coming ashore', lines: lastLines(PARTING, situation) },
    ],
  };
}
