import { sha512 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base58, bech32 } from '@scure/base';
import { encodeBase58Check } from '../../domain/addresses/base58Check';
import { encodeEthereumAddress } from '../../domain/addresses/networks/ethereum';
import { encodeStrKey } from '../../domain/addresses/networks/stellar';
import { encodeClassicAddress } from '../../domain/addresses/networks/xrpl';
import type { Network } from '../../domain/reference/types';

function prependVersion(version: number, bytes: Uint8Array): Uint8Array {
  return Uint8Array.of(version, ...bytes);
}

/**
 * Returns a valid, canonical mainnet address that depends only on its
 * arguments. Nobody holds its private key: never send funds to it.
 */
export function generateAddress(
  network: Network,
  seed: string | number,
): string {
  const bytes = sha512(utf8ToBytes(`${network}:${seed}`));
  const hash = bytes.subarray(0, 20);
  const key = bytes.subarray(0, 32);
  switch (network) {
    case 'bitcoin':
      return bech32.encode('bc', [0, ...bech32.toWords(hash)]);
    case 'cardano':
      return bech32.encode(
        'addr',
        bech32.toWords(prependVersion(0x01, bytes.subarray(0, 56))),
        false,
      );
    case 'dogecoin':
      return encodeBase58Check(prependVersion(0x1e, hash));
    case 'ethereum':
      return encodeEthereumAddress(hash);
    case 'litecoin':
      return bech32.encode('ltc', [0, ...bech32.toWords(hash)]);
    case 'solana':
      return base58.encode(key);
    case 'stellar':
      return encodeStrKey(prependVersion(0x30, key));
    case 'tron':
      return encodeBase58Check(prependVersion(0x41, hash));
    case 'xrpl':
      return encodeClassicAddress(hash);
    case 'zilliqa':
      return bech32.encode('zil', bech32.toWords(hash));
    case 'bank':
      throw new Error(`network must be a blockchain: network=${network}`);
  }
}
