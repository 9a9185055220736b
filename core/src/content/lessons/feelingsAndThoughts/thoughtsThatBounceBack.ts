import type { Lesson } from '../../../model/lesson';

export const thoughtsThatBounceBack: Lesson = {
  id: 'L23',
  module: 'Feelings and thoughts',
  order: 23,
  title: 'Thoughts that bounce back',
  summary: 'Pushing a thought away can bring it back. You can carry it more lightly.',
  freeTier: false,
  cards: [
    {
      heading: 'A ten-second experiment',
      paragraphs: [
        'For the next ten seconds, do not think about a purple boat. Picture anything else you like. Just make sure there is no purple boat.',
        'How did that go?',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'shore',
        motifs: ['boat'],
        alt: 'A single boat, sitting in plain view on the water.',
      },
    },
    {
      heading: 'The rebound',
      paragraphs: [
        'Many lab studies have asked people not to think of something. Thoughts that people push away tend to come back more afterwards.',
        'Say the thought is “I want to binge” or “I shouldn’t have eaten that.” You shove it down and it bobs up. Then you take its return as a sign that it must be true, or that you are losing. So you shove harder. It is an exhausting way to spend an evening.',
      ],
      picture: {
        kind: 'loop',
        links: ['The thought', 'Push it away', 'It comes back', '“It must matter”'],
        alt: 'A loop: a thought is pushed away, comes back, and so seems to matter more.',
      },
      answers: [
        'Why do thoughts keep coming back?',
        'Why can’t I push thoughts away?',
        'Why does ignoring thoughts make them louder?',
      ],
    },
    {
      heading: 'Put a few words in front',
      paragraphs: [
        'Take a thought that often visits. Say it to yourself as it usually comes: “I can’t cope unless I purge.”',
        'Now try: “I am having the thought that I can’t cope unless I purge.”',
        'Then once more: “I notice I’m having that thought again.”',
        'The words are all still there. But the first version sounded like news, and the last is more like something you overheard. You haven’t had to argue with it or prove it wrong.',
      ],
      picture: {
        kind: 'layers',
        layers: ['I notice that…', 'I am having the thought…', '“I can’t cope”'],
        alt: 'The thought “I can’t cope” sits beneath two added layers: “I am having the thought” and “I notice that”.',
      },
      answers: [
        'How do I handle intrusive thoughts?',
        'How do I deal with the eating disorder voice?',
      ],
    },
    {
      heading: 'Let it ride along',
      paragraphs: [
        'Imagine Mei on the bus to work, with her breakfast in her bag. The thought says, “You don’t need that.” She thinks, “Ah, the you-don’t-need-that thought. Right on time.” It says it again. She unwraps her breakfast and eats while it talks.',
        'She isn’t trying to make it leave. If she used the phrase to get rid of it, that would be one more way of pushing.',
        'One kind of thought needs more than this. If you are thinking of ending your life or hurting yourself, tell someone now, or use “Get help now”.',
      ],
      picture: {
        kind: 'scene',
        backdrop: 'day',
        motifs: ['bench', 'signpost'],
        alt: 'A bench at a stop by the roadside.',
      },
      offersHelp: true,
    },
  ],
  check: {
    question:
      'You say “I am having the thought that…”, and a minute later the thought is back. What has happened?',
    options: [
      {
        text: 'The thought must be true after all',
        explanation:
          'It can seem so. But a purple boat comes back too, and that doesn’t make it important.',
      },
      {
        text: 'You need to say the phrase more firmly',
        explanation:
          'It is tempting to use it like a spell. That turns it into pushing, which invites the rebound.',
      },
      {
        text: 'Nothing has gone wrong',
        explanation:
          'Yes. Thoughts repeat. You can notice it again and get on with what you were doing.',
        correct: true,
      },
    ],
  },
  practice: {
    kind: 'plan',
    itemKind: 'step',
    prompt: 'Write a line to say when your most familiar thought turns up.',
    suggestions: [
      'Say: “I am having the thought that I have to act on this”',
      'Say: “There’s that thought again”, and carry on',
    ],
  },
  sources: ['wang-2020'],
  evidence:
    'The rebound shows up across many lab studies. They were not trials of eating disorder treatment, and offering this phrase is our suggestion.',
};
