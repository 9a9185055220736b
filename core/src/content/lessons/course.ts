import {
  MODULE_TITLES,
  type Lesson,
  type LessonModule,
  type ModuleTitle,
} from '../../model/lesson';
import { aCycleNotAFlaw } from './firstSteps/aCycleNotAFlaw';
import { foodComesFirst } from './firstSteps/foodComesFirst';
import { anUrgeIsNotAnOrder } from './firstSteps/anUrgeIsNotAnOrder';
import { noticeWithoutCounting } from './firstSteps/noticeWithoutCounting';
import { youDeserveHelpNow } from './firstSteps/youDeserveHelpNow';

/** The whole course, in order. */
export const LESSONS: readonly Lesson[] = [
  aCycleNotAFlaw,
  foodComesFirst,
  anUrgeIsNotAnOrder,
  noticeWithoutCounting,
  youDeserveHelpNow,
];

const MODULE_SUMMARIES: Record<ModuleTitle, string> = {
  'First steps': 'What keeps the problem going, and what to do first.',
  'Feeding your brain': 'Why steady eating makes everything else easier.',
  'Why urges arise': 'Cues, wanting, habit and stress, in plain words.',
  'Meeting an urge': 'Skills for the minutes when the pull is strongest.',
  'Feelings and thoughts': 'Ways to be with a hard mood or a loud mind.',
  'Changing the loop': 'How a new response is learned, and how it lasts.',
  'Your body': 'Health, rest and living with less checking.',
  'Keeping going': 'Slips, other people and the long view.',
};

export const MODULES: readonly LessonModule[] = MODULE_TITLES.map((title) => ({
  title,
  summary: MODULE_SUMMARIES[title],
  lessons: LESSONS.filter((lesson) => lesson.module === title),
}));

export function findLesson(id: string): Lesson | undefined {
  return LESSONS.find((lesson) => lesson.id === id);
}
