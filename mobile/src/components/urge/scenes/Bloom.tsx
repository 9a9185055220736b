import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { GREEN } from '@/design-system/palette';
import { useTheme } from '@/hooks/ui/useTheme';

import { Canvas } from './Canvas';
import { Stars } from './Stars';
import { Swell } from './Swell';

const LEAF = 'M0 0C-19-13-16-37 0-50C16-37 19-13 0 0Z';
const LEAF_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];
const LARGEST = 340;

// Drawn on navy in both themes.
const RINGS = [
  { share: 1, from: 0.42, turnDeg: 22, startDeg: 0, fill: GREEN[500], fillOpacity: 0.4 },
  { share: 0.76, from: 0.48, turnDeg: -22, startDeg: 45, fill: GREEN[400], fillOpacity: 0.5 },
  { share: 0.5, from: 0.6, turnDeg: 22, startDeg: 0, fill: GREEN[200], fillOpacity: 0.65 },
];

/** Rings of leaves that open on the in-breath and fold on the out-breath. */
export function Bloom({ fullness }: { fullness: SharedValue<number> }): ReactElement {
  const { glow } = useTheme();
  return (
    <Canvas>
      {({ width, height }) => {
        const size = Math.min(width - 32, height - 8, LARGEST);
        const centre = { fullness, x: width / 2, y: height / 2 };
        return (
          <>
            <Stars width={width} height={height} />
            {RINGS.map(({ share, from, turnDeg, startDeg, ...paint }) => (
              <Swell key={share} {...centre} size={size * share} from={from} turnDeg={turnDeg}>
                <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
                  {LEAF_ANGLES.map((angle) => (
                    <Path
                      key={angle}
                      d={LEAF}
                      transform={`rotate(${angle + startDeg})`}
                      {...paint}
                    />
                  ))}
                  {share === 0.5 && <Circle r={13} fill={glow} />}
                </Svg>
              </Swell>
            ))}
          </>
        );
      }}
    </Canvas>
  );
}
