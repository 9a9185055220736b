import { MEAL_STAGES } from '@companion/core/rules/urge/meal';
import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { GREEN, NAVY, ORANGE } from '@/design-system/palette';
import { useBreath } from '@/hooks/urge/useBreath';

import type { ToolProps } from '../tools/toolProps';
import { Canvas } from './Canvas';
import { Disc } from './Disc';
import { Stars } from './Stars';
import { Swell } from './Swell';

/** One lamp for each stage of the meal: where it stands, across and down, and how near it is. */
const LAMPS = [
  [0.14, 0.79, 1],
  [0.33, 0.72, 0.92],
  [0.52, 0.7, 0.84],
  [0.7, 0.65, 0.76],
  [0.86, 0.58, 0.68],
] as const;

// A lamp is drawn 100 tall, from its foot at the origin.
const LAMP_FRAME = 'M-2 0V-66H-9V-70H9V-66H2V0ZM-15-90L0-102L15-90Z';
const LAMP_GLASS = 'M-8-70L-12-90H12L8-70Z';
const LIGHT_HEIGHT = 0.8;

function Hills({ width, height }: { width: number; height: number }): ReactElement {
  return (
    <Svg
      width={width}
      height={height}
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={{ position: 'absolute' }}
    >
      <Path d="M0 46C14 32 30 32 48 44S82 40 100 30V100H0Z" fill={GREEN[800]} />
      <Path d="M0 58C20 48 36 62 58 54S86 44 100 47V100H0Z" fill={GREEN[700]} />
      <Path d="M0 70C24 60 44 68 64 60S90 52 100 53V100H0Z" fill={GREEN[600]} />
      <Path
        d="M0 88C16 82 26 76 44 75S80 66 100 57V60C82 72 70 80 52 83S26 94 18 100H0Z"
        fill={GREEN[300]}
      />
    </Svg>
  );
}

/** A path over the hills. Each lamp is lit as the member reaches it, and the latest breathes. */
export function Trail({ session }: Pick<ToolProps, 'session'>): ReactElement {
  const { fullness } = useBreath(session, false);
  const reached = MEAL_STAGES.indexOf(session.mealStage);
  const [across, down, near] = LAMPS[reached] ?? LAMPS[0];
  return (
    <Canvas>
      {({ width, height }) => {
        const tall = Math.min(height * 0.42, width * 0.3);
        return (
          <>
            <Stars width={width} height={height * 0.6} />
            <Hills width={width} height={height} />
            <Swell
              fullness={fullness}
              x={across * width}
              y={down * height - tall * near * LIGHT_HEIGHT}
              size={tall * near * 1.3}
              from={0.45}
            >
              <Disc colour={ORANGE[50]} opacity={0.1} />
              <Disc colour={ORANGE[50]} opacity={0.14} share={0.74} />
              <Disc colour={ORANGE[50]} opacity={0.2} share={0.5} />
            </Swell>
            <Svg width={width} height={height} style={{ position: 'absolute' }}>
              {LAMPS.map(([x, y, scale], index) => (
                <G
                  key={x}
                  transform={`translate(${x * width} ${y * height}) scale(${(tall * scale) / 100})`}
                >
                  <Path d={LAMP_GLASS} fill={index <= reached ? ORANGE[200] : NAVY[500]} />
                  <Path d={LAMP_FRAME} fill={NAVY[900]} />
                </G>
              ))}
            </Svg>
          </>
        );
      }}
    </Canvas>
  );
}
