import { useTranslation } from 'react-i18next';
import { queryUserTransfers } from '../../../../domain/transfers/queries';
import { isTransferPending } from '../../../../domain/transfers/transferState';
import { useUserQuery } from '../../../hooks/useLiveData';
import { TransferSection } from '../transfers/TransferSection';

const RECENT_DEPOSIT_COUNT = 3;

export function RecentDeposits({ symbol }: { symbol: string }) {
  const { t } = useTranslation();
  const { data: deposits = [] } = useUserQuery(userId => ({
    ...queryUserTransfers(userId, { symbol, direction: 'deposit' }),
    limit: RECENT_DEPOSIT_COUNT,
  }));
  return (
    <TransferSection
      title={t('transfers.deposit.recent')}
      transfers={deposits.filter(deposit => !isTransferPending(deposit))}
    />
  );
}
