import type { Storage } from 'firebase-admin/storage';
import { MAX_PHOTO_SIZE_BYTES } from '../../../domain/photos/limits';
import type { UploadTarget } from '../../../domain/photos/types';
import { MINUTE_MS } from '../../../domain/time/duration';

const PHOTO_CONTENT_TYPE = 'image/jpeg';
const UPLOAD_URL_LIFETIME_MS = 10 * MINUTE_MS;
const VIEW_URL_LIFETIME_MS = 5 * MINUTE_MS;

/** The signature covers these, so Cloud Storage enforces them. */
const UPLOAD_CONDITION_HEADERS = {
  'x-goog-content-length-range': `1,${MAX_PHOTO_SIZE_BYTES}`,
  // Generation 0 means "no object yet": a checked photo cannot be replaced.
  'x-goog-if-generation-match': '0',
};

export interface PhotoStorage {
  createUploadTarget(photoRef: string): Promise<UploadTarget>;
  /** The URL works for five minutes, for whoever holds it. */
  createViewUrl(photoRef: string): Promise<string>;
  /** Returns undefined if nothing was uploaded. */
  readSizeBytes(photoRef: string): Promise<number | undefined>;
  readLeadingBytes(photoRef: string, byteCount: number): Promise<Buffer>;
  /** Succeeds if nothing was uploaded. */
  deleteFile(photoRef: string): Promise<void>;
}

export function createPhotoStorage(
  bucket: ReturnType<Storage['bucket']>,
): PhotoStorage {
  const getFile = (photoRef: string) => bucket.file(`${photoRef}.jpg`);

  return {
    async createUploadTarget(photoRef) {
      const [url] = await getFile(photoRef).getSignedUrl({
        version: 'v4',
        action: 'write',
        expires: Date.now() + UPLOAD_URL_LIFETIME_MS,
        contentType: PHOTO_CONTENT_TYPE,
        extensionHeaders: UPLOAD_CONDITION_HEADERS,
      });
      return {
        url,
        headers: {
          'content-type': PHOTO_CONTENT_TYPE,
          ...UPLOAD_CONDITION_HEADERS,
        },
      };
    },

    async createViewUrl(photoRef) {
      const [url] = await getFile(photoRef).getSignedUrl({
        version: 'v4',
        action: 'read',
        expires: Date.now() + VIEW_URL_LIFETIME_MS,
      });
      return url;
    },

    async readSizeBytes(photoRef) {
      const file = getFile(photoRef);
      // `exists` also loads `file.metadata`.
      const [exists] = await file.exists();
      return exists ? Number(file.metadata.size) : undefined;
    },

    async readLeadingBytes(photoRef, byteCount) {
      const [bytes] = await getFile(photoRef).download({
        start: 0,
        end: byteCount - 1,
      });
      return bytes;
    },

    async deleteFile(photoRef) {
      await getFile(photoRef).delete({ ignoreNotFound: true });
    },
  };
}
