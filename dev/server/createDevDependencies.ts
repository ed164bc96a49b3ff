import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { createTransport } from 'nodemailer';
import type {
  ServerDependencies,
  ServerSettings,
} from '../../functions/src/core/dependencies';
import { configureFirestore } from '../../functions/src/core/firestore';
import { DEV_PROJECT_ID, LOOPBACK_HOST } from '../environment/ports';
import {
  assertEmulatorVariables,
  getPorts,
} from '../environment/processEnvironment';
import { createLocalPhotoStorage } from '../photos/createLocalPhotoStorage';
import { EmulatorFirestore } from './EmulatorFirestore';

export const DEV_SETTINGS: ServerSettings = {
  mfaEncryptionKey: Buffer.alloc(32, 'dev').toString('base64'),
  transferEventSecret: 'dev-transfer-event-secret-0123456789',
  mailFromAddress: 'no-reply@naru.example',
  supportMailAddress: 'support@naru.example',
  alertMailAddress: 'alerts@naru.example',
  minBatchIntervalMs: 0,
  maxBatchSize: 100,
};

/**
 * Connects to the emulators. Another `firestoreProjectId` gives an empty
 * database; Auth users are always those of `DEV_PROJECT_ID`.
 */
export function createDevDependencies(
  firestoreProjectId = DEV_PROJECT_ID,
): ServerDependencies {
  assertEmulatorVariables();
  const app = getApps()[0] ?? initializeApp({ projectId: DEV_PROJECT_ID });
  return {
    firestore: configureFirestore(
      new EmulatorFirestore({ projectId: firestoreProjectId }),
    ),
    auth: getAuth(app),
    clock: Date,
    logger: console,
    mailTransport: createTransport(
      `smtp://${LOOPBACK_HOST}:${getPorts().smtp}`,
    ),
    photoStorage: createLocalPhotoStorage(),
    settings: DEV_SETTINGS,
  };
}
