import { SECOND_MS } from '@fillway/core';

const MIN_INTERVAL_MS = 5 * SECOND_MS;
const STAGGER_MS = 19;

type Listener = () => void;

/**
 * Calls each listener after a change, at most once in MIN_INTERVAL_MS. The calls are staggered, because every
 * phone answers with a sync request. They are also asynchronous, so they follow the commit of the change.
 */
export class ChangeThrottle {
  private changeCount = 0;
  private readonly idleListeners = new Set<Listener>();
  private readonly timers = new Map<Listener, NodeJS.Timeout>();

  addListener(listener: Listener): void {
    this.timers.delete(listener);
    this.idleListeners.add(listener);
  }

  removeListener(listener: Listener): void {
    clearTimeout(this.timers.get(listener));
    this.timers.delete(listener);
    this.idleListeners.delete(listener);
  }

  signalChange(): void {
    this.changeCount += 1;
    [...this.idleListeners].forEach((listener, index) => {
      const delayMs = (index * STAGGER_MS) % MIN_INTERVAL_MS;
      this.timers.set(
        listener,
        setTimeout(() => this.callListener(listener), delayMs),
      );
    });
    this.idleListeners.clear();
  }

  private callListener(listener: Listener): void {
    const reportedChangeCount = this.changeCount;
    const endInterval = (): void => {
      if (this.changeCount === reportedChangeCount) this.addListener(listener);
      else this.callListener(listener);
    };
    this.timers.set(listener, setTimeout(endInterval, MIN_INTERVAL_MS));
    listener();
  }
}
