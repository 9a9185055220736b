import { RANK, urgeTool, type Situation, type Step } from './script';

const WHY_SLIPS =
  "New learning sits beside the old pattern without erasing it, so the old one can return under stress or in a new place. That's expected. What matters most is what follows: treating a slip as total defeat invites another, and going back to routine ends it.";

const AFTER_A_SLIP: readonly Step[] = [
  {
    say: "Everything you learnt is still yours. There's no need to wait for tomorrow or Monday, and no need to be stricter. Recovery picks up again at your next ordinary meal.",
  },
  {
    say: "Look at the days before, kindly. Were meals slipping, or sleep, or was something stressful going on? Choose one of those to shore up. If it's been happening more often, let a doctor or your care team know.",
  },
];

export const WHAT_HELPED: Step = {
  say: "That's worth remembering. Whatever played a part, you were the one who did it. Add it to your plan while it's fresh, and keep your next meal as usual. If urges come back, this still counts.",
};

export const PROGRESS: readonly Situation[] = [
  {
    id: 'win',
    unlessCued: 'likely-win',
    rank: RANK.behaviour,
    behaviours: ['binge:resisted', 'purge:resisted'],
    cues: [
      'rode out (?:an|the|my) urge|i (?:finally )?(?:asked for help|told (?:my|someone) \\w*$|opened up|booked)|took a rest day',
      'made it through|(?:and|but) did not go to the (?:bathroom|toilet) after\\w*|without (?:running|going) to the (?:bathroom|toilet)',
      'rode (?:it|the urge) out|(?:urge|it) (?:has )?passed|got through (?:it|the|dinner|lunch)|kept it down',
      '(?:managed|was able) to (?:eat|finish|have|rest)|(?:actually|finally) (?:ate|had|finished)|(?:ate|had|finished) (?:all (?:of )?my|three|3|a proper) \\w+|(?:ate|had) (?:breakfast|lunch|dinner) (?:today|for the first)|finished my|(?:ate|had|tried|faced) (?:a|my) fear food|^i (?:just )?ate(?: it| something| some)?$',
    ],
    // Nothing that may be pride in eating less is ever cheered.
    unless: ['lost|less|only|under|but|sad|awful|hate|wish|not proud|scared|anxious'],
    open: [
      {
        say: [
          "I'm glad you told me. Looking after yourself like that takes real effort, and each time gives your brain something new to learn from. What helped?",
          "That's another step, and it counts even if it felt messy. What made it possible this time?",
        ],
        anyAnswer: WHAT_HELPED,
      },
    ],
    more: [
      {
        say: "Let yourself notice it before moving on. You could tell someone who'd be pleased, or write a line to read on a harder day.",
      },
    ],
    glad: true,
    followUps: [
      {
        cues: ['guilty|guilt|regret|feel (?:bad|sick|awful)'],
        next: { situation: 'guilt-after-eating' },
      },
      { cues: ['wobbl\\w+|shaky|uneasy|but now'], next: { situation: 'mixed-win' } },
      {
        cues: ['first time|in (?:years|months|ages)'],
        next: {
          say: "After so long, that's a big thing. You've shown yourself it can be done, and that stays true even if next time is hard.",
        },
      },
    ],
  },
  {
    // Pride in going without is put in much the same words, so this has to suit both.
    id: 'likely-win',
    rank: RANK.behaviour,
    open: [
      {
        say: "I'm glad you told me. Every time you feed yourself, rest or loosen an old rule, it's a real step, however ordinary it looks from outside. Those are the ones to be proud of, and your next meal still goes ahead. How does it feel now?",
        chips: ['I feel good', 'I feel guilty for eating', 'I feel anxious'],
        anyAnswer: {
          say: 'Mixed feelings are common after doing something differently, and all of them are allowed. If it was a step towards looking after yourself, write a line about it to read on a harder day.',
        },
      },
    ],
    glad: true,
  },
  {
    // "A good day" can mean eating less, so the coach asks before it cheers.
    id: 'good-news',
    rank: RANK.feeling - 1,
    cues: [
      'proud|went (?:\\w+ )?well|good day|a (?:small |big |little )?win|victory|good news|celebrate',
    ],
    unless: ['not (?:a |had a |having a )?good day'],
    open: [
      {
        say: "I'd like to hear about it. The things worth marking here are the ones where you looked after yourself, however small. What happened?",
        chips: ['I rode out an urge', 'I ate a fear food', 'I asked for help'],
        anyAnswer: {
          say: "Thank you for sharing that. If it meant feeding yourself, resting or letting someone in, it's a real step, and worth writing down for a harder day. What made it possible?",
        },
      },
    ],
    glad: true,
    followUps: [
      {
        cues: ['first time|in (?:years|months|ages)'],
        next: {
          say: 'That makes it all the more worth noticing. If it was a step towards looking after yourself, let someone who cares about you know.',
        },
      },
    ],
    light: true,
  },
  {
    id: 'mixed-win',
    rank: RANK.feeling + 7,
    behaviours: ['binge:resisted', 'purge:resisted'],
    cues: ['(?:ate|had|finished) (?:my )?(?:breakfast|lunch|dinner|meal|snack)(?: \\w+){0,2} but'],
    open: [
      {
        say: "Getting through doesn't always feel like a win, and it can leave you raw, with the feelings still there. That's no sign you did it wrong. Go gently, and make sure you have your next meal or snack. What's hardest now?",
        anyAnswer: {
          say: "That's hard to sit with, and you're doing it without the old way out. Give yourself some comfort: warmth, a familiar voice, or a message to someone kind.",
        },
      },
    ],
  },
  {
    id: 'slip',
    rank: RANK.circumstance + 7,
    cues: [
      '(?:days|weeks|months) clean',
      '(?:all|work|progress|effort) (?:\\w+ ){0,2}for nothing',
      'relapsed|relapsing|relapse|slipped|slipping|slip|(?:messed|screwed|fucked) (?:it )?up|blew it|ruined (?:it|everything|my|all)|did it again|happened again|gave in|caved|square one|back to old|(?:broke|lost) my streak|was doing (?:so |really )?(?:well|good)|i failed|going backwards',
    ],
    why: WHY_SLIPS,
    lessonId: 'L36',
    open: [
      {
        say: "I'm sorry, that's disheartening. A slip is one event, and it doesn't erase what you've built. The way back is your next ordinary meal, with nothing to make up for. Would you like to say what happened?",
        chips: ['I binged', 'I purged', "I've been restricting"],
      },
    ],
    more: AFTER_A_SLIP,
    followUps: [{ cues: ['whole|packet|all of (?:it|them)|ate'], next: { situation: 'binged' } }],
  },
  {
    id: 'fear-of-relapse',
    rank: RANK.behaviour + 5,
    cues: [
      'discharged|leaving (?:treatment|hospital|inpatient)|(?:therapy|treatment) (?:is )?(?:ending|ends|ended)',
      'wobbling|wobbly|wobble|sliding|old (?:habits|ways|thoughts)|creeping (?:back|in)',
      '(?:scared|afraid|worried|terrified|fear|what if|do not want|going|about|might|close)(?: \\w+){0,4} (?:relapse|relapsing|slip|slipping|go back to|comes? back)|(?:thoughts|urges|voice|habits|it) (?:are|is) (?:coming|creeping) back',
    ],
    why: WHY_SLIPS,
    lessonId: 'L39',
    open: [
      {
        say: "That fear shows how much your recovery matters to you, and noticing early is a skill. Old thoughts can return without you having to follow them. What's the first sign, for you, that things are sliding?",
        anyAnswer: {
          say: "That's useful to know. Turn it into a plan: \"If I notice that, then I'll go back to regular meals and tell one person.\" Put it in your plan with their name. If it's already happening, this is a good week to tell them.",
        },
      },
    ],
    more: AFTER_A_SLIP.slice(1),
  },
  {
    id: 'two-minds',
    rank: RANK.behaviour + 1,
    cues: [
      'part (?:of me )?that wants',
      'like being (?:ill|sick|anorexic)|only thing i am good at|part of me (?:wants|does not want|likes)',
      '(?:sick|tired) of (?:this|my|having (?:an?|this)) (?:illness|eating disorder|disorder|disease)|hate (?:this|my) (?:illness|eating disorder)',
      '(?:not|if i|sure i) (?:even |really |actually )?(?:want|ready) to (?:recover|get better|change|let go)|miss my eating disorder|no motivation|unmotivated|motivation|recovery is (?:so |too |really )?(?:hard|exhausting)|(?:tired|sick) of (?:recovery|trying|fighting)|worth it|who (?:i am|am i) without',
    ],
    why: 'An eating problem usually does something for a person, such as numbing, soothing or giving a sense of control. So part of you may want to keep it while another part wants out. Most people start recovery in two minds.',
    lessonId: 'L40',
    open: [
      {
        when: 'feel_in_control',
        say: "Being in two minds is part of recovery, and you needn't be sure to carry on. When you joined, you wanted to feel more in control. What would you do with your days if food had less say in them?",
        anyAnswer: {
          say: "Hold on to whatever part of that you want. Put it in your plan as a reason, for the times when you can't feel it. Motivation often follows action, so the next meal is enough for now.",
        },
      },
      {
        say: "Being in two minds is part of recovery, and it's honest to say so. This may have helped you cope, and it has cost you too. You only have to choose the next meal. What has it taken that you'd like back?",
        anyAnswer: {
          say: "That's worth keeping in sight. You could add it to your plan as a reason, in your own words. You can go on feeling torn and still take the next step.",
        },
      },
    ],
  },
  {
    id: 'can-i-recover',
    rank: RANK.circumstance + 7,
    cues: [
      '(?:will|can) i (?:ever )?(?:get better|recover|be normal|be free)|(?:does|will) (?:it|this) (?:ever )?(?:get (?:better|easier)|end|stop|go away)|recovery (?:even |really )?possible|do people (?:\\w+ )?recover|how long (?:does|will) recovery|want to (?:get better|recover|be normal)|where (?:do i|to) (?:start|begin)',
    ],
    open: [
      {
        say: "I can't promise how it will go for you, but many people do recover, including after many years. It's rarely a straight line. The usual first step is eating regularly, and the next is letting a professional help. Which feels more possible this week?",
        chips: ['Eating regularly', 'Seeing a doctor'],
      },
    ],
  },
  {
    id: 'night',
    rank: RANK.circumstance,
    cues: [
      'can not sleep|insomnia|(?:still|wide|lying) awake|middle of the night|[1-4] ?am|(?:at|every) night|nights?(?: time)? (?:are|is)|evenings|keep waking',
    ],
    why: 'By night you are tired, often alone, and sometimes short of food from the day. All three make urges stronger and thoughts darker. Eating enough earlier, with a planned evening snack, often helps.',
    lessonId: 'L15',
    open: [
      {
        say: "Nights can be the hardest, when everything is quiet and feels bigger. Nothing has to be solved before morning. If you're hungry, have something to eat, whatever the time. What's keeping you up?",
        chips: ["I'm having an urge", 'My thoughts are racing', 'I feel lonely'],
      },
    ],
    more: [
      {
        say: 'Resting counts, even without sleep. Keep the light low and put on something familiar to listen to. Whatever tonight is like, have breakfast as usual.',
      },
    ],
  },
  {
    id: 'why-urges',
    rank: RANK.vague + 4,
    cues: [
      'why am i like this|why (?:do i|can not i|can i not) (?:keep doing this|do this|(?:just )?stop)',
      'why (?:\\w+ ){0,4}urges?|what (?:is an|are|causes) urges?|how long (?:\\w+ ){0,3}urges?',
    ],
    why: 'Urges are learnt. Hunger, a hard feeling or a familiar time and place sets one off, because the behaviour once brought relief there. They rise and fall, and can come back. Each time you respond differently, you build a new response. Hunger is the exception to riding it out: it needs food.',
    lessonId: 'L03',
    open: [
      {
        say: 'Urges tend to follow hunger, hard feelings and familiar cues. Think of your last one: when had you eaten, where were you, and what were you feeling? A reflection can help you spot the pattern.',
      },
    ],
  },
  {
    id: 'some-urge',
    rank: RANK.feeling + 8,
    cues: [
      '^it is (?:so |really )?bad (?:tonight|today|right now)$|about to (?:ruin|mess|blow|do something|do it)|want to do it again|(?:behaviou?rs|symptoms) tonight',
      'urges?|triggered|tempted|about to (?:give in|cave)',
    ],
    unless: ['^(?:why|what|how long)'],
    open: [
      {
        say: [
          "That can feel overwhelming, and you've done well to pause. An urge isn't an order. Put your feet on the floor and breathe out slowly. Different urges need different help, so which is it pulling you towards?",
          "You've noticed it, and that gives you a choice. Take one easy breath out. Which kind is it this time?",
        ],
        answers: [
          {
            chip: 'Bingeing',
            cues: ['^(?:to )?(?:binge|bingeing|eat|eating|food)$'],
            next: { situation: 'binge-urge' },
          },
          {
            chip: 'Purging',
            cues: ['^(?:to )?(?:purge|purging)$|^both$'],
            next: { situation: 'purge-urge' },
          },
          { chip: 'Not eating', cues: ['^restricting$'], next: { situation: 'restrict-urge' } },
          {
            chip: 'Something else',
            next: {
              say: "If it's an urge to hurt yourself, please use Get help now. For checking, exercise or another habit, eat first if food is due, then move away from where it happens and let the tool keep you company.",
              action: urgeTool('other'),
            },
          },
        ],
      },
    ],
  },
  {
    id: 'checked-over',
    rank: RANK.vague,
    open: [
      {
        say: "I'm glad you've been seen. That may have been frightening. Follow their advice, make sure they know about your eating, and call again if anything comes back. How are you feeling now?",
        chips: ['I feel anxious', 'I feel ashamed'],
      },
    ],
  },
];
