import type { addressesContract } from './contract';

export type AddressErrorCode = (typeof addressesContract.errorCodes)[number];

export interface ValidationFailure {
  isValid: false;
  code: AddressErrorCode;
}

export type ValidationResult<Fields> =
  ({ isValid: true } & Fields) | ValidationFailure;

export function createFailure(code: AddressErrorCode): ValidationFailure {
  return { isValid: false, code };
}

export interface CanonicalAddress {
  /** The one spelling of the destination: compare and store only this. */
  address: string;
  /** The address selects the recipient's account, so it needs no other memo. */
  includesMemo?: boolean;
  /** The destination tag of an XRP X-address. */
  memo?: string;
}

/** `accountBytes` is the public key or hash that the address encodes. */
export type DecodeResult = ValidationResult<
  CanonicalAddress & { accountBytes: Uint8Array }
>;
