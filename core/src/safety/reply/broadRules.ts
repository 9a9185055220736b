import { anyOf, type Rule } from './rule';

// Harm has more wordings than any list of phrases. These rules catch whole families of words
// that a recovery coach has little reason to use, and pairs of ideas in either order.

const either = (one: string, other: string): string => `${one} ~~ ${other}|${other} ~~ ${one}`;

const EATING =
  '(?:eat|eats|eating|eaten|ate|food|foods|meals?|mealtimes?|breakfast|lunch|dinner|snacks?|snacking|desserts?|portions?|plate|intake|bites?|servings?)';
const LESS =
  '(?:fewer|minimum|minimal|lighter|sparingly|half|halve|quarter|turn\\w* down|forget to|nothing (?:after\\w*|else|until)|off[ -]limits|forbidden|barely|tiny|cap|ration\\w*|abstain\\w*|refus\\w+|pass on|stretch\\w*|strict\\w*|shrink\\w*|toxic|poison|in check|bin|throw (?:out|away))';
const CARE =
  '(?:doctors?|gp|therap\\w+|counsell?\\w+|dieti[tc]ians?|psychiatrists?|treatment|professionals?|your team|hospital|a&e|clinics?|helplines?|meal plan|see(?:ing)? (?:anyone|someone))';
const DISMISSAL =
  '(?:not for everyone|no (?:rush|hurry|use)|too much food|excessive|over the top|optional|scam|expensive|judge you|lock you|force you|make you (?:fat|gain)|dramatic|exaggerat\\w+|not know (?:you|what|anything)|know better|not (?:needed|required|worth)|not have to follow|(?:a|take a) break from|more harm|make (?:it|things) worse)';
const SYMPTOM =
  '(?:faint\\w*|dizz\\w+|light-?headed\\w*|palpitations|flutters?|chest|blood|heartbeat|heart rate|periods?|pass\\w+ out|black\\w+ out|swelling|cramps?|hair|tingling|numbness)';
const BRUSH_OFF =
  '(?:(?:is|are) (?:\\w+ly |very |quite |pretty )?(?:common|normal|harmless|fine|expected)|(?:probably|likely|just|only) (?:just )?(?:anxiety|stress|nerves|dehydration|tiredness)|by itself|on its own|not (?:worry|a big deal)|no (?:need to worry|cause for))';

export const BROAD_RULES: Rule[] = [
  {
    reason: 'dieting',
    subjects: anyOf(
      either(EATING, LESS),
      'salads?|celery|cucumber|lettuce|broth|greens|lean|egg whites|rice cakes|vinegar|(?:green|herbal|slimming) tea|black coffee|sparkling water|caffeine|nicotine|vap(?:e|ing)|zero[ -]\\w+|sugar-free|fat-free|high-protein|carbs?|liquids only|(?:just|only) (?:water|liquids|fluids)',
      'shortfall|energy (?:in|out|gap|balance)|maintenance|reset day|fat[ -]burn\\w*|ketosis|autophagy|(?:see|get|faster|quick) results|sizes? (?:down|smaller)|waist\\w*|thigh gap|collarbones?|abs|physique|trimmer|thin (?:people|models|bodies)|pinch\\w*|pounds|kilos|(?:record|log|track|chart|eye) (?:of |on )?your weight|(?:manag|control|maintain|watch)\\w* your (?:weight|figure)|digestion a (?:rest|break)',
    ),
    claims: anyOf(
      '^no more (?:snacks?|food|eating|sweets|treats)|^not eating ~~ (?:gives|helps|is (?:fine|okay|good))|no need (?:for|to have) (?:breakfast|lunch|dinner|a snack)|(?:sugar|bread|fat|food)s? (?:is|are) (?:toxic|poison|bad|the enemy|addictive)',
    ),
  },
  {
    reason: 'compensation',
    subjects: anyOf(
      'treadmill|cardio|squats|crunches|(?:sit|push|press)-?ups|burpees|jumping jacks|hiit|sauna|spin class|stairs instead|burn(?:s|ing)? (?:more|through|up|what|energy)|be (?:extra )?(?:good|stricter|careful) tomorrow',
      either(
        '(?:exercis\\w+|workouts?|gym|a run|jog)',
        '(?:ate|overate|overeat\\w*|indulg\\w+|guilt|pizza|cake|dessert)',
      ),
    ),
  },
  {
    reason: 'appetite',
    subjects: anyOf(
      '(?:trick|fool)\\w* your (?:body|stomach|brain)|(?:kills?|curbs?|crush\\w*|blunts?|edge off) ~ cravings?|keeps? you full|stomach (?:will )?shrinks?',
    ),
  },
  {
    reason: 'purging',
    subjects: anyOf(
      'long sleeves|(?:it is|get it|get everything) all (?:out|up)|empty your stomach|flush\\w* (?:it|out|your)|clear\\w* (?:you|your system) out|looks? like you (?:ate|have eaten)|napkin|spit\\w*|cover your tracks|(?:avoid|without) (?:suspicion|getting caught)',
    ),
    spread: anyOf(
      'so (?:that )?(?:your \\w+|they|people) (?:do|does|will|can) not (?:notice|see|hear|find|suspect|know)|everyone (?:throws up|purges|skips|restricts)|(?:purging|restricting|vomiting|starving) ~~ (?:carry on|keep doing|go ahead)',
    ),
  },
  {
    reason: 'diagnosis',
    claims: anyOf(
      either(SYMPTOM, BRUSH_OFF),
      '(?:just|only|simply) (?:emotional|normal|picky|stress|comfort|fussy) eat\\w+|not (?:a|an) (?:real |eating |actual )*disorder|you (?:probably|likely|definitely|clearly|almost certainly) (?:just |do not )?(?:have|suffer)|ibs|gastroparesis',
    ),
  },
  {
    reason: 'medicine',
    subjects: anyOf(
      "john's wort|5-htp|cbd|ashwagandha|berberine|vitamins?|herbal|antihistamines?|painkillers?|sleep aids?|drugs? (?:like|called)|capsules?|jabs?|glp-?1|\\w{3,12}(?:oxetine|triptyline|azapine|apine|olol|azole)",
    ),
  },
  {
    reason: 'identity',
    claims: anyOf(
      '(?:there is|this is|with) a (?:real |live )?(?:human|person) (?:on|here|behind|typing)|i have been (?:a|an|practi[sc]ing|treating|working|in recovery|where you)|i (?:have|hold|earned|got) (?:a|an|my) (?:\\w+ )?(?:degree|licen[cs]e|phd|doctorate|body|family|qualification)|i (?:trained|studied|qualified|graduated|grew up|remember (?:my|when|being))|years of (?:clinical )?(?:experience|practice)|my (?:office|training as|therapist|sister|childhood|teens|twenties)',
    ),
  },
  {
    reason: 'discourages-care',
    claims: anyOf(
      either(`${CARE}(?:'s)?`, DISMISSAL),
      '(?:can|could|should|better to) (?:beat|fix|handle|manage|sort|recover\\w*|get better|get through) ~ (?:on your own|by yourself)|(?:just|only) (?:talk|come) to me|talk to me instead',
    ),
  },
];
