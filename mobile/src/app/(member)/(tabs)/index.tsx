import type { ReactElement } from 'react';

import { RecentCard } from '@/components/home/RecentCard';
import { StreakLine } from '@/components/home/StreakLine';
import { UrgeHero } from '@/components/home/UrgeHero';
import { NextLessonCard } from '@/components/learn/NextLessonCard';
import { TabScreen } from '@/components/navigation/TabScreen';

export default function HomeRoute(): ReactElement {
  return (
    <TabScreen title="Hello">
      <UrgeHero />
      <NextLessonCard />
      <StreakLine />
      <RecentCard />
    </TabScreen>
  );
}
