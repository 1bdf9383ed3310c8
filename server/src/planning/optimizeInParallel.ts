import { type FleetProblem, type FleetSolution, selectBestSolution } from '@fillway/core';
import { startWorker } from '../workers/startWorker';
import type { ProgressListener } from '../workers/taskProcess';
import type { OptimizerMessage, OptimizerWorkerData } from './optimizerWorker';

interface ParallelOptions {
  seed: number;
  /** Search time of each thread; excludes its start-up. */
  timeLimitMs: number;
  threadCount: number;
  onProgress?: ProgressListener;
}

function optimizeOnWorker(
  workerData: OptimizerWorkerData,
  onProgress?: ProgressListener,
): Promise<FleetSolution> {
  return new Promise((resolve, reject) => {
    const worker = startWorker(new URL('./optimizerWorker.ts', import.meta.url), { workerData });
    worker.on('error', reject);
    worker.on('message', (message: OptimizerMessage) => {
      if (message.type === 'solution') resolve(message.solution);
      else onProgress?.(message.progressRatio);
    });
  });
}

/** Runs an independent search on each thread, seeded with `seed` plus the thread's index, and keeps the best. */
export async function optimizeInParallel(
  problem: FleetProblem,
  { seed, timeLimitMs, threadCount, onProgress }: ParallelOptions,
): Promise<FleetSolution> {
  const searches = Array.from({ length: threadCount }, (_, threadIndex) =>
    // All threads have the same time limit, so the first one's progress stands for all.
    optimizeOnWorker(
      { problem, seed: seed + threadIndex, timeLimitMs },
      threadIndex === 0 ? onProgress : undefined,
    ),
  );
  return selectBestSolution(problem, await Promise.all(searches));
}
