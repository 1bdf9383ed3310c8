/** The rejection handler for work that a later event repeats, or whose loss costs no recorded data. */
export function ignoreError(): void {}

/**
 * Runs `task` without overlap. Calls during a run share one further run, so each caller awaits a run
 * that started after its call.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunWaiting = false;
  return () => {
    if (!isRunWaiting) {
      isRunWaiting = true;
      lastRun = lastRun.catch(ignoreError).then(() => {
        isRunWaiting = false;
        return task();
      });
    }
    return lastRun;
  };
}

/** A server outage fails all phones at once, so up to 100 % of jitter desynchronises their retries. */
export function computeBackoffMs(baseDelayMs: number, failureCount: number): number {
  return Math.round(baseDelayMs * 2 ** (failureCount - 1) * (1 + Math.random()));
}
