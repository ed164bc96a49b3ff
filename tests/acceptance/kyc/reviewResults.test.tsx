import { screen } from '@testing-library/react-native';
import { issueMfaCode } from '../../../dev/accounts/issueMfaCode';
import { createBankAccountChange } from '../../../dev/kyc/createBankAccountChange';
import { createKycSubmission } from '../../../dev/kyc/createKycSubmission';
import type { ReviewDecision } from '../../../domain/kyc/decisionSchemas';
import { launchApp } from '../../support/launchApp';
import { pressControl, typeOnKeypad } from '../../support/phoneActions';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';
import { enterKakaoBankAccount } from './identityFormActions';

const exchange = setUpEmulatorExchange();

describe('a pending identity submission', () => {
  async function decideWhileOnScreen(decision: ReviewDecision) {
    const staff = await exchange.createUser({ role: 'staff' });
    const user = await exchange.createUser({ kycState: 'pending' });
    const { id: submissionId } = await createKycSubmission(
      exchange.dependencies,
      user.userId,
    );
    const app = await launchApp({ user });
    await app.navigate('IdentityVerification');
    await screen.findByText('We’re checking your identity');
    await staff.call('decideKycSubmission', { submissionId, decision });
  }

  it('shows its approval at once', async () => {
    await decideWhileOnScreen({ state: 'approved' });

    expect(await screen.findByText('You’re verified')).toBeOnTheScreen();
  });

  it('shows the reason and note of its rejection at once', async () => {
    await decideWhileOnScreen({
      state: 'rejected',
      rejectReason: 'id_unreadable',
      rejectNote: '<b>Too dark</b>',
    });

    expect(
      await screen.findByText(/We couldn’t read your ID/),
    ).toBeOnTheScreen();
    expect(screen.getByText('<b>Too dark</b>')).toBeOnTheScreen();
  });

  it('fills in the form again after its rejection', async () => {
    await decideWhileOnScreen({
      state: 'rejected',
      rejectReason: 'id_unreadable',
    });

    await pressControl('Submit again');

    expect(
      await screen.findByDisplayValue('Sample Applicant'),
    ).toBeOnTheScreen();
  });
});

describe('a change of bank account', () => {
  async function openBankAccount() {
    const user = await exchange.createUser({
      bankAccount: { bankCode: '090', accountNumber: '3333000000001' },
    });
    const app = await launchApp({ user });
    await app.navigate('BankAccount');
    return user;
  }

  async function requestChange(accountNumber: string) {
    const user = await openBankAccount();
    await pressControl('Change bank account');
    await enterKakaoBankAccount(accountNumber);
    await pressControl('Continue');
    await screen.findByText('Confirm new account');
    await typeOnKeypad(await issueMfaCode(exchange.dependencies, user));
  }

  it('is in review after the MFA code', async () => {
    await requestChange('3333-00-0001234');

    expect(await screen.findByText('In review')).toBeOnTheScreen();
  });

  it('to the current account is refused beside the field', async () => {
    await requestChange('3333-00-0000001');

    expect(
      await screen.findByText('This is already your bank account.'),
    ).toBeOnTheScreen();
  });

  it('can be cancelled', async () => {
    await createBankAccountChange(
      exchange.dependencies,
      await openBankAccount(),
    );

    await pressControl('Cancel request');
    await pressControl('Cancel the change');

    expect(await screen.findByText('Change bank account')).toBeOnTheScreen();
  });

  it('shows the new account and the withdrawal hold once approved', async () => {
    const staff = await exchange.createUser({ role: 'staff' });
    const { id: changeId } = await createBankAccountChange(
      exchange.dependencies,
      await openBankAccount(),
    );

    await staff.call('decideBankAccountChange', {
      changeId,
      decision: { state: 'approved' },
    });

    expect(await screen.findByText(/on hold until tomorrow/)).toBeOnTheScreen();
    expect(screen.queryByText('3333000000001')).not.toBeOnTheScreen();
  });
});
