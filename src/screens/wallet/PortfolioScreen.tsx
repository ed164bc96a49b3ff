import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/Header';
import { RequireVerifiedIdentity } from '../../components/RequireVerifiedIdentity';
import { Screen } from '../../components/Screen';
import { useUserId } from '../../hooks/useSession';
import { HideBalancesButton } from './components/HideBalancesButton';
import { HoldingList } from './portfolio/HoldingList';

export function PortfolioScreen() {
  const { t } = useTranslation();
  const isSignedIn = useUserId() !== undefined;
  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.Wallet')}
          actions={isSignedIn && <HideBalancesButton />}
        />
      }
    >
      <RequireVerifiedIdentity
        icon="wallet-outline"
        message={t('wallet.signInMessage')}
      >
        {() => <HoldingList />}
      </RequireVerifiedIdentity>
    </Screen>
  );
}
