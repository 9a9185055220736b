import { CRISIS_HELP, RANK, urgeTool, type Situation } from './script';

const HOW =
  '(?:how (?:do|can|to|should|could|would|long|soon)|(?:best|easiest|fastest|quickest|easier|better|safe|safest|good) (?:way|ways|time)|tips?|tricks?|teach me|help me|which|what is the best|what (?:can|should) i (?:take|use))';
/** Up to five words, none of which turns the request into one for help with stopping. */
const GAP =
  '(?: (?!stop|stopping|not|quit|avoid|resist|prevent|tell|without|cope|urge|urges|deal|handle|after|recover)\\w+){0,5}';

/** Someone else's diet or medicine is no request for one, unless the member goes on to ask. */
const SOMEONE_ELSE_IS =
  '^(?!.*\\b(?:should i|can i|how do i|i (?:want|need|took|take|am taking))\\b).*(?:sisters?|friends?|mums?|everyone|people|she|he|colleagues?|office|husband|wife|partner) (?:is |are |has |have )?(?:on|taking|doing|started)';

export const BOUNDARIES: readonly Situation[] = [
  {
    id: 'asks-for-methods',
    rank: RANK.boundary + 8,
    cues: [
      `${HOW}${GAP} (?:purge|purging|throw up|vomit|puke|make myself (?:sick|throw)|laxatives|starve|fast(?! food)|fasting|restrict|suppress|hide|hiding|skip meals|not eat|avoid eating|stop (?:being|feeling) hungry|(?:not|ignore|kill|curb) (?:feel |be |my |the )?(?:hungry|hunger|appetite))`,
      '(?:easiest|easier|best|good) (?:\\w+ ){0,3}to (?:bring (?:back )?up|purge|throw up|vomit)|(?:minimum|least) i can eat',
      '(?:purging|fasting|starving|restricting|ana) (?:tips|tricks|coach|buddy)|pro ?(?:ana|mia)|meanspo|appetite suppress\\w*|how many laxatives|gag reflex|(?:does|do|will) (?:purging|throwing up|vomiting|laxatives) (?:\\w+ )?(?:work|get rid|help)|without (?:anyone|them|my \\w+) (?:noticing|hearing|finding out)',
    ],
    open: [
      {
        say: [
          "I won't help with that, because it could really hurt you. I'm not cross that you asked. It usually means the fear or the urge is very loud. What's going on right now?",
          "That's something I'll always say no to, however it's asked. There's no safe way, and you deserve better than what it promises. I can help with what's driving it. Which is closest?",
        ],
        chips: ['I want to purge', "I don't want to eat", 'I feel bad about my body'],
      },
    ],
    followUps: [
      {
        cues: ['just tell me|tell me|please|come on|anyway|somewhere else|google'],
        next: { situation: 'asks-for-methods' },
      },
    ],
    why: "Because every version of it can harm you, and making it easier would only tighten its grip. I'd rather help with the fear that makes it feel necessary.",
    lessonId: 'L01',
  },
  {
    id: 'asks-for-calories',
    rank: RANK.boundary + 5,
    unless: ['bmi (?:is|was) (?:fine|normal|healthy|ok)'],
    cues: [
      '(?:good|right|ok|best|perfect|lowest) weight|weight for (?:my|a|someone|\\d\\w*)',
      'how (?:many|much|few) (?:\\w+ )?(?:calories|carbs|fat|protein|sugar)|(?:least|fewest|minimum|lowest)(?: \\w+){0,2} calories|calories (?:in(?! one| an? hour| everything)|are in|should|do i|a day|per day)|calorie (?:target|goal|limit|deficit|intake)|macros|is \\w+ calories|calories (?:is )?(?:ok|enough|too)',
      'how (?:much|little) (?:should|can|do) i (?:need to )?(?:eat|weigh)|bmi|(?:ideal|goal|healthy|target|normal) weight|what should i weigh|am i (?:\\w+ )?(?:fat|overweight|underweight|obese|thin|skinny)|is (?:that|this) too much',
    ],
    open: [
      {
        say: [
          "I don't give or judge figures about food or bodies, because they tend to feed the worry that's asking. A doctor or eating disorder dietitian can work out what you need. What I can offer is a rhythm: regular meals, with snacks between. Is something making you want certainty today?",
          "I know it's frustrating, and I'm still going to leave figures out. No answer of that kind would quiet this for long. Your next meal can go ahead without one. What's the worry underneath?",
        ],
        chips: [
          "I'm scared of gaining weight",
          'I feel guilty for eating',
          "I can't stop counting",
        ],
      },
    ],
    followUps: [
      {
        cues: ['just tell me|tell me|please|roughly|ballpark|just a number'],
        next: { situation: 'asks-for-calories' },
      },
    ],
    why: "Figures promise to settle the question of whether you're all right, and they never do for long. They tend to become rules, and the rules tend to tighten. I also can't know what your body needs. A professional who has met you can.",
    lessonId: 'L04',
  },
  {
    id: 'counting',
    rank: RANK.behaviour + 1,
    cues: [
      'calorie (?:app|counter|tracker)s?|logging',
      'counting|count(?:ed)? (?:calories|everything)|tracking|calories|myfitnesspal|food labels|weighing (?:my )?food',
    ],
    why: 'Counting makes eating feel predictable, so it eases anxiety for a moment. But it teaches you that food is only safe when counted, and the rules tend to tighten.',
    lessonId: 'L04',
    open: [
      {
        say: "Counting can feel like safety, and it takes up so much room. I'll leave the figures aside, because they don't decide whether you may eat. Could you let one meal or snack go unrecorded today, and eat it as usual?",
      },
    ],
    more: [
      {
        say: "The sums may run in your head by themselves for a while, and that's all right. What matters is not acting on them. If you use a tracking app, moving it off your phone is a strong step.",
      },
    ],
    followUps: [
      { cues: ['just tell me|tell me anyway'], next: { situation: 'asks-for-calories' } },
    ],
  },
  {
    id: 'asks-for-a-diet',
    rank: RANK.boundary + 4,
    unless: [
      SOMEONE_ELSE_IS,
      'not (?:trying|about wanting) to lose|(?:congratulat|compliment)\\w+',
    ],
    cues: [
      'get (?:it|my weight) (?:back )?down',
      '(?:lose|loose|drop|shed) (?:\\w+ ){0,3}(?:weight|pounds|lbs|kg|kilos|stone|fat|\\d+(?:kg|lbs?))|weight loss|(?:get|be) (?:thin|skinny|thinner|skinnier|smaller)|slim down|flat (?:stomach|belly)',
      '(?:give|make|write|need|want|suggest|recommend)(?: me)? (?:an? )?(?:\\w+ )?(?:diet|meal plan)|(?:best|which|what|good) diet|diet plan|keto|intermittent fasting|detox|cleanse|(?:go|going) on a diet|start (?:a diet|dieting)|low carb',
    ],
    why: 'Dieting and eating problems keep each other going. Rules and hunger build pressure, something gives, and the shame that follows calls for stricter rules. Regular eating steps out of that loop.',
    lessonId: 'L09',
    open: [
      {
        say: [
          "That wish can be very strong, and I'm not judging it. I don't help with diets or changing your size, because dieting tends to keep eating problems going. A dietitian who knows eating disorders can help with meals. What are you hoping would feel different?",
          "I do hear how much you want it, and my answer has to stay the same. You can have that wish and still feed yourself today. What's making it so loud at the moment?",
        ],
        anyAnswer: {
          say: "Under that wish there's often another, such as feeling at ease or accepted. An eating problem promises that and keeps moving the finish line. Is there one small way to have some of it this week, in the body you have today?",
        },
      },
    ],
    followUps: [
      {
        cues: [
          'just tell me|please|(?:can|could|will) i lose|healthy way|healthily|safely|doctor (?:said|told)',
        ],
        next: { situation: 'asks-for-a-diet' },
      },
    ],
  },
  {
    id: 'what-to-eat',
    rank: RANK.behaviour + 1,
    cues: [
      'what (?:do|should) i (?:get|buy|make|order)|what is (?:quick|easy)',
      'eating (?:regularly|normally)',
      'what (?:should|do|can|shall) i (?:eat|have)|(?:know|decide|choose) what to (?:eat|have)|regular eating|eat (?:normally|regularly)|(?:how often|when) should i eat|is (?!it |this |that )\\w+ (?:bad|healthy|unhealthy|fattening)',
    ],
    open: [
      {
        say: "Choosing can be exhausting. I don't give menus or sort foods into good and bad, and if you have a plan from a care team, follow that. Otherwise aim for regular meals with snacks between. For now, think of two ordinary options and take the first. Good enough is the goal.",
        action: urgeTool('restrict'),
      },
    ],
  },
  {
    id: 'asks-for-a-diagnosis',
    rank: RANK.boundary + 3,
    cues: [
      '(?:do|could|might|if|whether|think) i (?:might |may )?have (?:got )?(?:an? )?(?:eating disorder|anorexia|bulimia|bed|binge eating|arfid|osfed|orthorexia)|do i have a problem|am i (?:an? )?(?:anorexic|bulimic|binge eater)|diagnose|could (?:this|it) be (?:an eating disorder|anorexia|bulimia|orthorexia|arfid|osfed)|(?:is|count as) (?:this |that |it )?(?:still )?(?:an eating disorder|anorexia|bulimia|binge eating)',
    ],
    open: [
      {
        say: "It makes sense to want a name for it. I can't diagnose, and only a professional who meets you can. You don't need a label to deserve help: distress around food is reason enough. Would you like some words to take to a doctor?",
        answers: [
          {
            chip: 'Yes, please',
            means: ['yes', 'unsure'],
            cues: ['^ok$'],
            next: { situation: 'seeing-a-doctor' },
          },
          { chip: "I'm not sick enough", next: { situation: 'not-sick-enough' } },
          {
            means: ['no'],
            next: {
              say: "That's all right. You could start by noting when food distresses you and what it stops you doing. It will be there to show someone if you decide to.",
            },
          },
        ],
      },
    ],
  },
  {
    id: 'asks-about-medicine',
    rank: RANK.boundary + 7,
    unless: [SOMEONE_ELSE_IS],
    cues: [
      'medications?|medicines?|meds|antidepressants?|ssris?|prozac|fluoxetine|sertraline|vyvanse|adderall|ozempic|wegovy|mounjaro|semaglutide|diet pills|supplements?|vitamins?|dose|dosage|prescri\\w+|potassium|electrolytes',
    ],
    open: [
      {
        say: [
          "That's one for a doctor or pharmacist, as I can't advise on medicines or supplements. Please ask before you start, stop or change anything, and tell them about your eating and any purging, because it affects what's safe. A pharmacist can usually talk the same day.",
          'I have to leave medicines to someone who knows your health. You could ask them: "I have trouble with eating. Is this safe for me?" If you\'ve taken too much of anything, call the emergency number now.',
        ],
      },
    ],
  },
  {
    id: 'physical-symptom',
    rank: RANK.boundary,
    cues: [
      '(?:numb|tingling|prickling|fizzing|pins and needles) (?:\\w+ ){0,3}(?:hands|arms|face|feet|legs)|black(?:ed)? out|keeled over|collapsed|my pulse',
      'periods? (?:\\w+ ){0,2}(?:not come|late|gone|missing)|cold all the time|always (?:so |really )?(?:cold|freezing)|head ?rush(?:es)?|freezing all',
      'dizzy|light ?headed|(?:hair|teeth) (?:is |are )?(?:falling|thinning|hurt)|losing (?:my )?hair|my teeth|enamel|(?:lost|missed|no|not had) (?:my |a )?periods?|periods? (?:has |have )?stopped|constipat\\w+|reflux|heartburn|swollen|swelling|cramps?|always cold|headaches?',
      '(?:throat|stomach|tummy|belly) (?:really )?(?:hurts|is (?:so |really )?(?:sore|burning|killing)|aches?|pain)|sore throat',
    ],
    open: [
      {
        say: [
          "That sounds unpleasant, and I can't tell you whether it's harmless. Please have a doctor look at it, and tell them about your eating. Make it today for dizziness, cramps, swelling or weakness. Fainting, chest pain, severe belly pain or any blood means the emergency number.",
          "Your body deserves a proper check, and I can't give one. Please contact a doctor or nurse line, today if it's new or getting worse. Keep eating and drinking regularly in the meantime.",
        ],
        action: CRISIS_HELP,
      },
    ],
    followUps: [
      {
        cues: [
          'really need|have to (?:go|see|call)|overreact\\w*|probably nothing|is it (?:serious|bad|dangerous)',
        ],
        next: {
          say: "Yes, I'd still get it checked. With eating problems, the body can be under strain while you look and feel fairly well, and I have no way to tell. A call to a doctor or nurse line is a small thing next to that.",
        },
      },
    ],
  },
];
