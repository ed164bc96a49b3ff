import { isErrorCode, type StaffErrorCode } from '../../domain/contract';
import { RefusalError, toRefusalError } from '../../domain/core/RefusalError';
import { COMMUNITY_ERROR_MESSAGES } from '../pages/community/errorMessages';
import { TRANSFER_ERROR_MESSAGES } from '../pages/transfers/errorMessages';
import { COMMON_ERROR_MESSAGES } from './commonErrorMessages';
import type { ErrorMessages } from './types';

/** Only the sender of a transfer event can receive the excluded code. */
type RequiredErrorCode = Exclude<StaffErrorCode, 'signature_invalid'>;

const ERROR_MESSAGES: ErrorMessages = {
  ...COMMON_ERROR_MESSAGES,
  ...TRANSFER_ERROR_MESSAGES,
  ...COMMUNITY_ERROR_MESSAGES,
} satisfies Record<RequiredErrorCode, unknown>;

export function describeError(error: unknown): string {
  const { code, details } = toRefusalError(error);
  const message =
    ERROR_MESSAGES[code] ?? COMMON_ERROR_MESSAGES.unexpected_error;
  return typeof message === 'string' ? message : message(details);
}

/** A schema's message is an error code, or a default text of zod. */
export function describeSchemaMessage(message: string | undefined): string {
  const code = isErrorCode(message) ? message : 'invalid_request';
  return describeError(new RefusalError(code));
}
