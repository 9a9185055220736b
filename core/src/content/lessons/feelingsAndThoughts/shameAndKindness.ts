import type { Lesson } from '../../../model/lesson';

export const shameAndKindness: Lesson = {
  id: 'L25',
  module: 'Feelings and thoughts',
  order: 25,
  title: 'Shame and kindness',
  summary: 'Being hard on yourself may be part of what keeps this going.',
  freeTier: false,
  cards: [
    {
      heading: 'A message arrives',
      paragraphs: [
        'It is late, and a friend writes: “I did it again. I’m disgusting. I don’t know why you put up with me.”',
        'Take a moment and think what you would send back.',
        'You probably didn’t choose, “Yes, you’re pathetic, try harder.” Yet you may have said just that to yourself this week, and thought it was only fair.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'night',
        motifs: ['phone', 'moon'],
        alt: 'A phone glowing in the dark.',
      },
    },
    {
      heading: '“If I’m kind to myself, I’ll never stop”',
      paragraphs: [
        'Many people fear that kindness will make things worse. The harsh voice in your head claims to be the only thing holding you together.',
        'When researchers pooled the trials, training in self-compassion eased eating problems. It helped with body image too. Another study followed a group of women over time. Those who were kinder to themselves had less shame, and that went with fewer symptoms.',
        'You could also check the harsh voice’s own record. It has had the job a long time. Has it worked?',
      ],
      picture: {
        kind: 'breakable-loop',
        links: [
          {
            label: 'A hard moment',
            line: 'It happened. Say what happened in plain words, with no names for yourself.',
          },
          { label: 'Attack myself', line: 'Ask what you would say to a friend who told you this.' },
          {
            label: 'Shame',
            line: 'Other people know this exact feeling. You aren’t the only one awake with it.',
          },
          {
            label: 'Hide and hurt',
            line: 'Let one person near, even to talk about something else.',
          },
        ],
        alt: 'A loop of a hard moment, self-attack, shame and hiding. It can be opened at any link.',
      },
      answers: [
        'Why be kind to myself?',
        'Does self-compassion help?',
        'Why do I feel so ashamed?',
        'Why am I so hard on myself?',
      ],
    },
    {
      heading: 'What kindness sounds like',
      paragraphs: [
        'It doesn’t need to be sweet, and you don’t have to love yourself. Think of a good nurse on a night shift. She has seen it all before and isn’t shocked. She says, “That was rough. Let’s get you sorted.”',
        'She also brings your breakfast when you say you don’t want it. Kindness can be firm about what you need.',
        'If you have known someone like that, borrow their voice until you find your own.',
      ],
      picture: {
        kind: 'compare',
        sides: [
          { label: 'The harsh voice', phrases: ['“What is wrong with you?”', '“Make up for it”'] },
          { label: 'The kind voice', phrases: ['“That was rough”', '“What do you need?”'] },
        ],
        alt: 'The harsh voice asks what is wrong with you. The kind voice says that was rough and asks what you need.',
      },
    },
    {
      heading: 'Send it to yourself',
      paragraphs: [
        'Go back to the reply you wrote in your head for your friend. Put your own name at the top.',
        'It may feel false, or make you want to cry. If it is too much, aim for plain and fair: “I’m having a hard time, and I didn’t choose this.” You can say it before you believe it.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'dawn',
        motifs: ['envelope', 'leaf'],
        alt: 'An envelope and a leaf in the morning light.',
      },
    },
  ],
  check: {
    question: 'After a purge, which of these is self-compassion?',
    options: [
      {
        text: '“It doesn’t matter. I’ll just forget about it.”',
        explanation:
          'It sounds gentle, but it leaves you alone with the problem. Your health does matter.',
      },
      {
        text: '“That was a hard night. I’ll eat as planned and book a check-up.”',
        explanation: 'Yes. It is warm about the pain and practical about what you need.',
        correct: true,
      },
      {
        text: '“I’ll forgive myself once I’ve had a good week.”',
        explanation:
          'Many people make this deal. It holds kindness back at just the time you need it.',
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'reason',
    prompt:
      'Write what you would tell a friend in your place. It will be there for you on a hard night.',
    suggestions: [
      'You are having a hard time, and you still deserve care',
      'You didn’t choose this, and you aren’t alone in it',
      'That was rough. Let’s do the next kind thing.',
    ],
  },
  sources: ['turk-2020', 'turk-2021'],
  evidence:
    'Fairly good. A review found that self-compassion training helps. The part about shame comes from one study of women, which can’t prove cause.',
};
