import type { ReactElement } from 'react';

import { HistoryList } from '@/components/history/HistoryList';
import { StackScreen } from '@/components/navigation/StackScreen';
import { Button } from '@/components/ui/Button';
import { openScreen } from '@/lib/navigation';

export default function HistoryRoute(): ReactElement {
  return (
    <StackScreen
      title="History"
      scrolls={false}
      footer={
        <Button icon="add" label="New reflection" onPress={() => openScreen('/reflection')} />
      }
    >
      <HistoryList />
    </StackScreen>
  );
}
