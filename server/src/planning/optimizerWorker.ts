import { parentPort, workerData } from 'node:worker_threads';
import { type FleetProblem, type FleetSolution, optimizeFleet } from '@fillway/core';

export interface OptimizerWorkerData {
  problem: FleetProblem;
  seed: number;
  timeLimitMs: number;
}

export type OptimizerMessage =
  { type: 'progress'; progressRatio: number } | { type: 'solution'; solution: FleetSolution };

function postMessage(message: OptimizerMessage): void {
  parentPort?.postMessage(message);
}

const { problem, seed, timeLimitMs } = workerData as OptimizerWorkerData;
const solution = optimizeFleet(problem, {
  seed,
  timeLimitMs,
  getTimeMs: () => performance.now(),
  onProgress: (progressRatio) => postMessage({ type: 'progress', progressRatio }),
});
postMessage({ type: 'solution', solution });
