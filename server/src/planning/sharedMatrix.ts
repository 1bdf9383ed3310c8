import type { DurationMatrix } from '@fillway/core';

/** A matrix of zeros in shared memory, which worker threads read without a copy. */
export function createSharedMatrix(locationCount: number): DurationMatrix {
  const buffer = new SharedArrayBuffer(locationCount * locationCount * Int32Array.BYTES_PER_ELEMENT);
  return { locationCount, durationsSeconds: new Int32Array(buffer) };
}

export function listMatrixRows({ locationCount, durationsSeconds }: DurationMatrix): number[][] {
  return Array.from({ length: locationCount }, (_, rowIndex) =>
    Array.from(durationsSeconds.subarray(rowIndex * locationCount, (rowIndex + 1) * locationCount)),
  );
}
