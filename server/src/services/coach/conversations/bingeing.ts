import { EAT_NOW, FED, HUNGRY } from './questions';
import { RANK, urgeTool, type Situation, type Step } from './script';
import { ONE_SERVING } from './vocabulary';

const WHY_BINGE_URGES =
  'Binge urges usually have ordinary causes. Too little food raises the odds, and so do hard feelings. Then your brain learns the times and places where it has happened, and starts asking ahead. None of that is weakness. Regular meals ease the first cause, and each urge you meet differently teaches something new.';

const RIDE_IT: Step = {
  say: [
    'Then this may be a feeling or a cue talking. An urge rises and falls, and you can have it without obeying it. Move to another room and start the tool, which will stay with you. What was happening just before it began?',
    "Then let's give the urge some room without acting on it. Sit somewhere away from the kitchen and start the tool. Your next meal stays as planned. What do you think set it off?",
  ],
  action: urgeTool('binge'),
  anyAnswer: {
    say: 'Thank you for putting it into words. An urge often turns up when something else needs looking after, such as rest, comfort or company. Choose one of those and give yourself a little of it while the urge runs its course.',
    action: urgeTool('binge'),
  },
};

const AFTER_A_BINGE: readonly Step[] = [
  {
    say: "For now, go for comfort: loose clothes, something warm, and a show or a voice you like. Stay away from mirrors and scales. You don't have to think this through until you feel steadier.",
  },
  {
    say: 'The harsh voice says it is keeping you in line, but shame tends to feed the next binge. Try one fair sentence instead: "I was struggling, and I can still look after myself."',
  },
  {
    say: 'When you feel ready, look back with curiosity. Had it been a long time since you ate? Was there a feeling building? A short reflection, with no amounts, turns this into something you can use.',
  },
];

export const BINGEING: readonly Situation[] = [
  {
    id: 'binge-urge',
    rank: RANK.behaviour + 4,
    behaviours: ['binge:urge'],
    cues: [
      'can not be trusted|(?:will|going to) eat (?:them|it) all',
      'all i want (?:to do )?is (?:to )?eat|(?:just|only) want to eat|keep opening the|looking for more',
      'if i (?:eat|have) (?:one|a|any)(?: \\w+)? i will|(?:do not|can not) trust myself',
      'trying not to eat (?:the|all|more|another|any ?more)|(?:going|about) to lose control|want to keep eating',
      'cravings?|(?:fridge|cupboard|kitchen|food) is calling|(?:standing|stood|sat|sitting) (?:in|at|by|outside) (?:front of )?(?:the )?(?:kitchen|fridge|cupboard|drive thru)',
      'keep (?:going|walking) (?:back )?(?:to|into) the (?:kitchen|fridge)|if i start (?:eating )?i will not stop',
      '(?:about|going|want) to order (?:a |so much |loads)|(?:bought|ordered) (?:all|loads|a load|so much|a bunch)',
    ],
    why: WHY_BINGE_URGES,
    lessonId: 'L01',
    open: [
      {
        say: [
          "That pull can be so strong, and you've paused to say it, which gives you some room. One check first, because it changes what helps: are you hungry, or is a meal or snack due or missed?",
          "Another wave, and you've caught it again. It doesn't undo anything. Same check as always: are you hungry, or is food due?",
        ],
        action: urgeTool('binge'),
        answers: [
          { chip: "I'm hungry or food is due", means: ['yes'], cues: HUNGRY, next: EAT_NOW },
          { chip: "No, I've eaten", means: ['no'], cues: FED, next: RIDE_IT },
          {
            chip: "I'm not sure",
            means: ['unsure'],
            next: {
              say: 'Hunger can be hard to read, so when in doubt, eat. Have an ordinary meal or snack, sitting down. If the urge is still there afterwards, the tool can help you ride it out.',
              action: urgeTool('binge'),
            },
          },
        ],
        anyAnswer: {
          say: "I can't be sure from that, so here's the rule of thumb. If it's been a few hours, or today's food was light, eat an ordinary meal or snack now. If you've eaten well and recently, move to another room and start the tool.",
          action: urgeTool('binge'),
        },
      },
    ],
    more: [
      {
        say: "You don't have to make the urge go away, or promise anything about later. If food is due, eat it. If you've eaten, change rooms and give your hands and eyes something absorbing, like a puzzle or a message to a friend.",
        action: urgeTool('binge'),
      },
      {
        say: 'The urge is promising relief. Think past the first few minutes, to how it usually leaves you. What were you hoping it would give you: comfort, a break, numbness? That need is real, and there may be a kinder way to meet it.',
      },
      {
        say: 'No food is banned, now or tomorrow. Knowing that can take some of the urgency out. Decide when your next meal or snack is, so that your body knows more is coming.',
      },
    ],
    followUps: [
      {
        cues: ['lose it|if i start'],
        next: {
          say: "It makes sense to be afraid of starting. Going hungry is what makes a binge likelier, though. If food is due, plate it, sit down away from the kitchen, and plan what you'll do straight after.",
        },
      },
      {
        cues: ['(?:will|could) not (?:be able to )?stop|lose control|turn into|once i start'],
        next: {
          say: "That fear makes sense, and staying hungry makes it likelier. Put your food on a plate, sit away from the kitchen, and decide what you'll do straight after. If it does become more than you planned, there's still nothing to make up for.",
        },
      },
    ],
  },
  {
    id: 'mid-binge',
    rank: RANK.behaviour + 8,
    behaviours: ['binge:now'],
    cues: [
      'can not stop eating|i am eating (?:\\w+ ){1,3}out of the (?:jar|tub|box|bin)|still eating and|started (?:eating|bingeing) and',
    ],
    why: WHY_BINGE_URGES,
    lessonId: 'L01',
    open: [
      {
        say: "You reached out in the thick of it, and that's hard to do. It isn't too late: any moment can be where it stops. Put down what you're holding and take your phone to another room. Nothing needs making up for afterwards.",
        action: urgeTool('binge'),
      },
    ],
    more: [
      {
        say: '"I\'ve started, so I may as well carry on" is a very common thought, and it isn\'t true. If stopping feels impossible, try only slowing down: sit, use a plate, and take one breath out before you go on.',
        action: urgeTool('binge'),
      },
      ...AFTER_A_BINGE,
    ],
  },
  {
    id: 'binged',
    rank: RANK.behaviour + 7,
    cues: [
      '(?:ate|eaten|had) (?:\\w+ ){0,4}in one (?:go|sitting)|(?:finished|ate) (?:off )?the (?:entire|whole|lot)|could not stop (?:myself )?eating',
    ],
    behaviours: ['binge:done'],
    unless: [`^(?!.*\\b(?:binge|and then|could not stop)).*${ONE_SERVING}`],
    why: "A binge usually has a run-up: too little food, a hard feeling, tiredness, or a broken food rule. Afterwards, shame says to cut back, and cutting back sets up the next one. It's a cycle and no flaw in you. The easiest place to break it is by eating your next meal as usual.",
    lessonId: 'L10',
    open: [
      {
        say: [
          "I'm sorry, the time after a binge can feel awful. You haven't ruined anything, and there's nothing to make up for. What helps most is having your next meal as usual. What's loudest right now?",
          "That's painful, especially when it has happened before. You came back here, which matters. Your next meal still goes ahead as normal. What's hardest at the moment?",
        ],
        answers: [
          {
            chip: 'The shame',
            cues: ['shame|ashamed|guilt|guilty|disgusting|disgusted|gross|hate myself|pig|failure'],
            next: {
              say: 'Shame says this shows who you are. All it shows is that you were struggling, as very many people do in just this way. Put a hand somewhere comforting and say what you\'d say to a friend: "That was hard, and you still deserve care."',
            },
          },
          { chip: 'I want to make up for it', next: { situation: 'making-up' } },
          { chip: 'I feel so full', next: { situation: 'fullness' } },
        ],
      },
    ],
    more: AFTER_A_BINGE,
  },
  {
    id: 'binge-pattern',
    rank: RANK.behaviour + 1,
    behaviours: ['binge:habit'],
    cues: [
      '(?:out of|no|lose|losing) control (?:around|with|over) (?:food|eating)|addicted to (?:food|sugar)|(?:food|sugar) addict\\w*',
      'no (?:willpower|will power|self control)|emotional eating|comfort eat\\w*|stress eat\\w*|eat(?:ing)? (?:in secret|my feelings)',
    ],
    why: WHY_BINGE_URGES,
    lessonId: 'L02',
    open: [
      {
        say: "Going round this again and again is exhausting, and it isn't about willpower. What happens earlier in the day often matters most. Do you tend to go a long time without eating, or try to cut back?",
        answers: [
          {
            chip: 'Yes, I often do',
            means: ['yes', 'unsure'],
            cues: [...HUNGRY, 'skip|try to be good|cut back'],
            next: {
              say: "That's very common, and it's the most useful place to start. Being underfed raises the odds of a binge. Try regular meals with snacks between, by the clock, whatever happened the night before. Could you set tomorrow's times now?",
              anyAnswer: {
                say: "It can feel backwards to eat more regularly when you're afraid of eating. Start with the one meal you miss most often, and treat it as an experiment for this week.",
              },
            },
          },
          {
            chip: 'No, I eat regularly',
            means: ['no'],
            cues: ['regularly|normally'],
            next: {
              say: "That's a good base to keep. Then look at the hour before a binge: where you are, who's around and what you feel. Pick the earliest sign, and plan one thing to do when it appears.",
            },
          },
        ],
      },
    ],
    more: [
      {
        say: 'Banning a food tends to make it louder. Is there one you only ever eat in a binge? Having it as part of an ordinary meal, in company if you can, starts to take its power away.',
      },
      {
        say: 'Make one plan for your hardest time of day, in the form "If it is evening and I feel the pull, then I will message a friend". Deciding ahead is easier than deciding in the moment.',
      },
      {
        say: "Bingeing responds to treatment for many people, and you needn't wait until it's worse. You could tell a doctor: \"I keep losing control with food and it's distressing me.\"",
      },
    ],
  },
  {
    id: 'food-thoughts',
    rank: RANK.behaviour,
    cues: [
      'food (?:noise|thoughts)|(?:think|thinking|thoughts|obsessing|obsessed) (?:about|of|over|with) (?:food|eating|what to eat|what i (?:am|will|can))',
      'all i (?:can )?think about is (?:food|eating)|food is all i|food (?:is )?(?:always )?(?:on my mind|in my head)',
    ],
    why: 'A brain that is short of food, or expects to be, keeps food at the front of your mind. Strict rules can do the same. Pushing the thoughts away tends to bring them back, so regular eating and letting them pass usually work better than fighting.',
    lessonId: 'L06',
    open: [
      {
        say: "Having food on your mind all the time is draining. It's often a sign of a body that isn't getting enough, or isn't sure it will. Have you been eating regularly today?",
        answers: [
          {
            chip: 'Not really',
            means: ['no', 'unsure'],
            cues: HUNGRY,
            next: {
              say: 'Then the thoughts are probably doing their job, and asking for food. Have a meal or snack now, and decide when the next will be. They tend to quieten as eating becomes dependable.',
              action: urgeTool('restrict'),
            },
          },
          {
            chip: 'Yes, I have',
            means: ['yes'],
            cues: FED,
            next: {
              say: 'Keep that going, as it can take a while for your mind to trust it. Meanwhile, try not to wrestle. Say "there\'s a food thought", let it be there, and turn back to what you were doing.',
            },
          },
        ],
      },
    ],
    more: [
      {
        say: 'Endless deciding keeps food in your head. Settle the time of your next meal and roughly what it will be. When the thought returns, you can answer "that\'s already decided".',
      },
    ],
  },
];
