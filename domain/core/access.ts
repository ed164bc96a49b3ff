import type { User } from '../auth/types';
import type { CallableAccess } from './contractTypes';

/** Returns why a user with a live session lacks `access`, if they do. */
export function findAccessRefusal(user: User, access: CallableAccess) {
  if (access === 'password' || access === 'session') {
    return undefined;
  }
  if (access === 'staff' && user.role !== 'staff') {
    return 'staff_role_required';
  }
  if (user.frozenAt !== undefined) {
    return 'account_frozen';
  }
  if (user.deletionRequestedAt !== undefined) {
    return 'account_closing';
  }
  if (access === 'verified' && user.kycState !== 'approved') {
    return 'kyc_required';
  }
  return undefined;
}
