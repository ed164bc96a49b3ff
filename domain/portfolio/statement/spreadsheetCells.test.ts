import { toAmountCell, toTextCell } from './spreadsheetCells';

describe('toTextCell', () => {
  it.each(['=1+1', '+82', '-5', '@SUM(A1)', '＝A1', '\t=A1', '="123"'])(
    'keeps %j from being evaluated',
    text => {
      expect(toTextCell(text)).toBe(`'${text}`);
    },
  );

  it.each(['007', '12345678901234567890', '3-4', '12e345'])(
    'keeps %j from becoming a number or a date',
    text => {
      expect(toTextCell(text)).toBe(`="${text}"`);
    },
  );

  it.each(['월세', '1"&A1&"', '0x5149'])('leaves %j unchanged', text => {
    expect(toTextCell(text)).toBe(text);
  });
});

describe('toAmountCell', () => {
  it.each(['0', '-950665', '0.00000001', '1234567.12345678'])(
    'keeps %s a plain number',
    amount => {
      expect(toAmountCell(amount)).toBe(amount);
    },
  );

  it('groups a 12-digit amount, which Excel would abbreviate', () => {
    expect(toAmountCell('-123456789012')).toBe('-123,456,789,012');
  });

  it('writes 16 significant digits as text, which Excel would round', () => {
    expect(toAmountCell('18115942.02898551')).toBe('="18115942.02898551"');
  });
});
