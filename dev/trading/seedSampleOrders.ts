import { Decimal, type DecimalString } from '../../domain/money/decimal';
import { HOUR_MS } from '../../domain/time/duration';
import { createCancelCommand } from '../../domain/trading/commands';
import { roundToTick } from '../../domain/trading/ticket/ticketPrices';
import type { OrderTerms, Side } from '../../domain/trading/types';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import {
  getDocumentRef,
  requireDocument,
} from '../../functions/src/core/firestore';
import { commitUserCommands, placeUserOrders } from './commitUserCommands';
import {
  SIMULATED_TAKER_ID,
  createMissingSimulatedAccounts,
} from './simulatedAccounts';
import { getCounterTerms } from './takerStrategy';

type SampleOrder = [
  ageHours: number,
  marketId: string,
  side: Side,
  lastPriceFactor: number,
  qty: DecimalString,
  outcome: { filledQty?: DecimalString; isCancelled?: boolean },
];

/** Oldest first. The open ones are too far from the price to fill soon. */
const SAMPLE_ORDERS: SampleOrder[] = [
  [121.3, 'sol_krw', 'buy', 0.94, '4', { filledQty: '4' }],
  [73.8, 'btc_krw', 'buy', 0.97, '0.01', { filledQty: '0.01' }],
  [50.1, 'ada_krw', 'buy', 0.9, '500', { isCancelled: true }],
  [26.6, 'sol_krw', 'sell', 0.96, '1.5', { filledQty: '1.5' }],
  [20.4, 'btc_krw', 'buy', 0.98, '0.01', { filledQty: '0.004' }],
  [5.2, 'btc_krw', 'sell', 0.995, '0.008', { filledQty: '0.008' }],
  [2.7, 'xrp_krw', 'sell', 1.06, '120', {}],
  [0.6, 'eth_krw', 'buy', 0.97, '0.25', {}],
];

async function seedSampleOrder(
  dependencies: ServerDependencies,
  userId: string,
  [ageHours, marketId, side, lastPriceFactor, qty, outcome]: SampleOrder,
) {
  const { firestore, clock } = dependencies;
  const market = await requireDocument(dependencies, 'markets', marketId);
  const ticker = await requireDocument(dependencies, 'tickers', marketId);
  const price = roundToTick(
    Decimal.mul(ticker.last, lastPriceFactor),
    'down',
    market,
  );
  const terms: OrderTerms = { marketId, side, orderType: 'limit', price, qty };
  const backdated = {
    ...dependencies,
    clock: { now: () => clock.now() - Math.round(ageHours * HOUR_MS) },
  };

  const orders = await placeUserOrders(backdated, userId, [terms]);
  if (outcome.isCancelled) {
    await commitUserCommands(
      backdated,
      userId,
      orders.map(createCancelCommand),
    );
  }
  if (outcome.filledQty) {
    await placeUserOrders(backdated, SIMULATED_TAKER_ID, [
      getCounterTerms(terms, outcome.filledQty),
    ]);
    // A trade of the past must not become the market's latest.
    await getDocumentRef(firestore, 'tickers', marketId).set(ticker);
    await getDocumentRef(firestore, 'recentTrades', marketId).delete();
  }
}

/**
 * Gives a user open, partly filled and finished orders. The user needs
 * 5,000,000 KRW and 120 XRP; the markets need tickers and empty books.
 */
export async function seedSampleOrders(
  dependencies: ServerDependencies,
  userId: string,
): Promise<void> {
  await createMissingSimulatedAccounts(dependencies);
  for (const sampleOrder of SAMPLE_ORDERS) {
    await seedSampleOrder(dependencies, userId, sampleOrder);
  }
}
