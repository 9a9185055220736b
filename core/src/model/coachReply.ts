import type { UrgeType } from './records';

export type CoachKind = 'built-in' | 'model';

/** A chip under a reply that leaves the conversation. */
export type CoachAction =
  | { type: 'urge-tool'; urgeType: UrgeType }
  | { type: 'lesson'; lessonId: string; title: string }
  | { type: 'crisis-help' };

/** What the member sees of a coach's answer. */
export interface CoachReply {
  text: string;
  /** Tappable answers. Tapping one sends its words as an ordinary message. */
  suggestions: string[];
  action?: CoachAction;
  /** Who wrote this reply: the built-in coach also stands in for a model that fails. */
  answeredBy: CoachKind;
}
