import { describe, expect, test } from 'vitest';
import { listMatrixBlocks } from '../src/roads/matrixBlocks';

describe.each([0, 1, 26, 317, 1500, 1501, 5002])('the blocks of a matrix of %i points', (pointCount) => {
  const blocks = listMatrixBlocks(pointCount);

  test('cover every cell', () => {
    const cells = new Uint8Array(pointCount * pointCount);
    for (const { sources, targets } of blocks) {
      for (let rowIndex = sources.startIndex; rowIndex < sources.endIndex; rowIndex += 1) {
        cells.fill(1, rowIndex * pointCount + targets.startIndex, rowIndex * pointCount + targets.endIndex);
      }
    }

    expect(cells.includes(0)).toBe(false);
  });

  test('hold at most 100,000 pairs each', () => {
    const pairCounts = blocks.map(
      ({ sources, targets }) =>
        (sources.endIndex - sources.startIndex) * (targets.endIndex - targets.startIndex),
    );

    expect(pairCounts.filter((pairCount) => pairCount > 100_000)).toEqual([]);
  });
});
