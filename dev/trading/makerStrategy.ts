import { Decimal, type DecimalString } from '../../domain/money/decimal';
import {
  createCancelCommand,
  type ParsedOrderCommand,
} from '../../domain/trading/commands';
import { stepPrice } from '../../domain/trading/ticket/ticketPrices';
import type { Order, Side } from '../../domain/trading/types';
import { toPlaceCommand } from './toPlaceCommand';
import { drawQty, getLevelSpacing, type MarketModel } from './marketModel';
import { SIMULATED_MAKER_ID } from './simulatedAccounts';
import { isCrossingFairPrice } from './takerStrategy';

/** Per side. One price move leaves at least the 15 published levels. */
const MIN_QUOTE_COUNT = 22;
const MAX_QUOTE_COUNT = 30;

const MEDIAN_QUOTE_VALUE_KRW = 5_000_000;

/** Valid prices at uneven distances, from `startPrice` away from the spread. */
function drawQuotePrices(
  model: MarketModel,
  side: Side,
  startPrice: DecimalString,
  count: number,
): DecimalString[] {
  const { market, random } = model;
  const extraSpacing = getLevelSpacing(model) - Number(market.tickSize);
  const prices: DecimalString[] = [];
  while (prices.length < count) {
    const gap = 2 * extraSpacing * random() * (side === 'buy' ? -1 : 1);
    const offsetPrice = Decimal.add(prices.at(-1) ?? startPrice, gap).toFixed();
    prices.push(stepPrice(offsetPrice, side === 'buy' ? 'down' : 'up', market));
  }
  return prices;
}

function planSide(
  model: MarketModel,
  side: Side,
  quotes: Order[],
): ParsedOrderCommand[] {
  const getDistance = (price: DecimalString) =>
    Math.abs(Number(price) - model.fairPrice);
  const fairPrice = String(model.fairPrice);
  const ladder = quotes
    .filter(quote => quote.side === side)
    .sort((a, b) => getDistance(a.price) - getDistance(b.price));
  const bestDistance = ladder[0] ? getDistance(ladder[0].price) : Infinity;

  const innerPrices = drawQuotePrices(
    model,
    side,
    fairPrice,
    MIN_QUOTE_COUNT,
  ).filter(
    price => getDistance(price) <= bestDistance - getLevelSpacing(model) / 2,
  );
  const outerPrices = drawQuotePrices(
    model,
    side,
    ladder.at(-1)?.price ?? fairPrice,
    MIN_QUOTE_COUNT - innerPrices.length - ladder.length,
  );
  const placements = [...innerPrices, ...outerPrices].map(price =>
    toPlaceCommand({
      marketId: model.market.id,
      side,
      orderType: 'post_only',
      price,
      qty: drawQty(model, price, MEDIAN_QUOTE_VALUE_KRW),
    }),
  );
  const surplusQuotes = ladder.slice(MAX_QUOTE_COUNT - innerPrices.length);
  return [...placements, ...surplusQuotes.map(createCancelCommand)];
}

/** Restores the maker's quotes, once the taker has taken the crossing ones. */
export function planMakerCommands(
  model: MarketModel,
  restingOrders: readonly Order[],
): ParsedOrderCommand[] {
  const quotes = restingOrders.filter(
    order =>
      order.userId === SIMULATED_MAKER_ID && !isCrossingFairPrice(order, model),
  );
  return [
    ...planSide(model, 'buy', quotes),
    ...planSide(model, 'sell', quotes),
  ];
}
