import type { Lesson } from '../../../model/lesson';

export const stressAndShortSleep: Lesson = {
  id: 'L15',
  module: 'Why urges arise',
  order: 15,
  title: 'Stress and short sleep',
  summary: 'Hard days make old patterns easier, so they need a simpler plan.',
  freeTier: false,
  cards: [
    {
      heading: 'Where did everything I learned go?',
      paragraphs: [
        'Say you felt steady on Sunday. By Wednesday you have had three broken nights, the rent is late, and you are back to the old thing.',
        'Stress can weaken the work of the front of the brain, which helps with planning and holding back. Much of that research is in animals. It suggests that under strain, the familiar response is the easiest one to reach.',
        'Sleep may matter too. In a small study of healthy adults, one lost night changed their desire for food.',
      ],
      picture: {
        kind: 'curves',
        across: 'As stress builds',
        curves: [
          { label: 'Familiar responses', shape: 'rises' },
          { label: 'Careful planning', shape: 'falls' },
        ],
        alt: 'A sketch: as stress builds, familiar responses get easier and careful planning gets harder.',
      },
      answers: [
        'Why do I binge when stressed?',
        'Why does stress make urges worse?',
        'Why is it harder when I’m tired?',
        'Does sleep affect cravings?',
        'Why do I binge when I haven’t slept?',
      ],
    },
    {
      heading: 'Plan for the tired version of you',
      paragraphs: [
        'Most plans are written by someone rested, for someone rested. They involve chopping things.',
        'A low-energy plan asks for almost nothing. It might be food that is ready in minutes, from a packet, a tin or the freezer. It might be one urge tool, picked ahead, and one person to text. Toast eaten on the sofa does the job of a meal far better than a recipe you were too tired to start.',
        'Keep the eating times, and let the cooking, the tidying and the replies go.',
        'Stock up on a good day, when shopping feels possible. Put the easy things at the front of the cupboard, where a worn-out person would look first.',
      ],
      picture: {
        kind: 'compare',
        sides: [
          { label: 'Keep', phrases: ['Eating times', 'One tool', 'One person'] },
          { label: 'Let go', phrases: ['Cooking from scratch', 'The to-do list', 'Big decisions'] },
        ],
        alt: 'On a hard day, keep your eating times, one tool and one person. Let cooking, chores and big decisions go.',
      },
    },
    {
      heading: 'Call it in the morning',
      paragraphs: [
        'You often know by breakfast what kind of day it is. Say you slept badly and have an exam at two. That is the time to switch plans, before any urge has shown up.',
        'Tell yourself, “Today is a low-energy day. Urges may be louder.” Put a snack in your bag. Decide on dinner now.',
        'If stress takes your appetite away, this matters just as much. A busy day gives restriction an easy excuse, and an alarm can remember lunch when you don’t.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'day',
        motifs: ['umbrella', 'rain'],
        alt: 'An umbrella, already open as the rain begins.',
      },
    },
  ],
  check: {
    question: 'You barely slept and have a stressful day ahead. Which plan is most likely to hold?',
    options: [
      {
        text: 'Easy food at the usual times, and less of everything else',
        explanation: 'Yes. It asks very little of a tired brain, and keeps you fed.',
        correct: true,
      },
      {
        text: 'Be extra strict, to stay on the safe side',
        explanation:
          'It is natural to grip harder. Strictness takes planning and energy, which are just what you’re short of.',
      },
      {
        text: 'See how you feel as the day goes on',
        explanation:
          'That can work on a good day. Today it leaves the choices to the moment when you are most tired.',
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'step',
    prompt: 'Write your low-energy plan. Make it something you could do half asleep.',
    suggestions: [
      'On tired days: a ready meal, on time, no guilt',
      'Keep easy food in my bag and by my bed',
      'After a bad night, set alarms for meals',
    ],
  },
  sources: ['arnsten-2009', 'greer-2013'],
  evidence:
    'A review based largely on animals, and a small sleep study in healthy adults. Neither looked at eating disorders.',
};
