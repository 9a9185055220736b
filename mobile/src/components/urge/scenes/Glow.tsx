import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { NAVY } from '@/design-system/palette';

import { Disc } from './Disc';
import { Swell } from './Swell';

/** Across, down and radius. Without them a pale disc could pass for a plate. */
const CRATERS = [
  [-22, -18, 11],
  [-4, -33, 4],
  [24, 14, 7],
  [-27, 12, 4],
  [9, 31, 4.5],
] as const;

type GlowProps = { fullness: SharedValue<number>; x: number; y: number; size: number };

/** A moon whose halo breathes. */
export function Glow(props: GlowProps): ReactElement {
  return (
    <>
      <Swell {...props} from={0.5}>
        <Disc colour={NAVY[300]} opacity={0.09} />
        <Disc colour={NAVY[300]} opacity={0.13} share={0.8} />
        <Disc colour={NAVY[200]} opacity={0.18} share={0.62} />
      </Swell>
      <Swell {...props} size={props.size * 0.44} from={0.72}>
        <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
          <Circle r={50} fill={NAVY[100]} />
          {CRATERS.map(([cx, cy, r]) => (
            <Circle key={cx} cx={cx} cy={cy} r={r} fill={NAVY[200]} />
          ))}
        </Svg>
      </Swell>
    </>
  );
}
