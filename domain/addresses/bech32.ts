import type { Bech32 } from '@scure/base';
import { createFailure, type ValidationResult } from './types';

const BECH32_PATTERN = /^[a-z_]+1[02-9ac-hj-np-z]{6,}$/;

/** Returns the lower-case text before the separator, or '' if there is none. */
export function getBech32Prefix(text: string): string {
  return /^([a-z_]+)1/.exec(text.toLowerCase())?.[1] ?? '';
}

export function decodeBech32(
  text: string,
  variant: Bech32,
): ValidationResult<{ words: number[] }> {
  if (text !== text.toLowerCase() && text !== text.toUpperCase()) {
    return createFailure('address_mixed_case');
  }
  if (!BECH32_PATTERN.test(text.toLowerCase())) {
    return createFailure('address_malformed');
  }
  // Cardano addresses exceed the default limit of 90 characters.
  const decoded = variant.decodeUnsafe(text, false);
  return decoded
    ? { isValid: true, words: decoded.words }
    : createFailure('address_checksum_mismatch');
}
