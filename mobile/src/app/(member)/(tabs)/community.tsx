import type { Topic } from '@companion/core/model/community';
import { useState, type ReactElement } from 'react';

import { FeedHeader } from '@/components/community/FeedHeader';
import { ItemList } from '@/components/community/ItemList';
import { TabScreen } from '@/components/navigation/TabScreen';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { NO_POSTS_YET } from '@/constants/emptyStates';
import { useFeed } from '@/hooks/community/useItems';
import { useTabBarRoom } from '@/hooks/ui/useTabBarRoom';
import { openScreen } from '@/lib/navigation';

export default function CommunityRoute(): ReactElement {
  const [topic, setTopic] = useState<Topic | null>(null);
  const { items, paging } = useFeed(topic);
  const bottomRoom = useTabBarRoom();
  return (
    <TabScreen title="Community" scrolls={false}>
      <ItemList
        items={items}
        paging={paging}
        bottomRoom={bottomRoom}
        onComments={(id) => openScreen(`/community/post/${id}`)}
        header={<FeedHeader topic={topic} onTopic={setTopic} onRefresh={paging.refresh} />}
        ending={
          items.length === 0 && (
            <EmptyCard
              icon="people-outline"
              title={NO_POSTS_YET}
              text="Others see only your alias. Just reading is welcome too."
            />
          )
        }
      />
    </TabScreen>
  );
}
