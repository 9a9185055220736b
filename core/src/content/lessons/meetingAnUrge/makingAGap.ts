import type { Lesson } from '../../../model/lesson';

export const makingAGap: Lesson = {
  id: 'L18',
  module: 'Meeting an urge',
  order: 18,
  title: 'Making a gap',
  summary: 'Something absorbing may soften an urge to binge or purge.',
  freeTier: false,
  cards: [
    {
      heading: 'Three minutes of falling blocks',
      paragraphs: [
        'Researchers once asked a small group of students to play Tetris when a craving struck in daily life. After three minutes, their cravings were somewhat weaker.',
        'The cravings didn’t vanish, and these were everyday ones. Still, it is a useful thing to know. Attention has only so much room, and you have some say in what takes it up.',
      ],
      picture: {
        kind: 'spotlight',
        lit: 'The puzzle',
        dim: ['The urge', 'The clock', 'The day'],
        alt: 'A lamp shines on a puzzle. The urge is still there, in the dimmer light.',
      },
      answers: ['Why does distraction help?', 'Does delaying an urge work?'],
    },
    {
      heading: 'What makes a good one',
      paragraphs: [
        'Choose something that uses your eyes and hands, and that you can start in seconds. A jigsaw, a sketch of your own shoe, a few rows of knitting. Talking to someone is good too, about anything at all.',
        'Keep it restful. Exercise can turn into a way of making up for food, so leave it out. Skip social feeds and food videos, and never use anything that hurts. If the urge is to purge, stay out of the bathroom.',
      ],
      picture: {
        kind: 'tiles',
        tiles: [
          { label: 'Eyes', line: 'A visual puzzle, or spot the difference.' },
          { label: 'Hands', line: 'Doodle, fold paper or mend something.' },
          { label: 'Ears', line: 'Play one song and follow a single instrument.' },
          { label: 'Company', line: 'Ask someone to tell you about their day.' },
        ],
        alt: 'Four kinds of restful activity: for your eyes, your hands, your ears, and company.',
      },
    },
    {
      heading: 'Make a promise you can keep',
      paragraphs: [
        '“Never again” is too big to lift in the middle of an urge. “I’ll do this puzzle for ten minutes” is about the right size.',
        'Imagine Idris, who is nineteen and alone in his room after dinner. He plays until the timer goes. The urge is still there, a bit further off. So he picks the next thing, and knocks on a neighbour’s door. The end of the timer is a time to choose another activity. It is never an appointment with the urge.',
      ],
      picture: {
        kind: 'chain',
        steps: ['One small activity', 'Timer ends', 'Pick the next one'],
        highlight: 2,
        alt: 'One small activity, then the timer ends, then you pick the next activity.',
      },
    },
    {
      heading: 'When to leave this tool in the box',
      paragraphs: [
        'Never use distraction to put off food. If you’re hungry, or a meal is due, eat. If mealtime comes round halfway through a puzzle, the puzzle waits.',
        'And if your urge is to restrict, this tool is the wrong one. Keeping busy through lunch is how that urge gets its way.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'room',
        motifs: ['clock', 'armchair'],
        alt: 'A clock on the wall beside an armchair.',
      },
      answers: ['Why not distract myself from hunger?'],
    },
  ],
  check: {
    question: 'When is an absorbing activity the right tool?',
    options: [
      {
        text: 'You have had dinner and feel an urge to purge',
        explanation: 'Yes. You’re fed, and some time in another room is just what you need.',
        correct: true,
      },
      {
        text: 'You missed lunch and feel a binge coming on',
        explanation: 'It is a natural thing to try. But you need food here, so have a meal first.',
      },
      {
        text: 'You are hungry, but it seems too early to eat again',
        explanation:
          'Hunger is a good reason to eat at any hour. Distraction would only stretch the gap.',
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'activity',
    prompt:
      'Think of three restful things you could start in seconds. Add your favourite to your plan.',
    suggestions: [
      'Play a shape puzzle on my phone',
      'Draw whatever is in front of me',
      'Send a voice note to a friend',
    ],
  },
  sources: ['skorka-brown-2015', 'larimer-1999'],
  evidence:
    'One small trial of everyday cravings in students, plus ideas from alcohol treatment. Neither was about urges to binge or purge.',
};
