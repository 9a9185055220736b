import type { Instant } from '@companion/core/model/time';
import { deviceDate } from '@companion/core/rules/days';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconBadge } from '@/components/ui/IconBadge';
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
      <IconBadge name="leaf-outline" picked={mine} />
      <View className="flex-1">
        <Text variant="lead">{alias}</Text>
        <Text variant="small" tone="muted">
          {[mine && 'You', label, when].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}
