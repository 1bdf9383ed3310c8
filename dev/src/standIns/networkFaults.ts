import axios, { type AxiosAdapter } from 'axios';
import type { HttpTransport } from '../../../client/src/api/httpClient';
import type { PushChannel, PushEvent } from '../../../client/src/services/dependencies';
import { createEmitter } from '../../../client/src/services/emitter';
import type { FakeNetwork } from './FakeNetwork';

/** Subjects the requests of `transport` to the condition of `network`. */
export function injectHttpFaults(transport: HttpTransport, network: FakeNetwork): HttpTransport {
  const sendRequest = axios.getAdapter(transport.adapter);
  const adapter: AxiosAdapter = async (config) => {
    const condition = network.getCondition();
    if (condition === 'captive_portal') {
      const headers = { 'content-type': 'text/html' };
      return { status: 200, statusText: 'OK', headers, data: '<h1>Sign in to Wi-Fi</h1>', config };
    }
    if (condition === 'online' || condition === 'response_loss') {
      const response = await sendRequest(config);
      if (condition === 'online' && network.getCondition() === 'online') return response;
    }
    throw new Error('Network Error');
  };
  return { ...transport, adapter };
}

/** Drops and refuses the connections of `channel` unless `network` is online. */
export function injectPushFaults(channel: PushChannel, network: FakeNetwork): PushChannel {
  const events = createEmitter<PushEvent>();
  let isOpen = false;

  function disconnect(): void {
    isOpen = false;
    channel.disconnect();
  }

  function dropConnection(): void {
    disconnect();
    events.emit({ type: 'disconnected', isSessionEnded: false });
  }

  channel.onMessage((event) => {
    if (event.type === 'disconnected') isOpen = false;
    events.emit(event);
  });
  network.onConditionChange((condition) => {
    if (isOpen && condition !== 'online') dropConnection();
  });

  return {
    register: () => channel.register(),
    permissionStatus: () => channel.permissionStatus(),
    onMessage: events.subscribe,
    connect(subscription) {
      isOpen = true;
      if (network.getCondition() === 'online') channel.connect(subscription);
      else dropConnection();
    },
    disconnect,
  };
}
