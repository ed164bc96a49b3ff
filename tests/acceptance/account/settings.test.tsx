import { screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '../../support/launchApp';
import { pressControl } from '../../support/phoneActions';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';

const exchange = setUpEmulatorExchange();

it('shows Welcome on the first launch only', async () => {
  const { device } = await launchApp({ isFirstLaunch: true });
  await pressControl('Browse markets first');

  await launchApp({ device, isFirstLaunch: true });

  expect(await screen.findByRole('tab', { name: 'Markets' })).toBeSelected();
});

it('lets a visitor choose the dark theme', async () => {
  const app = await launchApp();
  await app.navigate('Tabs', { screen: 'Account' });
  await pressControl('Settings');

  await pressControl('Dark', 'tab');

  expect(screen.getByText('Theme')).toHaveStyle({ color: '#EAECEF' });
});

it('saves the chosen language for e-mail', async () => {
  const user = await exchange.createUser();
  const app = await launchApp({ user });
  await app.navigate('AppSettings');

  await pressControl('한국어', 'tab');

  await waitFor(async () =>
    expect(
      await exchange.readDocument('preferences', user.userId),
    ).toMatchObject({ language: 'ko' }),
  );
});
