import { findBank } from '../../../../domain/reference/banks';
import { KRW } from '../../../../domain/reference/types';
import { readDocument } from '../../core/firestore';
import type { CallHandler } from '../../core/serverArea';
import { runTransaction, setDocument } from '../../core/transaction';
import { readPoolLevels } from './addressPool';
import { recordSetupChange } from './recordSetupChange';

export const getDepositSetup: CallHandler<'getDepositSetup'> = async (
  _,
  context,
) => {
  const [pools, receiving] = await Promise.all([
    readPoolLevels(context),
    readDocument(context, 'receivingAccounts', KRW),
  ]);
  return { pools, receivingAccount: receiving?.account };
};

export const setReceivingAccount: CallHandler<'setReceivingAccount'> = (
  { bankCode, bankAccountNo: accountNumber, holderName },
  context,
) =>
  runTransaction(context, scope => {
    setDocument(scope, 'receivingAccounts', {
      id: KRW,
      account: { bankCode, accountNumber, holderName },
    });
    const accountText = `${findBank(bankCode)?.name} ${accountNumber}`;
    recordSetupChange(
      scope,
      context.caller,
      `Set the won receiving account to ${accountText}`,
      [accountText, holderName],
    );
    return {};
  });
