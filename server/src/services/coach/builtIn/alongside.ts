import { GUESS_CHIPS } from '../conversations/guesses';
import { NODS } from '../conversations/nods';
import { RANK, type Situation, type Step } from '../conversations/script';
import type { CoachMemory } from '../memory';
import { isUnsaid, takeLine } from './lines';
import { mentions } from './normalise';

const CHIPS = 4;

/** Chips for a message that was not understood: the likeliest guesses, then the step's own. */
export function chipsFor(guesses: readonly Situation[], { chips = [] }: Step): string[] {
  const guessed = guesses.flatMap(({ id, glad }) => GUESS_CHIPS[glad ? 'good-news' : id] ?? []);
  return [...new Set([...guessed.slice(0, CHIPS - 1), ...chips])].slice(0, CHIPS);
}

/** Acknowledges something else in the message, which the reply to `raised` would pass over. */
export function nodTo(text: string, raised: Situation, memory: CoachMemory): string | undefined {
  // Nothing is put before a question about safety, a refusal or good news.
  if (raised.rank >= RANK.boundary || raised.glad) return undefined;
  const nod = NODS.find(
    ({ saidBy, cues, say }) =>
      !saidBy.includes(raised.id) && mentions(text, cues) && isUnsaid(say, memory),
  );
  return nod && takeLine([nod.say], memory);
}
