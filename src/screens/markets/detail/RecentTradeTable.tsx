import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatPrice } from '../../../../domain/format/amounts';
import type { PublicTrade } from '../../../../domain/marketData/types';
import type { Market } from '../../../../domain/reference/types';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { useLiveDocument } from '../../../hooks/useLiveData';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { getSideColor } from '../../../theme/theme';
import { BOOK_ROW_HEIGHT } from './BookLevelRow';
import { ColumnHeadings } from './ColumnHeadings';
import { formatMarketQty } from './formatMarketQty';
import { LiveTable } from './LiveTable';

const TradeRow = memo(function TradeRow({
  price,
  qty,
  takerSide,
  ts,
  tickSize,
}: PublicTrade & Pick<Market, 'tickSize'>) {
  const { t } = useTranslation();
  const { formatClockSeconds } = useTimeFormat();
  const color = getSideColor(takerSide);
  const texts = {
    time: formatClockSeconds(ts),
    price: formatPrice(price, tickSize),
    qty: formatMarketQty(qty),
  };
  return (
    <Row
      accessible
      aria-label={t(`markets.trades.row.${takerSide}`, texts)}
      style={styles.row}
    >
      <AppText size={13} color="textMuted" style={styles.side}>
        {texts.time}
      </AppText>
      <Icon
        name={takerSide === 'buy' ? 'menu-up' : 'menu-down'}
        size={18}
        color={color}
      />
      <AppText weight={600} color={color}>
        {texts.price}
      </AppText>
      <AppText size={13} align="right" style={styles.side}>
        {texts.qty}
      </AppText>
    </Row>
  );
});

export function RecentTradeTable({ market }: { market: Market }) {
  const { t } = useTranslation();
  const recentTrades = useLiveDocument('recentTrades', market.id);
  return (
    <LiveTable loadable={recentTrades}>
      {document =>
        document ? (
          <>
            <ColumnHeadings
              left={t('markets.trades.time')}
              centre={t('markets.trades.price')}
              right={t('markets.trades.qty', { symbol: market.base })}
            />
            {document.trades.map(trade => (
              <TradeRow
                key={trade.sequence}
                {...trade}
                tickSize={market.tickSize}
              />
            ))}
          </>
        ) : (
          <EmptyState
            icon="swap-horizontal"
            title={t('markets.noTrades')}
            message={t('markets.trades.emptyMessage')}
          />
        )
      }
    </LiveTable>
  );
}

const styles = StyleSheet.create({
  row: { height: BOOK_ROW_HEIGHT },
  side: { flex: 1 },
});
