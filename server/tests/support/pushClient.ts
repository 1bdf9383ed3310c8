import { once } from 'node:events';
import type { PushMessage } from '@fillway/core';
import { WebSocket } from 'ws';

/** Opens the push socket and records what it receives, without subscribing. */
export async function openPushSocket({ url }: { url: string }) {
  const socket = new WebSocket(`${url}/push`);
  const messages: PushMessage[] = [];
  socket.on('message', (data) => messages.push(JSON.parse(data.toString())));
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');

  /** Resolves with all messages of `type` once there are at least `count`. */
  async function waitForMessages<Type extends PushMessage['type']>(type: Type, count = 1) {
    const listMatches = () =>
      messages.filter((message): message is Extract<PushMessage, { type: Type }> => message.type === type);
    while (listMatches().length < count) await once(socket, 'message');
    return listMatches();
  }

  async function waitForNotifications(count = 1) {
    return (await waitForMessages('notification', count)).map(({ notification }) => notification);
  }

  return { socket, messages, closeCode, waitForMessages, waitForNotifications };
}

/** Resolves once the server has confirmed the subscription. */
export async function connectPush(
  server: { url: string },
  sessionToken: string,
  afterId: number | null = null,
) {
  const push = await openPushSocket(server);
  push.socket.send(JSON.stringify({ type: 'subscribe', sessionToken, afterId }));
  await push.waitForMessages('subscribed');
  return push;
}
