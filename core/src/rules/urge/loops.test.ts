import fc from 'fast-check';

import { createLoopBoard, DOWN, isSolved, LEFT, RIGHT, turnTile, UP } from './loops';

/** Tries each tile's turns in reading order, checking against the tiles above and to the left. */
function solve({ size, tiles }, placed = []) {
  const index = placed.length;
  if (index === tiles.length) return isSolved({ size, tiles: placed });
  const above = placed[index - size] ?? 0;
  const before = index % size > 0 ? placed[index - 1] : 0;
  return [...new Set([0, 1, 2, 3].map((turns) => turnTile(tiles[index], turns)))].some(
    (tile) =>
      !(tile & UP) === !(above & DOWN) &&
      !(tile & LEFT) === !(before & RIGHT) &&
      solve({ size, tiles }, [...placed, tile]),
  );
}

test('a ring is solved, and a line that runs off the edge is not', () => {
  const ring = [RIGHT | DOWN, LEFT | DOWN, UP | RIGHT, UP | LEFT];
  expect(isSolved({ size: 2, tiles: ring })).toBe(true);
  expect(isSolved({ size: 2, tiles: [0, RIGHT, LEFT, 0] })).toBe(false);
});

test('every board starts unsolved, has no blank tile, and can be solved', () => {
  const draws = fc.infiniteStream(fc.noBias(fc.nat(999)));
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 5 }), draws, (size, stream) => {
      const board = createLoopBoard(size, () => stream.next().value / 1000);
      expect(board.tiles).not.toContain(0);
      expect(isSolved(board)).toBe(false);
      expect(solve(board)).toBe(true);
    }),
  );
});
