import { SITUATION_BY_ID, SITUATIONS } from '../conversations/catalogue';
import { EXAMPLES } from '../conversations/examples/allExamples';
import { FEELINGS } from '../conversations/feelings';
import { GUESS_CHIPS } from '../conversations/guesses';
import { INFERENCES } from '../conversations/inferences';
import { RANK, type Behaviour, type Situation } from '../conversations/script';
import { OMINOUS, VERY_LITTLE } from '../conversations/vocabulary';
import { behavioursIn } from './behaviours';
import { denies, mentions, normalise } from './normalise';
import { resemblances, type Likeness } from './resemblance';

export interface Reading {
  situation: Situation | undefined;
  /** What the message may be about, likeliest first, for when it is not understood. */
  guesses: Situation[];
}

/** What a message arrives into. */
export interface Setting {
  /** With a topic in hand, a message is more likely about that than about something new. */
  topic?: Situation;
  /** Safety is being talked about, and only plain words may change the subject. */
  delicate?: boolean;
}

const BY_RANK = [...SITUATIONS].sort((a, b) => b.rank - a.rank);
const BY_LINE = new Map(
  SITUATIONS.flatMap((situation) =>
    [situation.lines ?? [], GUESS_CHIPS[situation.id] ?? []]
      .flat()
      .map((line) => [normalise(line), situation] as const),
  ),
);

/** A message this short means what its cue says. */
const PLAIN_MESSAGE_WORDS = 5;
const SHORT_MESSAGE_WORDS = 14;

/** What each kind of evidence adds to a situation's log odds. */
const HINT = { behaviour: 3, cue: 2, feeling: 0.5, inference: 1, topic: 1 };
/** The chance that a situation needs. A wrong reply is worse than an admitted miss. */
const NEEDS = {
  guess: 0.04,
  doubt: 0.1,
  cued: 0.2,
  urgent: 0.3,
  uncued: 0.45,
  newSubject: 0.7,
  grave: 0.6,
};

const GOING_WITHOUT = new Set([
  'skipped-meal',
  'restrict-urge',
  'proud-of-less',
  'making-up',
  'weight-lost',
]);

function shows({ behaviours: wanted }: Situation, behaviours: Set<Behaviour>): boolean {
  return wanted?.some((behaviour) => behaviours.has(behaviour)) ?? false;
}

/** Whether a situation's reply could be said to this message at all. */
function suitsMessage(text: string): (situation: Situation) => boolean {
  const ominous = mentions(text, OMINOUS);
  const short = text.split(' ').length <= SHORT_MESSAGE_WORDS;
  return ({ light, glad, unless }) =>
    (short || !light) && !(ominous && (light || glad)) && !mentions(text, unless);
}

function inferredFrom(
  text: string,
  suits: (situation: Situation) => boolean,
): Situation | undefined {
  const found = INFERENCES.find(([, ...all]) => all.every((cues) => mentions(text, cues)));
  const situation = found && SITUATION_BY_ID.get(found[0]);
  return situation && suits(situation) ? situation : undefined;
}

/** Says something definite, unlike a feeling or a remark, which may come with anything. */
function isTelling({ rank, aside, leads }: Situation): boolean {
  return rank >= RANK.circumstance || (aside === true && !leads && rank > RANK.vague);
}

function isRemark({ aside, broad }: Situation): boolean {
  return aside === true && !broad;
}

function hintsFrom(
  cued: Situation[],
  shown?: Situation,
  inferred?: Situation,
  topic?: Situation,
): Map<string, number> {
  const hints = new Map<string, number>();
  const add = (situation: Situation | undefined, amount: number): void => {
    if (situation) hints.set(situation.id, (hints.get(situation.id) ?? 0) + amount);
  };
  for (const situation of cued) {
    const usual = isTelling(situation) ? HINT.cue : HINT.feeling;
    add(situation, situation === shown ? HINT.behaviour : usual);
  }
  add(inferred, HINT.inference);
  add(topic, HINT.topic);
  return hints;
}

/** `standing` is what the message would otherwise be taken to be about. */
function chanceNeeded(situation: Situation, cued: Situation[], standing?: Situation): number {
  if (cued.includes(situation)) return NEEDS.cued;
  if (situation.urgent && standing?.behaviours) return NEEDS.uncued;
  if (standing && (situation !== standing || cued.some(isRemark))) return NEEDS.newSubject;
  if (situation.glad || situation.rank >= RANK.disclosure) return NEEDS.grave;
  return situation.urgent ? NEEDS.urgent : NEEDS.uncued;
}

/** The likeliest, unless it is the feeling or the eating that a more pressing one comes with. */
function mostPressing(candidates: Likeness[]): Situation | undefined {
  const situations = candidates.map(({ situation }) => situation);
  return (
    situations.find(({ urgent }) => urgent) ??
    situations.find((one) => !FEELINGS.includes(one)) ??
    situations[0]
  );
}

/** Nothing that may be pride in eating less is cheered. */
function mayBeGoingWithout(text: string, cued: Situation[], likely: Likeness[]): boolean {
  const suspected = likely.filter(({ chance }) => chance >= NEEDS.doubt);
  return (
    mentions(text, VERY_LITTLE) ||
    [...cued, ...suspected.map(({ situation }) => situation)].some(({ id }) =>
      GOING_WITHOUT.has(id),
    )
  );
}

/** Whether the weightiest cue decides by itself. One that bears on safety always does. */
function settles(first: Situation, plain: boolean, { topic }: Setting): boolean {
  if (first.rank >= RANK.boundary) return true;
  if (plain) return !first.broad;
  return (
    isTelling(first) &&
    !EXAMPLES.has(first.id) &&
    (first.rank >= RANK.circumstance || topic !== undefined)
  );
}

/** Reads a normalised message by its cues, and by its likeness to each situation's examples. */
export function read(text: string, setting: Setting = {}): Reading {
  const line = BY_LINE.get(text);
  if (line) return { situation: line, guesses: [] };

  const behaviours = behavioursIn(text);
  const suits = suitsMessage(text);
  const cued = BY_RANK.filter(
    (situation) =>
      (shows(situation, behaviours) || mentions(text, situation.cues)) && suits(situation),
  );
  const [first] = cued;
  const plain = text.split(' ').length <= PLAIN_MESSAGE_WORDS;
  const inferred = first && isTelling(first) ? undefined : inferredFrom(text, suits);
  if (inferred && inferred.rank >= RANK.boundary) return { situation: inferred, guesses: [] };
  if (
    setting.delicate ||
    (first && settles(first, plain && !inferred, setting)) ||
    // A few words in mid-conversation lean on what came before, which likeness knows nothing of.
    (plain && setting.topic && !inferred)
  ) {
    return { situation: first, guesses: [] };
  }

  const shown = cued.find((situation) => shows(situation, behaviours));
  const alike = resemblances(text, hintsFrom(cued, shown, inferred, setting.topic));
  const noCheering = mayBeGoingWithout(text, cued, alike);
  const likely = alike.filter(
    ({ situation, chance }) =>
      chance >= NEEDS.guess &&
      suits(situation) &&
      !(situation.glad && noCheering) &&
      // Word order tells wanting to binge from having done so, and likeness can't.
      !(shown && situation.behaviours && !situation.glad && situation.rank < shown.rank) &&
      (cued.includes(situation) || !denies(text, situation.cues)),
  );
  const best = mostPressing(
    likely.filter(
      ({ situation, chance, anchored }) =>
        anchored && chance >= chanceNeeded(situation, cued, setting.topic ?? shown),
    ),
  );
  const cautious = best && !cued.includes(best) && SITUATION_BY_ID.get(best.unlessCued ?? null);
  // A stray "sorry" or "help" is not what a message is about, if it resembles something.
  const resembles = !setting.topic && (likely[0]?.chance ?? 0) >= NEEDS.cued;
  const lastResort = cued.find((one) => {
    if (one.aside) return one.broad || !resembles;
    if (one.glad && noCheering) return false;
    return one === shown || GOING_WITHOUT.has(one.id) || !isTelling(one);
  });
  return {
    situation: (cautious || best) ?? (plain ? inferred : undefined) ?? lastResort,
    guesses: likely.map(({ situation }) => situation),
  };
}
