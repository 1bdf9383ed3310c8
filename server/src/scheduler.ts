import type { AppContext } from './context';

export type Task = (context: AppContext) => unknown;

export interface PeriodicJob {
  name: string;
  intervalMs: number;
  /** A long job returns early when `signal` is aborted. */
  run(context: AppContext, signal: AbortSignal): unknown;
}

export interface ScheduledJob {
  /** Resolves when the current run, if any, has ended. */
  stop(): Promise<void>;
}

/** The first run starts after intervalMs. Runs never overlap, and a failed run is logged and does not end the job. */
export function scheduleJob(context: AppContext, job: PeriodicJob): ScheduledJob {
  const abortController = new AbortController();
  let currentRun: Promise<void> | undefined;

  async function runJob(): Promise<void> {
    try {
      await job.run(context, abortController.signal);
    } catch (error) {
      context.logger.error({ err: error, job: job.name }, 'Job failed');
    }
  }

  const timer = setInterval(() => {
    currentRun ??= runJob().finally(() => {
      currentRun = undefined;
    });
  }, job.intervalMs);

  return {
    async stop() {
      clearInterval(timer);
      abortController.abort();
      await currentRun;
    },
  };
}
