import type { Coach, CoachAnswer, CoachRequest } from '../coach';
import { SITUATION_BY_ID } from '../conversations/catalogue';
import { ASK_FOR_MORE, ASK_WHY } from '../conversations/repair';
import { RANK } from '../conversations/script';
import { crisisReply } from '../crisisReply';
import { recall } from '../memory';
import { withSafetyNotes } from '../safetyNotes';
import { decide, moreOn, type Scene } from './dialogue';
import type { PassageFinder } from './fromLessons';
import { isUnsaid } from './lines';
import { speak } from './speak';

export interface BuiltInOptions {
  findPassages: PassageFinder;
  now: () => number;
}

export interface ScriptedTurn {
  answer: CoachAnswer;
  /** Too delicate to leave to a model. */
  fixed: boolean;
}

function waysOn(scene: Scene): string[] {
  const topic = SITUATION_BY_ID.get(scene.memory.topic);
  if (!topic || topic.rank >= RANK.disclosure || scene.memory.crisis) return [];
  return [
    ...(moreOn(topic, scene) ? [ASK_FOR_MORE] : []),
    ...(topic.why && isUnsaid(topic.why, scene.memory) ? [ASK_WHY] : []),
  ];
}

/** The script's reply to a message, before any safety note. */
export function scriptedTurn(request: CoachRequest, options: BuiltInOptions): ScriptedTurn {
  const now = options.now();
  const scene = {
    request,
    memory: recall(request.memory, now),
    findPassages: options.findPassages,
  };
  const move = decide(scene);
  if ('risk' in move) return { answer: crisisReply(move.risk, request.memory, now), fixed: true };

  if (move.topic) scene.memory.topic = move.topic.id;
  const answer = speak(move.step, scene.memory, move.lead);
  if (move.chips) answer.suggestions = move.chips;
  if (answer.suggestions.length === 0 && !move.step.anyAnswer) answer.suggestions = waysOn(scene);
  return { answer, fixed: move.fixed ?? false };
}

export function createBuiltInCoach(options: BuiltInOptions): Coach {
  return {
    kind: 'built-in',
    answer: async (request) =>
      withSafetyNotes(scriptedTurn(request, options).answer, request.seeSomeoneToday),
  };
}
