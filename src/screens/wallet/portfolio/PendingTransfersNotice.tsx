import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { queryPendingTransfers } from '../../../../domain/transfers/queries';
import { Notice } from '../../../components/Notice';
import { useUserQuery } from '../../../hooks/useLiveData';

export function PendingTransfersNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUserQuery(queryPendingTransfers).data?.length ?? 0;
  return (
    count > 0 && (
      <Notice
        icon="clock-outline"
        message={t('wallet.pendingTransfers', { count })}
        action={{
          label: t('wallet.viewTransfers'),
          onPress: () => navigation.navigate('TransferList'),
        }}
      />
    )
  );
}
