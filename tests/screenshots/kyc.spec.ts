import { createBankAccountChange } from '../../dev/kyc/createBankAccountChange';
import { createKycSubmission } from '../../dev/kyc/createKycSubmission';
import {
  fillBankAccount,
  fillIdentityDetails,
} from '../support/browser/identitySteps';
import { test } from './fixtures';

test('identity verification', async ({
  app,
  page,
  exchange,
  t,
  captureScreen,
}) => {
  await app.open(await exchange.createUser({ kycState: 'none' }));
  await app.navigate('IdentityVerification');
  await captureScreen('kyc-intro', t('kyc.intro.start'));

  await app.pressControl(t('kyc.intro.start'));
  await captureScreen('kyc-details', t('kyc.details.heading'));
  await app.pressControl(t('kyc.continue'));
  await captureScreen('kyc-details-errors', t('kyc.errors.bank_required'));
  await fillIdentityDetails({ app, t });
  await captureScreen('kyc-details-filled', t('kyc.details.accountHint'));

  await app.pressControl(t('kyc.continue'));
  await captureScreen('kyc-id', t('kyc.id_photo.heading'));
  await app.pressControl(t('kyc.photo.take'));
  await captureScreen('kyc-id-camera', t('kyc.id_photo.framing'));
  await app.pressControl(t('kyc.photo.shutter'));
  await captureScreen('kyc-id-taken', t('kyc.photo.retake'));

  await app.pressControl(t('kyc.continue'));
  await captureScreen('kyc-selfie', t('kyc.selfie.heading'));
  await app.pressControl(t('kyc.photo.take'));
  await captureScreen('kyc-selfie-camera', t('kyc.selfie.framing'));
  await app.pressControl(t('kyc.photo.shutter'));
  await page.evaluate(() => {
    const { camera, gallery } = window.previewControls.services;
    camera.permission = 'denied';
    gallery.result = { status: 'cancelled' };
  });
  await app.pressControl(t('kyc.photo.retake'));
  await captureScreen('kyc-selfie-denied', t('kyc.photo.denied'));

  await app.pressControl(t('kyc.continue'));
  await captureScreen('kyc-review', t('kyc.review.heading'));
  await page.route(
    /\.jpg\?/,
    async route => {
      await captureScreen(
        'kyc-review-uploading',
        t('kyc.review.uploading', { percent: 50 }),
      );
      await route.abort();
    },
    { times: 1 },
  );
  await app.pressControl(t('kyc.review.submit'));
  await captureScreen('kyc-review-failed', t('kyc.errors.photo_upload_failed'));
  await app.pressControl(t('common.retry'));
  await captureScreen('kyc-status-pending', t('kyc.status.pending.heading'));
});

test('identity results', async ({ app, exchange, t, captureScreen }) => {
  const user = await exchange.createUser({ kycState: 'rejected' });
  await createKycSubmission(exchange.dependencies, user.userId, {
    state: 'rejected',
    rejectReason: 'id_unreadable',
    rejectNote: 'A reflection covers the date of birth.',
  });
  await app.open(user);
  await app.navigate('BankAccount');
  await captureScreen('kyc-bank-unverified', t('kyc.prompt.rejected.action'));

  await app.setNetworkMode('cut');
  await app.pressControl(t('kyc.prompt.rejected.action'));
  await captureScreen('kyc-status-loading', app.page.getByRole('progressbar'));
  await app.setOnline(false);
  await captureScreen('kyc-status-offline', t('common.offlineTitle'));
  await app.setOnline(true);
  await captureScreen('kyc-status-rejected', t('kyc.status.resubmit'));

  await createKycSubmission(exchange.dependencies, user.userId, {
    state: 'approved',
  });
  await captureScreen('kyc-status-approved', t('kyc.status.approved.heading'));
});

test('identity as a visitor and on a frozen account', async ({
  app,
  exchange,
  t,
  captureScreen,
}) => {
  await app.open();
  await app.navigate('IdentityVerification');
  await captureScreen('kyc-signed-out', t('kyc.signInMessage'));

  await app.open(
    await exchange.createUser({ kycState: 'none', frozenAt: Date.now() }),
  );
  await app.navigate('IdentityVerification');
  await captureScreen('kyc-frozen', t('common.errors.account_frozen'));
});

test('bank account', async ({ app, exchange, t, captureScreen }) => {
  const user = await exchange.createUser({
    bankAccount: { bankCode: '088', accountNumber: '110000004821' },
  });
  await app.open(user);
  await app.navigate('BankAccount');
  await captureScreen('kyc-bank', t('kyc.bank.verified'));

  const change = await createBankAccountChange(exchange.dependencies, user);
  await captureScreen('kyc-bank-pending', t('kyc.bank.cancelRequest'));
  await app.pressControl(t('kyc.bank.cancelRequest'));
  await captureScreen('kyc-bank-cancel', t('kyc.bank.cancelTitle'));
  await exchange.updateDocument('bankAccountChanges', change.id, {
    state: 'rejected',
    rejectReason: 'bank_holder_mismatch',
  });
  await exchange.updateDocument('users', user.userId, {
    bankAccountChangedAt: Date.now(),
  });
  await captureScreen(
    'kyc-bank-rejected',
    t('kyc.rejection.bank_holder_mismatch'),
  );

  await app.pressControl(t('kyc.bank.change'));
  await captureScreen('kyc-bank-change', t('kyc.bank.changeHeading'));
  await app.pressControl(t('kyc.details.bank'));
  await captureScreen('kyc-bank-list', /KDB|산업은행/);
  await app.pressControl(/KDB|산업은행/, 'radio');
  await fillBankAccount({ app, t }, '3333-00-0001234');
  await app.pressControl(t('kyc.continue'));
  await captureScreen('kyc-bank-code', t('kyc.bank.confirmTitle'));
});
