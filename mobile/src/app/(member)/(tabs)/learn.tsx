import { MODULES } from '@companion/core/content/lessons/course';
import type { ReactElement } from 'react';

import { ModuleCard } from '@/components/learn/ModuleCard';
import { NextLessonCard } from '@/components/learn/NextLessonCard';
import { TabScreen } from '@/components/navigation/TabScreen';
import { Later } from '@/components/ui/Later';
import { useCompletedLessons } from '@/hooks/learn/useCompletedLessons';

export default function LearnRoute(): ReactElement {
  const completedIds = useCompletedLessons();
  const [first, ...rest] = MODULES.map((module) => (
    <ModuleCard key={module.title} module={module} completedIds={completedIds} />
  ));
  return (
    <TabScreen title="Learn">
      <NextLessonCard />
      {first}
      <Later>{rest}</Later>
    </TabScreen>
  );
}
