import { sha256 } from '@noble/hashes/sha2.js';
import { base58, createBase58check, type BytesCoder } from '@scure/base';
import { createFailure, type ValidationResult } from './types';

/** Bitcoin's and the XRP Ledger's alphabets order the same 58 characters. */
export const BASE58_PATTERN = /^[1-9A-HJ-NP-Za-km-z]+$/;

/** A version byte, a 20-byte hash and a checksum need this many characters. */
const MIN_ADDRESS_LENGTH = 25;

const base58check = createBase58check(sha256);

export function encodeBase58Check(
  payload: Uint8Array,
  alphabet: BytesCoder = base58,
): string {
  return alphabet.encode(base58.decode(base58check.encode(payload)));
}

export function decodeBase58Check(
  text: string,
  alphabet: BytesCoder = base58,
): ValidationResult<{ payload: Uint8Array }> {
  if (text.length < MIN_ADDRESS_LENGTH || !BASE58_PATTERN.test(text)) {
    return createFailure('address_malformed');
  }
  const bitcoinAlphabetText = base58.encode(alphabet.decode(text));
  try {
    return { isValid: true, payload: base58check.decode(bitcoinAlphabetText) };
  } catch {
    return createFailure('address_checksum_mismatch');
  }
}
