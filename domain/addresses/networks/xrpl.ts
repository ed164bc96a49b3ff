import { base58xrp, hex } from '@scure/base';
import { decodeBase58Check, encodeBase58Check } from '../base58Check';
import { createFailure, type DecodeResult } from '../types';

const CLASSIC_VERSION = 0x00;
const CLASSIC_PAYLOAD_LENGTH = 21;

// XLS-5 layout: 2 prefix bytes, 20 account bytes, 1 flag byte, 8 tag bytes.
const X_PAYLOAD_LENGTH = 31;
const X_ACCOUNT_OFFSET = 2;
const X_FLAG_OFFSET = 22;
const X_TAG_OFFSET = 23;
const X_RESERVED_OFFSET = 27;
const X_MAINNET_PREFIX = '0544';
const X_TESTNET_PREFIX = '0493';

export function encodeClassicAddress(accountBytes: Uint8Array): string {
  return encodeBase58Check(
    Uint8Array.of(CLASSIC_VERSION, ...accountBytes),
    base58xrp,
  );
}

function decodeXAddress(payload: Uint8Array): DecodeResult {
  const prefix = hex.encode(payload.slice(0, X_ACCOUNT_OFFSET));
  if (prefix !== X_MAINNET_PREFIX) {
    return createFailure(
      prefix === X_TESTNET_PREFIX ? 'address_testnet' : 'address_malformed',
    );
  }
  const view = new DataView(payload.buffer, payload.byteOffset);
  const flag = view.getUint8(X_FLAG_OFFSET);
  const tag = view.getUint32(X_TAG_OFFSET, true);
  const hasTag = flag === 1;
  const isUntagged = flag === 0 && tag === 0;
  if (view.getUint32(X_RESERVED_OFFSET) !== 0 || !(hasTag || isUntagged)) {
    return createFailure('address_type_unsupported');
  }
  const accountBytes = payload.slice(X_ACCOUNT_OFFSET, X_FLAG_OFFSET);
  return {
    isValid: true,
    address: encodeClassicAddress(accountBytes),
    accountBytes,
    ...(hasTag && { includesMemo: true, memo: String(tag) }),
  };
}

/** The canonical form of an X-address is its classic address and tag. */
export function decodeXrplAddress(text: string): DecodeResult {
  const decoded = decodeBase58Check(text, base58xrp);
  if (!decoded.isValid) {
    return decoded;
  }
  const { payload } = decoded;
  if (payload.length === X_PAYLOAD_LENGTH) {
    return decodeXAddress(payload);
  }
  return payload.length === CLASSIC_PAYLOAD_LENGTH &&
    payload[0] === CLASSIC_VERSION
    ? { isValid: true, address: text, accountBytes: payload.slice(1) }
    : createFailure('address_malformed');
}
