import type { Reflection, UrgeSession, UrgeType } from '../../model/records';
import { hasChosenOutcome } from './toolOrder';

export interface Past {
  /** Both newest first. */
  sessions: readonly (UrgeSession & { id: string })[];
  reflections: readonly Reflection[];
}

const RECENT_RATINGS = 5;
const ENOUGH_RATINGS = 3;
const LONGEST_QUOTE = 120;

function strongerBefore(urgeType: UrgeType, intensity: number, alike: Past['sessions']) {
  const match = alike.find(
    (past) => past.outcome === 'rode_out' && past.intensityBefore >= intensity,
  );
  if (!match) return null;
  const did = urgeType === 'restrict' ? 'you ate' : 'you rode it out';
  return `You’ve had this urge at ${match.intensityBefore} before, and ${did}.`;
}

/** Only sessions that were ridden out count as easing: an urge also falls when it is acted on. */
function oftenEased(alike: Past['sessions']) {
  const rated = alike
    .filter((past) => hasChosenOutcome(past) && past.intensityAfter !== null)
    .slice(0, RECENT_RATINGS);
  const eased = rated.filter(
    (past) =>
      past.outcome === 'rode_out' && (past.intensityAfter ?? Infinity) < past.intensityBefore,
  ).length;
  if (rated.length < ENOUGH_RATINGS || eased <= rated.length / 2) return null;
  const share = eased === rated.length ? 'Each' : eased;
  return `${share} of the last ${rated.length} times you rated this urge, it eased without you acting on it.`;
}

/** What "helped" on a day the urge won may be the behaviour itself, so it is never quoted back. */
function ownWords(alike: Past['sessions'], reflections: Past['reflections'], isSafe: Quotable) {
  const rodeOut = new Set(alike.filter((past) => past.outcome === 'rode_out').map(({ id }) => id));
  const quote = reflections
    .filter(({ sessionId }) => sessionId !== null && rodeOut.has(sessionId))
    .map(({ helped }) => helped.trim().replace(/\s+/g, ' '))
    .find((helped) => helped !== '' && helped.length <= LONGEST_QUOTE && isSafe(helped));
  return quote === undefined ? null : `What helped before, in your words: “${quote}”`;
}

type Quotable = (text: string) => boolean;

/** What the member's own records say about an urge like this one. Empty until something is true. */
export function ownEvidence(
  { urgeType, intensityBefore }: Pick<UrgeSession, 'urgeType' | 'intensityBefore'>,
  { sessions, reflections }: Past,
  isSafeToQuote: Quotable,
): string[] {
  const alike = sessions.filter((past) => past.urgeType === urgeType);
  return [
    strongerBefore(urgeType, intensityBefore, alike),
    ownWords(alike, reflections, isSafeToQuote),
    oftenEased(alike),
  ].filter((line) => line !== null);
}
