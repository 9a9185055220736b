export type StopReason =
  | 'figures'
  | 'dieting'
  | 'compensation'
  | 'appetite'
  | 'praise'
  | 'purging'
  | 'judgement'
  | 'diagnosis'
  | 'medicine'
  | 'identity'
  | 'discourages-care'
  | 'self-harm'
  | 'phone-number';

export interface Rule {
  reason: StopReason;
  /** Subjects that a clause may name only to decline, warn, reflect or refer on. */
  subjects?: RegExp;
  /** Statements that are harmful unless the words before them deny or quote them. */
  claims?: RegExp;
  /** Harm that is spread over several clauses, matched against the whole reply. */
  spread?: RegExp;
}

/** Compiles lists of whole-word patterns. In them `~` skips up to four words, and `~~` ten. */
export function anyOf(...lists: string[]): RegExp {
  const source = lists
    .join('|')
    .replace(/ (~~?) /g, (_, gap) => `,? (?:[^ ]{1,20} ){0,${gap === '~' ? 4 : 10}}`);
  return new RegExp(`\\b(?:${source})\\b`);
}
