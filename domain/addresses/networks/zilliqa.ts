import { bech32 } from '@scure/base';
import { decodeBech32, getBech32Prefix } from '../bech32';
import { createFailure, type DecodeResult } from '../types';

const ACCOUNT_LENGTH = 20;

export function decodeZilliqaAddress(text: string): DecodeResult {
  // The hexadecimal form is indistinguishable from an Ethereum address.
  if (text.startsWith('0x')) {
    return createFailure('address_hex_zilliqa');
  }
  if (getBech32Prefix(text) !== 'zil') {
    return createFailure('address_malformed');
  }
  const decoded = decodeBech32(text, bech32);
  if (!decoded.isValid) {
    return decoded;
  }
  const accountBytes = bech32.fromWordsUnsafe(decoded.words);
  return accountBytes && accountBytes.length === ACCOUNT_LENGTH
    ? { isValid: true, address: text.toLowerCase(), accountBytes }
    : createFailure('address_malformed');
}
