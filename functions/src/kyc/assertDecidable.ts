import { RefusalError } from '../../../domain/core/RefusalError';
import type {
  BankAccountChange,
  KycSubmission,
} from '../../../domain/kyc/types';
import type { SessionCaller } from '../core/authorizeCaller';
import { assertNotOwnAccount } from '../staff/assertNotOwnAccount';

export function assertDecidable(
  staff: SessionCaller,
  { userId, state }: KycSubmission | BankAccountChange,
): void {
  assertNotOwnAccount(staff, userId);
  if (state !== 'pending') {
    throw new RefusalError('already_decided');
  }
}
