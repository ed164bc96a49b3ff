import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queryAddressBook } from '../../../../domain/transfers/queries';
import type { AddressBookEntry } from '../../../../domain/transfers/types';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { EmptyState } from '../../../components/EmptyState';
import { StackHeader } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { LoadableList } from '../../../components/LoadableList';
import { Screen } from '../../../components/Screen';
import { useCallMutation } from '../../../hooks/useCallMutation';
import { useUserQuery } from '../../../hooks/useLiveData';
import { AssetPickerSheet } from '../components/AssetPickerSheet';
import { SignedInScreen } from '../components/SignedInScreen';
import { SavedAddressCard } from './SavedAddressCard';

function AddressBook({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useUserQuery(queryAddressBook);
  const deletion = useCallMutation('deleteAddressBookEntry');
  const [isChoosingAsset, setIsChoosingAsset] = useState(false);
  const [entryToDelete, setEntryToDelete] = useState<AddressBookEntry>();
  const addAction = {
    label: t('transfers.addressBook.add'),
    onPress: () => setIsChoosingAsset(true),
  };

  function closeDeletionSheet() {
    setEntryToDelete(undefined);
    deletion.reset();
  }

  return (
    <Screen
      header={
        <StackHeader
          title={title}
          actions={
            Boolean(entries.data?.length) && (
              <IconButton icon="plus" {...addAction} />
            )
          }
        />
      }
    >
      <LoadableList
        loadable={entries}
        renderItem={({ item }) => (
          <SavedAddressCard
            entry={item}
            onDelete={() => setEntryToDelete(item)}
          />
        )}
        emptyState={
          <EmptyState
            icon="book-account-outline"
            title={t('transfers.addressBook.emptyTitle')}
            message={t('transfers.addressBook.emptyMessage')}
            action={addAction}
          />
        }
      />
      <AssetPickerSheet
        isCoinOnly
        isOpen={isChoosingAsset}
        title={t('transfers.addressBook.chooseCoin')}
        onChange={symbol => navigation.navigate('AddressBookForm', { symbol })}
        onClose={() => setIsChoosingAsset(false)}
      />
      <ConfirmSheet
        isOpen={entryToDelete !== undefined}
        title={t('transfers.addressBook.deleteTitle')}
        message={t('transfers.addressBook.deleteMessage', {
          label: entryToDelete?.label,
        })}
        confirmLabel={t('transfers.addressBook.confirmDelete')}
        confirmVariant="danger"
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() =>
          entryToDelete &&
          deletion.mutate(
            { entryId: entryToDelete.id },
            { onSuccess: closeDeletionSheet },
          )
        }
        onClose={closeDeletionSheet}
      />
    </Screen>
  );
}

export function AddressBookScreen() {
  const { t } = useTranslation();
  const title = t('transfers.addressBook.title');
  return (
    <SignedInScreen title={title}>
      {() => <AddressBook title={title} />}
    </SignedInScreen>
  );
}
