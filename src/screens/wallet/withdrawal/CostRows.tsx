import { useTranslation } from 'react-i18next';
import { formatAssetAmount } from '../../../../domain/format/amounts';
import type { DecimalString } from '../../../../domain/money/decimal';
import { calculateWithdrawalTotal } from '../../../../domain/transfers/withdrawalAmount';
import { KeyValueRow } from '../../../components/KeyValueRow';

interface CostRowsProps {
  symbol: string;
  /** Absent until the user has entered a number. */
  amount: DecimalString | undefined;
  fee: DecimalString;
}

/** Never masked: the user must see what they are about to confirm. */
export function CostRows({ symbol, amount, fee }: CostRowsProps) {
  const { t } = useTranslation();
  const formatCost = (value: DecimalString | undefined) =>
    value === undefined ? '–' : formatAssetAmount(value, symbol);
  return (
    <>
      <KeyValueRow
        label={t('transfers.withdrawal.received')}
        value={formatCost(amount)}
      />
      <KeyValueRow label={t('transfers.fee')} value={formatCost(fee)} />
      <KeyValueRow
        emphasized
        label={t('transfers.total')}
        value={formatCost(amount && calculateWithdrawalTotal({ amount, fee }))}
      />
    </>
  );
}
