import type { CoachExchange, ServerFrame, UserMessageFrame } from '@companion/core/model/coach';
import type { CoachKind } from '@companion/core/model/coachReply';

import type { Observable } from './observable';

export type LinkStatus = 'connecting' | 'open' | 'offline';

/** The socket. It signs in, watches its own health and reconnects. */
export interface CoachLink extends Observable {
  status(): LinkStatus;
  /** Returns the function that closes it for good. */
  open(onFrame: (frame: ServerFrame) => void): () => void;
  /** Waits out a handshake under way, and no longer: false means that it was dropped. */
  send(frame: UserMessageFrame): Promise<boolean>;
  /** Skips the wait before the next attempt. */
  tryNow(): void;
}

/** Why a message has no reply. */
export type Unanswered = 'waiting' | 'failed' | 'offline' | 'too-long' | 'too-fast';

/** A member's message and what came of it. */
export type Turn = CoachExchange & {
  unanswered?: Unanswered;
  /** On the oldest turn of a page: the cursor of the page before it. */
  olderCursor?: string;
};

export interface Thread {
  /** Oldest first. */
  turns: readonly Turn[];
  /** The turn that carries the crisis card. */
  flagged: Turn | undefined;
  /** `opening` is the moment before anything is known of earlier messages. */
  history: 'opening' | 'loading' | 'loaded' | 'failed';
  olderCursor: string | null;
  /** Null for a subscriber, and until the server has said. */
  remaining: number | null;
  coach: CoachKind | null;
}

export interface Conversation extends Observable {
  thread(): Thread;
  link: CoachLink;
  /** `onLimit` is handed the words that the server refused. Returns the function that stops it. */
  start(onLimit: (text: string) => void): () => void;
  /** Screens first. False when the words were not taken, and so belong in the field still. */
  say(text: string): boolean;
  /** Moves the turn to the end, where the server will put it. */
  retry(turn: Turn): void;
  /** Never rejects: a failure shows in `history`. */
  refresh(): Promise<void>;
  loadOlder(): Promise<void>;
  clear(): Promise<void>;
  report(id: string): Promise<void>;
}
