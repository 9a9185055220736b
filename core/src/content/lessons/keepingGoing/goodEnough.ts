import type { Lesson } from '../../../model/lesson';

export const goodEnough: Lesson = {
  id: 'L37',
  module: 'Keeping going',
  order: 37,
  title: 'Good enough',
  summary: 'Perfectionism can take over recovery too.',
  freeTier: false,
  cards: [
    {
      heading: 'Top of the class',
      paragraphs: [
        'Imagine Imogen, who has decided to be excellent at recovery. She has a chart. She does a lesson each day and takes notes. Her snack is at half past ten exactly.',
        'On Thursday it is at ten past eleven, and she feels the same sick drop she used to feel over a broken diet. She thinks about giving the whole thing up.',
        'The rules are new, but the same examiner is marking them.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'room',
        motifs: ['notebook', 'clock'],
        alt: 'A neat notebook under a clock.',
      },
    },
    {
      heading: 'A game with no winning move',
      paragraphs: [
        'The theory behind CBT-E names perfectionism as one thing that keeps an eating disorder going in some people. It can work like this.',
        'You set a very high bar. If you miss it, you decide that you are no good. If you reach it, you decide that it was too easy, and you raise it. At no point do you get to sit down.',
        'Caring about things is fine. The trouble starts when your right to feel all right hangs on the result.',
      ],
      picture: {
        kind: 'loop',
        links: ['Set a high bar', 'Strain to reach it', 'Miss it or raise it', 'Never enough'],
        alt: 'A loop: set a high bar, strain to reach it, miss it or raise it, and feel it is never enough.',
      },
      answers: [
        'Why am I a perfectionist?',
        'Why do I have to be perfect?',
        'Why do I never feel good enough?',
      ],
    },
    {
      heading: 'What good enough looks like',
      paragraphs: [
        'A late lunch is lunch. Two minutes of a tool, done grumpily, is practice. A week with no lessons in it is just a week when you were busy.',
        'One warning, because the problem is crafty. Good enough never means eating a bit less than you need. Let the timing and the washing-up be rough, and keep the food.',
      ],
      picture: {
        kind: 'compare',
        sides: [
          { label: 'Can be rough', phrases: ['Exact times', 'Tidy notes', 'Doing every lesson'] },
          { label: 'Worth keeping', phrases: ['Eating enough', 'Getting medical care'] },
        ],
        alt: 'Exact times, tidy notes and doing every lesson can be rough. Eating enough and medical care are worth keeping.',
      },
    },
    {
      heading: 'Get something slightly wrong',
      paragraphs: [
        'Choose a small thing and do it imperfectly, on purpose. Send a message without reading it over. Leave the bed unmade. Guess what will happen, and then see what does.',
        'Imogen leaves a day blank on her chart. It bothers her until about Sunday. Nobody else ever finds out.',
        'If the streak in this app has begun to feel like a mark, you can hide it. You could even get the next question wrong, and see how that feels.',
      ],
      picture: {
        kind: 'tiles',
        tiles: [
          { label: 'A message', line: 'Send it with the typo still in.' },
          { label: 'A chore', line: 'Stop when it is mostly done.' },
          { label: 'This app', line: 'Leave a reflection at three words.' },
        ],
        alt: 'Three small things to do imperfectly: a message, a chore and this app.',
      },
    },
  ],
  check: {
    question:
      'You meant to reflect every day this week and managed twice. What would good enough say?',
    options: [
      {
        text: 'Catch up on the other five tonight',
        explanation: 'That is the examiner talking, in a helpful voice. There is no backlog.',
      },
      {
        text: 'Start a fresh week and do it properly',
        explanation: 'A clean page is very appealing. It also throws away two useful notes.',
      },
      {
        text: 'Twice was useful',
        explanation:
          'Yes. And if you chose another answer first, just to see, that was good practice too.',
        correct: true,
      },
    ],
  },
  practice: {
    kind: 'reflection',
    prompt:
      'Write a scrappy reflection. A few words will do. Leave the typos in and save it unfinished.',
  },
  sources: ['fairburn-2003'],
  evidence: 'Part of the theory behind CBT-E. It applies to some people and not to others.',
};
