import { DOWN, LEFT, RIGHT, turnTile, UP, type Tile } from '@companion/core/rules/urge/loops';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Touchable } from '@/components/ui/Touchable';
import { GREEN, NAVY, ORANGE } from '@/design-system/palette';

const TURN_MS = 160;
const COLOURS = { loose: NAVY[400], joined: GREEN[300], solved: ORANGE[300] };

/** Clockwise, each with the middle of its edge. */
const SIDES = [
  { bit: UP, name: 'up', x: 0, y: -50 },
  { bit: RIGHT, name: 'right', x: 50, y: 0 },
  { bit: DOWN, name: 'down', x: 0, y: 50 },
  { bit: LEFT, name: 'left', x: -50, y: 0 },
];

function outline(tile: Tile): string {
  const open = SIDES.filter(({ bit }) => tile & bit);
  const bends = SIDES.flatMap((from, index) => {
    const to = SIDES[(index + 1) % SIDES.length] ?? from;
    return tile & from.bit && tile & to.bit
      ? `M${from.x} ${from.y}A50 50 0 0 0 ${to.x} ${to.y}`
      : [];
  });
  if (bends.length > 0) return bends.join('');
  const reach = open.length === 1 ? 0.4 : 0;
  const stems = open.map(({ x, y }) => `M${x} ${y}L${x * reach} ${y * reach}`).join('');
  return open.length === 1 ? `${stems}M20 0A20 20 0 0 0-20 0A20 20 0 0 0 20 0` : stems;
}

type LoopTileProps = {
  index: number;
  columns: number;
  /** As it was dealt. */
  tile: Tile;
  turns: number;
  side: number;
  state: keyof typeof COLOURS;
  onTurn: (index: number) => void;
};

export const LoopTile = memo(function LoopTile({
  index,
  columns,
  tile,
  turns,
  side,
  state,
  onTurn,
}: LoopTileProps): ReactElement {
  const turning = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(`${turns * 90}deg`, { duration: TURN_MS }) }],
  }));
  const place = `Row ${Math.floor(index / columns) + 1}, column ${(index % columns) + 1}`;
  const points = SIDES.filter(({ bit }) => turnTile(tile, turns) & bit).map(({ name }) => name);
  return (
    <Touchable
      role="button"
      label={`${place}: ${points.join(' and ')}${state === 'loose' ? '' : ', joined'}`}
      onPress={() => state !== 'solved' && onTurn(index)}
    >
      <View className="absolute inset-0.5 rounded-bubble bg-hero" />
      <Animated.View style={turning}>
        <Svg width={side} height={side} viewBox="-50 -50 100 100">
          <Path d={outline(tile)} fill="none" stroke={COLOURS[state]} strokeWidth={10} />
        </Svg>
      </Animated.View>
    </Touchable>
  );
});
