import { computeElapsedMs, HOUR_MS } from '@fillway/core';
import { z } from 'zod';
import { ignoreError } from './asyncTasks';
import { isLocationAvailable, type PositionTracker } from './positionService';
import { loadPersistedStore } from './storage/persistedStore';
import type { ShiftService } from './types';
import type { UserContext } from './userContext';

const SHIFT_DURATION_MS = 12 * HOUR_MS;

const shiftSchema = z.object({ endsAt: z.iso.datetime().nullable() });

export async function loadShiftService(
  context: UserContext,
  position: PositionTracker,
): Promise<ShiftService> {
  const { clock, i18n, dependencies } = context;
  const store = await loadPersistedStore(context, 'shift', shiftSchema, { endsAt: null });
  const endDeadline = context.scheduler.createDeadline(endShift);
  let hasStartedTask = false;

  function scheduleEnd(): void {
    const { endsAt } = store.getState();
    if (endsAt === null) endDeadline.cancel();
    else endDeadline.schedule(-computeElapsedMs(endsAt, clock.getNow()));
  }

  async function startTask(): Promise<void> {
    await dependencies.location.startShiftTask({
      title: i18n.t('notifications.shift.title'),
      body: i18n.t('notifications.shift.body'),
    });
    hasStartedTask = true;
  }

  async function endShift(): Promise<void> {
    store.setState({ endsAt: null });
    // A task that fails to stop is stopped by its next event, which finds the shift ended.
    await dependencies.location.stopShiftTask().catch(ignoreError);
  }

  scheduleEnd();
  store.subscribe(scheduleEnd);
  context.onDispose(clock.store.subscribe(scheduleEnd));
  position.store.subscribe(({ access }, previousState) => {
    if (access === null || access === previousState.access || store.getState().endsAt === null) return;
    if (access.permissionStatus !== 'granted') void endShift();
    // On Android a task that ran while location services were off reports nothing until it is restarted.
    else if (!access.isEnabled) hasStartedTask = false;
    else if (!hasStartedTask && dependencies.appState.isForeground()) startTask().catch(ignoreError);
  });

  return {
    store,
    endShift,
    async startShift() {
      if (store.getState().endsAt !== null) return 'started';
      try {
        await position.requestAccess();
        if (!isLocationAvailable(position.store.getState().access)) return 'location_unavailable';
        await startTask();
      } catch {
        return 'failed';
      }
      store.setState({ endsAt: new Date(clock.getNow().getTime() + SHIFT_DURATION_MS).toISOString() });
      return 'started';
    },
  };
}
