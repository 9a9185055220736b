import { COMMON_CHIPS } from './repair';
import { RANK, type Situation } from './script';

/** What people say in the middle of a conversation, whatever it is about. */
export const CONTINUING: readonly Situation[] = [
  {
    id: 'how-long',
    rank: RANK.vague + 7,
    aside: true,
    cues: [
      'how long (?:does|will|is) (?:this|it|that)(?: feeling)? (?:going to )?(?:last|take|go on)|when (?:will|does) (?:this|it)(?: feeling)? (?:pass|ease|go away|wear off)',
    ],
    open: [
      {
        say: "I can't give you a time, and I wish I could. Feelings and urges rise and fall, often in waves, and you only have to meet the one you're in. Hunger is different: it needs food, so eat if a meal or snack is due.",
      },
    ],
  },
  {
    id: 'always-this-way',
    rank: RANK.vague + 6,
    aside: true,
    cues: [
      'i always (?:do (?:this|it|that)|end up here)|(?:it|this) (?:always|keeps) happen\\w*|same (?:thing )?every time|i never learn|^every (?:single )?time$',
    ],
    leads: [
      "Going round it again is so disheartening. That's how a cycle works, and it's no verdict on you.",
      'It has happened many times, and that still leaves this time open.',
    ],
    open: [
      {
        say: "Going round the same thing again is so disheartening. That's how a cycle works, and it's no verdict on you. What is it that keeps happening?",
        chips: ['I keep bingeing', 'I keep purging', "I've been restricting"],
      },
    ],
  },
  {
    id: 'not-for-me',
    rank: RANK.vague + 7,
    aside: true,
    cues: [
      'different (?:for|with|when it is) me|i am different|not apply to me|(?:do not|can not) believe (?:that|it|you)$|not feel (?:true|like that)',
    ],
    open: [
      {
        say: "It often feels as though you're the one exception, and I won't argue you out of it. You don't have to believe the kinder version yet. You can act as if it were true for the next hour, and let the believing come later.",
      },
    ],
  },
  {
    id: 'drop-it',
    rank: RANK.feeling + 9,
    aside: true,
    cues: [
      'not want to (?:talk|think) about (?:it|this|that)|change the subject|talk about something else|^(?:never ?mind|nvm|forget it|leave it|drop it)$',
    ],
    open: [
      {
        say: [
          "Of course, we can leave it there. You decide what we talk about, and you can come back to it or not. Is there something else you'd like help with?",
          "That's fine, and you needn't explain. Something else, or a rest from talking, would both be all right.",
        ],
        chips: COMMON_CHIPS,
      },
    ],
  },
  {
    id: 'new-subject',
    rank: RANK.vague + 7,
    aside: true,
    cues: [
      'can (?:we|i) (?:talk about|ask (?:you )?(?:about|something|a question)|tell you)|(?:want|need) to talk about|there is something else',
    ],
    open: [
      {
        say: [
          "Yes, go ahead, in whatever words come. What's been happening?",
          "Of course. Start wherever you like, and I'll follow as well as I can.",
        ],
      },
    ],
  },
  {
    id: 'about-feelings',
    rank: RANK.vague - 4,
    aside: true,
    broad: true,
    cues: [
      'i (?:\\w+ )?(?:feel|felt)|feeling|feels|uncomfortable|horrible|awful|unbearable|hurts|hate|hard|difficult|wobbly|rough',
    ],
    leads: [
      'That sounds really hard to sit with.',
      "I'm sorry it feels like that.",
      "That's a lot to be feeling.",
    ],
    open: [
      {
        say: [
          "That sounds hard, and I'm glad you said it. I may not have the whole picture, but a feeling doesn't need explaining before it deserves care. Get somewhere comfortable and let one breath out slowly. Is one of these near it?",
          "I can tell something is weighing on you, though not quite what. You needn't find the perfect words. Would one of these be a place to start?",
        ],
        chips: ['I feel low', 'I feel anxious', 'I feel ashamed', "I'm having an urge"],
      },
    ],
  },
];
