import type { Ticker } from '../marketData/types';
import type { Asset, Language, Market } from '../reference/types';
import { matchesSearch } from './matchesSearch';

export const MARKET_SORTS = [
  'turnover',
  'gainers',
  'losers',
  'price',
  'name',
] as const;

export type MarketSort = (typeof MARKET_SORTS)[number];

export interface MarketListing {
  id: string;
  market: Market;
  asset: Asset;
}

/** Larger values sort first. Plain numbers, because every tick sorts again. */
const SORT_VALUE_GETTERS = {
  turnover: (ticker: Ticker) => Number(ticker.turnover24h),
  gainers: (ticker: Ticker) => Number(ticker.change24hPct),
  losers: (ticker: Ticker) => -Number(ticker.change24hPct),
  price: (ticker: Ticker) => Number(ticker.last),
};

export function getAssetSearchNames(asset: Asset): string[] {
  return [asset.symbol, asset.name, asset.koreanName, ...asset.aliases];
}

export function searchMarkets(
  markets: readonly Market[],
  assets: Record<string, Asset>,
  query: string,
): MarketListing[] {
  // People also type a pair: BTC/KRW, or KRW-BTC as on Upbit.
  const assetQuery = query.trim().replace(/^krw[-/_]|[-/_](k|kr|krw)?$/i, '');
  return markets.flatMap(market => {
    const asset = assets[market.base];
    return asset && matchesSearch(assetQuery, getAssetSearchNames(asset))
      ? [{ id: market.id, market, asset }]
      : [];
  });
}

/** A market that has never traded sorts last, except by name. */
export function sortMarkets(
  listings: readonly MarketListing[],
  tickers: Record<string, Ticker>,
  sort: MarketSort,
  language: Language,
): MarketListing[] {
  if (sort === 'name') {
    const nameField = language === 'ko' ? 'koreanName' : 'name';
    return [...listings].sort((a, b) =>
      a.asset[nameField] < b.asset[nameField] ? -1 : 1,
    );
  }
  return listings
    .map(listing => {
      const ticker = tickers[listing.id];
      return {
        listing,
        value: ticker ? SORT_VALUE_GETTERS[sort](ticker) : -Number.MAX_VALUE,
      };
    })
    .sort((a, b) => b.value - a.value)
    .map(({ listing }) => listing);
}
