import type { Lesson } from '../../../model/lesson';

export const aCycleNotAFlaw: Lesson = {
  id: 'L01',
  module: 'First steps',
  order: 1,
  title: 'A cycle, not a flaw',
  summary: 'Why it keeps happening, even when you badly want it to stop.',
  freeTier: true,
  cards: [
    {
      heading: '“Why do I keep doing this?”',
      paragraphs: [
        'You may have asked yourself at night why this keeps happening, and given a cruel answer. Weak. Broken. No willpower.',
        'Here is a more useful way to see it. Eating problems tend to run in loops, where each step sets up the next. Nobody chooses one, and trying harder inside a loop can just make it spin faster.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'night',
        motifs: ['window', 'moon'],
        alt: 'A lit window under the moon.',
      },
      answers: [
        'Why do I keep doing this?',
        'Why can’t I stop?',
        'Why do I keep bingeing?',
        'Why can’t I stop bingeing?',
        'Why can’t I stop purging?',
        'Is it my fault?',
        'Why do I have no willpower?',
        'Am I weak or broken?',
        'What is wrong with me?',
        'Why do I feel out of control around food?',
        'Why can’t I eat like a normal person?',
      ],
    },
    {
      heading: 'One way round',
      paragraphs: [
        'Imagine Dan, who wakes up sorry about last night and decides to skip lunch. By evening he is very hungry, and work has gone badly. He binges. In bed he promises to be stricter tomorrow.',
        'That promise feels like the way out. It is also the first step of tomorrow’s binge. Studies of daily life find that mood tends to be low before a binge, and can be lower still after it.',
      ],
      picture: {
        kind: 'loop',
        links: ['Strict promise', 'Hunger and stress', 'Binge', 'Shame'],
        alt: 'A loop: a strict promise leads to hunger and stress, then a binge, then shame, then another promise.',
      },
      answers: [
        'What is the binge and restrict cycle?',
        'Why do I binge?',
        'What causes bingeing?',
        'Why do I binge after dieting?',
        'Why do I feel worse after a binge?',
      ],
    },
    {
      heading: 'Two more ways round',
      paragraphs: [
        'Imagine Priya, who panics after dinner and purges. She never gets to find out that she could have lived through the panic. The next meal scares her more.',
        'Or Alex, who eats less when life feels out of hand. Each meal avoided makes the next seem like a bigger step, and the rules get tighter.',
        'Many people move between these patterns. A leading therapy for eating disorders sees much the same loop beneath all of them.',
      ],
      picture: {
        kind: 'loop',
        links: ['Fear of eating', 'Avoid or undo it', 'Fear goes untested'],
        alt: 'A loop: fear of eating leads to avoiding or undoing it, so the fear goes untested and comes back.',
      },
      answers: [
        'Why do I purge?',
        'Why do I restrict?',
        'Why do I switch between restricting and purging?',
      ],
    },
    {
      heading: 'You only need one link',
      paragraphs: [
        'A loop needs all of its links to keep turning. So you can start wherever it looks loosest, and leave the rest for later.',
        'For Dan, that might be eating lunch after a hard night. Priya could sit with her flatmate after dinner. Alex could have one snack while still feeling unsure about it.',
        'Tap a link in the picture to see how it might open. Which would be least hard for you this week?',
      ],
      picture: {
        kind: 'breakable-loop',
        links: [
          { label: 'Strict rule', line: 'Eat the next meal, whatever happened at the last one.' },
          {
            label: 'Pressure builds',
            line: 'Notice it early. Have food if it is due, and tell someone it is a hard day.',
          },
          {
            label: 'Urge',
            line: 'Open an urge tool. If the urge is to restrict, let it help you start eating.',
          },
          { label: 'Shame', line: 'Say “that was the loop” and make no new rules tonight.' },
        ],
        alt: 'A loop of strict rule, pressure, urge and shame. It can be opened at any of the four.',
      },
    },
  ],
  check: {
    question:
      'After a binge, Dan plans to be extra strict the next day. What is that plan likely to do?',
    options: [
      {
        text: 'Balance things out',
        explanation:
          'It really can feel that way. But eating less brings back the hunger that helped to start the binge.',
      },
      {
        text: 'Set up the same loop again',
        explanation:
          'Yes. The strict plan is one of the links. An ordinary breakfast would loosen it.',
        correct: true,
      },
      {
        text: 'Work, as long as he tries hard enough this time',
        explanation:
          'Most people have hoped so. Dan is already trying very hard, and the effort is going into a step that feeds the loop.',
      },
    ],
  },
  practice: {
    kind: 'reflection',
    prompt:
      'Sketch your own loop in a few words. What comes before, what do you do, and what follows?',
  },
  sources: ['fairburn-2003', 'haedt-matt-2011'],
  evidence:
    'The loop is the theory behind CBT-E, a therapy for eating disorders. The link with low mood comes from many studies of bingeing in daily life.',
};
