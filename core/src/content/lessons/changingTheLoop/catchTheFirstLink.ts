import type { Lesson } from '../../../model/lesson';

export const catchTheFirstLink: Lesson = {
  id: 'L26',
  module: 'Changing the loop',
  order: 26,
  title: 'Catch the first link',
  summary: 'A routine may be easiest to change before it has picked up speed.',
  freeTier: false,
  cards: [
    {
      heading: 'Where did it begin?',
      paragraphs: [
        'Imagine Lena, who binges in her car after work. Ask her when it starts and she’ll say, “In the car park, when I open the bag.” That is where she tries to stop, and where she keeps finding she can’t.',
        'But the evening has been rolling for a while by then. She stayed late and missed her snack. She took the ring road. She moved into the left lane, the one for the shop.',
      ],
      picture: {
        kind: 'chain',
        steps: ['Stay late, no snack', 'Ring road', 'Left lane', 'The shop', 'The car park'],
        highlight: 0,
        alt: 'Five links in Lena’s evening, from staying late with no snack to the car park. The first is picked out.',
      },
    },
    {
      heading: 'A ball at the top of a hill',
      paragraphs: [
        'At the top of a hill, you can stop a ball with one finger. At the bottom it could knock you over. You are just as strong in both places.',
        'Early links tend to be dull little acts with hardly any feeling in them. That makes them easy to miss, and perhaps easier to change. A very small hospital trial tried working on such cues with people who had anorexia. Their routines loosened more than with supportive therapy. We are borrowing the idea for other patterns too.',
      ],
      picture: {
        kind: 'curves',
        across: 'As the routine runs',
        curves: [
          { label: 'Its pull', shape: 'rises' },
          { label: 'Room to choose', shape: 'falls' },
        ],
        alt: 'A sketch: as a routine runs, its pull rises and the room to choose falls.',
      },
      answers: ['How do I break a habit?', 'Why can’t I stop once I start?'],
    },
    {
      heading: 'Try it on Lena’s evening',
      paragraphs: [
        'Tap each link to see what she could do there. Any of them is worth a try, and it is never too late to step out. Notice which ones would take the least effort.',
        'See, too, that none of them bans a food. Lena is changing the route to a binge, and she still goes home to a proper dinner.',
      ],
      picture: {
        kind: 'breakable-loop',
        links: [
          {
            label: 'Stay late',
            line: 'Have the afternoon snack at her desk. This takes very little effort.',
          },
          { label: 'Ring road', line: 'Give a colleague a lift, or go home by the park.' },
          { label: 'The shop', line: 'Buy something for dinner, with a friend on the phone.' },
          {
            label: 'The car park',
            line: 'Step out of the car and open an urge tool. Harder here, but still possible.',
          },
        ],
        alt: 'Lena’s routine as a loop of four links. Each can be opened, and the early ones take least effort.',
      },
    },
    {
      heading: 'Now yours',
      paragraphs: [
        'Take one routine and keep asking, “And just before that?” Stop when you reach something so small it seems silly.',
        'It could be standing up first from the table, before a purge. It could be leaving your lunch on the kitchen counter. Give that moment something new to do. Stay seated and ask a question. Put your keys on top of your lunch.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'dusk',
        motifs: ['signpost', 'tree'],
        alt: 'A signpost where two roads part.',
      },
    },
  ],
  check: {
    question: 'Lena wants to change one thing this week. Which has the best chance?',
    options: [
      {
        text: 'Promising to be stronger in the car park',
        explanation:
          'She has been brave there many times. It is simply the point where the pull is greatest.',
      },
      {
        text: 'Never keeping her binge foods in the house again',
        explanation:
          'It sounds like changing a cue, but it is a food ban. Those can make a food more compelling.',
      },
      {
        text: 'A snack at four and a new road home',
        explanation:
          'Yes. Both come early, before the routine has much pull, and she arrives less hungry.',
        correct: true,
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'step',
    prompt: 'Choose one early link and give it something new to do.',
    suggestions: [
      'Have my snack before I leave work',
      'Stay at the table and start a conversation',
      'Put my lunch in my bag the night before',
    ],
  },
  sources: ['steinglass-2018'],
  evidence:
    'Early evidence, from one very small hospital trial in anorexia. Using it for bingeing and purging is our own extension.',
};
