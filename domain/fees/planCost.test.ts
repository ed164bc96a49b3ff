import {
  calculatePlanCostKrw,
  findPlanIdHeldSince,
  findPlanSaving,
  getCostPeriodStart,
} from './planCost';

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

it('finds the cheaper plan and its saving', () => {
  expect(findPlanSaving([REWARD, LOW_FEE], DAYS)).toEqual({
    plan: LOW_FEE,
    savingKrw: '18400',
  });
});

it('finds no saving when the plans cost the same', () => {
  expect(findPlanSaving([REWARD, LOW_FEE], [])).toBeUndefined();
});

it('counts today as one of the 30 days', () => {
  expect(getCostPeriodStart('2027-01-30')).toBe('2027-01-01');
});

it.each([
  ['2026-12-31T23:59+09:00', 'reward'],
  ['2027-01-01T00:01+09:00', undefined],
])(
  'after a switch at %s, the plan held since 1 January is %s',
  (time, expectedPlanId) => {
    const user = { feePlanId: 'reward', feePlanChangedAt: Date.parse(time) };

    expect(findPlanIdHeldSince(user, '2027-01-01')).toBe(expectedPlanId);
  },
);
