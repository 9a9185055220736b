import type { Lesson } from '../../../model/lesson';

export const theNextMeal: Lesson = {
  id: 'L10',
  module: 'Feeding your brain',
  order: 10,
  title: 'The next meal',
  summary: 'A note to read after a binge, a purge or a missed meal.',
  freeTier: false,
  cards: [
    {
      heading: 'If it has just happened',
      paragraphs: [
        'You came here, and that can’t have been easy. You don’t have to explain anything.',
        'First, is your body all right? If you have fainted, or have chest pain, an odd heartbeat, severe belly pain or blood in your vomit, call your emergency number now.',
        'For any other sign that worries you, use “Get help now”. If you feel all right, find somewhere soft to sit. There is only one thing to decide.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'night',
        motifs: ['armchair', 'lantern'],
        alt: 'An armchair in the glow of a lantern.',
      },
      offersHelp: true,
    },
    {
      heading: 'You will be offered a deal',
      paragraphs: [
        'After a hard moment with food, your mind may suggest a way to make up for it. It could be a missed meal, a stricter week or extra exercise. It will sound like taking charge.',
        'Look at where the deal leads. You would reach tomorrow evening hungry and worn out, with a new rule to break. That may be very like the state you were in before this happened.',
      ],
      picture: {
        kind: 'fork',
        from: 'After a hard moment',
        branches: [
          {
            label: 'Make up for it',
            line: 'Hunger and pressure build again, and the next urge has a head start.',
          },
          {
            label: 'Eat the next meal',
            line: 'It may feel wrong at first. You meet the next urge fed.',
          },
        ],
        alt: 'After a hard moment, one path is making up for it and the other is eating the next meal.',
      },
      answers: [
        'Why not make up for a binge?',
        'Why shouldn’t I skip meals after a binge?',
        'Why not compensate?',
      ],
    },
    {
      heading: 'Nothing is owed',
      paragraphs: [
        'In therapy for eating disorders, the advice for after a binge, a purge or a missed meal is short. Go back to your planned meals and snacks, at the usual times, and do nothing to compensate.',
        'If you binged, the next meal is its normal size. If you purged, you still have it. If you missed a meal, eat now, without waiting for the next slot.',
        'You may not feel hungry, and you may not feel that you deserve it. Neither has to change before you eat.',
      ],
      picture: {
        kind: 'day',
        rows: [
          { label: 'The plan', stops: [8, 10.5, 13, 16, 19, 21.5] },
          { label: 'After a hard night', stops: [8, 10.5, 13, 16, 19, 21.5] },
        ],
        alt: 'Two rows that match exactly: the planned day, and the day after a hard night.',
      },
      answers: [
        'What should I do after a binge?',
        'Should I eat after bingeing?',
        'Should I eat after purging?',
        'Should I eat if I binged last night?',
      ],
    },
    {
      heading: 'Between now and then',
      paragraphs: [
        'Make it easy for the person you’ll be at that meal. Decide what it will be, something plain and familiar. Set an alarm. If there is someone you could eat with, send them a message.',
        'Then you are done. Working out why it happened can wait until you have slept and eaten. You will be a fairer judge by then.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'dawn',
        motifs: ['window', 'sun'],
        alt: 'The sun coming up beyond a window.',
      },
    },
  ],
  check: {
    question: 'You binged late last night. Which breakfast does most to loosen the cycle?',
    options: [
      {
        text: 'A lighter one than usual',
        explanation:
          'It seems like a fair middle way. It is still a repayment, and it leaves you hungrier later.',
      },
      {
        text: 'Your usual one',
        explanation: 'Yes. An ordinary breakfast keeps last night from shaping today.',
        correct: true,
      },
      {
        text: 'None, until you feel empty again',
        explanation:
          'Feeling full is uncomfortable, so the wish makes sense. A long gap raises the odds of another hard evening.',
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'step',
    prompt: 'Write what you will do after a hard moment, so it is ready when thinking is hard.',
    suggestions: [
      'After a hard moment, I eat the next meal as usual',
      'No deals tonight. Rest, then breakfast.',
      'Set an alarm for my next meal and message someone',
    ],
  },
  sources: ['fairburn-2008', 'fairburn-2003', 'meed-2022'],
  evidence:
    'Standard advice in CBT-E, based on a handout from its manual and the theory behind it. The warning signs draw on medical guidance.',
};
