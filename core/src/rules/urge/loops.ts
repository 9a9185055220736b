/** A tile's open sides as bits: 1 up, 2 right, 4 down, 8 left. */
export type Tile = number;

/** Turn the tiles until every line meets another. There is no score and no way to lose. */
export interface LoopBoard {
  size: number;
  tiles: readonly Tile[];
}

export const UP = 1;
export const RIGHT = 2;
export const DOWN = 4;
export const LEFT = 8;

const LINK_CHANCE = 0.62;

export function turnTile(tile: Tile, quarterTurns: number): Tile {
  const turns = quarterTurns % 4;
  return ((tile << turns) | (tile >> (4 - turns))) & 15;
}

/** Whether each of this tile's lines meets one on the tile next to it. */
export function isJoined({ size, tiles }: LoopBoard, index: number): boolean {
  const tile = tiles[index] ?? 0;
  const column = index % size;
  const meets = (side: number, neighbour: Tile | undefined) =>
    !(tile & side) || Boolean((neighbour ?? 0) & turnTile(side, 2));
  return (
    meets(UP, tiles[index - size]) &&
    meets(DOWN, tiles[index + size]) &&
    meets(LEFT, column > 0 ? tiles[index - 1] : 0) &&
    meets(RIGHT, column < size - 1 ? tiles[index + 1] : 0)
  );
}

export function isSolved(board: LoopBoard): boolean {
  return board.tiles.every((_, index) => isJoined(board, index));
}

/** Draws a finished pattern and then turns its tiles, so every board can be solved. */
export function createLoopBoard(size: number, random: () => number): LoopBoard {
  const tiles = new Array<Tile>(size * size).fill(0);
  const link = (from: number, side: number, to: number) => {
    tiles[from] = (tiles[from] ?? 0) | side;
    tiles[to] = (tiles[to] ?? 0) | turnTile(side, 2);
  };
  for (let index = 0; index < tiles.length; index += 1) {
    const hasRight = index % size < size - 1;
    const hasBelow = index + size < tiles.length;
    if (hasBelow && random() < LINK_CHANCE) link(index, DOWN, index + size);
    if (hasRight && (!tiles[index] || random() < LINK_CHANCE)) link(index, RIGHT, index + 1);
    if (!tiles[index]) link(index, LEFT, index - 1);
  }

  const turned = tiles.map((tile) => turnTile(tile, Math.floor(random() * 4)));
  // A corner has at most one way to fit each neighbour, so turning it unsolves a lucky shuffle.
  if (isSolved({ size, tiles: turned })) turned[0] = turnTile(turned[0] ?? 0, 1);
  return { size, tiles: turned };
}
