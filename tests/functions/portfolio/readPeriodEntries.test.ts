import { fundAccount } from '../../../dev/accounts/fundAccount';
import { SEQUENCES_PER_MS } from '../../../domain/ledger/Ledger';
import type { Balance } from '../../../domain/ledger/types';
import { readPeriodEntries } from '../../../functions/src/portfolio/readPeriodEntries';
import { placeOrder } from '../../support/orderCommands';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';

const exchange = setUpHostedExchange(startHostedExchange, { scope: 'file' });
let balances: Balance[];
let startSequence: number;

// 30 deposits and 2 trades. BTC sorts before the 30 coins and KRW after them,
// so the two balances of a trade are in different queries.
beforeAll(async () => {
  const seller = await exchange.createUser({ balances: { BTC: '1' } });
  const buyer = await exchange.createUser({ balances: { KRW: '2000000' } });
  exchange.clock.advanceTime(60_000);
  startSequence = exchange.clock.now() * SEQUENCES_PER_MS;
  await fundAccount(exchange.dependencies, buyer.userId, {
    balances: Object.fromEntries(
      Array.from({ length: 30 }, (_, index) => [`COIN${index}`, '1']),
    ),
  });
  await placeOrder(seller, { side: 'sell', qty: '1' });
  await placeOrder(buyer);
  await placeOrder(buyer);
  balances = await exchange.readDocuments('balances', [
    'userId',
    '==',
    buyer.userId,
  ]);
});

function readEntries(maxEntryCount: number) {
  const range = { start: startSequence, end: Number.MAX_SAFE_INTEGER };
  return readPeriodEntries(
    exchange.dependencies,
    balances,
    range,
    maxEntryCount,
  );
}

it('returns a trade once when two queries match it', async () => {
  const entries = await readEntries(100);

  expect(entries.filter(({ cause }) => cause.type === 'trade')).toHaveLength(2);
});

it('reads a period that has exactly the maximum count of entries', async () => {
  expect(await readEntries(32)).toHaveLength(32);
});

it('refuses a period with one entry too many, and names the limit', async () => {
  await expect(readEntries(31)).rejects.toMatchObject({
    code: 'statement_too_large',
    details: { limit: 31 },
  });
});
