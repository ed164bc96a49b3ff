import { MINUTE_MS } from '../../../domain/time/duration';
import type { FileUploadService, UploadResult } from './photoTypes';

const UPLOAD_TIMEOUT_MS = MINUTE_MS;

function toUploadResult(httpStatus: number): UploadResult {
  return httpStatus >= 200 && httpStatus < 300
    ? { status: 'uploaded' }
    : { status: 'rejected', httpStatus };
}

/** Uses XMLHttpRequest because `fetch` reports no upload progress. */
export const fileUploader: FileUploadService = {
  uploadFile: ({ fileUri, url, headers, onProgress }) =>
    new Promise(resolve => {
      const request = new XMLHttpRequest();
      request.open('PUT', url);
      request.timeout = UPLOAD_TIMEOUT_MS;
      for (const [name, value] of Object.entries(headers)) {
        request.setRequestHeader(name, value);
      }
      request.upload.onprogress = ({ loaded, total }) =>
        onProgress(loaded / total);
      request.onload = () => resolve(toUploadResult(request.status));
      request.onerror = () => resolve({ status: 'networkError' });
      request.ontimeout = () => resolve({ status: 'timedOut' });
      // React Native reads a `{ uri }` body from the file in native code.
      request.send({ uri: fileUri });
    }),
};
