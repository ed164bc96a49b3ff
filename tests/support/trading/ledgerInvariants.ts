import {
  getBalanceId,
  isExchangeAccount,
} from '../../../domain/ledger/accounts';
import { Decimal } from '../../../domain/money/decimal';
import { getLockedSymbol } from '../../../domain/trading/order/orderAmounts';
import { isTransferPending } from '../../../domain/transfers/transferState';
import { compareSums, type KeyedAmount } from './compareSums';
import type { TradingRecords } from './tradingRecords';

export function checkLedgerReplay({ balances, ledgerEntries }: TradingRecords) {
  return compareSums(
    'A balance differs from a replay of the ledger',
    balances.flatMap(({ id, available, locked }): KeyedAmount[] => [
      [`${id}.available`, available],
      [`${id}.locked`, locked],
    ]),
    ledgerEntries
      .flatMap(entry => entry.postings)
      .flatMap((posting): KeyedAmount[] => [
        [`${getBalanceId(posting)}.available`, posting.availableChange],
        [`${getBalanceId(posting)}.locked`, posting.lockedChange],
      ]),
  );
}

/** The custody account is negative, so each asset sums to zero. */
export function checkConservation({ balances }: TradingRecords) {
  return compareSums(
    'An asset is not conserved',
    balances.map(({ symbol, available, locked }) => [
      symbol,
      Decimal.add(available, locked),
    ]),
    [],
  );
}

export function checkUserAmounts({ balances }: TradingRecords) {
  return balances
    .filter(balance => !isExchangeAccount(balance.userId))
    .filter(({ symbol, available, locked }) =>
      [available, locked]
        .map(amount => new Decimal(amount))
        .some(
          amount =>
            amount.isNegative() || (symbol === 'KRW' && !amount.isInteger()),
        ),
    )
    .map(
      ({ id }) => `A balance is negative, or has a fraction of a won: id=${id}`,
    );
}

export function checkLocks({ balances, orders, transfers }: TradingRecords) {
  const orderLocks = orders
    .filter(order => order.isOpen)
    .map((order): KeyedAmount => [
      getBalanceId({ userId: order.userId, symbol: getLockedSymbol(order) }),
      order.lockedAmount,
    ]);
  const withdrawalLocks = transfers
    .filter(
      transfer =>
        transfer.direction === 'withdrawal' && isTransferPending(transfer),
    )
    .map((transfer): KeyedAmount => [
      getBalanceId(transfer),
      Decimal.add(transfer.amount, transfer.fee),
    ]);
  return compareSums(
    'A locked amount differs from its open locks',
    balances.map(({ id, locked }) => [id, locked]),
    [...orderLocks, ...withdrawalLocks],
  );
}
