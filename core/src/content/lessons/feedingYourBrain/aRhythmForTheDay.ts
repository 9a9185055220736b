import type { Lesson } from '../../../model/lesson';

export const aRhythmForTheDay: Lesson = {
  id: 'L07',
  module: 'Feeding your brain',
  order: 7,
  title: 'A rhythm for the day',
  summary: 'Decide your eating times once, so you don’t have to argue all day.',
  freeTier: false,
  cards: [
    {
      heading: 'The all-day meeting',
      paragraphs: [
        'Should I eat now? Maybe later. Did I have too much before? If I hold on until three, could I have something then?',
        'When nothing is settled, each hour brings a new debate, and the eating problem gets a vote in all of them. A plan made the night before closes the meeting. At one o’clock you have lunch, because it is one o’clock.',
      ],
      picture: {
        kind: 'curves',
        across: 'Morning to night',
        curves: [
          { label: 'Deciding as you go', shape: 'swings' },
          { label: 'Set times', shape: 'ripples' },
        ],
        alt: 'A sketch of two days. Deciding as you go swings up and down. Set times make small, even ripples.',
      },
      answers: ['Why plan meals?', 'Why eat at set times?'],
    },
    {
      heading: 'Build tomorrow',
      paragraphs: [
        'Start with when you’ll wake, and put breakfast soon after. Add your other two meals where they really fit.',
        'Now look at the spaces. Put in two or three snacks, so that no waking gap runs much past four hours. Check the stretch before your hardest time of day with extra care.',
        'The plan is about when. It has no list of allowed foods. And if you get hungry in between, you can eat then as well.',
      ],
      picture: {
        kind: 'day',
        rows: [
          { label: 'Meals first', stops: [7.5, 13, 19] },
          { label: 'Then snacks', stops: [7.5, 10.5, 13, 16, 19, 21.5] },
        ],
        alt: 'A day with three meals, then the same day with snacks set in the gaps.',
      },
    },
    {
      heading: 'For a life that won’t sit still',
      paragraphs: [
        'Imagine Marek, who drives a delivery van. He used to go from dawn until he got home, then binge with his coat still on. Now he keeps food in the cab and sets two alarms. Some days lunch is in a lay-by, half an hour late. That still counts.',
        'If you work nights, your day starts when you wake. If your faith includes fasting, talk it over with your doctor and a faith leader you trust.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'day',
        motifs: ['signpost', 'clock'],
        alt: 'A signpost and a clock by the road.',
      },
    },
    {
      heading: 'The first week may feel wrong',
      paragraphs: [
        'You might feel as if you are always eating, or worry that once you start you won’t stop. Those are understandable fears after a long time of holding back.',
        'In one small study, the people who kept closest to a rhythm like this binged less often. You don’t need a perfect day to begin. When you miss a time, eat as soon as you notice and carry on from there.',
      ],
      picture: {
        kind: 'chain',
        steps: ['Miss a time', 'Eat when you notice', 'Keep the next one'],
        highlight: 1,
        alt: 'After a missed time, you eat when you notice and keep the next time too.',
      },
    },
  ],
  check: {
    question:
      'A meeting runs over and you miss your afternoon snack. Dinner is still two hours off. What fits the rhythm?',
    options: [
      {
        text: 'Have the snack now, and dinner as usual',
        explanation: 'Yes. Late is fine, and the rest of the day stays as it was.',
        correct: true,
      },
      {
        text: 'Hold on, since you have missed the slot',
        explanation:
          'The times are there to see that you get fed. They are never a reason to go without.',
      },
      {
        text: 'Have the snack and make dinner smaller',
        explanation:
          'That is a very common trade. It brings back the bargaining that the plan was meant to spare you.',
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'step',
    prompt:
      'Set tomorrow’s eating times. Change these to fit your day. If you have a care team’s plan, use that.',
    suggestions: [
      'Meals at 8, 1 and 7. Snacks at 10.30, 4 and 9.',
      'Eat soon after I wake, then every three hours or so',
    ],
  },
  sources: ['fairburn-2008', 'zendegui-2014'],
  evidence: 'The method comes from a treatment manual. One small study links it with fewer binges.',
};
