import type { NotificationEvent } from '../../../domain/notifications/types';
import { IconDisc } from '../../components/IconDisc';

const STATE_TONES = {
  approved: 'success',
  completed: 'success',
  under_review: 'warning',
  rejected: 'error',
} as const;

export function EventIcon({ event }: { event: NotificationEvent }) {
  switch (event.type) {
    case 'order_fill': {
      const color = event.side === 'buy' ? 'priceUp' : 'priceDown';
      return (
        <IconDisc
          name="swap-horizontal"
          color={color}
          background={`${color}Tint`}
        />
      );
    }
    case 'transfer':
      return (
        <IconDisc
          name={event.direction === 'deposit' ? 'arrow-down' : 'arrow-up'}
          tone={STATE_TONES[event.state]}
        />
      );
    case 'league_rank':
      return <IconDisc name="trophy-outline" tone="warning" />;
    case 'league_disqualification':
      return <IconDisc name="trophy-broken" tone="error" />;
    case 'price_alert':
      return (
        <IconDisc
          name={event.direction === 'above' ? 'trending-up' : 'trending-down'}
          color="violet"
          background="violetTint"
        />
      );
    case 'identity_result':
      return (
        <IconDisc
          name="card-account-details-outline"
          tone={STATE_TONES[event.state]}
        />
      );
    case 'bank_account_result':
      return <IconDisc name="bank-outline" tone={STATE_TONES[event.state]} />;
    case 'enquiry_reply':
      return <IconDisc name="headset" tone="info" />;
  }
}
