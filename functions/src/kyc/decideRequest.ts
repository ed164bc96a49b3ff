import type { DocumentOf, ParsedRequestOf } from '../../../domain/contract';
import { RefusalError } from '../../../domain/core/RefusalError';
import { describeRejection } from '../../../domain/kyc/describeRejection';
import { requireDocument } from '../core/firestore';
import type { CallContext } from '../core/serverArea';
import {
  runTransaction,
  setDocument,
  type TransactionScope,
} from '../core/transaction';
import { addNotification } from '../notifications/addNotification';
import { assertNotOwnAccount } from '../staff/assertNotOwnAccount';
import { recordStaffAction } from '../staff/auditLog';

const REVIEW_QUEUES = {
  kycSubmissions: {
    notificationType: 'identity_result',
    auditSummaries: {
      approved: 'Approved an identity submission',
      rejected: 'Rejected an identity submission',
    },
  },
  bankAccountChanges: {
    notificationType: 'bank_account_result',
    auditSummaries: {
      approved: 'Approved a change of bank account',
      rejected: 'Rejected a change of bank account',
    },
  },
} as const;

type ReviewCollection = keyof typeof REVIEW_QUEUES;

interface Review<Name extends ReviewCollection> {
  collection: Name;
  requestId: string;
  decision: ParsedRequestOf<'decideKycSubmission'>['decision'];
}

/**
 * Stores the decision on a pending request, notifies the customer and logs it.
 * `updateCustomer` runs in the same transaction, before any other write.
 */
export function decideRequest<Name extends ReviewCollection>(
  context: CallContext,
  { collection, requestId, decision }: Review<Name>,
  updateCustomer: (
    scope: TransactionScope,
    request: DocumentOf<Name>,
  ) => Promise<void>,
): Promise<DocumentOf<Name>> {
  const { notificationType, auditSummaries } = REVIEW_QUEUES[collection];
  return runTransaction(context, async scope => {
    const request = await requireDocument(scope, collection, requestId);
    assertNotOwnAccount(context.caller, request.userId);
    if (request.state !== 'pending') {
      throw new RefusalError('already_decided');
    }
    await updateCustomer(scope, request);

    const decidedRequest = { ...request, ...decision, decidedAt: scope.now };
    setDocument(scope, collection, decidedRequest);
    addNotification(scope, request.userId, {
      type: notificationType,
      submissionId: requestId,
      state: decision.state,
    });
    recordStaffAction(scope, context.caller, {
      category: 'identity',
      summary: auditSummaries[decision.state],
      userId: request.userId,
      recordId: requestId,
      reason: describeRejection(decidedRequest),
    });
    return decidedRequest;
  });
}
