import type { Persistence } from 'firebase/auth';
import { createFirebaseServices } from '../../src/services/firebase/createFirebaseServices';
import type { BackendServices } from '../../src/services/types';
import { connectToEmulators } from './connectToEmulators';
import { LOOPBACK_HOST, type ClientPorts } from './ports';

export function createEmulatorServices(
  ports: ClientPorts,
  persistence: Persistence,
  appName?: string,
): BackendServices {
  return createFirebaseServices(
    connectToEmulators(ports, persistence, appName),
    {
      host: `${LOOPBACK_HOST}:${ports.firestore}`,
      ssl: false,
    },
  );
}
