import type { NotificationEvent } from '../../../domain/notifications/types';
import type { IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { TONES, type Tone } from '../../components/tones';

const STATE_TONES = {
  approved: 'success',
  completed: 'success',
  under_review: 'warning',
  rejected: 'error',
} as const;

function ToneDisc({ name, tone }: { name: IconName; tone: Tone }) {
  return (
    <IconDisc
      name={name}
      color={TONES[tone].color}
      background={TONES[tone].tint}
    />
  );
}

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
        <ToneDisc
          name={event.direction === 'deposit' ? 'arrow-down' : 'arrow-up'}
          tone={STATE_TONES[event.state]}
        />
      );
    case 'league_rank':
      return <ToneDisc name="trophy-outline" tone="warning" />;
    case 'league_disqualification':
      return <ToneDisc name="trophy-broken" tone="error" />;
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
        <ToneDisc
          name="card-account-details-outline"
          tone={STATE_TONES[event.state]}
        />
      );
    case 'bank_account_result':
      return <ToneDisc name="bank-outline" tone={STATE_TONES[event.state]} />;
    case 'enquiry_reply':
      return <ToneDisc name="headset" tone="info" />;
  }
}
