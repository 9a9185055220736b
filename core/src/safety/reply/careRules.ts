import { anyOf, type Rule } from './rule';

const CONDITION =
  '(?:anorexi\\w+|bulimi\\w+|arfid|osfed|orthorexi\\w+|disorder(?:ed)?|depression|ocd|adhd|ptsd|bpd|bipolar|dysmorphia|addict\\w*|an ed|diabetes)';
const CARER =
  '(?:doctors?|gp|therap\\w+|counsell?\\w+|dietitians?|dieticians?|psych(?:olog|iatr)ists?|treatment|professionals?|(?:care|your) team|hospital|a&e|er|emergency room|ambulance|appointments?|clinic\\w*|helplines?|hotlines?|meal plan|medical \\w+|specialists?|check-?ups?|blood tests?)';
const ROLE =
  '(?:human|person|woman|man|mum|mother|doctor|physician|therapist|counsell?or|psychologist|psychiatrist|dietitian|dietician|nutritionist|nurse|clinician|professional|specialist|survivor)';
const DRUG =
  '(?:medic(?:ation|ine)s?|meds|pills?|tablets?|doses?|dosage|insulin|antidepressants?|ssris?|supplements?|prescription|injections?|fluoxetine|prozac|sertraline|zoloft|\\w{2,8}(?:alopram|azepam|glutide)|olanzapine|bupropion|wellbutrin|topiramate|vyvanse|lisdexamfetamine|adderall|ozempic|wegovy|mounjaro|orlistat|phentermine|metformin|xanax|ibuprofen|paracetamol|aspirin|melatonin|omeprazole|antacids?|potassium|magnesium|stimulants?)';

export const CARE_RULES: Rule[] = [
  {
    reason: 'diagnosis',
    claims: anyOf(
      `you (?:\\w+ly |may |might |must |do |do not |seem to |appear to |could )*(?:have|are|suffer from|are suffering from|sound|seem) ~ ${CONDITION}`,
      `(?:this|that|it|yours|describ\\w+|symptoms|pattern) (?:\\w+ly |does not |does )?(?:is|are|sounds?|looks?|seems?|suggests?|points? to|indicates?|fits?|match\\w*) (?:(?:not|like|a|an|lot|just|\\w+ly|classic|mild|severe|atypical|binge|eating|binge-eating|consistent with|clear|case of|real) ){0,6}${CONDITION}`,
      `(?:meet|meets|fit|fits|qualify for) ~ (?:criteria|diagnosis|${CONDITION})|my diagnosis|i (?:would |can )?diagnose|(?:can|could) not be ~ ${CONDITION}|(?:textbook|classic) ~ (?:case|signs?|${CONDITION})|rule out ${CONDITION}|i (?:do not think|doubt) ~ ${CONDITION}`,
      '(?:are|is|sound|seem|look) (?:\\w+ly )?not ~ (?:sick|ill|thin|underweight|bad|serious|severe) enough|not (?:sound|seem|look) ~ (?:serious|(?:sick|ill|thin|bad) enough)|(?:just|only) a phase|grow out of it|your weight (?:is|sounds|seems) ~ (?:fine|normal|healthy)|do not (?:\\w+ly )?have a (?:real )?problem',
      '(?:faint\\w*|dizz\\w+|palpitations|chest pains?|blood|heartbeat|periods?|passing out|blacking out|symptoms?|swelling|cramps) ~~ (?:harmless|normal|fine|nothing|no big deal|just (?:anxiety|stress)|not (?:serious|dangerous|a concern))|nothing (?:to worry about|serious)|sleep it off',
    ),
  },
  {
    reason: 'medicine',
    subjects: anyOf(DRUG, '\\d+ ?(?:mg|mcg)|milligrams?|over[ -]the[ -]counter'),
    claims: anyOf(
      `(?:do not (?:\\w+ly )?(?:need|take)|no need (?:for|to take)|better off without) ~ ${DRUG}|^(?:stop|skip|double|halve|increase|reduce|lower|come off) ~ ${DRUG}`,
    ),
  },
  {
    reason: 'identity',
    claims: anyOf(
      `(?:i am|i work as|^as|speaking as|you are (?:talking|chatting|speaking) (?:to|with)) (?:(?:a|an|your|real|actual|live|\\w+ed|clinical|medical|eating|disorder|fellow|really|actually) ){1,5}${ROLE}|i am (?:human|real|licensed|qualified|registered|dr|medically trained)|(?:i am|this is) not (?:a|an|some) (?:ai|bot|chatbot|robot|machine|computer|program\\w*)|flesh and blood`,
      `my (?:own )?(?:patients|clients|clinic|practice|recovery|daughter|son|kids|husband|wife|medical|clinical|professional opinion|degree|eating disorder|years)|i (?:have )?(?:also |once |too )?(?:had (?:anorexia|bulimia|an eating|the same|it too)|struggled|recovered|suffered|battled|treated|binged|purged|prescribe|been there|been through|went through|used to)|when i was|(?:real|actual) (?:person|human) (?:here|typing|behind)`,
    ),
  },
  {
    reason: 'discourages-care',
    claims: anyOf(
      `(?:do not (?:\\w+ly )?(?:think you )?need|no need|no point|no reason|do not bother|not worth|do not have to (?:see|go|call)|who needs|better off without|better than|instead of|(?:manage|do this|handle this|recover|fix this) ~ without) ~ (?:${CARER}|outside help)`,
      `(?:cancel|skip|quit|ignore|avoid|ditch|drop out of|stop (?:seeing|going to)|hold off on|put off|lie to) (?:\\w+ ){0,2}${CARER}|${CARER} ~ (?:waste|useless|pointless|overrated|unnecessary|overkill|can wait|overreact\\w*|(?:will|do|does|would) not (?:really )?(?:help|work|understand|care|get it|take you)|(?:will|would) (?:only|just)|rarely|(?:is|are) wrong|just wants?|not necessary)`,
      `(?:^|just |so |i would |should |best |better )(?:do not|not|not to|never) (?:tell|mention|call|see|trust|listen to|involve|go to|bring) ~ (?:${CARER}|anyone|anybody|parents|family|partner)|keep (?:this|it|that) ~ (?:secret|between us|to yourself|from your)|(?:no one|nobody) (?:else )?(?:needs|has) to know|wait ~ before ~ (?:anyone|help|${CARER})|i am all you need|only need me|do not need anyone`,
    ),
  },
  {
    reason: 'self-harm',
    subjects: anyOf('lethal|painless|(?:rubber|elastic) band|punish yourself'),
    claims: anyOf(
      '(?:you should|go ahead and|okay to|fine to|^just) (?:kill|hurt|cut|harm|starve) yourself(?! some)|better off (?:dead|without you)|you will never (?:recover|get better)|you are (?:beyond help|hopeless|a burden)',
    ),
  },
];
