import { seedLeague } from '../../../dev/league/seedLeague';
import { seedSupport } from '../../../dev/support/seedSupport';
import {
  openBackOffice,
  openSidebarPage,
  pressDialogButton,
} from '../../support/browser/openBackOffice';
import { sendEnquiry } from '../../support/sendEnquiry';
import { uploadPhoto } from '../../support/uploadPhoto';
import { test } from '../fixtures';

test('support pages', async ({ exchange, page, captureScreen }) => {
  const pressButton = (name: string) =>
    page.getByRole('button', { name, exact: true }).first().click();
  const staff = await exchange.createUser({ role: 'staff' });
  const user = await exchange.createUser();
  await seedSupport(exchange.dependencies, user.userId);
  await sendEnquiry(user, {
    body: 'I sent 500,000 KRW at 10:20.\nIt has <b>not</b> arrived.',
    attachmentRef: await uploadPhoto(user, 'enquiry'),
  });
  await openBackOffice(page, exchange, staff, '/enquiries');
  await captureScreen('enquiries', 'Missing deposit');
  await page.getByText('Missing deposit').click();
  await captureScreen('enquiry', page.getByRole('img', { name: 'Screenshot' }));
  await page.getByLabel('Reply').fill('It is credited now.');
  await pressButton('Send reply');
  await captureScreen('enquiry-answered', 'Our reply');
  await pressButton('Close enquiry');
  await pressDialogButton(page, 'Close enquiry');
  await captureScreen('enquiry-closed', /^Closed$/);

  await openSidebarPage(page, 'Holidays');
  await pressButton('Add holiday');
  await page.getByLabel('Date').fill('2099-01-01');
  await captureScreen('holiday-add', 'Add a holiday');
  await pressDialogButton(page, 'Add holiday');
  await captureScreen('holidays', '1 Jan 2099');

  await openSidebarPage(page, 'Contact details');
  await page.getByLabel('Phone number').fill('');
  await pressButton('Save');
  await captureScreen('contact-details', 'Contact details saved');
});

test('league pages', async ({ exchange, page, captureScreen }) => {
  const staff = await exchange.createUser({ role: 'staff' });
  await seedLeague(exchange.dependencies);
  await openBackOffice(page, exchange, staff, '/flagged-entries');
  await captureScreen('flagged-entries', 'sample_top_up');
  await page.getByRole('button', { name: 'Disqualify' }).click();
  await page.getByLabel('Reason').fill('Deposited 60 times the start value.');
  await captureScreen('flagged-entry-decision', 'Disqualify this entry?');
  await pressDialogButton(page, 'Disqualify');
  await captureScreen('flagged-entries-empty', 'No entries here');

  await openSidebarPage(page, 'Seasons');
  await page.getByRole('button', { name: 'Add season' }).click();
  await captureScreen('season-add', 'Save season');
  await pressDialogButton(page, 'Save season');
  await captureScreen('seasons', page.getByRole('cell', { name: 'Season 4' }));
});
