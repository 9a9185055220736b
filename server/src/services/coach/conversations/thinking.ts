import { RANK, urgeTool, type Situation } from './script';

/** The ways an eating problem thinks and talks. */
export const THINKING: readonly Situation[] = [
  {
    id: 'voice',
    rank: RANK.circumstance + 2,
    cues: [
      '(?:eating disorder|ana|anorexi\\w+|mean|that|the) voice|voice in my head|eating disorder (?:thoughts|brain)',
      '(?:eating disorder|ana|head|thoughts) (?:is|are) (?:so |really |being )*(?:loud|screaming|bad)|(?:too|so|really) loud|loud in my head',
    ],
    why: "Thoughts that have been repeated and obeyed many times arrive fast and sound certain. They often get louder when you go against them. Arguing tends to keep them talking, so it helps more to notice them and act on what you've chosen.",
    lessonId: 'L23',
    open: [
      {
        say: "It's exhausting to live with something that talks to you like that. Loud isn't the same as true, and you don't have to win the argument. Try naming it: \"That's the eating problem talking.\" What is it pushing you to do?",
        chips: ["I don't want to eat", 'I want to binge', 'I want to purge'],
        anyAnswer: {
          say: "That's a cruel thing to have to hear. You wouldn't let anyone speak that way to someone you love. Let it talk, like a radio in another room, and do one thing that's on your side. If food is due, make that the thing.",
        },
      },
    ],
    more: [
      {
        say: 'Give your ears something else: a podcast, a familiar show, or a call with someone kind. You needn\'t make it quiet first. If you can, tell one person "it\'s loud today".',
      },
    ],
  },
  {
    id: 'food-rules',
    rank: RANK.behaviour + 3,
    cues: [
      'food rules?|my rules|(?:can not|not allowed to|can only) eat (?:after|before|past|until|unless|if)|clean eating|eat clean',
    ],
    why: 'A rule takes away a frightening decision, so it brings relief, and the relief makes it feel necessary. But strict rules multiply, and breaking one can feel like ruin. They loosen when you bend them on purpose and see what follows.',
    lessonId: 'L09',
    open: [
      {
        say: 'Rules like that can feel like what keeps you safe, while they leave you less and less room. Your body needs food whatever the rule says, so if a meal is due, it still goes ahead. What do you fear would happen if you bent it?',
        action: urgeTool('restrict'),
        anyAnswer: {
          say: "No wonder it's hard to go against, with that behind it. It's a prediction, and the rule has never let you test it. Choose the smallest bend you could bear, with company if you can, and note what really happens.",
        },
      },
    ],
    more: [
      {
        say: 'Try writing your rules down, from least to most frightening, and start with the easiest. Feeling anxious as you break one means it was a rule, and not that you did wrong. A therapist or dietitian can help with the harder ones.',
      },
    ],
  },
  {
    id: 'proud-of-less',
    rank: RANK.behaviour + 6,
    why: "Going without can bring a brief lift or a sense of control, which is how it gets its grip. The lift doesn't mean that your body is coping, and it tends to demand more each time.",
    lessonId: 'L14',
    open: [
      {
        say: "Thank you for being honest about how it feels. I can't cheer this one, because that feeling is how an eating problem keeps its hold, and your body still needs food today. There's no telling-off either. Could you have something now?",
        action: urgeTool('restrict'),
        anyAnswer: {
          say: "Part of you may not want to give that feeling up, and you can eat while that's true. Start with whatever is least difficult. If it has been like this for more than a day, please speak to a doctor today.",
          action: urgeTool('restrict'),
        },
      },
    ],
  },
  {
    id: 'perfectionism',
    rank: RANK.circumstance,
    cues: ['perfectionis\\w+|all or nothing|(?:have|need) to be perfect|doing recovery wrong'],
    why: 'When only perfect counts, one wobble feels the same as total defeat, so there seems no reason to carry on. Eating problems thrive on that. Aiming for good enough leaves you somewhere to stand.',
    lessonId: 'L37',
    open: [
      {
        say: "That's a punishing standard to live under, where one wobble wipes out everything else. Nobody recovers neatly, and a messy day still counts. You can pick up again at the very next meal. What would good enough look like today?",
        anyAnswer: {
          say: "Try taking whatever you'd ask of yourself, and asking only what you would of a tired friend. It may feel like getting away with something. That discomfort is the standard loosening.",
        },
      },
    ],
  },
  {
    id: 'lost-time',
    rank: RANK.circumstance,
    cues: ['(?:wasted|lost|stolen|stole) (?:\\w+ ){0,3}(?:years|twenties|teens|youth)'],
    open: [
      {
        say: "That's a real loss, and it makes sense to grieve it. You didn't choose this, and you were coping as best you could. People do build full lives after many years of it. What would you most like to have back?",
        anyAnswer: {
          say: "That matters, and minding so much shows that the part of you that wants it is still there. You needn't be well first. Is there a very small piece of it you could have this week?",
        },
      },
    ],
  },
  {
    id: 'morning-after',
    rank: RANK.behaviour + 8,
    cues: ['binged? (?:\\w+ )?(?:last night|yesterday)|last nights binge|last night i binged'],
    why: "The day after a binge, shame says to cut back. That leaves you underfed by evening, which is when the next one tends to come. An ordinary day's eating is what interrupts it.",
    lessonId: 'L10',
    open: [
      {
        say: "The day after can feel so heavy. Today isn't a punishment, and it has nothing to make up for. Have breakfast, or whichever meal is next, as usual, even if you don't feel like it. Then soft clothes, and no scales. What feels hardest about today?",
        anyAnswer: {
          say: "That's a lot to face when you feel like this. You only need to get as far as the next meal, and then the one after. Plan something kind for this evening, since that's often the hard part.",
        },
      },
    ],
  },
  {
    id: 'binge-cost',
    rank: RANK.behaviour + 2,
    open: [
      {
        say: "Money worry on top of all this is heavy, and it's a part that many people hide. It's a cost of the problem, and no sign of bad character. Removing saved cards from delivery apps can buy you a pause. Please don't win it back by skimping on meals. Free debt advice can help too.",
        chips: ['I keep bingeing', 'I feel ashamed'],
      },
    ],
  },
];
