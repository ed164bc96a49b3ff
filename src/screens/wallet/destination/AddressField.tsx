import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { groupAddress } from '../../../../domain/addresses/formatAddress';
import { isPaymentUri } from '../../../../domain/addresses/parsePaymentUri';
import { validateAddress } from '../../../../domain/addresses/validateAddress';
import type { DecimalString } from '../../../../domain/money/decimal';
import { NETWORK_NAMES } from '../../../../domain/reference/networkNames';
import type { Asset } from '../../../../domain/reference/types';
import { AppText } from '../../../components/AppText';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { TextField } from '../../../components/TextField';
import { showToast } from '../../../components/ToastHost';
import { useServices } from '../../../hooks/useServices';
import { translateFieldError } from '../../../i18n/translateError';
import { AddressScanSheet } from './AddressScanSheet';
import type { DestinationValues } from './destinationForm';
import { getIdentifierInputProps } from './identifierInput';
import { useDestinationInput } from './useDestinationInput';

interface AddressFieldProps {
  asset: Asset;
  /** Receives the amount that a payment URI requests. */
  onAmountRequest?: (amount: DecimalString) => void;
  /** More ways to fill the field, beside Paste. */
  children?: ReactNode;
}

/** Needs a `FormProvider` whose values include `DestinationValues`. */
export function AddressField({
  asset,
  onAmountRequest,
  children,
}: AddressFieldProps) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const [isScanning, setIsScanning] = useState(false);
  const { field, fieldState } = useController<
    DestinationValues,
    'destination.address'
  >({ name: 'destination.address' });
  const { fillFromText } = useDestinationInput(asset, onAmountRequest);
  const result = validateAddress(asset.network, field.value);

  async function pasteAddress() {
    const text = await clipboard.getText();
    if (text.trim() === '') {
      showToast({
        tone: 'neutral',
        title: t('transfers.destination.clipboardEmpty'),
      });
    } else {
      fillFromText(text);
    }
  }

  return (
    <Column gap={8}>
      <TextField
        ref={field.ref}
        label={t('transfers.destination.address')}
        placeholder={t('transfers.destination.addressPlaceholder', {
          network: NETWORK_NAMES[asset.network],
        })}
        value={field.value}
        onChangeText={text =>
          isPaymentUri(text) ? fillFromText(text) : field.onChange(text)
        }
        onBlur={field.onBlur}
        error={translateFieldError(t, fieldState.error)}
        {...getIdentifierInputProps(field.value)}
        trailing={
          <IconButton
            icon="qrcode-scan"
            iconSize={20}
            label={t('transfers.scan.title')}
            onPress={() => setIsScanning(true)}
          />
        }
      />
      {result.isValid && (
        <AppText
          monospace
          size={13}
          color="success"
          style={{ paddingHorizontal: 4 }}
        >
          {groupAddress(result.address)}
        </AppText>
      )}
      <Row gap={8}>
        <ChoiceChip
          label={t('transfers.destination.paste')}
          onPress={pasteAddress}
        />
        {children}
      </Row>
      <AddressScanSheet
        isOpen={isScanning}
        onScan={fillFromText}
        onClose={() => setIsScanning(false)}
      />
    </Column>
  );
}
