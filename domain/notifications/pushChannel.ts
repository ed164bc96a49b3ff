import type { NotificationEvent, PushPreferences } from './types';

const CHANNEL_BY_EVENT_TYPE = {
  order_fill: 'fills',
  transfer: 'transfers',
  league_rank: 'league',
  league_disqualification: 'league',
  price_alert: 'priceAlerts',
  identity_result: 'account',
  bank_account_result: 'account',
  enquiry_reply: 'account',
} as const;

export function getPushChannel(event: NotificationEvent) {
  return CHANNEL_BY_EVENT_TYPE[event.type];
}

/** Alerts and account news answer the user's own request, so are always on. */
export function isPushEnabled(
  event: NotificationEvent,
  preferences: PushPreferences,
): boolean {
  const isEnabledByChannel = {
    ...preferences,
    priceAlerts: true,
    account: true,
  };
  return isEnabledByChannel[getPushChannel(event)];
}
