import type { Lesson } from '../../../model/lesson';

export const whenRestrictionRunsItself: Lesson = {
  id: 'L14',
  module: 'Why urges arise',
  order: 14,
  title: 'When restriction runs itself',
  summary: 'Eating less may carry on partly by habit, long after you have decided to stop.',
  freeTier: false,
  cards: [
    {
      heading: '“I meant to say yes”',
      paragraphs: [
        'Imagine Ellis, who truly wants to get better. Someone offers him a sandwich, and he hears himself say, “No, thanks.” It is out before he has thought about it.',
        'His family wonder if he is really trying. So does he. But wanting to change and having an automatic routine can both be true of one person.',
      ],
      picture: {
        kind: 'chain',
        steps: ['Food is offered', '“No, thanks”', 'Then the thought'],
        highlight: 1,
        alt: 'Food is offered, “no, thanks” comes out, and only then does thinking catch up.',
      },
    },
    {
      heading: 'What the scans hint at',
      paragraphs: [
        'In one study, people with anorexia chose foods while in a brain scanner. Compared with other people, they drew more on an area called the dorsal striatum, which is linked with habit.',
        'That fits the idea that restricting can become a routine. It doesn’t prove it. Scientists are still unsure how these brain circuits work, and a finding about a group can’t describe you. Habit may be one part, along with fear and the effects of hunger.',
      ],
      picture: {
        kind: 'layers',
        layers: ['Habit', 'Fear', 'The effects of hunger'],
        alt: 'Three layers that may lie under restriction: habit, fear and the effects of hunger.',
      },
      answers: [
        'Why is restricting automatic?',
        'Is anorexia a habit?',
        'Why can’t I stop restricting?',
        'Is my brain different?',
      ],
    },
    {
      heading: 'Why that could be good news',
      paragraphs: [
        'A routine has a beginning, and beginnings can be found. In a very small hospital trial, people with anorexia worked on the cues that began their routines. Their habits and symptoms eased more than with supportive talking therapy.',
        'They had a whole team around them. If you are restricting, you deserve a team as well, and a doctor is the place to start.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'dawn',
        motifs: ['bridge', 'sun'],
        alt: 'A footbridge in the early light.',
      },
    },
    {
      heading: 'Play it in slow motion',
      paragraphs: [
        'Choose one routine and go back to before the part about food. Ellis finds that his missed lunches start at five to twelve, when he opens one more piece of work. After that, the rest follows by itself.',
        'So at five to twelve he now stands up and goes to find a friend. When someone offers food, he has a new line ready: “Give me a second.” It buys just enough time for the Ellis who wants to get better to say yes.',
      ],
      picture: {
        kind: 'chain',
        steps: ['One more task', '“In a minute”', 'Lunch is missed'],
        highlight: 0,
        alt: 'A routine that starts with one more task, goes on to “in a minute” and ends with lunch missed.',
      },
    },
  ],
  check: {
    question:
      'You want to recover, yet you keep turning food down without thinking. What might that mean?',
    options: [
      {
        text: 'You don’t want it enough',
        explanation:
          'Many people blame themselves this way. A routine can run on even when you want change very much.',
      },
      {
        text: 'It is only a habit, so you shouldn’t need help',
        explanation:
          'Habit may be one part, but there is more to it. Restricting can be dangerous and deserves proper care.',
      },
      {
        text: 'A routine is starting before you get to choose',
        explanation: 'Yes. Finding its first step gives you a place to get in ahead of it.',
        correct: true,
      },
    ],
  },
  practice: {
    kind: 'reflection',
    prompt:
      'Pick one routine that ends in eating less. Play it back slowly. What is the very first step?',
  },
  sources: ['foerde-2015', 'steinglass-2018', 'steinglass-2019'],
  evidence:
    'Early evidence: one brain imaging study and a very small trial in hospital. The science is unsettled.',
};
