import { RefusalError } from '../../../domain/core/RefusalError';
import type { SessionCaller } from '../core/authorizeCaller';

export function assertNotOwnAccount(
  staff: SessionCaller,
  userId: string | undefined,
): void {
  if (staff.userId === userId) {
    throw new RefusalError('own_account');
  }
}
