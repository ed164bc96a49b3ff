import {
  initializeFirestore,
  type FirestoreSettings,
} from 'firebase/firestore';
import { createAuthService } from '../../../client/authService';
import type { FirebaseConnection } from '../../../client/connectFirebase';
import { createCallFunction } from '../../../client/createCallFunction';
import type { BackendServices } from '../types';
import { createDatabaseService } from './createDatabaseService';

export function createFirebaseServices(
  { app, auth, functions }: FirebaseConnection,
  firestoreAddress: Pick<FirestoreSettings, 'host' | 'ssl'> = {},
): BackendServices {
  const firestore = initializeFirestore(app, {
    ...firestoreAddress,
    // Some mobile networks block the streaming transport.
    experimentalForceLongPolling: true,
  });
  return {
    auth: createAuthService(auth),
    database: createDatabaseService(firestore),
    callFunction: createCallFunction(functions),
  };
}
