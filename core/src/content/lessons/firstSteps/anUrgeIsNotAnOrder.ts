import type { Lesson } from '../../../model/lesson';

export const anUrgeIsNotAnOrder: Lesson = {
  id: 'L03',
  module: 'First steps',
  order: 3,
  title: 'An urge is not an order',
  summary: 'You can feel a strong pull and still do something else.',
  freeTier: true,
  cards: [
    {
      heading: 'It speaks in commands',
      paragraphs: [
        'Do it now. You won’t cope unless you do. You’ll give in anyway, so get it over with.',
        'An urge can be so loud that feeling it and acting on it seem like one event. They are two, with a small space between them. At first you may only spot that space afterwards. That is a start.',
      ],
      picture: {
        kind: 'chain',
        steps: ['Something happens', 'The urge', 'A small space', 'What you do'],
        highlight: 2,
        alt: 'Four steps: something happens, the urge comes, there is a small space, and then you act.',
      },
    },
    {
      heading: 'It doesn’t have to go away first',
      paragraphs: [
        'In one study, smokers were taught to watch their urges like waves. Their urges were no weaker than other people’s. Even so, they smoked less.',
        'That was a short study about smoking, so we borrow the idea with care. It suggests that you can change what you do while the pull is still there. Urges rise and fall, and can come back.',
      ],
      picture: {
        kind: 'wave',
        shape: 'returns',
        labels: ['It builds', 'It eases', 'It may return'],
        alt: 'A wave builds and eases, and a smaller one follows it.',
      },
      answers: ['Why won’t the urge go away?', 'Do urges pass?', 'Do I have to act on an urge?'],
    },
    {
      heading: 'Your move depends on the urge',
      paragraphs: [
        'Say you want to binge. First ask if you are hungry or food is due. If so, eat a meal or snack. If you are fed, pause and let a tool keep you company.',
        'Say you want to purge. Stay away from the usual place, get near someone if you can, and keep your next meal.',
        'Say you want to skip dinner. Here, waiting is just what the urge wants. Your move is to begin eating, with the fear still there. Hunger is never something to ride out.',
      ],
      picture: {
        kind: 'tiles',
        tiles: [
          {
            label: 'Urge to binge',
            line: 'Hungry, or food is due? Eat. Already fed? Pause and use a tool.',
          },
          {
            label: 'Urge to purge',
            line: 'Go where there is company, and give your hands something to do.',
          },
          {
            label: 'Urge to restrict',
            line: 'Sit down and start the meal. The worry can come too.',
          },
        ],
        alt: 'Three tiles, for urges to binge, purge and restrict. Each shows a first move.',
      },
    },
    {
      heading: 'When it is more than an urge',
      paragraphs: [
        'Call your emergency number now if you faint, have chest pain or struggle to breathe. Do the same for a racing, uneven or very slow heartbeat, a seizure or new confusion.',
        'Call too for blood in vomit, black or bloody stools, severe belly pain, or being too weak to stand. Any overdose is an emergency, even if you feel fine. So is feeling that you might end your life or can’t stay safe.',
        '“Get help now” has the numbers and more signs. It is always free. Have a look while things are calm.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'night',
        motifs: ['lighthouse', 'phone'],
        alt: 'A lighthouse shining at night, with a phone beside it.',
      },
      offersHelp: true,
    },
  ],
  check: {
    question:
      'It is lunchtime and you have a strong urge to skip the meal. What does acting differently look like?',
    options: [
      {
        text: 'Starting lunch while the urge is still there',
        explanation:
          'Yes. With an urge to restrict, eating is the new response. You can do it before you feel ready.',
        correct: true,
      },
      {
        text: 'Keeping busy until the urge fades',
        explanation:
          'That can help with an urge to purge. Here it would delay the meal, which is what the urge was asking for.',
      },
      {
        text: 'Breathing slowly until you feel calm enough to eat',
        explanation:
          'A couple of minutes can lead you into a meal. Calm may not come, though, and lunch still needs to happen.',
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'step',
    prompt:
      'Write the first thing you will do when an urge comes. It will be in your plan when you need it.',
    suggestions: [
      'Ask myself if food is due, and eat if it is',
      'Go and sit where other people are',
      'Take the first bite, even while I feel scared',
    ],
  },
  sources: ['bowen-2009', 'larimer-1999', 'meed-2022'],
  evidence:
    'The idea comes from work on smoking and alcohol. We found no trial of it alone in eating disorders. The warning signs draw on medical guidance and general emergency advice.',
};
