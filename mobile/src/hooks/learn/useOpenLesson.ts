import type { Lesson } from '@companion/core/model/lesson';
import { isLessonOpen } from '@companion/core/rules/lessons';

import { useIsSubscribed } from '@/hooks/account/useAccount';
import { openScreen } from '@/lib/navigation';

export const LESSON_PAYWALL = '/paywall?reason=lesson';

/** `open` leads to the lesson, or to the Paywall while it is locked. */
export function useOpenLesson(lesson: Lesson): { locked: boolean; open: () => void } {
  const locked = !isLessonOpen(lesson, useIsSubscribed());
  return { locked, open: () => openScreen(locked ? LESSON_PAYWALL : `/lesson/${lesson.id}`) };
}
