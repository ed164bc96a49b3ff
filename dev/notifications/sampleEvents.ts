import type { NotificationEvent } from '../../domain/notifications/types';

/** Their order and transfer ids match no document. */
export const SAMPLE_EVENTS = {
  fill: {
    type: 'order_fill',
    orderId: 'sampleOrder',
    marketId: 'btc_krw',
    side: 'buy',
    filledQty: '0.01',
    avgFillPrice: '95000000',
    isFullyFilled: true,
  },
  transfer: {
    type: 'transfer',
    transferId: 'sampleTransfer',
    direction: 'deposit',
    symbol: 'KRW',
    amount: '1000000',
    state: 'completed',
  },
  league: {
    type: 'league_rank',
    seasonId: 'season-2',
    seasonNumber: 2,
    rank: 27,
    rankedCount: 1284,
    isFinal: false,
  },
} as const satisfies Record<string, NotificationEvent>;
