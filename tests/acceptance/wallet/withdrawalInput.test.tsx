import { fireEvent, screen } from '@testing-library/react-native';
import { generateAddress } from '../../../dev/addresses/generateAddress';
import { launchApp } from '../../support/launchApp';
import {
  pressControl,
  typeOnKeypad,
  typeText,
} from '../../support/phoneActions';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';

const exchange = setUpEmulatorExchange();

const XRP_ADDRESS = generateAddress('xrpl', 'external');

async function openXrpWithdrawal() {
  const user = await exchange.createUser({ balances: { XRP: '2000' } });
  const app = await launchApp({ user });
  await app.navigate('WithdrawalForm', { symbol: 'XRP' });
  return app.device;
}

it('fills the address, tag and amount from a scanned payment request', async () => {
  const { camera } = await openXrpWithdrawal();
  camera.nextScannedText = `ripple:${XRP_ADDRESS}?dt=77&amount=12.5`;

  await pressControl('Scan QR code');

  expect(await screen.findByDisplayValue(XRP_ADDRESS)).toBeOnTheScreen();
  expect(screen.getByLabelText('Destination tag')).toHaveDisplayValue('77');
  expect(screen.getByLabelText('Total, 13.5 XRP')).toBeOnTheScreen();
});

it('offers pasting when the camera is denied', async () => {
  const { camera } = await openXrpWithdrawal();
  camera.permission = 'denied';

  await pressControl('Scan QR code');

  expect(
    await screen.findByText(/or paste the address instead/),
  ).toBeOnTheScreen();
});

it('says at once that a pasted address belongs to another network', async () => {
  const { clipboard } = await openXrpWithdrawal();
  clipboard.text = ` ${generateAddress('tron', 1)}\n`;

  await pressControl('Paste');

  expect(
    await screen.findByText(/belongs to another network/),
  ).toBeOnTheScreen();
});

it('drops the tag of the previous address when another is pasted', async () => {
  const { clipboard } = await openXrpWithdrawal();
  await typeText('Address', `ripple:${generateAddress('xrpl', 1)}?dt=77`);
  clipboard.text = XRP_ADDRESS;

  await pressControl('Paste');

  await screen.findByDisplayValue(XRP_ADDRESS);
  expect(screen.getByLabelText('Destination tag')).toHaveDisplayValue('');
});

it('continues without a tag only after an explicit choice', async () => {
  await openXrpWithdrawal();
  await typeText('Address', XRP_ADDRESS);
  await typeText('Amount', '10');

  await pressControl('Continue');
  expect(
    await screen.findByText(/confirm that none is needed/),
  ).toBeOnTheScreen();

  await pressControl('The recipient needs no tag', 'checkbox');
  await pressControl('Continue');
  expect(
    await screen.findByLabelText('Destination tag, None'),
  ).toBeOnTheScreen();
});

it('groups the digits that the keypad enters', async () => {
  await openXrpWithdrawal();

  fireEvent(await screen.findByLabelText('Amount'), 'focus');
  await typeOnKeypad('1234.5');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,234.5');
});
