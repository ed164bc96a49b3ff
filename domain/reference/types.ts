import type { DecimalString } from '../money/decimal';

export type Language = 'en' | 'ko';

export const KRW = 'KRW';

export type Network =
  | 'bank'
  | 'bitcoin'
  | 'cardano'
  | 'dogecoin'
  | 'ethereum'
  | 'litecoin'
  | 'solana'
  | 'stellar'
  | 'tron'
  | 'xrpl'
  | 'zilliqa';

/** `id` equals `symbol`. */
export interface Asset {
  id: string;
  symbol: string;
  name: string;
  koreanName: string;
  /** Other names that search matches, such as 리플 for XRP. */
  aliases: string[];
  network: Network;
  decimals: number;
  requiredConfirmations: number;
  minWithdraw: DecimalString;
  withdrawFee: DecimalString;
  needsMemo: boolean;
  /** The coin's id at CoinGecko, for reference only. Absent for won. */
  coinGeckoId?: string;
}

export interface Market {
  id: string;
  base: string;
  quote: typeof KRW;
  /** The base asset's decimals, repeated so that matching reads one document. */
  qtyDecimals: number;
  tickSize: DecimalString;
  minOrderKrw: DecimalString;
  status: 'open' | 'halted';
}

/** Each rate is a fraction of the fill value: 0.0005 is 0.05%. */
export interface FeeRates {
  makerRate: DecimalString;
  takerRate: DecimalString;
  makerRebateRate: DecimalString;
}

export interface FeePlan extends FeeRates {
  id: string;
  name: string;
  koreanName: string;
  rewardDescription: string;
  koreanRewardDescription: string;
}
