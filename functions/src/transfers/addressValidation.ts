import type { ValidationResult } from '../../../domain/addresses/types';
import { validateDestination } from '../../../domain/addresses/validateDestination';
import {
  RefusalError,
  type RefusalDetails,
} from '../../../domain/core/RefusalError';
import type { Asset } from '../../../domain/reference/types';
import type { CoinDestination } from '../../../domain/transfers/types';

/** Refuses with the code of a failed address or memo validation. */
export function requireValidResult<Fields>(
  result: ValidationResult<Fields>,
  details?: RefusalDetails,
): Fields {
  if (!result.isValid) {
    throw new RefusalError(result.code, details);
  }
  return result;
}

/** Returns the canonical address and memo. */
export function requireDestination(
  asset: Asset,
  input: Partial<CoinDestination> & { hasNoMemo?: boolean },
): CoinDestination {
  const { address, memo } = requireValidResult(
    validateDestination(asset, { ...input, address: input.address ?? '' }),
  );
  return { address, memo };
}
