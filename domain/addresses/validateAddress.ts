import type { Network } from '../reference/types';
import {
  decodeBitcoinAddress,
  decodeDogecoinAddress,
  decodeLitecoinAddress,
} from './networks/bitcoinFamily';
import { decodeCardanoAddress } from './networks/cardano';
import { decodeEthereumAddress } from './networks/ethereum';
import { decodeSolanaAddress } from './networks/solana';
import { decodeStellarAddress } from './networks/stellar';
import { decodeTronAddress } from './networks/tron';
import { decodeXrplAddress } from './networks/xrpl';
import { decodeZilliqaAddress } from './networks/zilliqa';
import { trimPastedText } from './trimPastedText';
import {
  createFailure,
  type AddressErrorCode,
  type CanonicalAddress,
  type DecodeResult,
  type ValidationResult,
} from './types';

/** The longest valid address, on Cardano, has 103 characters. */
const MAX_ADDRESS_LENGTH = 200;

const ADDRESS_DECODERS: Record<Network, (text: string) => DecodeResult> = {
  bank: () => createFailure('address_type_unsupported'),
  bitcoin: decodeBitcoinAddress,
  cardano: decodeCardanoAddress,
  dogecoin: decodeDogecoinAddress,
  ethereum: decodeEthereumAddress,
  litecoin: decodeLitecoinAddress,
  solana: decodeSolanaAddress,
  stellar: decodeStellarAddress,
  tron: decodeTronAddress,
  xrpl: decodeXrplAddress,
  zilliqa: decodeZilliqaAddress,
};

/** Solana has no checksum, so it would claim many mistyped addresses. */
function isValidOnChecksummedNetwork(text: string): boolean {
  return Object.values(ADDRESS_DECODERS).some(
    decode => decode !== decodeSolanaAddress && decode(text).isValid,
  );
}

/** Another network's address fails as a typing error would; name the cause. */
function refineErrorCode(
  code: AddressErrorCode,
  text: string,
): AddressErrorCode {
  const isGeneric =
    code === 'address_malformed' || code === 'address_checksum_mismatch';
  return isGeneric && isValidOnChecksummedNetwork(text)
    ? 'address_other_network'
    : code;
}

/** Accepts only a mainnet address of `network` that can receive a payment. */
export function validateAddress(
  network: Network,
  input: string,
): ValidationResult<CanonicalAddress> {
  const text = trimPastedText(input);
  if (text === '') {
    return createFailure('address_required');
  }
  if (text.length > MAX_ADDRESS_LENGTH) {
    return createFailure('address_malformed');
  }
  if (/\s/.test(text)) {
    return createFailure('address_has_whitespace');
  }
  const decoded = ADDRESS_DECODERS[network](text);
  if (!decoded.isValid) {
    return createFailure(refineErrorCode(decoded.code, text));
  }
  const { accountBytes, ...result } = decoded;
  return accountBytes.every(byte => byte === 0)
    ? createFailure('address_zero')
    : result;
}
