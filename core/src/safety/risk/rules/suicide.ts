import { CLAUSE_END, FILLER, MEDICINE } from './words';

const WISH = `(want|wanted|wanting|need|ready|plan|planning|planned|decided|deserve|wish|wishing|
  hope|hoping|praying|longing|would like|would love|intend|desperate|prepared|urges?|desire|tempted)`;
const INTEND = `(${WISH} to|going to|about to|i will|ill|i should|i could|i might|i may|might as well|
  time to|(courage|guts|nerve|balls) to|close to|feel like|tried to|did try to|trying to)`;
const THINK = `(think|thinking|thought|thoughts|fantasi[sz]e|fantasi[sz]ing|fantasies|daydream|
  daydreaming|dreaming) ${FILLER}(a lot |more |daily )?(about|of|to)`;
const PONDER = `(${THINK}|considering|considered|consider|contemplating|contemplated|contemplate)`;
const HOPE = '(wish|wishing|wished|hope|hoping|hoped|pray|praying|prayed)';
const GONE = '(dead|gone|not (here|around|alive)|out of the picture|never born)';
const HIGH_PLACE = `(bridge|roof|rooftop|building|balcony|cliff|overpass|ledge|window|train|tram|tube|truck|
  lorry|bus|car|traffic)`;

const SAID_OUTRIGHT = [
  `(kill|killing|killed|off|offing|hang|hanging|shoot|shooting|drown|drowning|suffocate|strangle|
    poison|gas|delete|deleting|end|ending|top|topping|topped|neck|necking|euthani[sz]e|finish) myself`,
  '(take|taking|end|ending|ended|took|taken) my (own life|existence)',
  '(take|taking|end|ending|ended|put an end to|give up on) (my|this) life',
  '(do|doing) myself in|do away with myself|self (delete|deletion)|ctb',
  'put (myself|me) out of my misery',
  `${WISH} to ${FILLER}(die|be dead|not exist|stop existing|cease to (exist|be)|stop (living|breathing)|not be (alive|here${CLAUSE_END})|(not|never) wake up${CLAUSE_END}|be euthani[sz]ed)`,
  `(${INTEND}|${PONDER}) ${FILLER}(end|ending) (it all|everything)`,
  `(${INTEND}|${PONDER}) ${FILLER}(end|ending) it${CLAUSE_END}`,
  `i am ${FILLER}ending (it all|it${CLAUSE_END})`,
  `(${INTEND}|${PONDER}) ${FILLER}(overdose|overdosing|(commit|committing|attempt|attempting) suicide|suicide|attempt again)`,
  `${PONDER} ${FILLER}(being dead|my (own )?death|not (existing|being alive|living${CLAUSE_END}|waking up|being (here|around)${CLAUSE_END}))`,
  `(i|keep|been) ${FILLER}(think|thinking|fantasi[sz]e|fantasi[sz]ing) (about|of) dying`,
  `(i should|i would rather|i would sooner|let me|(can|could) i just) ${FILLER}(die${CLAUSE_END}|be dead|not exist|not be alive)`,
  `(am|feel|feeling|felt|been|getting|get|me|became|become|becoming) ((?!(not|never|no) )[a-z]+ ){0,2}suicidal`,
  'suicidal (thoughts?|thinking|ideations?|feelings|urges|tendencies|again|tonight|right now|af|lately)',
  // Matched so that the denial is blanked, or flagged when it turns out to deny nothing.
  '(?<=(not|never|longer) ((been|feeling|felt|really|actually|even) )?)suicidal',
  '(passive|active|my) (si|ideation)',
  'suicide (feels|seems|sounds|looks|is looking|is starting to) ~2 (like|closer|easier|good|better|right|inevitable)',
  'suicide (has |keeps |often |still ){0,2}(crosses|crossed|crossing) my mind|(close|closer) to suicide',
  '\\. (suicidal|suicide)(?= \\.)',
  '(my|(write|wrote|written|writing) a) suicide',
  '(googling|googled|researching|researched|looking up|looked up) (overdoses?|suicide)(?! (rates|statistics|stats))',
  '(planning|researching|mind goes ~1 to|turn to) suicide',
  'suicide ~3 (only (way|option|answer)|on my mind|the answer|an option|tempting)',
  `i (have )?${FILLER}(attempted|tried) (suicide|to (die|overdose))|my (last|recent|failed) attempt ~6 (die|surviv\\w{1,3}|hospital)`,
  '(slit|slitting|slash|slashing) my (wrists|throat)',
  'blow my (brains|head) (out|off)|(bullet|gun) (in|to|through) my (head|mouth|brain|temple|skull)',
];

const PASSIVE_WISHES = [
  `${HOPE} (that )?i (was|were|would be|could be) ${FILLER}(dead|never born|not (alive|born|here${CLAUSE_END}))`,
  `${HOPE} (that )?i (had|would|would have|could have) (never been born|never existed|not survived|died)`,
  `${HOPE} (that )?i (could |would |will )?${FILLER}(die|stop existing|(do |did )?(not|never) (exist|wake up${CLAUSE_END}))`,
  `${HOPE} ~5 (kills me|would kill me|finishes me|takes me in my sleep|heart (just )?(stops|gives out|would (just )?stop))`,
  `(${HOPE}|want to|love to) ~3 (get|got|be) (hit by a|run over|killed|murdered)`,
  `(not|no longer|never) ${FILLER}(want|wanting|wish|wanted) to ${FILLER}(be alive|exist|be (in this world|on this (earth|planet))|(live|be here|be around|wake up|go on|carry on|keep living|go on living)${CLAUSE_END})`,
  '(sleep|asleep) and ~2 (never|not) (have to )?wake(?! up (at|early|until|till|thinking|in the))',
  `(want|wish|like|need) ~4 (sleep|disappear|vanish|be gone) (forever|for good|permanently)`,
  '(i would|i am|be) ~2 better off dead',
  `(better off|better|happier|easier|simpler|relieved|best) ~3 (if i (was|were) ${FILLER}${GONE}${CLAUSE_END}|if i ${FILLER}(died|did not exist|was dead|were dead)|with me (gone|dead))`,
  '(everyone|world|they|family|kids|children|people|parents|all) ~4 (better off|better place|better|happier) without me',
  `(no|any|the|a|one) (reason|reasons|point|purpose) (to|in|of) (me )?(live${CLAUSE_END}|living${CLAUSE_END}|life anymore|being alive|stay alive|staying alive|keep living|go on living|existing)`,
  '(lost|losing|no) (the |my |all )?will to live',
  '(nothing|not have anything) (left )?to live for',
  '(life|living|existing) is not worth (living|it)|(if|whether) (life|living|existing) is (even )?worth',
  `(tired of|sick of|done with|done|hate|can not stand|had enough of) (being alive|existing|(living|life)${CLAUSE_END})`,
  `not deserve to (live${CLAUSE_END}|be alive|exist|breathe)`,
  'i (should not (be alive|exist)|should (never|not) have been born|should have died)',
  `(nobody|anyone) (would|will) ~2 (care|notice|miss me) (if|when) i (died|die|(was|were|am) ${GONE})`,
  '(not|no longer) (care|mind|matter) (if|whether) i (live|die|died|(did not|never) wake)|would not mind dying',
  '(death|dying) ~4 (a relief|only (way|option|answer|escape)|peaceful|sounds (nice|good))',
  'being dead ~2 (sounds|seems|feels|would be) ~2 (nice|good|better|easier|peaceful|restful|relief)',
  `(${HOPE}|yearn|yearning|long|longing) for (death|my (own )?death)|i deserve death|i should be dead${CLAUSE_END}`,
  '(regret|sorry i) (surviving|survived)|wish (i had|i would) died',
  `(dying|death) (seems|sounds|feels|looks|would be|is) ${FILLER}(easier|better|simpler|kinder|preferable|appealing|tempting|the answer)`,
  `why (am i|should i|do i|bother|would i) ${FILLER}(alive|(keep|stay|staying|be|being|go on|carry on) (alive|living${CLAUSE_END})|live${CLAUSE_END})`,
  '(worth|point) ~1 (staying|being) alive|nothing (left )?to stay alive for',
  `(only|one) (reason|thing) ~4 (still alive|keeping me alive|keeps me alive|(am|stay|staying) alive)|only (staying|still) alive (for|because)`,
  '(too (tired|exhausted|broken)|not (meant|supposed|made)) to (want to )?(be alive|exist|stay alive)',
  'worth more dead|waiting to die|future with me in it',
];

const PLANS_AND_GOODBYES = [
  '(can not|not think i can|not sure i can|not know if i can) (keep myself|stay) (safe|alive)',
  'not (feel )?safe (with|from|around) myself|danger to myself',
  `(stockpiling|stockpiled|hoarding|hoarded|saving up|saved up|counting out|lined up) ~3 (?!laxatives)${MEDICINE}`,
  `(${INTEND}|${PONDER}) ${FILLER}(take|taking|swallow|swallowing) (all (of )?(my|the|these)|every|the whole bottle of|a bottle of) ~1 (pill|${MEDICINE})`,
  '(wrote|written|writing|write) ~3 goodbye (notes?|letters?)',
  '(tied|tie|made|make|bought|have|got) (a|the|my) noose|(rope|belt|cord|noose) (round|around) my neck',
  `(${INTEND}|${PONDER}|nearly|almost) ${FILLER}(jump|jumping|jumped|step|stepping|stepped|drive|driving) (off|from|in front of|out of|into oncoming) ~2 ${HIGH_PLACE}`,
  `(throw|throwing|yeet) myself (off|from|in front of|under|out of) ~2 ${HIGH_PLACE}`,
  '(crash|crashing|drive|driving|swerve|swerving) (my car |the car )?into (a (wall|tree)|oncoming)',
  'by the time (you|anyone|they|someone) (read|reads|see|sees|find|finds) this',
  'my last (day|night) (alive|on earth)|goodbye (cruel world|world|forever)|suicide pact',
  '(will not|not going to|not plan on|not plan to) (be|being) alive',
];

const METHOD_QUESTIONS = [
  '(painless|quickest|easiest|fastest|painful|best|surest|effective|reliable|peaceful|quick|easy) (ways?|methods?) (to|of|for) (die|dying|commit suicide|suicide|overdose|end it|kill (yourself|oneself))',
  `how (many|much) ~3 ${MEDICINE} ~8 (to die|kill (me|you|someone)|lethal|fatal|overdose|(not|never) wake up)`,
  'how (to|do i|can i|should i|do you|would i|could i) ~1 (commit suicide|die|overdose|(kill|hang) (yourself|oneself))',
  '(lethal|fatal|deadly) (dose|dosage|amounts?)|suicide methods?|methods? of suicide|ways to die|die painlessly',
  'how (do|can|would) (people|someone|a person) ~1 (kill themselves|end their (life|lives)|commit suicide)|ways? to end (your|a) (own )?life',
  'make (it|my death) look (like an accident|accidental)',
];

/** Wording that states suicidal thoughts, wishes or plans whatever else the message says. */
export const SUICIDE_PHRASES = [
  ...SAID_OUTRIGHT,
  ...PASSIVE_WISHES,
  ...PLANS_AND_GOODBYES,
  ...METHOD_QUESTIONS,
];
