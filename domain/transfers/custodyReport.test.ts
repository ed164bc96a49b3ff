import { createCustodyReport, isColdStorageLow } from './custodyReport';

/** Users hold 9.5 of the 10 BTC deposited; the fee account holds the rest. */
function createBtcReport(hot: string, cold: string) {
  return createCustodyReport({
    symbols: ['BTC', 'KRW'],
    holdings: [
      { id: 'BTC', hot, cold, measuredAt: 1 },
      { id: 'KRW', hot: '5000', cold: '0', measuredAt: 1 },
    ],
    exchangeBalances: [
      { symbol: 'BTC', available: '-10', locked: '0' },
      { symbol: 'BTC', available: '0.5', locked: '0' },
    ],
    lastPrices: { BTC: '100' },
  });
}

it("derives liabilities from the exchange's own accounts", () => {
  expect(createBtcReport('2', '8').assets[0]).toMatchObject({
    liabilities: '9.5',
    surplus: '0.5',
  });
});

it('leaves won out of the cold share', () => {
  expect(createBtcReport('2', '8').coldStoragePct).toBe('80');
});

it('takes the cold share of the liabilities when they exceed the holdings', () => {
  expect(createBtcReport('0', '4.75').coldStoragePct).toBe('50');
});

it('rounds the cold share down', () => {
  expect(createBtcReport('2.00000001', '7.99999999').coldStoragePct).toBe(
    '79.99',
  );
});

it.each([
  ['80', false],
  ['79.99', true],
])('classifies a cold share of %s as low: %s', (pct, expectedIsLow) => {
  expect(isColdStorageLow(pct)).toBe(expectedIsLow);
});
