import type { Lesson } from '../../../model/lesson';

export const noMagicNumberOfDays: Lesson = {
  id: 'L30',
  module: 'Changing the loop',
  order: 30,
  title: 'No magic number of days',
  summary: 'Habits take as long as they take, and one missed day doesn’t undo them.',
  freeTier: false,
  cards: [
    {
      heading: 'True or false: three weeks makes a habit',
      paragraphs: [
        'You have probably heard that a habit takes three weeks. It is a neat idea, and it has a sting. When week four comes and breakfast is still a struggle, you assume the fault is yours.',
        'The idea is false. One study followed volunteers as they built a simple daily habit. The time it took varied hugely. Some got there in weeks, and for others it was reckoned to take many months.',
        'Those were everyday habits, in a study that had nothing to do with eating disorders. If yours involves facing a fear, there is even less reason to expect a deadline.',
      ],
      picture: {
        kind: 'curves',
        across: 'Time and practice',
        curves: [
          { label: 'One person', shape: 'settles' },
          { label: 'Another person', shape: 'settles-slowly' },
        ],
        alt: 'Two lines reach the same height. One gets there soon, and the other much later.',
      },
      answers: ['How long does it take to change a habit?', 'Does a habit take 21 days?'],
    },
    {
      heading: 'True or false: miss a day and you start again',
      paragraphs: [
        'False as well. In the same study, one missed day made little difference to how the habit grew.',
        'Think of a footpath across a field. It is made by all the times someone has walked it. If nobody comes on Thursday, the grass doesn’t spring back overnight.',
        'That is why this app doesn’t count days since you last binged, purged or restricted. A hard day takes nothing away from the practice you have done.',
      ],
      picture: {
        kind: 'trail',
        marks: ['Did it', 'Did it', 'Missed one', 'Did it', 'Getting easier'],
        dipAt: 2,
        alt: 'A trail of days dips once at a missed day and carries on towards getting easier.',
      },
    },
    {
      heading: 'True or false: you need to feel motivated',
      paragraphs: [
        'It helps, but it comes and goes. It is easier to hook the new act on to something that happens each day anyway.',
        'Imagine Dot, who is seventy and never forgets to feed the dog. She decides that when his bowl goes down, her own breakfast goes on. For weeks she has to make herself. She misses a few days. Then one morning she is halfway through before she notices that she never had the argument.',
        'Pick an act that looks after you, and a hook that is already there.',
      ],
      picture: {
        kind: 'chain',
        steps: ['A daily cue', 'One helpful act', 'Again tomorrow'],
        highlight: 1,
        alt: 'A daily cue leads to one helpful act, which comes round again tomorrow.',
      },
    },
  ],
  check: {
    question:
      'You have had breakfast most days for a month. It still takes effort, and yesterday you missed it. Where are you?',
    options: [
      {
        text: 'Back at day one',
        explanation:
          'It can feel like that. One miss made little difference in the research, and your month still counts.',
      },
      {
        text: 'Partway along, with breakfast to have today',
        explanation: 'Yes. Effort after a month is ordinary, and so is a missed day.',
        correct: true,
      },
      {
        text: 'Behind where you should be',
        explanation:
          'There is no schedule to be behind. People differ a great deal, even with easy habits.',
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'step',
    prompt: 'Hook one helpful act on to something you already do each day.',
    suggestions: [
      'When the kettle goes on, I start making breakfast',
      'When I hang up my coat, I have my snack',
      'When I plug in my phone, I set tomorrow’s eating times',
    ],
  },
  sources: ['lally-2010'],
  evidence:
    'One study that followed volunteers building everyday habits. It did not look at recovery.',
};
