import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatAmount,
  formatPrice,
  formatSignedPercent,
} from '../../../../../domain/format/amounts';
import { calculateChangePct } from '../../../../../domain/marketData/ticker';
import type { Candle } from '../../../../../domain/marketData/types';
import type { DecimalString } from '../../../../../domain/money/decimal';
import { Column, Row } from '../../../../components/Layout';
import { getChangeColor, type ColorName } from '../../../../theme/theme';
import { createThemedStyles } from '../../../../theme/useTheme';
import { ChartText } from '../labels/ChartText';

const PRICE_FIELDS = ['open', 'high', 'low', 'close'] as const;

interface TooltipRowProps {
  label: string;
  value: string;
  color?: ColorName;
}

function TooltipRow({ label, value, color = 'text' }: TooltipRowProps) {
  return (
    <Row gap={12} justify="space-between">
      <ChartText>{label}</ChartText>
      <ChartText weight={600} color={color}>
        {value}
      </ChartText>
    </Row>
  );
}

interface CandleTooltipProps {
  candle: Candle;
  tickSize: DecimalString;
}

export const CandleTooltip = memo(function CandleTooltip({
  candle,
  tickSize,
}: CandleTooltipProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const changePct = calculateChangePct(candle.open, candle.close);
  return (
    <Column testID="candle-tooltip" gap={4} style={styles.tooltip}>
      {PRICE_FIELDS.map(field => (
        <TooltipRow
          key={field}
          label={t(`chart.prices.${field}`)}
          value={formatPrice(candle[field], tickSize)}
        />
      ))}
      <TooltipRow
        label={t('chart.change')}
        value={formatSignedPercent(changePct)}
        color={getChangeColor(changePct)}
      />
      <TooltipRow
        label={t('chart.volume')}
        value={formatAmount(candle.volume)}
      />
    </Column>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  tooltip: {
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
}));
