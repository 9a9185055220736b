import type { Lesson } from '../../../model/lesson';

export const rulesThatSnap: Lesson = {
  id: 'L09',
  module: 'Feeding your brain',
  order: 9,
  title: 'Rules that snap',
  summary: 'Why one bite can feel like ruining everything, and how to give a rule some bend.',
  freeTier: false,
  cards: [
    {
      heading: 'One slice at the office',
      paragraphs: [
        'Imagine Carla has a rule: no sugar on weekdays. On Wednesday there is birthday cake, and she has a slice like everyone else.',
        'Her colleagues go back to their desks and forget about it. Carla goes back to hers thinking, “Well, that’s today ruined.” She binges on the way home.',
        'They all had the same cake. Carla was the only one with a rule for it to break.',
      ],
      picture: {
        kind: 'chain',
        steps: ['A rigid rule', 'Ordinary eating', '“I’ve blown it”', 'Binge or make up'],
        highlight: 0,
        alt: 'A rigid rule meets ordinary eating, which brings the thought “I’ve blown it”, and then a binge or making up for it.',
      },
      answers: [
        'Why does one bite turn into a binge?',
        'Why do I feel I’ve ruined the day?',
        'What is all or nothing thinking?',
      ],
    },
    {
      heading: 'How to spot one',
      paragraphs: [
        'Rules tend to use words like never, only and must. They can be about what you eat, or when, or what you have to do first.',
        'A simple test is to picture a day when you couldn’t stick to it. If you’d shrug, it is a preference. If you’d panic, it is a rule. Some people never break theirs, and pay by living in a smaller and smaller space.',
        'Allergies, medical diets and the food laws of your faith are a different matter. Keep those.',
      ],
      picture: {
        kind: 'compare',
        sides: [
          { label: 'A rule', phrases: ['Never, only, must', 'Breaking it is a crisis'] },
          { label: 'A preference', phrases: ['Usually, often', 'Bends for a birthday'] },
        ],
        alt: 'A rule says never and must, and breaking it is a crisis. A preference says usually, and bends.',
      },
      answers: ['What is a food rule?', 'Why are food rules a problem?'],
    },
    {
      heading: '“But I’m addicted to it”',
      paragraphs: [
        'A craving can feel just like an addiction. Yet the evidence for sugar addiction in people is slight. In animal studies, eating that looks like addiction depends on the food being given, taken away, then given again.',
        'Animals aren’t people, but you may know that on-off pattern. A food that is forbidden can become more compelling. In a study of teenage girls, fasting raised the risk of bingeing as well.',
      ],
      picture: {
        kind: 'loop',
        links: ['Ban the food', 'Think of it more', 'Eat it in a rush', 'Feel alarmed'],
        alt: 'A loop: ban a food, think of it more, eat it in a rush, feel alarmed and ban it again.',
      },
      answers: [
        'Am I addicted to sugar?',
        'Is food addiction real?',
        'Why do I crave sugar?',
        'Why do I crave forbidden foods?',
        'Should I cut out trigger foods?',
      ],
    },
    {
      heading: 'Put some bend in it',
      paragraphs: [
        'Choose your least scary rule. Break it on purpose, once, on a day when you have eaten regularly.',
        'Carla might have a biscuit with her tea on a Tuesday, sitting with a friend. She expects to feel uneasy, and she does. Then she has dinner at the usual time. That dinner matters most, because it shows that the day went on.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'day',
        motifs: ['tree', 'leaf'],
        alt: 'A tree bending in the breeze, with a leaf blowing free.',
      },
    },
  ],
  check: {
    question: 'What most likely turned Carla’s slice of cake into a binge?',
    options: [
      {
        text: 'The sugar set off an addiction',
        explanation:
          'Many people fear this. The evidence in humans is slight, and a ban can make the pull stronger.',
      },
      {
        text: 'She should have said no at the start',
        explanation:
          'That might have kept the rule whole for a day. It would still be there, ready to snap at the next birthday.',
      },
      {
        text: 'Believing the day was now ruined',
        explanation: 'Yes. The rule gave an ordinary slice a huge meaning.',
        correct: true,
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'step',
    prompt: 'Pick one small food rule and write a looser version.',
    suggestions: [
      'I can eat in the evening if I want to',
      'Weekday food and weekend food can be the same',
      'I can eat something that someone else has made',
    ],
  },
  sources: ['fairburn-2003', 'stice-2008', 'westwater-2016'],
  evidence:
    'A central idea in therapy. The study of teenage girls was about fasting, not food rules. The sugar findings come largely from animals.',
};
