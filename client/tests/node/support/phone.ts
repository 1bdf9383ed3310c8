import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { MINUTE_MS, offsetPosition, type Container, type Position, type User } from '@fillway/core';
import type { AxiosAdapter } from 'axios';
import { expect, onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';
import { createStandIns, type StandIns } from '../../../../dev/src/standIns/createStandIns';
import { FakeClock } from '../../../../dev/src/standIns/FakeClock';
import { SAMPLE_PHOTO_URI } from '../../../../dev/src/standIns/FakePhotoTools';
import { TEST_PASSWORD } from '../../../../server/tests/support/seed';
import type { TestServer } from '../../../../server/tests/support/testServer';
import { createServices } from '../../../src/services/createServices';
import type { Services } from '../../../src/services/types';
import { selectContainer } from '../../../src/stores/containerStore';
import { CITY_CENTER } from '../../support/serverOrganization';
import { createNodeTransport } from '../../support/serverTransport';

export function offsetFromCenter(northMeters: number, eastMeters = 0) {
  return offsetPosition(CITY_CENTER, northMeters, eastMeters);
}

export function waitUntil(predicate: () => unknown) {
  return vi.waitUntil(predicate, { timeout: 10_000, interval: 2 });
}

export function listLabels(entities: readonly { label: string }[] = []) {
  return entities.map(({ label }) => label);
}

export interface PhoneOptions {
  /** The collector by default; null stays signed out. */
  user?: User | null;
  platform?: 'ios' | 'android';
  position?: Position | null;
  /** By default, push is scripted through `device.fakePush`. */
  hasRealPush?: boolean;
  clockErrorMs?: number;
  /** Runs before the app starts. */
  prepareDevice?(device: StandIns): void;
}

/** The real services on stand-in hardware. Its clock, like the test server's, moves only in `advanceTime`. */
export class TestPhone {
  readonly server: TestServer;
  readonly clock: FakeClock;
  readonly device: StandIns;
  /** The requests that reached the server. */
  readonly requests: { route: string; params?: Record<string, unknown> }[] = [];
  app: Services;
  subscriptionCount = 0;
  private openRequestCount = 0;

  constructor(server: TestServer, options: PhoneOptions) {
    const { platform = 'android', position = CITY_CENTER, clockErrorMs = 0 } = options;
    const transport = createNodeTransport(server.url);
    const http = { ...transport, adapter: this.trackRequests(transport.adapter as AxiosAdapter) };
    const socketOptions = options.hasRealPush ? { WebSocket } : {};
    this.server = server;
    this.clock = new FakeClock(server.context.clock().getTime() + clockErrorMs);
    this.device = createStandIns({ platform, position, http, createUuid: randomUUID, ...socketOptions });
    this.device.clock = this.clock;
    this.device.push.onMessage(({ type }) => (this.subscriptionCount += Number(type === 'subscribed')));
    this.device.location.defineShiftTask((fix) => this.app.handleShiftFix(fix));
    options.prepareDevice?.(this.device);
    this.app = createServices(this.device);
  }

  private trackRequests(adapter: AxiosAdapter): AxiosAdapter {
    return (config) => {
      this.requests.push({ route: `${config.method?.toUpperCase()} ${config.url}`, params: config.params });
      this.openRequestCount += 1;
      return adapter(config).finally(() => (this.openRequestCount -= 1));
    };
  }

  /** Null while signed out. */
  get services() {
    return this.app.session.store.getState().userServices!;
  }

  get queueItems() {
    return this.services.queue.store.getState().items;
  }

  get dueLabels() {
    return listLabels(this.services.due.store.getState().dueContainers);
  }

  get stopLabels() {
    return listLabels(this.services.route.store.getState().route?.pendingStops);
  }

  get notificationTitles() {
    return this.device.notifications.shownNotifications.map(({ title }) => title);
  }

  findContainer({ id }: Container) {
    return selectContainer(this.services.containers.store.getState(), id);
  }

  listRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  /** Resolves when no request is open and every response has been processed. */
  async waitUntilIdle() {
    await setImmediate();
    while (this.openRequestCount > 0) await waitUntil(() => this.openRequestCount === 0);
  }

  async signIn({ email }: User) {
    expect(await this.app.session.signIn({ email, password: TEST_PASSWORD })).toBe('signed_in');
    await this.waitUntilIdle();
  }

  /** Ends the app without warning and starts it on the same storage. */
  async restartApp() {
    this.app.dispose();
    this.app = createServices(this.device);
    await this.waitUntilIdle();
  }

  async setNetwork(condition: Parameters<StandIns['network']['setCondition']>[0]) {
    this.device.network.setCondition(condition);
    await this.waitUntilIdle();
  }

  async setForeground(isForeground: boolean) {
    this.device.appState.setForeground(isForeground);
    await this.waitUntilIdle();
  }

  async advanceTime(durationMs: number) {
    this.server.advanceTime(durationMs);
    this.clock.advanceTime(durationMs);
    await this.waitUntilIdle();
  }

  /** Each step is as long as the longest retry delay. Its heartbeat prevents a reconnect, which also retries. */
  async runRetries(retryCount: number) {
    this.clock.areTimersFrozen = this.device.fakePush.isConnected;
    for (let index = 0; index < retryCount; index++) {
      await this.advanceTime(4 * MINUTE_MS);
      if (this.device.fakePush.isConnected) this.device.fakePush.emitEvent({ type: 'heartbeat' });
      await this.waitUntilIdle();
    }
    this.clock.areTimersFrozen = false;
  }

  async markCollected({ id }: Pick<Container, 'id'>) {
    const result = await this.services.collections.markCollected({
      containerId: id,
      fillAtPickup: 'full',
      note: null,
    });
    await this.waitUntilIdle();
    return result;
  }

  async collectLegOffline() {
    await this.setNetwork('offline');
    for (const stop of this.services.route.store.getState().route!.pendingStops)
      await this.markCollected(stop);
  }

  async submitReport({ id }: Container, photoCount = 0) {
    const { reportDrafts } = this.services;
    reportDrafts.updateDraft(id, { description: 'The lid is broken' });
    for (let index = 0; index < photoCount; index++) await reportDrafts.addPhoto(id, SAMPLE_PHOTO_URI);
    await reportDrafts.submitDraft(id, { isDistanceConfirmed: false });
    await this.waitUntilIdle();
  }
}

/** Resolves after sign-in and the first sync. The app ends with the test. */
export async function startPhone(server: TestServer, options: PhoneOptions = {}) {
  const phone = new TestPhone(server, options);
  onTestFinished(async () => {
    phone.app.dispose();
    await phone.waitUntilIdle();
  });
  if (options.user === null) return phone;
  await phone.signIn(options.user ?? server.collector);
  await waitUntil(() => phone.subscriptionCount > 0);
  await phone.waitUntilIdle();
  return phone;
}
