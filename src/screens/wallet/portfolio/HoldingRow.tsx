import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  formatAssetAmount,
  formatAveragePrice,
  formatKrwAmount,
} from '../../../../domain/format/amounts';
import {
  valueHolding,
  type Holding,
} from '../../../../domain/portfolio/valuation';
import { getMarketId } from '../../../../domain/reference/marketId';
import { KRW } from '../../../../domain/reference/types';
import { AppText } from '../../../components/AppText';
import { CoinIcon } from '../../../components/CoinIcon';
import { Column } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { useLastPrice } from '../../../hooks/useMarketData';
import { PnlText } from '../components/PnlText';
import { SplitRow } from '../components/SplitRow';
import { useAmountMask } from '../hooks/useAmountMask';
import { useAssetName } from '../hooks/useAssetName';

/** Subscribes to its own price, so a tick renders no other row. */
export const HoldingRow = memo(function HoldingRow({
  holding,
}: {
  holding: Holding;
}) {
  const { symbol, locked, avgCostKrw } = holding;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { maskAmount } = useAmountMask();
  const name = useAssetName(symbol);
  const { qty, valueKrw, unrealised } = valueHolding(
    holding,
    useLastPrice(getMarketId(symbol)),
  );
  return (
    <Touchable
      onPress={() => navigation.navigate('AssetDetail', { symbol })}
      style={styles.row}
    >
      <CoinIcon symbol={symbol} />
      <Column fill>
        <SplitRow>
          <AppText size={16} weight={600}>
            {name}
          </AppText>
          {valueKrw === undefined ? (
            <AppText color="textMuted">{t('wallet.noPrice')}</AppText>
          ) : (
            <AppText size={16} weight={600}>
              {maskAmount(formatKrwAmount(valueKrw))}
            </AppText>
          )}
        </SplitRow>
        {symbol !== KRW && (
          <SplitRow>
            <AppText size={13} color="textMuted">
              {maskAmount(formatAssetAmount(qty, symbol))}
            </AppText>
            {unrealised && <PnlText pnl={unrealised} size={13} weight={500} />}
          </SplitRow>
        )}
        {symbol !== KRW && avgCostKrw !== undefined && (
          <AppText size={13} color="textMuted">
            {t('wallet.averageCost', {
              price: maskAmount(formatAveragePrice(avgCostKrw)),
            })}
          </AppText>
        )}
        {symbol === KRW && locked !== '0' && (
          <AppText size={13} color="textMuted">
            {t('wallet.availableAmount', {
              amount: maskAmount(formatKrwAmount(holding.available)),
            })}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
  },
});
