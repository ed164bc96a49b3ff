import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { DecimalString } from '../../../../domain/money/decimal';
import type { BankAccount } from '../../../../domain/reference/banks';
import { KRW, type Asset } from '../../../../domain/reference/types';
import { MenuGroup, MenuRow } from '../../../components/Menu';
import { useLanguage } from '../../../hooks/useLanguage';
import { formatMaskedBankAccount } from '../../../i18n/formatBankAccount';
import { AddressField } from '../destination/AddressField';
import { MemoFields } from '../destination/MemoFields';
import { OwnerFields } from '../destination/OwnerFields';
import { SavedAddressPicker } from '../destination/SavedAddressPicker';

interface DestinationFieldsProps {
  asset: Asset;
  bankAccount: BankAccount | undefined;
  onAmountRequest: (amount: DecimalString) => void;
}

export function DestinationFields({
  asset,
  bankAccount,
  onAmountRequest,
}: DestinationFieldsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  if (asset.symbol === KRW) {
    return (
      bankAccount && (
        <MenuGroup>
          <MenuRow
            icon="bank-check"
            title={formatMaskedBankAccount(bankAccount, language)}
            subtitle={t('transfers.withdrawal.verifiedAccount')}
            onPress={() => navigation.navigate('BankAccount')}
          />
        </MenuGroup>
      )
    );
  }
  return (
    <>
      <AddressField asset={asset} onAmountRequest={onAmountRequest}>
        <SavedAddressPicker asset={asset} />
      </AddressField>
      {asset.needsMemo && <MemoFields asset={asset} />}
      <OwnerFields />
    </>
  );
}
