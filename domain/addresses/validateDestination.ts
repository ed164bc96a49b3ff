import type { Asset } from '../reference/types';
import { trimPastedText } from './trimPastedText';
import { createFailure, type ValidationResult } from './types';
import { validateAddress } from './validateAddress';
import { validateMemo } from './validateMemo';

export interface Destination {
  address: string;
  memo?: string;
}

interface DestinationInput extends Destination {
  /** The user's explicit statement that the recipient needs no memo. */
  hasNoMemo?: boolean;
}

/** Returns the canonical address and memo that a payout is sent to. */
export function validateDestination(
  { network, needsMemo }: Pick<Asset, 'network' | 'needsMemo'>,
  input: DestinationInput,
): ValidationResult<Destination> {
  const addressResult = validateAddress(network, input.address);
  if (!addressResult.isValid) {
    return addressResult;
  }
  const { address, includesMemo, memo: includedMemo } = addressResult;

  const memoText = trimPastedText(input.memo ?? '');
  if (memoText === '') {
    return needsMemo && !includesMemo && !input.hasNoMemo
      ? createFailure('memo_required')
      : { isValid: true, address, memo: includedMemo };
  }

  const memoResult = validateMemo(network, memoText);
  if (!memoResult.isValid) {
    return memoResult;
  }
  const isConflicting =
    input.hasNoMemo || (includesMemo && memoResult.memo !== includedMemo);
  return isConflicting
    ? createFailure('memo_conflict')
    : { isValid: true, address, memo: memoResult.memo };
}
