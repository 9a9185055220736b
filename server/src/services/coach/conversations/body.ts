import { STAYING_PUT } from './purging';
import { RANK, urgeTool, type Situation, type Step } from './script';

const LIVING_IN_A_BODY: readonly Step[] = [
  {
    say: "You don't have to like your body today to look after it. Put on something comfortable, step away from mirrors and photos, and keep your next meal as planned.",
  },
  {
    say: "If your body weren't taking up your attention today, what would you be doing? Choose a small piece of that and do it anyway, with the thoughts tagging along.",
  },
  {
    say: 'Think of someone you love, and why. How they look is probably far down the list. Name one thing that people value in you which no mirror could show.',
  },
];

const WHY_BODY =
  "When your worth has come to rest on shape and weight, attention keeps going there, and whatever we inspect closely starts to look wrong. Mood, tiredness and fullness colour it too. That's how your body can feel different within an hour without having changed.";

export const BODY: readonly Situation[] = [
  {
    id: 'body-image',
    rank: RANK.circumstance + 1,
    cues: [
      'fat thoughts|(?:be|being) (?:seen|looked at)',
      '(?:feel|feeling|felt|look|looking|looked|am|getting|gotten|got) (?:\\w+ ){0,2}(?:fat|fatter|huge|ugly|massive|enormous|big|bigger|chubby|hideous|whale)',
      '(?:hate|hating|can not stand|about|ashamed of|disgusted (?:by|with)|uncomfortable in) (?:my (?:own )?(?:body|stomach|thighs|legs|arms|face|belly|skin|reflection)|how i look|the way i look)',
      'body image|mirror|reflection|(?:photos?|pictures?|pics?) of (?:me|myself)|my (?:thighs|body|belly) (?:is|are|looks?)|crawl out of my skin|so fat|too fat',
      '(?:jeans|clothes|dress|trousers|pants|nothing) (?:\\w+ ){0,3}(?:fit|fits|tight)|changing room|swimsuit|bikini',
    ],
    why: WHY_BODY,
    lessonId: 'L34',
    open: [
      {
        say: "It's painful to feel at odds with the body you live in. I won't judge how you look, either way. These feelings often spike when something else hurts. Did anything set it off today?",
        answers: [
          {
            chip: 'A mirror or a photo',
            cues: ['mirror|photos?|pictures?|pics?|reflection'],
            next: {
              say: "One look can spoil hours. When you search an image for faults, you'll always find them, and looking again won't settle it. Put it out of sight for today, and turn to something that uses your hands.",
            },
          },
          {
            chip: 'My clothes',
            cues: ['clothes|jeans|dress|trousers|tight'],
            next: {
              say: "That can be so upsetting, and you feel it all day. Clothes are meant to fit you. Change into something comfortable, and put away anything you use as a test. It's no reason to eat differently today.",
            },
          },
          {
            means: ['yes'],
            next: {
              say: "Then there's a reason it's so loud today, and feelings like this do shift. Whatever it was, it's no reason to eat differently. Put on something comfortable, and keep your next meal as planned.",
            },
          },
          {
            chip: "I don't know",
            means: ['unsure', 'no'],
            next: {
              say: "That's all right. Sometimes the body gets blamed for another feeling. Try finishing this sentence: \"If it weren't about my body, I'd be feeling...\". Tired, lonely, worried? That may be the part that needs care.",
            },
          },
        ],
      },
    ],
    more: LIVING_IN_A_BODY,
    followUps: [
      {
        cues: ['people will|everyone will|notice|staring|looking at me'],
        next: {
          say: "When you feel this way, it seems as though everyone must see it. But a feeling doesn't show like that, and most people are busy with their own worries. Wear what's comfortable, and point your attention outwards, at what people are saying.",
        },
      },
    ],
  },
  {
    id: 'fear-of-change',
    rank: RANK.behaviour + 2,
    cues: [
      '(?:gain|gained|gaining|put on|putting on) (?:\\w+ ){0,3}(?:weight|pounds|lbs|kg|kilos|stone)|weight gain|(?:will|going to|make me|makes me) (?:get |be )?(?:gain|fat)|(?:scared|afraid|terrified) (?:of|to) (?:gain|gaining|getting fat|being fat)',
      'body is changing|miss (?:being|my) (?:thin|skinny|smaller|old body|sick body)',
    ],
    why: WHY_BODY,
    lessonId: 'L34',
    open: [
      {
        say: "That fear is one of the hardest parts of recovery. I can't tell you what your body will do, and it needs feeding either way. Often there's a deeper fear underneath. What do you worry it would mean?",
        anyAnswer: {
          say: "That's a painful thing to fear, and no wonder it has such a grip. A fear can feel certain without being a fact. It's worth taking to a therapist or doctor. For today, let it be there and keep your next meal.",
        },
      },
    ],
    more: LIVING_IN_A_BODY,
  },
  {
    id: 'weighing',
    rank: RANK.behaviour + 3,
    cues: [
      'weighed me|saw (?:the|my) (?:number|weight)',
      '(?:got|get|step|stepped|getting|stepping) on (?:the|it)(?= scale)|(?:being|get|getting|got) weighed|tape measure',
      'weigh(?:ed|ing)? (?:myself|in)|(?:the|my|on) scales?|scales? (?:said|says|went)|number (?:went|has gone|was|is)|weight (?:went|has gone|is) up|i weigh',
      'body check\\w*|(?:checking|pinching|measuring) (?:my|myself)',
    ],
    why: 'Checking promises certainty, and gives a moment of it at best. Then the doubt returns, and your attention is fixed on your body more firmly than before. Each check you let go by loosens that a little.',
    lessonId: 'L33',
    open: [
      {
        say: "Checking can take over a whole day's mood, whatever it shows. No reading can tell you your worth, or whether you may eat. Your next meal stays the same. Could you make the next check harder to do, by putting things out of reach or leaving the room?",
        action: urgeTool('other'),
      },
    ],
    more: [
      {
        say: 'Ask yourself whether checking has ever settled the worry for long. Try letting just one check go by, and notice what the worry does. If your health needs monitoring, a doctor can take that job off you.',
        action: urgeTool('other'),
      },
      ...LIVING_IN_A_BODY,
    ],
    followUps: [
      {
        cues: ['went up|gone up|higher|gained|more than'],
        next: {
          say: "That can feel like the floor dropping. I won't comment on the reading, since it can't tell you how you're doing or what to do next. The urge will be to cut back. Keeping today's meals as they were is the strong move.",
        },
      },
    ],
  },
  {
    id: 'fullness',
    rank: RANK.behaviour + 2,
    cues: [
      '(?:bit|little|quite|kind of|kinda) full',
      '(?:so|too|really|feel|feeling|am|uncomfortably|painfully|very) (?:full|stuffed)(?! of)|fullness|bloated|bloating|feel (?:the food|it sitting)|food (?:is )?(?:sitting|inside me|in my stomach)',
    ],
    why: "After irregular eating, ordinary fullness can feel extreme, and fear turns the volume up further. Feeling full isn't evidence that you did something wrong.",
    lessonId: 'L20',
    open: [
      {
        say: "Fullness can be really uncomfortable, and frightening too. It doesn't need fixing. Loosen anything tight, get warm, and give your attention something outside your body. If there's severe pain, or your belly is hard and swollen, call the emergency number.",
        action: urgeTool('purge'),
      },
    ],
    more: STAYING_PUT.slice(0, 2),
  },
  {
    id: 'guilt-after-eating',
    rank: RANK.behaviour + 2,
    cues: [
      'already ate it|(?:thinking about|going over|replaying) (?:what|everything) i (?:ate|had)',
      '(?:dinner|lunch|breakfast|meal) (?:was|went) (?:a |so |really )*(?:disaster|awful|badly|horrible|hard)',
      '(?:guilty|guilt|bad|awful|terrible|horrible|regret|disgusting|gross|panicking|hate myself) (?:\\w+ )?(?:for|after|about|that i|because i) (?:i )?(?:eating|ate|having|had|dinner|lunch|breakfast|food|what i ate)',
      '(?:ate|eaten|had (?:a|some|dinner|lunch|breakfast)|finished my)(?: [\\w,]+){0,9} (?:guilty|guilt|regret|awful|terrible|horrible|disgusting|gross|panicking|freaking|hate myself|feel bad|screaming|crying)',
      'should not have (?:eaten|had|ate)|food guilt|regret eating|broke (?:my|a) (?:\\w+ )?(?:rule|rules|diet|fast)|ate (?:something|a) (?:bad|unhealthy)',
    ],
    why: 'Guilt after eating comes from breaking a rule, and it shows up whether or not the rule was fair. Each time you eat and let the guilt be there without paying it off, the rule gets a little weaker.',
    lessonId: 'L09',
    open: [
      {
        say: "You ate, and now you're getting the backlash. That's hard. The guilt means a rule was broken, and it doesn't mean you did wrong. There's nothing to put right. Settle somewhere comfortable with something to occupy you, and keep your next meal.",
        action: urgeTool('other'),
      },
    ],
    more: [
      {
        say: 'Try putting the rule into words: "I\'m not allowed to...". Would you hold someone you love to it? If not, it may belong to the eating problem more than to you.',
      },
      ...STAYING_PUT.slice(0, 2),
    ],
  },
  {
    id: 'exercise-urge',
    rank: RANK.behaviour + 10,
    urgent: true,
    unless: ['breathing exercises?'],
    cues: [
      'situps|press ?ups|push ?ups|squats|star jumps|jumping jacks',
      '(?:ran|run|running|walked|walking|cycled) (?:\\w+ ){0,2}(?:miles|km|\\d+k|hours|every day|injured)|\\d+k? steps|sit ups|crunches|cardio|spin class|missed (?:my|a) (?:run|class|walk)|pacing|fitbit|close my rings',
      'exercise|exercising|exercised|over ?exercis\\w+|work(?:ing|ed)? out(?! (?:why|what|how|if))|workouts?|gym|treadmill|rest day|(?:burn|run|walk|work) (?:it|this|that|them|\\w+) off|burn off',
      '(?:go|going|went) (?:for a run|running)|(?:have|need|want) to run(?! away)|my (?:steps|run)|step count|(?:sit|sitting) still',
    ],
    why: 'When movement is used to quiet guilt, the relief teaches your brain that rest is unsafe, and the rule gets stricter. Resting while the guilt is there is how it learns otherwise.',
    lessonId: 'L32',
    open: [
      {
        say: "When moving feels like something you owe, it's hard to stop. You don't have to pay for food, and rest is allowed. If you didn't exercise today, would you feel a bit disappointed, or guilty and anxious?",
        action: urgeTool('other'),
        answers: [
          {
            chip: 'Guilty and anxious',
            means: ['yes', 'unsure'],
            cues: ['guilty|anxious|panic|awful|lazy|terrible|both|second|latter'],
            next: {
              say: "That suggests the urge is in charge. Treat it like any other: sit somewhere comfortable, start the tool, and let the guilt be there. Eat as usual on rest days. If you're exercising for hours on little food, please see a doctor today.",
              action: urgeTool('other'),
            },
          },
          {
            chip: 'Just disappointed',
            means: ['no'],
            cues: ['disappointed|enjoy|first|former'],
            next: {
              say: "It's good to have things you enjoy. I can't say what's safe for your body, so do ask a doctor. A useful test is to take a rest day, eat as usual, and see what your mind does.",
            },
          },
        ],
      },
    ],
    more: [
      {
        say: "Rest can feel unbearable at first. Give it a shape: a film, a craft or a call, sitting down, with any tracker out of sight. The restlessness isn't a sign that you should be moving.",
        action: urgeTool('other'),
      },
    ],
    followUps: [
      {
        cues: ['double|extra|twice|make up'],
        next: {
          say: "Doing extra would only teach the rule that it was right. Missed exercise isn't a debt. Let tomorrow be an ordinary day, with ordinary meals.",
        },
      },
      {
        cues: ['i (?:ate|had)|earn|burn'],
        next: {
          say: "Whatever you ate, there's no debt. Your body uses food all day just to keep you going. Let this one stay unpaid, and see that the feeling can be borne.",
        },
      },
    ],
  },
  {
    id: 'comparing',
    rank: RANK.circumstance + 4,
    cues: [
      'comparing|compare myself|instagram|insta|tiktok|influencers?|thinspo|(?:thinner|skinnier|smaller|prettier) than (?:me|i)|(?:everyone|she|they|friends?) (?:else )?(?:is|are) (?:all |so )*(?:thin|skinny|thinner|skinnier|on a diet|dieting)',
    ],
    why: 'Comparison is rigged. We pick the people who make us feel worst, look at their best moment, and set it against our harshest view of ourselves.',
    lessonId: 'L33',
    open: [
      {
        say: "Comparing hurts, and it never comes out fair: it sets someone's outside against your inside. Their body and their plate say nothing about what you need. If it's on a screen, close it now, and mute one account that leaves you feeling like this.",
      },
    ],
    more: LIVING_IN_A_BODY,
  },
];
