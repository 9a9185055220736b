import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { classNames } from '@/lib/classNames';

type SegmentsProps<T> = {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T | null;
  onChange: (value: T) => void;
};

/** A few short choices sharing one line. Unlike chips they keep their width when chosen. */
export function Segments<T extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            className={classNames(
              'grow items-center justify-center rounded-card border px-1',
              selected ? 'border-second bg-second' : 'border-outline bg-card',
            )}
          >
            <Text tone={selected ? 'onSecond' : 'ink'}>{option.label}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}
