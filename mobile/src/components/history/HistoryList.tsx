import type { LocalDate } from '@companion/core/model/time';
import { dateOfRecord } from '@companion/core/rules/days';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyCard } from '@/components/ui/EmptyCard';
import { Heading, Text } from '@/components/ui/Text';
import { NO_SESSIONS_YET } from '@/constants/emptyStates';
import { madeAt, useHistory, type HistoryEntry } from '@/hooks/history/useHistory';
import { useToday } from '@/hooks/ui/useClock';
import { dayName } from '@/utils/formatTime';

import { HistoryCard } from './HistoryCard';
import { ThemesCard } from './ThemesCard';
import { WeekCard } from './WeekCard';

const dateOf = (entry: HistoryEntry): LocalDate => dateOfRecord(entry, madeAt(entry));

function Overview(): ReactElement {
  return (
    <View className="gap-4">
      <WeekCard />
      <ThemesCard />
    </View>
  );
}

export function HistoryList(): ReactElement {
  const { entries, complete, showMore } = useHistory();
  const today = useToday();
  return (
    <FlashList
      testID="history"
      data={entries}
      keyExtractor={({ type, id }) => `${type}/${id}`}
      getItemType={({ type }) => type}
      // A new record at the top should come into view, not hide above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: 20 }}
      onEndReached={showMore}
      onEndReachedThreshold={3}
      ListHeaderComponent={Overview}
      ListEmptyComponent={
        complete ? (
          <EmptyCard icon="water-outline" text={NO_SESSIONS_YET} />
        ) : (
          <Text tone="muted">Opening…</Text>
        )
      }
      renderItem={({ item, index }) => {
        const above = entries[index - 1];
        return (
          <View className="gap-2 pb-3">
            {(!above || dateOf(above) !== dateOf(item)) && (
              <Heading variant="lead" tone="muted" className="pt-3">
                {dayName(dateOf(item), today)}
              </Heading>
            )}
            <HistoryCard entry={item} />
          </View>
        );
      }}
    />
  );
}
