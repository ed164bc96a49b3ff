import { sumAmounts, type DecimalString } from '../../domain/money/decimal';
import { stepPrice } from '../../domain/trading/ticket/ticketPrices';
import type { OrderTerms, Side } from '../../domain/trading/types';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { createSeededRandom } from '../random/createSeededRandom';
import { commitUserCommands, placeUserOrders } from './commitUserCommands';
import { planMakerCommands } from './makerStrategy';
import type { MarketModel } from './marketModel';
import { readMarketModel } from './readMarketModel';
import {
  SIMULATED_MAKER_ID,
  SIMULATED_TAKER_ID,
  createMissingSimulatedAccounts,
} from './simulatedAccounts';
import { drawTradeQty, getCounterTerms } from './takerStrategy';

const TRADE_COUNT = 15;

/** Trades at the last price and one tick above it, ending at the last price. */
async function seedRecentTrades(
  dependencies: ServerDependencies,
  model: MarketModel,
) {
  const { market, random } = model;
  const createQuote = (side: Side, price: DecimalString): OrderTerms => ({
    marketId: market.id,
    orderType: 'limit',
    side,
    price,
  });
  const bid = createQuote('buy', String(model.fairPrice));
  const ask = createQuote('sell', stepPrice(bid.price, 'up', market));
  const takerOrders = [
    ask,
    ...Array.from({ length: TRADE_COUNT - 2 }, () =>
      random() < 0.5 ? bid : ask,
    ),
    bid,
  ].map(quote => getCounterTerms(quote, drawTradeQty(model, quote.price)));
  const quotes = [bid, ask].map(quote => ({
    ...quote,
    qty: sumAmounts(
      takerOrders
        .filter(({ price }) => price === quote.price)
        .flatMap(({ qty }) => qty ?? []),
    ),
  }));

  await placeUserOrders(dependencies, SIMULATED_MAKER_ID, quotes);
  await placeUserOrders(dependencies, SIMULATED_TAKER_ID, takerOrders);
}

/** Gives a market recent trades and a full book. Its last price stays the same. */
export async function seedOrderBook(
  dependencies: ServerDependencies,
  marketId: string,
): Promise<void> {
  await createMissingSimulatedAccounts(dependencies);
  const model = await readMarketModel(
    dependencies,
    marketId,
    createSeededRandom(marketId),
  );
  await seedRecentTrades(dependencies, model);
  await commitUserCommands(
    dependencies,
    SIMULATED_MAKER_ID,
    planMakerCommands(model, []),
  );
}
