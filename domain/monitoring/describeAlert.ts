import { formatAssetAmount } from '../format/amounts';
import { NETWORK_NAMES } from '../reference/networkNames';
import { MIN_COLD_STORAGE_PCT } from '../transfers/custodyReport';
import type { AlertCondition, Mismatch } from './types';

/** English for staff. The e-mail and the back office show the same text. */
interface AlertDescription {
  title: string;
  details: string[];
  nextStep: string;
}

function describeMismatch({ userId, check, expected, actual }: Mismatch) {
  const descriptions = {
    available: `available is ${actual}, but the ledger sums to ${expected}`,
    locked: `locked is ${actual}, but the ledger sums to ${expected}`,
    open_locks: `locked is ${actual}, but open orders and withdrawals hold ${expected}`,
    entry_sum: `its ledger entries are unbalanced by ${actual}`,
  };
  return `Account ${userId}: ${descriptions[check]}.`;
}

export function describeAlert(condition: AlertCondition): AlertDescription {
  switch (condition.type) {
    case 'balance_mismatch':
      return {
        title: `${condition.symbol} balances do not reconcile`,
        details: condition.mismatches.map(describeMismatch),
        nextStep: `${condition.symbol} withdrawals were paused. Correct the cause, then resume them under Markets and assets.`,
      };
    case 'mfa_lockouts':
      return {
        title: 'Repeated MFA lockouts',
        details: [
          `Account ${condition.userId} was locked out ${condition.lockoutCount} times in 24 hours.`,
        ],
        nextStep: 'Someone may know the password. Contact the customer.',
      };
    case 'cold_storage_low':
      return {
        title: `Cold storage is below ${MIN_COLD_STORAGE_PCT}%`,
        details: [
          `Cold wallets hold ${condition.coldStoragePct}% of coins by value.`,
        ],
        nextStep:
          'Move coins to cold storage, then record the holdings under Custody.',
      };
    case 'address_pool_low':
      return {
        title: 'Deposit addresses are running low',
        details: condition.pools.map(
          pool =>
            `${NETWORK_NAMES[pool.network]}: ${pool.availableCount} left.`,
        ),
        nextStep: 'Import cold wallet addresses under Deposit addresses.',
      };
    case 'report_conflict':
      return {
        title: 'A transfer event contradicts our records',
        details: [`Transfer ${condition.recordId}`, condition.report],
        nextStep:
          'Nothing was changed. Check the transfer at the bank or on the chain.',
      };
    case 'return_failed':
      return {
        title: 'A deposit could not be returned',
        details: [
          `${formatAssetAmount(condition.amount, condition.symbol)}, payout ${condition.recordId}`,
        ],
        nextStep: 'Find the cause, then retry it under Unmatched deposits.',
      };
  }
}
