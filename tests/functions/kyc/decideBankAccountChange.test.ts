import { createBankAccountChange } from '../../../dev/kyc/createBankAccountChange';
import type { ReviewDecision } from '../../../domain/kyc/decisionSchemas';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import { APPROVAL, REJECTION } from './kycRequests';

const CURRENT_ACCOUNT = { bankCode: '088', accountNumber: '110000004821' };
const NEW_ACCOUNT = { bankCode: '090', accountNumber: '3333000001234' };

const exchange = setUpHostedExchange(startHostedExchange);
let staff: TestUser;
let user: TestUser;
let changeId: string;

beforeEach(async () => {
  staff = await exchange.createUser({ role: 'staff' });
  user = await exchange.createUser({ bankAccount: CURRENT_ACCOUNT });
  ({ id: changeId } = await createBankAccountChange(
    exchange.dependencies,
    user,
    { newAccount: NEW_ACCOUNT },
  ));
});

function decideChange(decision: ReviewDecision) {
  return staff.call('decideBankAccountChange', { changeId, decision });
}

it('replaces the bank account on approval', async () => {
  await decideChange(APPROVAL);

  expect(await exchange.readDocument('users', user.userId)).toMatchObject({
    bankAccount: NEW_ACCOUNT,
  });
});

it('moves the claim from the old account to the new one', async () => {
  await decideChange(APPROVAL);

  expect(
    await exchange.readDocuments('bankAccountClaims', [
      'userId',
      '==',
      user.userId,
    ]),
  ).toMatchObject([{ id: '090_3333000001234' }]);
});

it('blocks withdrawals for 24 hours from the approval', async () => {
  const { decidedAt = 0 } = await decideChange(APPROVAL);

  expect(
    await user.call('getWithdrawalStatus', { symbol: 'KRW' }),
  ).toMatchObject({
    hold: { reason: 'bank_account_changed', endsAt: decidedAt + 86_400_000 },
  });
});

it('leaves the user unchanged on rejection', async () => {
  const userBefore = await exchange.readDocument('users', user.userId);

  await decideChange(REJECTION);

  expect(await exchange.readDocument('users', user.userId)).toEqual(userBefore);
});

it('logs the decision', async () => {
  await decideChange(APPROVAL);

  expect(await exchange.readDocuments('auditLog')).toMatchObject([
    { summary: 'Approved a change of bank account', recordId: changeId },
  ]);
});

it('refuses an account that another user has verified since', async () => {
  await exchange.createUser({ bankAccount: NEW_ACCOUNT });

  await expect(decideChange(APPROVAL)).rejects.toMatchObject({
    code: 'bank_account_in_use',
  });
});

it('refuses approval after the user has frozen the account', async () => {
  await user.call('freezeAccount', {});

  await expect(decideChange(APPROVAL)).rejects.toMatchObject({
    code: 'bank_change_customer_frozen',
  });
});

it('refuses a change that the user has cancelled', async () => {
  await user.call('cancelBankAccountChange', { changeId });

  await expect(decideChange(APPROVAL)).rejects.toMatchObject({
    code: 'already_decided',
  });
});

it('refuses the change of the caller', async () => {
  await exchange.updateDocument('users', user.userId, { role: 'staff' });

  await expect(
    user.call('decideBankAccountChange', { changeId, decision: APPROVAL }),
  ).rejects.toMatchObject({
    code: 'own_account',
  });
});
