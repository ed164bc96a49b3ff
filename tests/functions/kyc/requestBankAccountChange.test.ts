import { issueMfaCode } from '../../../dev/accounts/issueMfaCode';
import { createBankAccountChange } from '../../../dev/kyc/createBankAccountChange';
import type { RequestOf } from '../../../domain/contract';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';

const CURRENT_ACCOUNT = { bankCode: '088', accountNumber: '110000004821' };

const exchange = setUpHostedExchange(startHostedExchange);
let user: TestUser;

beforeEach(async () => {
  user = await exchange.createUser({ bankAccount: CURRENT_ACCOUNT });
});

async function requestChange(
  fields: Partial<RequestOf<'requestBankAccountChange'>> = {},
) {
  return user.call('requestBankAccountChange', {
    idempotencyKey: 'bank-change-1',
    bankCode: '090',
    bankAccountNo: '3333-00-0001234',
    mfaCode:
      fields.mfaCode ?? (await issueMfaCode(exchange.dependencies, user)),
    ...fields,
  });
}

describe('requestBankAccountChange', () => {
  it('stores a pending change and keeps the current account', async () => {
    const change = await requestChange();

    expect(change).toMatchObject({
      state: 'pending',
      newAccount: { bankCode: '090', accountNumber: '3333000001234' },
    });
    expect(await exchange.readDocument('users', user.userId)).toMatchObject({
      bankAccount: CURRENT_ACCOUNT,
    });
  });

  it('sends a security e-mail', async () => {
    await requestChange();

    expect(await exchange.readDocuments('mailOutbox')).toMatchObject([
      { to: user.email, subject: expect.stringContaining('계좌 변경 신청') },
    ]);
  });

  it('stores nothing for a wrong MFA code', async () => {
    await expect(requestChange({ mfaCode: '000000' })).rejects.toMatchObject({
      code: 'mfa_code_wrong',
    });
    expect(await exchange.readDocuments('bankAccountChanges')).toEqual([]);
  });

  it('refuses the current account before it checks the code', async () => {
    await expect(
      requestChange({
        bankCode: '088',
        bankAccountNo: '110-000-004821',
        mfaCode: '000000',
      }),
    ).rejects.toMatchObject({ code: 'bank_account_unchanged' });
  });

  it('refuses the account of another user', async () => {
    await exchange.createUser({
      bankAccount: { bankCode: '090', accountNumber: '3333000001234' },
    });

    await expect(requestChange()).rejects.toMatchObject({
      code: 'bank_account_in_use',
    });
  });

  it('refuses while another change is pending', async () => {
    await createBankAccountChange(exchange.dependencies, user);

    await expect(requestChange()).rejects.toMatchObject({
      code: 'bank_account_change_pending',
    });
  });

  it('returns the first change for a repeat, without checking its code', async () => {
    const change = await requestChange();

    expect(await requestChange({ mfaCode: '000000' })).toEqual(change);
  });
});

describe('cancelBankAccountChange', () => {
  it.each([
    { state: 'pending', expectedState: 'cancelled' },
    { state: 'approved', expectedState: 'approved' },
  ] as const)(
    'turns $state into $expectedState',
    async ({ state, expectedState }) => {
      const { id: changeId } = await createBankAccountChange(
        exchange.dependencies,
        user,
        { state },
      );

      await user.call('cancelBankAccountChange', { changeId });

      expect(
        await exchange.readDocument('bankAccountChanges', changeId),
      ).toMatchObject({ state: expectedState });
    },
  );

  it('refuses the change of another user', async () => {
    const { id: changeId } = await createBankAccountChange(
      exchange.dependencies,
      await exchange.createUser(),
    );

    await expect(
      user.call('cancelBankAccountChange', { changeId }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});
