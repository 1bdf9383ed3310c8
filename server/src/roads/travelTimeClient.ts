import type { ChildProcess } from 'node:child_process';
import { SECOND_MS } from '@fillway/core';
import pLimit from 'p-limit';
import { runTask, startTaskProcess } from '../workers/taskProcess';
import type { TravelTimeTask } from './travelTimeProcess';

/** Includes the time in the queue. */
const TASK_TIMEOUT_MS = 10 * SECOND_MS;

/** Sends the phones' small matrix requests to one process, which starts on demand and after a failure. */
export class TravelTimeClient {
  private readonly queue = pLimit(1);
  private taskProcess: ChildProcess | null = null;

  /** Null when the roads do not connect every pair of `task.points`. */
  computeRoadDurations(task: TravelTimeTask): Promise<number[][] | null> {
    const signal = AbortSignal.timeout(TASK_TIMEOUT_MS);
    return this.queue(async () => {
      signal.throwIfAborted();
      if (!this.taskProcess?.connected) {
        this.taskProcess = startTaskProcess(new URL('./travelTimeProcess.ts', import.meta.url));
      }
      try {
        return await runTask<number[][] | null>(this.taskProcess, task, { signal });
      } catch (error) {
        // A process that timed out would give its late output to the next task.
        this.killProcess();
        throw error;
      }
    });
  }

  /** Waits for the queued tasks. */
  close(): Promise<void> {
    return this.queue(() => this.killProcess());
  }

  private killProcess(): void {
    this.taskProcess?.kill();
    this.taskProcess = null;
  }
}
