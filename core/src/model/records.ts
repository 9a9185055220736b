import type { Instant, LocalDate } from './time';

export const URGE_TYPES = ['binge', 'restrict', 'purge', 'other'] as const;
export type UrgeType = (typeof URGE_TYPES)[number];

export const TOOL_IDS = [
  'urge-surfing',
  'paced-breathing',
  'delay-distract',
  'eat-regularly',
] as const;
export type ToolId = (typeof TOOL_IDS)[number];

export const OUTCOMES = ['rode_out', 'partly', 'acted', 'abandoned'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const PLAN_ITEM_KINDS = ['reason', 'step', 'person', 'activity'] as const;
export type PlanItemKind = (typeof PLAN_ITEM_KINDS)[number];

/** Where on the member's own calendar and clock a record was made, so travel changes nothing. */
export interface LocalStamp {
  localDate?: LocalDate;
  localHour?: number;
}

export interface CheckIn {
  atSec: number;
  intensity: number;
}

export interface UrgeSession extends LocalStamp {
  urgeType: UrgeType;
  intensityBefore: number;
  intensityAfter: number | null;
  /** A `ToolId` from this app. The API takes any short name, as other clients have their own. */
  toolId: string;
  durationSec: number;
  /** Null while the session runs. */
  outcome: Outcome | null;
  startedAt: Instant;
  endedAt: Instant | null;
  checkIns?: CheckIn[];
}

export interface Reflection extends LocalStamp {
  sessionId: string | null;
  trigger: string;
  feelings: string[];
  thoughts: string;
  helped: string;
  createdAt: Instant;
}

export interface LessonProgress extends LocalStamp {
  lessonId: string;
  completedAt: Instant;
}

/** One line of "My plan". Lines are separate records so that two phones never erase each other's. */
export interface PlanItem {
  kind: PlanItemKind;
  /** The line itself, or the trusted person's name. */
  text: string;
  phone?: string;
  createdAt: Instant;
}

export interface Preferences {
  hideStreak?: boolean;
  favouriteActivities?: string[];
  hiddenActivities?: string[];
  /** Seconds for one breath in and out. */
  breathSec?: number;
}

/** Each member has one preferences record, always under this id. */
export const PREFERENCES_ID = '00000000-0000-4000-8000-000000000001';

export interface RecordFields {
  'urge-session': UrgeSession;
  reflection: Reflection;
  'lesson-progress': LessonProgress;
  'plan-item': PlanItem;
  preferences: Preferences;
}
export type RecordType = keyof RecordFields;

export const RECORD_TYPES = [
  'urge-session',
  'reflection',
  'lesson-progress',
  'plan-item',
  'preferences',
] as const satisfies readonly RecordType[];

export type LiveRecord<T extends RecordType = RecordType> = {
  [K in T]: RecordFields[K] & { type: K; id: string; updatedAt: Instant; deleted?: false };
}[T];

/** All that stays of a deleted record. It beats any edit, whatever the clocks say. */
export interface DeletionMarker {
  type: RecordType;
  id: string;
  updatedAt: Instant;
  deleted: true;
}

/** What `PUT` and `DELETE /records/:type/:id` answer: the version that the server now holds. */
export type WireRecord = LiveRecord | DeletionMarker;

export interface RecordPage {
  records: WireRecord[];
  cursor: string;
  hasMore: boolean;
}
