import { SEQUENCES_PER_MS } from '../../../domain/ledger/Ledger';
import { readStatementRows } from '../../../functions/src/portfolio/readStatementRows';
import { placeOrder } from '../../support/orderCommands';
import {
  startHostedExchange,
  type HostedExchange,
} from '../../support/startHostedExchange';

let exchange: HostedExchange;
let buyerId: string;
let startSequence: number;

beforeAll(async () => {
  exchange = await startHostedExchange();
  const seller = await exchange.createUser({ balances: { BTC: '1' } });
  const buyer = await exchange.createUser({ balances: { KRW: '2000000' } });
  exchange.clock.advanceTime(60_000);
  startSequence = exchange.clock.now() * SEQUENCES_PER_MS;
  await placeOrder(seller, { side: 'sell', qty: '1' });
  await placeOrder(buyer);
  await placeOrder(buyer);
  buyerId = buyer.userId;
});

afterAll(() => exchange.stop());

function readTwoTrades(maxTradeCount: number) {
  const range = { start: startSequence, end: Number.MAX_SAFE_INTEGER };
  return readStatementRows(
    {
      ...exchange.dependencies,
      userId: buyerId,
      symbols: ['BTC', 'KRW'],
      range,
    },
    maxTradeCount,
  );
}

it('reads a period that has exactly the maximum count of trades', async () => {
  expect(await readTwoTrades(2)).toHaveLength(2);
});

it('refuses a period with one trade too many, and names the limit', async () => {
  await expect(readTwoTrades(1)).rejects.toMatchObject({
    code: 'statement_too_large',
    details: { limit: 1 },
  });
});
