import { browserSessionPersistence } from 'firebase/auth';
import { connectFirebase } from '../client/connectFirebase';
import { parseFirebaseOptions } from '../client/parseFirebaseOptions';
import options from '../firebase.client.json';
import { renderBackOffice } from './renderBackOffice';

// Session persistence: closing the tab discards the credentials.
renderBackOffice(
  connectFirebase(parseFirebaseOptions(options), browserSessionPersistence),
);
