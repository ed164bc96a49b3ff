import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Market } from '../../../domain/reference/types';
import { EmptyState } from '../../components/EmptyState';
import { Sheet } from '../../components/Sheet';
import { useUserId } from '../../hooks/useSession';
import { PriceAlertForm } from './PriceAlertForm';

interface PriceAlertSheetProps {
  market: Market;
  isOpen: boolean;
  onClose: () => void;
}

export function PriceAlertSheet({
  market,
  isOpen,
  onClose,
}: PriceAlertSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useUserId() !== undefined;

  function openScreen(routeName: 'PriceAlerts' | 'SignIn') {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('priceAlerts.sheetTitle', { symbol: market.base })}
      hasOwnBody={isSignedIn}
    >
      {isSignedIn ? (
        <PriceAlertForm
          market={market}
          onCreated={onClose}
          onShowList={() => openScreen('PriceAlerts')}
        />
      ) : (
        <EmptyState
          icon="bell-ring-outline"
          title={t('common.signInTitle')}
          message={t('priceAlerts.signInMessage')}
          action={{
            label: t('common.signIn'),
            onPress: () => openScreen('SignIn'),
          }}
        />
      )}
    </Sheet>
  );
}
