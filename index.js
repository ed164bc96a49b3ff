import { connectFirebase } from './client/connectFirebase';
import { parseFirebaseOptions } from './client/parseFirebaseOptions';
import firebaseOptions from './firebase.client.json';
import { registerPhoneApp } from './src/registerPhoneApp';
import { createFirebaseServices } from './src/services/firebase/createFirebaseServices';

registerPhoneApp(persistence =>
  createFirebaseServices(
    connectFirebase(parseFirebaseOptions(firebaseOptions), persistence),
  ),
);
