import { getLoopbackUrl } from '../../dev/environment/ports';
import { getPorts } from '../../dev/environment/processEnvironment';
import { waitUntil } from '../../dev/environment/waitUntil';

/** The emulator releases an abandoned transaction's locks after a minute. */
const CLEAR_TIMEOUT_MS = 90_000;

export async function clearFirestore(projectId: string): Promise<void> {
  const origin = getLoopbackUrl(getPorts().firestore);
  const url = `${origin}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  // The emulator refuses while a transaction of the previous test holds a lock.
  await waitUntil(
    `${projectId} is cleared`,
    async () => {
      const response = await fetch(url, { method: 'DELETE' });
      return response.ok;
    },
    CLEAR_TIMEOUT_MS,
  );
}
