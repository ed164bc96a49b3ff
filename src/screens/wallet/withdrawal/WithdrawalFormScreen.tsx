import { useTranslation } from 'react-i18next';
import type { User } from '../../../../domain/auth/types';
import { ErrorState } from '../../../components/ErrorState';
import { StackHeader } from '../../../components/Header';
import { ScrollScreen } from '../../../components/Screen';
import { BlocksSkeleton } from '../../../components/Skeleton';
import { useCallQuery } from '../../../hooks/useCallQuery';
import { useAsset } from '../../../hooks/useMarketData';
import type { RootRoutes, ScreenProps } from '../../../navigation/routes';
import { HideBalancesButton } from '../components/HideBalancesButton';
import { VerifiedScreen } from '../components/VerifiedScreen';
import { useAssetBalance } from '../hooks/useAssetBalance';
import { WithdrawalForm } from './WithdrawalForm';

type WithdrawalLoaderProps = RootRoutes['WithdrawalForm'] & {
  title: string;
  user: User;
};

/** Loads the limits and holds first, so that the user sees them before typing. */
function WithdrawalLoader({
  title,
  user,
  symbol,
  destination,
}: WithdrawalLoaderProps) {
  const asset = useAsset(symbol);
  const balance = useAssetBalance(symbol);
  const status = useCallQuery('getWithdrawalStatus', { symbol });
  const header = <StackHeader title={title} actions={<HideBalancesButton />} />;

  if (asset && balance.data && status.data) {
    return (
      <WithdrawalForm
        key={symbol}
        header={header}
        user={user}
        asset={asset}
        available={balance.data.available}
        status={status.data}
        initialDestination={destination}
      />
    );
  }
  const failure = [status, balance].find(loadable => loadable.error);
  return (
    <ScrollScreen header={header}>
      {failure ? (
        <ErrorState error={failure.error} onRetry={failure.reload} />
      ) : (
        <BlocksSkeleton blockCount={4} height={72} />
      )}
    </ScrollScreen>
  );
}

export function WithdrawalFormScreen({
  route: { params },
}: ScreenProps<'WithdrawalForm'>) {
  const { t } = useTranslation();
  const title = t('transfers.withdrawal.title', { symbol: params.symbol });
  return (
    <VerifiedScreen title={title}>
      {user => <WithdrawalLoader {...params} title={title} user={user} />}
    </VerifiedScreen>
  );
}
