import { useTranslation } from 'react-i18next';
import { queryPendingTransfers } from '../../../../domain/transfers/queries';
import { useUserQuery } from '../../../hooks/useLiveData';
import { TransferSection } from '../transfers/TransferSection';

export function IncomingDeposits({ symbol }: { symbol: string }) {
  const { t } = useTranslation();
  const { data: transfers = [] } = useUserQuery(queryPendingTransfers);
  return (
    <TransferSection
      title={t('transfers.deposit.incoming')}
      transfers={transfers.filter(
        transfer =>
          transfer.symbol === symbol && transfer.direction === 'deposit',
      )}
    />
  );
}
