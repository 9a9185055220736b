import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ItemList } from '@/components/community/ItemList';
import { StackScreen } from '@/components/navigation/StackScreen';
import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useThread } from '@/hooks/community/useItems';
import { usePostingRight } from '@/hooks/community/usePostingRight';
import { useOnline } from '@/hooks/ui/useOnline';

export default function PostRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { items, known, paging } = useThread(id);
  const { suspension, drafts, compose } = usePostingRight();
  const online = useOnline();
  const hasDraft = drafts.some((draft) => draft.postId === id);
  return (
    <StackScreen
      title="Post"
      scrolls={false}
      footer={
        items.length > 0 && (
          <Button
            icon="chatbubble-outline"
            label={hasDraft ? 'Finish your comment' : 'Add a comment'}
            disabled={suspension !== null || !online}
            onPress={() => compose(id)}
          />
        )
      }
    >
      <ItemList
        items={items}
        paging={paging}
        header={suspension && <Notice icon="pause-circle-outline" text={suspension} />}
        ending={
          items.length === 0 ? (
            <EmptyCard
              icon="leaf-outline"
              title="This post is no longer here"
              text="It was deleted or hidden. Go back to read others."
            />
          ) : (
            known &&
            items.length === 1 && (
              <Text tone="muted" className="text-center">
                No comments yet
              </Text>
            )
          )
        }
      />
    </StackScreen>
  );
}
