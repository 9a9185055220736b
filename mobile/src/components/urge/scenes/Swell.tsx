import type { ReactElement, ReactNode } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

/** A browser repaints a moving layer on every frame unless it is told to keep it as a texture. */
export const MOVING_LAYER: ViewStyle = {
  position: 'absolute',
  ...Platform.select({ web: { willChange: 'transform' } }),
};

type SwellProps = {
  fullness: SharedValue<number>;
  /** The centre, and the size at the top of a breath. */
  x: number;
  y: number;
  size: number;
  /** Its share of that size at the bottom of a breath. */
  from: number;
  turnDeg?: number;
  children: ReactNode;
};

/** One layer that grows and shrinks with the breath. With reduced motion it brightens and dims. */
export function Swell({
  fullness,
  x,
  y,
  size,
  from,
  turnDeg = 0,
  children,
}: SwellProps): ReactElement {
  const still = useReducedMotion();
  const breathing = useAnimatedStyle(() => {
    const full = fullness.get();
    if (still) return { opacity: from + (1 - from) * full };
    return { transform: [{ scale: from + (1 - from) * full }, { rotate: `${turnDeg * full}deg` }] };
  });
  const box = { left: x - size / 2, top: y - size / 2, width: size, height: size };
  return (
    <Animated.View testID="breathing-shape" style={[MOVING_LAYER, box, breathing]}>
      {children}
    </Animated.View>
  );
}
