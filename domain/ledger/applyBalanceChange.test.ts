import { createEmptyBalance } from './accounts';
import { applyBalanceChange } from './applyBalanceChange';
import type { Balance, BalanceChange } from './types';

const key = { userId: 'user1', symbol: 'ETH' };

function getAverageCostAfter(
  balance: Partial<Balance>,
  change: Partial<BalanceChange>,
) {
  return applyBalanceChange(
    { ...createEmptyBalance(key), ...balance },
    { ...key, ...change },
  ).avgCostKrw;
}

it('averages a purchase over available and locked coins', () => {
  const balance = { available: '0.4', locked: '0.6', avgCostKrw: '4000000' };

  expect(
    getAverageCostAfter(balance, { available: '1', costKrw: '4403080' }),
  ).toBe('4201540');
});

it('keeps the average cost when coins leave', () => {
  const balance = { available: '1', avgCostKrw: '4000000' };

  expect(getAverageCostAfter(balance, { available: '-0.5' })).toBe('4000000');
});

it('resets the average cost when the holding reaches zero', () => {
  const balance = { available: '1', avgCostKrw: '4000000' };

  expect(getAverageCostAfter(balance, { available: '-1' })).toBeUndefined();
});

it('gives unpriced coins the unit cost of the first priced purchase', () => {
  expect(
    getAverageCostAfter({ available: '3' }, { available: '2', costKrw: '100' }),
  ).toBe('50');
});
