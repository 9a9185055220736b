import { useMemo } from 'react';

import { useRecords } from '@/hooks/records/useRecords';

export function useCompletedLessons(): ReadonlySet<string> {
  const progress = useRecords('lesson-progress');
  return useMemo(() => new Set(progress.map(({ lessonId }) => lessonId)), [progress]);
}
