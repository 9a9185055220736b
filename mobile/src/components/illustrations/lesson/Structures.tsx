import type {
  ComparePicture,
  LayersPicture,
  SpotlightPicture,
  SupportsPicture,
} from '@companion/core/model/picture';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/ui/useTheme';
import { classNames } from '@/lib/classNames';

import { Canvas, Label, Pebble } from './parts';

export function Compare({ sides }: ComparePicture): ReactElement {
  return (
    <View className="flex-row gap-2">
      {sides.map(({ label, phrases }) => (
        <View
          key={label}
          className="flex-1 gap-1.5 rounded-2xl border border-sea-light bg-calm p-1.5"
        >
          <View className="min-h-12 justify-center">
            <Text tone="onCalm" className="text-center">
              {label}
            </Text>
          </View>
          {phrases.map((phrase) => (
            <View key={phrase} className="min-h-14 grow justify-center rounded-xl bg-sheet p-1">
              <Label>{phrase}</Label>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export function Supports({ roof, pillars }: SupportsPicture): ReactElement {
  const { myBubble } = useTheme();
  const alone = pillars.length === 1;
  return (
    <View>
      <View className={classNames('z-10', alone && 'mx-2 -mb-1 -rotate-6')}>
        <Canvas height={44}>
          <Path d="M0 45L160 2L320 45z" fill={myBubble} />
        </Canvas>
        <View className="-mt-px rounded-b-lg bg-my-bubble px-2 pb-2">
          <Text className="text-center">{roof}</Text>
        </View>
      </View>
      <View
        className={classNames('flex-row px-[11%]', alone ? 'justify-center' : 'justify-between')}
      >
        {/* Plaques hang at two heights, so that each can be wider than its pillar. */}
        {pillars.map((pillar, index) => (
          <View
            key={pillar}
            className={classNames(
              'w-[13%] items-center bg-sea-light',
              alone ? 'py-10' : index % 2 === 0 ? 'pb-20 pt-3' : 'justify-end pb-3 pt-20',
            )}
          >
            <View className="w-[320%] rounded-xl border border-sea bg-card py-1.5">
              <Label>{pillar}</Label>
            </View>
          </View>
        ))}
      </View>
      <View className="h-2.5 rounded-full bg-leaf" />
    </View>
  );
}

export function Layers({ layers }: LayersPicture): ReactElement {
  const { myBubble, warm, calm, picked, leaf } = useTheme();
  const fills = [myBubble, warm, calm, picked];
  return (
    <View className="overflow-hidden rounded-b-2xl">
      {layers.map((layer, index) => (
        <View key={layer} className="-mt-px" style={{ backgroundColor: fills[index - 1] }}>
          <Canvas height={index === 0 ? 40 : 16}>
            {index === 0 ? (
              <>
                <Path
                  d="M250 34V20q-16 0-16-13q16 0 16 13q0-17 18-17q0 17-18 17"
                  fill={leaf}
                  stroke={leaf}
                  strokeWidth={2}
                />
                <Path d="M0 32q80-16 160 0t160-4V42H0z" fill={fills[index]} />
              </>
            ) : (
              <Path d="M0 8q80-14 160 0t160 0V18H0z" fill={fills[index]} />
            )}
          </Canvas>
          <View className="-mt-px px-3 pb-4 pt-2" style={{ backgroundColor: fills[index] }}>
            <Text className="text-center">{layer}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

export function Spotlight({ lit, dim }: SpotlightPicture): ReactElement {
  const { glow, sea } = useTheme();
  const half = Math.ceil(dim.length / 2);
  const side = (labels: readonly string[]): ReactElement => (
    <View className="flex-1 justify-center gap-2 px-1">
      {labels.map((label) => (
        <Text key={label} variant="small" tone="onChromeMuted" className="text-center">
          {label}
        </Text>
      ))}
    </View>
  );
  return (
    <View className="overflow-hidden rounded-2xl bg-hero pb-4">
      <Canvas height={104}>
        <Path d="M146 36H174L218 104H102z" fill={glow} opacity={0.3} />
        <Circle cx={160} cy={37} r={8} fill={glow} />
        <Path d="M159 0h2v16a22 21 0 0 1 21 21H138a22 21 0 0 1 21-21z" fill={sea} />
      </Canvas>
      <View className="flex-row items-start">
        {side(dim.slice(0, half))}
        <Pebble fill="accent" className="-mt-3 w-[38%]">
          {lit}
        </Pebble>
        {side(dim.slice(half))}
      </View>
    </View>
  );
}
