import { once } from 'node:events';
import { connect, createServer, type Server } from 'node:net';
import { pipeline } from 'node:stream';
import { LOOPBACK_HOST } from '../environment/ports';

interface ForwardingRule {
  listenHost: string;
  listenPort: number;
  /** The only client that may connect: the dev servers have no access control. */
  clientAddress: string;
  /** On loopback. */
  targetPort: number;
}

export async function startPortForwarder({
  listenHost,
  listenPort,
  clientAddress,
  targetPort,
}: ForwardingRule): Promise<Server> {
  const server = createServer(client => {
    if (client.remoteAddress !== clientAddress) {
      client.destroy();
      return;
    }
    const target = connect(targetPort, LOOPBACK_HOST);
    pipeline(client, target, client, () => client.destroy());
  }).listen(listenPort, listenHost);
  await once(server, 'listening');
  return server;
}
