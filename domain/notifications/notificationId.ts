import type { NotificationEvent } from './types';

function getSourceId(event: NotificationEvent): string {
  switch (event.type) {
    case 'order_fill':
      return event.orderId;
    case 'transfer':
      return event.transferId;
    case 'league_rank':
    case 'league_disqualification':
      return event.seasonId;
    case 'price_alert':
      return event.alertId;
    case 'identity_result':
    case 'bank_account_result':
      return event.submissionId;
    case 'enquiry_reply':
      return event.enquiryId;
  }
}

/** Events of one source share an id, so each replaces the previous one. */
export function getNotificationId(
  userId: string,
  event: NotificationEvent,
): string {
  return `${userId}_${event.type}_${getSourceId(event)}`;
}

export function getDeviceTokenId(userId: string, token: string): string {
  return `${userId}_${token}`;
}
