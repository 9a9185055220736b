import type { Lesson } from '../../../model/lesson';

export const moreThanABody: Lesson = {
  id: 'L34',
  module: 'Your body',
  order: 34,
  title: 'More than a body',
  summary: 'Giving your sense of worth more than one thing to stand on.',
  freeTier: false,
  cards: [
    {
      heading: 'How do you know if it was a good day?',
      paragraphs: [
        'If you judge a day by what you ate or how your body felt, you are in plenty of company. The theory behind CBT-E puts this at the centre of eating disorders. A person comes to judge their worth mostly by shape, weight and eating, and by how well they control them.',
        'It isn’t vanity. It can creep up on anyone, and it is a tiring way to live.',
      ],
      picture: {
        kind: 'supports',
        roof: 'My worth',
        pillars: ['Shape and eating'],
        alt: 'A roof marked “my worth” tilts on a single pillar, marked “shape and eating”.',
      },
      answers: [
        'Why does my worth depend on my weight?',
        'Why do I care so much about my shape?',
        'Why do I hate my body?',
        'Why do I feel fat?',
      ],
    },
    {
      heading: 'Everything on one pillar',
      paragraphs: [
        'With a single support, each wobble shakes the whole roof. A tight waistband can cancel a day in which you were funny, did good work and were kind to a stranger.',
        'So you guard that pillar, and guarding it takes time. You drop the choir. You stop seeing the friends who like to eat out. With less else in your life, it matters even more.',
      ],
      picture: {
        kind: 'loop',
        links: ['One thing matters', 'It takes my time', 'The rest shrinks'],
        alt: 'A loop: one thing matters most, it takes up your time, the rest of life shrinks, and so it matters more.',
      },
    },
    {
      heading: 'Build next to it',
      paragraphs: [
        'You can’t just decide to stop caring. You can put up other pillars, so that this one carries less.',
        'Imagine Rafa, who is thirty-five and can’t think of a single interest. He asks himself what he liked at twelve. Taking radios apart, it turns out. He goes to a repair café and feels awkward for most of it. But for twenty minutes, inside a broken lamp, he forgets to think about his body.',
      ],
      picture: {
        kind: 'supports',
        roof: 'My worth',
        pillars: ['Friends', 'Making things', 'Being of use', 'Learning'],
        alt: 'The same roof sits level on four pillars: friends, making things, being of use and learning.',
      },
    },
    {
      heading: 'Go before you feel like it',
      paragraphs: [
        'What did you do before this took up so much room? Who do you miss? What have you been saving for when you look different?',
        'Pick one and give it half an hour this week. It may feel flat at first, since it hasn’t had your attention for a while. You don’t need to be good at it. In fact, something you can happily be bad at is ideal.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'day',
        motifs: ['sprout', 'tree', 'sun'],
        alt: 'A seedling growing beside an older tree.',
      },
    },
  ],
  check: {
    question: 'What is the most workable way to make shape and weight matter less?',
    options: [
      {
        text: 'Get your body how you want it, then move on',
        explanation:
          'That is the promise the problem makes. Chasing it puts still more on the one pillar.',
      },
      {
        text: 'Tell yourself firmly that looks don’t matter',
        explanation:
          'You may well believe that about other people. Words alone rarely shift it for yourself.',
      },
      {
        text: 'Spend time on other things you value',
        explanation: 'Yes. As they grow, they take some of the load, even while you still care.',
        correct: true,
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'reason',
    prompt: 'Name something you want more room for. It can be one of your reasons on a hard day.',
    suggestions: [
      'I want to be really there with the people I love',
      'I want room in my head for making things',
      'I want to say yes to days out again',
    ],
  },
  sources: ['fairburn-2003'],
  evidence:
    'This is the central theory of CBT-E. It describes many people with eating disorders, though maybe not everyone.',
};
