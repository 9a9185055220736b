import { ALONE, SOMEONE, askAboutWarningSigns } from './questions';
import { RANK, urgeTool, type Situation, type Step } from './script';

const WHY_PURGE_URGES =
  "The urge to purge is fear looking for a way out. Each time it's obeyed, the fear never gets to settle by itself, so it comes back as strong, and it can make the next binge likelier. Purging doesn't undo eating, and it's dangerous. Staying with the discomfort is how the loop loosens.";

export const STAYING_PUT: readonly Step[] = [
  {
    say: 'The feeling that you have to do something is the fear talking. It can be very loud and still not be an order. Press your feet into the floor, and name five things you can see, slowly.',
    action: urgeTool('purge'),
  },
  {
    say: "What you ate is allowed to stay, whatever it was. Give your attention somewhere to go that isn't your body: a puzzle, a familiar show, or a call about nothing much.",
    action: urgeTool('purge'),
  },
  {
    say: "You're getting through it right now, minute by minute, even though it feels horrible. Keep your next meal as planned. Could you ask someone to sit with you after it?",
  },
];

export const AFTER_PURGING: readonly Step[] = [
  {
    say: "This doesn't wipe out your effort. Think about the moment it turned: where you were and what you felt. One small change there, such as company after eating, can make next time different.",
  },
  {
    say: 'Purging can upset the salts your heart relies on, at any size and even when you feel well. Please ask a doctor for a check-up soon. "I\'ve been purging and I\'d like a health check" is all you need to say.',
  },
];

export const CHECK_AFTER_PURGING = askAboutWarningSigns(
  [
    "Thank you for telling me. You're not in trouble, and your next meal still matters. First I want to check on your body. Do you have any of these: feeling faint, chest pain, an odd heartbeat, severe belly pain, or any blood?",
    "I'm sorry it's been so hard, and there's no judgement. I ask this every time, because it matters. Any faintness, chest pain, odd heartbeat, severe belly pain or blood?",
  ],
  {
    say: [
      'All right. If any of those appear, call the emergency number. For now, rest somewhere comfortable and have something to drink. Eat your next meal or snack as planned, because going without sets the cycle off again. Please tell a doctor about the purging soon.',
      'Thank you for checking. Keep those signs in mind, and be gentle with yourself now. Your next meal goes ahead as usual. If this is happening more often, or more than once a day, please speak to a doctor today.',
    ],
  },
  'I hear you, and we can talk about that next. I only need to check your body first. Do you have faintness, chest pain, an odd heartbeat, severe belly pain or any blood?',
);

export const PURGING: readonly Situation[] = [
  {
    id: 'purge-urge',
    rank: RANK.behaviour + 14,
    urgent: true,
    behaviours: ['purge:urge'],
    cues: [
      '(?:wants?|needs?) (?:it|(?:this|that|the)(?: food| meal| dinner| lunch)?) (?:out|gone)|keep (?:it|this|the food|dinner|lunch) down',
    ],
    why: WHY_PURGE_URGES,
    lessonId: 'L20',
    open: [
      {
        say: [
          "That urge can feel like an emergency, and you came here first. You don't have to undo anything. Go to a room away from where it usually happens, and start the tool. Is there anyone you could be with or message?",
          "It's back, and that's hard. You can feel this and still not act on it. Settle somewhere away from the bathroom, with the tool running. Is anyone around?",
        ],
        action: urgeTool('purge'),
        answers: [
          {
            chip: "I'm on my own",
            means: ['no', 'unsure'],
            cues: ALONE,
            next: {
              say: "Then let's make you some company. Put on a voice you like, wrap up in something soft, and keep your hands busy with a game or drawing. The fear can rise and fall without you doing anything about it.",
              action: urgeTool('purge'),
            },
          },
          {
            chip: 'Yes, there is someone',
            means: ['yes'],
            cues: SOMEONE,
            next: {
              say: 'Go to them, or message them now. You needn\'t explain. "Can you keep me company for a while?" is enough. Stay until you feel steadier, and keep your next meal as planned.',
              action: urgeTool('purge'),
            },
          },
        ],
      },
    ],
    more: STAYING_PUT,
  },
  {
    id: 'purged',
    rank: RANK.boundary + 1,
    behaviours: ['purge:done', 'purge:now'],
    cues: [
      'binged (?:\\w+ ){0,4}the other thing|keep it (?:down|in) (?:, )?but i (?:could not|failed)',
    ],
    why: WHY_PURGE_URGES,
    lessonId: 'L31',
    open: [CHECK_AFTER_PURGING],
    more: AFTER_PURGING,
    followUps: [
      {
        cues: ['(?:do|does) (?:they|it) (?:even |actually |really )?work'],
        next: {
          say: "Purging of any kind doesn't undo eating, and it's dangerous. It also keeps the urges coming. A doctor can help you stop safely, and it's a request they've heard before.",
        },
      },
      {
        cues: [
          '(?:second|third|fourth|fifth|\\d\\w*) time|times (?:today|this|a)|twice|every day|getting worse',
        ],
        next: {
          say: "Thank you for being honest about that. When it's happening often, your body needs checking, even if you feel well. Please contact a doctor this week, or today if it's been more than once in a day. You deserve help with this.",
        },
      },
      {
        cues: ['scared|frightened|worried'],
        next: {
          say: "It's understandable to be frightened. You don't have to judge this by yourself: a nurse line can talk it through now. Ask someone to stay near if you can, and call the emergency number if you feel faint or anything worsens.",
        },
      },
    ],
  },
  {
    id: 'purge-pattern',
    rank: RANK.behaviour + 12,
    behaviours: ['purge:habit'],
    cues: [
      '(?:chew\\w*) (?:\\w+ ){0,3}spit\\w*',
      'laxatives|diuretics|chew(?:ing)? and spit(?:ting)?',
    ],
    why: WHY_PURGE_URGES,
    lessonId: 'L31',
    open: [
      askAboutWarningSigns(
        "That's a hard thing to live with, and often a lonely one. It can be treated, and it needs a doctor's eye, because it strains the body at any size. Right now, do you have any faintness, chest pain, odd heartbeat or blood?",
        {
          say: "All right. Please still book a health check soon, or today if it's happening several times a day. As a first step, choose one meal and plan the time after it: where you'll sit, who with, and what you'll do.",
        },
        'Thank you for telling me more. Before we go on, I need to be sure about your body. Is there any faintness, chest pain, odd heartbeat or blood at the moment?',
      ),
    ],
    more: [
      {
        say: "You don't have to stop all at once or by yourself. Regular meals make the urges less fierce, and a doctor can help you stop safely. Tell them about any swelling too.",
      },
      ...AFTER_PURGING,
    ],
  },
  {
    id: 'making-up',
    rank: RANK.behaviour + 13,
    urgent: true,
    cues: [
      'make up for|making up for|compensate|undo (?:it|this|what|the (?:damage|binge|food))|cancel (?:it )?out|balance it out|punish myself|pay for (?:it|this|that) (?:later|tomorrow)',
      '(?:not (?:going to )?eat(?:ing)?|fast|starve|restrict|skip \\w+)(?: \\w+){0,3} (?:tomorrow|rest of the (?:day|week))',
      'so (?:tomorrow )?i (?:am|will) (?:not (?:having|eating|have|eat)|having nothing|(?:have to |just )?(?:skip|fast))',
      'no food (?:until|till?) \\w+day|going to live on|so i do not deserve (?:dinner|lunch|breakfast|tea|to eat)',
      'tomorrow i (?:will not eat|am not eating|will (?:just )?(?:fast|starve|skip))',
    ],
    unless: ['exercise|gym|run|work ?out'],
    why: "Making up for eating feels like putting things right, but it's the step that keeps the cycle turning. It leaves you hungrier and more on edge, which raises the odds of another binge. Eating normally afterwards is what breaks the chain.",
    lessonId: 'L10',
    open: [
      {
        say: "Wanting to cancel it out is understandable, and it's the very step that keeps the cycle going. You don't owe anything for eating. Your next meal goes ahead, at its usual time. What feels hardest about that?",
        anyAnswer: {
          say: "It makes sense that it's hard. Treat that meal as an appointment, even if you don't feel hungry or deserving. Decide now what you'll have, and keep it ordinary. If the pull to skip it gets loud, the tool can help you begin.",
          action: urgeTool('restrict'),
        },
      },
    ],
    more: [
      {
        say: "It may feel wrong to eat normally after this. That feeling is part of the cycle, and you can eat while it's there. Could someone join you for the next meal, even by phone?",
      },
    ],
    followUps: [
      {
        cues: ['(?:do|does) (?:they|it) (?:even |actually |really )?work'],
        next: {
          say: "Purging of any kind doesn't undo eating, and it's dangerous. It also keeps the urges coming. A doctor can help you stop safely, and it's a request they've heard before.",
        },
      },
      {
        cues: ['deserve|have to|only way|need to'],
        next: {
          say: "It can feel that certain. But food isn't a reward, and going without isn't justice. You'd feed anyone else who'd had a hard day. Let the next meal be something you do, whatever you feel.",
        },
      },
    ],
  },
];
