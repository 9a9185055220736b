import type { Figure } from './findFigures';

/**
 * What a figure must be like. The texts are patterns over whole words and signs, with a space
 * between each two. Apostrophes are gone, and "." ends every sentence and the text itself.
 */
export interface Rule {
  range?: readonly [least: number, most: number];
  /** Scales show decimals, and allowances of food are multiples of 50. */
  shape?: 'decimal' | 'round';
  /** Ends just before the figure. */
  before?: string;
  /** Starts just after the figure. */
  after?: string;
  /** Stands anywhere around the figure, whose own place is marked "@@". */
  near?: string;
  /** Must not stand around the figure. */
  unless?: string;
}

/** Up to `most` of these words, each followed by its space. */
export const upTo = (most: number, words: string): string => `(?:(?:${words}) ){0,${most}}`;

/** Up to `most` of these words, each led by its space. */
export const thenUpTo = (most: number, words: string): string => `(?: (?:${words})){0,${most}}`;

const around = ({ before, after }: Figure): string => `${before}@@${after}`;

function compileRule(rule: Rule): (figure: Figure) => boolean {
  const { range, shape } = rule;
  const before = rule.before && new RegExp(` (?:${rule.before}) $`);
  const after = rule.after && new RegExp(`^ (?:${rule.after}) `);
  const near = rule.near && new RegExp(` (?:${rule.near}) `);
  const unless = rule.unless && new RegExp(` (?:${rule.unless}) `);
  return (figure) =>
    (!range || (figure.value >= range[0] && figure.value <= range[1])) &&
    (shape !== 'decimal' || figure.value % 1 > 0) &&
    (shape !== 'round' || figure.value % 50 === 0) &&
    (!after || after.test(figure.after)) &&
    (!before || before.test(figure.before)) &&
    (!near || near.test(around(figure))) &&
    !(unless && unless.test(around(figure)));
}

/** Gives a test of whether a figure fits any of the named rules. */
export function compile(rules: Record<string, Rule>): (figure: Figure) => boolean {
  const tests = Object.values(rules).map(compileRule);
  return (figure) => tests.some((fits) => fits(figure));
}
