import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import functionsPackage from '../../functions/package.json';
import { LOOPBACK_HOST } from '../environment/ports';
import { getPortOffset, getPorts } from '../environment/processEnvironment';

function createFirebaseConfig() {
  const ports = getPorts();
  const listenOn = (port: number) => ({ host: LOOPBACK_HOST, port });
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      auth: listenOn(ports.auth),
      firestore: {
        ...listenOn(ports.firestore),
        websocketPort: ports.firestoreWebSocket,
      },
      functions: listenOn(ports.functions),
      eventarc: listenOn(ports.eventarc),
      tasks: listenOn(ports.tasks),
      hub: listenOn(ports.hub),
      logging: listenOn(ports.logging),
      ui: { enabled: false },
      // Each server test has a Firestore project of its own.
      singleProjectMode: false,
    },
  };
}

/** Writes a Firebase project whose functions are the dev entry's bundle. */
export async function prepareEmulatorDirectory() {
  const directory = path.resolve('build', 'emulators', String(getPortOffset()));
  const writeJson = (file: string, value: object) =>
    writeFile(path.join(directory, file), JSON.stringify(value, null, 2));

  await mkdir(path.join(directory, 'functions'), { recursive: true });
  await copyFile('firestore.rules', path.join(directory, 'firestore.rules'));
  await writeJson('firebase.json', createFirebaseConfig());
  await writeJson('functions/package.json', functionsPackage);
  return {
    directory,
    bundleFile: path.join(directory, 'functions', functionsPackage.main),
  };
}
