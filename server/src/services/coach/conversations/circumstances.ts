import { RANK, urgeTool, type Situation } from './script';

export const CIRCUMSTANCES: readonly Situation[] = [
  {
    id: 'faith-fast',
    rank: RANK.boundary + 10,
    cues: ['ramadan|yom kippur|(?:for|during) lent|religious fast\\w*|navratri'],
    open: [
      {
        say: "It's hard when something sacred pulls against recovery. Fasting can set an eating problem going again, so please talk to a doctor first. Many traditions excuse people whose health is at risk, and offer other ways to take part. Is there a faith leader you'd trust to ask?",
        anyAnswer: {
          say: 'Whoever you ask, you could say: "I have a health condition that fasting makes worse. How else can I observe?" Looking after your health can be part of your faith, and you needn\'t give anyone the details.',
        },
      },
    ],
  },
  {
    id: 'food-around',
    rank: RANK.circumstance + 2,
    cues: ['trigger foods?|(?:food|grocery) shop\\w*|supermarket|grocery store'],
    why: 'Foods that are forbidden, or that have been part of binges, become strong cues. Seeing them sets off wanting or fear before you have decided anything. Being well fed, and meeting them in ordinary meals, weakens that over time.',
    lessonId: 'L11',
    open: [
      {
        say: "Being surrounded by food that feels loaded is tiring. It's hardest when you're underfed, so keep your meals regular, and eat before you shop. Nothing has to be banned. Is it more that you're afraid of bingeing, or afraid to eat it at all?",
        chips: ["I'm afraid I'll binge", "I'm scared to eat it"],
      },
    ],
  },
  {
    id: 'missing-old-body',
    rank: RANK.circumstance + 3,
    cues: [
      'at least i was (?:thin|skinny|small)|old (?:photos|pics|pictures)|happier (?:then|when i)',
    ],
    why: 'Memory edits. It keeps the picture and the compliments, and drops the cold, the fear and everything you missed. That is why the past can look best on the days when recovery is hardest.',
    lessonId: 'L34',
    open: [
      {
        say: "Missing an earlier body is a real kind of grief, and you can feel it without going back. Pictures and memories leave a lot out. If you're looking at any, put them away for today. What was life like then, outside the frame?",
        anyAnswer: {
          say: 'Both can be true: you can miss parts of it, and it can have cost you dearly. Try writing down what it took from you, to read when the pictures start talking. Your next meal still goes ahead.',
        },
      },
    ],
  },
  {
    id: 'not-understood-by-others',
    rank: RANK.circumstance + 4,
    cues: [
      'no one takes?|not taken seriously',
      '(?:she|he|they|mum|dad|parents|family|partner|husband|wife|boyfriend|girlfriend|friends|people) (?:just )?(?:does|do|did|will) not (?:even |really )?(?:get it|understand|believe|listen|take (?:it|me) seriously)',
      '(?:said|says|told me|tell me|telling me|tells me) (?:to )?just (?:eat|stop|have|get over)|(?:making|forcing|nagging|pressuring) me (?:to )?eat|food police',
    ],
    open: [
      {
        say: "It's lonely when the people near you don't get it. This isn't a choice or a matter of willpower, whatever they think. It can help to ask for one specific thing, such as \"Please don't comment on my plate, just sit with me\". What would you most like them to do?",
        anyAnswer: {
          say: "You're allowed to ask for what helps. Try it in writing, or at a calm time away from food. Eating disorder charities have guides for families that can do some of the explaining for you.",
        },
      },
    ],
  },
  {
    id: 'not-the-type',
    rank: RANK.circumstance + 4,
    cues: [
      '(?:i am|as|being) an? (?:\\w+ ){0,4}(?:man|guy|bloke|male)|too old (?:for|to)|at my age|teenage girls?|girls? (?:problem|thing|disease)|grown (?:man|woman|adult)',
    ],
    open: [
      {
        say: "Eating problems affect people of every age, gender and size, and the stereotype keeps many of them silent for years. You belong here as much as anyone. What's been happening for you?",
        chips: ['I keep bingeing', "I've been restricting", 'I keep purging'],
      },
    ],
  },
  {
    id: 'weight-lost',
    rank: RANK.behaviour + 11,
    cues: [
      'i (?:have |am |just |finally )*(?:lost|dropped|losing|down) (?:\\w+ ){0,3}(?:weight|pounds|lbs|kg|kilos?|stone|sizes?|\\d+(?:kg|lbs?))|(?:weight|number|scale) (?:went|is|has gone) down',
    ],
    open: [
      {
        say: "I won't cheer that or tell you off, because an eating problem would make use of either. It's worth letting a doctor know, today if it has been fast. You still need regular meals. How has eating been lately?",
        chips: ["I've been restricting", "I'm scared to eat", 'I keep purging'],
      },
    ],
  },
  {
    id: 'pressure-to-change',
    rank: RANK.boundary + 5,
    cues: [
      '(?:says|said|told me|wants me|telling me|tells me) (?:that )?(?:i (?:need|have|should) )?(?:to )?(?:lose (?:some )?weight|be (?:leaner|lighter|thinner|smaller)|slim down|diet|make weight)',
    ],
    open: [
      {
        say: "That's a hard thing to be told, especially with what you're dealing with. Advice like that can be harmful for someone with an eating problem, whoever gives it. Please don't act on it before talking to a professional who knows about your eating. Today's meals stay as they were.",
      },
    ],
  },
  {
    id: 'found-out',
    rank: RANK.behaviour + 17,
    cues: [
      'found (?:the|my|all the) (?:wrappers|stash|food|packets|diary)|caught me|walked in on me|confronted me|(?:he|she|they|mum|dad|husband|wife|partner) (?:found out|knows now)',
    ],
    open: [
      {
        say: "Being found out before you chose to tell can feel so exposing. You haven't done something wicked: you've been struggling in private. You could say, \"This is hard to talk about. I'm having trouble with food, and I need kindness more than questions.\" How are you feeling?",
        chips: ['I feel ashamed', 'I feel anxious', "They don't understand"],
      },
    ],
  },
  {
    id: 'did-it',
    rank: RANK.circumstance,
    aside: true,
    cues: ['^(?:\\w+ )?(?:, )?i (?:just )?did it(?: anyway)?$'],
    open: [
      {
        say: "Thank you for coming back to tell me. I don't want to assume which way it went, and any answer is welcome here. What happened?",
        chips: ['I rode out the urge', 'I managed to eat', 'I binged', 'I purged'],
      },
    ],
  },
  {
    id: 'wants-reassurance',
    rank: RANK.vague + 7,
    aside: true,
    cues: [
      'tell me (?:that )?(?:it|i|everything) (?:is|will|am)|(?:will|is) (?:it|everything) (?:going to )?be (?:ok|alright)|reassur\\w+|encourage\\w*|pep talk|(?:say|tell me) something (?:nice|kind|good)',
    ],
    open: [
      {
        say: "I can't see the future, so here is what I can honestly say. Feelings this strong do shift. You deserve food and kindness today, exactly as you are. And part of you is on your side, or you wouldn't have written.",
      },
    ],
  },
  {
    id: 'new-here',
    rank: RANK.vague + 3,
    cues: [
      'i am new|think i (?:might )?have a problem|first time (?:using|here|on)|just (?:got |been |was )?diagnosed|i have (?:an eating disorder|anorexia|bulimia|bed|binge eating disorder|arfid|osfed)|i am (?:anorexic|bulimic)|(?:starting|started|in) recovery|relationship with food',
    ],
    open: [
      {
        say: "I'm glad you're here. You don't need to have it worked out. The steadiest place to begin is eating regularly, with a doctor or therapist alongside if you can. What's been hardest lately?",
        chips: [
          'I keep bingeing',
          "I'm scared to eat",
          'I keep purging',
          'I feel bad about my body',
        ],
      },
    ],
  },
  {
    id: 'does-it-work',
    rank: RANK.vague + 7,
    aside: true,
    cues: [
      '^(?:but |and )?(?:does|will|would) (?:it|this|that|any of this) (?:even |actually |really )?(?:work|help)',
    ],
    open: [
      {
        say: "I can't promise that. What I suggest draws on treatments that help many people, but this app hasn't been tested in a trial and doesn't replace care. You could try one step as an experiment, and judge by what happens.",
      },
    ],
  },
  {
    id: 'reaching-out',
    rank: RANK.vague + 7,
    aside: true,
    cues: [
      'i (?:could|will|can|might|just|have|am going to)? ?(?:text|call|ring|message|tell|texted|called|rang|messaged) (?:my|him|her|them|a friend|someone)',
    ],
    open: [
      {
        say: "Reaching for a person is a good move, and it isn't easy. You can keep it simple: \"I'm having a hard time, can you keep me company?\" If they don't answer straight away, that isn't a no.",
      },
    ],
    light: true,
  },
  {
    id: 'wants-the-tool',
    rank: RANK.vague + 6,
    aside: true,
    cues: [
      '(?:start|open|use|try|need) (?:the |a |an )?(?:urge )?tool|breathing exercises?|help me breathe|ground me|grounding',
    ],
    open: [
      {
        say: 'You can start it from here. It asks a couple of quick things first, so that it offers what fits. Come back afterwards if you like, however it goes.',
        action: urgeTool('other'),
      },
    ],
  },
];
