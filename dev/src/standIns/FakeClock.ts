import type { DeviceClock } from '../../../client/src/services/dependencies';

/** A clock that moves only in `advanceTime`. */
export class FakeClock implements DeviceClock {
  /** True scripts Android in the background, where time passes but no timer fires. */
  areTimersFrozen = false;
  private timeMs: number;
  private readonly timers = new Set<{ callback: () => void; dueAtMs: number }>();

  constructor(timeMs: number) {
    this.timeMs = timeMs;
  }

  getTimeMs(): number {
    return this.timeMs;
  }

  startTimer(callback: () => void, delayMs: number): () => void {
    const timer = { callback, dueAtMs: this.timeMs + delayMs };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  hasDueTimer(): boolean {
    return [...this.timers].some(({ dueAtMs }) => dueAtMs <= this.timeMs);
  }

  /** Scripts a user or a network that sets the clock. Running timers keep their remaining delay. */
  adjustTime(offsetMs: number): void {
    this.timeMs += offsetMs;
    for (const timer of this.timers) timer.dueAtMs += offsetMs;
  }

  /** Moves the time in one step, then fires each timer that has become due. */
  advanceTime(durationMs: number): void {
    this.timeMs += durationMs;
    if (this.areTimersFrozen) return;
    for (const timer of [...this.timers]) {
      if (timer.dueAtMs <= this.timeMs && this.timers.delete(timer)) timer.callback();
    }
  }
}
