import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useStreak } from '@/hooks/home/useStreak';
import { usePreferences } from '@/hooks/records/usePreferences';
import { plural } from '@/utils/plural';

/** Days of showing up, whatever happened on them. A streak's end is never remarked on. */
export function StreakLine(): ReactElement | null {
  const [{ hideStreak }] = usePreferences();
  const days = useStreak();
  if (hideStreak) return null;
  return (
    <View className="flex-row items-center gap-2 px-2">
      <Icon name="flower-outline" tone="link" size={20} />
      <Text tone="muted" className="flex-1">
        Streak: {plural(days, 'day')} of showing up
      </Text>
    </View>
  );
}
