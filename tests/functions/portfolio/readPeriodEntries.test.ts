import { SEQUENCES_PER_MS } from '../../../domain/ledger/Ledger';
import { readPeriodEntries } from '../../../functions/src/portfolio/readPeriodEntries';
import { placeOrder } from '../../support/orderCommands';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';

const exchange = setUpHostedExchange(startHostedExchange, { scope: 'file' });
let buyerId: string;
let startSequence: number;

beforeAll(async () => {
  const seller = await exchange.createUser({ balances: { BTC: '1' } });
  const buyer = await exchange.createUser({ balances: { KRW: '2000000' } });
  exchange.clock.advanceTime(60_000);
  startSequence = exchange.clock.now() * SEQUENCES_PER_MS;
  await placeOrder(seller, { side: 'sell', qty: '1' });
  await placeOrder(buyer);
  await placeOrder(buyer);
  buyerId = buyer.userId;
});

function readEntries(maxEntryCount: number) {
  const range = { start: startSequence, end: Number.MAX_SAFE_INTEGER };
  return readPeriodEntries(
    exchange.dependencies,
    buyerId,
    range,
    maxEntryCount,
  );
}

it('reads a period that has exactly the maximum count of entries', async () => {
  expect(await readEntries(2)).toHaveLength(2);
});

it('refuses a period with one entry too many, and names the limit', async () => {
  await expect(readEntries(1)).rejects.toMatchObject({
    code: 'statement_too_large',
    details: { limit: 1 },
  });
});
