import {
  calculateMaxWithdrawal,
  findWithdrawalAmountRefusal,
} from './withdrawalAmount';

const BTC_TERMS = { decimals: 8, minWithdraw: '0.0001', withdrawFee: '0.0005' };

describe('findWithdrawalAmountRefusal', () => {
  it.each([
    ['exactly the minimum', '0.0001'],
    ['all that is left after the fee', '0.9995'],
  ])('accepts %s', (_, amount) => {
    expect(findWithdrawalAmountRefusal(BTC_TERMS, amount, '1')).toBeUndefined();
  });

  it.each([
    ['0.00009999', 'withdrawal_below_minimum'],
    ['0.99950001', 'insufficient_funds'],
    ['0.000100001', 'transfer_amount_too_precise'],
  ])('refuses %s of 1 BTC with %s', (amount, expectedCode) => {
    expect(findWithdrawalAmountRefusal(BTC_TERMS, amount, '1')).toBe(
      expectedCode,
    );
  });
});

describe('calculateMaxWithdrawal', () => {
  it('subtracts the fee', () => {
    expect(calculateMaxWithdrawal(BTC_TERMS, '0.0006')).toBe('0.0001');
  });

  it('is 0 when the rest is below the minimum', () => {
    expect(calculateMaxWithdrawal(BTC_TERMS, '0.00059999')).toBe('0');
  });
});
