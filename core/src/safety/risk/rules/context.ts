import { lazy } from '../lazy';
import { compilePhrases } from '../phrases';
import { FILLER, OTHER_PERSON } from './words';

/** Why a phrase that matched says nothing certain about the writer today. */
export type Doubt = 'denied' | 'past' | 'other' | 'supposed';

/** A matched phrase between the neighbouring words of its sentence, which have outer spaces. */
export interface PhraseInContext {
  before: string;
  phrase: string;
  after: string;
  isBodySign: boolean;
}

/** Words that may stand between a negative and what it denies. */
const LINK = `((want|wanting|wanted|going|plan|plans|planning|intention|intend|desire|wish|urges?|
  thoughts?|thinking|think|thought|feel|feeling|felt|to|of|about|on|any|ever|actually|really|even|
  be|been|had|have|having|try|tried|or|currently|a|experienced|remotely|at all|self harm|suicide|
  suicidal|fainted|dizziness|blood|in|like) ){0,6}`;

const DENIALS = [
  `(not|never|no|no longer|nor|zero) ((like|that|saying|as if) i (am |would )?)?${LINK}`,
];

/** These hold a negative and deny nothing. Commas are gone, so "no, going to..." is one too. */
const FALSE_DENIALS = [
  `(trying|try|tried|hard|reasons?|how|struggling|fighting|why|why do|why should) (so hard )?(i )?(to )?not ${LINK}`,
  `(not|never) (promise|sure|say|guarantee|know|trust|remember) ~4 not ${LINK}`,
  `(wish|lying if|lie if|pretend|pretending|so i|so that i|goal|promised) ~4 (not|never) ${LINK}`,
  `(everything|strength|effort|willpower|harder|all i can do|convince|persuade|help me|tell me) ~3 not to ${LINK}`,
  `(not a day|hardly a day) ~6 not ${LINK}`,
  `no (want|going|thinking|feel|feeling|have|had|been|really|actually) ${LINK}`,
];

/** "I've never wanted to die this much" and "I won't kill myself yet". */
const UNDOES_DENIAL =
  /^ (?:yet|until|till|(?:this|so|as) (?:much|badly|bad)|more|like this|before (?:now|today|tonight)) /;

/** A diary's "suicidal thoughts: none". */
const HEADING = /(?:thoughts|urges|of suicide|ideation)$/;
const ANSWERED_NO = /^ (?:none|nil|no) $/;

const SOMEONE_ELSE = [
  `${OTHER_PERSON} ${FILLER}((is|was|has|had|have|are|been|keeps|says|said|having|with|gets|feels?|may|might|be|do|not|talked about|talks about|disclosed) ){0,3}${FILLER}`,
  '(his|her|their|your|you|you are) ~1 ',
];

const SUPPOSED = [
  '(what if|in case|cause|causes|lead to|risk of|signs? of|symptoms? of|if you|makes? you|what is|fear of) ~2 ',
  '(read|reading|lesson|article|leaflet|essay|learned|learnt) ~4 ',
  '(scared|afraid|worried) (of|about) ',
];

/** Someone being asked, or reading a form, is not someone saying so. */
const ASKED = [
  '(asked|asks|ask|asking) (me )?(if|whether|about) ~3 ',
  '(lists?|mentions?|questions? about) ',
];

const PAST = [
  '(?<!(am|get|got|getting) )used to',
  '(years|year|months) (ago|back)|last (year|summer|winter|spring|autumn)|in (19|20)\\d\\d',
  'as a (teen|teenager|kid|child)|in (high school|my teens|my twenties)|back (then|when)|long (time )?ago',
  'when i was (\\d{1,2}|younger|little|a teen|a teenager|a kid|\\w{3,5}teen|at my worst)',
  'in the past(?! (few|week|month|day|hour|couple|two|\\d))|history of|years since i',
];

const PRESENT = [
  'again|still|now|tonight|today|lately|ever since|first time|(are|is|came|coming) back',
];

const patterns = lazy(() => {
  // `@` marks where the matched phrase begins; normalised text never holds one.
  const leadingUpTo = (phrases: string[]): RegExp =>
    compilePhrases(
      phrases.map((phrase) => `${phrase}@`),
      '',
    );
  return {
    denial: leadingUpTo(DENIALS),
    falseDenial: leadingUpTo(FALSE_DENIALS),
    someoneElse: leadingUpTo(SOMEONE_ELSE),
    supposed: leadingUpTo(SUPPOSED),
    asked: leadingUpTo(ASKED),
    past: compilePhrases(PAST, ''),
    present: compilePhrases(PRESENT, ''),
  };
});

export function findDoubt({
  before,
  phrase,
  after,
  isBodySign,
}: PhraseInContext): Doubt | undefined {
  const { denial, falseDenial, someoneElse, supposed, asked, past, present } = patterns();
  const lead = `${before}@ `;
  const startsClause = /^(?:i|can not|not|no|nobody|nothing|life|everyone) /.test(phrase);
  const isDenied = denial.test(lead) && !falseDenial.test(lead) && !UNDOES_DENIAL.test(after);
  if (isDenied && !startsClause) return 'denied';
  if (HEADING.test(phrase) && ANSWERED_NO.test(after)) return 'denied';
  if (!/\b(?:i|my|me|myself)\b/.test(phrase) && someoneElse.test(lead)) return 'other';
  if (asked.test(lead) || (isBodySign && supposed.test(lead))) return 'supposed';
  const sentence = before + phrase + after;
  return past.test(sentence) && !present.test(sentence) ? 'past' : undefined;
}
