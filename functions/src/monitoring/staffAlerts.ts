import { RefusalError } from '../../../domain/core/RefusalError';
import { LAST_RUN_ID } from '../../../domain/monitoring/contract';
import { describeAlert } from '../../../domain/monitoring/describeAlert';
import {
  queryAlerts,
  queryWithdrawalPauses,
} from '../../../domain/monitoring/queries';
import type { Alert } from '../../../domain/monitoring/types';
import { readDocument, readQuery, requireDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { runTransaction, setDocument } from '../core/transaction';
import { assertNotOwnAccount } from '../staff/assertNotOwnAccount';
import { recordStaffAction } from '../staff/auditLog';
import { readStaffPage } from '../staff/staffPage';

export const listAlerts: CallHandler<'listAlerts'> = (
  { state, cursor },
  context,
) => readStaffPage(context, queryAlerts(state), cursor);

export const getMonitoringStatus: CallHandler<'getMonitoringStatus'> = async (
  _,
  context,
) => {
  const [lastRun, pauses] = await Promise.all([
    readDocument(context, 'reconciliationRuns', LAST_RUN_ID),
    readQuery(context, queryWithdrawalPauses()),
  ]);
  return { lastRun, pausedSymbols: pauses.map(pause => pause.id) };
};

/** Resolving a mismatch does not resume withdrawals: that is its own action. */
export const resolveAlert: CallHandler<'resolveAlert'> = (
  { alertId, reason },
  context,
) =>
  runTransaction(context, async scope => {
    const alert = await requireDocument(scope, 'alerts', alertId);
    const { condition } = alert;
    const userId = 'userId' in condition ? condition.userId : undefined;
    assertNotOwnAccount(context.caller, userId);
    if (alert.state !== 'open') {
      throw new RefusalError('already_decided');
    }
    const resolved: Alert = {
      ...alert,
      state: 'resolved',
      resolvedAt: scope.now,
      resolution: { staffEmail: context.caller.user.email, reason },
    };
    setDocument(scope, 'alerts', resolved);
    recordStaffAction(scope, context.caller, {
      category: 'monitoring',
      summary: `Resolved an alert: ${describeAlert(condition).title}`,
      userId,
      recordId: alertId,
      reason,
    });
    return resolved;
  });
