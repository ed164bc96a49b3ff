import { listObstacleTypes } from '../../../domain/account/deletionObstacles';
import {
  queryOpenOrdersOfUsers,
  queryTransfersOfUsers,
} from '../../../domain/account/queries';
import type { DeletionObstacles } from '../../../domain/account/types';
import { RefusalError } from '../../../domain/core/RefusalError';
import { PENDING_TRANSFER_STATES } from '../../../domain/transfers/transferState';
import { readQuery, type ReadScope } from '../core/firestore';
import { readRemainingBalances } from './readRemainingBalances';

type ObstacleRecords = Awaited<ReturnType<typeof readObstacleRecords>>;

/** Takes from 1 to `MAX_IN_FILTER_VALUES` ids. */
export async function readObstacleRecords(scope: ReadScope, userIds: string[]) {
  const [balances, openOrders, ...transfersByState] = await Promise.all([
    readRemainingBalances(scope, userIds),
    readQuery(scope, queryOpenOrdersOfUsers(userIds)),
    ...PENDING_TRANSFER_STATES.map(state =>
      readQuery(scope, queryTransfersOfUsers(userIds, state)),
    ),
  ]);
  return { balances, openOrders, pendingTransfers: transfersByState.flat() };
}

export function findDeletionObstacles(
  records: ObstacleRecords,
  userId: string,
): DeletionObstacles {
  const isOwned = (record: { userId: string }) => record.userId === userId;
  return {
    balances: records.balances
      .filter(isOwned)
      .map(({ symbol, amount, isDust }) => ({ symbol, amount, isDust })),
    openOrderCount: records.openOrders.filter(isOwned).length,
    pendingTransferCount: records.pendingTransfers.filter(isOwned).length,
  };
}

export async function readDeletionObstacles(
  scope: ReadScope,
  userId: string,
): Promise<DeletionObstacles> {
  const records = await readObstacleRecords(scope, [userId]);
  return findDeletionObstacles(records, userId);
}

export async function assertNoDeletionObstacle(
  scope: ReadScope,
  userId: string,
): Promise<void> {
  const obstacles = listObstacleTypes(
    await readDeletionObstacles(scope, userId),
  );
  if (obstacles.length > 0) {
    throw new RefusalError('deletion_blocked', { obstacles });
  }
}
