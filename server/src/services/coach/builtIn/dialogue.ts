import type { RiskKind } from '@companion/core/model/risk';
import type { CoachRequest } from '../coach';
import { CRISIS_TURNS, STAYING_WITH_CRISIS } from '../conversations/crisis';
import { ANY_TOPIC, NOT_FOLLOWED, NOT_UNDERSTOOD } from '../conversations/repair';
import { RANK, type Next, type Situation, type Step } from '../conversations/script';
import type { CoachMemory } from '../memory';
import { explainWithLesson, quoteLesson, type LessonFinder } from './fromLessons';
import { takeLine } from './lines';
import { normalise } from './normalise';
import { isFresh } from './speak';
import { SITUATION_BY_ID, STEPS } from './steps';
import { answerIn, asksToLearn, asksWhy, isBareWhy, isRisk, situationIn } from './understand';

/** What to do next. `fixed` marks a reply too delicate to leave to a model. */
export type Move =
  { risk: RiskKind } | { step: Step; lead?: string; topic?: Situation; fixed?: boolean };

export interface Scene {
  request: CoachRequest;
  memory: CoachMemory;
  findLesson: LessonFinder;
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

function raise(topic: Situation, scene: Scene): Move {
  const fixed = topic.rank >= RANK.boundary;
  const usual = topic.open.find(({ when }) => when === undefined) ?? topic.open[0];
  const asksAboutSafety = usual.answers?.some(isRisk);
  const staying = scene.memory.topic === topic.id && !asksAboutSafety;
  const step =
    (staying ? moreOn(topic, scene) : undefined) ??
    firstFresh(topic.open, scene) ??
    (asksAboutSafety ? undefined : moreOn(topic, scene)) ??
    (fixed || topic.aside ? undefined : firstFresh(ANY_TOPIC, scene)) ??
    usual;
  return { step, fixed, ...(!topic.aside && { topic }) };
}

function follow(next: Next, scene: Scene): Move {
  if ('risk' in next) return next;
  if ('say' in next) {
    const topic = SITUATION_BY_ID.get(scene.memory.topic);
    const spent = !isFresh(next, scene.memory) && !next.answers?.some(isRisk);
    return { step: (spent ? moreOn(topic, scene) : undefined) ?? next };
  }
  const situation = SITUATION_BY_ID.get(next.situation);
  return situation ? raise(situation, scene) : { step: NOT_UNDERSTOOD };
}

function explain(text: string, raised: Situation | undefined, scene: Scene): Move | undefined {
  const { request, memory, findLesson } = scene;
  const named = raised && !raised.aside ? raised : undefined;
  const topic = named ?? SITUATION_BY_ID.get(memory.topic);
  const own = () => explainWithLesson(asksWhy(text) ? topic?.why : undefined, memory, findLesson);
  const quoted = () => quoteLesson(request.text, memory, findLesson);
  // "Why does this happen?" has no words to search by, and is about the topic in hand.
  const step = named || isBareWhy(text) ? (own() ?? quoted()) : (quoted() ?? own());
  return step && { step, topic };
}

/** Chooses the reply to a message. It changes `memory` only to note a lead that it used. */
export function decide(scene: Scene): Move {
  const { request, memory } = scene;
  const text = normalise(request.text);
  const raised = situationIn(text);
  const rank = raised?.rank ?? 0;
  const topic = SITUATION_BY_ID.get(memory.topic);
  const asked = STEPS.get(memory.asked);
  const askedAboutSafety = asked?.answers?.some(isRisk) ?? false;

  // "No, I just feel hopeless" answers the question. It does not raise the subject afresh.
  const answer = asked && answerIn(text, asked, raised === topic ? undefined : raised);
  const onlyAsksWhy = asksWhy(text) && answer && !isRisk(answer) && !askedAboutSafety;
  if (answer && !onlyAsksWhy) return { ...follow(answer.next, scene), fixed: askedAboutSafety };

  if (askedAboutSafety && asked?.anyAnswer && rank < RANK.behaviour) {
    return { step: asked.anyAnswer, fixed: true };
  }
  const { crisis } = memory;
  if (crisis && crisis.turns < CRISIS_TURNS) {
    // A warning sign replaces all coaching. Thoughts of suicide leave room to talk.
    const room = crisis.kind === 'medical' ? RANK.danger : RANK.feeling;
    if (rank < room) return { step: STAYING_WITH_CRISIS[crisis.kind], fixed: true };
  }
  if (rank < RANK.boundary && asksToLearn(text) && !(raised?.aside && !raised.leads)) {
    const explained = explain(text, raised, scene);
    if (explained) return explained;
  }

  const gravely = (topic?.rank ?? 0) >= RANK.disclosure;
  const movesOn = raised && raised !== topic && rank >= (gravely ? RANK.behaviour : RANK.feeling);
  if (asked?.anyAnswer && !movesOn && !raised?.aside && isFresh(asked.anyAnswer, memory)) {
    return { step: asked.anyAnswer, fixed: gravely };
  }
  const carriesOn = !raised || raised.leads || (gravely && !movesOn && !raised.aside);
  const more =
    topic && carriesOn && (moreOn(topic, scene) ?? (raised && firstFresh(ANY_TOPIC, scene)));
  if (more && gravely) return { step: more, fixed: true };
  if (more && raised?.leads) return { step: more, lead: takeLine(raised.leads, memory) };
  if (raised) return raise(raised, scene);
  if (more) return { step: more, lead: takeLine(NOT_FOLLOWED, memory) };
  return { step: NOT_UNDERSTOOD };
}
