import { DAY_MS } from '../../../domain/time/duration';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { resetPasswordInAuth } from '../auth/authFixtures';
import { requestWithdrawal, startTransferExchange } from './transferFixtures';

const balances = { KRW: '1000000' };

const exchange = setUpHostedExchange(() => startTransferExchange(20), {
  scope: 'file',
});

describe.each([
  ['passwordChangedAt', 'password_changed'],
  ['mfaResetAt', 'mfa_reset'],
  ['bankAccountChangedAt', 'bank_account_changed'],
])('%s', (field, reason) => {
  it('refuses a withdrawal 5 minutes before 24 hours have passed', async () => {
    const retryAt = exchange.clock.now() + 300_000;
    const user = await exchange.createUser({
      balances,
      [field]: retryAt - DAY_MS,
    });

    await expect(requestWithdrawal(exchange, user)).rejects.toMatchObject({
      code: 'withdrawal_on_hold',
      details: { reason, retryAt },
    });
  });

  it('allows a withdrawal after 24 hours', async () => {
    const user = await exchange.createUser({
      balances,
      [field]: exchange.clock.now() - DAY_MS,
    });

    expect((await requestWithdrawal(exchange, user)).state).toBe('requested');
  });
});

it('holds withdrawals after a password reset by e-mail', async () => {
  const account = await exchange.createUser({ balances });
  await resetPasswordInAuth(exchange, account);
  const user = { ...account, ...(await exchange.openSession(account)) };
  const { tokensValidAfterTime = '' } =
    await exchange.dependencies.auth.getUser(user.userId);

  await expect(requestWithdrawal(exchange, user)).rejects.toMatchObject({
    code: 'withdrawal_on_hold',
    details: {
      reason: 'password_changed',
      retryAt: Date.parse(tokensValidAfterTime) + DAY_MS,
    },
  });
});

describe('getWithdrawalStatus', () => {
  it('subtracts a pending withdrawal from the review allowance', async () => {
    const user = await exchange.createUser({ balances });
    await requestWithdrawal(exchange, user);

    expect(await user.call('getWithdrawalStatus', { symbol: 'KRW' })).toEqual({
      reviewAllowanceKrw: '9900000',
      isPaused: false,
    });
  });

  it('gives the end of a hold', async () => {
    const mfaResetAt = exchange.clock.now();
    const user = await exchange.createUser({ mfaResetAt });

    const { hold } = await user.call('getWithdrawalStatus', { symbol: 'BTC' });

    expect(hold).toEqual({ reason: 'mfa_reset', endsAt: mfaResetAt + DAY_MS });
  });
});
