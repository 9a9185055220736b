import { dateOfRecord } from '@companion/core/rules/days';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { NO_SESSIONS_YET } from '@/constants/emptyStates';
import { useRecords } from '@/hooks/records/useRecords';
import { useReflectionDrafts } from '@/hooks/reflection/useReflectionDrafts';
import { useToday } from '@/hooks/ui/useClock';
import { openScreen } from '@/lib/navigation';
import { excerptOf } from '@/utils/describeRecord';
import { dayName } from '@/utils/formatTime';

function LastReflection(): ReactElement | null {
  const [last] = useRecords('reflection');
  const today = useToday();
  if (!last) return null;
  const caption = `Last reflection · ${dayName(dateOfRecord(last, last.createdAt), today)}`;
  return (
    <Touchable
      role="button"
      label={`${caption}. ${excerptOf(last)}`}
      onPress={() => openScreen({ pathname: '/reflection', params: { id: last.id } })}
      className="gap-1 rounded-field bg-picked p-4"
    >
      <Text variant="small" tone="muted">
        {caption}
      </Text>
      <Text tone="onPicked" numberOfLines={3}>
        {excerptOf(last)}
      </Text>
    </Touchable>
  );
}

export function RecentCard(): ReactElement {
  const hasSessions = useRecords('urge-session').length > 0;
  const { latest: draft } = useReflectionDrafts();
  return (
    <Card>
      <LastReflection />
      <View className="gap-3">
        <ListRow
          icon="time-outline"
          label="History"
          detail={hasSessions ? undefined : NO_SESSIONS_YET}
          onPress={() => openScreen('/history')}
        />
        <ListRow
          icon="leaf-outline"
          label={draft ? 'Finish your reflection' : 'New reflection'}
          detail={draft ? 'What you wrote is kept' : undefined}
          onPress={() => openScreen({ pathname: '/reflection', params: draft?.target })}
        />
        <ListRow icon="map-outline" label="My plan" onPress={() => openScreen('/plan')} />
      </View>
    </Card>
  );
}
