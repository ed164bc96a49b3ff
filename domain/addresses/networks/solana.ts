import { base58 } from '@scure/base';
import { BASE58_PATTERN } from '../base58Check';
import { createFailure, type DecodeResult } from '../types';

const KEY_LENGTH = 32;

/** A Solana address has no checksum: only its length can be verified. */
export function decodeSolanaAddress(text: string): DecodeResult {
  if (!BASE58_PATTERN.test(text)) {
    return createFailure('address_malformed');
  }
  const accountBytes = base58.decode(text);
  return accountBytes.length === KEY_LENGTH
    ? { isValid: true, address: text, accountBytes }
    : createFailure('address_malformed');
}
