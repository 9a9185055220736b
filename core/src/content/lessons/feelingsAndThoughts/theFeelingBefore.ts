import type { Lesson } from '../../../model/lesson';

export const theFeelingBefore: Lesson = {
  id: 'L21',
  module: 'Feelings and thoughts',
  order: 21,
  title: 'The feeling before',
  summary: 'An episode often has a run-up, and the early part may be easier to work with.',
  freeTier: false,
  cards: [
    {
      heading: '“It came out of nowhere”',
      paragraphs: [
        'Imagine Kit, who binged at nine last night and can’t think why. Let’s run the day backwards.',
        'At eight, Kit was scrolling and couldn’t settle. At six, Kit let a friend’s call ring out. At three there was a tight jaw and a lot of sighing. And at two, the manager had said, “Can we have a chat tomorrow?” and walked off.',
        'That is seven hours of nowhere.',
      ],
      picture: {
        kind: 'trail',
        marks: ['A remark at two', 'Tight jaw', 'Ignored call', 'Can’t settle', 'The urge'],
        dipAt: 4,
        alt: 'A trail from a remark at two, past a tight jaw, an ignored call and restlessness, down to the urge.',
      },
    },
    {
      heading: 'Asked in the moment',
      paragraphs: [
        'Researchers have had people report their mood several times a day, as they go about their lives. Across dozens of these studies, mood tends to get worse before a binge.',
        'What happens afterwards is less clear, and depends on how you measure it. And it is only a tendency. Some binges come from hunger or habit on a day that felt fine.',
      ],
      picture: {
        kind: 'curves',
        across: 'The hours before',
        curves: [
          { label: 'Distress', shape: 'rises' },
          { label: 'An ordinary day', shape: 'ripples' },
        ],
        alt: 'A sketch of the hours before a binge. Distress climbs, where on an ordinary day it only ripples.',
      },
      answers: [
        'Why do I binge when I’m sad?',
        'Why do I eat when upset?',
        'What is emotional eating?',
        'Do feelings cause binges?',
      ],
    },
    {
      heading: 'Your own first sign',
      paragraphs: [
        'You may not feel the early part as a feeling at all. It might show in what you do. You go quiet in the group chat. You start tidying hard. You begin working out which meal you could drop.',
        'Someone who lives with you may know your sign better than you do. If it feels safe, ask them.',
      ],
      picture: {
        kind: 'tiles',
        tiles: [
          { label: 'In my body', line: 'A tight jaw, raised shoulders, a restless leg.' },
          { label: 'In my thoughts', line: 'Replaying one remark, or bargaining about food.' },
          { label: 'In what I do', line: 'Going quiet, rushing, or leaving messages unread.' },
        ],
        alt: 'Three places to look for a first sign: your body, your thoughts and what you do.',
      },
    },
    {
      heading: 'What three o’clock needs',
      paragraphs: [
        'By nine, Kit needed every skill there is. At three, something small might have been enough. Kit could have asked the manager what the chat was about, or had the afternoon snack, or picked up when the friend rang.',
        'When you catch your sign, stop for a moment and ask, “What’s bothering me, and have I eaten?” Then do one small thing about the answer.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'day',
        motifs: ['cloud', 'signpost'],
        alt: 'One small cloud above a signpost.',
      },
    },
    {
      heading: 'If you only see it afterwards',
      paragraphs: [
        'For a while, you may only spot your sign the next morning. With practice you might catch it during the urge, and later on, just before.',
        'Looking back is how you learn what to look for. You don’t need to keep watch on yourself all day. A quick check at each mealtime is enough.',
      ],
      picture: {
        kind: 'chain',
        steps: ['See it next day', 'See it during', 'See it coming'],
        highlight: 2,
        alt: 'With practice you see the sign the next day, then during an urge, and then as it is coming.',
      },
    },
  ],
  check: {
    question: 'Why look for your earliest sign?',
    options: [
      {
        text: 'Small steps can still help at that stage',
        explanation:
          'Yes. A snack or a short talk may do at three what would be much harder at nine.',
        correct: true,
      },
      {
        text: 'So you can stop yourself having bad feelings',
        explanation:
          'Nobody can manage that, and you don’t need to. The aim is to look after yourself sooner.',
      },
      {
        text: 'Because every binge starts with an emotion',
        explanation: 'Many do, so it is a fair guess. Hunger and learned cues can start one too.',
      },
    ],
  },
  practice: {
    kind: 'reflection',
    prompt: 'Run one hard day backwards. What was the very first sign that something was building?',
  },
  sources: ['haedt-matt-2011', 'borm-2025'],
  evidence:
    'Good evidence, from two reviews of daily-life studies, that mood worsens before binges. Acting on early signs is our suggestion.',
};
