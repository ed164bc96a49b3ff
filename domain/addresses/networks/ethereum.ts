import { keccak_256 } from '@noble/hashes/sha3.js';
import { ascii, hex } from '@scure/base';
import { createFailure, type DecodeResult } from '../types';

/** ERC-55: the hash of the lower-case digits sets the case of each letter. */
export function encodeEthereumAddress(accountBytes: Uint8Array): string {
  const digits = hex.encode(accountBytes);
  const hashDigits = hex.encode(keccak_256(ascii.decode(digits)));
  const checksummedDigits = [...digits].map((digit, index) =>
    hashDigits.charAt(index) >= '8' ? digit.toUpperCase() : digit,
  );
  return `0x${checksummedDigits.join('')}`;
}

export function decodeEthereumAddress(text: string): DecodeResult {
  if (!/^0x[\da-f]{40}$/i.test(text)) {
    return createFailure('address_malformed');
  }
  const digits = text.slice(2);
  const accountBytes = hex.decode(digits);
  const address = encodeEthereumAddress(accountBytes);
  const hasChecksum = /[a-f]/.test(digits) && /[A-F]/.test(digits);
  return hasChecksum && digits !== address.slice(2)
    ? createFailure('address_checksum_mismatch')
    : { isValid: true, address, accountBytes };
}
