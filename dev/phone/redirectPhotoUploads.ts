import type { CallFunction, ResponseOf } from '../../domain/contract';
import { LOOPBACK_HOST } from '../environment/ports';

/** The server issues upload URLs on loopback; this points them at `host`. */
export function redirectPhotoUploads(
  callFunction: CallFunction,
  host: string,
): CallFunction {
  return async (name, request) => {
    const response = await callFunction(name, request);
    if (name !== 'createPhotoUpload') {
      return response;
    }
    const { url } = response as ResponseOf<'createPhotoUpload'>;
    return { ...response, url: url.replace(LOOPBACK_HOST, host) };
  };
}
