import type { Lesson } from '../../../model/lesson';

export const lettingSomeoneIn: Lesson = {
  id: 'L38',
  module: 'Keeping going',
  order: 38,
  title: 'Letting someone in',
  summary: 'You can ask one person for one thing, without telling the whole story.',
  freeTier: false,
  cards: [
    {
      heading: 'The speech you keep not giving',
      paragraphs: [
        'Maybe you have rehearsed it. It starts years back, explains everything, and ends with their face changing. No wonder it never seems like the right evening.',
        'You can skip the speech. Telling someone comes in sizes, and the smallest will still leave you less alone.',
      ],
      picture: {
        kind: 'layers',
        layers: ['“I’m having a hard time”', '“It’s to do with eating”', '“Here is what happens”'],
        alt: 'Three depths of telling: a hard time, that it is about eating, and what happens.',
      },
    },
    {
      heading: 'Who?',
      paragraphs: [
        'The first person you tell needn’t be the one closest to you. Think of someone who has been calm about other people’s troubles, and who doesn’t talk much about diets. It could be an aunt, a teacher or a friend from years ago.',
        'If nobody feels safe, a helpline or a doctor counts. Trials show that self-help with a guide can ease eating disorder symptoms, so ask a doctor about that. That finding doesn’t cover an automated coach like the one in this app.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'dusk',
        motifs: ['bench', 'tree'],
        alt: 'A bench with room for two, under a tree.',
      },
      answers: ['Who should I tell?', 'Why tell someone?'],
    },
    {
      heading: 'Give them a job',
      paragraphs: [
        'People who care often panic and start watching your plate. A clear request helps you both.',
        'Imagine Pete, a builder, who tells his brother while they are driving, so that neither has to make eye contact. “I’ve got a problem with food. I don’t need you to fix it. Could you ring me on Sunday nights?”',
        'There is a long pause. His brother says, “What time?”',
      ],
      picture: {
        kind: 'tiles',
        tiles: [
          { label: 'Company', line: '“Could you have lunch with me on Tuesdays?”' },
          {
            label: 'Distraction',
            line: '“If I text you a wave, will you tell me about your day?”',
          },
          { label: 'Backup', line: '“Would you come to the doctor with me?”' },
          {
            label: 'A change',
            line: '“Please don’t comment on my food or my looks, even nicely.”',
          },
        ],
        alt: 'Four things you could ask for: company, distraction, backup and a change.',
      },
      answers: ['How do I tell my family or partner?', 'How do I ask a friend for support?'],
    },
    {
      heading: 'If they get it wrong',
      paragraphs: [
        'They might. Someone may say, “Can’t you just eat normally?” and it will sting. A first reaction is often just surprise, and some people do much better a day later.',
        'You can steer them: “I know it’s hard to understand. What helps is company.” If they keep on hurting you, you can stop sharing and try someone else. It was still a reasonable thing to ask.',
      ],
      picture: {
        kind: 'fork',
        from: 'A clumsy reply',
        branches: [
          { label: 'Steer them', line: 'Say again what would help, and give them a little time.' },
          {
            label: 'Try someone else',
            line: 'Not everyone can do this. Another person, or a helpline, may.',
          },
        ],
        alt: 'After a clumsy reply, one path is to steer them and the other is to try someone else.',
      },
    },
    {
      heading: 'If you feel like a burden',
      paragraphs: [
        'Suppose it were the other way round. Someone you love has been struggling for years, and kept it from you so as not to be a bother. Would you feel grateful to have been spared?',
        'You can let the other person decide what they have room for. Try adding, “It’s fine to say if this is a bad time.”',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'night',
        motifs: ['envelope', 'lantern'],
        alt: 'An envelope in the light of a lantern.',
      },
    },
  ],
  check: {
    question: 'What do you need before you can ask someone for support?',
    options: [
      {
        text: 'One small thing to ask for',
        explanation: 'Yes. You decide how much else to share, and when.',
        correct: true,
      },
      {
        text: 'A clear way to explain why you have this problem',
        explanation: 'You may never have a tidy reason. People can keep you company without one.',
      },
      {
        text: 'Some progress to show, so they won’t worry',
        explanation:
          'It is kind to think of them. The hard part is just when support is of most use.',
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'person',
    prompt: 'Add one person you could ask for one thing. Nothing is sent to them.',
    suggestions: ['My friend', 'My sister', 'My partner'],
  },
  sources: ['traviss-turner-2017'],
  evidence:
    'A review of thirty trials supports guided self-help, though many people dropped out. It did not test telling friends or family.',
};
