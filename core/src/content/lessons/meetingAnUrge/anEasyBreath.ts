import type { Lesson } from '../../../model/lesson';

export const anEasyBreath: Lesson = {
  id: 'L17',
  module: 'Meeting an urge',
  order: 17,
  title: 'An easy breath',
  summary: 'Gentle breathing may take the edge off, and there is no perfect way to do it.',
  freeTier: false,
  cards: [
    {
      heading: 'An honest sales pitch',
      paragraphs: [
        'You may have been told that the right breath will switch off panic. Here is what the trials found.',
        'Across a number of them, breathing exercises brought stress down by a modest amount. Then a large trial compared slow breathing with breathing at an ordinary pace. The slow kind did no better. None of this research was about eating urges.',
        'So there seems to be no magic rhythm, and any gentle pace will do. Some people find it steadying to sit and follow something simple. You might be one of them.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'dusk',
        motifs: ['leaf', 'cloud'],
        alt: 'A leaf drifting under an evening cloud.',
      },
      answers: ['Why does breathing help?', 'Does slow breathing work?'],
    },
    {
      heading: 'Smaller than you think',
      paragraphs: [
        'Sit down and lean back. Breathe in gently, for about four seconds. Let it out for about six, as if cooling a cup of tea. If that feels like a stretch, shorten both a little.',
        'There is no holding, and no need to fill your lungs. Someone sitting next to you might not even notice.',
        'Say you’re at the table with dinner in front of you and your shoulders up by your ears. Two minutes of this can lead you to the first bite. Then begin, whether or not you feel calmer.',
        'You will lose count, and that’s fine. Pick it up at the next breath out. It is worth trying once on a quiet day, so that it feels familiar on a loud one.',
      ],
      picture: {
        kind: 'loop',
        links: ['In, gently', 'Out, slowly', 'Shoulders drop'],
        alt: 'A gentle loop: breathe in, breathe out slowly and let your shoulders drop.',
      },
    },
    {
      heading: 'If breathing makes it worse',
      paragraphs: [
        'For some people, noticing the breath or the belly is upsetting. Stop if you feel dizzy, tingly or more panicky.',
        'Turn your attention outward, with your eyes open. Find three blue things. Press your feet into the floor. Listen for the furthest sound you can hear. This is called grounding, and you can always choose it instead.',
        'Breathing is never the answer to chest pain, a racing or uneven heartbeat, fainting or fighting for breath. Those need your emergency number.',
      ],
      picture: {
        kind: 'tiles',
        tiles: [
          { label: 'Look', line: 'Pick a colour and find it in three places.' },
          { label: 'Touch', line: 'Feel the seam of your sleeve, or the edge of the chair.' },
          { label: 'Listen', line: 'Find the nearest sound, then the furthest.' },
        ],
        alt: 'Three ways of grounding to try: look, touch and listen.',
      },
      offersHelp: true,
      answers: ['Why does breathing make me panic?', 'What is grounding?'],
    },
  ],
  check: {
    question: 'You try slow breathing and start to feel more panicky. What now?',
    options: [
      {
        text: 'Take much deeper breaths',
        explanation:
          'That is common advice, but forcing the breath can make you light-headed. Gentle is enough.',
      },
      {
        text: 'Keep going until the timer ends',
        explanation:
          'You never owe the timer anything. A tool that makes things worse can be put down.',
      },
      {
        text: 'Stop, and look around the room',
        explanation:
          'Yes. Let your breath look after itself, and try grounding with your eyes open.',
        correct: true,
      },
    ],
  },
  practice: {
    kind: 'tool',
    toolId: 'paced-breathing',
    prompt:
      'Try two minutes at a pace that feels easy. If you don’t like it, stop and find three blue things.',
  },
  sources: ['fincham-2023a', 'fincham-2023b'],
  evidence:
    'Trials show a modest effect on stress, and one found no gain from a slow pace. They were not about eating urges.',
};
