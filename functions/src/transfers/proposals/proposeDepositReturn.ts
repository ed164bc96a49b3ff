import { requireDocument } from '../../core/firestore';
import type { CallHandler } from '../../core/serverArea';
import { requireDestination } from '../addressValidation';
import { createProposal } from './createProposal';

export const proposeDepositReturn: CallHandler<'proposeDepositReturn'> = (
  request,
  context,
) =>
  createProposal(context, request, async scope => {
    const { deposit } = await requireDocument(
      scope,
      'unmatchedDeposits',
      request.depositId,
    );
    if (deposit.type === 'bank_deposit') {
      return { deposit, resolution: { type: 'return' } };
    }
    const asset = await requireDocument(scope, 'assets', deposit.symbol);
    const destination = requireDestination(asset, request);
    return { deposit, resolution: { type: 'return', destination } };
  });
