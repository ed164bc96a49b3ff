import { calculateReturn } from './calculateReturn';

it('gives the gain as a percentage of the start value', () => {
  expect(calculateReturn('1000000', [], '1084200').returnPct).toBe('8.42');
});

it('gives a loss as a negative percentage', () => {
  expect(calculateReturn('1000000', [], '750000').returnPct).toBe('-25');
});

it('does not count a deposit as a gain', () => {
  expect(calculateReturn('1000000', ['500000'], '1600000')).toMatchObject({
    netDepositsKrw: '500000',
    returnPct: '10',
  });
});

it('does not count a withdrawal as a loss', () => {
  expect(calculateReturn('1000000', ['-400000'], '700000')).toMatchObject({
    netDepositsKrw: '-400000',
    returnPct: '10',
  });
});

it('gives 0% to an entry that has never had a balance', () => {
  expect(calculateReturn('0', [], '0').returnPct).toBe('0');
});

it('makes the first deposit the start value of an empty entry', () => {
  expect(calculateReturn('0', ['200000', '50000'], '270000')).toEqual({
    startValueKrw: '200000',
    currentValueKrw: '270000',
    netDepositsKrw: '50000',
    returnPct: '10',
    isToppedUp: false,
  });
});

it('applies the same formula to a topped-up entry', () => {
  expect(calculateReturn('100000', ['100000000'], '101101000')).toMatchObject({
    returnPct: '1001',
    isToppedUp: true,
  });
});

it.each([
  ['100000', false],
  ['100001', true],
])(
  'with 100000 at the start and %s deposited, isToppedUp is %s',
  (deposit, expected) => {
    expect(calculateReturn('100000', [deposit], '0').isToppedUp).toBe(expected);
  },
);

it('keeps an entry topped up after the deposit is withdrawn', () => {
  const figures = calculateReturn('100000', ['900000', '-900000'], '109000');

  expect(figures.isToppedUp).toBe(true);
});
