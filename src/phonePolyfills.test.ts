import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { connectFirebase } from '../client/connectFirebase';

it("keeps the functions region where React Native's own URL would lose it", async () => {
  globalThis.URL = jest.requireActual('react-native/Libraries/Blob/URL').URL;
  jest.requireActual('./phonePolyfills');

  const { app, functions } = connectFirebase(
    { projectId: 'demo-naru', apiKey: 'demo-api-key' },
    inMemoryPersistence,
  );
  await deleteApp(app);

  expect(functions.region).toBe('asia-northeast3');
});
