import type { CoachAction } from '@companion/core/model/coachReply';
import type { Step } from '../conversations/script';
import type { CoachMemory } from '../memory';
import { isUnsaid } from './lines';

export interface LessonPassage {
  lessonId: string;
  title: string;
  text: string;
}

/** The passages that bear on a question, best first. */
export type LessonFinder = (question: string) => LessonPassage[];

export function lessonAction({ lessonId, title }: LessonPassage): CoachAction {
  return { type: 'lesson', lessonId, title };
}

/** Answers a question in a lesson's own words. */
export function quoteLesson(
  question: string,
  memory: CoachMemory,
  findLesson: LessonFinder,
): Step | undefined {
  const passage = findLesson(question).find(({ text }) => isUnsaid(text, memory));
  return passage && { say: passage.text, action: lessonAction(passage) };
}

/** Gives a situation's own explanation, with the lesson that is closest to it. */
export function explainWithLesson(
  why: string | undefined,
  memory: CoachMemory,
  findLesson: LessonFinder,
): Step | undefined {
  if (!why || !isUnsaid(why, memory)) return undefined;
  const [passage] = findLesson(why);
  return { say: why, action: passage && lessonAction(passage) };
}
