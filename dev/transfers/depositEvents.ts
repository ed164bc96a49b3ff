import { randomBytes } from 'node:crypto';
import { base58 } from '@scure/base';
import type { DecimalString } from '../../domain/money/decimal';
import type { Network } from '../../domain/reference/types';
import type { BankDeposit } from '../../domain/transfers/depositReport';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { requireDocument } from '../../functions/src/core/firestore';
import { runTransaction } from '../../functions/src/core/transaction';
import { ensureUserRoute } from '../../functions/src/transfers/deposits/depositRoutes';

export const UNVERIFIED_BANK_ACCOUNT = {
  bankCode: '004',
  accountNumber: '000000000000',
};

/** Returns a random id in the format of `network`. */
export function generateTransactionId(network: Network): string {
  const hexHash = randomBytes(32).toString('hex');
  switch (network) {
    case 'bank':
      return `SIM-${hexHash.slice(0, 16).toUpperCase()}`;
    case 'ethereum':
      return `0x${hexHash}`;
    case 'solana':
      return base58.encode(randomBytes(64));
    case 'xrpl':
      return hexHash.toUpperCase();
    default:
      return hexHash;
  }
}

/** A new won deposit from the user's verified account, if there is one. */
export function createBankDepositEvent(
  { bankAccount = UNVERIFIED_BANK_ACCOUNT },
  amount: DecimalString,
): BankDeposit {
  return {
    type: 'bank_deposit',
    bankTransactionId: generateTransactionId('bank'),
    amount,
    sender: bankAccount,
  };
}

/** Returns the asset and what the user's Deposit screen shows for it. */
export async function readDepositRoute(
  dependencies: ServerDependencies,
  userId: string,
  symbol: string,
) {
  const asset = await requireDocument(dependencies, 'assets', symbol);
  const { address, memo } = await runTransaction(dependencies, scope =>
    ensureUserRoute(scope, userId, asset),
  );
  return { asset, address, memo };
}

/** A new, fully confirmed deposit to the user's address from the pool. */
export async function createCoinDepositEvent(
  dependencies: ServerDependencies,
  { userId }: { userId: string },
  symbol: string,
  amount: DecimalString,
) {
  const { asset, address, memo } = await readDepositRoute(
    dependencies,
    userId,
    symbol,
  );
  return {
    type: 'coin_deposit',
    symbol,
    txHash: generateTransactionId(asset.network),
    outputIndex: 0,
    amount,
    address,
    memo,
    confirmations: asset.requiredConfirmations,
  } as const;
}
