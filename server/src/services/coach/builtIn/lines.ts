import { createHash } from 'node:crypto';
import type { Step } from '../conversations/script';
import { REMEMBERED_LINES, type CoachMemory } from '../memory';

/** Ids come from the words, so a stored memory stays valid when the script is reordered. */
export function lineId(line: string): string {
  return createHash('sha256').update(line).digest('base64url').slice(0, 6);
}

export function wordingsOf({ say }: Step): readonly string[] {
  return typeof say === 'string' ? [say] : say;
}

export function stepId(step: Step): string {
  return lineId(wordingsOf(step).join());
}

export function isUnsaid(line: string, { said }: CoachMemory): boolean {
  return !said.includes(lineId(line));
}

/** Takes the first line not yet said, or else the one said longest ago, and remembers it. */
export function takeLine(lines: readonly string[], memory: CoachMemory): string {
  const lastSaid = (line: string): number => memory.said.indexOf(lineId(line));
  const line = lines.reduce((best, other) => (lastSaid(other) < lastSaid(best) ? other : best));
  const id = lineId(line);
  memory.said = [...memory.said.filter((other) => other !== id), id].slice(-REMEMBERED_LINES);
  return line;
}
