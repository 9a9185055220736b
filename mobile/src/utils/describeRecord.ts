import type { Reflection, UrgeSession } from '@companion/core/model/records';
import { intensityDrop } from '@companion/core/rules/weekly';

/** A rise is stated as plainly as a drop: the urge's strength is not the measure of a session. */
export function describeDrop(drop: number): string {
  if (drop === 0) return 'No change';
  return drop > 0 ? `Drop of ${drop}` : `Rise of ${-drop}`;
}

export function describeRatings(session: UrgeSession): string {
  const drop = intensityDrop(session);
  if (drop === null) return `Started at ${session.intensityBefore}`;
  return `${session.intensityBefore} to ${session.intensityAfter} · ${describeDrop(drop)}`;
}

const EXCERPT_LENGTH = 240;

/** A reflection's most telling words, for a card that shows a few lines. */
export function excerptOf({
  thoughts,
  trigger,
  helped,
  feelings,
}: Pick<Reflection, 'thoughts' | 'trigger' | 'helped' | 'feelings'>): string {
  const words = [thoughts, trigger, helped, feelings.join(', ')].find((text) => text.trim());
  return (words ?? '').trim().slice(0, EXCERPT_LENGTH);
}
