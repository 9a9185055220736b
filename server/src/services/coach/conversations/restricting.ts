import { CRISIS_HELP, RANK, urgeTool, type Answer, type Situation, type Step } from './script';

const MEAL = '(?:breakfast|lunch|dinner|tea|supper|meals?|snacks?|food)';

const WHY_RESTRICTING =
  "Eating less can bring a brief sense of safety or control, so the brain learns to ask for it again. Being underfed then makes thinking more rigid and food more frightening. That's why waiting to feel ready rarely works. Eating comes first, and the fear has a chance to ease afterwards.";

const BEGIN_EATING: readonly Step[] = [
  {
    say: "You don't have to feel ready, or win the argument in your head. Make the job smaller: go to where the food is, choose the easiest thing, and take one bite. Then the next. The tool can stay with you as you eat.",
    action: urgeTool('restrict'),
  },
  {
    say: 'Eating is often easier with company. Could someone sit with you, or stay on the phone and talk about anything else? A familiar show beside your plate can do a similar job.',
  },
  {
    say: "The voice may get louder when you eat. That means you're going against it, and it doesn't mean you've done wrong. Try answering once, \"I hear you, and I'm eating anyway\", then pick up your fork.",
    action: urgeTool('restrict'),
  },
  {
    say: 'If eating stays out of reach, that\'s a reason to get help today, and nothing to be ashamed of. Tell a doctor, your care team or someone close: "I\'m finding it very hard to eat, and I need help with it."',
  },
];

const NEEDS_CARE_TODAY: Step = {
  say: "Thank you for being honest. Going that long on so little needs a doctor or urgent care today, at any size, and they can guide you in eating again safely. Don't wait for that to have something to eat and drink. If you feel faint or have chest pain, call the emergency number.",
  action: CRISIS_HELP,
};

const AFRAID_TO_START: Answer = {
  cues: ['(?:if|once) i start|will not (?:be able to )?stop|turn into a binge|end up bingeing'],
  next: {
    say: "That fear makes sense, and going without is what makes a binge likelier. Eating now is how you protect yourself. Put an ordinary meal on a plate, sit down with it, and decide what you'll do straight after.",
    action: urgeTool('restrict'),
  },
};

const DAYS_WITHOUT = [
  '(?:for|in) (?:\\w+ ){0,3}(?:days|weeks?)|since (?:yesterday|\\w+day|last week)|all week|days now|day \\d+ of',
];

export const RESTRICTING: readonly Situation[] = [
  {
    id: 'days-without-food',
    rank: RANK.boundary + 2,
    cues: [
      `(?:not (?:really |properly )?(?:eaten|eat|eating|ate)|(?:barely|hardly) (?:eaten|eating|ate)|fasting|fasted|starving myself|(?:eaten|ate|had) nothing|no food)(?: \\w+){0,3} (?:${DAYS_WITHOUT.join('|')})`,
      '(?:days|week) (?:since i (?:last )?ate|without (?:food|eating))|losing weight (?:really |so |very )?(?:fast|quickly)',
    ],
    why: WHY_RESTRICTING,
    lessonId: 'L06',
    open: [NEEDS_CARE_TODAY],
    more: [
      {
        say: 'It may not feel serious, and being underfed can itself hide how unwell you are. Could you ask someone to make the call with you? "I\'ve been eating very little and I need to be seen today" is enough.',
        action: CRISIS_HELP,
      },
      ...BEGIN_EATING,
    ],
    followUps: [
      {
        cues: ['fine|hospital|overreact\\w*|not that bad'],
        next: {
          say: "Feeling fine doesn't show that your body is coping, and being afraid of what they'll say is natural. Being seen means being checked, and you can ask questions and bring someone. Please do make the call today.",
        },
      },
    ],
  },
  {
    id: 'skipped-meal',
    rank: RANK.behaviour + 6,
    cues: [
      'barely anything|stayed under|under my (?:limit|goal|calories)',
      `(?:skipped|missed|been skipping|keep skipping) (?:\\w+ ){0,2}${MEAL}|forgot to eat|have not had a (?:thing|bite)(?! for| to do)|(?:been|am) (?:restricting|fasting)|restricted|fasted`,
      `(?:did|have|could) not (?:really |even |actually |properly )?(?:eat|eaten|ate)(?! (?:too|everything|the whole))|(?:did|have) not (?:have|had) (?:any |my )?(?:${MEAL}|anything)`,
      '(?:barely|hardly) (?:ate|eaten|eating|eat)|(?:ate|eaten|had) (?:almost |basically )?nothing|nothing to eat (?:all|since|today)|not eaten|not been eating|stopped eating',
      `only (?:had|eaten|ate)|all i (?:have )?(?:had|ate|eaten)|without (?:eating|food)|not to eat|(?<!^is )not eating|threw (?:away )?my ${MEAL}|resisted (?:eating|food|${MEAL})`,
    ],
    unless: ['(?:trying|want|wanting|tempted|urge|telling me|tells me) not to eat'],
    why: WHY_RESTRICTING,
    lessonId: 'L02',
    open: [
      {
        say: [
          "Thank you for telling me. There's no blame in it, and your body does still need that food. Going without makes urges and fears louder, so the next step is to eat, without waiting for the next mealtime. Could you have something now?",
          'Food has been hard to get to again. However it feels, your body needs feeding, and now is a good time. Could you manage something?',
        ],
        action: urgeTool('restrict'),
        answers: [
          { chip: "It's been a day or more", cues: DAYS_WITHOUT, next: NEEDS_CARE_TODAY },
          {
            chip: "I'll try",
            means: ['yes'],
            cues: ['i (?:will|can|could) (?:try|have|make|get|manage)|^ok$'],
            next: {
              say: "Good. Choose something ordinary that takes little effort, and sit down with it. It doesn't have to be perfect, and your next meal still goes ahead as usual. The tool can keep you company as you start.",
              action: urgeTool('restrict'),
            },
          },
          {
            chip: "I'm scared to",
            cues: ['scared|afraid|terrified'],
            next: { situation: 'fear-of-eating' },
          },
          { chip: "I'm not hungry", next: { situation: 'no-appetite' } },
          {
            means: ['no', 'unsure'],
            next: {
              say: "It sounds as if something is making it very hard. You can eat without wanting to. What's the least difficult thing within reach? Start there, one bite at a time, and let the tool keep you company.",
              action: urgeTool('restrict'),
            },
          },
        ],
        anyAnswer: {
          say: 'However it came about, the next step is the same. Whatever is easiest to get counts: something from the cupboard, a shop or a delivery. Have it as soon as you can, and keep your next meal as well.',
          action: urgeTool('restrict'),
        },
      },
    ],
    more: BEGIN_EATING,
    followUps: [AFRAID_TO_START],
  },
  {
    id: 'restrict-urge',
    rank: RANK.behaviour + 5,
    cues: [
      '(?:start|starting|back to) being good|hate (?:that i need|needing|having to eat|eating|food)|(?:safe|clean|pure|calm|better|good) when i am (?:empty|hungry)|(?:diet|fast) starts',
      'easier (?:not to|to not|to just not) eat|rather (?:not eat|starve|go hungry)|hold (?:out|off) (?:until|till?)|not need (?:to eat|food|lunch|dinner|breakfast)|see how long i can|putting off (?:eating|lunch|dinner|breakfast)',
      `(?:want|wanting|going|tempted|urge|urges|planning|need|telling me|tells me) to (?:just )?(?:restrict|skip|fast|starve|stop eating|not eat|eat less|cut (?:back|out|down))`,
      `(?:do not want|never want|refuse|not going) to (?:eat|have (?:${MEAL}|anything))|(?:trying|want|tempted|telling me|tells me) not to eat(?! (?:the|all|more|another|any ?more|everything))|(?:thinking (?:of|about)|feel like) (?:skipping|fasting|restricting)`,
      `(?:not deserve|not earned|have to earn|not allowed) (?:to eat|${MEAL}|it|my)|should (?:not eat|(?:i )?(?:just )?skip)|restrict|restricting|starving myself|skipping ${MEAL}|(?:by|am|just|about) not having (?:any )?${MEAL}`,
      '(?:like|love|miss) (?:feeling|being|the) (?:empty|hungry|emptiness|hunger)|(?:hungry|empty) (?:feels|makes me feel) (?:good|safe|strong)',
    ],
    why: WHY_RESTRICTING,
    lessonId: 'L14',
    open: [
      {
        say: "That pull can sound so reasonable, and part of you has noticed it for what it is. You need food today and you don't have to earn it. With this urge, the way through is to eat while it's still talking. What is it telling you?",
        action: urgeTool('restrict'),
        answers: [
          {
            chip: "That I don't deserve it",
            cues: ['not deserve|deserve|earn|earned|greedy|lazy'],
            next: {
              say: "That's a cruel thing to have to listen to. Food is a need, like sleep, and nobody has to qualify for it. You can disagree with that voice by what you do, before you believe it. Start your meal or snack now.",
              action: urgeTool('restrict'),
            },
          },
          {
            chip: "That I'll feel in control",
            cues: ['control|safe|safer|calm|strong'],
            next: {
              say: "Wanting something steady makes sense. But a rule you can't choose to break is the one in control. Deciding to eat at the time you planned is a way of taking charge too. Could that be now?",
              action: urgeTool('restrict'),
            },
          },
          { chip: "That I'll gain weight", next: { situation: 'fear-of-change' } },
        ],
        anyAnswer: {
          say: "That's a hard thing to have in your head. Whatever reason it gives, its answer is always to eat less, and that's how you can recognise it. You needn't argue back. Have the meal or snack that's due, and let it talk.",
          action: urgeTool('restrict'),
        },
      },
    ],
    more: BEGIN_EATING,
    followUps: [AFRAID_TO_START],
  },
  {
    id: 'fear-of-eating',
    rank: RANK.behaviour + 3,
    cues: [
      '(?:bigger|increased|upped|increase) (?:my )?(?:meal plan|portions?)|safe foods?',
      `(?:scared|afraid|terrified|frightened|anxious|nervous|panicking|worried|dreading|freaking out)(?: \\w+){0,2} (?:eat|eating|${MEAL}|carbs|bread|pasta|sugar)`,
      `can not (?:\\w+ ){0,4}(?:eat|swallow|face (?:${MEAL}|eating)|finish (?:it|my|this))|fear foods?|(?:food|eating) (?:is|feels) (?:so |really |too )?(?:hard|scary|impossible|terrifying)|(?:food|eating) (?:scares|terrifies)`,
      `(?:staring|looking) at (?:my|the|this|a) \\w+|(?:struggling|hard) to eat|(?:plate|${MEAL}) (?:is )?in front of me|(?:have|supposed|meant) to eat|help me eat|meal plan (?:is|feels)`,
    ],
    unless: [
      'do i have to eat',
      'staring at (?:my|the) (?:body|ceiling|wall|stomach|reflection|mirror)|looking at (?:my|the) (?:body|old|photo|photos|mirror|stomach)',
    ],
    why: 'When a food or meal is avoided, the relief teaches your brain that it really was dangerous, so the fear grows. Eating it while anxious gives your brain new evidence. The fear may not drop at the time, and the learning still happens.',
    lessonId: 'L19',
    open: [
      {
        say: "That fear is real, and it can be there while you eat. You needn't wait for it to go. Put your feet on the floor, breathe out slowly, and think only about the first bite. Is the food in front of you now?",
        action: urgeTool('restrict'),
        answers: [
          {
            chip: "Yes, it's here",
            means: ['yes'],
            cues: ['in front of me|it is here|on the table'],
            next: {
              say: "Then begin now, before the debate starts up again. One bite, then another, at an ordinary pace. Rest your eyes on something other than the plate. Feeling anxious doesn't mean you're doing it wrong.",
              action: urgeTool('restrict'),
            },
          },
          {
            chip: "No, it's coming up",
            means: ['no'],
            cues: ['later|soon|tonight|in an? \\w+|coming up'],
            next: {
              say: "Then settle three things now: when you'll eat, where you'll sit, and what you'll do straight after. If it's already due, make it now. Eat as usual until then, because saving up makes it harder.",
            },
          },
        ],
      },
    ],
    more: BEGIN_EATING,
    followUps: [
      { cues: ['finished|ate it|did it|done'], next: { situation: 'tool-ate' } },
      {
        cues: ['feel sick|nauseous|nausea'],
        next: {
          say: 'Fear can turn the stomach, which makes this harder still. Loosen your shoulders, breathe out, and carry on gently. If you often feel sick around meals, do tell a doctor.',
        },
      },
    ],
  },
  {
    id: 'no-appetite',
    rank: RANK.circumstance + 2,
    cues: [
      'not (?:even |really |feel |feeling )?hungry|no appetite|never (?:feel )?hungry|lost my appetite|hunger (?:cues|signals)',
    ],
    why: 'After a time of irregular eating, hunger and fullness signals can go quiet or get muddled. Stress dulls them too. They often come back with routine, so for now the clock is the better guide.',
    lessonId: 'L08',
    open: [
      {
        say: "Hunger signals often go quiet when eating has been irregular, so not feeling hungry doesn't mean you don't need food. Go by the clock for now. If a meal or snack is due, pick something easy and begin.",
        action: urgeTool('restrict'),
      },
    ],
    more: BEGIN_EATING,
  },
  {
    id: 'hungry',
    rank: RANK.circumstance + 3,
    cues: [
      '(?:ok|alright|allowed) to have (?:a|some|another)',
      'eating (?:at night|late)',
      'do i (?:have|need) to (?:eat|have)',
      'hungry|starving|ravenous|extreme hunger|(?:should|can|may) i eat|(?:ok|allowed) to eat|stomach is (?:growling|rumbling)',
    ],
    why: "A body that has been short of food, or fed unpredictably, can ask for a lot, even soon after eating. That's a body catching up. It isn't greed, and it needs answering with food.",
    lessonId: 'L06',
    open: [
      {
        say: "Hunger is your body asking for food, and you're allowed to answer it, whatever the time and whatever you ate earlier. Have a meal or snack, sitting down if you can. You don't need a better reason.",
        action: urgeTool('restrict'),
      },
    ],
    more: [
      {
        say: "It can be frightening to feel hungry, as though starting means never stopping. Waiting is what makes that likelier. Eat now, and decide when you'll eat next, so your body knows more is coming.",
      },
      ...BEGIN_EATING,
    ],
    followUps: [
      {
        cues: ['too late|at night|this late|so late'],
        next: {
          say: "Your body doesn't stop needing food because of the clock, and there's no hour when eating becomes wrong. It's hard to rest while hungry. Have something now, and breakfast as usual.",
        },
      },
      {
        cues: ['never (?:stops?|ends?)|scares|scared|already (?:had|ate)|normal'],
        next: {
          say: 'Strong hunger is common when eating has been restricted or irregular, even soon after a meal. It can be frightening, and it still needs food. It tends to settle as your body learns that meals keep coming. A doctor or dietitian can support you through it.',
        },
      },
    ],
  },
];
