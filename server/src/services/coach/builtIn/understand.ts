import { SITUATION_BY_ID, SITUATIONS } from '../conversations/catalogue';
import { INFERENCES } from '../conversations/inferences';
import type { Answer, Polarity, Situation, Step } from '../conversations/script';
import { RANK } from '../conversations/script';
import { OMINOUS } from '../conversations/vocabulary';
import { behavioursIn } from './behaviours';
import { mentions, normalise } from './normalise';

const BY_RANK = [...SITUATIONS].sort((a, b) => b.rank - a.rank);
const BY_LINE = new Map(
  SITUATIONS.flatMap((situation) =>
    (situation.lines ?? []).map((line) => [normalise(line), situation] as const),
  ),
);

const SHORT_MESSAGE_WORDS = 14;

function byPhrase(text: string): Situation | undefined {
  const behaviours = behavioursIn(text);
  const ominous = mentions(text, OMINOUS);
  const short = text.split(' ').length <= SHORT_MESSAGE_WORDS;
  return BY_RANK.find(
    ({ cues, unless, light, glad, behaviours: wanted }) =>
      (short || !light) &&
      !(ominous && (light || glad)) &&
      (wanted?.some((behaviour) => behaviours.has(behaviour)) || mentions(text, cues)) &&
      !mentions(text, unless),
  );
}

function byInference(text: string): Situation | undefined {
  const found = INFERENCES.find(([, ...all]) => all.every((cues) => mentions(text, cues)));
  return found && SITUATION_BY_ID.get(found[0]);
}

/** The weightiest situation that a normalised message raises. */
export function situationIn(text: string): Situation | undefined {
  const line = BY_LINE.get(text);
  if (line) return line;
  const named = byPhrase(text);
  const telling =
    named &&
    (named.rank >= RANK.circumstance || (named.aside && !named.leads && named.rank > RANK.vague));
  return telling ? named : (byInference(text) ?? named);
}

const HESITATION =
  /^(?:(?:u+m+|e+r+m*|h+m+|well|oh|ugh|lol|honestly|tbh|i mean|actually|ok(?= ,? ?(?:yes|no)))\b[ ,]*)+/;

const POLARITIES: readonly [Polarity, RegExp][] = [
  ['no', /^(?:yes|yeah) (?:, )?(?:no|nah)(?: ,|$)/],
  [
    'unsure',
    /^(?:i (?:really )?do not (?:really |even )?know|do not know|(?:i am )?not sure|unsure|no idea|maybe|perhaps|possibly|sometimes|kind of|kinda|sort of|sorta|a (?:little|bit)|slightly|i can not tell|hard to (?:say|tell)|i might|occasionally|at times)\b/,
  ],
  [
    'no',
    /^(?:no(?! one)|n|nope|nah|naw|never|none|neither|nothing like that|not (?:really|at all|yet|now|right now|today|tonight|like that|that)|(?:i )?do not think so|(?:god|definitely|of course|absolutely|probably) not?)\b|^i (?:am|have|do|did|can|could) not(?: ,|$)/,
  ],
  [
    'yes',
    /^(?:yes|y|yeah?|yeh|ya|yah|yep|yup|yess|mhm|uh huh|sure|definitely|absolutely|of course|probably|i (?:think|guess|suppose)(?: so|(?= ,|$))|all the time|a lot|every day|often)\b|^(?:i (?:am|have|do|did|can|could|will)|very|it is|there is|both)(?: ,|$)/,
  ],
];

export function polarityOf(text: string): Polarity | undefined {
  const opening = text.replace(HESITATION, '');
  return POLARITIES.find(([, pattern]) => pattern.test(opening))?.[0];
}

export function isRisk({ next }: Answer): boolean {
  return 'risk' in next;
}

/** Which of a step's answers the message gives, unless it has moved on to something weightier. */
export function answerIn(
  text: string,
  { answers = [] }: Step,
  raised?: Situation,
): Answer | undefined {
  const tapped = answers.find(({ chip }) => chip !== undefined && normalise(chip) === text);
  if (tapped) return tapped;

  const polarity = polarityOf(text);
  const byPolarity = answers.find(({ means }) => polarity && means?.includes(polarity));
  const byCue = answers.find(({ cues }) => mentions(text, cues));
  const risky = [byCue, byPolarity].find((answer) => answer && isRisk(answer));
  if (risky) return risky;

  const answer = byCue ?? byPolarity;
  const rank = raised?.rank ?? 0;
  if (rank >= RANK.boundary || (raised?.behaviours && rank > RANK.behaviour)) return undefined;
  return rank >= RANK.behaviour && !byCue ? undefined : answer;
}

const ASKS_WHY =
  /(?:^|, |\b(?:but|so|and|understand|know|me|explain) )(?:why|how come)\b|^what (?:causes|makes|happens)|^explain\b/;
const ASKS_ABOUT =
  /^(?:what (?:is|are|does)|how (?:does|do \w\w+|long)|is (?:it (?:normal|true|possible)|there|\w+ing)|does(?! not)|can you explain|tell me about|am i addicted)\b/;

export function asksWhy(text: string): boolean {
  return ASKS_WHY.test(text);
}

/** A question about how things work, which a lesson may answer. */
export function asksToLearn(text: string): boolean {
  return asksWhy(text) || ASKS_ABOUT.test(text);
}

export function isBareWhy(text: string): boolean {
  return /(?:why|how come)(?: (?:do|does|is|am|i|it|this|that|like|happen|happening|keep|doing|to|me|though|not|can|just|stop|always|that is|hurt|so|much|hard|feel|way|make))*$/.test(
    text,
  );
}
