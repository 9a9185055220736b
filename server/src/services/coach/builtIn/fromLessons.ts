import { findLesson } from '@companion/core/content/lessons/course';
import type { Passage } from '@companion/core/content/lessons/search';
import type { CoachAction } from '@companion/core/model/coachReply';
import { QUOTING_A_LESSON } from '../conversations/repair';
import type { Situation, Step } from '../conversations/script';
import type { CoachMemory } from '../memory';
import { isUnsaid, takeLine } from './lines';

export type LessonPassage = Omit<Passage, 'score'>;

/** The passages that bear on a question, best first. */
export type PassageFinder = (question: string) => LessonPassage[];

export function lessonAction({ lessonId, title }: Omit<LessonPassage, 'text'>): CoachAction {
  return { type: 'lesson', lessonId, title };
}

/** Answers in a lesson's own words, and says that it is quoting. */
export function quoteLesson(
  passages: LessonPassage[],
  memory: CoachMemory,
): { step: Step; lead: string } | undefined {
  const passage = passages.find(({ text }) => isUnsaid(text, memory));
  return (
    passage && {
      step: { say: passage.text, action: lessonAction(passage) },
      lead: takeLine(QUOTING_A_LESSON, memory),
    }
  );
}

/** Gives a situation's own explanation, with the lesson that goes further. */
export function explainSituation(
  topic: Situation | undefined,
  memory: CoachMemory,
): { step: Step } | undefined {
  if (!topic?.why || !isUnsaid(topic.why, memory)) return undefined;
  const lesson = findLesson(topic.lessonId ?? '');
  const action = lesson ? lessonAction({ lessonId: lesson.id, title: lesson.title }) : undefined;
  return { step: { say: topic.why, action } };
}
