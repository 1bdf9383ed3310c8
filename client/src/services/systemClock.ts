import type { DeviceClock } from './dependencies';

export const systemClock: DeviceClock = {
  getTimeMs: () => Date.now(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
