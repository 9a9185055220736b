import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import type { TimeFieldProps } from './timeFieldProps';

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="lead">{label}</Text>
      <input
        type="time"
        aria-label={label}
        defaultValue={value}
        // A half-typed time reads as empty.
        onChange={({ target }) => target.value && onChange(target.value)}
        className="min-h-12 rounded-field border border-outline bg-field px-4 font-body text-base text-ink"
      />
    </View>
  );
}
