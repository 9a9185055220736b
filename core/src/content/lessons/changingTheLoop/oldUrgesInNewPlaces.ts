import type { Lesson } from '../../../model/lesson';

export const oldUrgesInNewPlaces: Lesson = {
  id: 'L29',
  module: 'Changing the loop',
  order: 29,
  title: 'Old urges in new places',
  summary: 'Why an urge can return after a good spell, and why your progress is still there.',
  freeTier: false,
  cards: [
    {
      heading: 'Home for the holidays',
      paragraphs: [
        'Imagine Yasmin, who hasn’t purged for months. She goes to stay with her parents. On the first night, on the landing outside her old room, the urge hits as hard as it ever did.',
        'She sits on the bed and thinks, “So it was all fake. I’m right back at the start.”',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'night',
        motifs: ['house', 'tree', 'moon'],
        alt: 'A family house and a tree under the moon.',
      },
    },
    {
      heading: 'Both lessons are still there',
      paragraphs: [
        'Research on learning, done in animals, helps explain why old urges return. When a new response is learned, the old one isn’t wiped out. The new one is stored beside it.',
        'Which one shows up depends partly on the setting. The old response can come back in a different place, or just after time has gone by.',
        'So a returning urge may only mean that your new skill hasn’t had much practice here yet.',
      ],
      picture: {
        kind: 'fork',
        from: 'The same old cue',
        branches: [
          {
            label: 'The old path',
            line: 'It is still there, and it may be the first one you see in a new setting.',
          },
          {
            label: 'The new path',
            line: 'It is still there too. You may have to look for it on purpose.',
          },
        ],
        alt: 'From one cue run two paths, the old and the new. Both are still there.',
      },
      answers: [
        'Why did my urges come back?',
        'Why are urges worse on holiday?',
        'Why is it worse at my parents’ house?',
        'Why did I relapse after doing well?',
      ],
    },
    {
      heading: 'Show the skill around',
      paragraphs: [
        'Yasmin did all her practice in her own flat. In this house, she has only ever done it the old way.',
        'She doesn’t have to learn it all again. She needs to do here what she already knows how to do there. So she puts on the same playlist she uses at home, goes downstairs, and sits with her dad through a quiz show.',
        'It is clumsy, and harder than it has been for weeks. It is also the first time this house has seen her do it.',
      ],
      picture: {
        kind: 'trail',
        marks: ['My own flat', 'At work', 'My parents’ house', 'Away on a trip'],
        dipAt: 2,
        alt: 'A trail takes a skill from home to work, through a dip at a parents’ house, and on to a trip.',
      },
    },
    {
      heading: 'Pack for it',
      paragraphs: [
        'Is there a trip, a move or a new job coming up? Expect an old urge to call in, and it will be less of a shock. Work out your eating times for the new place. Bring one small thing that you link with coping.',
        'You can also practise ahead. If you always use your tools in the bedroom, try one on a bus or a park bench.',
        'And if the old response wins one night, carry on from the next meal.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'day',
        motifs: ['bench', 'tree', 'phone'],
        alt: 'A phone on a park bench beneath a tree.',
      },
    },
  ],
  check: {
    question:
      'After a good few months, a strong urge turns up on holiday. What is the best explanation?',
    options: [
      {
        text: 'Your recovery was never real',
        explanation:
          'It can feel that way in the moment. Those months happened, and what you learned is still stored.',
      },
      {
        text: 'You should avoid going away from now on',
        explanation:
          'That might feel safer, but your world would shrink. New places are where the skill gets to spread.',
      },
      {
        text: 'Your new response hasn’t had practice in this place yet',
        explanation:
          'Yes. Old learning can surface when the setting changes. Using your skill here helps it travel.',
        correct: true,
      },
    ],
  },
  practice: {
    kind: 'tool',
    toolId: 'paced-breathing',
    prompt:
      'Go somewhere you have never used a tool, even just another room. Sit down and practise there for two minutes.',
  },
  sources: ['bouton-2004'],
  evidence:
    'A review of animal studies on learning. It is a useful guide, but it was not about people with eating disorders.',
};
