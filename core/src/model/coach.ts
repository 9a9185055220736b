import type { CoachKind, CoachReply } from './coachReply';
import type { ErrorCode } from './errors';
import type { RiskKind } from './risk';
import type { Instant } from './time';

export const COACH_SOCKET_PATH = '/coach';
/** The close code for a missing, expired or ended sign-in. */
export const CLOSE_UNAUTHORIZED = 4401;

export interface UserMessageFrame {
  type: 'user_message';
  /** Chosen by the device. A retry reuses it. */
  id: string;
  text: string;
  /** The device's own screen. It can raise the server's verdict and never lower it. */
  flaggedRisk?: boolean;
  riskKind?: RiskKind;
}

export type ClientFrame = { type: 'auth'; token: string } | UserMessageFrame | { type: 'ping' };

export interface CoachStanding {
  coach: CoachKind;
  /** Free messages left today, or null for a subscriber. */
  remaining: number | null;
}

export interface CoachMessageFrame extends CoachReply {
  type: 'coach_message';
  /** That of the message it answers. */
  id: string;
  flaggedRisk: boolean;
  riskKind: RiskKind | null;
  remaining: number | null;
}

export type ServerFrame =
  | ({ type: 'ready' } & CoachStanding)
  | { type: 'pong' }
  | { type: 'typing' }
  | CoachMessageFrame
  /** `id` is empty when the frame had none that could be read. */
  | { type: 'error'; id: string; code: ErrorCode };

/** A member's message and its reply. */
export interface CoachExchange {
  id: string;
  text: string;
  flaggedRisk: boolean;
  riskKind: RiskKind | null;
  createdAt: Instant;
  reply: CoachReply | null;
}

export interface CoachPage extends CoachStanding {
  /** Newest first. */
  exchanges: CoachExchange[];
  /** The `before` of the next, older page. */
  next: string | null;
}
