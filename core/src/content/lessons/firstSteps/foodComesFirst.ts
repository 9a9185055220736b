import type { Lesson } from '../../../model/lesson';

export const foodComesFirst: Lesson = {
  id: 'L02',
  module: 'First steps',
  order: 2,
  title: 'Food comes first',
  summary: 'Regular eating is the first step, whether you binge, purge or restrict.',
  freeTier: true,
  cards: [
    {
      heading: 'An odd place to start',
      paragraphs: [
        'If food is what hurts, being asked to eat more often can sound like a mistake. Yet it is a core step in CBT-E, a talking therapy for eating disorders.',
        'Urges are hard enough to face when you are fed. Hunger makes them harder, and no breathing exercise can stand in for lunch.',
      ],
      picture: {
        kind: 'supports',
        roof: 'Coping with urges',
        pillars: ['Breakfast', 'Lunch', 'Evening meal', 'Snacks'],
        alt: 'Coping with urges is a roof, held up by breakfast, lunch, an evening meal and snacks.',
      },
      answers: ['Why does food come first?', 'Why eat more often when I binge?'],
    },
    {
      heading: 'What regular eating means',
      paragraphs: [
        'Plan three meals and two or three snacks. Leave no more than about four waking hours between them. Any food counts. If you have a meal plan from a care team, follow that.',
        'In one long study of teenage girls, fasting raised the risk of bingeing later. In a small study of self-help, people who kept to regular eating had fewer binges.',
      ],
      picture: {
        kind: 'day',
        rows: [
          { label: 'Long gap', stops: [8, 20], urgeAt: 19 },
          { label: 'Regular', stops: [8, 10.5, 13, 16, 19, 21.5] },
        ],
        alt: 'Two days. One has a long gap, with an urge swelling near its end. The other has six evenly spaced times to eat.',
      },
      answers: [
        'What is regular eating?',
        'Why does regular eating help?',
        'How often should I eat?',
        'Does skipping meals cause binges?',
        'Does fasting lead to bingeing?',
        'Why do I binge after not eating all day?',
        'Why should I eat breakfast?',
        'Why do I need snacks?',
      ],
    },
    {
      heading: 'The same step for all three',
      paragraphs: [
        'Say you binge most nights, so you put off eating all day. Your step is breakfast, even after a hard night.',
        'Say you purged after lunch. Your step is the afternoon snack, at its usual time.',
        'Say you restrict, and it never feels like the right moment to eat. Your step is to let the clock decide.',
        'If the whole day is too much to change, begin with your longest gap. If money is the barrier, ask a doctor or a food bank for help.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'dawn',
        motifs: ['clock', 'sun'],
        alt: 'A clock in the early sun.',
      },
    },
    {
      heading: 'Two times to involve a doctor',
      paragraphs: [
        'Have you eaten very little for two days or more, had nothing for about a day, or lost weight fast? Get medical advice today about eating again safely. After more than four days of little or no food, go to hospital today. Keep eating what you can in the meantime. A sudden big increase needs a doctor’s care.',
        'If you have diabetes, follow your diabetes team’s plan. Treat a low blood sugar at once. Never try to wait it out like an urge.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'day',
        motifs: ['phone', 'house'],
        alt: 'A phone beside a house in daylight.',
      },
      offersHelp: true,
    },
    {
      heading: 'Just the next one',
      paragraphs: [
        'You don’t have to believe in this yet, or do a whole week of it. Look at the time. Work out when your next meal or snack would fall, and where you will be then.',
        'If it is already due, this lesson can wait while you eat.',
      ],
      picture: {
        kind: 'chain',
        steps: ['Look at the time', 'Pick when to eat', 'Eat when it comes'],
        highlight: 1,
        alt: 'Three steps: look at the time, pick when to eat, and eat when that time comes.',
      },
    },
  ],
  check: {
    question:
      'Yesterday evening went badly, and this morning you don’t feel hungry. What does regular eating suggest?',
    options: [
      {
        text: 'Wait until real hunger shows up',
        explanation:
          'That sounds sensible, but hunger can go quiet after a hard night. Waiting opens up another long gap.',
      },
      {
        text: 'Start again properly on Monday',
        explanation:
          'A fresh start is tempting. You can have one sooner than that, at the very next meal.',
      },
      {
        text: 'Have breakfast as planned',
        explanation:
          'Yes. The plan stays the same whatever happened before, which is what makes it steady.',
        correct: true,
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'step',
    prompt:
      'Choose when you will next eat, whatever happened earlier. Make it a line you can come back to.',
    suggestions: [
      'Eat breakfast, whatever happened last night',
      'Have a snack in the middle of the afternoon',
      'If a meal is due, eat first',
    ],
  },
  sources: ['fairburn-2008', 'zendegui-2014', 'stice-2008', 'meed-2022', 'ponzo-2020'],
  evidence:
    'A standard part of therapy. The studies of this step alone show links and can’t prove cause, and findings on fasting are mixed. The cautions draw on medical guidance.',
};
