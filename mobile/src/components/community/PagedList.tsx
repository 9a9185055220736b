import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import type { Paging } from '@/hooks/community/usePagedList';
import { useOnline } from '@/hooks/ui/useOnline';
import { useTheme } from '@/hooks/ui/useTheme';

const GUTTER = 20;

type PagedListProps<T> = {
  items: T[];
  paging: Paging;
  renderItem: (item: T) => ReactElement;
  header?: ReactNode;
  /** Under the last item, once the server has no more. */
  ending?: ReactNode;
  bottomRoom?: number;
};

export function PagedList<T extends { id: string; type: string }>({
  items,
  paging,
  renderItem,
  header,
  ending,
  bottomRoom = 0,
}: PagedListProps<T>): ReactElement {
  const online = useOnline();
  const theme = useTheme();
  const { loading, problem, hasMore, loadMore } = paging;

  function foot(): ReactNode {
    if (!online) return null;
    if (loading && (hasMore || !ending || items.length === 0)) {
      return <ActivityIndicator aria-label="Loading" color={theme.muted} />;
    }
    if (hasMore) return <TextButton label="Show more" onPress={loadMore} />;
    return problem ? null : ending;
  }

  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      // A new post at the top should come into view, not hide above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: GUTTER, paddingBottom: GUTTER + bottomRoom }}
      refreshing={paging.refreshing}
      onRefresh={paging.refresh}
      onEndReached={hasMore && online && !problem ? loadMore : undefined}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <View className={header || problem || !online ? 'gap-3 pb-4' : undefined}>
          {header}
          {!online && (
            <Notice
              icon="cloud-offline-outline"
              text={
                items.length > 0
                  ? 'You’re offline. You can read what was saved, and join in when you’re back.'
                  : 'You’re offline. This will load when you’re back.'
              }
            />
          )}
          {online && problem && (
            <Notice kind="warm" text={problem}>
              <TextButton label="Try again" onPress={paging.refresh} />
            </Notice>
          )}
        </View>
      }
      ListFooterComponent={<View className="min-h-11 justify-center">{foot()}</View>}
      renderItem={({ item }) => <View className="pb-4">{renderItem(item)}</View>}
    />
  );
}
