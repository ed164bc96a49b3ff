import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  formatPrice,
  formatSignedPercent,
  formatTurnover,
} from '../../../../domain/format/amounts';
import type { Asset, Market } from '../../../../domain/reference/types';
import { AppText } from '../../../components/AppText';
import { CoinIcon } from '../../../components/CoinIcon';
import { Column } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { getLocalName, useLanguage } from '../../../hooks/useLanguage';
import { useMarketData, useTicker } from '../../../hooks/useMarketData';
import { getChangeColor } from '../../../theme/theme';
import { size } from '../../../theme/tokens';
import { PriceFlash } from '../PriceFlash';
import { Sparkline } from './Sparkline';

/** Below this width, in points at 100% text size, the name needs the room. */
const MIN_SPARKLINE_WINDOW_WIDTH = 350;

export const MarketRow = memo(function MarketRow({
  market,
  asset,
}: {
  market: Market;
  asset: Asset;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { width, fontScale } = useWindowDimensions();
  const ticker = useTicker(market.id);
  const isStale = useMarketData(state => state.feedState === 'stale');
  const changeColor = isStale
    ? 'textMuted'
    : getChangeColor(ticker?.change24hPct);
  const name = getLocalName(asset, language);
  const price = ticker
    ? formatPrice(ticker.last, market.tickSize)
    : t('markets.noTrades');
  const change = ticker && formatSignedPercent(ticker.change24hPct);
  const turnover = ticker && formatTurnover(ticker.turnover24h, language);
  const isHalted = market.status === 'halted';
  const note = isHalted ? t('markets.halted') : turnover;

  return (
    <Touchable
      aria-label={[name, price, change, note].filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate('MarketDetail', { marketId: market.id })
      }
      style={styles.row}
    >
      <CoinIcon symbol={asset.symbol} />
      <Column fill>
        <AppText size={16} weight={600} numberOfLines={1}>
          {name}
        </AppText>
        <AppText
          size={13}
          color={isHalted ? 'warning' : 'textMuted'}
          numberOfLines={1}
        >
          {[asset.symbol, note].filter(Boolean).join(' · ')}
        </AppText>
      </Column>
      {ticker && width / fontScale >= MIN_SPARKLINE_WINDOW_WIDTH && (
        <Sparkline prices={ticker.sparkline} color={changeColor} />
      )}
      {ticker ? (
        <Column align="flex-end" style={styles.price}>
          <PriceFlash key={market.id} price={ticker.last}>
            <AppText size={16} weight={600}>
              {price}
            </AppText>
          </PriceFlash>
          <AppText size={13} weight={500} color={changeColor}>
            {change}
          </AppText>
        </Column>
      ) : (
        <AppText color="textMuted">{price}</AppText>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: size.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  price: { minWidth: 98 },
});
