import type { Lesson } from '../../../model/lesson';

export const testingAFear: Lesson = {
  id: 'L28',
  module: 'Changing the loop',
  order: 28,
  title: 'Testing a fear',
  summary: 'How to try a feared food in a way that teaches you something.',
  freeTier: false,
  cards: [
    {
      heading: 'Before you begin',
      paragraphs: [
        'Testing a feared food is for when you are eating fairly regularly. If you’re still missing many meals, or purging often, start there and ask for help with it. If you have a care team, plan this with them. Leave out anything you are allergic to or avoid on medical advice.',
        'The method is borrowed from anxiety treatment. A small hospital trial in anorexia found a modest benefit, with a therapist on hand.',
      ],
      picture: {
        kind: 'supports',
        roof: 'Testing a fear',
        pillars: ['Regular meals', 'Someone with you', 'A small step'],
        alt: 'Testing a fear rests on regular meals, someone with you and a small step.',
      },
      answers: ['How do I face fear foods?', 'What is exposure?'],
    },
    {
      heading: 'Pick a low rung',
      paragraphs: [
        'Think of a few foods that you avoid, or only eat in a binge. Put them in order, from a bit uneasy to unthinkable. You want the one at the bottom.',
        'Imagine Owen, who used to love toast. It now makes him nervous, though far less than a restaurant would. Toast it is.',
      ],
      picture: {
        kind: 'trail',
        marks: ['A bit uneasy', 'Nervous', 'Scared', 'Some day'],
        alt: 'A trail of steps, from a bit uneasy through nervous and scared to some day.',
      },
    },
    {
      heading: 'Say what you think will happen',
      paragraphs: [
        'Owen writes: “If I have toast at breakfast, I won’t be able to stop, and the whole day will be lost.”',
        'He chooses a fear that one day can answer. A worry about weight or shape can’t be tested that way, and checking his body would only keep him fixed on it.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'room',
        motifs: ['notebook', 'window'],
        alt: 'A notebook open by a window.',
      },
    },
    {
      heading: 'Run it fairly',
      paragraphs: [
        'He has the toast as part of a planned breakfast, with his sister there. He doesn’t cut back the night before or make up for it after. If he did, his mind would say, “You only got away with it because of that.”',
        'Then they leave for the shops, and he has his morning snack as usual.',
      ],
      picture: {
        kind: 'chain',
        steps: ['Write the fear', 'Eat it in a meal', 'No making up', 'Look at the result'],
        highlight: 1,
        alt: 'Four steps: write the fear down, eat the food in a meal, do no making up and look at the result.',
      },
    },
    {
      heading: 'Read the result',
      paragraphs: [
        'Owen was anxious all morning. He also stopped when breakfast was over, and had a fairly normal day. The theory says that this mismatch is what teaches. The fear doesn’t have to drop at the time.',
        'He’ll do it again in a café, and then on his own. Had it gone badly, he would keep his next meal and try a smaller step with more support.',
      ],
      picture: {
        kind: 'compare',
        sides: [
          { label: 'Owen expected', phrases: ['Unable to stop', 'A lost day'] },
          { label: 'Owen found', phrases: ['Anxious, and stopped', 'A fairly normal day'] },
        ],
        alt: 'Owen expected not to stop and to lose the day. He was anxious, stopped, and had a fairly normal day.',
      },
    },
  ],
  check: {
    question: 'Owen felt anxious the whole time. Did his test still teach him anything?',
    options: [
      {
        text: 'Yes, because what he feared didn’t happen',
        explanation:
          'Right. He was testing a prediction, and he got his answer while still feeling scared.',
        correct: true,
      },
      {
        text: 'No, it only counts once he feels relaxed',
        explanation:
          'That is a common belief. The learning seems to come from the surprise, and calm can come later.',
      },
      {
        text: 'Only if he eats a bit less at lunch, to be safe',
        explanation:
          'That would muddy the result. The fear could give the smaller lunch all the credit.',
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'step',
    prompt: 'Plan one small test: a mildly feared food, in a planned meal, with support.',
    suggestions: [
      'Add one uneasy food to lunch, with someone beside me',
      'Ask my care team to help me plan a first food test',
    ],
  },
  sources: ['craske-2014', 'steinglass-2014'],
  evidence:
    'A theory from anxiety research, and one small supervised trial. Doing it by yourself has less support.',
};
