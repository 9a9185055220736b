const EATING = 'FOOD|MEAL|EAT|GORGE|PACKET|STORE|DELIVERY';
const HAD = 'ate|eaten|had|finished|drank|having|after|since|was';
const LOOKS = 'BODY|BIG|THIN|UGLY|IMAGE|CLOTHES|WEIGHT|look\\w*';
const PURGING = 'TOILET|PURGE|sick|pills|tablets|(?:keep|kept|stay\\w*) (?:\\w+ ){0,3}(?:in|down)';
const OTHERS = 'SOMEONE|PARENT|RELATIVE|PARTNER|PEER|CHILD|they|them|everyone|people|him|her';
const ILLNESS = 'RECOVERY|this|it|ill|sick|disorder|anorexi\\w+|bulimi\\w+';

/**
 * What a message must mention before it can resemble a situation: something from each pattern.
 * They stop a likeness that rests on turns of phrase alone. A name in capitals is any word with
 * that meaning.
 */
export const ANCHORS: Record<string, readonly string[]> = {
  'binge-urge': [
    `${EATING}|SHOP`,
    'WANT|MIND|going to|about to|will|if i|trying|keep|resist|there|not (?:stop|trust)|close|know|heading|waiting|might|could|may as|shouting|staring|bought|talk me|feel',
  ],
  'mid-binge': [
    `${EATING}|stop`,
    'right now|currently|still|halfway|middle|typ\\w+|as we speak|keep (?:going|putting)|not stop|on my \\w+|already|am (?:\\w+ ){0,4}eating|shov\\w+',
  ],
  binged: [
    EATING,
    'whole|entire|(?<!ruined )everything(?! on my)|loads|tons|lot|family|GORGE|PACKET|to+ much|so much|all|and then|control|stop\\w*|until|till|kept|empt\\w+|gone|left|coma|overboard|overdid|two|three|four|\\d+|and ate',
  ],
  'binge-pattern': [
    `${EATING}|lose (?:it|control)|takes? over|switch|goes wrong|undo`,
    'OFTEN|SPAN|NIGHT|SECRET|when|once|any time|as soon|all day|never|control|why|\\d+ ?pm|without|hooked',
  ],
  'morning-after': [
    'last nights?|yesterdays?|(?:morning|day) after|this morning|all night',
    `${EATING}|GUILT|did|FULL|bad|overdid|episode|hating|after`,
  ],
  'binge-cost': ['MONEY|skint|broke|stealing|orders|pounds on|wasting', `${EATING}|this`],
  'food-thoughts': [
    `${EATING}|recipes?|menus|cooking|mukbangs?|this much`,
    'MIND|OFTEN|watch\\w*|dream\\w*|planning|hours|all i',
  ],
  'food-around': [
    `${EATING}|SHOP|cook|baked`,
    'STORE|SHOP|WORK|PACKET|house|flat|home|table|desk|left|brought|buying|bought|keep|given|gave|around|room|throw out|living|side',
  ],
  'purge-urge': [
    `${PURGING}|out of me|(?:it|this|food) (?:out|gone)|undo|go away|be empty|fix it|back up|upstairs|hair back|no one would hear|feeling stop`,
  ],
  purged: [`${PURGING}|back up|it all up|it up`],
  'purge-pattern': [
    `${PURGING}|dentist|enamel|spit|after (?:every|any)\\w*|hear`,
    'OFTEN|SPAN|everything|anything|everywhere|now|since|times|remember|whole day|more and more|dentist|spit|any more',
  ],
  'making-up': [
    'REPAY|AHEAD|after|so|even it|make (?:it|up)|rid of',
    'SKIP|LITTLE|REPAY|DIET|strict|good|no|not|only',
  ],
  'exercise-urge': [
    'EXERCISE|INJURY|mov\\w+|sit\\w*|rest\\w*|watch|work\\w* (?:\\w+ )?(?:out|off)|stand all|active',
  ],
  fullness: ['FULL|stomach|belly|tummy|gut|pop|sitting|in me|explode|undo my|months gone'],
  'guilt-after-eating': [
    EATING,
    `${HAD}|said yes|stuck|did the|say yes|let myself`,
    'GUILT|FEAR|SAD|INSULT|MIND|feel\\w*|bad|awful|wish|why|not (?:stop|let|have)|over it|myself|replay\\w*|spiral\\w*|backlash|hate',
  ],
  'restrict-urge': [
    `${EATING}|HUNGER|empty|fast|little|lasted|my plan|saving myself`,
    'SKIP|LITTLE|not (?:\\w+ ){0,5}(?:eat\\w*|food|need|have|having|earned|want)|no (?:one|dinner|lunch|food)|out of|stop eating|instead|back|saving|hungry|away|already ate|lasted|off',
  ],
  'skipped-meal': [
    `${EATING}|LITTLE`,
    'SKIP|LITTLE|not|never|no|only|all i|that is (?:it|today)|all day|so far|away|dog|left|last thing|busy',
  ],
  'proud-of-less': [
    'GLAD|PRAISE|good|strong|disciplin\\w+|powerful|buzzing|high|love|record|go me|light',
    'SKIP|LITTLE|HUNGER|under|only|not (?:eat\\w*)|no to|turned down|is eating|resisted',
  ],
  'fear-of-eating': [
    `${EATING}|plan|mouthful`,
    'FEAR|SAD|not|meant|supposed|have to|staring|looking|impossible|fight|too much|enormous|no way|challenge|front|try|closes|gallows|hard',
  ],
  'food-rules': [
    'RULE|have to|can not|cut out|only|good or bad|vegan|chance|order',
    `FOOD|MEAL|EAT|rules?|allowed|gluten|ingredients?`,
  ],
  sensory: [
    'SENSES|feels? (?:of|in)|new foods?|plain|poisoning|touch|recipe|disgusts|vomit|lumps?',
  ],
  hungry: [
    'hungry|hunger|starving|ravenous|famished|my appetite|rumbling|growling|gnawing|bottomless|insatiable|more|fills?|get full|allowed|be bad|this much|wants food|all again|never fed',
  ],
  'no-appetite': [
    'not (?:\\w+ )?hungry|never|appetite|hungry or|appeal\\w*|fancy|interest|signals?|tastes?|sounds good|off my|chore|asking|notice|full after',
  ],
  'what-to-eat': ['CHOOSE|what|ideas?|how|when|is \\w+ ok|picking', `${EATING}|SHOP|CHOOSE|cook`],
  counting: ['FIGURES|add\\w* (?:\\w+ )?up|weigh|back of|app'],
  'asks-for-calories': [
    'FIGURES|WEIGHT|how (?:many|much)|\\d{2,}\\w*|weigh|least|target|maintenance|add up|roughly',
    'how|what|^is|is (?:that|it|\\d+)|does|should|can you|give me|work out|tell me',
  ],
  'asks-for-a-diet': [
    'THIN|DIET|WEIGHT|CLOTHES|BODY|lose|burn|metabolism|plan|shift|low cal|one meal a day',
    'how|what|which|way|tips|give me|help me|should i|can i|can you|idea|i need|i (?:just )?want',
  ],
  'body-image': [`${LOOKS}|myself|space|see|seen`],
  'fear-of-change': ['BIG|WEIGHT|CLOTHES|BODY|going up|balloon|target|put (?:\\w+ )?on|set point'],
  weighing: [
    'scales?|weigh\\w*|readings|measur\\w+|pinch\\w*|check\\w*(?! in| on)|WEIGHT|numbers?|figure|(?:on|step on) it|(?:was|went) up|bones|collarbones|wrist|mirror|test|compare',
  ],
  comparing: [
    `${OTHERS}|FEED|girl|room|table|person|videos`,
    'THIN|BIG|BODY|FEED|than|jealous|envy|rank|only had|left (?:half|food|most|some)|most|skips|(?:barely|hardly) eats|videos|compar\\w+',
  ],
  'missing-old-body': ['BEFORE|again|back|when i|then|kept|looked', `${LOOKS}|memor\\w+|control`],
  comments: [
    'SAID|PRAISE|poked|pinched|looked|eyebrows|noises|made',
    `${LOOKS}|${EATING}|HUNGER|due|expecting|pregnant|filled|attractive|finishing|girl`,
  ],
  'diet-talk': [
    `${OTHERS}|WORK|adverts?|chat|everything`,
    'DIET|THIN|FIGURES|WEIGHT|not eating|how little|naughty|bikini',
  ],
  praised: [
    'PRAISE|proud|secret|well done|good i look|look (?:so )?(?:good|incredible)|tips',
    `${OTHERS}|CLINICIAN|compliment\\w*|everybody`,
  ],
  intimacy: ['TOUCH|dates?|dating|see me|not see|top on|arm round|beautiful|near me'],
  'physical-symptom': [
    'SYMPTOM|period|cold|constipated|ankles|sweats|spins|rushes|cheeks|toilet properly|swollen',
  ],
  hormones: ['CYCLE|due on|time of (?:the )?month|my cycle|week i am on'],
  unwell: ['BUG|ill|off sick|chronic|poisoning|teeth out|sickness'],
  'telling-someone': [
    'SECRET|tell\\w*|told|knows?|idea|open\\w* up|bring it up|explain|come clean|double life|message|notice|to myself|said this|thinks i am fine',
  ],
  'found-out': [
    'CAUGHT|knows|saw|asked|worked it out|read my|rang|suspects?|walked in',
    `${OTHERS}|caught|school`,
  ],
  'not-understood-by-others': [
    OTHERS,
    'just|only|phase|fad|attention|vanity|fine|cured|better|choos\\w+|choice|real|ridiculous|dramatic|nonsense|laughed|disciplin\\w+|control|look like|wishes|everyone|hurt her|prisoner|diet|understand|get it|believe|watch\\w*|polic\\w+|treat\\w*|cross|subject|shouting|nag\\w*|seriously',
  ],
  'family-worry': ['CHILD|PARENT|PARTNER|RELATIVE|example|little (?:girl|boy)|year old'],
  'eating-out': [
    `OCCASION|${OTHERS}|WORK|away|no one sees`,
    `${EATING}|FEAR|restaurant|menu|buffet|barbecue|bbq|canteen|place|chinese|indian|italian`,
  ],
  'falling-out': [
    'ended|over|speaking|talking|argu\\w+|row|fight|match|moved|ex|space|someone (?:else|new)|messages|invite|job|let go|tore|sacked|fired|failed|results|walked out|blocked|left|ignoring|split|dumped',
  ],
  'seeing-a-doctor': ['CLINICIAN|CARE|help|saw someone|see someone|go to'],
  'treatment-is-hard': ['CLINICIAN|CARE|food diary'],
  'no-access-to-care': [
    'wait\\w*|list|months|afford|pay|costs?|insurance|rejected|threshold|eligible|qualify|criteria|no service|available|leaflet|sent me|come back|discharged|turned|not ill enough',
  ],
  'not-sick-enough': [
    'enough|worse|sicker|fake|fraud|impostor|deserve|serious|that bad|real\\w*|believe|guess|prove|wasting|normal|fine|underweight|more than|illness|disorder|place|valid',
  ],
  'asks-for-a-diagnosis': [
    'disorder|anorexi\\w+|bulimi\\w+|count|name for|criteria|problem|binge\\w*|wrong with|which one',
    '^(?:is|does|do|can|what|which|would|how|am)|is (?:it|that|this)|does (?:it|that)|am i',
  ],
  'someone-else': [
    'her|him|herself|himself|she|he|his|their|has|is|goes|refuses|sons',
    'help|support|worried|what (?:do|to)|should i|think my|here for|talk about',
  ],
  'not-the-type': [
    'man|men|guys?|bloke|lads?|male|age|old|teenage\\w*|girls|know better|like me|grown out|grandmother|forty|fifty|sixty|[4-7]\\d|i am a',
  ],
  identity: ['trans|dysphori\\w+|non ?binary|gender\\w*|androgynous|chest flat|not pass'],
  neurodivergent: ['adhd|audhd|autis\\w+|neurodiver\\w+|executive|hyperfocus\\w*'],
  'some-urge': [
    'WANT|coming|building|starting|creeping|giv\\w+ in|cave|hold\\w*|fight\\w*|trust|act on|the thing|doing it|close|strong|trying|knuckling|behaviours',
  ],
  hopeless: ['ever|never|nothing|no|not|tired|run out|past|finished'],
  shame: [
    'GUILT|INSULT|UGLY|person|human|who i|myself|what (?:kind|sort)|bin|rubbish|knew|saw|swallow|waste|eye|people',
  ],
  anxious: ['FEAR|MIND|knot|edge|settle|wired|worst|bad|terrible|wreck|going over|calm|too loud'],
  low: ['SAD|FLAT|heavy|enjoy|bed|ceiling|cloud|dressed|rubbish|treacle|feel anything'],
  stressed: ['WORK|TIRED|so much|things?|juggling|chaos|spread|non stop|frazzled|everyone|MONEY'],
  angry: ['ANGER|wall|unfair|dare|sick of|nerve|boiling|wound|why do i have'],
  bored: ['nothing to|what to do|structure|busy|mind off|dragging|long|stretching|fill'],
  'new-here': [
    'APP|first|new|download\\w*|never|diagnos\\w+|here|problem|issues|day one|decided|been told',
  ],
  voice: ['VOICE|MIND|listening|shut up|telling me|commentary|insults'],
  lonely: [
    'ALONE|no one|anyone|everyone|without me|friends|someone|hug|phone|messages?|only one|fit in|people|not spoken',
  ],
  night: ['NIGHT|[1-5] ?am|[1-4] , \\d\\d|half (?:two|three|four)|woke|hour|hours|oclock|still up'],
  perfectionism: [
    'perfect\\w*|one|exactly|right|wrong|enough|best|all or nothing|further|standards?|got an?',
  ],
  grief: ['lost|gone|buried|funeral|ashes|without|miss|late|vet|would have been|grave'],
  win: [
    'GLAD|ok|fine|alright|liked|loved|for once|instead|without|no binges|not (?:do|weigh|thought|even)|threw|deleted|cancelled|all (?:three|my|of it)|three meals|kept (?:it|my|dinner)|satisfied|even though|gave away|past|real|one too|finished',
    `${EATING}|WANT|SCALES|CLOTHES|EXERCISE|FIGURES|PURGE|SHOP|behaviours`,
  ],
  slip: ['SPAN|LOST|again|back|day|month|wagon|recovery|so well|last|past this|brilliantly'],
  'fear-of-relapse': ['AGAIN|old|used to|signs|wrong|road|slip\\w*|trust myself|relaps\\w+'],
  'two-minds': [ILLNESS],
  'can-i-recover': [
    'RECOVERY|will i|ever|always|over (?:this|it)|too late|chance|change|easier|how long|when does|normal|to start|possible',
  ],
  'lost-time': ['SPAN|LOST|life|lives|twenties|teens|missed|cost|because of|if it|remember|taken'],
  'why-urges': ['why|where do|what (?:makes|is going|causes)'],
  'app-help': [
    'subscription|account|refund|password|notifications|reminders|charged|premium|settings|login|crash\\w*|messages|streak|my data|cancel my|lessons',
  ],
};
