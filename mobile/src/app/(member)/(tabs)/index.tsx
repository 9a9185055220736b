import type { ReactElement } from 'react';

import { UrgeHero } from '@/components/home/UrgeHero';
import { TabScreen } from '@/components/navigation/TabScreen';

export default function HomeRoute(): ReactElement {
  return (
    <TabScreen title="Welcome">
      <UrgeHero running={false} />
    </TabScreen>
  );
}
