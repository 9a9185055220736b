import type { SourceKey } from '../content/sources';
import type { Picture } from './picture';
import type { PlanItemKind, ToolId } from './records';

export interface LessonCard {
  heading: string;
  /** Plain text, one paragraph to an entry. */
  paragraphs: readonly string[];
  picture: Picture;
  /** The card names warning signs, so it offers "Get help now". */
  offersHelp?: true;
  /** Questions that the card answers when read alone. The coach quotes only such cards. */
  answers?: readonly string[];
}

export interface CheckOption {
  text: string;
  /** Shown once this option is chosen, right or not. */
  explanation: string;
  correct?: true;
}

/** Exactly one option is correct. A wrong answer never blocks completion. */
export interface LessonCheck {
  question: string;
  options: readonly CheckOption[];
}

/** Adds a line to "My plan". A suggestion fills the field; for a person it stands for the name. */
export interface PlanPractice {
  kind: 'plan';
  itemKind: PlanItemKind;
  prompt: string;
  suggestions: readonly string[];
}

/** Two minutes of a tool, not counted as an urge. */
export interface ToolPractice {
  kind: 'tool';
  toolId: ToolId;
  prompt: string;
}

export interface ReflectionPractice {
  kind: 'reflection';
  prompt: string;
}

export type LessonPractice = PlanPractice | ToolPractice | ReflectionPractice;

export const MODULE_TITLES = [
  'First steps',
  'Feeding your brain',
  'Why urges arise',
  'Meeting an urge',
  'Feelings and thoughts',
  'Changing the loop',
  'Your body',
  'Keeping going',
] as const;
export type ModuleTitle = (typeof MODULE_TITLES)[number];

export interface Lesson {
  /** `L01` to `L40`. */
  id: string;
  module: ModuleTitle;
  /** Its place in the whole course, from 1. */
  order: number;
  title: string;
  summary: string;
  freeTier: boolean;
  cards: readonly LessonCard[];
  check: LessonCheck;
  practice: LessonPractice;
  sources: readonly SourceKey[];
  /** How strong the evidence is, in plain words. */
  evidence: string;
}

export interface LessonModule {
  title: ModuleTitle;
  summary: string;
  lessons: readonly Lesson[];
}
