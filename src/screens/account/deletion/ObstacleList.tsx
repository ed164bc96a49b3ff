import { useTranslation } from 'react-i18next';
import type { DeletionObstacles } from '../../../../domain/account/types';
import { PageHeading } from '../../../components/PageHeading';
import { openTab } from '../../../navigation/navigationRef';
import { DustObstacle } from './DustObstacle';
import { ObstacleCard } from './ObstacleCard';

interface ObstacleListProps {
  obstacles: DeletionObstacles;
  onDustForfeited: () => void;
}

export function ObstacleList({
  obstacles: { balances, openOrderCount, pendingTransferCount },
  onDustForfeited,
}: ObstacleListProps) {
  const { t } = useTranslation();
  const usableBalances = balances.filter(balance => !balance.isDust);
  const dustBalances = balances.filter(balance => balance.isDust);
  const walletAction = {
    label: t('account.deletion.openWallet'),
    onPress: () => openTab('Wallet'),
  };

  return (
    <>
      <PageHeading
        title={t('account.deletion.refusedTitle')}
        message={t('account.deletion.refusedMessage')}
      />
      {usableBalances.length > 0 && (
        <ObstacleCard
          icon="wallet-outline"
          message={t('account.deletion.balances')}
          balances={usableBalances}
          action={walletAction}
        />
      )}
      {openOrderCount > 0 && (
        <ObstacleCard
          icon="receipt-text-outline"
          message={t('account.deletion.openOrders', { count: openOrderCount })}
          action={{
            label: t('account.deletion.openOrderList'),
            onPress: () => openTab('Orders'),
          }}
        />
      )}
      {pendingTransferCount > 0 && (
        <ObstacleCard
          icon="swap-vertical"
          message={t('account.deletion.transfers', {
            count: pendingTransferCount,
          })}
          action={walletAction}
        />
      )}
      {dustBalances.length > 0 && (
        <DustObstacle
          dustBalances={dustBalances}
          onForfeited={onDustForfeited}
        />
      )}
    </>
  );
}
