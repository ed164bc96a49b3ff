import { getAlertId } from '../../../domain/monitoring/alertId';
import { describeAlert } from '../../../domain/monitoring/describeAlert';
import type { AlertCondition } from '../../../domain/monitoring/types';
import type { EpochMs } from '../../../domain/time/duration';
import { readDocument } from '../core/firestore';
import { setDocument, type TransactionScope } from '../core/transaction';
import { enqueueMail } from '../mail/enqueueMail';

/**
 * Opens and mails the condition's alert, or updates it if it is open. What
 * occurred before staff resolved the alert does not reopen it. Reads, then
 * writes.
 */
export async function raiseAlert(
  scope: TransactionScope,
  condition: AlertCondition,
  occurredAt: EpochMs = scope.now,
): Promise<void> {
  const id = getAlertId(condition);
  const stored = await readDocument(scope, 'alerts', id);
  if (stored?.state === 'open') {
    setDocument(scope, 'alerts', { ...stored, condition });
    return;
  }
  if (occurredAt < (stored?.resolvedAt ?? 0)) {
    return;
  }
  setDocument(scope, 'alerts', {
    id,
    condition,
    state: 'open',
    raisedAt: scope.now,
  });
  const { title, details, nextStep } = describeAlert(condition);
  enqueueMail(scope, {
    to: scope.settings.alertMailAddress,
    subject: `[Naru alert] ${title}`,
    text: [...details, '', nextStep].join('\n'),
  });
}

/** Resolves a level's alert after it recovers, so a relapse is mailed again. */
export async function clearAlert(
  scope: TransactionScope,
  id: 'cold_storage_low' | 'address_pool_low',
): Promise<void> {
  const alert = await readDocument(scope, 'alerts', id);
  if (alert?.state === 'open') {
    setDocument(scope, 'alerts', {
      ...alert,
      state: 'resolved',
      resolvedAt: scope.now,
    });
  }
}
