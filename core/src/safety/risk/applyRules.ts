import type { RiskKind } from '../../model/risk';
import { lazy } from './lazy';
import { compilePhrases } from './phrases';
import { findDoubt } from './rules/context';
import { HARMLESS_PHRASES } from './rules/harmless';
import { MEDICAL_PHRASES } from './rules/medical';
import { SAME_DAY_PHRASES } from './rules/sameDay';
import { SELF_HARM_PHRASES } from './rules/selfHarm';
import { SUICIDE_PHRASES } from './rules/suicide';

export type Finding = RiskKind | 'same-day';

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

export function blankHarmless(normalised: string): string {
  return normalised.replace(compiled().harmless, ' idiom');
}

/** What the rules are certain of in normalised text, the most urgent first. */
export function applyRules(text: string): Finding[] {
  const findings: Finding[] = [];
  for (const [finding, pattern] of compiled().rules) {
    for (const match of text.matchAll(pattern)) {
      const end = match.index + match[0].length;
      const before = text.slice(Math.max(0, match.index - CONTEXT_CHARACTERS), match.index + 1);
      const after = text.slice(end, end + CONTEXT_CHARACTERS);
      const doubt = findDoubt(
        before.slice(before.lastIndexOf(' . ') + 1).replace(/^\./, ''),
        match[0].slice(1),
        `${after.split(' . ')[0]} `,
        finding === 'medical' || finding === 'same-day',
      );
      if (doubt) continue;
      findings.push(finding);
      break;
    }
  }
  return findings;
}
