import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/hooks/ui/useTheme';

import type { Size } from './Canvas';

/** Across, down and radius. */
const STARS = [
  [0.08, 0.16, 1.5],
  [0.19, 0.4, 1],
  [0.27, 0.07, 1],
  [0.05, 0.52, 1],
  [0.74, 0.09, 1],
  [0.84, 0.3, 1.8],
  [0.94, 0.12, 1],
  [0.92, 0.5, 1.2],
] as const;

export function Stars({ width, height }: Size): ReactElement {
  const { onChromeMuted } = useTheme();
  return (
    <Svg width={width} height={height} style={{ position: 'absolute' }}>
      {STARS.map(([x, y, radius]) => (
        <Circle key={x} cx={x * width} cy={y * height} r={radius} fill={onChromeMuted} />
      ))}
    </Svg>
  );
}
