import {
  createLoopBoard,
  isJoined,
  isSolved,
  turnTile,
  type LoopBoard,
} from '@companion/core/rules/urge/loops';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useIsCramped } from '@/hooks/urge/useIsCramped';

import { Spoken } from '../Spoken';
import { LoopTile } from './LoopTile';

const FIRST_SIZE = 3;
const SMALLEST_TILE = 44;

function deal(
  round: number,
  largest: number,
): { round: number; dealt: LoopBoard; turns: number[] } {
  const dealt = createLoopBoard(Math.min(largest, FIRST_SIZE + round), Math.random);
  return { round, dealt, turns: dealt.tiles.map(() => 0) };
}

export function LoopPuzzle(): ReactElement {
  const largest = useIsCramped() ? 4 : 5;
  const [{ round, dealt, turns }, setGame] = useState(() => deal(0, largest));
  const [room, setRoom] = useState(0);
  const turn = useCallback(
    (index: number) =>
      setGame((game) => ({
        ...game,
        turns: game.turns.map((count, at) => (at === index ? count + 1 : count)),
      })),
    [],
  );

  const { size } = dealt;
  const board = { size, tiles: dealt.tiles.map((tile, at) => turnTile(tile, turns[at] ?? 0)) };
  const solved = isSolved(board);
  const side = Math.max(SMALLEST_TILE, Math.floor(room / size));

  return (
    <>
      <View
        className="grow items-center justify-center"
        style={{ minHeight: SMALLEST_TILE * size }}
        onLayout={({ nativeEvent: { layout } }) => setRoom(Math.min(layout.width, layout.height))}
      >
        <View
          key={round}
          role="group"
          aria-label="Puzzle"
          className="absolute flex-row flex-wrap"
          style={{ width: side * size }}
        >
          {dealt.tiles.map((tile, index) => (
            <LoopTile
              key={index}
              index={index}
              columns={size}
              tile={tile}
              turns={turns[index] ?? 0}
              side={side}
              state={solved ? 'solved' : isJoined(board, index) ? 'joined' : 'loose'}
              onTurn={turn}
            />
          ))}
        </View>
      </View>
      <View className="-mb-2 mt-1 min-h-[50px] flex-row flex-wrap items-center justify-center gap-x-4">
        <Spoken
          text={solved ? 'All joined.' : 'Tap the tiles to join every line.'}
          tone="onChromeMuted"
          className="text-center"
        />
        {solved && (
          <Button
            kind="second"
            label="Another one"
            onPress={() => setGame(deal(round + 1, largest))}
          />
        )}
      </View>
    </>
  );
}
