import type { Lesson } from '@companion/core/model/lesson';
import { lessonForReflection, type ReflectedMoment } from '@companion/core/rules/lessons';

import { useIsSubscribed } from '@/hooks/account/useAccount';
import { useCompletedLessons } from '@/hooks/learn/useCompletedLessons';

export function useFittingLesson(moment: ReflectedMoment): Lesson | null {
  return lessonForReflection(moment, {
    entitled: useIsSubscribed(),
    completedIds: useCompletedLessons(),
  });
}
