import type { UrgeType } from '../../../model/records';
import type { Situation } from '../../../rules/urge/toolOrder';
import { SETTLE } from './breathing';
import type { Script } from './shape';
import { firstLines, lastLines, PARTING, STEADYING } from './steadying';

const LOOK = [
  'Keep your eyes open and let your breathing look after itself. Name five things you can see.',
  'No need to think about breathing. Look slowly from one side of the room to the other.',
  'Eyes open. Say where you are and what day it is, aloud or in your head.',
  'Leave your breath alone. Pick one object and look at it as if you had to draw it.',
  'Lift your eyes from the screen. Find the furthest thing you can see, then the nearest.',
];

const TOUCH = [
  'Touch three different surfaces. Which is the smoothest? Which is the warmest?',
  'Rest both feet on the floor. Notice where they meet it: heels, edges, toes.',
  'Run a thumb along a seam or a hem. Follow it as far as it goes.',
  'Pick up something within reach. Turn it over, and find a detail you’d never noticed.',
  'Lay a palm flat on whatever is beside you. Notice it slowly warming.',
];

// Taste and smell are left out: they lead straight back to food.
const SENSE = [
  'Find three blue things. Take your time.',
  'Listen for the quietest sound you can hear.',
  'Where is the light coming from? Follow it to the shadows it makes.',
  'Look for circles. How many are hiding around you?',
  'Notice the air on the backs of your hands. Is it still or moving?',
  'Find something made of wood, something of metal and something of cloth.',
  'Listen for a sound from outside. What might be making it?',
  'Trace the outline of a door or a window with your eyes, slowly.',
  'Find the oldest thing in sight. How did it get here?',
  'Feel where your back meets whatever is behind you.',
  'Pick a colour, and find its lightest and darkest shades nearby.',
  'Look for any writing, and read one word backwards.',
  'Touch each fingertip to your thumb, one at a time, then go back the other way.',
  'Look up. What’s above you that you don’t usually see?',
  'Find something that’s moving, however slightly, and watch it.',
  'Describe the floor or the ground as if to someone on the phone.',
  'Find something you like the look of. Let your eyes stay there.',
  'Listen for a steady sound, a hum or a tick, and keep it company.',
  'Look for straight lines that meet. Follow one to its end.',
  'Find something soft, and hold it or rest a hand on it.',
  'Without moving your eyes, notice what’s at the very edges of your sight.',
  'Say to yourself: “I’m here, in this place, and this is now.”',
];

const SENSE_FOR: Record<UrgeType, readonly string[]> = {
  binge: [
    'An urge narrows the world to one thing. Look around, and let it get wide again.',
    'When your mind goes to bingeing, name the next thing your eyes land on.',
    'Give your hands something to hold: a cushion, a sleeve, each other.',
  ],
  purge: [
    'Keep your attention on the outside: walls, light, sounds. The room is steady.',
    'When “I have to” comes, name the next thing your eyes land on, and stay in your seat.',
    'Listen for signs of other people, near or far. The world is carrying on around you.',
  ],
  restrict: [
    'Look at the place where you’ll eat. It’s only a table, or a seat. You can go there.',
    'You can begin eating now, if you like, and look around the room between bites.',
    'When the rules start up, name one thing you can see. Then take a step towards eating.',
  ],
  other: [
    'The urge wants your eyes on one thing. Let them rest on something else.',
    'When it asks again, name the next thing your eyes land on.',
    'Give your hands something to hold: a cushion, a sleeve, each other.',
  ],
};

const RETURN = [
  'Nearly there. Take one more slow look around.',
  'Almost done. Pick one thing you noticed, to come back to later.',
  'The time is nearly up. Feel your feet again, and the floor under them.',
  'Last few moments. You can do this anywhere, and nobody can tell.',
  'Nearly there. Notice how you are now, without judging it.',
];

export function groundingScript(situation: Situation): Script {
  const { urgeType } = situation;
  return {
    opening: [
      { title: 'Settle', lines: firstLines(SETTLE, situation) },
      { title: 'Look', lines: LOOK },
      { title: 'Touch', lines: TOUCH },
    ],
    middle: {
      title: 'Here and now',
      lines: SENSE,
      forThisUrge: [...SENSE_FOR[urgeType], ...STEADYING[urgeType]],
    },
    close: [
      { title: 'Back to your day', lines: RETURN },
      { title: 'Back to your day', lines: lastLines(PARTING, situation) },
    ],
  };
}
