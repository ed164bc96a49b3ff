import {
  initializeApp,
  type FirebaseApp,
  type FirebaseOptions,
} from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFunctions, type Functions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../domain/core/region';

/** What the app and the back office both use. The app adds Firestore. */
export interface FirebaseConnection {
  app: FirebaseApp;
  auth: Auth;
  functions: Functions;
}

export function connectFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseConnection {
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
