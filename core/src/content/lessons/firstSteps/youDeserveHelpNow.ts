import type { Lesson } from '../../../model/lesson';

export const youDeserveHelpNow: Lesson = {
  id: 'L05',
  module: 'First steps',
  order: 5,
  title: 'You deserve help now',
  summary: 'There is no such thing as not ill enough to ask.',
  freeTier: false,
  cards: [
    {
      heading: '“Other people have it worse”',
      paragraphs: [
        'Perhaps you think you’re the wrong size to have a real problem. Or too old, or the wrong gender. Perhaps you still get to work each day, so it can’t be that bad.',
        'Notice how the bar moves. Whatever happens, “ill enough” stays a little further on. If food is causing you distress, you already have a good reason to ask for help.',
      ],
      picture: {
        kind: 'trail',
        marks: ['Not yet', 'When it’s worse', 'Still not yet', 'I could ask today'],
        alt: 'A trail passes “not yet”, “when it’s worse” and “still not yet”, and reaches “I could ask today”.',
      },
      answers: [
        'Am I ill enough for help?',
        'Do I deserve help?',
        'Other people have it worse',
        'Am I too old to have a real problem?',
      ],
    },
    {
      heading: 'What the guidelines say',
      paragraphs: [
        'A person can be at medical risk at any size, and while looking well. UK guidance tells doctors not to go by weight alone. It also says to refer someone straight away when they suspect an eating disorder. US guidance recommends assessment and treatment too.',
        'And treatment helps many people. In one trial of CBT with a therapist, about half were doing well a year or so later, whatever their diagnosis. People who were very underweight were not in that trial. An app can’t replace that kind of care.',
      ],
      picture: {
        kind: 'layers',
        layers: ['What other people see', 'What each day takes', 'What a doctor can check'],
        alt: 'Three layers. Under what other people see lie what each day takes and what a doctor can check.',
      },
      answers: ['Does treatment work?', 'Does therapy help?', 'Can I be ill at a normal weight?'],
    },
    {
      heading: 'Two sentences will do',
      paragraphs: [
        'Imagine Femi, who is fifty and has never told a soul. He types this on his phone in the waiting room: “I’m struggling with eating and it’s affecting my life. I’d like a health check and to talk about treatment.”',
        'When his voice goes, he hands the phone over. That works just as well.',
        'Your first sentence says what is happening. The second says what you want. You can bring someone with you, and you can ask not to be told your weight.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'room',
        motifs: ['phone', 'armchair', 'door'],
        alt: 'A phone and a chair beside a door.',
      },
      answers: ['What do I say to a doctor?', 'How do I tell my doctor?'],
    },
    {
      heading: 'If you aren’t heard',
      paragraphs: [
        'Some people get brushed off the first time. It hurts, and it doesn’t mean you were wrong to go. Ask for another doctor, or ring an eating disorder helpline and plan the next try together.',
        'Some things shouldn’t wait for a booking. Get seen today if you are dizzy when you stand, can barely eat or drink, or are purging more and more. If you faint, have chest pain or can’t drink at all, call your emergency number.',
      ],
      picture: {
        kind: 'fork',
        from: 'Brushed off',
        branches: [
          {
            label: 'Ask someone else',
            line: '“I’m still worried. Could I see someone who knows about eating disorders?”',
          },
          {
            label: 'Bring backup',
            line: 'Take a friend, or your notes, and say it again with them beside you.',
          },
        ],
        alt: 'After being brushed off, one path leads to asking someone else and one to bringing backup.',
      },
      offersHelp: true,
      answers: ['What if the doctor doesn’t take me seriously?', 'Why did my doctor dismiss me?'],
    },
  ],
  check: {
    question:
      'A friend says, “I can’t go to a doctor. I don’t look like I have an eating disorder.” What is true?',
    options: [
      {
        text: 'They should track it for a few months first, to be sure',
        explanation:
          'Wanting to be sure is natural. Working out what is going on is the doctor’s job, and earlier is fine.',
      },
      {
        text: 'Looks can’t show the risk, so it is worth going now',
        explanation: 'Yes. People can be unwell at any size. The same goes for you.',
        correct: true,
      },
      {
        text: 'An app should be enough for now',
        explanation:
          'An app can support them between visits. It can’t check their heart or their blood.',
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'step',
    prompt: 'Draft two sentences for a doctor: what is happening, and what you would like.',
    suggestions: [
      'Tell a doctor: “I’m struggling with eating. I’d like some help.”',
      'Tell a doctor: “Food is taking over my life. Can I have a health check?”',
    ],
  },
  sources: ['nice-ng69', 'apa-2023', 'fairburn-2009', 'meed-2022'],
  evidence:
    'National guidelines, seen in part or in summary, and one randomised trial of therapy given by therapists.',
};
