import { once } from 'node:events';
import { createServer as createHttpServer, type Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { SECOND_MS } from '@fillway/core';
import type { Express, RequestHandler } from 'express';
import { createApp } from './app';
import type { AppContext, AppDependencies } from './context';
import { createContext } from './createContext';
import { PERIODIC_JOBS, SHUTDOWN_TASKS, STARTUP_TASKS } from './jobs';
import { attachPushServer } from './push/pushServer';
import { scheduleJob, type ScheduledJob } from './scheduler';

// Longer than the 60 s for which common reverse proxies reuse an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;
const SHUTDOWN_TIMEOUT_MS = 60 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 50;

interface ServerOptions extends AppDependencies {
  middleware?: RequestHandler[];
}

interface FillwayServer {
  context: AppContext;
  app: Express;
  /** Starts the jobs, listens on the configured port and returns the base URL. */
  listen(): Promise<string>;
  /** Finishes open requests and running jobs. The caller closes the database afterwards. */
  close(): Promise<void>;
}

function trackSockets(httpServer: Server): Set<Socket> {
  const sockets = new Set<Socket>();
  httpServer.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  return sockets;
}

function closeIdleSockets(httpServer: Server, sockets: Set<Socket>): void {
  httpServer.closeIdleConnections();
  // Browsers connect ahead of need, and Node does not count a connection as idle before its first request.
  for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
}

async function drainConnections(httpServer: Server, sockets: Set<Socket>): Promise<void> {
  // close() ends only the connections that are idle at the time of the call.
  const idleTimer = setInterval(() => closeIdleSockets(httpServer, sockets), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

export function createServer({ middleware, ...dependencies }: ServerOptions): FillwayServer {
  const context = createContext(dependencies);
  const app = createApp(context, middleware);
  const httpServer = createHttpServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  const sockets = trackSockets(httpServer);
  const pushServer = attachPushServer(context, httpServer);
  let scheduledJobs: ScheduledJob[] = [];

  async function listen(): Promise<string> {
    const { port, host } = context.config;
    for (const runTask of STARTUP_TASKS) await runTask(context);
    await once(httpServer.listen(port, host), 'listening');
    scheduledJobs = PERIODIC_JOBS.map((job) => scheduleJob(context, job));
    return `http://${host ?? 'localhost'}:${(httpServer.address() as AddressInfo).port}`;
  }

  async function close(): Promise<void> {
    // Phones resume from their cursor, so a socket needs no closing handshake.
    pushServer.close();
    for (const socket of pushServer.clients) socket.terminate();
    await Promise.all([drainConnections(httpServer, sockets), ...scheduledJobs.map((job) => job.stop())]);
    for (const runTask of SHUTDOWN_TASKS) await runTask(context);
  }

  return { context, app, listen, close };
}
