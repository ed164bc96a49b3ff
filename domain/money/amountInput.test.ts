import { appendAmountKey, parseAmountInput } from './amountInput';

describe('parseAmountInput', () => {
  it.each([
    ['95,000,000', 'KRW', '95000000'],
    ['₩95,000,000', 'KRW', '95000000'],
    ['\\95,000,000', 'KRW', '95000000'],
    ['95,000,000원', 'KRW', '95000000'],
    ['95,000,000 KRW', 'KRW', '95000000'],
    ['95\u00a0000\u00a0000', 'KRW', '95000000'],
    ['￦９５，０００', 'KRW', '95000'],
    [' 0.01 ', 'BTC', '0.01'],
    ['0.0100 btc\n', 'BTC', '0.01'],
    ['.5', 'BTC', '0.5'],
    ['5.', 'BTC', '5'],
    ['0,01', 'BTC', '0.01'],
    ['0,001', 'BTC', '0.001'],
    ['1,234.5', 'XRP', '1234.5'],
  ])('reads %j %s as %s', (text, symbol, expectedAmount) => {
    expect(parseAmountInput(text, symbol)).toEqual({ amount: expectedAmount });
  });

  it.each([
    ['  ', 'amount_required'],
    ['-5', 'amount_not_positive'],
    ['1,5', 'amount_separator_ambiguous'],
    ['1.000.000', 'amount_separator_ambiguous'],
    ['1 234,567', 'amount_separator_ambiguous'],
    ['1e-8', 'amount_not_a_number'],
    ['0.5 ETH', 'amount_not_a_number'],
    ['5,000원', 'amount_not_a_number'],
    ['1'.repeat(33), 'decimal_too_long'],
  ])('refuses %j in a BTC field with %s', (text, expectedError) => {
    expect(parseAmountInput(text, 'BTC')).toEqual({ error: expectedError });
  });
});

describe('appendAmountKey', () => {
  it.each([
    ['', '.', 8, '0.'],
    ['0', '0', 8, '0'],
    ['0', '5', 8, '5'],
    ['', '000', 0, '0'],
    ['1.', '.', 8, '1.'],
    ['1.25', '9', 2, '1.25'],
    ['15', '.', 0, '15'],
    ['1234567890123', '4', 0, '1234567890123'],
  ])(
    'turns %j plus %j with %d decimals into %j',
    (text, key, maxDecimals, expectedText) => {
      expect(appendAmountKey(text, key, maxDecimals)).toBe(expectedText);
    },
  );
});
