import { Storage } from '@google-cloud/storage';
import {
  createPhotoStorage,
  type PhotoStorage,
} from '../../functions/src/photos/photoStorage';
import { DEV_PROJECT_ID, getLoopbackUrl } from '../environment/ports';
import { getPorts } from '../environment/processEnvironment';
import { PHOTO_BUCKET_NAME, getSigningKeyFile } from './photoFiles';

/** The production code and the Cloud Storage SDK, against the photo router. */
export function createLocalPhotoStorage(): PhotoStorage {
  const storage = new Storage({
    projectId: DEV_PROJECT_ID,
    apiEndpoint: getLoopbackUrl(getPorts().control),
    keyFilename: getSigningKeyFile(),
  });
  return createPhotoStorage(storage.bucket(PHOTO_BUCKET_NAME));
}
