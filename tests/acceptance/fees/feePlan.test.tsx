import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../../domain/time/duration';
import { addSampleTradingDay } from '../../support/addSampleTradingDay';
import { launchApp } from '../../support/launchApp';
import { pressControl } from '../../support/phoneActions';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';
import type { TestUser } from '../../support/TestExchange';

const exchange = setUpEmulatorExchange();

async function openFeePlan(user?: TestUser) {
  const app = await launchApp({ user });
  await app.navigate('FeePlan');
  return app;
}

it('check 8: two hours after a switch, shows when the next one is possible', async () => {
  const feePlanChangedAt = Date.now() - 2 * HOUR_MS;
  const expectedTime = new Date(feePlanChangedAt + 24 * HOUR_MS)
    .toTimeString()
    .slice(0, 5);
  await openFeePlan(await exchange.createUser({ feePlanChangedAt }));

  await pressControl('Reward', 'radio');

  expect(
    await screen.findByText(
      new RegExp(`^You can switch again (today|tomorrow) at ${expectedTime}`),
    ),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Switch to Reward' }),
  ).toBeDisabled();
});

it('switches plan after a confirmation', async () => {
  const user = await exchange.createUser();
  await openFeePlan(user);

  await pressControl('Reward', 'radio');
  await pressControl('Switch to Reward');
  await pressControl('Switch plan');

  expect(await screen.findByText('You’re now on Reward')).toBeOnTheScreen();
  expect(await exchange.readDocument('users', user.userId)).toMatchObject({
    feePlanId: 'reward',
  });
});

it('shows what the last 30 days cost under each plan', async () => {
  const user = await exchange.createUser();
  await addSampleTradingDay(exchange, user);

  await openFeePlan(user);

  expect(
    await screen.findByText('Low fee saved you 18,400 KRW in 30 days'),
  ).toBeOnTheScreen();
  expect(screen.getByText('10,600 KRW')).toBeOnTheScreen();
  expect(screen.getByText('would be 29,000 KRW')).toBeOnTheScreen();
});

it('shows the rates to a visitor', async () => {
  await openFeePlan();

  expect(await screen.findByLabelText('Maker, 0.05%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Taker, 0.20%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Maker rebate, 0.02%')).toBeOnTheScreen();
});
