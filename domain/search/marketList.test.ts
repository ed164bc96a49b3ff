import { INITIAL_ASSETS } from '../reference/initialAssets';
import { INITIAL_MARKETS } from '../reference/initialMarkets';
import { searchMarkets, sortMarkets } from './marketList';

const assets = Object.fromEntries(
  INITIAL_ASSETS.map(asset => [asset.id, asset]),
);

it.each([
  ['ㅂㅌㅋㅇ', 'btc_krw'],
  ['BTC/KRW', 'btc_krw'],
  ['KRW-BTC', 'btc_krw'],
  ['리플', 'xrp_krw'],
  ['zilliqa', 'zil_krw'],
])('finds only one market for %s: %s', (query, expectedMarketId) => {
  const listings = searchMarkets(INITIAL_MARKETS, assets, query);

  expect(listings.map(listing => listing.id)).toEqual([expectedMarketId]);
});

it.each([
  ['turnover', ['ETH', 'BTC', 'LTC']],
  ['gainers', ['BTC', 'ETH', 'LTC']],
  ['losers', ['ETH', 'BTC', 'LTC']],
  ['price', ['BTC', 'ETH', 'LTC']],
  ['name', ['LTC', 'BTC', 'ETH']],
] as const)(
  'sorts by %s in Korean, where LTC has never traded',
  (sort, expectedSymbols) => {
    const listings = searchMarkets(INITIAL_MARKETS.slice(0, 3), assets, '');
    const tickers = {
      btc_krw: { last: '100000000', change24hPct: '2.4', turnover24h: '9' },
      eth_krw: { last: '4400000', change24hPct: '-1.2', turnover24h: '10' },
    };

    const sortedListings = sortMarkets(listings, tickers, sort, 'ko');

    expect(sortedListings.map(({ asset }) => asset.symbol)).toEqual(
      expectedSymbols,
    );
  },
);
