import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  formatAveragePrice,
  formatKrwAmount,
  formatRate,
  formatSignedAmount,
} from '../../../../domain/format/amounts';
import type { DecimalString } from '../../../../domain/money/decimal';
import { AppText } from '../../../components/AppText';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { Column, Row } from '../../../components/Layout';
import { StatusChip } from '../../../components/StatusChip';
import { getLocalName, useLanguage } from '../../../hooks/useLanguage';
import { getChangeColor, type ColorName } from '../../../theme/theme';
import type { OrderForm } from './useOrderForm';

const NO_VALUE = '–';

const formatOptional = (
  amount: DecimalString | undefined,
  format: (amount: DecimalString) => string,
) => (amount === undefined ? NO_VALUE : format(amount));

interface EstimateProps {
  label: string;
  value: string;
  color?: ColorName;
  align: 'flex-start' | 'center' | 'flex-end';
}

function Estimate({ label, value, color, align }: EstimateProps) {
  return (
    <Column fill align={align} accessible aria-label={`${label}, ${value}`}>
      <AppText
        size={12}
        color="textMuted"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
      <AppText
        size={13}
        weight={600}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
    </Column>
  );
}

/** What the order is expected to cost. Its height never changes. */
export function TicketSummary({
  form: { side, preview, context },
}: {
  form: OrderForm;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { feePlan } = context;
  const liquidity = preview?.liquidity;
  const rates = {
    maker: [feePlan.makerRate],
    taker: [feePlan.takerRate],
    mixed: [feePlan.makerRate, feePlan.takerRate],
  };
  const feeLabel = t('ticket.fee', {
    plan: getLocalName(feePlan, language),
    rate: rates[liquidity ?? 'mixed'].map(formatRate).join('–'),
  });

  return (
    <Column gap={4} style={styles.summary}>
      <Row gap={4}>
        <Estimate
          align="flex-start"
          label={t('ticket.averagePrice')}
          value={formatOptional(preview?.avgFillPrice, formatAveragePrice)}
        />
        {side === 'buy' ? (
          <>
            <Estimate
              align="center"
              label={t('ticket.newAverageCost')}
              value={formatOptional(preview?.newAvgCostKrw, formatAveragePrice)}
            />
            <Estimate
              align="flex-end"
              label={t('ticket.breakEven')}
              value={formatOptional(
                preview?.breakEvenPrice,
                formatAveragePrice,
              )}
            />
          </>
        ) : (
          <Estimate
            align="flex-end"
            label={t('orders.realisedPnl')}
            value={formatOptional(preview?.realisedPnlKrw, amount =>
              formatSignedAmount(amount, 0),
            )}
            color={getChangeColor(preview?.realisedPnlKrw)}
          />
        )}
      </Row>
      <Column justify="center" style={styles.feeRow}>
        <KeyValueRow
          label={feeLabel}
          value={formatOptional(preview?.feeKrw, formatKrwAmount)}
          beforeValue={
            liquidity && (
              <StatusChip
                label={t(`orders.liquidity.${liquidity}`)}
                tone={liquidity === 'maker' ? 'success' : 'neutral'}
              />
            )
          }
        />
      </Column>
      {side === 'buy' ? (
        <KeyValueRow
          label={t('ticket.reserved')}
          value={formatOptional(preview?.reservedAmount, formatKrwAmount)}
        />
      ) : (
        <KeyValueRow
          label={t('ticket.proceeds')}
          value={formatOptional(preview?.settledKrw, formatKrwAmount)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: 4 },
  feeRow: { minHeight: 24 },
});
