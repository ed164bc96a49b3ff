import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getDataDirectory } from '../environment/dataDirectory';
import { getPortOffset, getPorts } from '../environment/processEnvironment';

export const PHOTO_BUCKET_NAME = 'demo-naru-photos';

export function getPhotoDirectory(): string {
  return path.join(getDataDirectory(), `photos-${getPortOffset()}`);
}

/** Stores a photo's file without an upload. */
export function writePhotoFile(
  photoRef: string,
  content: Buffer,
): Promise<void> {
  return writeFile(path.join(getPhotoDirectory(), `${photoRef}.jpg`), content);
}

/** Processes with different working directories share this file. */
export function getSigningKeyFile(): string {
  return path.join(tmpdir(), `naru-photo-key-${getPorts().control}.json`);
}
