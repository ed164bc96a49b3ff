import { toKeypadDigits } from './amountText';

it.each([
  ['', ''],
  ['1,000.', '1000.'],
  ['0.10', '0.10'],
  ['0,01', '0.01'],
  ['0,001', '0.001'],
  ['0.5 BTC', '0.5'],
  ['abc', ''],
])('continues from %j as %j', (text, expectedDigits) => {
  expect(toKeypadDigits(text, 'BTC')).toBe(expectedDigits);
});
