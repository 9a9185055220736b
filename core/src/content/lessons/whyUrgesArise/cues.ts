import type { Lesson } from '../../../model/lesson';

export const cues: Lesson = {
  id: 'L11',
  module: 'Why urges arise',
  order: 11,
  title: 'Cues',
  summary: 'How a place, a time or a mood learns to set off an urge.',
  freeTier: false,
  cards: [
    {
      heading: 'The click of the front door',
      paragraphs: [
        'Imagine Theo. He is fine all evening, until his partner leaves for a night shift. The door clicks shut, and before the footsteps have faded he wants to binge.',
        'A door can’t make anyone want food. But this one has shut just before a great many binges, and Theo’s brain has noticed. It now treats the click as an announcement.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'dusk',
        motifs: ['door', 'moon'],
        alt: 'A closed front door at dusk.',
      },
    },
    {
      heading: 'Learned by keeping company',
      paragraphs: [
        'Anything that often comes just before eating can become a cue. Research on cravings finds that cues pick up this power easily. It is ordinary learning, the same sort that brings a cat running at the sound of a cupboard.',
        'Each time the cue is followed by the behaviour, the link gets more practice. That is a habit loop. It helps explain why an urge can seem to come out of nowhere on a perfectly good day.',
      ],
      picture: {
        kind: 'loop',
        links: ['Cue', 'Urge', 'Behaviour', 'Link grows'],
        alt: 'A habit loop: a cue brings an urge, then the behaviour, and the link with the cue grows.',
      },
      answers: [
        'What is a habit loop?',
        'What is a cue or trigger?',
        'Why do urges happen?',
        'Where do urges come from?',
        'Why do I get urges?',
        'Why do urges come out of nowhere?',
        'Why do I binge at night?',
        'Why are urges worse at night?',
        'Why do I binge when I’m not hungry?',
        'Why do I binge when alone or bored?',
        'Why do I eat when bored?',
        'Why does it happen at night?',
        'Why do I binge at weekends?',
        'How do habits form?',
      ],
    },
    {
      heading: 'Where to look for yours',
      paragraphs: [
        'Think back to your last few urges and rewind each by a minute. Where were you standing? What time was it? What had just ended?',
        'The research is mostly about urges to eat, but you can ask the same of any urge. Clearing the plates might come just before the urge to purge. The canteen queue might bring the thought “I’ll leave it today.”',
        'Rule out hunger first. Wanting food hours after a meal needs no other explanation.',
      ],
      picture: {
        kind: 'tiles',
        tiles: [
          { label: 'A place', line: 'The car, one end of the sofa, a certain shop.' },
          { label: 'A time', line: 'Late at night, after school, Sunday afternoon.' },
          { label: 'A mood', line: 'Bored or lonely. Even relieved.' },
          { label: 'An ending', line: 'The children are asleep. The laptop shuts.' },
        ],
        alt: 'Four kinds of cue to explore: a place, a time, a mood and an ending.',
      },
      answers: ['How do I find my triggers?'],
    },
    {
      heading: 'Slow to fade',
      paragraphs: [
        'Cues lose their power more slowly than they gain it. Still, studies find that meeting a cue without the usual ending can bring craving down.',
        'So Theo has dinner, hears the door, and rings his brother. The urge comes anyway. It comes the next night too. He has stopped taking that as bad news, since he expects it now. “There’s the door,” he thinks, and reaches for the phone.',
      ],
      picture: {
        kind: 'curves',
        across: 'Many evenings',
        curves: [
          { label: 'Same old ending', shape: 'level' },
          { label: 'A new ending', shape: 'falls' },
        ],
        alt: 'A sketch of a cue’s pull over many evenings. It stays level with the old ending and slowly falls with a new one.',
      },
    },
  ],
  check: {
    question:
      'You have eaten well and had a nice day. At ten at night, the usual urge arrives. What is a likely reason?',
    options: [
      {
        text: 'That time of night has become a cue',
        explanation: 'Yes. A learned cue can work even when nothing is wrong.',
        correct: true,
      },
      {
        text: 'Deep down, you must be upset about something',
        explanation:
          'Feelings can play a part, so it is fair to check. A cue can also work all by itself.',
      },
      {
        text: 'Regular eating isn’t working for you',
        explanation:
          'It is doing its job, which is to take hunger out of the picture. Cues fade on their own slower schedule.',
      },
    ],
  },
  practice: {
    kind: 'reflection',
    prompt:
      'List three things that often come just before an urge. Try for a place, a time and a mood.',
  },
  sources: ['van-den-akker-2018'],
  evidence:
    'A review of research on learned food cravings. Less is known about cues for purging or restricting.',
};
