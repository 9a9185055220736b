import type { Decision, Item, Post, ReactionKind } from '../model/community';
import { LIMITS } from '../model/limits';
import { DAY_MS, toInstant, type Instant } from '../model/time';
import { containsNumbers, NUMBERS_MESSAGE } from '../safety/numbersFilter';

export const REPORTS_TO_HIDE = 3;
export const SUSPENSION_DAYS = 7;
/** The end of a permanent suspension. As a date, it outlasts any other without a special case. */
export const FOR_GOOD: Instant = '9999-12-31T00:00:00.000Z';

const NOTHING_TO_READ = /^[\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]*$/u;

/** Runs of empty lines are closed up, so that one post cannot fill the feed with nothing. */
export function tidyBody(typed: string): string {
  return typed
    .replace(/\0/g, '')
    .split(/\r\n?|[\n\u2028\u2029]/)
    .map((line) => line.trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

export interface BodyProblem {
  code: 'invalid_input' | 'contains_numbers';
  message: string;
}

/** Says why a tidied body cannot be shared, or null when it can. */
export function bodyProblem(type: Item['type'], body: string): BodyProblem | null {
  if (body.length > LIMITS[type]) {
    return { code: 'invalid_input', message: `Use at most ${LIMITS[type]} characters` };
  }
  if (NOTHING_TO_READ.test(body)) {
    return { code: 'invalid_input', message: 'Write a few words first' };
  }
  return containsNumbers(body) ? { code: 'contains_numbers', message: NUMBERS_MESSAGE } : null;
}

export function isSuspended(until: Instant | null, now: number): until is Instant {
  return until !== null && now < Date.parse(until);
}

/** Null for a decision that suspends nobody. */
export function suspensionEnd(decision: Decision, now: number): Instant | null {
  if (decision === 'suspend_permanently') return FOR_GOOD;
  return decision === 'suspend_week' ? toInstant(now + SUSPENSION_DAYS * DAY_MS) : null;
}

/** The post as its reader will see it once the server has their reaction. */
export function withReaction(post: Post, kind: ReactionKind, on: boolean): Post {
  if (post.myReactions.includes(kind) === on) return post;
  return {
    ...post,
    reactions: { ...post.reactions, [kind]: post.reactions[kind] + (on ? 1 : -1) },
    myReactions: on ? [...post.myReactions, kind] : post.myReactions.filter((k) => k !== kind),
  };
}
