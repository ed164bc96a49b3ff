import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getStorage } from 'firebase-admin/storage';
import * as logger from 'firebase-functions/logger';
import { createSmtpTransport } from './config/createSmtpTransport';
import { SECRETS, readParameterValues } from './config/parameters';
import { parseServerConfig } from './config/parseServerConfig';
import type { ServerDependencies } from './core/dependencies';
import { configureFirestore } from './core/firestore';
import { createFunctions } from './createFunctions';
import { createPhotoStorage } from './photos/photoStorage';

const app = initializeApp();

// A Firestore trigger uses this instance to decode its event before the handler
// runs, and an instance that is in use refuses new settings.
const firestore = configureFirestore(getFirestore(app));

function createProductionDependencies(): ServerDependencies {
  const config = parseServerConfig(readParameterValues());
  return {
    firestore,
    auth: getAuth(app),
    clock: Date,
    logger,
    mailTransport: createSmtpTransport(config.smtpUrl),
    photoStorage: createPhotoStorage(
      getStorage(app).bucket(config.photoBucketName),
    ),
    settings: config.settings,
  };
}

// Only a deployed instance has FUNCTION_TARGET. If it throws at start, the
// rollout fails and the previous revision keeps serving.
if (process.env.FUNCTION_TARGET) {
  parseServerConfig(readParameterValues());
}

const { httpsFunctions, scheduledFunctions, triggeredFunctions } =
  createFunctions(createProductionDependencies, { secrets: SECRETS });

module.exports = {
  ...httpsFunctions,
  ...scheduledFunctions,
  ...triggeredFunctions,
};
