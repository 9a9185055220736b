import type { RiskKind } from './risk';
import type { Instant } from './time';

export const TOPICS = ['win', 'struggle', 'question', 'support'] as const;
export type Topic = (typeof TOPICS)[number];

export const REACTION_KINDS = ['heart', 'hug', 'strength'] as const;
export type ReactionKind = (typeof REACTION_KINDS)[number];

export const REPORT_REASONS = [
  'triggering_numbers',
  'harmful_advice',
  'harassment',
  'spam',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const DECISIONS = ['hide', 'restore', 'suspend_week', 'suspend_permanently'] as const;
export type Decision = (typeof DECISIONS)[number];

export const DELETED_MEMBER = 'deleted member';

/** What posts and comments share. Nothing here may lead to the author's account. */
interface Writing {
  id: string;
  /** As it was when this was written, so that a new alias is never tied to an old one. */
  alias: string;
  body: string;
  contentWarning: boolean;
  /** `deleted`: the author closed their account, and the body is empty. */
  state: 'visible' | 'deleted';
  createdAt: Instant;
  mine: boolean;
  reportedByMe: boolean;
}

export interface Post extends Writing {
  type: 'post';
  topic: Topic;
  commentCount: number;
  reactions: Record<ReactionKind, number>;
  myReactions: ReactionKind[];
}

export interface Comment extends Writing {
  type: 'comment';
  postId: string;
}

export type Item = Post | Comment;

/** `cursor` leads to the next page, and is null on the last. */
export interface Page<T> {
  items: T[];
  cursor: string | null;
}

export interface Thread extends Page<Comment> {
  post: Post;
}

export interface NewComment {
  body: string;
  contentWarning?: boolean;
  /** The device's own screen found a risk. The server's can add to that, never take it back. */
  flaggedRisk?: boolean;
}

export interface NewPost extends NewComment {
  topic: Topic;
}

/** The answer to the author alone. */
export interface Published {
  item: Item;
  riskKind: RiskKind | null;
}

export interface Block {
  /** The block's own id, which says nothing about whom it covers. */
  id: string;
  alias: string;
  createdAt: Instant;
}

/** What a member has chosen not to see. */
export interface Filters {
  blocks: Block[];
  hiddenCount: number;
}

export interface QueueEntry extends Pick<Writing, 'id' | 'alias' | 'body' | 'createdAt'> {
  type: Item['type'];
  hidden: boolean;
  /** The risk screen flagged these words. It says nothing of the account's crisis flag. */
  flaggedRisk: boolean;
  /** Open reports. */
  reasons: Partial<Record<ReportReason, number>>;
  canSuspend: boolean;
}
