import type { Goal, Pattern } from '@companion/core/model/account';
import type { CoachKind, CoachReply } from '@companion/core/model/coachReply';
import type { RiskKind } from '@companion/core/model/risk';
import type { CoachMemory } from './memory';

export interface CoachTurn {
  role: 'user' | 'coach';
  text: string;
}

/** The most earlier turns that any coach reads. */
export const HISTORY_TURNS = 12;

export interface CoachRequest {
  /** A message that `screenForRisk` did not flag. */
  text: string;
  /** Earlier turns, oldest first, without this message. */
  history: readonly CoachTurn[];
  patterns: readonly Pattern[];
  goals: readonly Goal[];
  /** 0 to 23, on the member's own clock. */
  localHour: number;
  /** The `memory` of the latest reply, as stored. Anything unreadable starts afresh. */
  memory: unknown;
  /** From the verdict of `screenForRisk`: adds a note about same-day care. */
  seeSomeoneToday?: boolean;
  /** No allowance is left, so only `risk` matters, and it is wanted soon. */
  screenOnly?: boolean;
  /** Aborting it stops any model call, and `answer` may then reject. */
  signal?: AbortSignal;
}

export interface CoachAnswer extends CoachReply {
  /** Set when the coach found a risk that the screen missed. `text` is then the crisis reply. */
  risk: RiskKind | null;
  /** Holds none of the member's words. Store it with the reply, and hand it back next time. */
  memory: CoachMemory;
}

export interface Coach {
  readonly kind: CoachKind;
  answer(request: CoachRequest): Promise<CoachAnswer>;
}
