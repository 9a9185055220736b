import type { Lesson } from '../../../model/lesson';

export const theUnderfedBrain: Lesson = {
  id: 'L06',
  module: 'Feeding your brain',
  order: 6,
  title: 'The underfed brain',
  summary: 'Thinking about food all day can be what too little food does to a person.',
  freeTier: false,
  cards: [
    {
      heading: 'Minnesota, long ago',
      paragraphs: [
        'In a study in Minnesota, a group of healthy men once agreed to be underfed for months, so that doctors could learn how to help starving people.',
        'It was a small study, but the men changed. Food took over their thoughts. Their mood sank, and they drew away from other people.',
        'Remember that they had been well when they walked in. What had changed was how much they were given to eat.',
      ],
      picture: {
        kind: 'chain',
        steps: ['Too little food', 'Food fills the mind', 'Mood sinks', 'People feel far off'],
        highlight: 0,
        alt: 'Too little food leads to a mind full of food, then low mood, then distance from people.',
      },
      answers: [
        'Why do I think about food all the time?',
        'Why am I obsessed with food?',
        'Why can’t I stop thinking about food?',
        'What does starving do to the brain?',
        'What is food noise?',
      ],
    },
    {
      heading: 'Does any of that sound like you?',
      paragraphs: [
        'Say you read the same email three times because part of you is planning dinner. You snap at someone you love. Friends ask you out and it all seems like too much bother.',
        'It is easy to decide that this is your character now: obsessed, dull, no fun. Some of it may be hunger. That is worth considering at any size, and even if you binge, because there can be long, empty stretches between binges.',
      ],
      picture: {
        kind: 'spotlight',
        lit: 'Food',
        dim: ['Friends', 'Work', 'Music', 'Plans'],
        alt: 'A lamp shines only on food, leaving friends, work, music and plans in the dim.',
      },
      answers: ['Why can’t I concentrate?', 'Why am I irritable and moody?'],
    },
    {
      heading: 'What happened to the men',
      paragraphs: [
        'Decades later, researchers talked to some of them. Many recalled that their eating stayed unsettled for months or even years. But the harm had not lasted a lifetime.',
        'It was a small study, all men, and memory is patchy. They didn’t have eating disorders, so it can’t explain all that you face. It does suggest that a few good meals may not quiet things straight away. If you’re eating more and still thinking about food, give it time.',
      ],
      picture: {
        kind: 'trail',
        marks: ['Eating again', 'Still unsettled', 'Slowly easing', 'Room for life'],
        dipAt: 1,
        alt: 'A trail from eating again, through an unsettled dip, to slow easing and room for life.',
      },
    },
    {
      heading: 'A question to ask first',
      paragraphs: [
        'Next time your head is full of food, hold off on asking what’s wrong with you. Ask, “When did I last eat, and was it enough?” If you aren’t sure, have a meal or snack.',
        'If you have had very little for two days or more, speak to a doctor today about eating again safely. If it has been more than four days, go to hospital today. Go on eating what you can until then.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'dawn',
        motifs: ['sprout', 'sun'],
        alt: 'A seedling in the morning sun.',
      },
      offersHelp: true,
    },
  ],
  check: {
    question:
      'Someone who has been eating too little can’t stop thinking about food. What does the Minnesota study suggest?',
    options: [
      {
        text: 'They love food too much',
        explanation:
          'It can look that way from inside. The men were healthy until they were underfed.',
      },
      {
        text: 'They need better ways to distract themselves',
        explanation:
          'Distraction has its uses, but here it leaves the cause in place. The thoughts are pointing to a need.',
      },
      {
        text: 'Their mind is responding to a shortage',
        explanation:
          'Yes. It happened to healthy people too, and the first thing it calls for is food.',
        correct: true,
      },
    ],
  },
  practice: {
    kind: 'reflection',
    prompt:
      'What gets harder when you haven’t eaten? Think about your patience, your focus and being with people.',
  },
  sources: ['kalm-2005', 'eckert-2018', 'meed-2022'],
  evidence: 'One small, old experiment in healthy men, and their memories decades later.',
};
