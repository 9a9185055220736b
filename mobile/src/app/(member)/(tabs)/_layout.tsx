import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabCapsule } from '@/components/navigation/TabCapsule';
import { useAccount } from '@/hooks/account/useAccount';

export default function TabsLayout(): ReactElement {
  if (!useAccount().user.onboarded) return <Redirect href="/onboarding" />;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabCapsule {...props} />}>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
