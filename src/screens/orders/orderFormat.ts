import {
  formatAveragePrice,
  formatPrice,
} from '../../../domain/format/amounts';
import type { DecimalString } from '../../../domain/money/decimal';
import { KRW } from '../../../domain/reference/types';
import { useMarket } from '../../hooks/useMarketData';

export function formatAverageKrwPrice(price: DecimalString): string {
  return `${formatAveragePrice(price)} ${KRW}`;
}

/** Returns a formatter that pads a price to the market's tick: "5.20 KRW". */
export function useKrwPriceFormat(marketId: string) {
  const tickSize = useMarket(marketId)?.tickSize ?? '1';
  return (price: DecimalString) => `${formatPrice(price, tickSize)} ${KRW}`;
}
