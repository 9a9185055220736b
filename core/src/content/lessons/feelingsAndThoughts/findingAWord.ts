import type { Lesson } from '../../../model/lesson';

export const findingAWord: Lesson = {
  id: 'L22',
  module: 'Feelings and thoughts',
  order: 22,
  title: 'Finding a word',
  summary: 'Naming a feeling helps some people. Here is a way to find out if it helps you.',
  freeTier: false,
  cards: [
    {
      heading: 'When all you have is “bad”',
      paragraphs: [
        '“Bad” could mean lonely, or furious, or just worn out. Sometimes it doesn’t even get that far, and arrives as “I hate my body” or “I need to eat everything.”',
        'The trouble with “bad” is that it gives no hint of what would help. A more exact word often comes with a next step attached. Tap one and see.',
        'If no word comes, start wide. Is it heavy or jittery? Does it make you want to hide, or to slam a door? “Numb” is a word too, and so is “I don’t know yet.”',
      ],
      picture: {
        kind: 'tiles',
        tiles: [
          { label: 'Lonely', line: 'You might want a voice. Who could you ring or sit near?' },
          {
            label: 'Angry',
            line: 'Something may have been unfair. You could write it down, uncensored.',
          },
          {
            label: 'Worried',
            line: 'What is the question you can’t answer yet? Could someone help with it?',
          },
          { label: 'Worn out', line: 'You might need food and a lie-down more than any insight.' },
        ],
        alt: 'Four feelings to tap: lonely, angry, worried and worn out. Each suggests what might help.',
      },
    },
    {
      heading: 'The scientists disagree',
      paragraphs: [
        'In one brain scan study, people put labels on emotional pictures. As they did, there was less response in the amygdala, a part of the brain involved in emotion. You may have seen this turned into a promise that naming a feeling tames it.',
        'A later study found a catch. People who named a feeling first did less well at easing it afterwards.',
        'Both took place in labs, a long way from your kitchen at midnight. So we can’t tell you it will work. You can run the test yourself.',
      ],
      picture: {
        kind: 'compare',
        sides: [
          { label: 'One study', phrases: ['Labelled pictures', 'Smaller brain response'] },
          { label: 'Another study', phrases: ['Named the feeling', 'Harder to ease it'] },
        ],
        alt: 'One study found a smaller brain response with labelling. Another found that naming made a feeling harder to ease.',
      },
      answers: ['Why name my feelings?', 'Does naming emotions help?'],
    },
    {
      heading: 'A trial with one person in it',
      paragraphs: [
        'Pick a moment when you feel a bit off, short of desperate. Try words on like shoes. Sad? Not quite. Left out? Closer.',
        'Imagine Arun, who is sixty and has never had much time for this sort of thing. After a family lunch he gets as far as “annoyed”, then “ignored”. It stings, but it makes sense of the afternoon, and he decides to ring his daughter.',
        'Once you have a word, wait a minute. If things feel clearer, keep the habit. If you feel more stuck, drop it and turn to something soothing. You have learned something either way.',
      ],
      picture: {
        kind: 'fork',
        from: 'I found a word',
        branches: [
          {
            label: 'It feels clearer',
            line: 'Ask what that feeling needs, and do a small piece of it.',
          },
          {
            label: 'I feel more stuck',
            line: 'Leave the word there. Try warmth, music or company.',
          },
        ],
        alt: 'After finding a word, one path is for when it feels clearer and one for when you feel more stuck.',
      },
    },
  ],
  check: {
    question: 'You name a feeling and it seems to get heavier. What is a fair conclusion?',
    options: [
      {
        text: 'You picked the wrong word and should keep digging',
        explanation:
          'Another word might fit better, but there is no duty to dig. That can turn into brooding.',
      },
      {
        text: 'Naming may not be your tool just now',
        explanation: 'Yes. The research is mixed, so your own result matters. Try something else.',
        correct: true,
      },
      {
        text: 'You’re bad at emotions',
        explanation: 'Not at all. People in a lab study found it harder after naming, too.',
      },
    ],
  },
  practice: {
    kind: 'reflection',
    prompt:
      'Try one or two words for how you feel now. Wait a minute, then note whether naming it helped.',
  },
  sources: ['lieberman-2007', 'nook-2021'],
  evidence:
    'Mixed. Two lab studies point in different directions, and neither was about eating disorders.',
};
