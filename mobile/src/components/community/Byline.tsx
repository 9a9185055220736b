import type { Instant } from '@companion/core/model/time';
import { deviceDate } from '@companion/core/rules/days';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/ui/useClock';
import { dayName, timeOfDay } from '@/utils/formatTime';

type BylineProps = { alias: string; createdAt: Instant; label?: string; mine?: boolean };

export function Byline({ alias, createdAt, label, mine }: BylineProps): ReactElement {
  const today = useToday();
  const day = deviceDate(Date.parse(createdAt));
  const when = day === today ? timeOfDay(new Date(createdAt)) : dayName(day, today);
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <View
        className={`h-10 w-10 items-center justify-center rounded-full ${mine ? 'bg-picked' : 'bg-calm'}`}
      >
        <Icon name="leaf-outline" tone={mine ? 'onPicked' : 'onCalm'} size={20} />
      </View>
      <View className="flex-1">
        <Text variant="lead">{alias}</Text>
        <Text variant="small" tone="muted">
          {[mine && 'You', label, when].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}
