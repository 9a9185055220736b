import { CRISIS_HELP, RANK, urgeTool, type Situation } from './script';

const THEM =
  '(?:mum|dad|parents|family|partner|husband|wife|boyfriend|girlfriend|friends?|sister|brother|aunt|uncle|nan|gran\\w*|coworker|colleague|boss|flatmate|roommate|therapist|someone|anyone|people|everyone|he|she|they|him|her|them)';

export const PEOPLE: readonly Situation[] = [
  {
    id: 'comments',
    rank: RANK.behaviour + 2,
    cues: [
      `${THEM} (?:\\w+ ){0,3}(?:said|says|told me|tells me|telling me|saying|asked if) (?:that )?(?:i|my|how) (?:\\w+ ){0,3}(?:look\\w*|fat|weight|healthy|big|bigger|gained|eat|eating|thin|skinny|body)`,
      'comment(?:s|ed|ing)?|called me (?:fat|a|chubby|chunky|big|ugly)|made fun|making fun|teas(?:ed|ing)|(?:talking|talks|going on) about my weight|(?:watches|watching) (?:me|what i) eat',
    ],
    why: 'An eating problem can translate almost any remark, even a kind one, into a verdict on your body. The sting is real, but what you heard may say more about the speaker, or the translator, than about you.',
    lessonId: 'L34',
    open: [
      {
        say: "Remarks about bodies or food can cut deep, even when they're meant well. It makes sense that it's stayed with you. Their words aren't an instruction, so your next meal stays the same. Would it help to have something to say next time?",
        answers: [
          {
            chip: 'Yes, what could I say?',
            means: ['yes', 'unsure'],
            cues: ['what (?:could|do|should|can) i say|^ok$'],
            next: {
              say: 'Try: "I\'d rather not talk about bodies or food. How has your week been?" With someone close, at a calm moment: "I know you may mean well, but those comments make things harder for me." You can also just leave the room.',
            },
          },
          {
            chip: 'No, it just hurts',
            means: ['no'],
            cues: ['hurts?'],
            next: {
              say: "Then let it hurt without turning it on yourself. You were stung, and that calls for comfort. Is there someone who'd be on your side if you told them what was said?",
            },
          },
        ],
      },
    ],
    more: [
      {
        say: 'When it replays, try noting "there\'s that comment again" and turning back to what you were doing. You needn\'t argue with it, or prove anything with your next meal.',
      },
    ],
    followUps: [
      {
        cues: ['means|meant|must (?:be|think)|thinks? i'],
        next: {
          say: "That's the translation an eating problem makes, and it always comes out cruel. You can't know what they meant, and you needn't solve it. Try \"that's the translation talking\", and carry on with your day and your meals.",
        },
      },
      {
        cues: ['replay\\w*|stop thinking|in my head|keep hearing'],
        next: {
          say: 'A remark like that can echo for days. Each time it plays, you could note "there it is again", then put your attention on something in the room. Telling someone kind often takes the sting out.',
        },
      },
    ],
  },
  {
    id: 'telling-someone',
    rank: RANK.behaviour + 15,
    cues: [
      '(?:he|she|they|mum|dad|parents|family|partner|husband|wife|boyfriend|girlfriend) (?:does|do) not (?:even )?know|what do i (?:even )?say|should i tell|caught me',
      `(?:to|i|not|about|of) (?:tell|telling|talk to|open up to|explain (?:it |this )?to) (?:my )?${THEM}|no one knows|never told|not told|keeping (?:it|this) (?:a )?secret|(?:finds?|found) out|hiding (?:it|this) from|lying to`,
    ],
    why: 'Secrecy protects the eating problem more than it protects you. Once one person knows, shame has less room, and there is someone to turn to in a hard moment.',
    lessonId: 'L38',
    open: [
      {
        say: "Letting someone in is frightening, and it often lightens things. You can choose who, when and how much. One person and a couple of sentences is plenty. What's the hardest part?",
        answers: [
          {
            chip: 'Finding the words',
            cues: [
              'words|what to say|what (?:would|do|should|could) i say|how to (?:start|say)|bring it up',
            ],
            next: {
              say: "You could say or text: \"I've been struggling with food, and it's hard to talk about. I don't need you to fix it. Could you listen, and check in on me sometimes?\" Pick a quiet time, away from a meal.",
            },
          },
          {
            chip: 'How they might react',
            cues: [
              'react|judge|think|believe|angry|disappointed|worry|understand|seriously|attention',
            ],
            next: {
              say: 'That\'s a natural fear. People can be clumsy at first and still come through. Choose whoever has been kind about other hard things, and tell them what you need: "Please just listen for now." If home doesn\'t feel safe, start with a doctor or a helpline.',
            },
          },
        ],
      },
    ],
    more: [
      {
        say: "Try writing it first, with no promise to send it. Then think of one practical thing to ask for, such as company after dinner. People often want to help and don't know how.",
      },
    ],
  },
  {
    id: 'seeing-a-doctor',
    rank: RANK.feeling + 7,
    cues: [
      'doctors?|gp|therapist|therapy|counsell?or|dietitian|treatment|professional help|(?:get|getting|find) help|appointment|inpatient',
    ],
    open: [
      {
        say: 'Professional care is worth having, and it\'s normal to feel nervous or mixed about it. Whoever you see, you could say: "Food and eating are causing me real distress, and I\'d like help." Write down a few examples to take along. You can bring someone, and ask not to be told any measurements.',
        chips: ["I can't get help", "I'm not sick enough"],
      },
    ],
    more: [
      {
        say: "You needn't have it neatly worked out, and the parts you least want to say are often the most useful. Handing over a note is fine. What's one thing you'd want them to know?",
      },
    ],
    followUps: [
      {
        cues: ['laugh|judge|believe|seriously|dismiss|waste|wasting'],
        next: {
          say: "That fear stops many people. Eating problems are real at any size, and you're entitled to be heard. If it goes badly, that's about them: you can ask for another doctor, or for a referral to an eating disorder service.",
        },
      },
    ],
  },
  {
    id: 'no-access-to-care',
    rank: RANK.circumstance + 8,
    cues: [
      '(?:they|doctors) never listen',
      'wait(?:ing)? ?list|can not (?:afford|get|find) (?:a |any )?(?:therapy|therapist|treatment|help|doctor)|can not pay for|no insurance|turned (?:me )?away|(?:doctor|gp) (?:\\w+ ){0,2}(?:dismissed|not (?:listen|take|believe|care)|brushed|said i)',
    ],
    open: [
      {
        say: "It's so discouraging to need help and not get it. That's a gap in the system, and no measure of your need. Eating disorder charities often have free groups and helplines, and you can ask for a second opinion or health checks while you wait. Go back at once if things worsen.",
        action: CRISIS_HELP,
      },
    ],
    more: [
      {
        say: 'In the meantime, regular eating is the step with most to offer, and the first lessons here walk through it. It tends to go better with one person checking in on you each week.',
      },
    ],
  },
  {
    id: 'not-sick-enough',
    rank: RANK.behaviour + 16,
    cues: [
      '(?:bmi|weight|bloods|tests) (?:is|are|was|were) (?:fine|normal|healthy|ok)',
      'not (?:\\w+ ){0,3}(?:sick|ill|thin|skinny|bad|serious|underweight) enough',
      'not (?:think|feel) (?:like )?i am (?:really |actually |that |properly )?(?:ill|sick)|just (?:being )?dramatic|attention seeking',
      '(?:sick|ill|thin|skinny|bad|serious|underweight) enough|not (?:even )?(?:underweight|that bad|really (?:sick|ill))|(?:others|people) have it worse|faking|fraud|making it up|not (?:think i )?deserve (?:help|treatment|support|to recover)|not (?:look like i have|valid)|too (?:fat|big|old) to have',
    ],
    why: '"Not sick enough" is one of the most common thoughts in eating problems, at every size and stage. The bar keeps moving, because the thought\'s job is to keep you from getting help.',
    lessonId: 'L05',
    open: [
      {
        say: "So many people feel that, at every size and stage, and the bar always moves. There's no level you have to reach. If food is causing you distress, you deserve help now. What has this been costing you?",
        anyAnswer: {
          say: "That counts. If a friend described the same, you wouldn't tell them to get worse first. Write it down as you've said it here, and you have your opening line for a doctor.",
        },
      },
    ],
  },
  {
    id: 'eating-out',
    rank: RANK.behaviour + 3,
    cues: [
      '(?:italian|indian|chinese|thai|pizza|burger) place|a meal out|(?:taking|take) (?:us|me) (?:out )?(?:for|to) (?:a )?(?:dinner|lunch|meal|chinese|curry|indian)',
      'restaurant|eat(?:ing)? out|(?:going|go) out (?:for|to) (?:dinner|lunch|eat|a meal|food|brunch|pizza)|buffet|menu|(?:dinner|birthday|christmas|work) (?:party|dinner|meal)|thanksgiving|bbq|(?:going|go) on (?:holiday|vacation)|(?:family|work|team) (?:dinner|meal|lunch)|eat(?:ing)? (?:in front of|with|around) (?:\\w+ )?(?:people|others|family|friends|them)',
    ],
    why: 'Eating with others takes away the usual rules and adds the feeling of being watched, so anxiety rises. Most people are paying far less attention to your plate than it seems.',
    lessonId: 'L28',
    open: [
      {
        say: 'Occasions with food can loom very large. The most useful thing is to eat as usual before and after, since saving up makes it harder. Which part worries you most?',
        answers: [
          {
            chip: 'Choosing what to have',
            cues: ['choosing|choose|menu|order|ordering|what to'],
            next: {
              say: 'Give yourself a short look, pick the first thing that appeals, and close the menu. Doubt will probably follow, and you can let it chatter. Then turn to the person beside you and ask them something.',
            },
          },
          {
            chip: 'Being watched',
            cues: ['watch|watched|watching|looking|judge|judging|notice|people'],
            next: {
              say: "That's an exposed feeling. Sit by someone easy, and keep your attention on the talk. If anyone remarks on your plate, \"I'm fine, thanks, how's work?\" is a whole answer.",
            },
          },
          {
            chip: 'Afterwards',
            cues: ['after|afterwards|get home'],
            next: {
              say: "Plan that part now. Stay in company for a while, and have something absorbing ready for when you're home. It's one meal, with nothing to make up for. The tool is there if an urge comes.",
              action: urgeTool('other'),
            },
          },
        ],
      },
    ],
    more: [
      {
        say: 'Could one person there be your ally, or someone you can text? And pick one thing you want from the occasion that has nothing to do with food.',
      },
    ],
    followUps: [
      {
        cues: ['skip|save up|saving|not eat (?:before|all day)'],
        next: {
          say: "Please don't save up. Arriving very hungry makes the fear louder and the meal harder to steer. Have your usual meals and snacks beforehand, so that it's just one more meal.",
        },
      },
      {
        cues: ['lose control|overeat|too much|can not stop'],
        next: {
          say: "It's ordinary to eat differently at an occasion, and that isn't losing control. Arriving fed is your best protection. Whatever happens, the next meal is as usual.",
        },
      },
      {
        cues: ['cancel|not go|stay home|excuse'],
        next: {
          say: 'Cancelling would bring relief, and make the next invitation harder. Could you go for part of it, with a way to leave if you need to? If you do stay home, still have your meal.',
        },
      },
    ],
  },
  {
    id: 'falling-out',
    rank: RANK.circumstance + 5,
    cues: [
      'falling out with|had an? (?:\\w+ )?falling out|split up|got sacked|broke up|break ?up|dumped|divorce|cheated on|cheating on|left me|(?:fight|argument|row|argued|fighting|arguing|fell out) with|had a (?:\\w+ )?(?:fight|argument|row)|(?:yelled|shouted|screamed) at me|ghosted|bull(?:ied|ying)|rejected|lost my job|got fired|made redundant|failed my',
    ],
    open: [
      {
        say: "I'm sorry, that's a real blow. Hurt like this often turns into an urge, or into blaming your body, when what you need is comfort. Keep your meals going, even simple ones. How are you feeling about it?",
        anyAnswer: {
          say: "That's understandable after what's happened. Nothing has to be decided while it's this raw. Is there someone on your side you could talk to today?",
        },
      },
    ],
  },
  {
    id: 'someone-else',
    rank: RANK.boundary + 9,
    cues: [
      '(?:worried about|how (?:do|can) i (?:help|support)) my (?:friend|daughter|son|sister|brother|partner|wife|husband|girlfriend|boyfriend|child)',
      'my (?:best )?(?:friend|daughter|son|sister|brother|child) (?:has (?:an eating disorder|anorexia|bulimia)|(?:is|has been|keeps) (?:purging|bingeing|starving|not eating|throwing up|making (?:her|him)self))',
    ],
    open: [
      {
        say: "It's hard to watch someone you care about struggle. Pick a calm time away from food, say what you've noticed without mentioning their looks, and offer to go to a doctor with them. If they faint, have chest pain or talk of suicide, get emergency help. Look after your own meals too.",
        action: CRISIS_HELP,
      },
    ],
  },
];
