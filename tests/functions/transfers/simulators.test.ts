import { sendSimulatedDeposit } from '../../../dev/transfers/sendSimulatedDeposit';
import { runSimulatorStep } from '../../../dev/transfers/startTransferSimulators';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { requestWithdrawal, startTransferExchange } from './transferFixtures';

const exchange = setUpHostedExchange(() => startTransferExchange(20), {
  scope: 'file',
});

it.each([
  ['KRW', 'correct', 'completed'],
  ['KRW', 'wrong_account', 'rejected'],
  ['KRW', 'unmatched', 'unmatched'],
  ['BTC', 'correct', 'processing'],
  ['BTC', 'unmatched', 'unmatched'],
  ['XRP', 'unmatched', 'unmatched'],
] as const)(
  'sends %s in the scenario %s as %s',
  async (symbol, scenario, expectedState) => {
    const { email } = await exchange.createUser();

    const { state } = await sendSimulatedDeposit(exchange, {
      email,
      symbol,
      amount: '10,000',
      scenario,
    });

    expect(state).toBe(expectedState);
  },
);

it('confirms a pending coin deposit', async () => {
  const user = await exchange.createUser();
  await sendSimulatedDeposit(exchange, {
    email: user.email,
    symbol: 'SOL',
    amount: '2',
    scenario: 'correct',
  });

  await runSimulatorStep(exchange);

  expect((await exchange.readBalance(user, 'SOL')).available).toBe('2');
});

it('pays a withdrawal that has been queued for 20 seconds', async () => {
  const user = await exchange.createUser({ balances: { KRW: '1000000' } });
  const { id } = await requestWithdrawal(exchange, user);
  exchange.clock.advanceTime(20_000);

  await runSimulatorStep(exchange);

  expect(await exchange.readDocument('transfers', id)).toMatchObject({
    state: 'completed',
  });
});
