import { bech32 } from '@scure/base';
import { decodeBech32, getBech32Prefix } from '../bech32';
import { createFailure, type DecodeResult } from '../types';

const MAINNET_ID = 1;
const CREDENTIAL_LENGTH = 28;
const BYRON_PATTERN = /^(Ae2|DdzFF)/;

/** By CIP-19 header type: base addresses are 0 to 3, enterprise 6 and 7. */
const CREDENTIAL_COUNTS: Record<number, number> = {
  0: 2,
  1: 2,
  2: 2,
  3: 2,
  6: 1,
  7: 1,
};

function decodeShelleyAddress(text: string): DecodeResult {
  const decoded = decodeBech32(text, bech32);
  if (!decoded.isValid) {
    return decoded;
  }
  const [header, ...credentials] = bech32.fromWordsUnsafe(decoded.words) || [];
  if (header === undefined || (header & 0x0f) !== MAINNET_ID) {
    return createFailure('address_malformed');
  }
  const credentialCount = CREDENTIAL_COUNTS[header >> 4];
  if (credentialCount === undefined) {
    return createFailure('address_type_unsupported');
  }
  if (credentials.length !== credentialCount * CREDENTIAL_LENGTH) {
    return createFailure('address_malformed');
  }
  return {
    isValid: true,
    address: text.toLowerCase(),
    accountBytes: Uint8Array.from(credentials.slice(0, CREDENTIAL_LENGTH)),
  };
}

export function decodeCardanoAddress(text: string): DecodeResult {
  const prefix = getBech32Prefix(text);
  if (prefix === 'addr') {
    return decodeShelleyAddress(text);
  }
  if (prefix === 'addr_test' || prefix === 'stake_test') {
    return createFailure('address_testnet');
  }
  return createFailure(
    prefix === 'stake' || BYRON_PATTERN.test(text)
      ? 'address_type_unsupported'
      : 'address_malformed',
  );
}
