import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { queryAddressBook } from '../../../../domain/transfers/queries';
import type { Transfer } from '../../../../domain/transfers/types';
import { Button } from '../../../components/Button';
import { useUserQuery } from '../../../hooks/useLiveData';

/** Renders nothing for won, or for a destination that is already saved. */
export function SaveAddressButton({ withdrawal }: { withdrawal: Transfer }) {
  const { symbol, address, memo, destinationOwner } = withdrawal;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: entries } = useUserQuery(queryAddressBook);
  const isSaved = entries?.some(
    entry =>
      entry.symbol === symbol &&
      entry.address === address &&
      entry.memo === memo,
  );
  if (!entries || isSaved || !address || !destinationOwner) {
    return null;
  }
  return (
    <Button
      variant="outline"
      icon="book-plus-outline"
      label={t('transfers.detail.saveAddress')}
      onPress={() =>
        navigation.navigate('AddressBookForm', {
          symbol,
          destination: { address, memo, destinationOwner },
        })
      }
    />
  );
}
