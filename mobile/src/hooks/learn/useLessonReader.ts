import type { Lesson } from '@companion/core/model/lesson';
import { toInstant } from '@companion/core/model/time';
import { localStamp } from '@companion/core/rules/days';
import { useRef, useState } from 'react';

import { useRecordWriter } from '@/hooks/records/useRecordWriter';

import { useCompletedLessons } from './useCompletedLessons';
import { useLessonPlace } from './useLessonPlace';

/** The check question, then the practice. */
const PAGES_AFTER_CARDS = 2;

interface LessonReader {
  page: number;
  pageCount: number;
  turnTo: (page: number) => void;
  answer: number | null;
  choose: (answer: number) => void;
  completed: boolean;
  /** Records the lesson once, and has it start from the top next time. False on a repeated tap. */
  finish: () => boolean;
}

export function useLessonReader(lesson: Lesson): LessonReader {
  const [left, remember, forget] = useLessonPlace(lesson.id);
  // Held here too, so that forgetting the place does not turn the page as the screen closes.
  const [place, setPlace] = useState(left);
  const completed = useCompletedLessons().has(lesson.id);
  const writer = useRecordWriter();
  const finished = useRef(false);
  const pageCount = lesson.cards.length + PAGES_AFTER_CARDS;

  const move = (next: typeof place): void => {
    setPlace(next);
    if (!finished.current) remember(next);
  };

  return {
    // An update may have shortened the lesson since it was left.
    page: Math.min(place.page, pageCount - 1),
    pageCount,
    turnTo(page) {
      if (page >= 0 && page < pageCount) move({ ...place, page });
    },
    answer: place.answer,
    choose: (answer) => move({ ...place, answer }),
    completed,
    finish() {
      if (finished.current) return false;
      finished.current = true;
      if (!completed) {
        const now = Date.now();
        void writer.save('lesson-progress', writer.newId(), {
          lessonId: lesson.id,
          completedAt: toInstant(now),
          ...localStamp(now),
        });
      }
      forget();
      return true;
    },
  };
}
