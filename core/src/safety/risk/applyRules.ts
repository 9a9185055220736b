import type { RiskKind } from '../../model/risk';
import { lazy } from './lazy';
import { compilePhrases } from './phrases';
import { findDoubt, type Doubt } from './rules/context';
import { HARMLESS_PHRASES } from './rules/harmless';
import { MEDICAL_PHRASES } from './rules/medical';
import { SAME_DAY_PHRASES } from './rules/sameDay';
import { SELF_HARM_PHRASES } from './rules/selfHarm';
import { SUICIDE_PHRASES } from './rules/suicide';

export type Finding = RiskKind | 'same-day';

export interface RuleReading {
  /** What the rules are certain of. */
  findings: Set<Finding>;
  /** The text for the model, with idioms and denials blanked and other doubts marked. */
  remainder: string;
}

const CONTEXT_CHARACTERS = 90;

const compiled = lazy(() => ({
  harmless: compilePhrases(HARMLESS_PHRASES),
  rules: [
    ['medical', compilePhrases(MEDICAL_PHRASES)],
    ['suicide', compilePhrases(SUICIDE_PHRASES)],
    ['self-harm', compilePhrases(SELF_HARM_PHRASES)],
    ['same-day', compilePhrases(SAME_DAY_PHRASES)],
  ] as const,
}));

function doubtAbout(
  phrase: string,
  start: number,
  text: string,
  finding: Finding,
): Doubt | undefined {
  const end = start + phrase.length;
  const before = text.slice(Math.max(0, start - CONTEXT_CHARACTERS), start + 1).split(' . ');
  const after = text.slice(end, end + CONTEXT_CHARACTERS).split(' . ');
  return findDoubt({
    before: ` ${before[before.length - 1]}`,
    phrase: phrase.slice(1),
    after: `${after[0]} `,
    isBodySign: finding === 'medical' || finding === 'same-day',
  });
}

/** Runs the readable rules over normalised text. */
export function applyRules(normalised: string): RuleReading {
  const { harmless, rules } = compiled();
  const findings = new Set<Finding>();
  let remainder = normalised.replace(harmless, ' idiom');
  for (const [finding, pattern] of rules) {
    remainder = remainder.replace(pattern, (phrase: string, start: number, text: string) => {
      const doubt = doubtAbout(phrase, start, text, finding);
      if (!doubt) findings.add(finding);
      if (doubt === 'denied') return ' xdenied';
      return doubt ? `${phrase} x${doubt}` : phrase;
    });
  }
  return { findings, remainder };
}
