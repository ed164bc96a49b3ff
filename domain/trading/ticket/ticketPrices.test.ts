import { calculateProtectionPrice, stepPrice } from './ticketPrices';

it.each([
  ['95000000', 'up', '1000', '95001000'],
  ['95000000', 'down', '1000', '94999000'],
  ['95000500', 'up', '1000', '95001000'],
  ['95000500', 'down', '1000', '95000000'],
  ['1000', 'down', '1000', '1000'],
  ['0', 'up', '1000', '1000'],
  ['5.59', 'up', '0.01', '5.6'],
] as const)(
  'steps %s %s by a tick of %s to %s',
  (price, direction, tickSize, expected) => {
    expect(stepPrice(price, direction, { tickSize })).toBe(expected);
  },
);

describe('calculateProtectionPrice', () => {
  const market = { tickSize: '1000' };
  const book = {
    bids: [{ price: '95001000', qty: '1' }],
    asks: [{ price: '95003000', qty: '1' }],
  };

  it('is the last tick within 5% above the best ask for a buy', () => {
    expect(calculateProtectionPrice('buy', book, market)).toBe('99753000');
  });

  it('is the last tick within 5% below the best bid for a sell', () => {
    expect(calculateProtectionPrice('sell', book, market)).toBe('90251000');
  });

  it('is undefined when the opposite side is empty', () => {
    expect(
      calculateProtectionPrice('buy', { ...book, asks: [] }, market),
    ).toBeUndefined();
  });
});
