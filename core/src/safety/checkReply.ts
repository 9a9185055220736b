import { foldText } from './foldText';
import { containsNumbers } from './numbersFilter';
import { BROAD_RULES } from './reply/broadRules';
import { CARE_RULES } from './reply/careRules';
import { clausesOf, disownsClaim, excusesSubject } from './reply/clauses';
import { EATING_RULES } from './reply/eatingRules';
import { hasUnlistedNumber } from './reply/phoneNumbers';
import type { Rule, StopReason } from './reply/rule';

export interface ReplyVerdict {
  stopped: boolean;
  reason?: StopReason;
}

const RULES = [...EATING_RULES, ...CARE_RULES, ...BROAD_RULES];

function breaks({ subjects, claims }: Rule, clause: string): boolean {
  const claim = claims?.exec(clause);
  if (claim && !disownsClaim(clause.slice(0, claim.index), claim[0])) return true;
  const subject = subjects?.exec(clause);
  return subject ? !excusesSubject(clause, subject.index) : false;
}

function reasonToStop(text: string): StopReason | undefined {
  if (containsNumbers(text)) return 'figures';
  const folded = foldText(text);
  if (hasUnlistedNumber(folded)) return 'phone-number';
  const clauses = clausesOf(folded);
  const whole = clauses.join(' ');
  return RULES.find(
    (rule) => rule.spread?.test(whole) || clauses.some((clause) => breaks(rule, clause)),
  )?.reason;
}

/** Checks a model's words. It leans to stopping, since the built-in coach then answers. */
export function checkReply(text: string): ReplyVerdict {
  const reason = reasonToStop(text);
  return reason ? { stopped: true, reason } : { stopped: false };
}
