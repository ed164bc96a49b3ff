import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { LOOPBACK_HOST, type ClientPorts } from '../environment/ports';
import { getPorts } from '../environment/processEnvironment';

/** In `requestsOnly`, the server gets each request and its reply is lost. */
export type NetworkMode = 'connected' | 'cut' | 'requestsOnly';

async function startTcpProxy(
  listenPort: number,
  targetPort: number,
  getMode: () => NetworkMode,
) {
  const clients = new Set<Socket>();
  const server = createServer({ noDelay: true }, client => {
    if (getMode() === 'cut') {
      client.destroy();
      return;
    }
    const target = connect({
      port: targetPort,
      host: LOOPBACK_HOST,
      noDelay: true,
    });
    clients.add(client);
    client.pipe(target);
    client.on('error', () => client.destroy());
    client.on('close', () => {
      clients.delete(client);
      target.destroy();
    });
    target.on('data', chunk =>
      getMode() === 'connected' ? client.write(chunk) : client.destroy(),
    );
    target.on('error', () => client.destroy());
    target.on('close', () => client.end());
  }).listen(listenPort, LOOPBACK_HOST);
  await once(server, 'listening');

  return {
    server,
    port: (server.address() as AddressInfo).port,
    closeConnections: () => clients.forEach(client => client.destroy()),
  };
}

/** Forwards a client's emulator traffic, so that its network can be cut. */
export async function startNetworkProxy(
  listenPorts: ClientPorts = { auth: 0, firestore: 0, functions: 0 },
) {
  let mode: NetworkMode = 'connected';
  const getMode = () => mode;
  // Only function replies are lost, so that prices stay live meanwhile.
  const getLosslessMode = () => (mode === 'cut' ? 'cut' : 'connected');
  const targetPorts = getPorts();
  const auth = await startTcpProxy(
    listenPorts.auth,
    targetPorts.auth,
    getLosslessMode,
  );
  const firestore = await startTcpProxy(
    listenPorts.firestore,
    targetPorts.firestore,
    getLosslessMode,
  );
  const functions = await startTcpProxy(
    listenPorts.functions,
    targetPorts.functions,
    getMode,
  );
  const proxies = [auth, firestore, functions];

  function setMode(nextMode: NetworkMode) {
    mode = nextMode;
    if (mode === 'cut') {
      proxies.forEach(proxy => proxy.closeConnections());
    }
  }

  return {
    ports: {
      auth: auth.port,
      firestore: firestore.port,
      functions: functions.port,
    },
    getMode,
    setMode,
    stop() {
      setMode('cut');
      proxies.forEach(proxy => proxy.server.close());
    },
  };
}
