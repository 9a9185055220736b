import type { Lesson } from '../../../model/lesson';

export const afterEating: Lesson = {
  id: 'L20',
  module: 'Meeting an urge',
  order: 20,
  title: 'After eating',
  summary: 'Getting through the time after a meal without undoing it.',
  freeTier: false,
  cards: [
    {
      heading: 'The part nobody sees',
      paragraphs: [
        'For other people, the meal is over. They are stacking plates and talking about the weekend. For you, the hard part may just be starting.',
        'You feel full, and within a second the feeling has a story attached. “That was too much. I have to fix it.” The urge might be to purge, or to exercise, or to cross out the next meal.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'dusk',
        motifs: ['window', 'armchair'],
        alt: 'An armchair by a window in the evening.',
      },
    },
    {
      heading: 'Take it apart',
      paragraphs: [
        'After a meal, three things can get stuck together. One is a sensation. One is a thought about it. The last is an urge to act.',
        'You can have all three and leave the meal alone. Feeling full is uncomfortable, and it is no measure of whether you did something wrong. You don’t need to study the feeling, either. Let it be in the background, like a neighbour’s music.',
      ],
      picture: {
        kind: 'layers',
        layers: ['Sensation: “I feel full”', 'Thought: “Too much”', 'Urge: “Undo it”'],
        alt: 'Three layers pulled apart: the sensation of fullness, the thought “too much” and the urge to undo it.',
      },
      answers: [
        'Why do I want to purge after eating?',
        'Why do I feel guilty after eating?',
        'Why does feeling full make me panic?',
        'Why do I hate feeling full?',
        'Why do I get the urge to purge after dinner?',
      ],
    },
    {
      heading: 'Have somewhere to be',
      paragraphs: [
        'Make the plan before you eat. Imagine Gwen, who is forty and has purged after dinner for years. She now sets out a card game before she cooks. When the meal ends, she goes straight to the front room with her son. The dishes wait, because the kitchen is on the way to the stairs.',
        'She wears something loose. She loses at cards, because half her mind is elsewhere. She stays anyway.',
      ],
      picture: {
        kind: 'chain',
        steps: ['Set it up first', 'Eat', 'Go to your spot', 'Stay in company'],
        highlight: 2,
        alt: 'Set things up first, eat, go straight to your chosen spot and stay in company.',
      },
    },
    {
      heading: 'How long does it last?',
      paragraphs: [
        'An urge has no set length. It may ease, come back and ease again. If it is still strong when one activity ends, start another. Then have your next meal or snack as planned.',
        'This can be learned. In a small trial, women with bulimia were taught skills for handling strong feelings. They binged and purged less than those still waiting for treatment.',
        'Severe pain is different from fullness. If you have that, or a hard, swollen belly, call your emergency number.',
      ],
      picture: {
        kind: 'wave',
        shape: 'returns',
        labels: ['Meal ends', 'It eases', 'A smaller wave'],
        alt: 'A wave rises when the meal ends and eases, and a smaller wave follows.',
      },
      offersHelp: true,
      answers: ['How long does an urge last?', 'When will the urge to purge pass?'],
    },
  ],
  check: {
    question: 'When is the best time to decide what you’ll do after dinner?',
    options: [
      {
        text: 'Once you know how full you feel',
        explanation:
          'That seems practical. By then, though, the urge is helping to make the decision.',
      },
      {
        text: 'Only if an urge turns up',
        explanation:
          'You could, and it might still help. A plan that is already set up asks much less of you.',
      },
      {
        text: 'Before you start eating',
        explanation: 'Yes. Then all you have to do afterwards is walk to the spot you chose.',
        correct: true,
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'activity',
    prompt: 'Where will you sit after eating, and what will you do there?',
    suggestions: [
      'After meals: the sofa, a blanket and one episode',
      'After meals: a game with someone at home',
      'After meals: sit by the window and ring a friend',
    ],
  },
  sources: ['safer-2001', 'fairburn-2008', 'meed-2022'],
  evidence:
    'One small trial of a full therapy in women with bulimia, and a treatment manual. The tips here were not tested on their own.',
};
