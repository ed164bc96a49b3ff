import { createFailure, type ValidationResult } from '../addresses/types';
import { validateAddress } from '../addresses/validateAddress';
import type { Asset, Network } from '../reference/types';

export const MAX_IMPORTED_ADDRESSES = 2000;
const MIN_AVAILABLE_ADDRESSES = 20;

/** The assets of one network share a pool, and so a user's address. */
interface AddressPool {
  network: Network;
  symbols: string[];
  /** Users share an address, and a memo tells their deposits apart. */
  isShared: boolean;
}

export interface AddressPoolLevel extends AddressPool {
  availableCount: number;
}

export function listAddressPools(assets: readonly Asset[]): AddressPool[] {
  const networks = new Set(assets.map(asset => asset.network));
  networks.delete('bank');
  return [...networks].sort().map(network => {
    const networkAssets = assets.filter(asset => asset.network === network);
    return {
      network,
      symbols: networkAssets.map(asset => asset.symbol),
      isShared: networkAssets.some(asset => asset.needsMemo),
    };
  });
}

export function isAddressPoolLow(pool: AddressPoolLevel): boolean {
  return pool.availableCount < (pool.isShared ? 1 : MIN_AVAILABLE_ADDRESSES);
}

/** An address that includes a memo cannot take each user's own memo. */
export function validatePoolAddress(
  network: Network,
  text: string,
): ValidationResult<{ address: string }> {
  const result = validateAddress(network, text);
  return result.isValid && result.includesMemo
    ? createFailure('address_type_unsupported')
    : result;
}
