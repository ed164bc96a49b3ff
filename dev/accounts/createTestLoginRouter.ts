import { Router } from 'express';
import type { User } from '../../domain/auth/types';
import { decryptSecret } from '../../functions/src/auth/secretEncryption';
import { generateTotpCode } from '../../functions/src/auth/totp';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import {
  readDocument,
  readDocuments,
  readQuery,
} from '../../functions/src/core/firestore';
import { TEST_LOGINS, type PanelLogin } from './testLogins';
import { TOTP_STEP_MS } from './totpStep';

const MAX_SIGNED_UP_USER_COUNT = 5;

/** Returns the latest accounts made by signing up, then the test logins. */
async function readPanelUsers(dependencies: ServerDependencies) {
  const signedUpUsers = await readQuery(dependencies, {
    collection: 'users',
    orderBy: [['consentedAt', 'desc']],
    limit: MAX_SIGNED_UP_USER_COUNT,
  });
  const testUserIds = Object.values(TEST_LOGINS).map(({ id }) => id);
  const testUsers = await readDocuments(dependencies, 'users', testUserIds);
  return [...signedUpUsers, ...testUsers].filter(user => user !== undefined);
}

async function readCurrentCodes(
  dependencies: ServerDependencies,
  { id }: User,
) {
  const credential = await readDocument(dependencies, 'mfaCredentials', id);
  const now = dependencies.clock.now();
  const generateCode = (encryptedSecret: string | undefined) =>
    encryptedSecret &&
    generateTotpCode(
      decryptSecret(dependencies.settings, id, encryptedSecret),
      now,
    );
  return {
    code: generateCode(credential?.encryptedSecret),
    isCodeUsed: credential?.lastUsedStep === Math.floor(now / TOTP_STEP_MS),
    replacementCode: generateCode(credential?.replacement?.encryptedSecret),
  };
}

/** Stands in for each account's authenticator app. */
export function createTestLoginRouter(
  dependencies: ServerDependencies,
): Router {
  return Router().get('/', async (_, response) => {
    const users = await readPanelUsers(dependencies);
    const logins = users.map(async (user): Promise<PanelLogin> => ({
      email: user.email,
      description:
        Object.values(TEST_LOGINS).find(({ id }) => id === user.id)
          ?.description ?? 'Signed up in the app',
      ...(await readCurrentCodes(dependencies, user)),
    }));
    response.json(await Promise.all(logins));
  });
}
