import type { DecimalString } from '../money/decimal';
import { INITIAL_ASSETS } from './initialAssets';
import { getMarketId } from './marketId';
import { KRW, type Market } from './types';

const TICK_SIZES: Record<string, DecimalString> = {
  BTC: '1000',
  ETH: '1000',
  LTC: '100',
  ZIL: '0.01',
  XRP: '1',
  XLM: '1',
  SOL: '100',
  DOGE: '1',
  ADA: '1',
  TRX: '1',
  USDT: '1',
  LINK: '10',
};

export const INITIAL_MARKETS = INITIAL_ASSETS.flatMap((asset): Market[] => {
  const tickSize = TICK_SIZES[asset.symbol];
  if (tickSize === undefined) {
    return [];
  }
  return [
    {
      id: getMarketId(asset.symbol),
      base: asset.symbol,
      quote: KRW,
      qtyDecimals: asset.decimals,
      tickSize,
      minOrderKrw: '5000',
      status: 'open',
    },
  ];
});
