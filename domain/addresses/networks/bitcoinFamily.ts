import { bech32, bech32m } from '@scure/base';
import { decodeBase58Check } from '../base58Check';
import { decodeBech32, getBech32Prefix } from '../bech32';
import { createFailure, type DecodeResult } from '../types';

interface ChainParameters {
  /** Base58Check version bytes: P2PKH, then P2SH. */
  versions: number[];
  testnetVersions: number[];
  segwitPrefix?: string;
  testnetSegwitPrefixes: string[];
}

const BITCOIN: ChainParameters = {
  versions: [0x00, 0x05],
  testnetVersions: [0x6f, 0xc4],
  segwitPrefix: 'bc',
  testnetSegwitPrefixes: ['tb', 'bcrt'],
};

const LITECOIN: ChainParameters = {
  versions: [0x30, 0x32],
  testnetVersions: [0x6f, 0xc4, 0x3a],
  segwitPrefix: 'ltc',
  testnetSegwitPrefixes: ['tltc', 'rltc'],
};

const DOGECOIN: ChainParameters = {
  versions: [0x1e, 0x16],
  testnetVersions: [0x71, 0xc4, 0x6f],
  testnetSegwitPrefixes: [],
};

const HASH_LENGTH = 20;

/** By witness version. Anyone can spend an output of an undefined version. */
const WITNESS_PROGRAM_LENGTHS = [[20, 32], [32]];

function decodeSegwitAddress(text: string, prefix: string): DecodeResult {
  const address = text.toLowerCase();
  // BIP-350: version 0, written `q`, uses Bech32; later versions use Bech32m.
  const variant = address.startsWith(`${prefix}1q`) ? bech32 : bech32m;
  const decoded = decodeBech32(text, variant);
  if (!decoded.isValid) {
    return decoded;
  }
  const [version, ...programWords] = decoded.words;
  const program = variant.fromWordsUnsafe(programWords);
  if (version === undefined || !program) {
    return createFailure('address_malformed');
  }
  return WITNESS_PROGRAM_LENGTHS[version]?.includes(program.length)
    ? { isValid: true, address, accountBytes: program }
    : createFailure('address_type_unsupported');
}

function decodeLegacyAddress(
  text: string,
  chain: ChainParameters,
): DecodeResult {
  const decoded = decodeBase58Check(text);
  if (!decoded.isValid) {
    return decoded;
  }
  const version = decoded.payload[0];
  const accountBytes = decoded.payload.slice(1);
  if (version === undefined || accountBytes.length !== HASH_LENGTH) {
    return createFailure('address_malformed');
  }
  if (chain.testnetVersions.includes(version)) {
    return createFailure('address_testnet');
  }
  return chain.versions.includes(version)
    ? { isValid: true, address: text, accountBytes }
    : createFailure('address_other_network');
}

function decodeAddress(text: string, chain: ChainParameters): DecodeResult {
  const prefix = getBech32Prefix(text);
  if (chain.testnetSegwitPrefixes.includes(prefix)) {
    return createFailure('address_testnet');
  }
  // A valid Base58 Litecoin address can start with `LTC1`, so try it first.
  const legacyResult = decodeLegacyAddress(text, chain);
  return !legacyResult.isValid && prefix === chain.segwitPrefix
    ? decodeSegwitAddress(text, prefix)
    : legacyResult;
}

export function decodeBitcoinAddress(text: string): DecodeResult {
  return decodeAddress(text, BITCOIN);
}

export function decodeLitecoinAddress(text: string): DecodeResult {
  // Litecoin once shared Bitcoin's P2SH version, so the chain is ambiguous.
  return text.startsWith('3') && decodeBitcoinAddress(text).isValid
    ? createFailure('address_legacy_litecoin')
    : decodeAddress(text, LITECOIN);
}

export function decodeDogecoinAddress(text: string): DecodeResult {
  return decodeAddress(text, DOGECOIN);
}
