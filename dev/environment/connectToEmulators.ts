import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import {
  connectFirebase,
  type FirebaseConnection,
} from '../../client/connectFirebase';
import {
  DEV_API_KEY,
  DEV_PROJECT_ID,
  LOOPBACK_HOST,
  getLoopbackUrl,
  type ClientPorts,
} from './ports';

export function connectToEmulators(
  ports: ClientPorts,
  persistence: Persistence,
  appName?: string,
): FirebaseConnection {
  const options = { projectId: DEV_PROJECT_ID, apiKey: DEV_API_KEY };
  const connection = connectFirebase(options, persistence, appName);
  connectAuthEmulator(connection.auth, getLoopbackUrl(ports.auth), {
    disableWarnings: true,
  });
  connectFunctionsEmulator(
    connection.functions,
    LOOPBACK_HOST,
    ports.functions,
  );
  return connection;
}
