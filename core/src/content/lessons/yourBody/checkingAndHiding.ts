import type { Lesson } from '../../../model/lesson';

export const checkingAndHiding: Lesson = {
  id: 'L33',
  module: 'Your body',
  order: 33,
  title: 'Checking and hiding',
  summary: 'Two opposite habits that can both keep your mind on your body.',
  freeTier: false,
  cards: [
    {
      heading: 'Two flatmates',
      paragraphs: [
        'Imagine Jay, who can’t pass a mirror or a shop window without looking. He compares himself with every man on the train.',
        'His flatmate Nell gets dressed in the dark. She hasn’t been in a photo for years, and she has stopped going swimming, which she loved.',
        'They would say they have opposite problems. Yet both spend the whole day arranged around the same worry.',
      ],
      picture: {
        kind: 'spotlight',
        lit: 'How I look',
        dim: ['The talk', 'The view', 'The joke', 'The water'],
        alt: 'A lamp shines on “how I look”. The talk, the view, the joke and the water are left dim.',
      },
    },
    {
      heading: 'What the research shows',
      paragraphs: [
        'When studies are pooled, checking your body and avoiding it are both strongly linked with eating disorder symptoms. The link is about as strong for one as for the other. You might do some of each.',
        'Those studies can’t say what causes what. But you can look at your own results. Think of the last time you checked. Did it settle the question? How long was it before you needed to check again?',
      ],
      picture: {
        kind: 'loop',
        links: ['Worry', 'Check or hide', 'Nothing is settled'],
        alt: 'A loop: worry leads to checking or hiding, nothing is settled, and the worry returns.',
      },
      answers: [
        'Why do I keep checking my body?',
        'Why do I avoid mirrors and photos?',
        'Why do I keep weighing myself?',
      ],
    },
    {
      heading: 'One small move towards the middle',
      paragraphs: [
        'The middle is where you use a mirror to see if your collar is straight, and then leave.',
        'Jay picks one check, the lift mirror at work. He faces the doors and reads the notice about the fire drill. The itch to turn round is strong, and he lets it itch.',
        'Nell picks one avoided thing. She stays in the photo at her niece’s party, and doesn’t study it afterwards.',
      ],
      picture: {
        kind: 'fork',
        from: 'My habit',
        branches: [
          {
            label: 'I tend to check',
            line: 'Drop one check, and choose where your eyes will go at that moment.',
          },
          {
            label: 'I tend to hide',
            line: 'Do one small thing you have been missing, and pay attention to the thing itself.',
          },
        ],
        alt: 'Two paths, one for people who tend to check and one for people who tend to hide.',
      },
    },
    {
      heading: 'You don’t have to like what you see',
      paragraphs: [
        'Neither of them has been asked to love their body. That may be a long way off, and it isn’t needed for this.',
        'At first, dropping a check may leave you more uneasy. Give it a week of tries before you judge, and keep the step small enough to repeat.',
        'The aim is to get some attention back. On a bad body image day, you can think, “It’s loud today,” put on something comfortable, and go where you were going.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'shore',
        motifs: ['sun', 'boat'],
        alt: 'Open water in the sunshine, with a boat heading out.',
      },
    },
  ],
  check: {
    question:
      'Jay decides to cover every mirror and never look at himself again. What is the snag?',
    options: [
      {
        text: 'There isn’t one, since the checking would stop',
        explanation:
          'A short break might be a relief. As a way of life, it keeps the same worry in charge.',
      },
      {
        text: 'He would be swapping checking for hiding',
        explanation:
          'Yes. Both are built around the fear. Ordinary, brief use of a mirror is the aim.',
        correct: true,
      },
      {
        text: 'He should keep looking until he likes what he sees',
        explanation:
          'It is a hopeful idea, but long, searching looks are more checking. He can move on without a verdict.',
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'step',
    prompt: 'Choose one check to drop, or one avoided thing to do.',
    suggestions: [
      'Pass one mirror and look at what is ahead of me',
      'Stay in the photo, and leave it unstudied',
      'Stop asking other people how I look',
    ],
  },
  sources: ['walker-2018'],
  evidence:
    'Many studies show a strong link. They don’t prove that checking or hiding causes the problem.',
};
