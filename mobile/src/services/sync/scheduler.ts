import { MINUTE_MS, SECOND_MS } from '@companion/core/model/time';

import { failedWith } from '../contracts/api';
import type { Connectivity } from '../contracts/connectivity';
import { coalesce } from '../support/turns';

export const SOON_MS = 200;
export const IDLE_MS = 5 * MINUTE_MS;
const FIRST_RETRY_MS = 2 * SECOND_MS;
export const LONGEST_RETRY_MS = MINUTE_MS;
const LONGEST_RATE_WAIT_MS = 15 * MINUTE_MS;

/** In the order in which a round takes them. */
const JOBS = ['crisis', 'push', 'account', 'pull'] as const;
export type Job = (typeof JOBS)[number];

export interface Scheduler {
  soon(job: Job): void;
  /** Runs every job now, unless the server has asked for a pause. Never rejects. */
  now(): Promise<void>;
  start(): void;
  stop(): void;
}

export function createScheduler(
  jobs: Record<Job, () => Promise<void>>,
  connectivity: Connectivity,
): Scheduler {
  const due = new Set<Job>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let idleTimer: ReturnType<typeof setInterval> | undefined;
  let unsubscribe: (() => void) | undefined;
  let failures = 0;
  let paused = false;

  function wakeIn(ms: number): void {
    clearTimeout(timer);
    if (!unsubscribe) return;
    timer = setTimeout(() => {
      paused = false;
      // When the connection returns, its listener wakes us again.
      if (connectivity.isOnline()) void round();
    }, ms);
  }

  function soon(...wanted: readonly Job[]): void {
    wanted.forEach((job) => due.add(job));
    if (!paused) wakeIn(SOON_MS);
  }

  function retryAfter(error: unknown): void {
    const backoff = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
    // Spread out, so that every phone does not return at once after an outage.
    const spread = backoff * (0.5 + Math.random() / 2);
    const asked = failedWith(error, 'rate_limited') ? (error.details.retryAfterSec ?? 0) : null;
    failures += 1;
    paused = asked !== null;
    wakeIn(Math.max(spread, Math.min((asked ?? 0) * SECOND_MS, LONGEST_RATE_WAIT_MS)));
  }

  const round = coalesce(async () => {
    const errors: unknown[] = [];
    for (const job of JOBS) {
      if (paused || !unsubscribe) return;
      if (!due.delete(job)) continue;
      try {
        await jobs[job]();
      } catch (error) {
        due.add(job);
        errors.push(error);
        if (failedWith(error, 'offline', 'rate_limited', 'unauthorized')) break;
      }
    }
    if (errors.length > 0) retryAfter(errors.at(-1));
    else failures = 0;
  });

  return {
    soon,
    now() {
      JOBS.forEach((job) => due.add(job));
      return round();
    },
    start() {
      if (unsubscribe) return;
      unsubscribe = connectivity.subscribe(() => {
        failures = 0;
        soon(...JOBS);
      });
      idleTimer = setInterval(() => soon(...JOBS), IDLE_MS);
      paused = false;
      soon(...JOBS);
    },
    stop() {
      unsubscribe?.();
      unsubscribe = undefined;
      clearTimeout(timer);
      clearInterval(idleTimer);
    },
  };
}
