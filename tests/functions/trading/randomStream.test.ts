import { createSeededRandom } from '../../../dev/random/createSeededRandom';
import { seedMarketHistory } from '../../../dev/marketData/seedMarketHistory';
import { fundAccount } from '../../../dev/accounts/fundAccount';
import type { Order } from '../../../domain/trading/types';
import { commitBatch } from '../../../functions/src/trading/commitBatch';
import { toUserCommand } from '../../../functions/src/trading/toUserCommand';
import {
  CommandGenerator,
  drawItem,
} from '../../support/trading/CommandGenerator';
import { InMemoryExchange } from '../../support/trading/InMemoryExchange';
import { exchange, expectNoViolations, setUpExchange } from './tradingFixtures';

const BALANCES = { KRW: '100000000', BTC: '1' };

setUpExchange();

function indexWithoutTimes(orders: Order[]) {
  return Object.fromEntries(
    orders.map(({ createdAt, updatedAt, triggeredAt, ...order }) => [
      order.id,
      order,
    ]),
  );
}

it('matches from partly read queues as from a whole book in memory', async () => {
  const random = createSeededRandom('1');
  const reference = new InMemoryExchange();
  const traders = Array.from({ length: 6 }, () => {
    const trader = reference.createTrader(BALANCES);
    return {
      ...trader,
      generator: new CommandGenerator(trader.id, reference.market, random),
    };
  });
  await seedMarketHistory(exchange.dependencies, ['btc_krw']);
  for (const { id } of traders) {
    await fundAccount(exchange.dependencies, id, {
      balances: BALANCES,
      averageCosts: { BTC: '90000000' },
    });
  }

  for (let batchIndex = 0; batchIndex < 80; batchIndex++) {
    const commands = Array.from(
      { length: drawItem(random, [1, 2, 5, 20]) },
      () => {
        const trader = drawItem(random, traders);
        return toUserCommand(trader, trader.generator.drawCommand());
      },
    );
    reference.commitBatch(commands);
    await commitBatch(exchange.dependencies, 'btc_krw', commands);
  }

  expect(indexWithoutTimes(await exchange.readDocuments('orders'))).toEqual(
    indexWithoutTimes(reference.getRecords().orders),
  );
  await expectNoViolations();
});
