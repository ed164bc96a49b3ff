import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../../../domain/reference/types';
import { addressLabelSchema } from '../../../../domain/transfers/schemas';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { FormTextField } from '../../../components/FormTextField';
import { StackHeader } from '../../../components/Header';
import { ScrollScreen } from '../../../components/Screen';
import { showToast } from '../../../components/ToastHost';
import { UnsavedInputGuard } from '../../../components/UnsavedInputGuard';
import { useIdempotentMutation } from '../../../hooks/useCallMutation';
import { useAsset } from '../../../hooks/useMarketData';
import type { ScreenProps } from '../../../navigation/routes';
import { VerifiedScreen } from '../components/VerifiedScreen';
import { AddressField } from '../destination/AddressField';
import {
  createDestinationSchema,
  toDestinationValues,
  type SavedDestination,
} from '../destination/destinationForm';
import { MemoFields } from '../destination/MemoFields';
import { OwnerFields } from '../destination/OwnerFields';

interface AddressBookFormProps {
  title: string;
  asset: Asset;
  initialDestination?: SavedDestination;
}

function AddressBookForm({
  title,
  asset,
  initialDestination,
}: AddressBookFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addition = useIdempotentMutation('addAddressBookEntry');
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(
      createDestinationSchema(asset).extend({ label: addressLabelSchema }),
    ),
    defaultValues: { ...toDestinationValues(initialDestination), label: '' },
  });

  const saveEntry = form.handleSubmit(({ destination, ...fields }) =>
    addition.mutate(
      { symbol: asset.symbol, ...destination, ...fields },
      {
        onSuccess: () => showToast({ title: t('transfers.addressBook.saved') }),
      },
    ),
  );

  // Leaves in an effect, after the render that releases the input guard.
  useEffect(() => {
    if (addition.isSuccess) {
      navigation.goBack();
    }
  }, [addition.isSuccess, navigation]);

  return (
    <ScrollScreen
      header={<StackHeader title={title} />}
      footer={
        <>
          <ErrorNotice error={addition.error} />
          <Button
            label={t('transfers.addressBook.save')}
            isLoading={addition.isPending}
            onPress={saveEntry}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <FormTextField
          control={form.control}
          name="label"
          label={t('transfers.addressBook.label')}
          placeholder={t('transfers.addressBook.labelPlaceholder')}
        />
        <AddressField asset={asset} />
        {asset.needsMemo && <MemoFields asset={asset} />}
        <OwnerFields />
      </FormProvider>
      <UnsavedInputGuard
        hasUnsavedInput={form.formState.isDirty && !addition.isSuccess}
      />
    </ScrollScreen>
  );
}

export function AddressBookFormScreen({
  route,
}: ScreenProps<'AddressBookForm'>) {
  const { symbol, destination } = route.params;
  const { t } = useTranslation();
  const asset = useAsset(symbol);
  const title = t('transfers.addressBook.formTitle', { symbol });
  return (
    <VerifiedScreen title={title}>
      {() =>
        asset && (
          <AddressBookForm
            key={symbol}
            title={title}
            asset={asset}
            initialDestination={destination}
          />
        )
      }
    </VerifiedScreen>
  );
}
