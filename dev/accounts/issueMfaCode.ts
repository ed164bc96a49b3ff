import { setTimeout as delay } from 'node:timers/promises';
import { SECOND_MS } from '../../domain/time/duration';
import { decryptSecret } from '../../functions/src/auth/secretEncryption';
import { generateTotpCode } from '../../functions/src/auth/totp';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import {
  getDocumentRef,
  requireDocument,
} from '../../functions/src/core/firestore';
import { getRemainingStepMs } from './totpStep';

/** With the transit allowance, this gives a slow test 10 s to send the code. */
const MIN_REMAINING_STEP_MS = 5 * SECOND_MS;

/** Returns the code of `secret`, skipping a step that is about to end. */
export async function generateFreshCode(
  { clock }: Pick<ServerDependencies, 'clock'>,
  secret: string,
): Promise<string> {
  const now = clock.now();
  const remainingMs = getRemainingStepMs(now);
  const delayMs = remainingMs < MIN_REMAINING_STEP_MS ? remainingMs : 0;
  await delay(delayMs);
  return generateTotpCode(secret, now + delayMs);
}

/**
 * Returns a code that the server accepts now. It clears the record of the last
 * used step, so a test can act twice within 30 s.
 */
export async function issueMfaCode(
  dependencies: ServerDependencies,
  { userId }: { userId: string },
): Promise<string> {
  const { firestore, settings } = dependencies;
  const { encryptedSecret } = await requireDocument(
    dependencies,
    'mfaCredentials',
    userId,
  );
  await getDocumentRef(firestore, 'mfaCredentials', userId).update({
    lastUsedStep: 0,
  });
  return generateFreshCode(
    dependencies,
    decryptSecret(settings, userId, encryptedSecret),
  );
}
