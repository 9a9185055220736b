import type { Lesson } from '../../../model/lesson';

export const whenBodySignalsGoQuiet: Lesson = {
  id: 'L08',
  module: 'Feeding your brain',
  order: 8,
  title: 'When body signals go quiet',
  summary: 'What to go by when you can’t tell whether you are hungry or full.',
  freeTier: false,
  cards: [
    {
      heading: '“Just listen to your body”',
      paragraphs: [
        'People mean well when they say to go by your hunger. But what if you listen and hear nothing? Or you feel full after the first few bites? Or you feel no hunger all day, and then it arrives like a fire alarm?',
        'You aren’t doing it wrong. A review of over a hundred studies found that trouble reading the body’s signals shows up across many kinds of disordered eating. Nobody knows yet whether it is a cause or a result.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'shore',
        motifs: ['boat', 'cloud'],
        alt: 'A small boat under low cloud.',
      },
      answers: [
        'Why don’t I feel hungry?',
        'Why am I not hungry in the morning?',
        'Why do I never feel full?',
        'Why can’t I tell if I’m hungry or full?',
        'Why do I get full so quickly?',
        'Should I listen to my body?',
        'What about intuitive eating?',
      ],
    },
    {
      heading: 'Sailing in fog',
      paragraphs: [
        'When sailors can’t see the coast, they steer by chart and clock. They still look out, and they are glad of any glimpse of land. They just don’t wait for a clear view before they set a course.',
        'Your eating times can do that job for now. Hunger is always a good enough reason to eat. A lack of hunger is not a good reason to skip.',
        'Early fullness can mislead in the same way, so try to finish the meal you planned. If it hurts or keeps happening, tell a doctor. And if you never seem to feel full, it can help to serve your meal, sit down for it, and know when the next one is coming.',
      ],
      picture: {
        kind: 'fork',
        from: 'Time to eat',
        branches: [
          { label: 'I feel hungry', line: 'Eat. The signal and the plan agree.' },
          { label: 'I feel nothing', line: 'Eat. The plan covers for the signal today.' },
        ],
        alt: 'At a time to eat, one path is feeling hungry and one is feeling nothing. Both lead to eating.',
      },
      answers: ['Why eat when I’m not hungry?'],
    },
    {
      heading: 'It may turn up in disguise',
      paragraphs: [
        'Imagine Noor, a student who says she never gets hungry. She does get cold and cross at about noon, and the words start sliding around on the page. For a week she has lunch by the clock. She notices that the page holds still in the afternoons.',
        'You could try the same. Eat at your planned time, and notice one thing before and one thing after. Warm hands count. So does “no idea”. If paying attention to your stomach upsets you, leave it out and notice your mood.',
        'Feeling dizzy when you stand is different. Tell a doctor about that the same day.',
      ],
      picture: {
        kind: 'tiles',
        tiles: [
          { label: 'Foggy', line: 'Losing the thread can be a sign that food is due.' },
          { label: 'Snappy', line: 'Small things may grate more when you need to eat.' },
          {
            label: 'Food on my mind',
            line: 'Thoughts that keep drifting to food may be hunger too.',
          },
          { label: 'Nothing at all', line: 'That happens. Go by the clock.' },
        ],
        alt: 'Four tiles show ways that hunger might appear: foggy, snappy, food on your mind, or nothing at all.',
      },
      offersHelp: true,
    },
  ],
  check: {
    question: 'Your snack is due and you can’t feel any hunger. What does that tell you?',
    options: [
      {
        text: 'Your body doesn’t need anything yet',
        explanation:
          'That would follow if the signal were reliable. For now it may be silent even when you need food.',
      },
      {
        text: 'Not much, so go by the plan',
        explanation:
          'Yes. A quiet signal is weak evidence, and the plan is there for just this moment.',
        correct: true,
      },
      {
        text: 'Your hunger signals are gone for good',
        explanation:
          'That is a frightening thought, and one quiet afternoon can’t tell you so. You can be well fed in the meantime.',
      },
    ],
  },
  practice: {
    kind: 'reflection',
    prompt:
      'Have your next meal or snack at its planned time. Then note one thing you noticed, even if it was nothing much.',
  },
  sources: ['martin-2019', 'fairburn-2008', 'meed-2022'],
  evidence:
    'Many studies find the link, but they can’t say which comes first. Eating by plan is a standard part of therapy.',
};
