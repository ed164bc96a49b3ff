import { createSeededRandom } from '../../../dev/random/createSeededRandom';
import { seedOrderBook } from '../../../dev/trading/seedOrderBook';
import { TradingSimulator } from '../../../dev/trading/TradingSimulator';
import { placeOrder } from '../../support/orderCommands';
import { createTrader, exchange, setUpExchange } from './tradingFixtures';

setUpExchange();

beforeEach(() => seedOrderBook(exchange.dependencies, 'btc_krw'));

async function simulateSteps(stepCount: number) {
  const simulator = new TradingSimulator(
    exchange.dependencies,
    exchange.functionsUrl,
    createSeededRandom('1'),
  );
  for (let index = 0; index < stepCount; index++) {
    exchange.clock.advanceTime(2000);
    await simulator.advanceMarket('btc_krw');
  }
}

it('keeps 15 levels on each side while the price moves', async () => {
  await simulateSteps(8);

  const book = await exchange.readDocument('orderbook', 'btc_krw');
  expect([book?.bids.length, book?.asks.length]).toEqual([15, 15]);
});

it.each([
  ['94900000', 'filled'],
  ['94000000', 'open'],
])("leaves a customer's bid at %s %s", async (price, expectedState) => {
  const { id } = await placeOrder(await createTrader(), { price });

  await simulateSteps(6);

  expect((await exchange.readDocument('orders', id))?.state).toBe(
    expectedState,
  );
});
