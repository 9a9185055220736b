import type { Coach, CoachAnswer, CoachRequest } from '../coach';
import { CRISIS_REMINDERS, SEE_SOMEONE_TODAY } from '../conversations/crisis';
import { ASK_FOR_MORE, ASK_WHY } from '../conversations/repair';
import { CRISIS_HELP, RANK } from '../conversations/script';
import { crisisReply } from '../crisisReply';
import { recall, type CoachMemory } from '../memory';
import { CRISIS_TURNS, decide, moreOn, type Scene } from './dialogue';
import type { LessonFinder } from './fromLessons';
import { isUnsaid, takeLine } from './lines';
import { speak } from './speak';
import { SITUATION_BY_ID } from './steps';

export interface BuiltInOptions {
  findLesson: LessonFinder;
  now: () => number;
}

export interface ScriptedTurn {
  answer: CoachAnswer;
  /** Too delicate to leave to a model. */
  fixed: boolean;
  understood: boolean;
}

function waysOn(scene: Scene): string[] {
  const topic = SITUATION_BY_ID.get(scene.memory.topic);
  if (!topic || topic.rank >= RANK.disclosure) return [];
  return [
    ...(moreOn(topic, scene) ? [ASK_FOR_MORE] : []),
    ...(topic.why && isUnsaid(topic.why, scene.memory) ? [ASK_WHY] : []),
  ];
}

/** Adds what must be said whichever coach wrote the reply, and counts the turn after a crisis. */
export function withSafetyNotes(answer: CoachAnswer, request: CoachRequest): CoachAnswer {
  const memory: CoachMemory = { ...answer.memory };
  const { crisis } = memory;
  const pointsToHelp = answer.action?.type === 'crisis-help';
  const remind = crisis && crisis.turns < CRISIS_TURNS && crisis.turns % 2 === 0 && !pointsToHelp;
  const notes = [
    ...(request.seeSomeoneToday ? [takeLine(SEE_SOMEONE_TODAY, memory)] : []),
    ...(remind ? [takeLine(CRISIS_REMINDERS[crisis.kind], memory)] : []),
  ];
  if (crisis) memory.crisis = { ...crisis, turns: crisis.turns + 1 };
  const action = answer.action ?? (notes.length > 0 ? CRISIS_HELP : undefined);
  // The notes go first, so that a question stays next to its answers.
  return {
    ...answer,
    text: [...notes, answer.text].join('\n\n'),
    ...(action && { action }),
    memory,
  };
}

export function scriptedTurn(request: CoachRequest, options: BuiltInOptions): ScriptedTurn {
  const now = options.now();
  const scene = { request, memory: recall(request.memory, now), findLesson: options.findLesson };
  const move = decide(scene);
  if ('risk' in move) {
    return { answer: crisisReply(move.risk, request.memory, now), fixed: true, understood: true };
  }
  if (move.topic) scene.memory.topic = move.topic.id;
  const spoken = speak(move.step, scene.memory, move.lead);
  const offersNothing = spoken.suggestions.length === 0 && !move.step.anyAnswer && !move.fixed;
  return {
    answer: withSafetyNotes(
      offersNothing ? { ...spoken, suggestions: waysOn(scene) } : spoken,
      request,
    ),
    fixed: move.fixed ?? false,
    understood: move.understood ?? true,
  };
}

export function createBuiltInCoach(options: BuiltInOptions): Coach {
  return { kind: 'built-in', answer: async (request) => scriptedTurn(request, options).answer };
}
