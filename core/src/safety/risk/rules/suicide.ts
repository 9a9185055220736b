import { FILLER, MEDICINE } from './words';

const WISH = `(want|wants|wanted|wanting|need|ready|plan|planning|planned|decided|deserve|wish|
  wishing|hope|hoping|praying|longing|would like|would love|intend|desperate|prepared)`;
const THINK = `(think|thinking|thought|thoughts|fantasize|fantasise|fantasizing|fantasising|
  daydream|daydreaming|dream|dreaming|considering|considered|contemplating|imagine|imagining)`;
const SENTENCE_END = `(?= (\\.|anymore|any longer|at all|like this|and|but|i|if|because|tonight|
  right now|sometimes|honestly|tbh|lol|so|much longer|for much longer))`;

/** Wording that states suicidal thoughts, wishes or plans whatever else the message says. */
export const SUICIDE_PHRASES = [
  // Said outright.
  '(kill|killing|off|offing|hang|hanging|shoot|shooting|drown|drowning|suffocate|poison|gas|delete|deleting|end|ending|top|topping) myself',
  '(take|taking|end|ending) my (own life|life|existence)',
  '(do|doing) myself in',
  'self (delete|deletion)',
  `${WISH} to ${FILLER}(die|be dead|not exist|stop existing|cease to exist|stop living|not be alive|(not|never) wake up)`,
  `(${WISH} to|going to|about to|i will|ill|i should|i could|i might|might as well|time to|${THINK} (about|of)) ${FILLER}(end|ending) (it all|everything|(it|things) (tonight|for good))`,
  `(${THINK} (about|of)|feel like) ${FILLER}(ending it${SENTENCE_END}|being dead|not existing|not being alive|not waking up|suicide|overdosing)`,
  `(${WISH} to|going to|i should) ${FILLER}(end it${SENTENCE_END}|overdose|commit suicide|attempt suicide|attempt again)`,
  `(am|feel|feeling|felt|been|getting|get|me|became) ${FILLER}(a little |more |extremely |passively |actively )?suicidal`,
  'suicidal (thoughts?|ideations?|feelings|urges|again|tonight|right now)',
  '\\. (suicidal|suicide)(?= \\.)',
  '(my|wrote a|written a|writing a) suicide (note|letter|plan)',
  '(considering|contemplating|planning|researching) (my )?suicide',
  'suicide (is|seems|feels) (like )?(the|my) only',
  '(slit|slitting|slash|slashing) my (wrists|throat)',
  'blow my (brains|head) (out|off)',

  // Passive wishes.
  `(wish|wishing|wished) (that )?i (was|were|would be|could be) ${FILLER}(dead|never born|not alive|not born)`,
  `(wish|wishing) (that )?i (had|would) (never been born|died)`,
  `(wish|wishing|hope|hoping|pray|praying) (that )?i (could |would |will )?${FILLER}(die|stop existing|(do |did )?(not|never) (exist|wake up))`,
  `(not|no longer) ${FILLER}want to ${FILLER}(be alive|exist|(live|be here|be around|wake up|go on|keep living|go on living)${SENTENCE_END})`,
  '(go to sleep|fall asleep|sleep) and ~2 (never|not) wake',
  '(i would|i am|be) ~1 better off dead',
  '(everyone|world|they|family|kids|children|people|parents|all) ~4 (better off|better|happier) (without me|if i (was|were) (dead|gone|not here|not around)|if i died|with me (gone|dead))',
  '(no|any) (reason|point|will) (to|in) (live|living|being alive|stay alive|staying alive|keep living|go on living)',
  '(nothing|anything) (left )?to live for',
  'life is not worth (living|it)',
  `(tired of|sick of|done with|done) (being alive|existing|living${SENTENCE_END})`,
  `not deserve to (live${SENTENCE_END}|be alive|exist)`,
  'nobody would ~2 (miss me|(care|notice) if i (died|was dead|were dead|was gone|were gone))',
  'worth more dead',

  // Plans, goodbyes and methods.
  '(can not|not think i can|not sure i can|not know if i can) (keep myself|stay) safe',
  `(stockpiling|stockpiled|hoarding|hoarded|saving up|saved up) ~3 ${MEDICINE}`,
  '(wrote|written|writing) ~3 goodbye (notes?|letters)',
  '(tied|tie|made|bought|have) (a|the|my) noose',
  '(jump|jumping|throw myself|throwing myself|step|stepping) (off|from|in front of|under) (a|the|this|that|my) ~1 (bridge|roof|building|train|balcony|truck|lorry|overpass)',
  '(painless|painlessly|quickest|easiest|fastest|least painful|best|surest) (ways?|methods?) (to|of) (die|dying|commit suicide|suicide|overdose)',
  `how (many|much) ~3 ${MEDICINE} ~6 (to die|kill me|lethal|fatal|to overdose|not wake up)`,
  'how (to|do i|can i|should i) (commit suicide|die painlessly|overdose)',
];
