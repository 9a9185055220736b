import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/ui/useTheme';

import type { SliderProps } from './sliderProps';

export function Slider({ label, value, min, max, onChange }: SliderProps): ReactElement {
  const theme = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: `${value} of ${max}` }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={theme.pickedEdge}
      maximumTrackTintColor={theme.outline}
      thumbTintColor={theme.pickedEdge}
      style={{ height: 44 }}
    />
  );
}
