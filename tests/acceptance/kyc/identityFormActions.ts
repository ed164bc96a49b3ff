import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp } from '../../support/launchApp';
import { pressControl, typeText } from '../../support/phoneActions';
import type { TestExchange } from '../../support/TestExchange';

export async function openIdentityForm(exchange: TestExchange) {
  const user = await exchange.createUser({ kycState: 'none' });
  const app = await launchApp({ user });
  await app.navigate('IdentityVerification');
  await pressControl('Start verification');
  return app;
}

export async function pickBirthDate(date: string) {
  await pressControl('Date of birth');
  fireEvent.changeText(await screen.findByTestId('date-picker-input'), date);
  fireEvent.press(screen.getByTestId('date-picker-confirm'));
}

export async function enterKakaoBankAccount(accountNumber: string) {
  await pressControl('Bank');
  await pressControl('KakaoBank', 'radio');
  await typeText('Account number', accountNumber);
}

export async function completeDetailsStep() {
  await typeText('Legal name', 'Sample Applicant');
  await pickBirthDate('1990-01-01');
  await typeText('Mobile number', '+82 10 1234 5678');
  await enterKakaoBankAccount('3333-00-0001234');
  await pressControl('Continue');
  await screen.findByText('Photograph your ID');
}

async function completePhotoStep(nextHeading: string) {
  await pressControl('Take photo');
  await pressControl('Shutter');
  await pressControl('Continue');
  await screen.findByText(nextHeading);
}

export async function completeAllSteps() {
  await completeDetailsStep();
  await completePhotoStep('Take a selfie');
  await completePhotoStep('Check and submit');
}
