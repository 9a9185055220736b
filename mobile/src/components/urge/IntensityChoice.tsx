import { LIMITS } from '@companion/core/model/limits';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { classNames } from '@/lib/classNames';

const LEVELS = Array.from({ length: LIMITS.intensityMax + 1 }, (_, level) => level);

type IntensityChoiceProps = { value: number | null; onChange: (intensity: number) => void };

/** Buttons, because a slider always shows some answer and this one must be the member's own. */
export function IntensityChoice({ value, onChange }: IntensityChoiceProps): ReactElement {
  return (
    <View className="gap-3">
      <View
        role="radiogroup"
        aria-label="Intensity now"
        className="flex-row flex-wrap justify-center gap-y-2"
      >
        {LEVELS.map((level) => (
          <View key={level} className="w-1/4 px-1">
            <Touchable
              role="radio"
              label={`${level}`}
              aria-checked={level === value}
              onPress={() => onChange(level)}
              className={classNames(
                'min-h-12 items-center justify-center rounded-card border',
                level === value ? 'border-second bg-second' : 'border-outline bg-card',
              )}
            >
              <Text variant="heading" tone={level === value ? 'onSecond' : 'ink'}>
                {level}
              </Text>
            </Touchable>
          </View>
        ))}
      </View>
      <Text tone="muted" className="text-center">
        0 is gone, 10 is the strongest
      </Text>
    </View>
  );
}
