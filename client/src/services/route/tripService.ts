import { computeDistanceMeters, type Position } from '@fillway/core';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { selectContainer, type ContainerState } from '../../stores/containerStore';
import type { FinishedStop, RouteStop } from '../../stores/routeStore';
import { ignoreError } from '../asyncTasks';
import type { Queue } from '../queue/queueService';
import { loadPersistedStore } from '../storage/persistedStore';
import type { GuidanceService, PositionState, ShiftService, Store, TripService, TripState } from '../types';
import type { UserContext } from '../userContext';
import { areColocated, ARRIVAL_NOTIFICATION_ID, buildArrivalNotification, listArrivedStops } from './arrival';
import type { RouteEditor } from './routeService';

/** Persisted, because Android may start a new runtime for each location event. */
const tripSchema = z.object({ notifiedStopIds: z.array(z.string()) });

export interface Trip extends TripService {
  findPendingStop(stopId: string): RouteStop | undefined;
  /** Opens navigation to the next stop of a started route, unless a stop beside `finishedStop` is pending. */
  leaveStop(finishedStop: RouteStop): Promise<void>;
}

interface TripInputs {
  route: RouteEditor;
  containerStore: Store<ContainerState>;
  positionStore: Store<PositionState>;
  queue: Queue;
  shift: ShiftService;
  guidance: GuidanceService;
}

function computePathMeters(points: Position[]): number {
  return points.slice(1).reduce((sum, point, index) => sum + computeDistanceMeters(points[index], point), 0);
}

export async function loadTrip(context: UserContext, inputs: TripInputs): Promise<Trip> {
  const { route, containerStore, positionStore, queue, shift, guidance } = inputs;
  const { notifications, appState, haptics } = context.dependencies;
  const notifiedStore = await loadPersistedStore(context, 'trip', tripSchema, { notifiedStopIds: [] });
  const store = createStore<TripState>(() => ({ arrivedStops: [], remainingMeters: null }));

  function listPendingStops(): RouteStop[] {
    return route.store.getState().route?.pendingStops ?? [];
  }

  function findPendingStop(stopId: string): RouteStop | undefined {
    return listPendingStops().find(({ id }) => id === stopId);
  }

  function isStarted(): boolean {
    return route.store.getState().route?.isStarted ?? false;
  }

  /** Only the next stop notifies, because the crew drives past later ones. */
  function notifyArrival(arrivedStops: RouteStop[]): void {
    const [nextStop] = listPendingStops();
    if (appState.isForeground() || !arrivedStops.includes(nextStop)) return;
    if (notifiedStore.getState().notifiedStopIds.includes(nextStop.id)) return;
    notifiedStore.setState({ notifiedStopIds: arrivedStops.map(({ id }) => id) });
    notifications.showNotification(buildArrivalNotification(context.i18n, arrivedStops)).catch(ignoreError);
  }

  function dismissArrival(): void {
    notifiedStore.setState({ notifiedStopIds: [] });
    notifications.dismissNotification(ARRIVAL_NOTIFICATION_ID).catch(ignoreError);
  }

  function updateTrip(): void {
    const { fix } = positionStore.getState();
    const stops = listPendingStops();
    const arrivedStops = fix !== null && isStarted() ? listArrivedStops(stops, fix) : [];
    store.setState((state) => ({
      arrivedStops: shallow<readonly RouteStop[]>(state.arrivedStops, arrivedStops)
        ? state.arrivedStops
        : arrivedStops,
      remainingMeters: fix && computePathMeters([fix, ...stops]),
    }));

    const { notifiedStopIds } = notifiedStore.getState();
    if (notifiedStopIds.length > 0 && !notifiedStopIds.some(findPendingStop)) dismissArrival();
    notifyArrival(arrivedStops);
  }

  async function guideToNextStop(): Promise<void> {
    // The system may end the app as soon as another one is in front.
    await context.storage.flushWrites();
    const nextStop = listPendingStops().at(0);
    if (nextStop !== undefined && !context.isDisposed()) await guidance.openGuidance(nextStop);
  }

  async function leaveStop(finishedStop: RouteStop): Promise<void> {
    const hasColocatedStop = listPendingStops().some((stop) => areColocated(stop, finishedStop));
    if (isStarted() && !hasColocatedStop) await guideToNextStop();
  }

  async function finishStop(stopId: string, outcome: FinishedStop['outcome']): Promise<void> {
    haptics.playFeedback('success');
    const stop = findPendingStop(stopId);
    if (stop === undefined) return;
    route.finishStop(stopId, outcome);
    await leaveStop(stop);
  }

  updateTrip();
  route.store.subscribe(updateTrip);
  positionStore.subscribe(updateTrip);

  return {
    store,
    findPendingStop,
    leaveStop,

    async startRoute() {
      route.markStarted();
      // Android refuses to start the location task once the navigation app is in front.
      await shift.startShift();
      await guideToNextStop();
    },

    async skipStop({ containerId, reason, note }) {
      // A new plan or a teammate's collection can remove the stop while the user is entering the reason.
      const label = (findPendingStop(containerId) ?? selectContainer(containerStore.getState(), containerId))
        ?.label;
      const id = context.dependencies.createUuid();
      const at = context.clock.getNow().toISOString();
      await queue.enqueueItem({ kind: 'skip', input: { id, containerId, at, reason, note } }, label ?? '');
      await finishStop(containerId, 'skipped');
    },

    finishDisposalVisit: (stopId) => finishStop(stopId, 'done'),
  };
}
