import type { Persistence } from 'firebase/auth';
import { createFirebaseServices } from '../../src/services/firebase/createFirebaseServices';
import type { BackendServices } from '../../src/services/types';
import { connectToEmulators } from './connectToEmulators';
import { LOOPBACK_HOST, type EmulatorAddress } from './ports';

export function createEmulatorServices(
  address: EmulatorAddress,
  persistence: Persistence,
  appName?: string,
): BackendServices {
  const { host = LOOPBACK_HOST, firestore: firestorePort } = address;
  return createFirebaseServices(
    connectToEmulators(address, persistence, appName),
    { host: `${host}:${firestorePort}`, ssl: false },
  );
}
