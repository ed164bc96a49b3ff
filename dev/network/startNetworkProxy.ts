import type { ClientPorts } from '../environment/ports';
import { getPorts } from '../environment/processEnvironment';
import { startHttpProxy, type NetworkMode } from './startHttpProxy';

/** Forwards a client's emulator traffic, so that its network can be cut. */
export async function startNetworkProxy(
  listenPorts: ClientPorts = { auth: 0, firestore: 0, functions: 0 },
) {
  let mode: NetworkMode = 'connected';
  const getMode = () => mode;
  // Only function replies are lost, so that prices stay live meanwhile.
  const getLosslessMode = () => (mode === 'cut' ? 'cut' : 'connected');
  const targetPorts = getPorts();
  const auth = await startHttpProxy(
    listenPorts.auth,
    targetPorts.auth,
    getLosslessMode,
  );
  const firestore = await startHttpProxy(
    listenPorts.firestore,
    targetPorts.firestore,
    getLosslessMode,
  );
  const functions = await startHttpProxy(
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
    stop: () => Promise.all(proxies.map(proxy => proxy.stop())),
  };
}
