import { LIMITS } from '@companion/core/model/limits';
import type { CheckIn } from '@companion/core/model/records';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/ui/useTheme';

const MARGIN = 7;

type OwnWaveProps = { marks: readonly CheckIn[]; lengthSec: number; height: number };

/** The member's ratings joined into a wave. It is one colour whichever way it goes. */
export function OwnWave({ marks, lengthSec, height }: OwnWaveProps): ReactElement {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const points = marks.map(({ atSec, intensity }) => ({
    x: MARGIN + (atSec / Math.max(1, lengthSec)) * (width - 2 * MARGIN),
    y: MARGIN + (1 - intensity / LIMITS.intensityMax) * (height - 2 * MARGIN),
  }));
  const line = points
    .map(({ x, y }, index) => {
      const from = points[index - 1];
      if (!from) return `M${x} ${y}`;
      const middle = (from.x + x) / 2;
      return `C${middle} ${from.y} ${middle} ${y} ${x} ${y}`;
    })
    .join('');
  const last = points[points.length - 1];

  return (
    <View
      accessible
      role="img"
      aria-label={`Your wave: ${marks.map((mark) => mark.intensity).join(', then ')}`}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && last && (
        <Svg width={width} height={height}>
          <Path d={`${line}V${height}H${MARGIN}Z`} fill={theme.seaLight} opacity={0.6} />
          <Path
            d={`M${last.x} ${last.y}H${width - MARGIN}`}
            stroke={theme.outline}
            strokeWidth={2}
            strokeDasharray="1 7"
            strokeLinecap="round"
          />
          <Path d={line} fill="none" stroke={theme.seaDeep} strokeWidth={3} />
          {points.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={5} fill={theme.seaDeep} />
          ))}
        </Svg>
      )}
    </View>
  );
}
