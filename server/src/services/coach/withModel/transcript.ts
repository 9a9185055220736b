import { HISTORY_TURNS, type CoachTurn } from '../coach';

/** With the prompt and the longest message, this fits Ollama's smallest default context. */
const HISTORY_CHARS = 4000;
const TURN_CHARS = 800;

/** Servers read markers such as `<|im_start|>` and `[INST]` even inside a message. */
export function asPlainText(text: string): string {
  return text.replaceAll('<', '‹').replaceAll('>', '›').replaceAll('[', '(').replaceAll(']', ')');
}

/** The latest turns that fit, oldest first. */
export function recentTurns(history: readonly CoachTurn[]): CoachTurn[] {
  const kept: CoachTurn[] = [];
  let room = HISTORY_CHARS;
  for (const { role, text } of history.slice(-HISTORY_TURNS).reverse()) {
    // The end of a turn holds the question that the next one answers.
    const end = asPlainText([...text].slice(-TURN_CHARS).join(''));
    room -= end.length;
    if (room < 0) break;
    kept.unshift({ role, text: end });
  }
  return kept;
}
