import type { SessionCaller } from '../../core/authorizeCaller';
import type { TransactionScope } from '../../core/transaction';
import { enqueueMail } from '../../mail/enqueueMail';
import { recordStaffAction } from '../../staff/auditLog';

/** A change of where deposits go is also mailed, so that others verify it. */
export function recordSetupChange(
  scope: TransactionScope,
  staff: SessionCaller,
  summary: string,
  details: string[],
): void {
  recordStaffAction(scope, staff, { category: 'transfers', summary });
  enqueueMail(scope, {
    to: scope.settings.alertMailAddress,
    subject: '[Naru] Deposit destinations changed',
    text: [
      `${staff.user.email}: ${summary}.`,
      'Check that the exchange controls what is listed below.',
      '',
      ...details,
    ].join('\n'),
  });
}
