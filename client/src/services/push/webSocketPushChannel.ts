import { SESSION_ENDED_CLOSE_CODE, type SubscribeMessage } from '@fillway/core';
import type { Dependencies, PushChannel, PushEvent } from '../dependencies';
import { createEmitter } from '../emitter';
import { DEVICE_KEYS } from '../storage/storageKeys';

/** The part of the WebSocket API that React Native, browsers and the `ws` package share. */
interface PushSocket {
  addEventListener(type: 'open' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data?: unknown }) => void): void;
  addEventListener(type: 'close', listener: (event: { code?: number }) => void): void;
  send(text: string): void;
  close(): void;
}

interface WebSocketPushOptions extends Pick<Dependencies, 'notifications' | 'storage' | 'createUuid'> {
  apiUrl: string;
  WebSocket: new (url: string) => PushSocket;
}

export function createWebSocketPushChannel(options: WebSocketPushOptions): PushChannel {
  const { apiUrl, notifications, storage } = options;
  const events = createEmitter<PushEvent>();
  let currentSocket: PushSocket | null = null;

  function disconnect(): void {
    const socket = currentSocket;
    currentSocket = null;
    socket?.close();
  }

  return {
    async register() {
      const token = (await storage.getItem(DEVICE_KEYS.pushToken)) ?? options.createUuid();
      await storage.setItem(DEVICE_KEYS.pushToken, token);
      return token;
    },
    permissionStatus: () => notifications.getPermissionStatus(),
    onMessage: events.subscribe,
    connect(subscription) {
      disconnect();
      const socket = new options.WebSocket(`${apiUrl.replace(/^http/, 'ws')}/push`);
      currentSocket = socket;

      function handleClose(code?: number): void {
        if (socket !== currentSocket) return;
        currentSocket = null;
        events.emit({ type: 'disconnected', isSessionEnded: code === SESSION_ENDED_CLOSE_CODE });
      }

      socket.addEventListener('open', () => {
        const message: SubscribeMessage = { type: 'subscribe', ...subscription };
        if (socket === currentSocket) socket.send(JSON.stringify(message));
        // React Native on Android ignores close() while the socket is still connecting.
        else socket.close();
      });
      socket.addEventListener('message', ({ data }) => {
        if (socket === currentSocket) events.emit(JSON.parse(String(data)));
      });
      socket.addEventListener('error', () => handleClose());
      socket.addEventListener('close', ({ code }) => handleClose(code));
    },
    disconnect,
  };
}
