import type { Balance } from '../ledger/types';
import { Decimal, type DecimalString } from '../money/decimal';
import type { Asset, Market } from '../reference/types';
import { calculateMaxWithdrawal } from '../transfers/withdrawalAmount';
import type { DeletionObstacles } from './types';

interface DustTerms {
  asset: Pick<Asset, 'decimals' | 'minWithdraw' | 'withdrawFee'>;
  /** Absent for won. */
  market?: Pick<Market, 'minOrderKrw'>;
  /** Absent for won, and for a market that has never traded. */
  lastPrice?: DecimalString;
}

export function isDustBalance(
  { available, locked }: Pick<Balance, 'available' | 'locked'>,
  { asset, market, lastPrice }: DustTerms,
): boolean {
  const canWithdraw = calculateMaxWithdrawal(asset, available) !== '0';
  const canSell =
    market !== undefined &&
    lastPrice !== undefined &&
    Decimal.mul(available, lastPrice).gte(market.minOrderKrw);
  return locked === '0' && !canWithdraw && !canSell;
}

export function listObstacleTypes(obstacles: DeletionObstacles): string[] {
  return [
    ...(obstacles.balances.length > 0 ? ['balances'] : []),
    ...(obstacles.openOrderCount > 0 ? ['open_orders'] : []),
    ...(obstacles.pendingTransferCount > 0 ? ['pending_transfers'] : []),
  ];
}
