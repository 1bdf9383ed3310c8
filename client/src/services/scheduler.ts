import type { DeviceClock } from './dependencies';

interface Deadline {
  /** Replaces any earlier schedule. */
  schedule(delayMs: number): void;
  cancel(): void;
}

/**
 * Android stops timers in the background. Each deadline therefore has a timer and is also compared with the
 * clock in `runDueDeadlines`, which every socket, location, network and app state event calls.
 */
export interface Scheduler {
  createDeadline(callback: () => void): Deadline;
  runDueDeadlines(): void;
  /** The time since the scheduler was created. It never decreases, even when the device's clock is set back. */
  getElapsedMs(): number;
  /** Resolves in a later turn of the event loop, so that touches and rendering can run first. */
  yieldToEventLoop(): Promise<void>;
  /** Resolves when `promise` settles or after `timeoutMs`, whichever comes first. */
  waitAtMost(promise: Promise<unknown>, timeoutMs: number): Promise<void>;
  dispose(): void;
}

export function createScheduler(clock: DeviceClock): Scheduler {
  const entries = new Map<Deadline, { dueAtMs: number; runCallback(): void; cancelTimer(): void }>();
  let isDisposed = false;
  let elapsedMs = 0;
  let lastTimeMs = clock.getTimeMs();

  function getElapsedMs(): number {
    const timeMs = clock.getTimeMs();
    elapsedMs += Math.max(0, timeMs - lastTimeMs);
    lastTimeMs = timeMs;
    return elapsedMs;
  }

  function createDeadline(callback: () => void): Deadline {
    function runCallback(): void {
      deadline.cancel();
      callback();
    }
    const deadline: Deadline = {
      schedule(delayMs) {
        deadline.cancel();
        if (isDisposed) return;
        const cancelTimer = clock.startTimer(runCallback, Math.max(0, delayMs));
        entries.set(deadline, { dueAtMs: getElapsedMs() + delayMs, runCallback, cancelTimer });
      },
      cancel() {
        entries.get(deadline)?.cancelTimer();
        entries.delete(deadline);
      },
    };
    return deadline;
  }

  return {
    createDeadline,
    getElapsedMs,
    yieldToEventLoop: () => new Promise((resolve) => createDeadline(resolve).schedule(0)),
    runDueDeadlines() {
      for (const deadline of [...entries.keys()]) {
        // An earlier callback may have cancelled or rescheduled this deadline.
        const entry = entries.get(deadline);
        if (entry !== undefined && entry.dueAtMs <= getElapsedMs()) entry.runCallback();
      }
    },
    waitAtMost(promise, timeoutMs) {
      return new Promise((resolve) => {
        const timeout = createDeadline(resolve);
        timeout.schedule(timeoutMs);
        void Promise.allSettled([promise]).then(timeout.cancel).then(resolve);
      });
    },
    dispose() {
      isDisposed = true;
      for (const deadline of [...entries.keys()]) deadline.cancel();
    },
  };
}
