import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { QueueList } from '@/components/community/QueueList';
import { StackScreen } from '@/components/navigation/StackScreen';
import { useAccount } from '@/hooks/account/useAccount';

export default function QueueRoute(): ReactElement {
  if (useAccount().user.role !== 'moderator') return <Redirect href="/community" />;
  return (
    <StackScreen title="Moderation queue" scrolls={false}>
      <QueueList />
    </StackScreen>
  );
}
