/**
 * Phrases are regular expressions over normalised text that match whole words, with one addition:
 * `~3` stands for up to three more words of the same sentence. Nothing may repeat without a bound,
 * which keeps matching linear.
 */
export function compilePhrases(phrases: readonly string[], flags = 'g'): RegExp {
  return new RegExp(` (?:${phrases.map(expand).join('|')})(?= )`, flags);
}

function expand(phrase: string): string {
  return phrase
    .replace(/\s*\n\s*/g, '')
    .replace(/~(\d+) /g, '(?:[a-z0-9]+ ){0,$1}?')
    .replace(/\((?!\?)/g, '(?:');
}
