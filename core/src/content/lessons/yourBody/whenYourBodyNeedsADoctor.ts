import type { Lesson } from '../../../model/lesson';

export const whenYourBodyNeedsADoctor: Lesson = {
  id: 'L35',
  module: 'Your body',
  order: 35,
  title: 'When your body needs a doctor',
  summary: 'Which signs mean now, which mean today, and which mean soon.',
  freeTier: false,
  cards: [
    {
      heading: 'Read this on a calm day',
      paragraphs: [
        'An app can’t take your pulse or test your blood. Some things need a person who can.',
        'You can be at high risk at any size, while looking well, and even after normal blood tests. So go by the signs on these cards. They can’t cover everything. When you aren’t sure which level fits, choose the more urgent one.',
      ],
      picture: {
        kind: 'layers',
        layers: ['Now: emergency number', 'Today: doctor or nurse', 'Soon: book a visit'],
        alt: 'Three levels of care: the emergency number now, a doctor or nurse today, and a visit soon.',
      },
    },
    {
      heading: 'Call your emergency number now',
      paragraphs: [
        'Call if you faint, have a seizure, are newly confused or are hard to wake. Call for chest pain, trouble breathing, or a racing, uneven or very slow heartbeat.',
        'Call for blood in vomit, or vomit like coffee grounds. Call for black or bloody stools, or a very painful or hard, swollen belly.',
        'Call if you are too weak to stand, can’t drink, are barely passing urine, or are very cold and drowsy. Call after any overdose, or if you plan to end your life or can’t stay safe.',
        'Don’t drive. Get someone to stay with you. Tell the crew about your eating and anything you’ve taken.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'night',
        motifs: ['phone', 'lighthouse'],
        alt: 'A phone, with a lighthouse shining behind it.',
      },
      offersHelp: true,
    },
    {
      heading: 'Get seen today',
      paragraphs: [
        'Ring a doctor or nurse line for dizziness on standing, new swelling, fast weight loss or purging more and more. Ring if you nearly faint or have cramps, tingling or new weakness. After purging, those are an emergency.',
        'Ring too if you restrict or purge and are pregnant, under 18, or have heart or kidney disease. For self-harm or thoughts of suicide, call a crisis line now as well.',
        'If you can’t reach anyone, go to the emergency department.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'day',
        motifs: ['phone', 'clock'],
        alt: 'A phone and a clock in daylight.',
      },
      offersHelp: true,
    },
    {
      heading: 'If you have barely been eating',
      paragraphs: [
        'No food for about a day, or very little for two, needs medical advice today. If it has gone on for more than four days, go to hospital today.',
        'Eating a lot very suddenly after that can cause dangerous shifts in the body’s fluids and salts. Doctors can make it safer. Don’t stop eating while you wait. If you get breathless, confused or very weak in the days after eating again, or your heart races, it is an emergency.',
      ],
      picture: {
        kind: 'chain',
        steps: ['Very little food', 'Get advice today', 'Eat with support'],
        highlight: 1,
        alt: 'After very little food, get advice today and eat with support.',
      },
      offersHelp: true,
      answers: ['What is refeeding syndrome?'],
    },
    {
      heading: 'If you have diabetes',
      paragraphs: [
        'Skipping or cutting insulin is dangerous, even when you feel fine. Tell your diabetes team today. Others struggle with this too, so you won’t be the first.',
        'Missed insulin with vomiting, belly pain, fast or deep breathing, drowsiness or high ketones is an emergency. So is a low blood sugar that is severe or won’t come up.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'dawn',
        motifs: ['phone', 'door'],
        alt: 'A phone beside a door in the morning.',
      },
      offersHelp: true,
      answers: ['Why is skipping insulin dangerous?'],
    },
    {
      heading: 'And the rest',
      paragraphs: [
        'Book a visit soon for any ongoing bingeing, purging or restricting. Mention missed periods, tooth damage or gut trouble that won’t settle. Go as well if a few weeks of self-help have changed nothing.',
        'You may hear a voice saying that you’re making a fuss. Let the doctor be the judge of that.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'day',
        motifs: ['house', 'signpost'],
        alt: 'A signpost pointing the way to a building.',
      },
    },
  ],
  check: {
    question:
      'You fainted a few minutes ago, but feel all right now. Your blood tests last month were normal. What should you do?',
    options: [
      {
        text: 'Call your emergency number',
        explanation:
          'Yes. With an eating problem, fainting needs checking at once, even if you feel better.',
        correct: true,
      },
      {
        text: 'Rest, and mention it at your next visit',
        explanation:
          'Feeling better is reassuring, but it can’t show why you fainted. Please call now.',
      },
      {
        text: 'Nothing, since the tests were fine',
        explanation:
          'It is natural to lean on good results. People can be at high risk with normal tests, so call.',
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'person',
    prompt: 'Save a medical contact now, so you won’t have to search when you feel unwell.',
    suggestions: ['My doctor', 'My nurse line', 'My diabetes team'],
  },
  sources: ['meed-2022', 'ponzo-2020', 'goebel-fabbri-2011', 'nitsch-2021'],
  evidence:
    'Based on guidance for clinicians, medical reviews and general emergency advice. Sorting the signs into now and today is our own cautious reading.',
};
