import type { CurveShape, CurvesPicture, WavePicture } from '@companion/core/model/picture';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/ui/useTheme';

import { Canvas, Label } from './parts';

/** Each surface, and its height above the three labels. */
const WAVES: Record<WavePicture['shape'], { surface: string; marks: number[] }> = {
  passes: {
    surface: 'M0 116Q30 116 53 102C95 76 115 26 160 26S225 76 267 102Q290 116 320 116',
    marks: [102, 26, 102],
  },
  returns: {
    surface: 'M0 100C20 90 25 28 53 28C100 28 110 110 160 110S230 66 267 66S300 100 320 108',
    marks: [28, 110, 66],
  },
  stays: {
    surface: 'M0 116Q30 116 53 98C85 72 95 34 125 34Q142 34 160 42T196 38T232 42T267 40T320 42',
    marks: [98, 42, 40],
  },
};

export function Wave({ shape, labels }: WavePicture): ReactElement {
  const theme = useTheme();
  const { surface, marks } = WAVES[shape];
  return (
    <View className="overflow-hidden rounded-2xl bg-field">
      <Canvas height={140}>
        <Path d={`${surface}V142H0z`} fill={theme.seaLight} />
        <Path d={surface} stroke={theme.seaDeep} strokeWidth={3} />
        <Path d="M0 130q40-12 80 0t80 0t80 0t80 0V142H0z" fill={theme.calm} />
        {marks.map((y, index) => (
          <Path
            key={index}
            d={`M${53 + index * 107} ${y}V138`}
            stroke={theme.seaDeep}
            strokeWidth={2}
            strokeDasharray="1 6"
          />
        ))}
        {marks.map((y, index) => (
          <Circle
            key={index}
            cx={53 + index * 107}
            cy={y}
            r={7}
            fill={theme.glow}
            stroke={theme.field}
            strokeWidth={2}
          />
        ))}
      </Canvas>
      <View className="-mt-px flex-row bg-calm pb-3 pt-1">
        {labels.map((label) => (
          <Label key={label} className="flex-1 px-1">
            {label}
          </Label>
        ))}
      </View>
    </View>
  );
}

const CURVES: Record<CurveShape, string> = {
  rises: 'M20 72C130 72 190 30 304 14',
  falls: 'M20 72C130 72 190 114 304 124',
  level: 'M20 72H304',
  ripples: `M20 72q14-14 28 0${'t28 0'.repeat(9)}`,
  swings: 'M20 72C32 20 52 14 66 60S100 150 120 84S150 0 172 54S214 160 240 84S286 8 304 40',
  settles: 'M20 122C60 50 84 26 160 24H304',
  'settles-slowly': 'M20 122C150 120 210 36 304 26',
};

export function Curves({ across, curves }: CurvesPicture): ReactElement {
  const { outline, pickedEdge, warmEdge } = useTheme();
  const pen = (index: number) =>
    index === 0
      ? { stroke: pickedEdge, strokeWidth: 4 }
      : { stroke: warmEdge, strokeWidth: 4, strokeDasharray: '6 9' };
  return (
    <View className="gap-1 rounded-2xl bg-field p-3">
      <View className="flex-row flex-wrap gap-x-4">
        {curves.map(({ label }, index) => (
          <View key={label} className="max-w-full flex-row items-center gap-2">
            <Svg aria-hidden width={26} height={8}>
              <Path d="M2 4H24" strokeLinecap="round" {...pen(index)} />
            </Svg>
            <Text variant="small" className="shrink">
              {label}
            </Text>
          </View>
        ))}
      </View>
      <Canvas height={146}>
        <Path d="M8 6V138H314m-6-5 6 5-6 5" stroke={outline} strokeWidth={1.5} />
        {curves.map(({ label, shape }, index) => (
          <Path key={label} d={CURVES[shape]} {...pen(index)} />
        ))}
      </Canvas>
      <Label>{across}</Label>
    </View>
  );
}
