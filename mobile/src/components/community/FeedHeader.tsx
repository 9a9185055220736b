import { TOPIC_LABELS } from '@companion/core/content/community';
import { TOPICS, type Topic } from '@companion/core/model/community';
import { startTransition, useOptimistic, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import { TextButton } from '@/components/ui/TextButton';
import { useAccount } from '@/hooks/account/useAccount';
import { usePostingRight } from '@/hooks/community/usePostingRight';
import { useOnline } from '@/hooks/ui/useOnline';
import { openScreen } from '@/lib/navigation';

type FeedHeaderProps = {
  topic: Topic | null;
  onTopic: (topic: Topic | null) => void;
  onRefresh: () => void;
};

export function FeedHeader({ topic, onTopic, onRefresh }: FeedHeaderProps): ReactElement {
  const { suspension, drafts, compose } = usePostingRight();
  const online = useOnline();
  const isModerator = useAccount().user.role === 'moderator';
  const [draft] = drafts;
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        <Button
          icon="create-outline"
          label="Compose"
          className="grow"
          disabled={suspension !== null || !online}
          onPress={() => compose(null)}
        />
        <View className="flex-row gap-2">
          <RoundButton
            ground="page"
            icon="refresh"
            label="Refresh"
            disabled={!online}
            onPress={onRefresh}
          />
          <RoundButton
            ground="page"
            icon="eye-off-outline"
            label="Blocked and hidden"
            onPress={() => openScreen('/community/blocked')}
          />
        </View>
      </View>
      {suspension && <Notice icon="pause-circle-outline" text={suspension} />}
      {isModerator && (
        <Button
          kind="plain"
          icon="flag-outline"
          label="Moderation queue"
          onPress={() => openScreen('/community/queue')}
        />
      )}
      {draft && (
        <TextButton
          icon="document-text-outline"
          label={`Open your unsent ${draft.postId ? 'comment' : 'post'}`}
          onPress={() => compose(draft.postId)}
        />
      )}
      <TopicChips topic={topic} onTopic={onTopic} />
    </>
  );
}

/** The chip is marked at once, and the list follows. */
function TopicChips({ topic, onTopic }: Omit<FeedHeaderProps, 'onRefresh'>): ReactElement {
  const [marked, mark] = useOptimistic(topic);
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-5">
      <View role="radiogroup" aria-label="Topic" className="flex-row gap-2 px-5">
        {[null, ...TOPICS].map((choice) => (
          <Chip
            key={choice ?? 'all'}
            role="radio"
            label={choice ? TOPIC_LABELS[choice] : 'All'}
            selected={choice === marked}
            onPress={() =>
              startTransition(() => {
                mark(choice);
                onTopic(choice);
              })
            }
          />
        ))}
      </View>
    </ScrollView>
  );
}
