import type { Lesson } from '../../../model/lesson';

export const aBrainThatPredicts: Lesson = {
  id: 'L13',
  module: 'Why urges arise',
  order: 13,
  title: 'A brain that predicts',
  summary: 'Your brain can learn when things turn out differently from what it expected.',
  freeTier: false,
  cards: [
    {
      heading: 'The stair that wasn’t there',
      paragraphs: [
        'Have you ever climbed the stairs in the dark and stepped up for one that wasn’t there? The jolt shows that your brain had made a guess. You only found out because the guess was wrong.',
        'It makes guesses about eating too. “If I don’t purge, this feeling will grow until I can’t bear it.” From the inside, a guess like that feels just like a fact.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'night',
        motifs: ['house', 'lantern'],
        alt: 'A dark house with one lantern lit.',
      },
    },
    {
      heading: 'Surprise is the teacher',
      paragraphs: [
        'In studies mostly of animals, dopamine cells signal the gap between the reward that was expected and the one that came. That gap is thought to drive learning.',
        'People who treat anxiety use a related idea. They think a fear changes when you expect something awful, go ahead, and find that it turns out differently.',
      ],
      picture: {
        kind: 'loop',
        links: ['Predict', 'Try it', 'Get a surprise', 'Update'],
        alt: 'A loop of learning: predict, try it, get a surprise and update the prediction.',
      },
      answers: ['How does the brain learn?', 'Can I rewire my brain?', 'How does a fear change?'],
    },
    {
      heading: 'Why an old guess can last for years',
      paragraphs: [
        'If you always obey the urge, the guess never gets checked. Worse, it seems to be proved. “I got through the evening, so it must be because I skipped dinner.”',
        'Think of a man who carries an open umbrella everywhere and never looks up. He stays dry, and he gives the umbrella the credit. It may have stopped raining years ago.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'day',
        motifs: ['umbrella', 'sun'],
        alt: 'An open umbrella under a clear, sunny sky.',
      },
    },
    {
      heading: 'Get it in writing',
      paragraphs: [
        'Memory is slippery. After a surprise, it is easy to say you knew all along, or that it was a fluke. So write the guess down first, in a form that could turn out wrong.',
        'Imagine Sam writes: “If I have lunch, I’ll be too anxious to do any work all afternoon.” Sam has lunch. Sam is anxious, and also answers nine emails and laughs once.',
        'The fear was real, and the forecast was still off. One result won’t settle it, so Sam tries again on Thursday.',
      ],
      picture: {
        kind: 'compare',
        sides: [
          { label: 'Sam’s guess', phrases: ['Too anxious to work', 'All afternoon'] },
          { label: 'What happened', phrases: ['Anxious', 'Did some work', 'Laughed once'] },
        ],
        alt: 'Sam guessed at being too anxious to work. In fact Sam was anxious, did some work and laughed once.',
      },
    },
  ],
  check: {
    question: 'Which of these predictions could you really check?',
    options: [
      {
        text: '“It will be awful.”',
        explanation:
          'It may feel true, but almost anything could count as awful. Try naming what you think would happen.',
      },
      {
        text: '“If I eat my snack, I won’t be able to follow a TV show afterwards.”',
        explanation: 'Yes. It says what will happen and when, so it has a chance to surprise you.',
        correct: true,
      },
      {
        text: '“I’ll never get better.”',
        explanation:
          'That is a heavy thought to carry. No single day can test it, so begin with a smaller one.',
      },
    ],
  },
  practice: {
    kind: 'reflection',
    prompt:
      'Write one prediction: “If I don’t do what the urge says, then…”. Come back later and add what happened.',
  },
  sources: ['schultz-2016', 'craske-2014'],
  evidence:
    'Drawn from animal studies of learning and a theory from anxiety treatment. Neither is about eating disorders.',
};
