import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/ui/useTheme';

/** Low waves that stretch along the foot of a navy surface. */
export function Shoreline({ height }: { height: number }): ReactElement {
  const { seaDeep, leaf } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 360 100" preserveAspectRatio="none">
      <Path d="M0 34C50 4 96 6 150 28s118 30 210-14V100H0z" fill={seaDeep} opacity={0.3} />
      <Path d="M0 52C70 78 120 66 180 48s120-14 180 10V100H0z" fill={seaDeep} opacity={0.4} />
      <Path d="M0 84C60 62 120 70 190 84s120 4 170-12V100H0z" fill={leaf} opacity={0.5} />
    </Svg>
  );
}
