import type { Step } from './script';

export const ASK_FOR_MORE = 'What else can I do?';
export const ASK_WHY = 'Why does this happen?';

export const COMMON_CHIPS = [
  "I'm having an urge",
  'Eating is hard today',
  'I feel low',
  'I just need to talk',
];

/** These may follow anything at all, so none is cheerful. */
export const NOT_UNDERSTOOD: Step = {
  say: [
    "I'm glad you wrote. I haven't caught all of it, and I'd rather not guess at something that matters. Whatever is going on, you only have the next few minutes to manage: get comfortable, breathe out slowly, and eat if food is due. Is one of these close?",
    "I didn't follow that, which is my limit and no fault of yours. It still counts that you said it. If it's something heavy, it deserves a person, and Get help now lists some. Would one of these help meanwhile?",
    "I may be missing what you mean, and I'm sorry, because it takes effort to write. Let's look after the basics: food if it's due, something warm, and someone near if you can. What's the hardest part right now?",
    "I haven't caught that one, but you can keep going. Let your shoulders drop and take one easy breath out. Is this mostly about food, your body or a feeling?",
    "That's beyond what I can follow, and I'm sorry. Writing it down in a reflection may still help, and you could show it to someone you trust. Would any of these be useful?",
  ],
  chips: COMMON_CHIPS,
};

/** Said before carrying on with the topic, when a message was not understood. */
export const NOT_FOLLOWED = [
  "I may not have understood all of that, so tell me if I've missed something important.",
  "I didn't quite follow, sorry, so I'll stay with what we were talking about.",
  "I'm not sure I caught that, so put me right if this doesn't fit.",
  "Some of that was beyond me, I'm sorry. Here's a thought on what you said before.",
];

export const QUOTING_A_LESSON = [
  'The closest thing I know comes from one of the lessons.',
  'One of the lessons may help with that.',
  'This is from the lessons, and I hope it comes near your question.',
];

export const SAYING_IT_AGAIN = [
  "I've said this before, and it still matters.",
  "This will sound familiar, because my answer hasn't changed.",
  "I'd rather say this twice than leave it out.",
  'Forgive me for coming back to this.',
  "You've heard this from me already, and I do mean it.",
];

/** Help that is safe whatever the topic, hunger included: nothing here puts off eating. */
export const ANY_TOPIC: readonly Step[] = [
  {
    say: "When it stays this hard, go back to basics. If a meal or snack is due, that comes first. Then get warm, and sit somewhere that feels safe. You're allowed to make the next hour very small.",
  },
  {
    say: 'This is a lot to manage by yourself. Could you send one person a message? "Having a rough time, can you keep me company for a bit?" asks for help without explaining anything.',
  },
  {
    say: "Think of someone you love feeling exactly as you do now. What would you say to them? Try saying it to yourself, in the same tone, even if you don't believe it yet.",
  },
  {
    say: 'Try putting a few words in front of the loudest thought: "I\'m having the thought that...". It can stay. You\'re only stepping back far enough to choose what you do next.',
  },
  {
    say: 'Think back to a time when it was this hard and you got through. What helped, even slightly? If you can, put it in your plan, so that it is waiting for you next time.',
  },
  {
    say: "It keeps coming back, and that's tiring. It's also a good reason to have more than an app on your side. Could you write down two sentences about today, to show a doctor or someone you trust?",
  },
];
