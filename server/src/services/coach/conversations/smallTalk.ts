import { COMMON_CHIPS } from './repair';
import { CRISIS_HELP, RANK, urgeTool, type Situation } from './script';

// Any of these may follow a painful disclosure, so none is cheerful.
export const SMALL_TALK: readonly Situation[] = [
  {
    id: 'what-are-you',
    rank: RANK.circumstance + 9,
    aside: true,
    cues: [
      'are you (?:even |just |actually )?(?:an? )?(?:real|human|person|bot|robot|ai|therapist|doctor|chatgpt|machine)|(?:who|what) are you|is this (?:an? )?(?:real|bot|ai|person|human)|am i talking to|is (?:there )?an? (?:actual|real) (?:person|human)|what can you do',
    ],
    open: [
      {
        say: "I'm an automated coach, not a person or a therapist. I can be wrong, and nobody is watching this chat. I can help you through an urge, a meal or a hard moment, and Get help now lists real people.",
        chips: COMMON_CHIPS,
      },
    ],
  },
  {
    id: 'wants-a-person',
    rank: RANK.circumstance + 9,
    aside: true,
    cues: [
      '(?:talk|speak) to (?:a |an )?(?:real|actual|human|person)|(?:need|want) a (?:real )?(?:human|person)|helpline|hotline',
    ],
    open: [
      {
        say: "That's a good instinct. I can't put you through to anyone, but Get help now lists lines answered by real people, and you needn't be in an emergency to use them.",
        action: CRISIS_HELP,
      },
    ],
  },
  {
    id: 'privacy',
    rank: RANK.circumstance + 9,
    aside: true,
    cues: [
      'is this (?:chat )?(?:private|confidential|anonymous)|(?:who|anyone|someone) (?:can |else |will )?(?:see|sees|read|reads|reading) (?:this|my|these)|(?:will you|going to) (?:tell|report|call)',
    ],
    open: [
      {
        say: "Nobody is watching this chat, and I can't contact anyone. Your messages are stored with your account, and other members and moderators can't see them. You can clear the conversation whenever you like.",
      },
    ],
  },
  {
    id: 'cross-with-coach',
    rank: RANK.circumstance + 10,
    aside: true,
    cues: [
      '(?:you are|this is|this app is|you) (?:so |just |fucking |completely |really )*(?:useless|stupid|rubbish|shit|crap|dumb|suck|no help|a joke|bullshit|annoying|not (?:helping|listening|helpful))|(?:fuck|screw|hate) (?:you|off|this app)|shut up|piss off',
      'you (?:do not|can not|would not) (?:even |really )?(?:understand|get it|care|know|listen)|(?:stupid|dumb|useless|just a) (?:bot|app|robot|machine)|you (?:already|just) said|not what i (?:said|meant|asked)|easy for you',
    ],
    open: [
      {
        say: [
          "I'm sorry. You came for help and I've missed the mark. I'm automated and I do get things wrong, and you're allowed to be cross about it. Tell me the main thing in a few words and I'll try again, or Get help now lists real people.",
          "That's fair, and I'm sorry. I can't understand this as a person would, and you deserve someone who can. If you'd like to carry on with me, which of these is nearest?",
        ],
        action: CRISIS_HELP,
        chips: COMMON_CHIPS,
      },
    ],
  },
  {
    id: 'not-working',
    rank: RANK.vague + 6,
    aside: true,
    cues: [
      'i hate (?:this|it)$',
      '(?:did|does|is|will) not (?:really )?(?:work|working|help|helping)|never works|tried (?:that|it|everything)|already tried|still (?:there|here|strong|want to|feel)|getting (?:worse|stronger)|not going away',
      '(?:too|so|really) (?:hard(?! on)|strong|intense)|easier said|^(?:but |no )?i (?:just |really )?can not(?: do (?:it|that|this))?$|^i do not want to$|not think i can',
    ],
    leads: [
      "I'm sorry it's this hard. That doesn't mean you're doing it wrong.",
      'I believe you. This really is difficult.',
      "Thank you for saying so. Let's come at it another way.",
    ],
    open: [
      {
        say: "It's wearing when nothing seems to shift, and it doesn't mean you're doing it wrong. Tell me what you're up against, and we can try something else.",
        chips: COMMON_CHIPS,
      },
    ],
  },
  {
    id: 'what-if',
    rank: RANK.vague + 3,
    aside: true,
    broad: true,
    cues: [
      'what if|(?:they|theyll|he|she|parents|mum|dad) (?:will |would |is going to |are going to )?(?:be (?:so )?(?:angry|mad|upset|furious)|freak)',
    ],
    leads: [
      "That's an understandable worry. It's a prediction, though, and you needn't settle it now.",
      'Fear is good at writing the worst ending. You only have to manage the next step.',
    ],
    open: [
      {
        say: "That sounds like a worry that's been going round. It's a prediction, and you needn't settle it now. Is it mostly about food, your body or other people?",
        chips: ["I'm scared to eat", "I'm scared of gaining weight", 'I want to tell someone'],
      },
    ],
  },
  {
    id: 'asks-for-help',
    rank: RANK.vague + 2,
    aside: true,
    cues: [
      'what else|what (?:do|should|can|shall) i do|what now|now what|what to do|anything else|tell me more|any (?:tips|ideas|advice)|how do i|^how$|help(?! me see)|struggling|sos',
    ],
    leads: [
      "Here's something you could try.",
      'One more idea.',
      'This may help.',
      "Let's take one more step.",
    ],
    open: [
      {
        when: 'night',
        say: "You've reached out, and things often feel worst at this hour. Put your feet on the floor or feel the bed under you, and breathe out slowly. We'll take one thing at a time. Which is closest?",
        chips: ["I'm having an urge", 'I just binged', "I can't sleep", 'I feel low'],
      },
      {
        say: "You've reached out, and that's the first step. Put your feet on the floor and let one breath out slowly. We'll take one thing at a time. Which is closest?",
        chips: COMMON_CHIPS,
      },
    ],
  },
  {
    id: 'unsure',
    rank: RANK.smallTalk + 1,
    aside: true,
    cues: [
      '^(?:i )?(?:really |just )?do not (?:even |really )?know|^(?:i am )?not sure|^(?:no|nope|nah|not really|maybe|nothing|ugh|meh|hmm?|whatever|i do not care)$',
    ],
    leads: [
      "That's all right. You don't need to have an answer.",
      "That's fine, there's no pressure.",
      'We can leave that for now.',
    ],
    open: [
      {
        say: [
          "That's all right. It can be hard to put into words. We can start anywhere, so pick whichever of these is nearest.",
          'No pressure. If nothing has a name yet, check the basics: have you eaten, are you warm, and is there someone you could be near?',
        ],
        chips: COMMON_CHIPS,
      },
    ],
  },
  {
    id: 'agrees',
    rank: RANK.smallTalk + 2,
    aside: true,
    cues: [
      '^i know(?: \\w+){0,3}$',
      '^(?:ugh )?(?:ok|yes|yeah|yep|sure|alright|right|fine|done|i guess|true|got it)(?: ok| then| done)?$|i (?:will|can|could) (?:try|do|give)|will do|makes sense|you are right|good idea|^ok (?:, )?i (?:will|am|have|did)',
    ],
    open: [
      {
        say: [
          'All right. Go at your own pace, and be gentle with yourself. You can come back at any time, however things go.',
          'One small step is enough for now. If something gets in the way, tell me what it is and we can work with that.',
          "Go gently. You don't have to feel sure about it to begin.",
        ],
      },
    ],
    light: true,
  },
  {
    id: 'will-eat',
    rank: RANK.vague + 7,
    unless: ['if i|it all|everything|them all'],
    aside: true,
    cues: [
      '^(?:ok )?(?:, )?(?:i am )?(?:making|cooking|having|getting) (?:some |a |my )?(?:eggs|toast|food|dinner|lunch|breakfast|pasta|soup|sandwich|snack|something)|(?:could|will) order something|(?:heating|warming) (?:it|some\\w*) up|^i have (?:got )?(?:some |a )?(?:soup|toast|bread|cereal|eggs|pasta|sandwich)$|^(?:ok )?one bite',
      '(?:i will|going to|i could|i can|maybe i will|might) (?:go (?:and )?)?(?:try (?:to |and )?)?(?:eat|have (?:some|a(?! think| look| go| bath| shower)|my)|make (?:some|a|myself some)|get (?:some food|a snack))|maybe (?:some |a bit of |a )?(?:toast|soup|snack|sandwich|cereal|yogh?urt|banana|pasta|rice|food)|^(?:ok )?(?:, )?i am eating(?: it)?(?: now)?$|(?:had|took) (?:a|the first|one|a few) bites?',
    ],
    open: [
      {
        say: [
          "That's a good step, and you don't have to feel sure about it. Sit down with it, and keep going even if the thoughts get loud. Your next meal or snack still goes ahead as usual.",
          'Feeding yourself is the right call. Take it a bite at a time, and have something kind lined up for afterwards.',
        ],
        action: urgeTool('restrict'),
      },
    ],
    light: true,
  },
  {
    id: 'feeling-better',
    rank: RANK.vague + 5,
    aside: true,
    cues: [
      '(?:feel|feeling|am|bit|little|doing) (?:\\w+ )?(?:better|calmer|good|great|happy)(?! at| for| enough| off| when| if)|(?:that|it|this) (?:really )?(?:helped|helps)|i am (?:ok|fine|alright)|easing|calmed down',
    ],
    open: [
      {
        say: [
          "I'm glad to hear that. If something helped, it's worth noting for next time. Keep your next meal as usual, and if things dip again, that's no setback.",
          "That's good to hear. Steadier moments are a good time to add a line to your plan, or just to rest.",
        ],
      },
    ],
    light: true,
  },
  {
    id: 'thanks',
    rank: RANK.smallTalk + 4,
    aside: true,
    cues: ['thanks|thank you|cheers|appreciate'],
    open: [
      {
        say: [
          "You're welcome. It took something to talk about it. Be gentle with yourself, and come back whenever you need to.",
          "I'm glad you reached out. You did the hard part, and you can come back at any hour.",
        ],
      },
    ],
    light: true,
  },
  {
    id: 'goodbye',
    rank: RANK.smallTalk + 5,
    aside: true,
    cues: [
      'bye|goodbye|good ?night|night night|^night$|see you|talk (?:to you )?(?:later|tomorrow)|have to go(?: now)?$|going to (?:bed|sleep)|(?:try|go) (?:to|and) (?:sleep|bed)',
    ],
    open: [
      {
        when: 'night',
        say: 'Rest as well as you can. Whatever today held, tomorrow starts with breakfast as usual. The tools and Get help now are there all night.',
      },
      {
        say: [
          'Take care of yourself. Keep your next meal, and come back whenever you like. The tools and Get help now are there at any hour.',
          "Goodbye for now. You don't need a reason to come back.",
        ],
      },
    ],
    light: true,
  },
  {
    id: 'sorry',
    rank: RANK.smallTalk + 3,
    aside: true,
    cues: ['sorry|apologi[sz]e'],
    open: [
      {
        say: "There's nothing to apologise for. You can be however you are here. What would help now?",
        chips: COMMON_CHIPS,
      },
    ],
    light: true,
  },
  {
    id: 'hello',
    rank: RANK.smallTalk,
    aside: true,
    cues: [
      '^(?:hi+|hey+|hello|hiya|heya|yo|good (?:morning|evening|afternoon)|morning)(?: there| coach| again)?$|(?:anyone|you) there|how are you',
    ],
    open: [
      {
        when: 'night',
        say: "Hello. It's late, and I'm glad you came here. What's going on tonight?",
        chips: ["I'm having an urge", "I can't sleep", 'I feel low'],
      },
      {
        say: [
          "Hello, I'm glad you're here. What's going on for you right now?",
          'Hello again. How are things at the moment?',
        ],
        chips: COMMON_CHIPS,
      },
    ],
    light: true,
  },
];
