import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { LOOPBACK_HOST, getLoopbackUrl } from './ports';

export function isPortOpen(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const socket = connect(port, LOOPBACK_HOST, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}

/** Port 0 takes any free port. */
export async function startHttpServer(listener: RequestListener, port = 0) {
  const server = createServer(listener).listen(port, LOOPBACK_HOST);
  // Closing an idle connection would race with a client that reuses it.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  return {
    port: address.port,
    url: getLoopbackUrl(address.port),
    closeConnections: () => server.closeAllConnections(),
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
