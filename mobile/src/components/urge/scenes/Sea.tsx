import { useEffect, type ReactElement } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { NAVY } from '@/design-system/palette';
import { useBreath } from '@/hooks/urge/useBreath';

import type { ToolProps } from '../tools/toolProps';
import { Canvas, type Size } from './Canvas';
import { Glow } from './Glow';
import { Stars } from './Stars';
import { MOVING_LAYER } from './Swell';

const DRIFT_MS = 48_000;

// The scene is a night sea in both themes. `laps` is whole so that the drift repeats with no seam.
const SWELLS = [
  { level: 0.62, rise: 0.04, crest: 0.05, offset: 0.2, laps: 1, fill: NAVY[500], opacity: 0.45 },
  { level: 0.73, rise: 0.07, crest: 0.07, offset: 0.65, laps: -2, fill: NAVY[500], opacity: 0.8 },
  { level: 0.85, rise: 0.1, crest: 0.08, offset: 0, laps: 3, fill: NAVY[400], opacity: 0.9 },
];

type WaveProps = Size & {
  swell: (typeof SWELLS)[number];
  fullness: SharedValue<number>;
  drift: SharedValue<number>;
};

function Wave({ width, height, swell, fullness, drift }: WaveProps): ReactElement {
  const still = useReducedMotion();
  const { level, rise, offset, laps } = swell;
  const crest = swell.crest * height;
  const depth = (1 - level + rise) * height + crest;
  const moving = useAnimatedStyle(() => ({
    transform: [
      { translateX: -width * ((((offset + drift.get() * laps) % 1) + 1) % 1) },
      { translateY: still ? 0 : -rise * height * fullness.get() },
    ],
  }));
  const half = width / 2;
  const outline = `M0 ${crest}q${half / 2} ${-crest} ${half} 0${`t${half} 0`.repeat(3)}V${depth}H0Z`;
  return (
    <Animated.View style={[MOVING_LAYER, { top: level * height - crest }, moving]}>
      <Svg width={width * 2} height={depth}>
        <Path d={outline} fill={swell.fill} fillOpacity={swell.opacity} />
      </Svg>
    </Animated.View>
  );
}

export function Sea({ session }: Pick<ToolProps, 'session'>): ReactElement {
  const { fullness, moving } = useBreath(session, false);
  const still = useReducedMotion();
  const drift = useSharedValue(0);
  useEffect(() => {
    if (!moving || still) return;
    const lap = withTiming(drift.get() + 1, { duration: DRIFT_MS, easing: Easing.linear });
    drift.set(withRepeat(lap, -1));
    return () => cancelAnimation(drift);
  }, [moving, still, drift]);

  return (
    <Canvas>
      {(size) => (
        <>
          <Stars {...size} />
          <Glow
            fullness={fullness}
            x={size.width / 2}
            y={size.height * 0.38}
            size={Math.min(size.height * 0.76, size.width * 0.8)}
          />
          {SWELLS.map((swell) => (
            <Wave key={swell.level} {...size} swell={swell} fullness={fullness} drift={drift} />
          ))}
        </>
      )}
    </Canvas>
  );
}
