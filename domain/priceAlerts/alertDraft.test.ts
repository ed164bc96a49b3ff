import { calculateOffsetPrice, getAlertDirection } from './alertDraft';

describe('getAlertDirection', () => {
  it.each([
    ['1000', '999', 'above'],
    ['999', '1000', 'below'],
    ['5', undefined, 'above'],
  ])('for price %s and last price %s is %s', (price, lastPrice, expected) => {
    expect(getAlertDirection(price, lastPrice)).toBe(expected);
  });
});

describe('calculateOffsetPrice', () => {
  it.each([
    [5, '5.8'],
    [-5, '5.24'],
  ])(
    'rounds an offset of %d percent away from the last price',
    (offsetPct, expected) => {
      expect(
        calculateOffsetPrice('5.52', offsetPct, { tickSize: '0.01' }),
      ).toBe(expected);
    },
  );
});
