import type { Lesson } from '../../../model/lesson';

export const recoveryHasALongHorizon: Lesson = {
  id: 'L40',
  module: 'Keeping going',
  order: 40,
  title: 'Recovery has a long horizon',
  summary: 'Many people recover, and some of them do so after many years.',
  freeTier: false,
  cards: [
    {
      heading: '“Is it too late for me?”',
      paragraphs: [
        'Perhaps you have lived with this for ten years, or thirty. Perhaps you’ve had treatment before, and it came back. You may have reached the last lesson and still be having urges most days.',
        'It is fair to want an honest answer about your chances.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'dusk',
        motifs: ['boat', 'cloud'],
        alt: 'A small boat under a wide evening sky.',
      },
    },
    {
      heading: 'Twenty-two years',
      paragraphs: [
        'One study kept in touch with women who had sought help for anorexia or bulimia. After twenty-two years, about two thirds had recovered.',
        'Those with bulimia tended to get better sooner. With anorexia, many who had been unwell for years went on to recover later. Had you met them partway, they might have told you it would never happen.',
      ],
      picture: {
        kind: 'curves',
        across: 'Over many years',
        curves: [
          { label: 'Sooner for some', shape: 'settles' },
          { label: 'Later for others', shape: 'settles-slowly' },
        ],
        alt: 'Two lines of recovery over many years. One rises sooner, and the other gets there later.',
      },
      answers: [
        'Will I ever recover?',
        'Do people recover?',
        'Is recovery possible?',
        'Is it too late for me?',
        'Will I ever get better?',
        'How long does recovery take?',
      ],
    },
    {
      heading: 'What that can’t tell you',
      paragraphs: [
        'Not everyone in the study recovered. It followed only women, and it can’t predict one person’s life.',
        'Nor does it mean you must wait decades. In a trial of CBT, about half the people were doing well when checked a year or so after therapy. That trial left out people who were very underweight. If you haven’t had proper help yet, or not for a while, it is worth asking again.',
      ],
      picture: {
        kind: 'trail',
        marks: ['Asked for help', 'Better', 'A hard year', 'Asked again', 'More room to live'],
        dipAt: 2,
        alt: 'A long trail passes asking for help, getting better, a hard year and asking again, and reaches more room to live.',
      },
    },
    {
      heading: 'You may miss it happening',
      paragraphs: [
        'Change can be hard to see, because so much of it is things not taking place. Imagine getting home from a meal out and finding that what you remember is the conversation. Or having a rotten day, and noticing only later that food never came into it.',
        'Have you had even a minute like that? It is worth writing down.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'dawn',
        motifs: ['tree', 'sprout'],
        alt: 'A grown tree and a seedling at sunrise.',
      },
    },
    {
      heading: 'A letter to leave behind',
      paragraphs: [
        'There will be another hard day, and on it you may not be able to recall any of this. So write a line or two for the person who has to live it. You know them better than we do. You know what they will be telling themselves, and what they’ll need to hear.',
        'Then close the app, and see when your next meal is.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'shore',
        motifs: ['envelope', 'sun', 'lighthouse'],
        alt: 'An envelope on the shore, with the sun rising past a lighthouse.',
      },
    },
  ],
  check: {
    question: 'Someone has been unwell for many years. What does the long study suggest?',
    options: [
      {
        text: 'Their chance has most likely passed',
        explanation: 'It is a painful thing to fear. In the study, a lot of recovery came late.',
      },
      {
        text: 'They are sure to recover if they wait',
        explanation:
          'We wish we could say so. Not everyone did, and it is worth seeking help along the way.',
      },
      {
        text: 'Recovery is still possible',
        explanation: 'Yes. Many women in the study recovered after a long time unwell.',
        correct: true,
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'reason',
    prompt: 'Write to yourself for a hard day. It will be waiting in your plan.',
    suggestions: [
      'It isn’t too late for you. Have the next meal and tell someone.',
      'You have felt this way before, and better days still came',
      'Today is one day in a long story',
    ],
  },
  sources: ['eddy-2017', 'fairburn-2009'],
  evidence:
    'One long study of women who sought treatment, and one randomised trial. They describe groups and can’t forecast for one person.',
};
