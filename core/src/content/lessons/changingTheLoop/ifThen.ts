import type { Lesson } from '../../../model/lesson';

export const ifThen: Lesson = {
  id: 'L27',
  module: 'Changing the loop',
  order: 27,
  title: 'If, then',
  summary: 'One sentence, written ahead of time, can do your deciding for you.',
  freeTier: false,
  cards: [
    {
      heading: 'Good intentions have no address',
      paragraphs: [
        '“I’ll reach out more.” “I’ll handle evenings better.” You mean it. But neither says when, or what you’d really do, so the moment comes and goes without ringing any bell.',
        'Compare this: “If I’m alone after dinner, then I’ll ring Jo from the sofa.”',
        'Across many studies, people who made plans in that shape followed through more often. The studies covered all sorts of goals, so think of it as a general tool that you can put to work here.',
      ],
      picture: {
        kind: 'chain',
        steps: ['If this happens', 'Then I do that', 'Already decided'],
        highlight: 1,
        alt: 'If this happens, then I do that, because it is already decided.',
      },
      answers: ['What is an if-then plan?', 'Why don’t I follow through?'],
    },
    {
      heading: 'Three drafts',
      paragraphs: [
        'Imagine Tom, a teacher, working on his. He starts with: “If I feel bad, then I won’t binge.”',
        '“Feel bad” is too foggy to spot. He tries again: “If I finish marking and the flat is quiet, then I won’t binge.”',
        'Better. But “won’t” leaves him standing in a quiet flat with nothing to do. Third go: “If I finish marking and the flat is quiet, then I’ll have my evening snack and put the football on.”',
        'Now someone could film it.',
      ],
      picture: {
        kind: 'trail',
        marks: ['Foggy moment', 'A clear “if”', 'A clear “then”'],
        alt: 'A trail through three drafts, from a foggy moment to a clear “if” and a clear “then”.',
      },
    },
    {
      heading: 'Check that it adds something',
      paragraphs: [
        'An eating problem loves a rule, and will gladly write these for you. “If I have pudding, then I’ll skip breakfast” has the right shape and does harm.',
        'So check your “then”. It should add something, such as food, company, rest or a tool. If it bans a food or makes you pay for one, cross it out.',
        'When you have one you like, picture it once from start to finish. One plan is plenty for this week. If it doesn’t happen, make the action smaller and try again.',
        'Give the plan what it needs, too. If it involves ringing Jo, tell Jo. If it involves a snack, put one in the drawer today, so that the moment finds everything ready.',
      ],
      picture: {
        kind: 'tiles',
        tiles: [
          {
            label: 'Urge to binge',
            line: 'If I get home shaky and hungry, then I’ll sit down and eat a meal.',
          },
          {
            label: 'Urge to purge',
            line: 'If I finish dinner, then I’ll go straight to the front room.',
          },
          {
            label: 'Urge to restrict',
            line: 'If I think “I’ll eat later”, then I’ll get my lunch out now.',
          },
        ],
        alt: 'Three tiles, each with a sample if-then plan, for urges to binge, purge and restrict.',
      },
    },
  ],
  check: {
    question: 'Which plan is most likely to help?',
    options: [
      {
        text: 'If I get stressed, then I’ll try to cope better',
        explanation:
          'The wish is a good one. Both halves are hard to picture, so it may not come to mind in time.',
      },
      {
        text: 'If my lunch alarm rings, then I’ll shut the laptop and eat',
        explanation: 'Yes. You can’t miss the moment, and the action adds something you need.',
        correct: true,
      },
      {
        text: 'If it’s after eight, then I’ll keep out of the kitchen',
        explanation:
          'It is nice and clear, but it is a food rule in disguise. You might be hungry after eight.',
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'step',
    prompt: 'Write one if-then plan. Make it add an action, and ban no food.',
    suggestions: [
      'If I think “I’ll eat later”, then I’ll eat now',
      'If I’m alone after dinner, then I’ll ring someone',
      'If an urge wakes me, then I’ll put the lamp on and open my plan',
    ],
  },
  sources: ['gollwitzer-2006'],
  evidence:
    'Good for everyday goals, across many studies. That review was not about eating disorders.',
};
