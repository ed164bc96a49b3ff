import {
  checkConservation,
  checkLedgerReplay,
  checkLocks,
  checkUserAmounts,
} from './ledgerInvariants';
import {
  checkOpenOrderCounts,
  checkOrderTotals,
  checkPriceLevels,
  checkPublishedBooks,
  checkTradingDays,
  checkUncrossedBooks,
} from './orderInvariants';
import type { StoredRecords, TradingRecords } from './tradingRecords';

/** Describes each broken invariant. Correct records give an empty list. */
export function findViolations(records: TradingRecords): string[] {
  return [
    checkLedgerReplay,
    checkConservation,
    checkUserAmounts,
    checkLocks,
    checkUncrossedBooks,
    checkOrderTotals,
    checkOpenOrderCounts,
  ].flatMap(check => check(records));
}

export function findStoredViolations(records: StoredRecords): string[] {
  return [
    findViolations,
    checkPriceLevels,
    checkPublishedBooks,
    checkTradingDays,
  ].flatMap(check => check(records));
}
