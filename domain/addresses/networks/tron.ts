import { decodeBase58Check } from '../base58Check';
import { createFailure, type DecodeResult } from '../types';

const VERSION = 0x41;
const PAYLOAD_LENGTH = 21;

export function decodeTronAddress(text: string): DecodeResult {
  const decoded = decodeBase58Check(text);
  if (!decoded.isValid) {
    return decoded;
  }
  const { payload } = decoded;
  return payload.length === PAYLOAD_LENGTH && payload[0] === VERSION
    ? { isValid: true, address: text, accountBytes: payload.slice(1) }
    : createFailure('address_malformed');
}
