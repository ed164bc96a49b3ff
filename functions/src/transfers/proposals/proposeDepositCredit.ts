import { RefusalError } from '../../../../domain/core/RefusalError';
import type { DepositReport } from '../../../../domain/transfers/depositReport';
import { requireDocument, type ReadScope } from '../../core/firestore';
import type { CallHandler } from '../../core/serverArea';
import { normalizeCoinDeposit } from '../deposits/depositRecords';
import { createProposal } from './createProposal';
import { requireCreditRecipient } from './proposalChecks';

async function normalizeDeposit(scope: ReadScope, report: DepositReport) {
  if (report.type === 'bank_deposit') {
    return report;
  }
  const asset = await requireDocument(scope, 'assets', report.symbol);
  const deposit = normalizeCoinDeposit(report, asset);
  if (deposit.amount === '0') {
    throw new RefusalError('amount_not_positive', { field: 'amount' });
  }
  return deposit;
}

/** Enters a deposit that no event reported, or assigns an unmatched one. */
export const proposeDepositCredit: CallHandler<'proposeDepositCredit'> = (
  request,
  context,
) =>
  createProposal(context, request, async scope => {
    const deposit = await normalizeDeposit(scope, request.deposit);
    const { id: userId, email: userEmail } = await requireCreditRecipient(
      scope,
      context.caller,
      deposit,
      request.userId,
    );
    return { deposit, resolution: { type: 'credit', userId, userEmail } };
  });
