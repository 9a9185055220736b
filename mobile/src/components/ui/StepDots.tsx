import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Decoration: say the step in words too. `current` counts from 0. */
export function StepDots({ current, count }: { current: number; count: number }): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-1.5">
      {Array.from({ length: count }, (_, step) => (
        <View
          key={step}
          className={`h-2 rounded-full ${step === current ? 'w-6 bg-picked-edge' : 'w-2 bg-outline opacity-50'}`}
        />
      ))}
    </View>
  );
}
