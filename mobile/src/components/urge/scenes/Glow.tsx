import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/hooks/ui/useTheme';

import { Swell } from './Swell';

type GlowProps = { fullness: SharedValue<number>; x: number; y: number; size: number };

/** A warm light whose halo breathes. */
export function Glow(props: GlowProps): ReactElement {
  const { glow } = useTheme();
  return (
    <>
      <Swell {...props} from={0.5}>
        <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
          <Circle r={50} fill={glow} opacity={0.07} />
          <Circle r={40} fill={glow} opacity={0.11} />
          <Circle r={31} fill={glow} opacity={0.18} />
        </Svg>
      </Swell>
      <Swell {...props} size={props.size * 0.44} from={0.72}>
        <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
          <Circle r={50} fill={glow} />
        </Svg>
      </Swell>
    </>
  );
}
