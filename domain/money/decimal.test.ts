import {
  Decimal,
  addAmounts,
  negateAmount,
  sumAmounts,
  toDecimalString,
} from './decimal';

it('prints one satoshi without an exponent', () => {
  expect(toDecimalString(new Decimal(1).div(100_000_000))).toBe('0.00000001');
});

it('drops trailing zeros', () => {
  expect(toDecimalString('5.5200')).toBe('5.52');
});

it('adds without binary rounding error', () => {
  expect(addAmounts('0.1', '0.2')).toBe('0.3');
});

it('never prints a negative zero', () => {
  expect(negateAmount('0')).toBe('0');
});

it('sums an empty list to zero', () => {
  expect(sumAmounts([])).toBe('0');
});
