import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/ui/useTheme';

import type { SliderProps } from './sliderProps';

export function Slider({ label, value, min, max, onChange }: SliderProps): ReactElement {
  return (
    <input
      type="range"
      aria-label={label}
      value={value}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ height: 44, width: '100%', margin: 0, accentColor: useTheme().pickedEdge }}
    />
  );
}
