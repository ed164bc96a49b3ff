import type { StepContext } from './signInSteps';

export async function fillBankAccount(
  { app, t }: StepContext,
  accountNumber: string,
) {
  await app.pressControl(t('kyc.details.bank'));
  await app.page.getByPlaceholder(t('kyc.details.searchBanks')).fill('kakao');
  await app.pressControl(/KakaoBank|카카오뱅크/, 'radio');
  await app.page
    .getByRole('textbox', { name: t('kyc.details.accountNumber') })
    .fill(accountNumber);
}

export async function fillIdentityDetails({ app, t }: StepContext) {
  const { page } = app;
  await page.getByLabel(t('kyc.details.legalName')).fill('Sample Applicant');
  await app.pressControl(t('kyc.details.birthDate'));
  await page.getByTestId('date-picker-input').fill('1990-01-01');
  await page.getByTestId('date-picker-confirm').click();
  await page.getByLabel(t('kyc.details.phone')).fill('010-0000-1234');
  await fillBankAccount({ app, t }, '3333-00-0001234');
}

/** Goes from the ID photo step to the review step. */
export async function takeIdentityPhotos({ app, t }: StepContext) {
  for (const kind of ['id_photo', 'selfie'] as const) {
    await app.page.getByText(t(`kyc.${kind}.heading`)).waitFor();
    await app.pressControl(t('kyc.photo.take'));
    await app.pressControl(t('kyc.photo.shutter'));
    await app.pressControl(t('kyc.continue'));
  }
}
