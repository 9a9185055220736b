import type { Lesson } from '../../../model/lesson';

export const gettingThroughAHardHour: Lesson = {
  id: 'L24',
  module: 'Feelings and thoughts',
  order: 24,
  title: 'Getting through a hard hour',
  summary: 'When a problem can’t be fixed tonight, you can still be looked after.',
  freeTier: false,
  cards: [
    {
      heading: 'Some things can’t be solved by bedtime',
      paragraphs: [
        'The relationship is over. The results come on Friday. Someone you love is ill, and there is nothing to do but wait.',
        'At times like these, the job shrinks to getting through the next hour without adding to the hurt. If food or its rules have been your main way of doing that, it makes sense that you reach for them. You need some other things within reach.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'night',
        motifs: ['rain', 'house'],
        alt: 'A house with a light on, in the night rain.',
      },
    },
    {
      heading: 'It can be taught',
      paragraphs: [
        'Some people seem to know how to comfort themselves. If nobody showed you, you can learn it now. A therapy called DBT teaches it as a skill, along with other ways to handle strong feelings.',
        'In one trial, people in DBT groups stopped bingeing sooner than people in another therapy, though the gap closed later. In another, people who used a DBT skills app binged less than those on a waiting list. That was a different app from this one.',
      ],
      picture: {
        kind: 'supports',
        roof: 'A hard hour',
        pillars: ['Warmth', 'Sound', 'Something to see', 'Company'],
        alt: 'A hard hour is held up by warmth, sound, something to see and company.',
      },
      answers: ['What is DBT?', 'How can I soothe or comfort myself?'],
    },
    {
      heading: 'Pack a box',
      paragraphs: [
        'Go through your senses and find something gentle for each. Put it all in one place, because you won’t want to go hunting.',
        'Imagine Walt, who lost his wife last spring. His shoebox holds thick socks, a bar of cedar soap, a postcard of the harbour and a note of which radio station has talking all night. He felt silly packing it.',
        'Choose only things that are kind to you. Nothing in the box should sting or shock.',
      ],
      picture: {
        kind: 'tiles',
        tiles: [
          { label: 'Touch', line: 'A heavy blanket, soft socks or a pet.' },
          { label: 'Sound', line: 'A familiar audiobook, or rain on a roof.' },
          { label: 'Smell', line: 'Soap, fresh sheets or a sprig of something green.' },
          { label: 'Sight', line: 'A low lamp, or a picture of a place you love.' },
        ],
        alt: 'Four senses to pack for: touch, sound, smell and sight.',
      },
    },
    {
      heading: 'Expect a small effect',
      paragraphs: [
        'At one in the morning, Walt puts on the socks and the radio. He still misses her. It is a little more bearable, and then it is two o’clock, and then he sleeps.',
        'You don’t have to feel that you deserve comfort before you use it. If a meal is due, that is part of the care. And if the hour feels more than you can get through safely, reach a person now.',
      ],
      picture: {
        kind: 'trail',
        marks: ['This minute', 'The worst of it', 'A bit more bearable', 'Morning'],
        dipAt: 1,
        alt: 'A trail from this minute, through the worst of it, to something more bearable and then morning.',
      },
      offersHelp: true,
    },
  ],
  check: {
    question: 'You use your comfort kit for half an hour and you still feel sad. Was it any use?',
    options: [
      {
        text: 'Yes, if it helped you through that half hour',
        explanation: 'That is all it is for. Sadness can stay, and you can be warm while it does.',
        correct: true,
      },
      {
        text: 'No, soothing should make the feeling go',
        explanation: 'That would be a lot to ask of a blanket. It aims for a bit more bearable.',
      },
      {
        text: 'No, it was only avoiding the real problem',
        explanation:
          'Some problems do need action. You can rest tonight and still face them tomorrow.',
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'activity',
    prompt: 'Choose the first thing for your comfort kit, and put it where you can reach it.',
    suggestions: [
      'Blanket, low lamp and a familiar audiobook',
      'Warm socks and my quiet playlist',
      'Look at pictures of a place I love',
    ],
  },
  sources: ['safer-2010', 'linardon-2024'],
  evidence:
    'Two randomised trials in people who binge. They tested whole sets of DBT skills, so we can’t say how much soothing adds.',
};
