import { useTranslation } from 'react-i18next';
import { useDerivedValue } from 'react-native-reanimated';
import { formatPrice } from '../../../../domain/format/amounts';
import {
  subtractAmounts,
  type DecimalString,
} from '../../../../domain/money/decimal';
import type { Market } from '../../../../domain/reference/types';
import type {
  BookLevel,
  Order,
  OrderBook,
  Side,
} from '../../../../domain/trading/types';
import { EmptyState } from '../../../components/EmptyState';
import { Column, Row } from '../../../components/Layout';
import { useLiveDocument } from '../../../hooks/useLiveData';
import { BookLevelRow } from './BookLevelRow';
import { ColumnHeadings } from './ColumnHeadings';
import { LiveTable } from './LiveTable';

/**
 * The quantity of a full-width bar: the largest level, rounded up to a power
 * of √2 so that most updates leave the other bars unchanged.
 */
function useDepthScale({ bids, asks }: OrderBook) {
  const maxQty = Math.max(
    ...[...bids, ...asks].map(level => Number(level.qty)),
  );
  const depthScale = Math.SQRT2 ** Math.ceil(2 * Math.log2(maxQty));
  return useDerivedValue(() => depthScale);
}

interface OrderBookTableProps {
  market: Market;
  ownOrders: readonly Order[];
  onSelectLevel: (levelSide: Side, price: DecimalString) => void;
}

function BookLevels({
  book,
  market,
  ownOrders,
  onSelectLevel,
}: OrderBookTableProps & { book: OrderBook }) {
  const { t } = useTranslation();
  const depthScale = useDepthScale(book);
  const ownPrices = new Set(
    ownOrders
      .filter(order => order.bookPriority !== undefined)
      .map(order => order.price),
  );
  const [bestBid] = book.bids;
  const [bestAsk] = book.asks;
  const spread =
    bestBid &&
    bestAsk &&
    formatPrice(subtractAmounts(bestAsk.price, bestBid.price), market.tickSize);

  const renderSide = (side: Side, levels: BookLevel[]) => (
    <Column fill>
      {levels.map(level => (
        <BookLevelRow
          key={level.price}
          {...level}
          side={side}
          tickSize={market.tickSize}
          depthScale={depthScale}
          hasOwnOrder={ownPrices.has(level.price)}
          onSelect={onSelectLevel}
        />
      ))}
    </Column>
  );

  return (
    <>
      <ColumnHeadings
        left={t('markets.book.bid', { symbol: market.base })}
        centre={t('markets.book.spread', { spread: spread ?? '–' })}
        right={t('markets.book.ask', { symbol: market.base })}
      />
      <Row gap={2} align="flex-start">
        {renderSide('buy', book.bids)}
        {renderSide('sell', book.asks)}
      </Row>
    </>
  );
}

export function OrderBookTable(props: OrderBookTableProps) {
  const { t } = useTranslation();
  const orderBook = useLiveDocument('orderbook', props.market.id);
  return (
    <LiveTable loadable={orderBook}>
      {book =>
        book && book.bids.length + book.asks.length > 0 ? (
          <BookLevels {...props} book={book} />
        ) : (
          <EmptyState
            icon="book-open-outline"
            title={t('markets.book.emptyTitle')}
            message={t('markets.book.emptyMessage')}
          />
        )
      }
    </LiveTable>
  );
}
