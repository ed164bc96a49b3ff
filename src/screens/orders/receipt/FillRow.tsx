import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  formatAssetAmount,
  formatKrwAmount,
} from '../../../../domain/format/amounts';
import { getBaseSymbol } from '../../../../domain/reference/marketId';
import type { Fill } from '../../../../domain/trading/types';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { useKrwPriceFormat } from '../orderFormat';

export function FillRow({ fill }: { fill: Fill }) {
  const { t } = useTranslation();
  const { formatShortDate, formatClockSeconds } = useTimeFormat();
  const formatKrwPrice = useKrwPriceFormat(fill.marketId);
  return (
    <Column accessible gap={2} style={styles.row}>
      <Row gap={8} justify="space-between">
        <AppText weight={600}>
          {formatAssetAmount(fill.qty, getBaseSymbol(fill.marketId))}
        </AppText>
        <AppText weight={600}>{formatKrwPrice(fill.price)}</AppText>
      </Row>
      <Row gap={8} justify="space-between">
        <AppText
          size={13}
          color="textMuted"
        >{`${formatShortDate(fill.ts)} ${formatClockSeconds(fill.ts)}`}</AppText>
        <AppText size={13} color="textMuted" align="right">
          {t('orders.receipt.fillFee', {
            liquidity: t(`orders.liquidity.${fill.liquidity}`),
            fee: formatKrwAmount(fill.fee),
          })}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 8 } });
