import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../domain/time/duration';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { getDocumentRef } from '../../functions/src/core/firestore';

/** Outlasts any jump of a test's fake clock. */
const SESSION_LIFETIME_MS = 3650 * DAY_MS;

/** Stores an MFA session without asking for a code. */
export async function openDevSession(
  { firestore, auth, clock }: ServerDependencies,
  userId: string,
) {
  const sessionId = randomUUID();
  await getDocumentRef(firestore, 'sessions', sessionId).set({
    id: sessionId,
    userId,
    deviceName: 'Test client',
    createdAt: clock.now(),
    expiresAt: clock.now() + SESSION_LIFETIME_MS,
  });
  const customToken = await auth.createCustomToken(userId, { sessionId });
  return { sessionId, customToken };
}
