import { screen } from '@testing-library/react-native';
import { generateAddress } from '../../../dev/addresses/generateAddress';
import { launchApp } from '../../support/launchApp';
import { pressControl, typeText } from '../../support/phoneActions';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';

const exchange = setUpEmulatorExchange();

const ENTRY = {
  symbol: 'XRP',
  label: 'Savings',
  address: generateAddress('xrpl', 'external'),
  memo: '0',
  destinationOwner: {
    type: 'provider',
    providerName: 'Example Exchange',
    recipientName: 'Test User',
  },
} as const;

async function launchWithSavedEntry() {
  const user = await exchange.createUser({ balances: { XRP: '200' } });
  await user.call('addAddressBookEntry', {
    ...ENTRY,
    idempotencyKey: 'saved-entry',
  });
  return launchApp({ user });
}

it('saves an address with its tag and its owner', async () => {
  const app = await launchApp({ user: await exchange.createUser() });
  await app.navigate('AddressBook');

  await pressControl('Add address');
  await pressControl('XRP', 'radio');
  await typeText('Name', 'Savings');
  await typeText('Address', ENTRY.address);
  await typeText('Destination tag', '0');
  await pressControl('An exchange', 'tab');
  await typeText('Exchange or provider', 'Example Exchange');
  await typeText('Recipient’s name', 'Test User');
  await pressControl('Save address');

  expect(await screen.findByLabelText('Withdraw to Savings')).toBeOnTheScreen();
  expect(await exchange.readDocuments('addressBook')).toMatchObject([ENTRY]);
});

it('fills a withdrawal from a saved address', async () => {
  const app = await launchWithSavedEntry();
  await app.navigate('WithdrawalForm', { symbol: 'XRP' });

  await pressControl('Address book');
  await pressControl('Savings');

  expect(await screen.findByDisplayValue(ENTRY.address)).toBeOnTheScreen();
  expect(screen.getByLabelText('Destination tag')).toHaveDisplayValue('0');
  expect(screen.getByLabelText('Exchange or provider')).toHaveDisplayValue(
    'Example Exchange',
  );
});

it('deletes an address after confirmation', async () => {
  const app = await launchWithSavedEntry();
  await app.navigate('AddressBook');

  await pressControl('Delete Savings');
  await pressControl('Delete address');

  expect(await screen.findByText('No saved addresses')).toBeOnTheScreen();
});
