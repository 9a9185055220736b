import type { Lesson } from '../../../model/lesson';

export const yourEarlyWarningPlan: Lesson = {
  id: 'L39',
  module: 'Keeping going',
  order: 39,
  title: 'Your early-warning plan',
  summary: 'Decide now what you will do if things begin to slide.',
  freeTier: false,
  cards: [
    {
      heading: 'Written in dry weather',
      paragraphs: [
        'People who live by a river know which step the water reaches first. They know where the sandbags are and who to ring. Having a plan doesn’t mean they expect to flood.',
        'Preparing for risky times is a core part of relapse prevention, which grew out of alcohol treatment. Your plan needs four short answers. You can think of them as you read.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'shore',
        motifs: ['house', 'cloud'],
        alt: 'A house by the water, with a cloud far off.',
      },
      answers: ['How do I prevent a relapse?'],
    },
    {
      heading: 'When does your river rise?',
      paragraphs: [
        'Look at the next few months. Are there exams, a wedding, a move, or a date that always hurts? Illness can upset your eating rhythm. So can good things, like a new job or falling in love.',
        'Pick the one you would least like to think about.',
      ],
      picture: {
        kind: 'trail',
        marks: ['Now', 'A busy month', 'A hard date', 'Afterwards'],
        dipAt: 2,
        alt: 'A trail through the months ahead, with a dip at a hard date.',
      },
    },
    {
      heading: 'What gets wet first?',
      paragraphs: [
        'The first signs are usually small, and come with good excuses. Imagine Ade, two years into recovery. He drops his afternoon snack, because he’s busy. He starts reading labels again, just out of interest. He tells his husband he’s fine in a certain bright voice.',
        'Choose two or three signs of your own that you could not argue with.',
      ],
      picture: {
        kind: 'spotlight',
        lit: 'A dropped snack',
        dim: ['“Just busy”', '“Just curious”', '“I’m fine”'],
        alt: 'A lamp picks out a dropped snack from among the excuses around it.',
      },
    },
    {
      heading: 'What will you do?',
      paragraphs: [
        'Go back to whatever helped first. That might be regular eating, with the times written down.',
        'Put it as an if and a then, since plans in that form are more often carried out. Ade’s is: “If I miss my snack three days running, then I’ll set my alarms again and tell Chris that night.”',
      ],
      picture: {
        kind: 'chain',
        steps: ['I see my sign', 'Back to eating times', 'Tell my person', 'Book the doctor'],
        highlight: 1,
        alt: 'A plan in four steps: see the sign, go back to eating times, tell your person and book the doctor.',
      },
    },
    {
      heading: 'Who will you tell?',
      paragraphs: [
        'When things slide, the wish to keep it quiet often comes too. So share the plan now, while you are on your own side. Tell your person what they might notice, and what you’d like them to say.',
        'Set a point for more help as well, such as two weeks with no change. Signs of physical danger never wait for that.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'night',
        motifs: ['lighthouse', 'boat'],
        alt: 'A lighthouse and a boat within sight of each other.',
      },
    },
  ],
  check: {
    question:
      'You notice two of your early signs, but things are nowhere near as bad as they once were. What now?',
    options: [
      {
        text: 'Keep an eye on it, and act if it gets serious',
        explanation:
          'It feels sensible not to overreact. But the steps are small and harmless, and they are easier now.',
      },
      {
        text: 'Start the plan today',
        explanation: 'Yes. This is the very stage it was written for.',
        correct: true,
      },
      {
        text: 'Accept that a relapse is on its way',
        explanation:
          'Signs can be frightening to see. They are a prompt to act, and nothing is settled yet.',
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'step',
    prompt: 'Put your sign, your step and your person into one line.',
    suggestions: [
      'If I start dropping snacks, then I’ll set alarms and tell someone',
      'If I start hiding things again, then I’ll book the doctor that week',
    ],
  },
  sources: ['larimer-1999', 'gollwitzer-2006'],
  evidence:
    'Borrowed from alcohol treatment and from research on everyday goals. Neither source tested it in eating disorders.',
};
