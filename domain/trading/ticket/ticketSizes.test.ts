import { BTC_MARKET } from '../../../tests/support/trading/InMemoryExchange';
import { calculateQtyFromTotal } from '../order/orderAmounts';
import {
  calculateMinQty,
  calculatePercentQty,
  calculatePercentTotal,
  type SizingInput,
} from './ticketSizes';

const BUY: SizingInput = {
  market: BTC_MARKET,
  feePlan: { makerRate: '0.0005', takerRate: '0.0007', makerRebateRate: '0' },
  side: 'buy',
  price: '95000000',
  availableAmount: '1000000',
};

const SELL: SizingInput = {
  ...BUY,
  side: 'sell',
  availableAmount: '0.01000003',
};

it('allows for the taker fee in the Max of a buy', () => {
  expect(calculatePercentQty(100, BUY)).toBe('0.01051895');
});

it('sells every coin at Max', () => {
  expect(calculatePercentQty(100, SELL)).toBe('0.01000003');
});

it('rounds a percentage down', () => {
  expect(calculatePercentQty(25, SELL)).toBe('0.0025');
});

it('caps Max at the largest order value', () => {
  expect(calculatePercentQty(100, { ...SELL, availableAmount: '50' })).toBe(
    '10.52631578',
  );
});

it('allows for the taker fee in the Max total of a buy', () => {
  expect(calculatePercentTotal(100, BUY)).toBe('999300');
});

it('values the coins at the protection price in the Max total of a sell', () => {
  expect(calculatePercentTotal(100, SELL)).toBe('950002');
});

it('rounds the smallest valid quantity up', () => {
  expect(calculateMinQty('95000000', BTC_MARKET)).toBe('0.00005264');
});

it('rounds a quantity from a total down', () => {
  expect(calculateQtyFromTotal('1000000', '95000000', BTC_MARKET)).toBe(
    '0.01052631',
  );
});
