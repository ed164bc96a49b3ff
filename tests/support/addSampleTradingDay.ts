import { toKstDate } from '../../domain/time/kst';
import type { TestExchange } from './TestExchange';

/** Stores a day that costs 10,600 won on Low fee and 29,000 won on Reward. */
export function addSampleTradingDay(
  exchange: TestExchange,
  { userId }: { userId: string },
) {
  return exchange.setDocument('tradingDays', {
    id: `${userId}_sample`,
    userId,
    date: toKstDate(Date.now()),
    makerValueKrw: '10000000',
    takerValueKrw: '8000000',
    feeKrw: '10600',
    rebateKrw: '0',
    realisedPnlKrw: {},
    cumulativeRealisedPnlKrw: {},
  });
}
