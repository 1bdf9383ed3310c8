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
  let lastDeviceTimeMs = clock.getTimeMs();
  const store = createStore(() => ({ now: getNow() }));

  function setOffset(newOffsetMs: number): void {
    offsetMs = newOffsetMs;
    storage.setItem(DEVICE_KEYS.clockOffset, serializeValue(offsetMs)).catch(ignoreError);
  }

  /** A device time that decreases means that the clock was set back, which the offset must compensate. */
  function readDeviceTimeMs(): number {
    const deviceTimeMs = clock.getTimeMs();
    if (deviceTimeMs < lastDeviceTimeMs) setOffset(offsetMs + lastDeviceTimeMs - deviceTimeMs);
    lastDeviceTimeMs = deviceTimeMs;
    return deviceTimeMs;
  }

  function getNow(): Date {
    const deviceTimeMs = readDeviceTimeMs();
    return new Date(deviceTimeMs + offsetMs);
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
      const minOffsetMs = Date.parse(serverTime) - readDeviceTimeMs();
      const maxOffsetMs = Date.parse(serverTime) - sentAtMs;
      const correctedOffsetMs = Math.min(Math.max(offsetMs, minOffsetMs), maxOffsetMs);
      if (Math.abs(correctedOffsetMs - offsetMs) < OFFSET_TOLERANCE_MS) return;
      setOffset(correctedOffsetMs);
      publishTime();
    },
  };
}
