import type { Page } from '@playwright/test';
import { seedSupport } from '../../dev/support/seedSupport';
import { test } from './fixtures';

function setDeviceTime(page: Page, kstTime: string) {
  return page.evaluate(
    time => window.previewControls.services.clock.setTime(time),
    Date.parse(`${kstTime}+09:00`),
  );
}

test('support for a visitor', async ({
  app,
  exchange,
  page,
  t,
  captureScreen,
}) => {
  await seedSupport(exchange.dependencies);
  await app.open();
  await setDeviceTime(page, '2027-01-04T11:00');
  await app.navigate('Support');
  await captureScreen('support-visitor', t('support.contacts.email'));

  await app.pressControl(t('support.questions.review.question'));
  await page
    .getByText(t('support.questions.deletion.question'))
    .scrollIntoViewIfNeeded();
  await captureScreen(
    'support-questions',
    t('support.questions.review.answer'),
  );
});

test('enquiries', async ({ app, exchange, page, t, captureScreen }) => {
  const user = await exchange.createUser();
  await app.open(user);
  await app.navigate('EnquiryList');
  await captureScreen(
    'support-enquiries-empty',
    t('support.enquiries.emptyTitle'),
  );
  await app.pressControl(t('common.back'));

  await seedSupport(exchange.dependencies, user.userId);
  await setDeviceTime(page, '2027-01-02T11:00');
  await app.navigate('Support');
  await captureScreen('support-closed', t('support.states.answered'));
  await app.pressControl(t('support.enquiries.seeAll'));
  await captureScreen('support-enquiries', t('support.states.answered'));
  await app.pressControl(/ETH deposit/);
  await captureScreen(
    'support-enquiry-answered',
    t('support.detail.replyAuthor'),
  );

  await app.pressControl(t('support.detail.askAgain'));
  await captureScreen('support-form', t('support.form.addScreenshot'));
  await app.pressControl(t('support.form.submit'));
  await captureScreen(
    'support-form-errors',
    t('support.errors.enquiry_body_required'),
  );

  await page.getByRole('combobox').selectOption('deposit');
  await page
    .getByLabel(t('support.form.subject'))
    .fill('Won deposit not credited');
  await page
    .getByLabel(t('support.form.body'))
    .fill('I sent 500,000 KRW at 10:20.\nIt has not arrived.');
  await app.pressControl(t('support.form.addScreenshot'));
  await captureScreen(
    'support-form-filled',
    t('support.form.screenshotAttached'),
  );
  await app.pressControl(t('support.form.submit'));
  await captureScreen('support-enquiry-open', t('support.detail.received'));

  await app.navigate('Support');
  await app.setOnline(false);
  await captureScreen('support-offline', t('common.errors.offline'));
});
