import { findWithdrawalHold } from './withdrawalHold';

describe.each([
  ['passwordChangedAt', 'password_changed'],
  ['mfaResetAt', 'mfa_reset'],
  ['bankAccountChangedAt', 'bank_account_changed'],
])('%s', (field, reason) => {
  it('holds until the last millisecond of 24 hours', () => {
    expect(findWithdrawalHold({ [field]: 1000 }, 86_400_999)).toEqual({
      reason,
      endsAt: 86_401_000,
    });
  });

  it('holds no longer at exactly 24 hours', () => {
    expect(findWithdrawalHold({ [field]: 1000 }, 86_401_000)).toBeUndefined();
  });
});

it('returns the hold that ends last', () => {
  const changeTimes = {
    passwordChangedAt: 1000,
    mfaResetAt: 3000,
    bankAccountChangedAt: 2000,
  };

  expect(findWithdrawalHold(changeTimes, 4000)?.reason).toBe('mfa_reset');
});

it('finds no hold without a security change', () => {
  expect(findWithdrawalHold({}, 1000)).toBeUndefined();
});
