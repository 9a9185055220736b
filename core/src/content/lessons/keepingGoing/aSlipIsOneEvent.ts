import type { Lesson } from '../../../model/lesson';

export const aSlipIsOneEvent: Lesson = {
  id: 'L36',
  module: 'Keeping going',
  order: 36,
  title: 'A slip is one event',
  summary: 'What you tell yourself afterwards can shape how far a slip goes.',
  freeTier: false,
  cards: [
    {
      heading: 'Friday, twice',
      paragraphs: [
        'Imagine Hana has had three steadier weeks. On Friday night she binges. Here are two ways the weekend could go.',
        'In the first, she thinks, “I’ve ruined it. I knew I couldn’t change.” As it’s all ruined anyway, she skips Saturday’s meals and binges again. She’ll start afresh on Monday, or some Monday.',
        'In the second, she thinks, “That was a binge, and I hate that it happened.” She cries a bit. On Saturday she has breakfast.',
      ],
      picture: {
        kind: 'fork',
        from: 'Friday night',
        branches: [
          {
            label: '“I’ve ruined it”',
            line: 'If all is lost, there seems no reason to stop. One night spreads into a week.',
          },
          {
            label: '“That was one night”',
            line: 'It still hurts. Saturday is free to be an ordinary day.',
          },
        ],
        alt: 'From Friday night, one path is “I’ve ruined it” and the other is “that was one night”.',
      },
    },
    {
      heading: 'The second blow',
      paragraphs: [
        'A slip hurts once when it happens, and again when you pass a verdict on it.',
        'People who treat alcohol problems have a theory about this. Treating one slip as total defeat invites more. We found no study of that in bingeing, but you may know it from the inside.',
        'Listen for the words that stretch one event across your whole life. Always. Never. Back to square one.',
      ],
      picture: {
        kind: 'compare',
        sides: [
          { label: 'The verdict', phrases: ['I always do this', 'Back to square one'] },
          { label: 'The facts', phrases: ['It happened on Friday', 'After three steady weeks'] },
        ],
        alt: 'The verdict says “always” and “square one”. The facts say it happened on Friday, after three steady weeks.',
      },
      answers: [
        'Why does one slip spiral?',
        'Am I back to square one?',
        'Have I ruined my progress?',
        'Is it normal to relapse?',
        'Does a relapse mean I’ve failed?',
      ],
    },
    {
      heading: 'Square one isn’t there any more',
      paragraphs: [
        'At square one, Hana didn’t know her cues. She had never sat through an urge, or told anyone. A relapse, even a long one, can’t make her someone who hasn’t done those things.',
        'Once she has eaten and slept, she gets curious. It turns out that she worked through lunch on Friday, and then her ex sent a message. That is useful to know.',
      ],
      picture: {
        kind: 'trail',
        marks: ['Started', 'Learned my cues', 'Friday', 'Breakfast', 'Onward'],
        dipAt: 2,
        alt: 'A trail runs from the start, past learning cues, through a dip on Friday and on to breakfast.',
      },
    },
    {
      heading: 'A restart in three lines',
      paragraphs: [
        'Say what happened, with a day on it. Say something you would say to a friend, since learning self-compassion tends to ease eating problems. Then name the next meal.',
        '“I purged on Tuesday. It was a horrible day and I was struggling. Lunch is at one.”',
        'If you feel unwell, get medical help first. And if slips are coming closer together, take that as a cue to bring in more support.',
      ],
      picture: {
        kind: 'chain',
        steps: ['What happened', 'A kind word', 'The next meal'],
        highlight: 2,
        alt: 'A restart in three steps: what happened, a kind word and the next meal.',
      },
    },
  ],
  check: {
    question: 'After a good month, you slip. When can you be back on track?',
    options: [
      {
        text: 'After another good month',
        explanation: 'That would be a long time to feel in debt. There is nothing to pay back.',
      },
      {
        text: 'At the next meal or snack',
        explanation: 'Yes. That is all a restart needs, and it is only ever a few hours away.',
        correct: true,
      },
      {
        text: 'Once you have fully worked out why it happened',
        explanation: 'Understanding helps, and it can come later. You can restart without it.',
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'reason',
    prompt: 'Write a kind restart now, for the next time you need one.',
    suggestions: [
      'One hard night can’t take away what I have learned',
      'It happened, it hurt, and I can start again at the next meal',
    ],
  },
  sources: ['larimer-1999', 'turk-2020'],
  evidence:
    'The idea comes from alcohol treatment. Self-compassion has support from studies of eating problems.',
};
