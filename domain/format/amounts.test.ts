import {
  formatAmount,
  formatAveragePrice,
  formatPrice,
  formatRate,
  formatSignedPercent,
  formatTurnover,
} from './amounts';

it.each([
  ['0', '0'],
  ['0.00000001', '0.00000001'],
  ['1234.56789', '1,234.56789'],
  ['-21600', '−21,600'],
  ['123456789012345678901', '123,456,789,012,345,678,901'],
])('formats the amount %s as %s', (amount, expectedText) => {
  expect(formatAmount(amount)).toBe(expectedText);
});

it.each([
  ['10', '+10.00%'],
  ['-1.175', '−1.18%'],
  ['0', '0.00%'],
  ['-0.001', '0.00%'],
])('formats the percentage %s as %s', (percent, expectedText) => {
  expect(formatSignedPercent(percent)).toBe(expectedText);
});

it('pads a price to the decimals of the tick', () => {
  expect(formatPrice('5.2', '0.01')).toBe('5.20');
});

it('never rounds a price that is finer than the tick', () => {
  expect(formatPrice('5.525', '0.01')).toBe('5.525');
});

it.each([
  ['95066500.4', '95,066,500'],
  ['5.523864', '5.5239'],
])('formats the average price %s as %s', (price, expectedText) => {
  expect(formatAveragePrice(price)).toBe(expectedText);
});

it('formats a fee rate as a percentage', () => {
  expect(formatRate('0.002')).toBe('0.20%');
});

it.each([
  ['184290000000', 'en', '184.2B'],
  ['184290000000', 'ko', '1,842억'],
  ['999999', 'en', '999.9K'],
  ['9999.5', 'ko', '9,999'],
] as const)(
  'abbreviates turnover %s in %s as %s',
  (turnover, language, expectedText) => {
    expect(formatTurnover(turnover, language)).toBe(expectedText);
  },
);
