import { screen } from '@testing-library/react-native';
import { placeUserOrders } from '../../../dev/trading/commitUserCommands';
import { DAY_MS } from '../../../domain/time/duration';
import type { OrderTerms } from '../../../domain/trading/types';
import { launchApp } from '../../support/launchApp';
import { DEFAULT_TERMS } from '../../support/orderCommands';
import { pressControl } from '../../support/phoneActions';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';

const exchange = setUpEmulatorExchange();

/** Realises +49,525 on BTC ten days ago, and −10,195 on ETH today. */
async function launchAfterTwoSales() {
  const buyer = await exchange.createUser({ balances: { KRW: '2000000' } });
  const user = await exchange.createUser({
    balances: { BTC: '0.01', ETH: '0.1' },
    averageCosts: { BTC: '90000000', ETH: '4000000' },
  });
  async function sellCoins(terms: OrderTerms, ageDays: number) {
    const clock = { now: () => Date.now() - ageDays * DAY_MS };
    const dependencies = { ...exchange.dependencies, clock };
    await placeUserOrders(dependencies, user.userId, [
      { ...terms, side: 'sell' },
    ]);
    await placeUserOrders(dependencies, buyer.userId, [terms]);
  }
  await sellCoins(DEFAULT_TERMS, 10);
  await sellCoins(
    { ...DEFAULT_TERMS, marketId: 'eth_krw', price: '3900000', qty: '0.1' },
    0,
  );
  const app = await launchApp({ user });
  await app.navigate('ProfitLoss');
}

it('shows realised P/L by coin, with its total', async () => {
  await launchAfterTwoSales();

  expect(await screen.findByText('+39,330 KRW')).toBeOnTheScreen();
  expect(screen.getByText('+49,525 KRW')).toBeOnTheScreen();
  expect(screen.getByText('−10,195 KRW')).toBeOnTheScreen();
});

it('leaves out the sales before the chosen period', async () => {
  await launchAfterTwoSales();

  await pressControl('7D');

  expect(await screen.findAllByText('−10,195 KRW')).toHaveLength(2);
  expect(screen.queryByText('+49,525 KRW')).toBeNull();
});
