import type { TFunction } from 'i18next';
import {
  formatAssetAmount,
  formatAveragePrice,
} from '../../../domain/format/amounts';
import type { NotificationEvent } from '../../../domain/notifications/types';
import { getBaseSymbol } from '../../../domain/reference/marketId';

interface EventText {
  title: string;
  body: string;
}

/** The text of both an inbox row and a system notification. */
export function describeEvent(
  t: TFunction,
  event: NotificationEvent,
): EventText {
  switch (event.type) {
    case 'order_fill': {
      const values = {
        symbol: getBaseSymbol(event.marketId),
        qty: event.filledQty,
        price: formatAveragePrice(event.avgFillPrice),
      };
      const kind = event.isFullyFilled ? 'fill' : 'partialFill';
      return {
        title: t(`notifications.events.${kind}.${event.side}`, values),
        body: t(`notifications.events.${kind}.body`, values),
      };
    }
    case 'transfer': {
      const values = {
        direction: t(`notifications.events.transfer.${event.direction}`),
        amount: formatAssetAmount(event.amount, event.symbol),
      };
      return {
        title: t(`notifications.events.transfer.${event.state}.title`, values),
        body: t(`notifications.events.transfer.${event.state}.body`, values),
      };
    }
    case 'league_rank': {
      const kind = event.isFinal ? 'finalRank' : 'firstRank';
      return {
        title: t(`notifications.events.${kind}.title`, event),
        body: t(`notifications.events.${kind}.body`, event),
      };
    }
    case 'league_disqualification':
      return {
        title: t('notifications.events.disqualification', event),
        body: t('league.notices.disqualified'),
      };
    case 'price_alert': {
      const values = {
        symbol: getBaseSymbol(event.marketId),
        price: event.targetPrice,
      };
      return {
        title: t('notifications.events.priceAlert.title', values),
        body: t(`notifications.events.priceAlert.${event.direction}`, values),
      };
    }
    case 'identity_result':
    case 'bank_account_result':
      return {
        title: t(`notifications.events.${event.type}.${event.state}.title`),
        body: t(`notifications.events.${event.type}.${event.state}.body`),
      };
    case 'enquiry_reply':
      return {
        title: t('notifications.events.enquiryReply'),
        body: event.subject,
      };
  }
}
