import type { Lesson } from '../../../model/lesson';

export const wantingIsNotLiking: Lesson = {
  id: 'L12',
  module: 'Why urges arise',
  order: 12,
  title: 'Wanting is not liking',
  summary: 'Why you can crave something badly and hardly enjoy it.',
  freeTier: false,
  cards: [
    {
      heading: 'A puzzle',
      paragraphs: [
        'How can you want something so much, when you don’t even enjoy it any more?',
        'People who binge may ask this with real despair. The pull is huge. Then, part of the way in, they find they can barely taste anything. It seems to make no sense, so they blame themselves.',
        'Some brain research points to a different answer.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'night',
        motifs: ['lantern', 'cloud'],
        alt: 'A lantern under a clouded night sky.',
      },
    },
    {
      heading: 'Two things that usually travel together',
      paragraphs: [
        'Wanting is the tug towards something. Liking is the pleasure of having it. They so often come as a pair that we take them for one thing.',
        'Dopamine is involved in the wanting that cues set off. With repeats, that wanting can grow while liking stays where it was.',
        'This theory is about addiction, and much of it comes from animals. It doesn’t show that you are addicted to food. We borrow just one point, which is that the two can come apart.',
      ],
      picture: {
        kind: 'curves',
        across: 'With repeats',
        curves: [
          { label: 'Wanting', shape: 'rises' },
          { label: 'Liking', shape: 'level' },
        ],
        alt: 'Two lines start together. With repeats, wanting climbs while liking stays level.',
      },
      answers: [
        'Why do I crave food I don’t enjoy?',
        'Why binge when I don’t enjoy it?',
        'What does dopamine do?',
        'Why are cravings so strong?',
        'Is wanting the same as liking?',
      ],
    },
    {
      heading: 'Read it like an advert',
      paragraphs: [
        'An urge makes a pitch. “This will be wonderful. You’ll finally switch off.” Because the pitch is loud, it seems as if it must be true.',
        'Imagine Bea, who decides to write an honest review. The promise was an evening of comfort. What she got was a few good minutes, then a blur, then a bad night’s sleep. She puts in the good minutes too, because a review she doesn’t believe will be no use.',
        'Other urges advertise as well. “Skip this meal and you’ll feel in control.” Did it keep its word last time?',
      ],
      picture: {
        kind: 'compare',
        sides: [
          { label: 'The promise', phrases: ['Comfort all evening', 'Just this once'] },
          { label: 'Bea’s review', phrases: ['A few good minutes', 'A blur', 'A bad night'] },
        ],
        alt: 'The urge promised comfort all evening. Bea’s review lists a few good minutes, a blur and a bad night.',
      },
    },
    {
      heading: 'Liking is allowed',
      paragraphs: [
        'None of this is a reason to distrust your appetite. Wanting food when you’re hungry is your body working. Wanting pudding because pudding is nice is part of being alive.',
        'Keep the review for the driven kind of wanting, the kind that has let you down before. When it next makes its pitch, you will have something in your own words to set beside it.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'day',
        motifs: ['bench', 'tree', 'sun'],
        alt: 'A bench under a tree on a sunny day.',
      },
    },
  ],
  check: {
    question:
      'An urge to binge is very strong tonight. What does its strength tell you about how much you would enjoy it?',
    options: [
      {
        text: 'You would enjoy it more than usual',
        explanation: 'That is what the urge says. Wanting can grow while enjoyment stays the same.',
      },
      {
        text: 'You would not enjoy it at all',
        explanation:
          'Perhaps, but that goes further than we know. There may be some pleasure, and it is fine to admit it.',
      },
      {
        text: 'Very little',
        explanation:
          'Yes. The strength of the pull is a poor guide. Your own past evenings are a better one.',
        correct: true,
      },
    ],
  },
  practice: {
    kind: 'reflection',
    prompt:
      'Review one past urge. What did it promise, and what really happened? Be fair to both sides.',
  },
  sources: ['berridge-2016'],
  evidence:
    'A theory from addiction research, built largely on animal studies. It may fit only part of an eating problem.',
};
