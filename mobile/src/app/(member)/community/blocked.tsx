import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StackScreen } from '@/components/navigation/StackScreen';
import { Card } from '@/components/ui/Card';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useFilters } from '@/hooks/community/useFilters';
import { fullDate } from '@/utils/formatTime';

export default function BlockedRoute(): ReactElement {
  const { filters, problem, retry, busy, unblock, unhideAll } = useFilters();
  const { bottom } = useSafeAreaInsets();
  const row = (title: string, detail: string, label: string, undo: () => void): ReactElement => (
    <Card role="article" className="flex-row flex-wrap items-center justify-between gap-y-0">
      <View className="max-w-full">
        <Text variant="lead">{title}</Text>
        <Text tone="muted">{detail}</Text>
      </View>
      <TextButton label={label} disabled={busy} onPress={undo} />
    </Card>
  );
  return (
    <StackScreen title="Blocked and hidden" scrolls={false}>
      <FlashList
        data={filters?.blocks ?? []}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{ padding: 20, paddingBottom: 20 + bottom }}
        renderItem={({ item: { id, alias, createdAt } }) => (
          <View className="pb-4">
            {row(alias, `Blocked ${fullDate(new Date(createdAt))}`, 'Unblock', () => unblock(id))}
          </View>
        )}
        ListFooterComponent={
          <View className="gap-4">
            {problem && (
              <Notice kind="warm" text={problem}>
                <TextButton label="Try again" onPress={retry} />
              </Notice>
            )}
            {!filters && !problem && <Text tone="muted">Opening…</Text>}
            {filters &&
              filters.hiddenCount > 0 &&
              row(`${filters.hiddenCount} hidden`, 'Posts and comments', 'Show again', unhideAll)}
            {filters?.hiddenCount === 0 && filters.blocks.length === 0 && (
              <EmptyCard
                icon="eye-off-outline"
                title="Nothing blocked or hidden"
                text="The three dots on any post or comment let you hide it or block its author."
              />
            )}
          </View>
        }
      />
    </StackScreen>
  );
}
