import { DEV_PROJECT_ID, getLoopbackUrl } from '../../dev/environment/ports';
import {
  getFunctionsEmulatorUrl,
  getPorts,
} from '../../dev/environment/processEnvironment';
import { createDevDependencies } from '../../dev/server/createDevDependencies';
import { installReferenceData } from '../../functions/src/setup/installReferenceData';
import { clearFirestore } from './clearFirestore';
import { TestExchange } from './TestExchange';

/**
 * Empties the project that the app and the Functions emulator use, and adds
 * the reference data. Tests that call this cannot run in parallel.
 */
export async function resetEmulatorExchange() {
  const dependencies = createDevDependencies();
  await clearFirestore(DEV_PROJECT_ID);
  await fetch(
    `${getLoopbackUrl(getPorts().auth)}/emulator/v1/projects/${DEV_PROJECT_ID}/accounts`,
    { method: 'DELETE' },
  );
  await installReferenceData(dependencies.firestore);
  return Object.assign(
    new TestExchange(dependencies, getFunctionsEmulatorUrl()),
    {
      stop: () => dependencies.firestore.terminate(),
    },
  );
}
