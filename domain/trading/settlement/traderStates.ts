import { getOpenCountChange } from '../matching/MatchingBatch';
import type { OrderChange } from '../matching/types';
import type { Fill, TraderState } from '../types';
import { addFillToTradingDay } from './tradingDay';

function hasNewFills({ before, after }: OrderChange): boolean {
  return after.filledQty !== (before?.filledQty ?? '0');
}

/** The users whose `TraderState` these changes affect. */
export function listAffectedTraderIds(
  orderChanges: readonly OrderChange[],
): string[] {
  const userIds = orderChanges
    .filter(change => hasNewFills(change) || getOpenCountChange(change) !== 0)
    .map(change => change.after.userId);
  return [...new Set(userIds)];
}

function addOpenCountChange(
  counts: TraderState['openOrderCounts'],
  change: OrderChange,
): TraderState['openOrderCounts'] {
  const { marketId } = change.after;
  return {
    ...counts,
    [marketId]: (counts[marketId] ?? 0) + getOpenCountChange(change),
  };
}

/** `storedStates` must hold every affected user who has a state. */
export function updateTraderStates(
  storedStates: readonly TraderState[],
  orderChanges: readonly OrderChange[],
  fills: readonly Fill[],
): TraderState[] {
  return listAffectedTraderIds(orderChanges).map(userId => {
    const stored = storedStates.find(({ id }) => id === userId);
    return {
      id: userId,
      openOrderCounts: orderChanges
        .filter(change => change.after.userId === userId)
        .reduce(addOpenCountChange, stored?.openOrderCounts ?? {}),
      latestDay: fills
        .filter(fill => fill.userId === userId)
        .reduce(addFillToTradingDay, stored?.latestDay),
    };
  });
}
