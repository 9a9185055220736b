import type { Lesson } from '../../../model/lesson';

export const permissionToRest: Lesson = {
  id: 'L32',
  module: 'Your body',
  order: 32,
  title: 'Permission to rest',
  summary: 'When exercise stops being a choice, rest is the thing to practise.',
  freeTier: false,
  cards: [
    {
      heading: 'The symptom that gets applause',
      paragraphs: [
        'Imagine Callum, out running in sleet on a sore ankle, while his friends are at a birthday dinner. People tell him they wish they had his drive. Nobody asks what would happen if he stayed in.',
        'He knows what would happen. He would feel so guilty that he couldn’t eat.',
        'Across many studies, driven exercise goes along with eating disorder symptoms and with strict dieting. It can be part of the same problem, even when it gets praised.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'dusk',
        motifs: ['rain', 'signpost'],
        alt: 'Rain falling on an empty road at dusk.',
      },
    },
    {
      heading: 'Could you skip it?',
      paragraphs: [
        'From outside, two people can be doing the same exercise. The difference shows on the day they can’t.',
        'Ask yourself a few things. Do I carry on when I’m ill or hurt? Does what I eat depend on whether I’ve moved? Do I turn down people I love to fit it in? Is it hard just to sit?',
        'This is no test, and it can’t diagnose you. But a yes is worth taking seriously.',
      ],
      picture: {
        kind: 'compare',
        sides: [
          { label: 'Chosen', phrases: ['Can be cancelled', 'Stops for pain', 'Food comes anyway'] },
          {
            label: 'Driven',
            phrases: ['Has to happen', 'Pushes through pain', 'Decides what I eat'],
          },
        ],
        alt: 'Chosen movement can be cancelled and stops for pain. Driven movement has to happen and decides what you eat.',
      },
      answers: ['Is my exercise compulsive?', 'Why can’t I stop exercising?'],
    },
    {
      heading: 'A day off, on purpose',
      paragraphs: [
        'Choose a time when you would normally exercise, and plan a rest there. Put something in the space, like a film with a friend. Eat just as you would on any other day. Your body needs food on still days too.',
        'Guilt will probably turn up, and it may offer a deal, such as doing extra tomorrow. Treat that as an urge like any other. You can feel it and stay on the sofa.',
      ],
      picture: {
        kind: 'wave',
        shape: 'returns',
        labels: ['Usual time to go', 'Still resting', 'Guilt tries again'],
        alt: 'A wave of guilt rises at the usual time to exercise and eases during rest. A smaller one follows.',
      },
      answers: [
        'Why do I feel guilty when I rest?',
        'Why do I feel guilty if I don’t exercise?',
        'Should I eat on rest days?',
      ],
    },
    {
      heading: 'A note, in case you need one',
      paragraphs: [
        'To whom it may concern: the person holding this phone may sit down. They may do so without being ill or having finished everything. They may also have dinner.',
        'If you are exercising for hours while eating too little, stop and speak to a doctor today. For chest pain, fainting or an odd heartbeat, call your emergency number. If you have a care team, let them guide what movement is safe.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'room',
        motifs: ['envelope', 'armchair'],
        alt: 'A note left beside an armchair.',
      },
      offersHelp: true,
    },
  ],
  check: {
    question: 'You take a planned rest day and feel very guilty. What is the guilt telling you?',
    options: [
      {
        text: 'That your body needed the exercise',
        explanation:
          'It speaks with great confidence. Guilt comes from a broken rule, though, and it can’t measure what your body needs.',
      },
      {
        text: 'That you should eat a little less to match',
        explanation: 'That is the same rule by another route. Meals stay the same on a rest day.',
      },
      {
        text: 'That you have gone against a rule',
        explanation:
          'Yes. That was the plan, so the guilt is no surprise. You can rest while it complains.',
        correct: true,
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'activity',
    prompt: 'Plan one rest, and something pleasant to fill it.',
    suggestions: [
      'Watch a film at the time I would usually exercise',
      'Take a rest day and eat as usual',
      'Sit in the park with a podcast',
    ],
  },
  sources: ['alcaraz-ibanez-2020', 'meed-2022'],
  evidence:
    'Many studies link driven exercise with eating problems. They can’t show which causes which, and they did not test planned rest.',
};
