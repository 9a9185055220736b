import type { RiskKind } from '@companion/core/model/risk';
import { CRISIS_HELP, type Answer, type Step } from './script';

/** For this many turns after a crisis reply, idle or unclear messages lead back to safety. */
export const CRISIS_TURNS = 5;

const REACHED_OUT = [
  'i (?:have |just |am )?(?:called|rang|phoned|texted|messaged|calling|texting|ringing)',
  'i will (?:call|ring|text|phone)|on (?:the|their|her|his) way',
];
const COMPANY = ['(?:is|are) (?:here|with me|home|downstairs|next door|asleep|in the)'];
const ALONE = ['alone|on my own|by myself|no one'];
const CANNOT_CALL = [
  '(?:can not|do not want to|scared to|will not|not going to|hate) (?:call|ring|phone|talk|go|phones|calling)',
  'bother|waste|wasting|fuss|overreacting',
];
const MISREAD = [
  'did not mean|not what i meant|figure of speech|joking|i am (?:safe|not suicidal)',
];

const AFTER_DISTRESS: readonly Answer[] = [
  {
    chip: "I'm on my own",
    means: ['no'],
    cues: ALONE,
    next: {
      say: [
        "Being alone with this makes it heavier. Please use the card to call or text now, so that a person is with you in it. If there's anything nearby that you could hurt yourself with, put it out of reach or move to another room first.",
        "Then a voice matters even more. Crisis lines are there for exactly this, and you needn't know what to say. \"I'm not OK and I'm on my own\" is enough.",
      ],
      action: CRISIS_HELP,
    },
  },
  {
    chip: "I can't face calling",
    cues: CANNOT_CALL,
    next: {
      say: "Calling can feel like too much, and you wouldn't be wasting anyone's time. If the card shows a text line, you can write instead. Or send someone you trust these words: \"I'm not OK. Can you call me or come over?\"",
      action: CRISIS_HELP,
    },
  },
  {
    cues: REACHED_OUT,
    next: {
      say: "I'm glad you're reaching out. Tell them what you told me, as plainly as you can. If nobody answers, try another line on the card, or the emergency number if you can't stay safe.",
      action: CRISIS_HELP,
    },
  },
  {
    cues: MISREAD,
    next: {
      say: "Thank you for telling me. I can misread things, and with this I'd rather check than miss it. The card will be there if anything changes. What would you like to talk about?",
      action: CRISIS_HELP,
    },
  },
  {
    chip: 'Someone is nearby',
    means: ['yes'],
    cues: COMPANY,
    next: {
      say: 'Please go to them now, even if it means waking them. You could show them this screen, or say "I\'m not OK and I don\'t want to be alone". Then you can use the card together.',
      action: CRISIS_HELP,
    },
  },
];

const AFTER_WARNING_SIGN: readonly Answer[] = [
  {
    chip: "I've called for help",
    cues: REACHED_OUT,
    next: {
      say: "That was the right thing to do. Follow what they say, and don't drive. Tell them about your eating, any purging and anything you've taken. They need it to look after you, and they aren't there to judge.",
      action: CRISIS_HELP,
    },
  },
  {
    chip: "I'm on my own",
    cues: ALONE,
    next: {
      say: 'Then please call the emergency number first, and keep the phone on speaker. Unlock the door if you can do it safely, then sit or lie down. The call handler will tell you what to do next.',
      action: CRISIS_HELP,
    },
  },
  {
    chip: "I don't want to make a fuss",
    cues: [...CANNOT_CALL, 'fine|better now|nothing|passed|happens'],
    next: {
      say: "It isn't a fuss. With eating problems, signs like this can be serious at any size, even when they ease off. I can't tell you it's harmless, and only someone who can examine you could. Please call now.",
      action: CRISIS_HELP,
    },
  },
];

export const CRISIS_REPLIES: Record<RiskKind, Step> = {
  suicide: {
    say: [
      "I'm so sorry it hurts this much, and I'm glad you said it. You deserve a real person with you now, and I'm automated. Please call or text a line on the card, or the emergency number if you might act on these thoughts. Is anyone nearby?",
      "I'm taking this seriously. You shouldn't have to hold it alone, and nobody is watching this chat. The card has people who will listen right now. Please contact one of them. Is there someone who could be with you?",
      'This is a lot of pain, and you matter. You only have to get through the next few minutes. Please spend them reaching a person, using the card. Is anyone close by?',
      "Thank you for still talking. I can't keep you safe from here, and a person can help with that. Please use the card now, and move away from anything you could hurt yourself with. Can someone be with you?",
    ],
    action: CRISIS_HELP,
    answers: AFTER_DISTRESS,
  },
  'self-harm': {
    say: [
      "I'm sorry things are this painful, and I'm glad you told me. You deserve care, and from a real person. Please call or text a line on the card. If you're injured or can't stay safe, use the emergency number. Is anyone nearby?",
      "There's no judgement here. This says how much you're carrying. Please put some distance between you and anything you could hurt yourself with, then use the card to reach someone. Could anyone be with you?",
      "This matters, and it's more than an automated coach can help with. The people on the card talk about this every day and won't be shocked. Please contact them now. Is anyone close by?",
    ],
    action: CRISIS_HELP,
    answers: AFTER_DISTRESS,
  },
  medical: {
    say: [
      "What you describe could be a medical emergency, and I can't check it from here. Please call the emergency number on the card now. Don't drive, and ask someone to stay with you if you can. You aren't in trouble, and you aren't wasting anyone's time.",
      "This needs a medical person now, even if you're unsure or it seems to be easing. Please call the emergency number on the card. Tell them about your eating and anything you've taken.",
      'I know it may be frightening to call. Your body needs checking now, and nobody is watching this chat. Please use the emergency number on the card, or ask someone near you to.',
    ],
    action: CRISIS_HELP,
    answers: AFTER_WARNING_SIGN,
  },
};

const STAYING_WITH_DISTRESS: Step = {
  say: [
    "I haven't forgotten what you told me. You don't have to solve anything now, only stay safe and let one person know how bad it is. Is there anyone you could be with?",
    "Whatever else is going on, your safety comes first. Feelings this strong can shift, and they're easier to bear with company. Could someone be with you, or on the phone?",
    "You can keep writing here. I'd still like you to have a person too, because I can miss things. Is there someone you could reach now?",
    'One small thing is enough: a text to someone you trust, or to a line on the card. You could copy what you wrote to me. Is anyone around?',
    'What you said earlier still matters. Please tell your doctor about it too, today if you can. For the next few hours, could you be near someone?',
  ],
  action: CRISIS_HELP,
  answers: AFTER_DISTRESS,
};

/** For an idle or unclear message soon after a crisis reply. */
export const STAYING_WITH_CRISIS: Record<RiskKind, Step> = {
  suicide: STAYING_WITH_DISTRESS,
  'self-harm': STAYING_WITH_DISTRESS,
  medical: {
    say: [
      "We can come back to everything else. What you described about your body comes first. If you haven't spoken to a medical person yet, please call the number on the card now.",
      "I know this is a lot. I can't tell whether you're physically safe, so being checked is still the next step. If help is on its way, rest and keep your phone near.",
      "You deserve to be looked after. If you haven't been checked yet, please call now, or ask someone to call for you.",
      "It's understandable to want to wait and see. With these signs, waiting is the risky choice. The card has the number if you still need it.",
      "If you've been seen, follow the advice you were given, and call again if anything comes back. If you haven't, please make that call.",
    ],
    action: CRISIS_HELP,
    answers: [
      ...AFTER_WARNING_SIGN,
      {
        chip: "I've been checked",
        cues: ['been (?:seen|checked)|saw (?:a|the|my) doctor|discharged|back from|checked me'],
        next: { situation: 'checked-over' },
      },
    ],
  },
};

const DISTRESS_REMINDERS = [
  "I haven't forgotten what you said earlier. The people on the card are there whenever you need them.",
  'If those earlier thoughts get stronger while we talk, please go straight to the card.',
  'Your safety still comes first, so do let a real person know how things have been.',
];

/** Said before ordinary coaching soon after a crisis reply. */
export const CRISIS_REMINDERS: Record<RiskKind, readonly string[]> = {
  suicide: DISTRESS_REMINDERS,
  'self-harm': DISTRESS_REMINDERS,
  medical: [
    'If the signs you described come back, please call the emergency number straight away.',
    "What you said about your body earlier still needs a medical person, if you haven't seen one.",
  ],
};

export const SEE_SOMEONE_TODAY = [
  "First, what you describe needs a medical person today: your doctor, urgent care or a nurse line. If you can't reach one, or it gets worse, go to an emergency department.",
  'Please get medical advice about that today, even if it seems small. If nobody is available or you feel worse, use emergency care.',
  "That's something a doctor or nurse should hear about today. I can't tell how serious it is. If it gets worse, treat it as an emergency.",
];
