import type { Server } from 'node:http';
import {
  SECOND_MS,
  SESSION_ENDED_CLOSE_CODE,
  subscribeMessageSchema,
  type SubscribeMessage,
} from '@fillway/core';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import type { AppContext } from '../context';
import { findSession } from '../services/sessionService';
import { declineUpgrade } from './declineUpgrade';

const SUBSCRIBE_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_MESSAGE_BYTES = 4096;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

function parseSubscribeMessage(data: RawData): SubscribeMessage | null {
  try {
    return subscribeMessageSchema.parse(JSON.parse(data.toString()));
  } catch {
    return null;
  }
}

function rejectSocket(socket: WebSocket): void {
  socket.close(POLICY_VIOLATION_CLOSE_CODE, 'Expected a subscribe message');
}

function handleFirstMessage(context: AppContext, socket: WebSocket, data: RawData): void {
  const message = parseSubscribeMessage(data);
  if (message === null) return rejectSocket(socket);
  const session = findSession(context, message.sessionToken);
  if (session === undefined)
    return socket.close(SESSION_ENDED_CLOSE_CODE, 'sessionToken is invalid or has expired');
  context.pushHub.subscribeSocket(socket, session, message.afterId ?? null);
}

/** Serves /push. The token is in the first message and not in the URL, which proxies log. */
export function attachPushServer(context: AppContext, httpServer: Server): WebSocketServer {
  const pushServer = new WebSocketServer({ noServer: true, path: '/push', maxPayload: MAX_MESSAGE_BYTES });
  httpServer.on('upgrade', (request, connection, head) => {
    if (request.headers.upgrade?.toLowerCase() !== 'websocket')
      return declineUpgrade(httpServer, request, connection, head);
    pushServer.handleUpgrade(request, connection, head, (socket) => {
      const subscribeTimer = setTimeout(() => rejectSocket(socket), SUBSCRIBE_TIMEOUT_MS);
      socket.on('error', (error) => context.logger.debug({ err: error }, 'Push socket failed'));
      socket.once('close', () => clearTimeout(subscribeTimer));
      socket.once('message', (data) => {
        clearTimeout(subscribeTimer);
        handleFirstMessage(context, socket, data);
      });
    });
  });
  return pushServer;
}
