import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  formatPrice,
  formatSignedAmount,
  formatSignedPercent,
} from '../../../../domain/format/amounts';
import type { DecimalString } from '../../../../domain/money/decimal';
import type { Market } from '../../../../domain/reference/types';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useTicker } from '../../../hooks/useMarketData';
import { getChangeColor } from '../../../theme/theme';
import { PriceFlash } from '../PriceFlash';
import { formatMarketQty } from './formatMarketQty';

/** Below this, at normal text size, a large price reaches the daily figures. */
const MIN_LARGE_PRICE_WINDOW_WIDTH = 360;

function DailyFigure({ label, value }: { label: string; value: string }) {
  return (
    <Row
      gap={12}
      justify="space-between"
      accessible
      aria-label={`${label}, ${value}`}
    >
      <AppText size={12} color="textMuted">
        {label}
      </AppText>
      <AppText size={12} weight={500}>
        {value}
      </AppText>
    </Row>
  );
}

/** The last price with its 24-hour change, high, low and volume. */
export function PriceSummary({ market }: { market: Market }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_LARGE_PRICE_WINDOW_WIDTH;
  const ticker = useTicker(market.id);
  if (!ticker) {
    return (
      <AppText size={24} weight={700} color="textMuted">
        {t('markets.noPrice')}
      </AppText>
    );
  }
  const formatOptionalPrice = (price?: DecimalString) =>
    price ? formatPrice(price, market.tickSize) : '–';
  return (
    <Row gap={12} justify="space-between">
      <Column fill align="flex-start">
        <PriceFlash price={ticker.last}>
          <AppText
            size={isCompact || isNarrow ? 24 : 32}
            weight={700}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatPrice(ticker.last, market.tickSize)}
          </AppText>
        </PriceFlash>
        <AppText weight={600} color={getChangeColor(ticker.change24h)}>
          {`${formatSignedAmount(ticker.change24h)} (${formatSignedPercent(ticker.change24hPct)})`}
        </AppText>
      </Column>
      <Column gap={2}>
        <DailyFigure
          label={t('markets.high')}
          value={formatOptionalPrice(ticker.high24h)}
        />
        <DailyFigure
          label={t('markets.low')}
          value={formatOptionalPrice(ticker.low24h)}
        />
        <DailyFigure
          label={t('markets.volume')}
          value={`${formatMarketQty(ticker.volume24h)} ${market.base}`}
        />
      </Column>
    </Row>
  );
}

/** One line, for when `PriceSummary` has scrolled away. */
export function CompactPrice({ market }: { market: Market }) {
  const ticker = useTicker(market.id);
  return (
    ticker && (
      <AppText size={18} weight={700} numberOfLines={1}>
        {formatPrice(ticker.last, market.tickSize)}
        <AppText
          weight={600}
          color={getChangeColor(ticker.change24h)}
        >{` ${formatSignedPercent(ticker.change24hPct)}`}</AppText>
      </AppText>
    )
  );
}
