import { useTranslation } from 'react-i18next';
import {
  formatAssetAmount,
  formatKrwAmount,
} from '../../../../domain/format/amounts';
import type { DecimalString } from '../../../../domain/money/decimal';
import { InsetPanel } from '../../../components/Card';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { useAmountMask } from '../hooks/useAmountMask';

interface WithdrawalLimitsProps {
  symbol: string;
  maxAmount: DecimalString;
  reviewAllowanceKrw: DecimalString;
}

export function WithdrawalLimits({
  symbol,
  maxAmount,
  reviewAllowanceKrw,
}: WithdrawalLimitsProps) {
  const { t } = useTranslation();
  const { maskAmount } = useAmountMask();
  return (
    <InsetPanel>
      <KeyValueRow
        emphasized
        label={t('transfers.withdrawal.withdrawable')}
        value={maskAmount(formatAssetAmount(maxAmount, symbol))}
      />
      <KeyValueRow
        label={t('transfers.withdrawal.reviewAllowance')}
        value={maskAmount(formatKrwAmount(reviewAllowanceKrw))}
      />
    </InsetPanel>
  );
}
