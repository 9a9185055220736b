import { useMemo } from 'react';

import { useDeviceValue } from '@/hooks/records/useDeviceValue';

interface LessonPlace {
  /** Counts from 0. */
  page: number;
  /** The chosen option of the check question. */
  answer: number | null;
}

const START: LessonPlace = { page: 0, answer: null };

/** Where the member left a lesson on this device. */
export function useLessonPlace(lessonId: string): ReturnType<typeof useDeviceValue<LessonPlace>> {
  const slot = useMemo(() => ({ key: `lesson-place-${lessonId}`, empty: START }), [lessonId]);
  return useDeviceValue(slot);
}
