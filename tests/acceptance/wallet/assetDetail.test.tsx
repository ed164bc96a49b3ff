import { screen } from '@testing-library/react-native';
import { launchApp } from '../../support/launchApp';
import { placeOrder } from '../../support/orderCommands';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';
import { submitWithdrawal } from '../../support/submitWithdrawal';

const exchange = setUpEmulatorExchange();

async function openKrwWithRestingBuy() {
  const user = await exchange.createUser({ balances: { KRW: '1000000' } });
  await placeOrder(user, { side: 'buy', price: '95000000', qty: '0.01' });
  const app = await launchApp({ user });
  await app.navigate('AssetDetail', { symbol: 'KRW' });
  return user;
}

it('shows the order and the withdrawal that hold the lock', async () => {
  const user = await openKrwWithRestingBuy();

  await submitWithdrawal(exchange, user, { symbol: 'KRW', amount: '10000' });

  expect(await screen.findByLabelText('Locked, 961,665 KRW')).toBeOnTheScreen();
  expect(await screen.findByLabelText('BTC buy order')).toHaveTextContent(
    /950,665 KRW/,
  );
  expect(await screen.findByLabelText('Pending withdrawal')).toHaveTextContent(
    /11,000 KRW/,
  );
});

it('adds a fill to the history, with the running balance', async () => {
  const seller = await exchange.createUser({ balances: { BTC: '1' } });
  await openKrwWithRestingBuy();
  await screen.findByText('Balance 1,000,000');

  await placeOrder(seller, { side: 'sell', price: '95000000', qty: '0.004' });

  expect(await screen.findByText('−380,190 KRW')).toBeOnTheScreen();
  expect(screen.getByText('Balance 619,810')).toBeOnTheScreen();
});
