import { MAX_MATRIX_PAIR_COUNT } from './valhalla';

/**
 * Valhalla matches every target to a road again in each request, and each block repeats the search
 * from its sources. On city graphs the sum of both costs is lowest near this width.
 */
const MAX_TARGET_COUNT = 1500;

interface IndexRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

export interface MatrixBlock {
  sources: IndexRange;
  targets: IndexRange;
}

function splitEvenly(pointCount: number, maxLength: number): IndexRange[] {
  const rangeCount = Math.ceil(pointCount / maxLength);
  return Array.from({ length: rangeCount }, (_, rangeIndex) => ({
    startIndex: Math.floor((pointCount * rangeIndex) / rangeCount),
    endIndex: Math.floor((pointCount * (rangeIndex + 1)) / rangeCount),
  }));
}

/** Partitions a square matrix into blocks that each fit one request. */
export function listMatrixBlocks(pointCount: number): MatrixBlock[] {
  return splitEvenly(pointCount, MAX_TARGET_COUNT).flatMap((targets) => {
    const maxSourceCount = Math.floor(MAX_MATRIX_PAIR_COUNT / (targets.endIndex - targets.startIndex));
    return splitEvenly(pointCount, maxSourceCount).map((sources) => ({ sources, targets }));
  });
}
