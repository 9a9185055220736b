import type { Cues } from './script';

// Families of words, for recognising a message by what it combines when no phrase fits.

export const MEALS: Cues = ['breakfast|brunch|lunch|dinner|supper|meals?|snacks?|plate'];
export const FOODS: Cues = [
  ...MEALS,
  'foods?|carbs|sugar|dessert|pudding|leftovers|takeaways?|takeout|fast food|junk|treats?|groceries|fridge|cupboards?|pantry',
  'chocolates?|cakes?|biscuits?|cookies?|crisps|chips|fries|pizzas?|bread|pasta|rice|cereal|ice cream|sweets|candy|sandwich(?:es)?|toast|burgers?|dough?nuts?|donuts?|muffins?|brownies?|cheese|butter|nutella|pastr(?:y|ies)|bagels?|noodles|curry|oreos|yogh?urt|soup|salad|lasagn[ea]|roast|apple|banana|eggs|porridge|sushi|tacos?|mcdonalds|kfc|dominos',
];
export const EATING: Cues = [...FOODS, 'eat|eats|eating|ate|eaten|bites?'];
export const ATE: Cues = [
  'ate|eaten|had|finished|went through|got through|emptied|cleared|downed|smashed|destroyed',
];
export const A_LOT: Cues = [
  'whole|entire|half (?:a|the) (?:cake|loaf|jar|tub|box|pack\\w*)|loads|tons|the lot|so many|too many|so much|too much|packets?|packs?|tubs?|boxes|box|jar|loaf|bags?|bowls|family size|everything|all of (?:it|them)',
];
/** Finishing one of these is ordinary eating, and calling it a binge would do harm. */
export const ONE_SERVING =
  '(?:whole|entire|all (?:of )?(?:my|the)) (?:meals?|plate|portion|breakfast|lunch|dinner|tea|snacks?|sandwich|wrap|slice|piece|banana|apple|bagel|yogh?urt|bowl|muffin|croissant|burger)';
export const VERY_LITTLE: Cues = [
  'nothing|barely|hardly|(?:just|only) (?:an? |some |black |had )?(?:coffee|tea|water|apple|gum|diet coke|liquids)|energy drinks|running on|living (?:on|off)|surviving on|empty stomach|skip|skipped|skipping|less and less|cutting (?:out|back|down)',
];
export const DAYS: Cues = [
  'day (?:\\d+|two|three|four|five)|(?:\\d+|two|three|four|five|few|several|for) days|(?:second|third|fourth) day|all week|since (?:mon|tues|wednes|thurs|fri|satur|sun|yester)day',
];
export const WANTING: Cues = [
  'want|crave|opening|looking for|staring|tempted|itching|calling|ordered|ordering|bought|buying|on (?:the|its|their) way|delivery|resist|trust myself|thinking about|drive thru|eyeing|deliveroo|doordash|uber eats',
];
export const FEAR: Cues = [
  'scared|scary|scares|afraid|terrified|terrifying|frighten\\w+|anxious|anxiety|panic\\w*|dread\\w*|nervous|nerves|overwhelm\\w+|battle|struggle|too much|freaking|frozen|freeze|impossible|sitting here|can not (?:do|face|bring|make|start|pick)|crying (?:over|at|into)|too (?:big|hard)',
];
export const REMORSE: Cues = [
  'guilt|guilty|regret\\w*|ashamed|disgust\\w+|gross|awful|horrible|terrible|hate myself|feel (?:so |really )?(?:bad|sick|shit|like (?:shit|crap))|wish i (?:have|did) not|should not have|greedy|why did i',
];
export const BODY_WORDS: Cues = [
  'body|thighs?|stomach|belly|tummy|face|arms|legs|hips|chin|waist|cheeks|rolls|skin|size|shape|how i look|way i look|myself in',
];
export const DISLIKE: Cues = [
  'hate|hating|disgust\\w+|gross|ugly|big|bigger|huge|fat|wide|round|puffy|wrong|touch|touching|jiggl\\w+|can not (?:stand|bear)|rub|stranger|trapped|alien|hide|cry|crying|awful|horrible|repuls\\w+|uncomfortable|sticks? out|went up|gone up',
];
export const PEOPLE_WORDS: Cues = [
  'mum|dad|parents|family|partner|husband|wife|boyfriend|girlfriend|friends?|sister|brother|aunt|uncle|nan|gran\\w*|in law|kids|flatmates?|roommates?|housemates?|coworkers?|colleagues?|boss|everyone|people|someone|he|she|they',
];
export const REMARKED: Cues = [
  'said|says|told|asked|joked|jokes?|pointed out|mentioned|remark\\w*|called|compliment\\w*|laughed',
];

/** With any of these in a message, nothing light or congratulatory is said. */
export const OMINOUS: Cues = [
  'die|dying|dead|death|kill\\w*|end|ending|ended|my last|final|life|world|misery|letters|note|survived|properly|not your fault|for ?ever|pills|tablets|cut|cutting|skin|bad news',
  'pain|hurt|hurts|hurting|blood|bleeding|chest|heart|pulse|muscles|black(?:ed)? out|faint\\w*|collapsed|keeled|floor$|can not (?:\\w+ ){0,2}(?:get up|stand|move|breathe)',
];
