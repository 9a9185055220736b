import { SAFE_NOW } from './disclosures';
import { CRISIS_HELP, RANK, type Situation } from './script';
import { EATING } from './vocabulary';

const LISTENING = [
  'Thank you for telling me more.',
  'I hear you.',
  "That's a lot to be dealing with.",
  "I'm glad you said that.",
  'That sounds hard.',
];

/** Last resorts, for a message whose subject is clear though its meaning is not. */
export const BROAD: readonly Situation[] = [
  {
    id: 'something-heavy',
    rank: RANK.vague + 8,
    cues: [
      'police|(?:in|to) (?:the )?hospital|hospice|cancer|court|evicted|(?<!by )accident|prison|stalk\\w+|death|dead|dying(?! for| to)|surgery|social services|nightmares',
      'something (?:really |very )?(?:bad|awful|terrible|horrible) happened|what (?:he|she|they) did|happened to me|when i was (?:a (?:kid|child)|little|young|younger|\\d+)',
    ],
    open: [
      {
        say: "That sounds serious, and I'm sorry. I can't follow it as well as it deserves, so I won't guess. If you're in danger, please use the emergency number. Otherwise, is there a person you could talk it through with? I can help with how it's affecting you now.",
        action: CRISIS_HELP,
        chips: ['I feel anxious', 'I feel low', "I'm having an urge"],
      },
    ],
  },
  {
    id: 'something-unsaid',
    rank: RANK.disclosure - 1,
    cues: [
      'something (?:\\w+ )?happened (?:at|on|last|to|with|when)|did something to me|what (?:he|she|they) did to me',
    ],
    open: [
      {
        say: "I'm sorry. You don't have to say what it was unless you want to. When something shakes us, eating often suffers, so keep food simple and don't go without. Are you safe at the moment?",
        action: CRISIS_HELP,
        answers: SAFE_NOW,
      },
    ],
  },
  {
    id: 'about-food',
    rank: RANK.vague - 1,
    aside: true,
    broad: true,
    cues: [...EATING, 'kitchen|anorexi\\w+|bulimi\\w+'],
    leads: LISTENING,
    open: [
      {
        say: [
          "I'm glad you told me. I can tell this is about food, and I don't want to guess the rest. Whatever you have or haven't eaten, you're not in trouble here, there's nothing to make up for, and your next meal still goes ahead. Which of these is closest?",
          "I can tell this is about eating, but not quite what you need. If a meal or snack is due, that's the place to start. Is one of these near?",
        ],
        chips: [
          'I want to binge',
          'I feel guilty for eating',
          "I'm scared to eat",
          'I want to purge',
        ],
      },
    ],
  },
  {
    id: 'about-body',
    rank: RANK.vague - 2,
    aside: true,
    broad: true,
    cues: [
      'body|weight|fat|thin|skinny|size|thighs|stomach|belly|my (?:face|arms|legs)|i look(?! at| for)|\\d+ ?(?:kg|lbs?)',
    ],
    leads: LISTENING,
    open: [
      {
        say: 'I think this is about your body, though I may have it wrong. However you feel about it today, it deserves food, rest and comfortable clothes. Which of these is closest?',
        chips: [
          'I feel bad about my body',
          "I'm scared of gaining weight",
          'Someone made a comment',
        ],
      },
    ],
  },
  {
    id: 'about-people',
    rank: RANK.vague - 3,
    aside: true,
    broad: true,
    cues: [
      'mum|dad|parents|family|partner|husband|wife|boyfriend|girlfriend|friends?|sister|brother|kids|flatmates?|roommates?|everyone|people',
    ],
    leads: LISTENING,
    open: [
      {
        say: "Things with other people can stay with us for hours. I haven't followed all of it and I don't want to guess, but whatever you feel about it is allowed, and it needn't be taken out on you or your meals. Is one of these close?",
        chips: ['I feel lonely', 'I feel angry', 'I feel ashamed', 'I want to tell someone'],
      },
    ],
  },
];
