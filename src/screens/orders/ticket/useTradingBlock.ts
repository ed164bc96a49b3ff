import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { findAccessRefusal } from '../../../../domain/core/access';
import type { IconName } from '../../../components/Icon';
import type { LabelledAction } from '../../../components/Notice';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useMarketData } from '../../../hooks/useMarketData';
import { translateErrorCode } from '../../../i18n/translateError';
import type { LiveTicketContext } from './useTicketContext';

interface TradingBlock {
  icon: IconName;
  message: string;
  action?: LabelledAction;
}

/** Returns what must change before this user can send any order, if anything. */
export function useTradingBlock({
  market,
  hasListenerError,
}: LiveTicketContext): TradingBlock | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser().data;
  const isLive = useMarketData(state => state.feedState === 'live');

  if (!user) {
    return {
      icon: 'account-outline',
      message: t('ticket.blocks.signIn'),
      action: {
        label: t('common.signIn'),
        onPress: () => navigation.navigate('SignIn'),
      },
    };
  }
  const refusal = findAccessRefusal(user, 'verified');
  if (refusal === 'kyc_required') {
    const isPending = user.kycState === 'pending';
    return {
      icon: 'card-account-details-outline',
      message: t(
        isPending ? 'ticket.blocks.identityPending' : 'ticket.blocks.identity',
      ),
      action: {
        label: t(
          isPending ? 'ticket.blocks.viewStatus' : 'ticket.blocks.verify',
        ),
        onPress: () => navigation.navigate('IdentityVerification'),
      },
    };
  }
  if (refusal) {
    return {
      icon: 'lock-outline',
      message: translateErrorCode(t, refusal),
      action: {
        label: t('ticket.blocks.support'),
        onPress: () => navigation.navigate('Support'),
      },
    };
  }
  if (market.status === 'halted') {
    return {
      icon: 'pause-circle-outline',
      message: t('ticket.errors.market_halted'),
    };
  }
  return isLive && !hasListenerError
    ? undefined
    : { icon: 'wifi-off', message: t('ticket.blocks.offline') };
}
