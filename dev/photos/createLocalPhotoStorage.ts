import type { PhotoStorage } from '../../functions/src/photos/photoStorage';

export function createLocalPhotoStorage(): PhotoStorage {
  return { bucketName: 'demo-naru-photos' };
}
