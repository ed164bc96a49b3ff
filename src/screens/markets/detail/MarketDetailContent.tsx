import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { DecimalString } from '../../../../domain/money/decimal';
import type { Market } from '../../../../domain/reference/types';
import type { Side } from '../../../../domain/trading/types';
import { UnderlineTabs } from '../../../components/UnderlineTabs';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { useStores } from '../../../hooks/useStores';
import { PAGE_MARGIN, size } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';
import {
  createAmendRequest,
  type TicketRequest,
} from '../../orders/ticket/ticketRequest';
import { useMarketOrders } from '../../orders/useMarketOrders';
import { MarketChart } from '../chart/MarketChart';
import { MarketOrderList } from './MarketOrderList';
import { OrderBookTable } from './OrderBookTable';
import { CompactPrice, PriceSummary } from './PriceSummary';
import { RecentTradeTable } from './RecentTradeTable';

const PINNED_PRICE_HEIGHT = 32;
const PINNED_HEIGHT = PINNED_PRICE_HEIGHT + size.touchTarget;

type DetailTab = 'book' | 'trades' | 'orders';

interface MarketDetailContentProps {
  market: Market;
  onOpenTicket: (request: TicketRequest) => void;
}

export function MarketDetailContent({
  market,
  onOpenTicket,
}: MarketDetailContentProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const refreshControl = useRefreshControl(useStores().marketData.reconnect);
  const orders = useMarketOrders(market.id);
  const scrollViewRef = useRef<ScrollView>(null);
  const [tab, setTab] = useState<DetailTab>('book');
  const [viewportHeight, setViewportHeight] = useState(PINNED_HEIGHT);
  const [tabsOffset, setTabsOffset] = useState(Infinity);
  const [areTabsPinned, setAreTabsPinned] = useState(false);

  // A tap on an ask buys from it, and a tap on a bid sells to it.
  const openTicketAtLevel = useCallback(
    (levelSide: Side, price: DecimalString) =>
      onOpenTicket({
        marketId: market.id,
        side: levelSide === 'buy' ? 'sell' : 'buy',
        price,
      }),
    [market.id, onOpenTicket],
  );

  /** Shows the tab from its first row, and leaves pinned tabs pinned. */
  function selectTab(nextTab: DetailTab) {
    setTab(nextTab);
    if (areTabsPinned) {
      scrollViewRef.current?.scrollTo({
        y: tabsOffset - PINNED_PRICE_HEIGHT + 1,
        animated: false,
      });
    }
  }

  const tabs = (
    <UnderlineTabs
      options={[
        { value: 'book', label: t('markets.book.title') },
        { value: 'trades', label: t('markets.trades.title') },
        {
          value: 'orders',
          label: `${t('markets.myOrders')} ${orders.data?.length || ''}`.trim(),
        },
      ]}
      value={tab}
      onChange={selectTab}
    />
  );

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        refreshControl={refreshControl}
        onLayout={({ nativeEvent }) =>
          setViewportHeight(nativeEvent.layout.height)
        }
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setAreTabsPinned(
            nativeEvent.contentOffset.y + PINNED_PRICE_HEIGHT >= tabsOffset,
          )
        }
      >
        <View style={styles.summary}>
          <PriceSummary market={market} />
        </View>
        <MarketChart market={market} />
        <View
          aria-hidden={areTabsPinned}
          onLayout={({ nativeEvent }) => setTabsOffset(nativeEvent.layout.y)}
        >
          {tabs}
        </View>
        {/* Fills the page, so that switching tabs leaves them pinned. */}
        <View
          style={[
            styles.table,
            { minHeight: viewportHeight - PINNED_HEIGHT + 1 },
          ]}
        >
          {tab === 'book' && (
            <OrderBookTable
              market={market}
              ownOrders={orders.data ?? []}
              onSelectLevel={openTicketAtLevel}
            />
          )}
          {tab === 'trades' && <RecentTradeTable market={market} />}
          {tab === 'orders' && (
            <MarketOrderList
              orders={orders}
              onAmend={order => onOpenTicket(createAmendRequest(order))}
            />
          )}
        </View>
      </ScrollView>
      {areTabsPinned && (
        <View style={styles.pinnedTabs}>
          <View style={styles.pinnedPrice}>
            <CompactPrice market={market} />
          </View>
          {tabs}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  summary: { paddingHorizontal: PAGE_MARGIN, paddingBottom: 12 },
  table: {
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: 4,
  },
  pinnedTabs: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
  },
  pinnedPrice: {
    height: PINNED_PRICE_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: PAGE_MARGIN,
  },
}));
