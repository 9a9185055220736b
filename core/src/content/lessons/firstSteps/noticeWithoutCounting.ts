import type { Lesson } from '../../../model/lesson';

export const noticeWithoutCounting: Lesson = {
  id: 'L04',
  module: 'First steps',
  order: 4,
  title: 'Notice without counting',
  summary: 'A few words about when, where and how you felt can show you a pattern.',
  freeTier: false,
  cards: [
    {
      heading: 'Two diaries',
      paragraphs: [
        'Picture two records of the same Tuesday. The first lists everything eaten, with a total at the bottom and a line under it in red.',
        'The second says: “Six o’clock. Car park. Missed lunch, then Mum rang. Felt about ten years old.”',
        'Only one of these could help with next Tuesday. It has a time, a place, a gap in eating and a phone call, and you could plan for any of them.',
      ],
      picture: {
        kind: 'compare',
        sides: [
          { label: 'A tally', phrases: ['How much', 'Pass or fail'] },
          { label: 'A note', phrases: ['When and where', 'What came before', 'How I felt'] },
        ],
        alt: 'A tally records how much, and a verdict. A note records when, where, what came before and how you felt.',
      },
    },
    {
      heading: 'Why we leave the numbers out',
      paragraphs: [
        'In one small study, women at university described using diet and fitness apps. They spoke of getting fixed on numbers and growing more rigid. It happened even when they were using the apps to try to recover.',
        'So this app never asks what you weigh or how much you ate. If you miss the counting at first, that makes sense. It may have felt like the thing that kept you safe.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'room',
        motifs: ['notebook', 'lantern'],
        alt: 'An open notebook beside a lantern.',
      },
      answers: [
        'Why not count calories?',
        'Is tracking food harmful?',
        'Why doesn’t the app ask my weight?',
      ],
    },
    {
      heading: 'Four things worth a line',
      paragraphs: [
        'When was it? Where were you? What had just happened? How did you feel?',
        'Write it the way you would report the weather. “Alone, late, tired” is a complete entry. If “because I’m useless” turns up on the end, you can leave that bit off. It holds no clues.',
        'Hard moments that went all right are worth a note too. They show what helps.',
      ],
      picture: {
        kind: 'tiles',
        tiles: [
          { label: 'When', line: 'The time of day, and whether a meal had been missed.' },
          { label: 'Where', line: 'The room or the journey, and who was around.' },
          { label: 'Just before', line: 'A message, a remark, a mirror, or an empty hour.' },
          { label: 'Feeling', line: 'One word is plenty. “Not sure” counts.' },
        ],
        alt: 'Four tiles to explore: when, where, just before and feeling.',
      },
      answers: [
        'What should I write in a reflection?',
        'How does a diary or journal help?',
        'How do I spot my patterns?',
      ],
    },
    {
      heading: 'Read them side by side',
      paragraphs: [
        'One note rarely says much. After a handful, look for the word that repeats.',
        'Imagine Joan, who is retired and is sure her urges come from nowhere. Four notes later, she sees that three were written just after her grandchildren left. The house goes very quiet then. She starts ringing her sister as the car pulls away.',
        'If keeping notes starts to feel like another test, write fewer or take a break.',
      ],
      picture: {
        kind: 'spotlight',
        lit: 'The quiet house',
        dim: ['Monday', 'Rain', 'The news'],
        alt: 'A lamp picks out the quiet house from other details of the week.',
      },
    },
  ],
  check: {
    question: 'Which note would give you the most to work with?',
    options: [
      {
        text: '“Terrible day. No control at all.”',
        explanation:
          'It shows how much the day hurt. It doesn’t yet say when or where, so there is little to plan around.',
      },
      {
        text: 'An exact list of what you ate, so nothing is missed',
        explanation:
          'Exact can feel honest. Amounts tend to invite judging, and they leave out what led up to the moment.',
      },
      {
        text: '“After my shift, on the bus, lonely.”',
        explanation: 'Yes. That gives you a time, a place and a feeling to prepare for.',
        correct: true,
      },
    ],
  },
  practice: {
    kind: 'reflection',
    prompt: 'Think of one recent hard moment. Note when, where and how you felt, with no amounts.',
  },
  sources: ['fairburn-2003', 'eikey-2021'],
  evidence:
    'Based on therapy theory and one small study of personal accounts. It suggests how counting can harm, but not how often.',
};
