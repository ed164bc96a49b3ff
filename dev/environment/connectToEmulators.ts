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
  type EmulatorAddress,
} from './ports';

export function connectToEmulators(
  { host = LOOPBACK_HOST, ...ports }: EmulatorAddress,
  persistence: Persistence,
  appName?: string,
): FirebaseConnection {
  const options = { projectId: DEV_PROJECT_ID, apiKey: DEV_API_KEY };
  const connection = connectFirebase(options, persistence, appName);
  connectAuthEmulator(connection.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFunctionsEmulator(connection.functions, host, ports.functions);
  return connection;
}
