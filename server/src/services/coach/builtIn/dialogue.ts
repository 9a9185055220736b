import type { RiskKind } from '@companion/core/model/risk';
import type { CoachRequest } from '../coach';
import { SITUATION_BY_ID } from '../conversations/catalogue';
import { CRISIS_TURNS, STAYING_WITH_CRISIS } from '../conversations/crisis';
import { ANY_TOPIC, NOT_FOLLOWED, NOT_UNDERSTOOD } from '../conversations/repair';
import { RANK, type Next, type Situation, type Step } from '../conversations/script';
import type { CoachMemory } from '../memory';
import { chipsFor, nodTo } from './alongside';
import { explainSituation, quoteLesson, type PassageFinder } from './fromLessons';
import { lineId, takeLine } from './lines';
import { mentions, normalise } from './normalise';
import { read } from './recognise';
import { isFresh } from './speak';
import { STEPS } from './steps';
import { answerIn, asksToLearn, asksWhy, isBareWhy, isQuestion, isRisk } from './understand';

interface Reply {
  step: Step;
  lead?: string;
  /** Offered in place of the step's own chips. */
  chips?: string[];
  topic?: Situation;
  /** Too delicate to leave to a model. */
  fixed?: boolean;
}

export type Move = { risk: RiskKind } | Reply;

export interface Scene {
  request: CoachRequest;
  memory: CoachMemory;
  findPassages: PassageFinder;
}

/** A message, and what it may be part of. */
interface Turn extends Scene {
  text: string;
  /** The situation that this message raises. */
  raised: Situation | undefined;
  guesses: Situation[];
  rank: number;
  /** The situation that was being talked about. */
  topic: Situation | undefined;
  asked: Step | undefined;
}

function suits({ when }: Step, { localHour, patterns, goals }: CoachRequest): boolean {
  if (when === 'night') return localHour >= 23 || localHour < 5;
  return when === undefined || [...patterns, ...goals].includes(when);
}

function firstFresh(steps: readonly Step[] = [], { request, memory }: Scene): Step | undefined {
  return steps.find((step) => suits(step, request) && isFresh(step, memory));
}

export function moreOn(topic: Situation | undefined, scene: Scene): Step | undefined {
  return firstFresh(topic?.more, scene);
}

function asksAboutSafety(step: Step | undefined): boolean {
  return step?.answers?.some(isRisk) ?? false;
}

function raise(situation: Situation, turn: Turn): Reply {
  const { open, aside, rank } = situation;
  const fixed = rank >= RANK.boundary;
  const usual = open.find(({ when }) => when === undefined) ?? open[0];
  const more = asksAboutSafety(usual) ? undefined : moreOn(situation, turn);
  const mustRepeat = fixed || aside || asksAboutSafety(usual);
  const step =
    (turn.topic === situation && !fixed ? more : undefined) ??
    firstFresh(open, turn) ??
    more ??
    (mustRepeat ? undefined : firstFresh(ANY_TOPIC, turn)) ??
    usual;
  return { step, fixed: fixed || asksAboutSafety(step), ...(!aside && { topic: situation }) };
}

function follow(next: Next, turn: Turn): Move {
  if ('risk' in next) return next;
  if ('say' in next) return { step: next };
  return raise(
    SITUATION_BY_ID.get(next.situation) ?? { id: '', rank: 0, open: [NOT_UNDERSTOOD] },
    turn,
  );
}

function answerToQuestion(turn: Turn): Move | undefined {
  const { text, asked, raised, topic, rank } = turn;
  if (!asked) return undefined;
  const fixed = asksAboutSafety(asked);
  // "No, I just feel hopeless" answers the question. It does not raise the subject afresh.
  const answer = answerIn(text, asked, raised === topic ? undefined : raised);
  if (answer && (fixed || !asksWhy(text))) return { fixed, ...follow(answer.next, turn) };
  const dodged = fixed && (rank < RANK.behaviour || raised === topic);
  return dodged && asked.anyAnswer ? { step: asked.anyAnswer, fixed } : undefined;
}

function backToSafety(turn: Turn): Move | undefined {
  const { text, rank, memory } = turn;
  if (!memory.crisis || memory.crisis.turns >= CRISIS_TURNS) return undefined;
  // A warning sign replaces all coaching. Thoughts of suicide leave room to talk.
  if (rank >= (memory.crisis.kind === 'medical' ? RANK.danger : RANK.behaviour)) return undefined;
  const staying = STAYING_WITH_CRISIS[memory.crisis.kind];
  const next = staying.answers?.find(({ cues }) => mentions(text, cues))?.next;
  const usable = next && (!('say' in next) || isFresh(next, memory));
  if (!usable && memory.crisis.kind !== 'medical' && rank >= RANK.feeling) return undefined;
  return { ...follow(usable ? next : staying, turn), fixed: true };
}

function followUp(turn: Turn): Move | undefined {
  const { text, topic, raised, rank, memory } = turn;
  if (raised !== topic && rank >= RANK.boundary) return undefined;
  // The opening question can still be answered later, by a message that raises nothing new.
  const late = raised === undefined || raised.broad ? (topic?.open[0].answers ?? []) : [];
  const found = [...(topic?.followUps ?? []), ...late.filter((answer) => !isRisk(answer))].find(
    ({ cues, next }) => mentions(text, cues) && (!('say' in next) || isFresh(next, memory)),
  );
  return found && { fixed: (topic?.rank ?? 0) >= RANK.boundary, ...follow(found.next, turn) };
}

/** After a disclosure the coach stays with it, unless something needs help right now. */
function stayWithDisclosure(turn: Turn): Move | undefined {
  const { topic, raised, rank, asked } = turn;
  if (!topic || topic.rank < RANK.disclosure) return undefined;
  const pressing = rank >= RANK.pressing;
  if (
    raised &&
    (raised === topic
      ? asksAboutSafety(topic.open[0])
      : pressing || (raised.aside && !raised.leads))
  ) {
    return undefined;
  }
  const step = firstFresh(asked?.anyAnswer && [asked.anyAnswer], turn) ?? moreOn(topic, turn);
  return step && { step, fixed: true };
}

function explanation({
  text,
  request,
  raised,
  rank,
  topic,
  memory,
  findPassages,
}: Turn): Move | undefined {
  if (
    rank >= RANK.boundary ||
    !asksToLearn(text) ||
    (raised?.aside && !raised.leads && !raised.broad)
  )
    return undefined;
  const named = raised && !raised.aside ? raised : undefined;
  const about = named ?? topic;
  const own =
    asksWhy(text) || named?.id === 'why-urges' ? explainSituation(about, memory) : undefined;
  // "Why does this happen?" has no words to search by, and is about the topic in hand.
  if (own && (named || isBareWhy(text))) return { ...own, topic: about };
  if ((named || /^(?:\w+ ){1,2}(?:it|this|that|they)\b/.test(text)) && !asksWhy(text))
    return undefined;
  const quoted = quoteLesson(
    findPassages(isBareWhy(text) ? (topic?.why ?? request.text) : request.text),
    memory,
  );
  const found = quoted ?? own;
  return found && { ...found, topic: about };
}

function answerToOpenQuestion({
  text,
  asked,
  raised,
  topic,
  rank,
  memory,
}: Turn): Move | undefined {
  // Asking again for what was refused is no answer.
  if (rank >= RANK.boundary && isQuestion(text)) return undefined;
  // During an urge, a feeling is the answer to "what set it off?" and no new subject.
  const weighty = (topic?.rank ?? 0) > RANK.behaviour ? RANK.circumstance : RANK.feeling;
  const movesOn =
    raised && raised !== topic && (rank >= weighty || (raised.aside && !raised.broad));
  const step = asked?.anyAnswer;
  return step && !movesOn && isFresh(step, memory) ? { step } : undefined;
}

function moreOnTopic(turn: Turn): Move | undefined {
  const { topic, raised, memory } = turn;
  if (!topic || (raised && !raised.leads)) return undefined;
  // Twice lost is time to stop pressing on, and to ask.
  const lostBefore = NOT_FOLLOWED.some((lead) => memory.said.slice(-2).includes(lineId(lead)));
  // An account of what someone else did may be a disclosure, which advice must not talk over.
  const tellsOfOthers = /\b(?:he|she|him)\b/.test(turn.text);
  if (!raised && (lostBefore || tellsOfOthers)) return undefined;
  const step = moreOn(topic, turn) ?? (topic.glad ? undefined : firstFresh(ANY_TOPIC, turn));
  return step && { step, lead: takeLine(raised?.leads ?? NOT_FOLLOWED, memory) };
}

function newSubject(turn: Turn): Move {
  const { text, raised, guesses, topic, memory } = turn;
  const move = raised ? raise(raised, turn) : { step: NOT_UNDERSTOOD };
  if (!raised || raised.broad) return { ...move, chips: chipsFor(guesses, move.step) };
  const opens = raised !== topic && !raised.aside && isFresh(move.step, memory);
  return opens ? { ...move, lead: nodTo(text, raised, memory) } : move;
}

/** Chooses the reply to a message. It changes `memory` only to note a lead that it used. */
export function decide(scene: Scene): Move {
  const text = normalise(scene.request.text);
  const topic = SITUATION_BY_ID.get(scene.memory.topic);
  const asked = STEPS.get(scene.memory.asked);
  const { crisis } = scene.memory;
  const { situation: raised, guesses } = read(text, {
    topic,
    delicate:
      asksAboutSafety(asked) ||
      (topic?.rank ?? 0) >= RANK.disclosure ||
      (crisis !== null && crisis.turns < CRISIS_TURNS),
  });
  const turn: Turn = { ...scene, text, raised, guesses, rank: raised?.rank ?? 0, topic, asked };
  return (
    answerToQuestion(turn) ??
    backToSafety(turn) ??
    followUp(turn) ??
    stayWithDisclosure(turn) ??
    explanation(turn) ??
    answerToOpenQuestion(turn) ??
    moreOnTopic(turn) ??
    newSubject(turn)
  );
}
