import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../../../domain/reference/types';
import { queryAddressBook } from '../../../../domain/transfers/queries';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { EmptyState } from '../../../components/EmptyState';
import { LoadableContent } from '../../../components/LoadableContent';
import { Sheet } from '../../../components/Sheet';
import { RowsSkeleton } from '../../../components/Skeleton';
import { Touchable } from '../../../components/Touchable';
import { useUserQuery } from '../../../hooks/useLiveData';
import { SavedAddressSummary } from '../addressBook/SavedAddressSummary';
import { getMemoKind } from './memoKind';
import { useDestinationInput } from './useDestinationInput';

/** A chip that fills the form from the address book. */
export function SavedAddressPicker({ asset }: { asset: Asset }) {
  const { symbol } = asset;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { fillFromSaved } = useDestinationInput(asset);
  const addressBook = useUserQuery(queryAddressBook);
  const assetEntries = addressBook.data?.filter(
    entry => entry.symbol === symbol,
  );

  function openAddressForm() {
    setIsOpen(false);
    navigation.navigate('AddressBookForm', { symbol });
  }

  return (
    <>
      <ChoiceChip
        label={t('transfers.addressBook.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('transfers.addressBook.title')}
        footer={
          <Button
            variant="secondary"
            icon="plus"
            label={t('transfers.addressBook.add')}
            onPress={openAddressForm}
          />
        }
        onClose={() => setIsOpen(false)}
      >
        <LoadableContent
          loadable={{ ...addressBook, data: assetEntries }}
          skeleton={<RowsSkeleton rowCount={2} />}
        >
          {entries =>
            entries.map(entry => (
              <Touchable
                key={entry.id}
                aria-label={entry.label}
                onPress={() => {
                  setIsOpen(false);
                  fillFromSaved(entry);
                }}
              >
                <Card>
                  <SavedAddressSummary
                    entry={entry}
                    memoKind={getMemoKind(asset)}
                  />
                </Card>
              </Touchable>
            ))
          }
        </LoadableContent>
        {assetEntries?.length === 0 && (
          <EmptyState
            icon="book-account-outline"
            title={t('transfers.addressBook.noneForAsset', { symbol })}
            message={t('transfers.addressBook.emptyMessage')}
          />
        )}
      </Sheet>
    </>
  );
}
