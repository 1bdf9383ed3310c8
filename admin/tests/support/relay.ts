import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP relay on loopback, which gives the servers of successive tests one origin. */
export async function startRelay() {
  let targetPort: number;
  const server = createServer((socket) => {
    pipeline(socket, connect(targetPort, '127.0.0.1').setNoDelay(), socket.setNoDelay(), () =>
      socket.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setTarget(url: string) {
      targetPort = Number(new URL(url).port);
    },
    close: () => once(server.close(), 'close'),
  };
}
