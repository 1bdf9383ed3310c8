import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { ignoreError } from './asyncTasks';
import type { Dependencies } from './dependencies';
import { DEVICE_KEYS } from './storage/storageKeys';
import { readValue, serializeValue } from './storage/storedValue';
import type { ClockService } from './types';

const OFFSET_TOLERANCE_MS = 1000;

export interface CorrectedClock extends ClockService {
  loadOffset(): Promise<void>;
  /** `serverTime` was read during a request that has just ended and began at device time `sentAtMs`. */
  correctOffset(serverTime: string, sentAtMs: number): void;
  /** Sets the store's `now`. */
  publishTime(): void;
}

export function createCorrectedClock({ clock, storage }: Dependencies): CorrectedClock {
  let offsetMs = 0;
  const store = createStore(() => ({ now: getNow() }));

  function getNow(): Date {
    return new Date(clock.getTimeMs() + offsetMs);
  }

  function publishTime(): void {
    store.setState({ now: getNow() });
  }

  return {
    store,
    getNow,
    publishTime,
    async loadOffset() {
      offsetMs = (await readValue(storage, DEVICE_KEYS.clockOffset, z.number())) ?? offsetMs;
      publishTime();
    },
    correctOffset(serverTime, sentAtMs) {
      // A request only bounds the offset. Keeping a value within the bounds stops slow requests from adding error.
      const minOffsetMs = Date.parse(serverTime) - clock.getTimeMs();
      const maxOffsetMs = Date.parse(serverTime) - sentAtMs;
      const correctedOffsetMs = Math.min(Math.max(offsetMs, minOffsetMs), maxOffsetMs);
      if (Math.abs(correctedOffsetMs - offsetMs) < OFFSET_TOLERANCE_MS) return;
      offsetMs = correctedOffsetMs;
      storage.setItem(DEVICE_KEYS.clockOffset, serializeValue(offsetMs)).catch(ignoreError);
      publishTime();
    },
  };
}
