import type { RiskKind } from '@companion/core/model/risk';
import { DAY_MS, HOUR_MS } from '@companion/core/model/time';

/** All that a coach carries between turns, so that any server instance can go on. */
export interface CoachMemory {
  v: 1;
  /** When the latest reply was made, in epoch milliseconds. */
  at: number;
  /** The situation being talked about. */
  topic: string | null;
  /** The step whose question is waiting for an answer. */
  asked: string | null;
  /** Ids of the lines already said, oldest first. */
  said: string[];
  /** `turns` counts the replies since the crisis reply. */
  crisis: { kind: RiskKind; at: number; turns: number } | null;
}

export const REMEMBERED_LINES = 100;
/** After this long a silence, "yes" no longer answers the last question. */
const THREAD_LASTS_MS = 6 * HOUR_MS;

function isMemory(stored: unknown): stored is CoachMemory {
  if (typeof stored !== 'object' || stored === null) return false;
  const { v, at, said } = stored as Partial<CoachMemory>;
  return v === 1 && typeof at === 'number' && Array.isArray(said);
}

/** Reads a stored memory into a fresh copy, less whatever has gone stale by `now`. */
export function recall(stored: unknown, now: number): CoachMemory {
  if (!isMemory(stored)) return { v: 1, at: now, topic: null, asked: null, said: [], crisis: null };
  const sameThread = now - stored.at < THREAD_LASTS_MS;
  return {
    v: 1,
    at: now,
    topic: sameThread ? stored.topic : null,
    asked: sameThread ? stored.asked : null,
    said: [...stored.said],
    crisis: stored.crisis && now - stored.crisis.at < DAY_MS ? { ...stored.crisis } : null,
  };
}
