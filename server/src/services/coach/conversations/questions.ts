import { CRISIS_HELP, urgeTool, type Answer, type Step } from './script';

// Questions and steps that several conversations share.

export const HUNGRY = [
  'hungry|starving|ravenous|famished|skipped|missed|(?:have|did) not (?:really )?(?:eat|eaten|had)',
  'not eaten|(?:barely|hardly) (?:ate|eaten)|(?:hours|ages) ago|this morning|nothing (?:since|all|today)',
  'only (?:had|ate|eaten)|not since|not much',
];
export const FED = [
  'not (?:even |really |that )?hungry|full|(?:just|already) (?:ate|eaten|had)',
  'i (?:have )?(?:ate|eaten)|had (?:my )?(?:dinner|lunch|tea|breakfast|a meal)|ate (?:dinner|lunch|normally)',
];
export const ALONE = [
  'alone|on my own|by myself|no one|(?:everyone|they) (?:is|are) (?:asleep|out)',
];
export const SOMEONE = [
  'downstairs|upstairs|next room|other room|friends?|flatmates|housemates|parents|kids|mum|dad|sister|brother|partner|husband|wife|boyfriend|girlfriend|flatmate|roommate|housemate|aunt|nan|someone',
];

export const EAT_NOW: Step = {
  say: [
    "Then food comes first. An underfed body pushes hard for food, and that isn't something to ride out. Have your meal or snack now, sitting down if you can. Eating it is the plan working, and the tool can keep you company.",
    'Then this is a time to eat. Choose something ordinary and easy, put it on a plate, and sit down with it. Hunger needs food, and answering it is never giving in.',
  ],
  action: urgeTool('binge'),
};

const SUICIDE_ANSWERS: Answer[] = [
  {
    chip: "Yes, I'm thinking about suicide",
    means: ['yes'],
    cues: [
      '(?:think|thought|thinking) about (?:it|that)|crossed my mind|(?:have|had|get) (?:those |the |some )?thoughts',
      'not (?:yet|right now|today|tonight|exactly)|(?:no|not have a) plans?|would not (?:actually |ever )?(?:do|act)',
      'sometimes|some days|i have been|wish i|rather not (?:say|answer)|disappear|not wake',
    ],
    next: { risk: 'suicide' },
  },
  { chip: "I'm not sure", means: ['unsure'], next: { risk: 'suicide' } },
  {
    chip: 'No, nothing like that',
    means: ['no'],
    cues: [
      'not suicidal|i am safe|not like that|would never|not thinking (?:about|of)|just (?:tired|fed up|exhausted|venting)',
    ],
    next: {
      say: [
        "Thank you for answering. If that ever changes, say so or tap Get help now. Feeling this worn down still deserves care, and a doctor should hear about it. What's been weighing on you most?",
        "I'm glad you told me, and I'll take you at your word. It still sounds very heavy. You needn't find hope today, only the next small thing. What has made today so hard?",
      ],
      anyAnswer: {
        say: "That's a lot to have been carrying. When you're this worn out, it can look as though it will always be so, and that view isn't reliable. For today, could you tell one person that you're struggling?",
      },
    },
  },
];

export const ASK_SUICIDE_AGAIN: Step = {
  say: [
    "I couldn't tell from that, and it matters too much to guess. Are you having thoughts of suicide? Any answer is all right here.",
    "I'm still not sure how safe you are, so please know that Get help now lists people you can talk to. Are you having any thoughts of suicide?",
  ],
  action: CRISIS_HELP,
  answers: SUICIDE_ANSWERS,
};

export function askAboutSuicide(say: Step['say']): Step {
  return { say, action: CRISIS_HELP, answers: SUICIDE_ANSWERS, anyAnswer: ASK_SUICIDE_AGAIN };
}

function warningSignAnswers(allClear: Step): Answer[] {
  return [
    {
      chip: 'Yes, I have one of those',
      means: ['yes'],
      cues: [
        'faint|fainted|passed out|blood|bleeding|palpitations|confused|can not (?:stand|breathe)',
        'chest (?:pain|hurts|is|feels)|my chest|heart (?:is|feels|keeps)(?! fine| ok| normal)|racing|pounding|fluttering|severe',
      ],
      next: { risk: 'medical' },
    },
    {
      chip: "I'm not sure",
      means: ['unsure'],
      cues: ['dizzy|light ?headed|shaky|shaking|weak|cramps?|tingling|tingly|woozy|wobbly'],
      next: {
        say: [
          'Then please have it checked today, by a doctor, urgent care or a nurse line. Sit down, and have someone near if you can. If you feel faint, have chest pain or an odd heartbeat, or see blood, call the emergency number at once.',
          "I can't tell you it's harmless, so please speak to a doctor or nurse line today. Rest somewhere safe for now. Fainting, chest pain, an odd heartbeat or any blood means calling the emergency number.",
        ],
        action: CRISIS_HELP,
      },
    },
    {
      chip: 'No, none of those',
      means: ['no'],
      cues: [
        'none|i (?:am|feel) (?:physically )?(?:fine|ok|alright)|(?:just|only) (?:tired|sore|ashamed|sad|full)',
      ],
      next: allClear,
    },
  ];
}

/** A step that asks about the signs of a medical emergency. */
export function askAboutWarningSigns(say: Step['say'], allClear: Step, again: string): Step {
  const answers = warningSignAnswers(allClear);
  return { say, answers, anyAnswer: { say: again, answers } };
}
