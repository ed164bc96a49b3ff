import { screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_EVENTS } from '../../../dev/notifications/sampleEvents';
import { addInboxRow } from '../../support/addInboxRow';
import { launchApp } from '../../support/launchApp';
import { pressControl } from '../../support/phoneActions';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';

const exchange = setUpEmulatorExchange();

async function launchWithUnreadRows() {
  const user = await exchange.createUser();
  await addInboxRow(exchange, user, SAMPLE_EVENTS.fill);
  await addInboxRow(exchange, user, SAMPLE_EVENTS.league);
  return { user, ...(await launchApp({ user })) };
}

it('opens the inbox from a bell that counts the unread rows', async () => {
  await launchWithUnreadRows();

  await pressControl('Notifications, 2 unread');

  expect(await screen.findByText('BTC buy filled')).toBeOnTheScreen();
});

it('adds a row while the inbox is open', async () => {
  const { user, navigate } = await launchWithUnreadRows();
  await navigate('Inbox');
  await screen.findByText('BTC buy filled');

  await addInboxRow(exchange, user, SAMPLE_EVENTS.transfer);

  expect(await screen.findByText('Deposit completed')).toBeOnTheScreen();
});

it('marks a tapped row as read', async () => {
  const { navigate } = await launchWithUnreadRows();
  await navigate('Inbox');

  await pressControl(/^Unread, You’re ranked/);
  await screen.findByRole('button', { name: 'League rules' });
  await pressControl('Back');

  expect(await screen.findByLabelText(/^You’re ranked/)).toBeOnTheScreen();
});

it('marks all rows as read', async () => {
  const { navigate } = await launchWithUnreadRows();
  await navigate('Inbox');

  await pressControl('Mark all as read');

  await waitFor(() =>
    expect(screen.queryAllByLabelText(/^Unread/).length).toBe(0),
  );
});

it('keeps the list and offers the system settings when permission is denied', async () => {
  const { device, navigate } = await launchWithUnreadRows();
  device.localNotifications.promptResult = 'denied';
  await navigate('Inbox');

  await pressControl('Turn on notifications');
  await pressControl('Open system settings');

  expect(device.localNotifications.settingsOpenCount).toBe(1);
  expect(await screen.findByText('BTC buy filled')).toBeOnTheScreen();
});
