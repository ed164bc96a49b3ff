import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { Network } from '../reference/types';
import { trimPastedText } from './trimPastedText';
import { createFailure, type ValidationResult } from './types';

const MAX_DESTINATION_TAG = 2 ** 32 - 1;
const MAX_STELLAR_MEMO_BYTES = 28;

type MemoResult = ValidationResult<{ memo: string }>;

function validateDestinationTag(text: string): MemoResult {
  // NFKC turns the full-width digits of a Korean keyboard into ASCII.
  const digits = text.normalize('NFKC');
  return /^\d+$/.test(digits) && Number(digits) <= MAX_DESTINATION_TAG
    ? { isValid: true, memo: String(Number(digits)) }
    : createFailure('tag_invalid');
}

function validateStellarMemo(text: string): MemoResult {
  const bytes = utf8ToBytes(text);
  if (bytes.length > MAX_STELLAR_MEMO_BYTES) {
    return createFailure('memo_too_long');
  }
  const hasControlCharacter = bytes.some(byte => byte < 0x20);
  return hasControlCharacter
    ? createFailure('memo_malformed')
    : { isValid: true, memo: text };
}

/** Validates an XRP destination tag or a Stellar memo, and canonicalises it. */
export function validateMemo(network: Network, input: string): MemoResult {
  const text = trimPastedText(input);
  if (text === '') {
    return createFailure('memo_required');
  }
  switch (network) {
    case 'xrpl':
      return validateDestinationTag(text);
    case 'stellar':
      return validateStellarMemo(text);
    default:
      return createFailure('memo_unsupported');
  }
}
