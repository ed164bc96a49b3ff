import {
  getLastPrices,
  valueHolding,
  valuePortfolio,
  type Holding,
} from './valuation';

function createHolding(
  symbol: string,
  available: string,
  avgCostKrw?: string,
): Holding {
  return { symbol, available, locked: '0', avgCostKrw };
}

describe('valueHolding', () => {
  it('gives qty × last − qty × average cost', () => {
    expect(
      valueHolding(createHolding('ETH', '0.1', '4000000'), '4400000'),
    ).toEqual({
      qty: '0.1',
      valueKrw: '440000',
      unrealised: { costKrw: '400000', pnlKrw: '40000', pnlPct: '10' },
    });
  });

  it('gives a loss a negative sign', () => {
    const { unrealised } = valueHolding(
      createHolding('XRP', '200', '3250'),
      '3142',
    );

    expect(unrealised).toMatchObject({ pnlKrw: '-21600', pnlPct: '-3.32' });
  });

  it('includes locked coins', () => {
    const holding = { ...createHolding('BTC', '0.01'), locked: '0.04' };

    expect(valueHolding(holding, '95000000').valueKrw).toBe('4750000');
  });

  it('values won at its face value, with no P/L', () => {
    expect(valueHolding(createHolding('KRW', '1000'), undefined)).toEqual({
      qty: '1000',
      valueKrw: '1000',
    });
  });

  it('gives a coin without a price no value', () => {
    expect(valueHolding(createHolding('ZIL', '5', '5.2'), undefined)).toEqual({
      qty: '5',
    });
  });

  it('keeps the percentage exact for one satoshi', () => {
    const holding = createHolding('BTC', '0.00000001', '80000000');

    expect(valueHolding(holding, '100000000').unrealised?.pnlPct).toBe('25');
  });
});

describe('valuePortfolio', () => {
  const lastPrices = getLastPrices([
    { id: 'btc_krw', last: '95120000' },
    { id: 'xrp_krw', last: '3142' },
  ]);
  const holdings = [
    createHolding('KRW', '1000000'),
    createHolding('BTC', '0.05', '90000000'),
    createHolding('XRP', '200', '3250'),
  ];

  it('totals won and coins', () => {
    expect(valuePortfolio(holdings, lastPrices).totalValueKrw).toBe('6384400');
  });

  it('measures P/L against the cost of the coins alone', () => {
    expect(valuePortfolio(holdings, lastPrices).unrealised).toEqual({
      costKrw: '5150000',
      pnlKrw: '234400',
      pnlPct: '4.55',
    });
  });

  it('takes the percentage from unrounded amounts', () => {
    const holding = createHolding('BTC', '0.00000001', '80000000');

    expect(valuePortfolio([holding], lastPrices).unrealised.pnlPct).toBe(
      '18.9',
    );
  });

  it('names the held coins that have no price', () => {
    const unpricedHoldings = [
      createHolding('ZIL', '5'),
      createHolding('ADA', '0'),
    ];

    expect(
      valuePortfolio(unpricedHoldings, lastPrices).unpricedSymbols,
    ).toEqual(['ZIL']);
  });

  it('gives an empty portfolio a return of 0%', () => {
    expect(valuePortfolio([], lastPrices).unrealised.pnlPct).toBe('0');
  });
});
