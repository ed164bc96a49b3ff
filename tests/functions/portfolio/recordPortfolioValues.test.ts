import { createAccount } from '../../../dev/accounts/createAccount';
import { HOUR_MS } from '../../../domain/time/duration';
import { recordPortfolioValues } from '../../../functions/src/portfolio/recordPortfolioValues';
import { recordTrades } from '../../support/recordTrades';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';

const exchange = setUpHostedExchange(startHostedExchange);

beforeEach(async () => {
  exchange.clock.setTime(Date.parse('2027-03-02T10:00:00+09:00'));
});

async function readHourlyValues({ userId }: { userId: string }) {
  const history = await exchange.readDocument('portfolioHistories', userId);
  return history?.hourly.map(point => point.valueKrw);
}

it('records won and coins at the last price of each hour', async () => {
  const user = await createAccount(exchange.dependencies, {
    balances: { KRW: '1000000', ETH: '0.1' },
  });

  await recordTrades(exchange, [['4400000', '1']], 'eth_krw');
  await recordPortfolioValues(exchange.dependencies);
  exchange.clock.advanceTime(HOUR_MS);
  await recordTrades(exchange, [['4500000', '1']], 'eth_krw');
  await recordPortfolioValues(exchange.dependencies);

  expect(await readHourlyValues(user)).toEqual(['1440000', '1450000']);
});

it('records one point when it runs twice in an hour', async () => {
  const user = await createAccount(exchange.dependencies, {
    balances: { KRW: '5000' },
  });

  await recordPortfolioValues(exchange.dependencies);
  await recordPortfolioValues(exchange.dependencies);

  expect(await readHourlyValues(user)).toEqual(['5000']);
});

it('stores nothing for a user who has never held a balance', async () => {
  const user = await createAccount(exchange.dependencies);

  await recordPortfolioValues(exchange.dependencies);

  expect(await readHourlyValues(user)).toBeUndefined();
});

it('reaches the users after the first page', async () => {
  for (let index = 0; index < 31; index += 1) {
    await createAccount(exchange.dependencies, { balances: { KRW: '5000' } });
  }

  await recordPortfolioValues(exchange.dependencies);

  expect(await exchange.readDocuments('portfolioHistories')).toHaveLength(31);
});
