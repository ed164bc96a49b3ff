import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp } from '../../support/launchApp';
import { placeOrder } from '../../support/orderCommands';
import { pressControl } from '../../support/phoneActions';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';

const exchange = setUpEmulatorExchange();

it('hands this month’s statement to the share sheet as a CSV file', async () => {
  const seller = await exchange.createUser({ balances: { BTC: '1' } });
  const user = await exchange.createUser({ balances: { KRW: '1000000' } });
  await placeOrder(seller, { side: 'sell', price: '95000000', qty: '0.01' });
  await placeOrder(user, { side: 'buy', price: '95000000', qty: '0.01' });
  const app = await launchApp({ user });
  await app.navigate('Statements');

  await pressControl('Export CSV');

  expect(await screen.findByLabelText('Trades, 1')).toBeOnTheScreen();
  expect(app.device.share.sharedFiles).toEqual([
    {
      fileName: expect.stringMatching(/^naru-statement_.*\.csv$/),
      mimeType: 'text/csv',
      content: expect.stringContaining(
        'Buy,BTC,0.01,95000000,665,KRW,0,0.01,-950665',
      ),
    },
  ]);
});

it('does not accept an end date before the start date', async () => {
  const app = await launchApp({ user: await exchange.createUser() });
  await app.navigate('Statements');

  await pressControl('To');
  fireEvent.changeText(screen.getByTestId('date-picker-input'), '2020-01-01');

  expect(screen.getByTestId('date-picker-confirm')).toBeDisabled();
});
