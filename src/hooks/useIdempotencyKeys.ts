import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { useState } from 'react';

const KEY_BYTE_COUNT = 16;

function createIdempotencyKeys() {
  const keysByInput = new Map<string, string>();
  // A retry carries a new MFA code, and is still the same request.
  const serializeInput = (input: object) =>
    JSON.stringify({ ...input, mfaCode: undefined });
  return {
    /** Equal input gets the same key until `releaseKey` is called. */
    getKey(input: object): string {
      const key =
        keysByInput.get(serializeInput(input)) ??
        bytesToHex(randomBytes(KEY_BYTE_COUNT));
      keysByInput.set(serializeInput(input), key);
      return key;
    },
    /** Call after the server has answered, so that a repeat is a new request. */
    releaseKey(input: object): void {
      keysByInput.delete(serializeInput(input));
    },
  };
}

export function useIdempotencyKeys() {
  const [keys] = useState(createIdempotencyKeys);
  return keys;
}
