import type { Lesson } from '../../../model/lesson';

export const surfing: Lesson = {
  id: 'L16',
  module: 'Meeting an urge',
  order: 16,
  title: 'Surfing',
  summary: 'How to watch an urge without fighting it or following it.',
  freeTier: false,
  cards: [
    {
      heading: 'Start with an itch',
      paragraphs: [
        'Sit still for a moment, until some part of you wants to move. An itch, perhaps, or a foot that wants to shift. Leave it be for three breaths.',
        'Where exactly is it? Does it have edges? Is it the same on the third breath as on the first?',
        'That was urge surfing, on a very small wave. You felt a pull and got curious about it. Go ahead and scratch now.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'shore',
        motifs: ['boat', 'sun'],
        alt: 'A small boat on gentle water.',
      },
    },
    {
      heading: 'On a bigger wave',
      paragraphs: [
        'To surf an urge to binge or purge, first check that you aren’t hungry. Then say to yourself that an urge is here. Find where you feel it, maybe in your jaw or your hands. Describe it plainly: tight, buzzing, hot.',
        'Your mind will wander off to argue about whether to give in. When it does, come back to describing. You may do that twenty times. If looking inward feels like too much, open your eyes and look round the room. You can stop whenever you like.',
      ],
      picture: {
        kind: 'wave',
        shape: 'passes',
        labels: ['Name it', 'Describe it', 'Keep watching'],
        alt: 'A wave with three stages: name it, describe it and keep watching.',
      },
      answers: [
        'What is urge surfing?',
        'How does urge surfing work?',
        'How do I ride out an urge?',
      ],
    },
    {
      heading: '“It didn’t work. I still want to.”',
      paragraphs: [
        'Imagine Ros, who surfs for ten minutes and finds the urge as strong as when she began. She feels cheated.',
        'But look at those ten minutes. She had a fierce urge for all of them and didn’t act on it. In one short trial, smokers who learned this skill smoked less, even though their urges were no lower.',
        'Mindfulness courses have also eased bingeing in trials, though the gain had faded by follow-up. So treat it as one tool among several.',
      ],
      picture: {
        kind: 'wave',
        shape: 'stays',
        labels: ['Strong', 'Still strong', 'Still choosing'],
        alt: 'A wave that rises and stays high. It is marked strong, still strong and still choosing.',
      },
      answers: ['Why didn’t surfing work?', 'Does mindfulness help?'],
    },
    {
      heading: 'One wave you never surf',
      paragraphs: [
        'Hunger is a need, and it is met with food. If you’re hungry or a meal is due, eat first.',
        'If your urge is to restrict, use this skill only while you eat. The wave to watch is the fear, and you keep going with the meal as it rises.',
      ],
      picture: {
        kind: 'fork',
        from: 'An urge is here',
        branches: [
          {
            label: 'Food is due',
            line: 'Eat. If fear comes with the meal, you can watch the fear as you go.',
          },
          {
            label: 'I have eaten enough',
            line: 'Settle somewhere and watch the urge. It can be as big as it is.',
          },
        ],
        alt: 'When an urge is here, one path is for when food is due and one for when you have eaten enough.',
      },
    },
  ],
  check: {
    question:
      'After ten minutes of surfing, your urge to purge is just as strong. You haven’t acted on it. How did it go?',
    options: [
      {
        text: 'You must have done it wrong',
        explanation:
          'It is easy to think so. An urge can stay high even when you follow every step.',
      },
      {
        text: 'That was the skill working',
        explanation:
          'Yes. What counts is your response. You can carry on, or switch to another tool.',
        correct: true,
      },
      {
        text: 'Surfing doesn’t suit you',
        explanation:
          'You may come to prefer other tools. But a strong urge that you didn’t follow is no mark against this one.',
      },
    ],
  },
  practice: {
    kind: 'tool',
    toolId: 'urge-surfing',
    prompt:
      'Watch something mild for two minutes, like the pull to check your phone. There is no need to bring on a food urge.',
  },
  sources: ['bowen-2009', 'grohmann-2021'],
  evidence:
    'One short trial in smokers, and trials of longer mindfulness courses whose benefit did not last. We found no trial of surfing alone in eating disorders.',
};
