import type { UploadTarget } from '../../domain/photos/types';

export function uploadFile(
  { url, headers }: UploadTarget,
  body: Buffer<ArrayBuffer>,
): Promise<Response> {
  return fetch(url, { method: 'PUT', headers, body });
}
