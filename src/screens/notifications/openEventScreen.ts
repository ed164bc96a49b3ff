import type { NotificationEvent } from '../../../domain/notifications/types';
import { navigationRef } from '../../navigation/navigationRef';

export function openEventScreen(event: NotificationEvent): void {
  switch (event.type) {
    case 'order_fill':
      return navigationRef.navigate('OrderReceipt', { orderId: event.orderId });
    case 'transfer':
      return navigationRef.navigate('TransferDetail', {
        transferId: event.transferId,
      });
    case 'league_rank':
    case 'league_disqualification':
      return navigationRef.navigate('LeagueSeason', {
        seasonId: event.seasonId,
      });
    case 'price_alert':
      return navigationRef.navigate('MarketDetail', {
        marketId: event.marketId,
      });
    case 'identity_result':
      return navigationRef.navigate('IdentityVerification');
    case 'bank_account_result':
      return navigationRef.navigate('BankAccount');
    case 'enquiry_reply':
      return navigationRef.navigate('EnquiryDetail', {
        enquiryId: event.enquiryId,
      });
  }
}
