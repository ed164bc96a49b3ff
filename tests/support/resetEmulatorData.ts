import { DEV_PROJECT_ID, getLoopbackUrl } from '../../dev/environment/ports';
import { getPorts } from '../../dev/environment/processEnvironment';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { installReferenceData } from '../../functions/src/setup/installReferenceData';
import { clearFirestore } from './clearFirestore';

/**
 * Empties the project that the app and the Functions emulator use, and adds
 * the reference data. Tests that call this cannot run in parallel.
 */
export async function resetEmulatorData(
  dependencies: ServerDependencies,
): Promise<void> {
  await clearFirestore(DEV_PROJECT_ID);
  await fetch(
    `${getLoopbackUrl(getPorts().auth)}/emulator/v1/projects/${DEV_PROJECT_ID}/accounts`,
    { method: 'DELETE' },
  );
  await installReferenceData(dependencies.firestore);
}
