import type { Answer, Polarity, Situation, Step } from '../conversations/script';
import { RANK } from '../conversations/script';
import { mentions, normalise } from './normalise';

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

export function isQuestion(text: string): boolean {
  return /^(?:(?:but|so|ok|and) (?:, )?)?(?:how|what|which|is|can|could|should|would|will|does)\b/.test(
    text,
  );
}

export function isBareWhy(text: string): boolean {
  return /(?:why|how come)(?: (?:do|does|is|am|i|it|this|that|like|happen|happening|keep|doing|to|me|though|not|can|just|stop|always|that is|hurt|so|much|hard|feel|way|make))*$/.test(
    text,
  );
}
