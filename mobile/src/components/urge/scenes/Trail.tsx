import { MEAL_STAGES } from '@companion/core/rules/urge/meal';
import type { ReactElement } from 'react';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { GREEN } from '@/design-system/palette';
import { useBreath } from '@/hooks/urge/useBreath';

import type { ToolProps } from '../tools/toolProps';
import { Canvas } from './Canvas';
import { Glow } from './Glow';
import { Stars } from './Stars';

/** One stone for each stage of the meal: across and down. */
const STONES = [
  [0.16, 0.84],
  [0.34, 0.76],
  [0.52, 0.79],
  [0.69, 0.71],
  [0.85, 0.66],
] as const;

/** A light that keeps the member company from stone to stone across the hills. */
export function Trail({ session }: Pick<ToolProps, 'session'>): ReactElement {
  const { fullness } = useBreath(session, false);
  const reached = MEAL_STAGES.indexOf(session.mealStage);
  const [across, down] = STONES[reached] ?? STONES[0];
  return (
    <Canvas>
      {({ width, height }) => {
        const size = Math.min(height * 0.6, width * 0.32);
        const stone = size * 0.17;
        return (
          <>
            <Stars width={width} height={height} />
            <Svg
              width={width}
              height={height}
              viewBox="0 0 100 100"
              preserveAspectRatio="none"
              style={{ position: 'absolute' }}
            >
              <Path d="M0 50C14 36 30 36 48 48S82 44 100 34V100H0Z" fill={GREEN[800]} />
              <Path d="M0 62C20 52 36 66 58 58S86 48 100 52V100H0Z" fill={GREEN[700]} />
              <Path d="M0 74C24 64 44 72 64 64S90 56 100 58V100H0Z" fill={GREEN[600]} />
            </Svg>
            <Svg width={width} height={height} style={{ position: 'absolute' }}>
              {STONES.map(([x, y], index) => (
                <Ellipse
                  key={x}
                  cx={x * width}
                  cy={y * height}
                  rx={stone}
                  ry={stone * 0.38}
                  fill={index <= reached ? GREEN[100] : GREEN[400]}
                  opacity={index <= reached ? 1 : 0.6}
                />
              ))}
            </Svg>
            <Glow
              fullness={fullness}
              x={across * width}
              y={down * height - size * 0.36}
              size={size}
            />
          </>
        );
      }}
    </Canvas>
  );
}
