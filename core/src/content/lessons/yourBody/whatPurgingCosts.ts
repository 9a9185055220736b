import type { Lesson } from '../../../model/lesson';

export const whatPurgingCosts: Lesson = {
  id: 'L31',
  module: 'Your body',
  order: 31,
  title: 'What purging costs',
  summary: 'The medical facts, said once and calmly, and what to do with them.',
  freeTier: false,
  cards: [
    {
      heading: 'No telling-off here',
      paragraphs: [
        'If you purge, you may already be frightened, and you have probably been hard on yourself. This lesson gives the main facts, and a doctor can tell you how they apply to you. It has no details of methods.',
        'Read it when you feel fairly steady. You can stop at any card and come back.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'room',
        motifs: ['armchair', 'lantern'],
        alt: 'An armchair and a lantern in a calm room.',
      },
    },
    {
      heading: 'The part you can’t see',
      paragraphs: [
        'Your heart relies on salts in your blood to keep its rhythm. One of them is potassium. Purging can lower it, and that can upset the heartbeat in dangerous ways.',
        'This can happen at any size. Most of the people it affects are not underweight, and you can be at risk while you look and feel well. Some of the harm from purging heals once it stops, and some may not. That is a reason to get checked soon.',
      ],
      picture: {
        kind: 'chain',
        steps: ['Purging', 'Potassium can fall', 'Heart rhythm at risk'],
        highlight: 2,
        alt: 'Purging can make potassium fall, which puts the rhythm of the heart at risk.',
      },
      answers: [
        'Why is purging dangerous?',
        'What does purging do to my body?',
        'Is purging bad for my heart?',
        'Why does potassium matter?',
      ],
    },
    {
      heading: 'It doesn’t keep its promise',
      paragraphs: [
        'Purging offers to cancel what you ate. It does not undo eating, and no form of it is safe. In one very small lab study, laxatives made barely any difference to the energy the body took in from food.',
        'The promise does harm of its own. Say you feel a binge starting and think, “I can fix it afterwards.” Now there is less reason to stop. Later you are drained and ashamed, and the next urge finds you that way.',
      ],
      picture: {
        kind: 'loop',
        links: ['“I can undo it”', 'Binge or panic', 'Purge', 'Drained, ashamed'],
        alt: 'A loop: the belief that eating can be undone, then a binge or panic, a purge, and feeling drained and ashamed.',
      },
      answers: [
        'Does purging work?',
        'Does purging undo a binge?',
        'Do laxatives work?',
        'Why does purging lead to bingeing?',
      ],
    },
    {
      heading: 'If you swell up when you stop',
      paragraphs: [
        'Some people get swelling after they stop purging. It can be very scary, and it can feel like a reason to go back.',
        'It is a known effect, and it needs checking. Tell a doctor the same day. If you purge often, ask for their support as you stop, so that you aren’t handling this alone.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'dawn',
        motifs: ['bridge', 'cloud'],
        alt: 'A bridge under a clearing sky.',
      },
      answers: ['Why am I swollen after stopping purging?'],
    },
    {
      heading: 'What to do, and when',
      paragraphs: [
        'If you purge at all, book a health check. You could say, “I’ve been purging. Could you check my blood and my heart?”',
        'Get seen today if it is frequent or getting worse. If you have been purging and get muscle cramps, tingling or new weakness, or nearly faint, treat it as an emergency.',
        'Call your emergency number for fainting, chest pain, or a racing, uneven or very slow heartbeat. Call for severe neck pain after vomiting, blood in vomit, or black or bloody stools. Call if you have taken a large amount of any pills or laxatives.',
      ],
      picture: {
        kind: 'tiles',
        tiles: [
          { label: 'Book soon', line: 'Any purging, even now and then.' },
          { label: 'Today', line: 'Purging often or more and more, or new swelling.' },
          {
            label: 'Emergency',
            line: 'Fainting, chest pain, an odd heartbeat, cramps, weakness, blood, or any overdose.',
          },
        ],
        alt: 'Three levels of care to tap: book soon, today and emergency.',
      },
      offersHelp: true,
    },
  ],
  check: {
    question:
      'Someone purges most weeks, feels fine and is not underweight. Do they need a health check?',
    options: [
      {
        text: 'Yes, because the risk can be hidden at any size',
        explanation: 'Yes. Feeling fine can’t rule out a problem, and a doctor can look for one.',
        correct: true,
      },
      {
        text: 'Only if they begin to feel unwell',
        explanation:
          'That would make sense for many things. Here, the heart can be at risk while someone feels fine.',
      },
      {
        text: 'Not until they have managed to stop',
        explanation:
          'Many people want to fix it first. A doctor can help with the stopping, so there is no need to wait.',
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'step',
    prompt: 'Write down how you will ask for a health check. Mention any swelling.',
    suggestions: [
      'Ring the doctor and say: “I’ve been purging and I need a check-up”',
      'Ask someone to sit with me while I book a health check',
    ],
  },
  sources: ['nitsch-2021', 'laxative-study', 'meed-2022', 'fairburn-2003'],
  evidence:
    'The medical risks are well known and come from a clinical review. The laxative finding is from just seven people, and the cycle is therapy theory.',
};
