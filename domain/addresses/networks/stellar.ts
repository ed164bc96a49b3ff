import { base32nopad } from '@scure/base';
import { createFailure, type DecodeResult } from '../types';

const KEY_LENGTH = 32;
const CHECKSUM_LENGTH = 2;

// SEP-23. The second character holds the version byte's low bits, which must
// be zero. A muxed address has one unused trailing bit, which must be zero.
const ACCOUNT_PATTERN = /^G[A-D][A-Z2-7]{54}$/;
const MUXED_ACCOUNT_PATTERN = /^M[A-D][A-Z2-7]{66}[ACEGIKMOQSUWY246]$/;
const OTHER_STRKEY_PATTERN = /^[BCLPSTX][A-D][A-Z2-7]{54,}$/;

function calculateCrc16Xmodem(bytes: Uint8Array): number {
  let crc = 0;
  for (const byte of bytes) {
    crc ^= byte << 8;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = (crc & 0x8000 ? (crc << 1) ^ 0x1021 : crc << 1) & 0xffff;
    }
  }
  return crc;
}

/** `payload` is the version byte followed by the key. */
export function encodeStrKey(payload: Uint8Array): string {
  const crc = calculateCrc16Xmodem(payload);
  return base32nopad.encode(Uint8Array.of(...payload, crc & 0xff, crc >> 8));
}

export function decodeStellarAddress(text: string): DecodeResult {
  const isMuxed = MUXED_ACCOUNT_PATTERN.test(text);
  if (!isMuxed && !ACCOUNT_PATTERN.test(text)) {
    return createFailure(
      OTHER_STRKEY_PATTERN.test(text)
        ? 'address_type_unsupported'
        : 'address_malformed',
    );
  }
  const payload = base32nopad.decode(text).slice(0, -CHECKSUM_LENGTH);
  if (encodeStrKey(payload) !== text) {
    return createFailure('address_checksum_mismatch');
  }
  return {
    isValid: true,
    address: text,
    accountBytes: payload.slice(1, 1 + KEY_LENGTH),
    ...(isMuxed && { includesMemo: true }),
  };
}
