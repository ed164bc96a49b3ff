import { calculateRealisedPnl, getPeriodStartDate } from './realisedPnl';

describe('getPeriodStartDate', () => {
  it.each([
    ['today', '2027-03-05'],
    ['week', '2027-02-27'],
    ['month', '2027-02-04'],
    ['year', '2027-01-01'],
  ] as const)('starts %s on %s', (period, expectedDate) => {
    expect(getPeriodStartDate(period, '2027-03-05')).toBe(expectedDate);
  });
});

describe('calculateRealisedPnl', () => {
  const latestDay = {
    cumulativeRealisedPnlKrw: { XRP: '-300.4', BTC: '1500.6' },
  };

  it('lists whole won by coin, largest gain first', () => {
    expect(calculateRealisedPnl(latestDay)).toEqual({
      totalKrw: '1201',
      coins: [
        { symbol: 'BTC', pnlKrw: '1501' },
        { symbol: 'XRP', pnlKrw: '-300' },
      ],
    });
  });

  it('leaves out what was realised before the period', () => {
    const earlierDay = {
      cumulativeRealisedPnlKrw: { XRP: '-300.4', BTC: '2000.6' },
    };

    expect(calculateRealisedPnl(latestDay, earlierDay).coins).toEqual([
      { symbol: 'BTC', pnlKrw: '-500' },
    ]);
  });

  it('is zero for a user who has never traded', () => {
    expect(calculateRealisedPnl(undefined)).toEqual({
      totalKrw: '0',
      coins: [],
    });
  });
});
