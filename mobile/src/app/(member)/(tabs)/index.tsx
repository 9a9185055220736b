import type { ReactElement } from 'react';

import { RecentCard } from '@/components/home/RecentCard';
import { StreakLine } from '@/components/home/StreakLine';
import { UrgeHero } from '@/components/home/UrgeHero';
import { TabScreen } from '@/components/navigation/TabScreen';

export default function HomeRoute(): ReactElement {
  return (
    <TabScreen title="Hello">
      <UrgeHero />
      <StreakLine />
      <RecentCard />
    </TabScreen>
  );
}
