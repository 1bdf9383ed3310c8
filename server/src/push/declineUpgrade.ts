import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';

/**
 * Serves `request` as plain HTTP/1.1. Java's HttpClient offers `Upgrade: h2c` on every request without TLS, and
 * Node 20 has no option to ignore an offer, so the connection is parsed again without that header.
 */
export function declineUpgrade(
  httpServer: Server,
  request: IncomingMessage,
  connection: Duplex,
  head: Buffer,
): void {
  const headerLines = Object.entries(request.headers)
    .filter(([name]) => name !== 'upgrade')
    .map(([name, value]) => `${name}: ${value}\r\n`);
  const requestText = `${request.method} ${request.url} HTTP/${request.httpVersion}\r\n${headerLines.join('')}\r\n`;
  connection.unshift(Buffer.concat([Buffer.from(requestText, 'latin1'), head]));
  httpServer.emit('connection', connection);
}
