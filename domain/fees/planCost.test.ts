import { calculatePlanCostKrw } from './planCost';

const LOW_FEE = {
  makerRate: '0.0005',
  takerRate: '0.0007',
  makerRebateRate: '0',
};
const REWARD = {
  makerRate: '0.0015',
  takerRate: '0.002',
  makerRebateRate: '0.0002',
};

const DAYS = [
  { makerValueKrw: '4000000', takerValueKrw: '8000000' },
  { makerValueKrw: '6000000', takerValueKrw: '0' },
];

it('charges maker and taker value at their own rates', () => {
  expect(calculatePlanCostKrw(LOW_FEE, DAYS)).toBe('10600');
});

it('subtracts the maker rebate', () => {
  expect(calculatePlanCostKrw(REWARD, DAYS)).toBe('29000');
});

it('rounds the fee up and the rebate down', () => {
  const day = { makerValueKrw: '9000', takerValueKrw: '0' };

  // The fee is 13.5 and the rebate 1.8.
  expect(calculatePlanCostKrw(REWARD, [day])).toBe('13');
});

it('costs nothing without trades', () => {
  expect(calculatePlanCostKrw(REWARD, [])).toBe('0');
});
