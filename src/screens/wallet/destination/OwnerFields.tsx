import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { FormTextField } from '../../../components/FormTextField';
import { Column } from '../../../components/Layout';
import { PillSwitch } from '../../../components/PillSwitch';
import type { DestinationValues } from './destinationForm';

/** Who controls the destination, which the travel rule requires. */
export function OwnerFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<DestinationValues>();
  const { field: ownerType } = useController({
    control,
    name: 'destinationOwner.type',
  });
  return (
    <Column gap={8}>
      <AppText size={13} color="textMuted">
        {t('transfers.destination.ownerQuestion')}
      </AppText>
      <PillSwitch
        options={[
          { value: 'own_wallet', label: t('transfers.destination.ownWallet') },
          { value: 'provider', label: t('transfers.destination.provider') },
        ]}
        value={ownerType.value}
        onChange={ownerType.onChange}
      />
      {ownerType.value === 'provider' && (
        <>
          <FormTextField
            control={control}
            name="destinationOwner.providerName"
            label={t('transfers.destination.providerName')}
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="destinationOwner.recipientName"
            label={t('transfers.destination.recipientName')}
            hint={t('transfers.destination.travelRule')}
            autoComplete="name"
            autoCorrect={false}
          />
        </>
      )}
    </Column>
  );
}
