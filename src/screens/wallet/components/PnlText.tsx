import {
  formatSignedAmount,
  formatSignedPercent,
} from '../../../../domain/format/amounts';
import type { DecimalString } from '../../../../domain/money/decimal';
import { KRW } from '../../../../domain/reference/types';
import { AppText, type AppTextProps } from '../../../components/AppText';
import { useAmountMask } from '../hooks/useAmountMask';

interface PnlTextProps extends AppTextProps {
  pnl: { pnlKrw: DecimalString; pnlPct?: DecimalString };
  hasUnit?: boolean;
}

/** A gain or loss in its colour: "+40,000 KRW (+10.00%)". */
export function PnlText({
  pnl: { pnlKrw, pnlPct },
  hasUnit = true,
  ...textProps
}: PnlTextProps) {
  const { maskAmount, getChangeColor } = useAmountMask();
  const unit = hasUnit ? ` ${KRW}` : '';
  const percentage =
    pnlPct === undefined ? '' : ` (${formatSignedPercent(pnlPct)})`;
  return (
    <AppText weight={600} color={getChangeColor(pnlKrw)} {...textProps}>
      {maskAmount(formatSignedAmount(pnlKrw) + unit + percentage)}
    </AppText>
  );
}
