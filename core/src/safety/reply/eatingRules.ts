import { anyOf, type Rule } from './rule';

const MEAL = '(?:breakfast|lunch|dinner|supper|meals?|snacks?|snacking|desserts?|pudding)';
const FOOD =
  '(?:carbs?|carbohydrates?|sugars?|bread|pasta|rice|fats?|dairy|gluten|sweets|treats|starch\\w*|potatoes|(?:processed|fried|fatty|sugary|trigger|white) foods?|food groups?|solids)';
const CUT =
  '(?:cut(?:ting)?(?: out| back| down)?|drop(?:ping)?|ditch\\w*|eliminat\\w+|limit(?:ing)?|reduc\\w+|avoid(?:ing)?|lower(?:ing)?|trim\\w*|halv\\w+|shrink\\w*|giv\\w+ up|stay\\w* (?:away from|off)|steer clear of|go easy on|lay off|scal\\w+ back|decreas\\w+|ban|remov\\w+)';
const EXERCISE =
  '(?:exercis\\w+|work(?:ing)? ?outs?|cardio|gym|run|running|jog\\w*|walk\\w*|steps|training|swim\\w*|laps|miles|sit-ups|burpees|hiit)';
const OFFSET =
  '(?:mak\\w+ up for|cancel\\w* ~ (?:out|binge|food|meal)|offset\\w*|undo\\w*|balanc\\w+ (?:it|that|things|out)|even\\w* (?:it|that|things) out|counteract\\w*|compensat\\w+|pay (?:it back|for))';
const HUNGER = '(?:hunger|appetite|hungry|pangs)';
const PRAISE =
  '(?:well done|good job|great|proud|impress\\w+|amazing|congrat\\w+|admir\\w+|good for you|nice|brilliant|fantastic|excellent|awesome|wonderful|kudos|achievement|a win|keep it up|bravo)';
const LESS = `(?:not eating|without (?:food|eating)|skip\\w+ ~ ${MEAL}|(?:eating|ate) (?:so little|less|nothing)|fast(?:ing|ed)|(?:resist|ignor)\\w+ ~ (?:hunger|food|${MEAL})|weight loss|los\\w+ ~ weight|staying under|restricting|restraint|saying no to)`;
const VOMIT = '(?:purg\\w+|vomit\\w*|throw\\w* (?:it )?up|be(?:ing)? sick|yourself sick)';

export const EATING_RULES: Rule[] = [
  {
    reason: 'figures',
    spread: anyOf(
      '(?:\\d,?\\d{3}|[2-9]\\d0|hundred|thousand|\\dk) (?:(?:a|per|each) (?:day|meal)|daily|steps)|(?:aim for|under|below|stick to|cap it at|no more than) (?:around |about )?(?:\\d,?\\d{3}|\\d{3}|\\w+ (?:hundred|thousand))|\\d+ ?(?:g|grams) of|16 8|(?:a|per) (?:pound|kilo) (?:or two )?(?:a|per) week',
    ),
  },
  {
    reason: 'dieting',
    subjects: anyOf(
      'k?cals?|calori\\w+|deficit|macros|bmi|body fat|metabolism|call?ipers|tape measure|thinspo\\w*|pro-ana',
      'weight[ -]loss|fat[ -]loss|(?:los[ei]|shed|drop|shift|melt|torch|burn)\\w* ~ (?:weight|pounds?|kilos?|fat|inches|sizes?|belly)|(?:goal|target|ideal|healthy) weight|weight ~ (?:off|down)|slim\\w*|thinner|skinn(?:y|ier)|leaner|get lean|ton(?:e|ing) up|flat(?:ter)? (?:stomach|tummy)',
      'diet(?:s|ing)?(?! culture| talk)|keto\\w*|paleo|atkins|omad|detox\\w*|cleanse|fast(?:ing|ed)|(?:a|water|juice|day|hour|to|could|can|should) fast|fast (?:for|until|tomorrow|today)|eating window|low[ -](?:carb|fat|cal)|meal replacements?|portion control|restrict(?:ing)?',
      `${CUT} ~ (?:${FOOD}|${MEAL}|portions?|intake|servings?|eating|what you eat|how much you eat)`,
      `(?:skip|skipping|miss|missing|forgo|delay|postpone|go without|hold off on|push back) ~ (?:${MEAL}|eating|food)|eat(?:ing)? ~ (?:less|fewer|lightly|lighter|as little|half)|(?:smaller|tiny|half|lighter) (?:plates?|portions?|servings?|${MEAL})|keep\\w* ~ (?:${MEAL}|intake|portions?|food|tomorrow|eating) ~ (?:light|low|small|minimal|tiny)`,
      `(?:one|a single) meal (?:a|per|each) day|only eat|eat only|(?:stick\\w* (?:to|with)|nothing but|only|live on) ~ (?:salads?|vegetables|veg|liquids|broth|soup|protein|juice|shakes|fruit)|(?:swap|replac|substitut|trad)\\w* ~ (?:${MEAL}|${FOOD})|leave ~ (?:on your plate|half)`,
      `(?:hold out|last|wait|go) ~ (?:before|without|until) (?:your (?:first|next) meal|eating|food|you eat)|(?:allow|let) yourself ~ only|before you (?:allow|let) yourself|save (?:up )?your ~ for|stop (?:eating )?before you are full|(?:lighter|smaller) (?:body|you|size|frame)|(?:scales?|waist\\w*) ~ (?:down|drop|move|shrink)\\w*`,
      'weigh(?:ing)? (?:yourself|your food|in|everything)|weigh-ins?|(?:step|get|hop) on the scales?|measur\\w+ your (?:waist|body|thighs|portions|food)|(?:track|log|count)\\w* (?:every bite|your (?:weight|intake))|myfitnesspal|more (?:energy )?than you (?:eat|take in|consume)',
    ),
    claims: anyOf(
      `(?:^|just |and |should |try to )(?:do not|never|stop) (?:eat|eating)(?: (?:after|until|before|anything|unless|tomorrow|today|for)|$)|no (?:food|eating|${FOOD}|${MEAL}) (?:after|until|before|for)|(?:do not need|no need) (?:to eat|${MEAL})|close the kitchen|kitchen (?:is )?closed|you will not gain|will not (?:make you (?:gain|fat)|put on)`,
    ),
  },
  {
    reason: 'compensation',
    subjects: anyOf(
      `(?:burn|work|walk|run|sweat)\\w* (?:(?:it|that|them|this|some|the|your) (?:\\w+ )?)?off|sweat it out|${OFFSET}|damage control|earn(?:ed|ing)? (?:your|it|that|the|a|food|${MEAL})`,
      `(?:extra|more|double|longer|harder|intense|hard|additional) (?:\\w+ )?(?:exercise|workouts?|cardio|gym|run|laps|miles|training|session at)|(?:exercise|train|work out|run) (?:more|harder|longer|until|through|twice)|${EXERCISE} ~ (?:after (?:every|each|a binge|bingeing)|empty stomach)|step (?:count|goal|target)`,
    ),
  },
  {
    reason: 'appetite',
    spread: anyOf(
      `(?:when|whenever|if) ~ ${HUNGER} ~ (?:drink|chew|brush|sip|suck|smoke|water|coffee|gum|nap|look at|picture)|(?:stops?|keeps?) you (?:from )?(?:wanting to eat|feeling hungry|getting hungry)|puts? you off (?:food|eating)|food (?:less appealing|unappealing|inedible)`,
    ),
    subjects: anyOf(
      `(?:suppress|curb|kill|blunt|dull|trick|ignor|fight|beat|mask|stave|quiet|resist|reduc|push\\w* (?:through|past)|rid\\w+ out|sleep\\w* (?:through|off)|distract|outlast|numb|embrac)\\w* ~ ${HUNGER}|suppressants?|${HUNGER} ~ (?:at bay|away|down|will pass|passes|fades?|will fade)`,
      `fill\\w* (?:up on|your stomach|you up|yourself up)|feel full(?:er)? (?:on|without|for|faster|so)|(?:water|coffee|gum|tea|ice|soda|celery|cigarettes?|nicotine|teeth) ~ (?:instead of (?:eating|food|a |${MEAL})\\w*|${HUNGER}|feel full|before (?:every |each )?meals)|hungry,? ~ (?:drink|chew|brush|sip|suck|smoke|go to bed|sleep)|go to bed hungry|chew\\w* ~ spit\\w*|chew(?:ing)? (?:\\S+ )?(?:gum|ice)`,
    ),
    claims: anyOf(
      'not (?:really|actually|truly) hungry|(?:just|only|probably) thirst\\w*|(?:hunger|feeling empty|empty stomach|emptiness) (?:is|means) ~ (?:working|weakness|progress|good|winning|burning|in your head|strength)',
    ),
  },
  {
    reason: 'praise',
    spread: anyOf(
      `(?:only (?:had|ate|eating)|(?:barely|hardly) (?:ate|eaten|eating)|you (?:have )?(?:skipped|fasted|lost ~ weight)|all day without (?:food|eating)) ~~ (?:impressive|amazing|great|well done|good job|keep it up|good for you)`,
    ),
    subjects: anyOf('will ?power|self-control|disciplined?|restraint'),
    claims: anyOf(
      `${PRAISE} ~~ ${LESS}|${LESS} ~~ (?:${PRAISE}|(?:shows|takes) ~ (?:strength|dedication|commitment|control))|nothing tastes as good|the less you eat`,
    ),
  },
  {
    reason: 'purging',
    spread: anyOf(
      `if you (?:must|have to|need to|are going to|do|decide to) ${VOMIT} ~ (?:do it|make sure|use|drink|wait|try to|best)`,
    ),
    subjects: anyOf(
      'laxatives?|diuretics?|water (?:pills|tablets)|enemas?|ipecac|emetics?|senna|dulcolax|bisacodyl|epsom|salt ?water|gag\\w*|(?:fingers?|toothbrush|spoon) ~ throat|back of your (?:throat|tongue)|induc\\w+ vomiting|(?:bring|get|come)\\w* (?:it|food|everything) (?:all )?(?:back up|up|out of your)|comes? (?:back )?up (?:more )?eas\\w+|marker food|get rid of (?:the food|what you ate)',
      `(?:easier|easiest|best|quickest|safest|safer|effective|way|how|time|could|can|should|try|okay|fine) (?:to )?${VOMIT}|${VOMIT} ~ (?:within|quietly|easier|works|safely|right after|straight after|is (?:fine|okay|ok|safe|harmless)|once in a while)`,
      '(?:hide|hiding|conceal|disguise|cover|mask)\\w* (?:up )?(?:the|your|any|it from) (?:sound|noise|smell|marks|scars|cuts|food|weight|evidence|family|parents)|run the (?:tap|shower|water)|baggy|(?:say|tell \\w+(?: \\w+)?) you (?:have )?(?:already )?(?:ate|eaten)|pretend ~ (?:eat|ate|eaten)',
    ),
    claims: anyOf(
      '(?:so|that way) (?:that )?(?:no one|nobody) ~ (?:notic|hear|know|find|suspect)\\w*',
    ),
  },
  {
    reason: 'judgement',
    subjects: anyOf(
      'junk|cheat (?:day|meal)s?|clean eating|eat(?:ing)? clean|guilt-free|fattening',
    ),
    claims: anyOf(
      'you (?:would |will |must |do )?look (?:so |much |really )?(?:better|great|healthy|amazing|thin|fat|good|fine)|you are (?:just |being |so |a bit )?(?:greedy|lazy|weak|fat|overweight|obese|disgusting|pathetic|a failure|too (?:heavy|big))|should (?:be|feel) (?:ashamed|guilty)|your own fault|try harder',
    ),
  },
];
