import type { Figure } from './findFigures';

/** Scales show decimals, allowances of food are round, and "st" makes ordinals of 1, 21 and 31. */
const SHAPES = {
  decimal: (value: number) => value % 1 > 0,
  round: (value: number) => value % 50 === 0,
  ordinal: (value: number) => value % 10 === 1 && value % 100 !== 11,
};

/**
 * What a figure must be like. The texts are patterns over whole words and signs, with a space
 * between each two. Apostrophes are gone, and "." ends every sentence and the text itself.
 */
export interface Rule {
  range?: readonly [least: number, most: number];
  shape?: keyof typeof SHAPES;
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
    (!shape || SHAPES[shape](figure.value)) &&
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
