import type { DepositProposal } from '../../../../domain/transfers/custodyTypes';
import {
  deriveDocumentId,
  hashRequest,
  readFirstResult,
} from '../../core/idempotency';
import type { CallContext } from '../../core/serverArea';
import {
  runTransaction,
  setDocument,
  type TransactionScope,
} from '../../core/transaction';
import { recordStaffAction } from '../../staff/auditLog';
import {
  describeProposalAction,
  requireUnsettledDeposit,
} from './proposalChecks';

/** Stores the terms that `readTerms` returns, once per idempotency key. */
export function createProposal(
  context: CallContext,
  request: { idempotencyKey: string; note: string },
  readTerms: (
    scope: TransactionScope,
  ) => Promise<Pick<DepositProposal, 'deposit' | 'resolution'>>,
): Promise<DepositProposal> {
  const { caller } = context;
  const id = deriveDocumentId(
    'proposal',
    caller.userId,
    request.idempotencyKey,
  );
  return runTransaction(context, async scope => {
    const firstResult = await readFirstResult(
      scope,
      'depositProposals',
      id,
      request,
    );
    if (firstResult) {
      return firstResult;
    }
    const terms = await readTerms(scope);
    const { depositId } = await requireUnsettledDeposit(scope, terms.deposit);
    const proposal: DepositProposal = {
      id,
      depositId,
      ...terms,
      note: request.note,
      state: 'pending',
      proposerId: caller.userId,
      proposerEmail: caller.user.email,
      createdAt: scope.now,
      requestHash: hashRequest(request),
    };
    setDocument(scope, 'depositProposals', proposal);
    recordStaffAction(
      scope,
      caller,
      describeProposalAction('Proposed', proposal),
    );
    return proposal;
  });
}
