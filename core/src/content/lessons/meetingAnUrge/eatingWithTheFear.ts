import type { Lesson } from '../../../model/lesson';

export const eatingWithTheFear: Lesson = {
  id: 'L19',
  module: 'Meeting an urge',
  order: 19,
  title: 'Eating with the fear',
  summary: 'When the urge is to restrict, you can begin before you feel ready.',
  freeTier: false,
  cards: [
    {
      heading: 'Ten to one',
      paragraphs: [
        'Lunch is in ten minutes, and the reasons have started. You aren’t really hungry. You had a lot yesterday. It would be better to eat later, when you feel calmer.',
        'That last one is the most convincing. But when later comes, the fear is usually there too, and you are facing it with less in you. So we’ll go through this lunch together, with the fear coming along.',
      ],
      picture: {
        kind: 'loop',
        links: ['Feel afraid', 'Wait to feel ready', 'Meal gets harder'],
        alt: 'A loop: feeling afraid, waiting to feel ready, and the meal getting harder.',
      },
    },
    {
      heading: 'Five to one',
      paragraphs: [
        'Decide what you’re having, once. If you have a meal plan, it has decided for you. When your mind offers a smaller swap, you can answer, “That’s been settled.”',
        'Get some company if you can. It could be a person at the table, a friend on the phone or a voice on the radio. Ask them to talk about anything except food.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'room',
        motifs: ['clock', 'phone'],
        alt: 'A clock and a phone in a quiet room.',
      },
    },
    {
      heading: 'One o’clock',
      paragraphs: [
        'Sit down. Put your feet flat and let one breath out. Then take the first bite, and let that be the whole task. After it there is just one more.',
        'The fear may go up as you eat. That doesn’t mean you have made a mistake. You are doing the very thing it told you to avoid, so of course it is loud.',
      ],
      picture: {
        kind: 'wave',
        shape: 'stays',
        labels: ['First bite', 'Fear is loud', 'Still eating'],
        alt: 'A wave of fear rises at the first bite and stays high while the meal goes on.',
      },
      answers: [
        'Why am I scared to eat?',
        'Why does eating make me anxious?',
        'How do I eat when I’m afraid?',
      ],
    },
    {
      heading: 'Half past',
      paragraphs: [
        'Perhaps you ate it all and feel dreadful. That counts in full. Perhaps you ate some, and that counts too. Either way, the next snack stays where it is.',
        'In a small trial, people well into hospital treatment for anorexia practised facing their eating fears with a therapist. Afterwards they were able to eat somewhat more. It took practice, and they had help.',
      ],
      picture: {
        kind: 'trail',
        marks: ['Sat down', 'First bite', 'Wanted to stop', 'Carried on'],
        dipAt: 2,
        alt: 'A trail from sitting down to the first bite, through a dip of wanting to stop, to carrying on.',
      },
    },
    {
      heading: 'If you couldn’t',
      paragraphs: [
        'Then the fear was very big today, and you need more people on your side. Tell someone, and try again with whatever food feels most possible.',
        'If you have had nothing for about a day, or very little for two, please get medical advice today. Past four days, that means going to hospital.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'dusk',
        motifs: ['bench', 'lantern'],
        alt: 'A bench with a lantern beside it.',
      },
      offersHelp: true,
    },
  ],
  check: {
    question:
      'You ate your lunch, and your anxiety was higher at the end than at the start. What does that mean?',
    options: [
      {
        text: 'It was too soon to try',
        explanation:
          'It can feel like proof of that. Fear can rise when you stop obeying it, and your body needed the meal today.',
      },
      {
        text: 'You did the skill, and it was hard',
        explanation: 'Yes. The aim was to eat. How anxious you felt doesn’t take that away.',
        correct: true,
      },
      {
        text: 'Next time you should calm down fully before starting',
        explanation:
          'It would be lovely if you could. Waiting for calm tends to become another way of putting the meal off.',
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'step',
    prompt: 'Plan your first bite: where will you sit, and who or what could keep you company?',
    suggestions: [
      'Sit down, radio on, first bite before I debate it',
      'Ring someone and start eating while we talk',
      'Decide the meal once, and make no swaps',
    ],
  },
  sources: ['steinglass-2014', 'fairburn-2008', 'meed-2022'],
  evidence:
    'A treatment manual and one small trial, in hospital patients who had close support. This lesson is no substitute for that care.',
};
