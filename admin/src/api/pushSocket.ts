import {
  HEARTBEAT_INTERVAL_MS,
  SECOND_MS,
  SESSION_ENDED_CLOSE_CODE,
  type PushMessage,
  type SubscribeMessage,
} from '@fillway/core';
import { endSession } from './session';

const RECONNECT_DELAY_MS = 3 * SECOND_MS;
const HEARTBEAT_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS;

interface PushHandlers {
  onMessage: (message: PushMessage) => void;
  onDisconnect: () => void;
}

/** Keeps a push socket open until the returned function is called. */
export function subscribeToPush(sessionToken: string, { onMessage, onDisconnect }: PushHandlers): () => void {
  let socket: WebSocket;
  let timerId: number | undefined;

  function restartTimer(callback: () => void, delayMs: number): void {
    window.clearTimeout(timerId);
    timerId = window.setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    window.clearTimeout(timerId);
    socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    onDisconnect();
    restartTimer(openSocket, RECONNECT_DELAY_MS);
  }

  function openSocket(): void {
    const subscription: SubscribeMessage = { type: 'subscribe', sessionToken };
    socket = new WebSocket(`${location.origin.replace(/^http/, 'ws')}/push`);
    restartTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
    socket.onopen = () => socket.send(JSON.stringify(subscription));
    socket.onmessage = ({ data }) => {
      restartTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
      onMessage(JSON.parse(data));
    };
    socket.onclose = ({ code }) => (code === SESSION_ENDED_CLOSE_CODE ? endSession() : scheduleReconnect());
  }

  openSocket();
  return closeSocket;
}
