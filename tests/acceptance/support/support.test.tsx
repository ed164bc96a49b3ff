import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { EnquiryCategory } from '../../../domain/support/types';
import { launchApp } from '../../support/launchApp';
import { pressControl, typeText } from '../../support/phoneActions';
import { sendEnquiry } from '../../support/sendEnquiry';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';
import type { TestUser } from '../../support/TestExchange';

const exchange = setUpEmulatorExchange();

async function openSupport(
  user: TestUser | undefined,
  kstTime = '2027-01-08T11:00',
) {
  const app = await launchApp({
    user,
    configure: ({ clock }) => clock.setTime(Date.parse(`${kstTime}+09:00`)),
  });
  await app.navigate('Support');
  return app;
}

async function fillEnquiryForm() {
  await pressControl('Write an enquiry');
  await typeText('Subject', 'Missing deposit');
  await typeText('Message', 'It has <b>not</b> arrived.');
}

async function submitEnquiryForm() {
  await pressControl('Send enquiry');
  await screen.findByText(/We’ve got your enquiry/);
}

/** On iOS the picker is inside a sheet. */
async function chooseCategory(category: EnquiryCategory) {
  const selectValue = () =>
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', category);
  if (Platform.OS !== 'ios') {
    return selectValue();
  }
  await pressControl('Category');
  await screen.findByText('Done');
  selectValue();
  await pressControl('Done');
}

it('check 10: on Saturday 11:00 KST it is closed and an enquiry still submits', async () => {
  await openSupport(await exchange.createUser(), '2027-01-09T11:00');
  const [firstClosedRow] = await screen.findAllByRole('summary', {
    name: 'Closed',
  });
  expect(firstClosedRow).toHaveTextContent(/Support team/);

  await fillEnquiryForm();
  await submitEnquiryForm();

  expect(screen.getByText('Open')).toBeOnTheScreen();
  expect(await exchange.readDocuments('enquiries')).toMatchObject([
    { subject: 'Missing deposit', state: 'open' },
  ]);
});

it("is closed on a holiday from the server's list", async () => {
  await exchange.setDocument('holidays', { id: 'kr', dates: ['2027-01-08'] });

  await openSupport(undefined, '2027-01-08T11:00');

  expect(await screen.findByText('Opens Mon 11 Jan, 09:00')).toBeOnTheScreen();
});

it('lets a visitor write to the contact address', async () => {
  await exchange.setDocument('supportContacts', {
    id: 'kr',
    email: 'help@example.com',
  });
  const { device } = await openSupport(undefined);

  await pressControl('Can’t sign in?');

  expect(device.links.openedUrls).toEqual(['mailto:help@example.com']);
});

it('sends the chosen category and a screenshot', async () => {
  await openSupport(await exchange.createUser());
  await fillEnquiryForm();
  await pressControl('Add a screenshot (optional)');
  await screen.findByText('Screenshot attached');
  await chooseCategory('deposit');

  await submitEnquiryForm();

  expect(await exchange.readDocuments('enquiries')).toMatchObject([
    { category: 'deposit', attachmentRef: expect.any(String) },
  ]);
});

it('shows an error beside each empty field', async () => {
  await openSupport(await exchange.createUser());
  await pressControl('Write an enquiry');

  await pressControl('Send enquiry');

  expect(await screen.findByText('Enter a subject.')).toBeOnTheScreen();
  expect(screen.getByText('Tell us how we can help.')).toBeOnTheScreen();
});

it('keeps the text when sending fails', async () => {
  const { device } = await openSupport(await exchange.createUser());
  await fillEnquiryForm();
  device.connectivity.setOnline(false);

  await pressControl('Send enquiry');

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Subject')).toHaveDisplayValue(
    'Missing deposit',
  );
});

it('shows a reply as soon as staff send it', async () => {
  const user = await exchange.createUser();
  const staff = await exchange.createUser({ role: 'staff' });
  const { id: enquiryId } = await sendEnquiry(user);
  await openSupport(user);
  await pressControl('Missing deposit');

  await staff.call('answerEnquiry', {
    enquiryId,
    reply: 'It is <b>credited</b>.',
  });

  expect(await screen.findByText('It is <b>credited</b>.')).toBeOnTheScreen();
});
