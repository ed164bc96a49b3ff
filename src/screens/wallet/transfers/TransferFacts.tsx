import { useTranslation } from 'react-i18next';
import {
  abbreviateAddress,
  groupAddress,
} from '../../../../domain/addresses/formatAddress';
import {
  formatAssetAmount,
  formatKrwAmount,
} from '../../../../domain/format/amounts';
import { KRW } from '../../../../domain/reference/types';
import type { Transfer } from '../../../../domain/transfers/types';
import { calculateWithdrawalTotal } from '../../../../domain/transfers/withdrawalAmount';
import { InsetPanel } from '../../../components/Card';
import { CopyableField } from '../../../components/CopyableField';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { useAsset } from '../../../hooks/useMarketData';
import { useLanguage } from '../../../hooks/useLanguage';
import { formatMaskedBankAccount } from '../../../i18n/formatBankAccount';
import { getMemoKind } from '../destination/memoKind';
import { useAmountMask } from '../hooks/useAmountMask';
import { describeOwner } from './transferText';

export function TransferFacts({ transfer }: { transfer: Transfer }) {
  const { symbol, address, memo, txHash, bankAccount, destinationOwner } =
    transfer;
  const { t } = useTranslation();
  const { maskAmount } = useAmountMask();
  const language = useLanguage();
  const memoKind = getMemoKind(useAsset(symbol));
  const isWithdrawal = transfer.direction === 'withdrawal';
  const valueKrw = transfer.valueKrw ?? transfer.requestValueKrw;
  return (
    <>
      <InsetPanel>
        {bankAccount && (
          <KeyValueRow
            label={t(isWithdrawal ? 'transfers.to' : 'transfers.from')}
            value={formatMaskedBankAccount(bankAccount, language)}
          />
        )}
        {address !== undefined && destinationOwner && (
          <KeyValueRow
            label={t('transfers.to')}
            value={describeOwner(t, destinationOwner)}
          />
        )}
        <KeyValueRow
          label={t('transfers.fee')}
          value={formatAssetAmount(transfer.fee, symbol)}
        />
        {isWithdrawal && (
          <KeyValueRow
            label={t('transfers.total')}
            value={maskAmount(
              formatAssetAmount(calculateWithdrawalTotal(transfer), symbol),
            )}
          />
        )}
        {symbol !== KRW && valueKrw !== undefined && (
          <KeyValueRow
            label={t('transfers.detail.value')}
            value={maskAmount(formatKrwAmount(valueKrw))}
          />
        )}
      </InsetPanel>
      {address !== undefined && (
        <CopyableField
          label={t('transfers.destination.address')}
          value={address}
          displayValue={groupAddress(address)}
        />
      )}
      {memo !== undefined && (
        <CopyableField label={t(`transfers.${memoKind}.label`)} value={memo} />
      )}
      {txHash !== undefined && (
        <CopyableField
          label={t('transfers.detail.txHash')}
          value={txHash}
          displayValue={abbreviateAddress(txHash)}
        />
      )}
    </>
  );
}
