import type { DayPicture, TrailPicture } from '@companion/core/model/picture';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/ui/useTheme';

import { drawMotif } from './motifs';
import { Canvas, Label } from './parts';

const xOfHour = (hour: number): number => 44 + ((hour - 6) / 17) * 232;

export function Day({ rows }: DayPicture): ReactElement {
  const theme = useTheme();
  return (
    <View className="gap-2">
      {rows.map(({ label, stops, urgeAt }) => (
        <View key={label} className="rounded-2xl bg-field p-3">
          <Text variant="small">{label}</Text>
          <Canvas height={64}>
            {urgeAt !== undefined && (
              <Path
                d={`M${xOfHour(urgeAt) - 42} 46c24 0 24-42 42-42s18 42 42 42z`}
                fill={theme.sea}
              />
            )}
            <Path d="M44 46H276" stroke={theme.seaLight} strokeWidth={6} />
            <G transform="translate(17 62) scale(.36)">{drawMotif('sun', theme)}</G>
            <G transform="translate(304 62) scale(.36)">{drawMotif('moon', theme)}</G>
            {stops.map((hour) => (
              <Ellipse key={hour} cx={xOfHour(hour)} cy={46} rx={13} ry={9} fill={theme.leaf} />
            ))}
          </Canvas>
        </View>
      ))}
    </View>
  );
}

const TRAIL_HEIGHT = 110;

/** Labels alternate above and below the trail, so that each has the room of two marks. */
export function Trail({ marks, dipAt }: TrailPicture): ReactElement {
  const theme = useTheme();
  const gap = 212 / (marks.length - 1);
  const points = marks.map((label, index) => ({
    label,
    x: 54 + index * gap,
    y: index === dipAt ? 92 : 58 - index * 7 + (index % 2) * 12,
    above: index % 2 === 0,
  }));
  const trail = [...points, { x: 330, y: 22 }].reduce<{ x: number; y: number; d: string }>(
    (before, { x, y }) => ({
      x,
      y,
      d: `${before.d}C${(before.x + x) / 2} ${before.y} ${(before.x + x) / 2} ${y} ${x} ${y}`,
    }),
    { x: -10, y: 72, d: 'M-10 72' },
  ).d;
  const labels = (above: boolean): ReactElement => {
    const row = points.filter((point) => point.above === above);
    return (
      <View className={above ? 'flex-row items-end pt-3' : '-mt-px flex-row bg-my-bubble pb-3'}>
        {row.map(({ label, x }, index) => (
          <View
            key={label}
            className="px-0.5"
            style={{
              width: `${106 / 3.2}%`,
              marginLeft: `${(x - 53 - (row[index - 1]?.x ?? -53) - 53) / 3.2}%`,
            }}
          >
            <Label>{label}</Label>
          </View>
        ))}
      </View>
    );
  };
  return (
    <View className="overflow-hidden rounded-2xl bg-field">
      {labels(true)}
      <Canvas height={TRAIL_HEIGHT}>
        <Path d={`${trail}V${TRAIL_HEIGHT + 2}H-10z`} fill={theme.myBubble} />
        <Path d={trail} stroke={theme.leaf} strokeWidth={6} />
        {points.map(({ label, x, y, above }, index) => (
          <G key={label}>
            <Path
              d={`M${x} ${y}V${above ? 4 : TRAIL_HEIGHT - 3}`}
              stroke={theme.outline}
              strokeWidth={2}
              strokeDasharray="1 6"
            />
            <Circle
              cx={x}
              cy={y}
              r={8}
              fill={index === dipAt ? theme.glow : theme.card}
              stroke={theme.pickedEdge}
              strokeWidth={3}
            />
          </G>
        ))}
      </Canvas>
      {labels(false)}
    </View>
  );
}
