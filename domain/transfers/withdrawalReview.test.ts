import {
  calculateRequestValue,
  calculateReviewAllowance,
  calculateRollingTotal,
  findReviewReasons,
  type ReviewInput,
} from './withdrawalReview';

const SMALL_KNOWN_WITHDRAWAL: ReviewInput = {
  symbol: 'BTC',
  valueKrw: '1000000',
  rollingTotalKrw: '0',
  isNewAddress: false,
  now: 259_200_000,
};

describe('findReviewReasons', () => {
  it.each<[string, Partial<ReviewInput>]>([
    ['exactly 10,000,000 KRW', { valueKrw: '10000000' }],
    [
      'a rolling total of exactly 10,000,000 KRW',
      { rollingTotalKrw: '9000000' },
    ],
    [
      'a coin exactly 72 hours after the first deposit',
      { firstKrwDepositAt: 0 },
    ],
    [
      'won just after the first deposit',
      { symbol: 'KRW', firstKrwDepositAt: 259_199_999 },
    ],
  ])('does not review %s', (_, fields) => {
    expect(findReviewReasons({ ...SMALL_KNOWN_WITHDRAWAL, ...fields })).toEqual(
      [],
    );
  });

  it.each<[string, Partial<ReviewInput>]>([
    ['large_amount', { valueKrw: '10000001' }],
    ['daily_total', { rollingTotalKrw: '9000001' }],
    ['new_address', { isNewAddress: true }],
    ['recent_first_deposit', { firstKrwDepositAt: 1 }],
    ['no_price', { valueKrw: undefined }],
  ])('gives %s for %j', (expectedReason, fields) => {
    expect(findReviewReasons({ ...SMALL_KNOWN_WITHDRAWAL, ...fields })).toEqual(
      [expectedReason],
    );
  });

  it('lists every reason that applies', () => {
    const input = {
      ...SMALL_KNOWN_WITHDRAWAL,
      valueKrw: '20000000',
      isNewAddress: true,
      firstKrwDepositAt: 1,
    };

    expect(findReviewReasons(input)).toEqual([
      'large_amount',
      'new_address',
      'recent_first_deposit',
    ]);
  });
});

it('rounds a value a fraction of a won above the threshold up', () => {
  // 0.10526316 × 95,000,000 = 10,000,000.2
  expect(calculateRequestValue('0.10526316', '95000000')).toBe('10000001');
});

it('leaves refunded withdrawals out of the rolling total', () => {
  const total = calculateRollingTotal([
    { state: 'requested', requestValueKrw: '1' },
    { state: 'under_review', requestValueKrw: '20' },
    { state: 'processing', requestValueKrw: '300' },
    { state: 'completed', requestValueKrw: '4000' },
    { state: 'cancelled', requestValueKrw: '50000' },
    { state: 'rejected', requestValueKrw: '600000' },
  ]);

  expect(total).toBe('4321');
});

describe('calculateReviewAllowance', () => {
  it('is never negative', () => {
    const input = { ...SMALL_KNOWN_WITHDRAWAL, rollingTotalKrw: '12000000' };

    expect(calculateReviewAllowance(input)).toBe('0');
  });

  it('is zero for a coin within 72 hours of the first won deposit', () => {
    const input = { ...SMALL_KNOWN_WITHDRAWAL, firstKrwDepositAt: 1 };

    expect(calculateReviewAllowance(input)).toBe('0');
  });
});
