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

interface Question {
  question: string;
  /** The topic's own explanation, when the member asked why. */
  why: string | undefined;
  /** Whether the question itself names a situation. */
  named: boolean;
}

/** Explains something, with a chip that opens the lesson on it. */
export function fromLessons(
  { question, why }: Question,
  memory: CoachMemory,
  findLesson: LessonFinder,
): Step | undefined {
  if (why && isUnsaid(why, memory)) return { say: why };
  const passage = findLesson(question).find(({ text }) => isUnsaid(text, memory));
  if (!passage) return undefined;
  const { lessonId, title, text } = passage;
  return { say: text, action: { type: 'lesson', lessonId, title } };
}
