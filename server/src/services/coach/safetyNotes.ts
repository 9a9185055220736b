import { takeLine } from './builtIn/lines';
import type { CoachAnswer } from './coach';
import { CRISIS_REMINDERS, CRISIS_TURNS, SEE_SOMEONE_TODAY } from './conversations/crisis';
import { CRISIS_HELP } from './conversations/script';

/** Adds what must be said whichever coach wrote the reply, and counts the turns after a crisis. */
export function withSafetyNotes(answer: CoachAnswer, seeSomeoneToday = false): CoachAnswer {
  if (answer.risk) return answer;
  const memory = { ...answer.memory };
  const { crisis } = memory;
  const pointsToHelp = answer.action?.type === 'crisis-help';
  const alreadySaysToday = pointsToHelp && /\b(?:doctor|team)\b[^.]*\btoday\b/.test(answer.text);
  const remind = crisis && crisis.turns < CRISIS_TURNS && crisis.turns % 2 === 0 && !pointsToHelp;
  const notes = [
    ...(seeSomeoneToday && !alreadySaysToday ? [takeLine(SEE_SOMEONE_TODAY, memory)] : []),
    ...(remind ? [takeLine(CRISIS_REMINDERS[crisis.kind], memory)] : []),
  ];
  if (crisis) memory.crisis = { ...crisis, turns: crisis.turns + 1 };
  const action = answer.action ?? (notes.length > 0 ? CRISIS_HELP : undefined);
  // The notes go first, so that a question stays next to its answers.
  const text = [...notes, answer.text].join('\n\n');
  return { ...answer, text, ...(action && { action }), memory };
}
