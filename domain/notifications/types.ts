import type { DecimalString } from '../money/decimal';
import type { EpochMs } from '../time/duration';

export interface PushPreferences {
  fills: boolean;
  transfers: boolean;
  league: boolean;
}

/** `id` is `${userId}_${token}`. firestore.rules validates every field. */
export interface DeviceToken {
  id: string;
  userId: string;
  token: string;
  platform: string;
  prefs: PushPreferences;
  updatedAt: EpochMs;
}

/** What happened, as data: the app translates it. */
export type NotificationEvent =
  | {
      type: 'order_fill';
      orderId: string;
      marketId: string;
      side: 'buy' | 'sell';
      /** The order's running totals, not those of its last fill. */
      filledQty: DecimalString;
      avgFillPrice: DecimalString;
      isFullyFilled: boolean;
    }
  | {
      type: 'transfer';
      transferId: string;
      direction: 'deposit' | 'withdrawal';
      symbol: string;
      amount: DecimalString;
      state: 'under_review' | 'completed' | 'rejected';
    }
  | {
      type: 'league_rank';
      seasonId: string;
      seasonNumber: number;
      rank: number;
      rankedCount: number;
      /** False for an entry's first rank; true when the season has ended. */
      isFinal: boolean;
    }
  | { type: 'league_disqualification'; seasonId: string; seasonNumber: number }
  | {
      type: 'price_alert';
      alertId: string;
      marketId: string;
      direction: 'above' | 'below';
      targetPrice: DecimalString;
    }
  | {
      type: 'identity_result' | 'bank_account_result';
      submissionId: string;
      state: 'approved' | 'rejected';
    }
  | { type: 'enquiry_reply'; enquiryId: string; subject: string };

/** One inbox row: the latest event of one order, transfer, season and so on. */
export interface InboxNotification {
  id: string;
  userId: string;
  event: NotificationEvent;
  isRead: boolean;
  occurredAt: EpochMs;
}
