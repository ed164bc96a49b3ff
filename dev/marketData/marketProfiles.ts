export interface MarketProfile {
  change24hPct: number;
  dailyTurnoverKrw: number;
  /** The standard deviation of a day's logarithmic return. */
  dailyVolatility: number;
}

function defineProfile(
  change24hPct: number,
  dailyTurnoverKrw: number,
  dailyVolatility: number,
): MarketProfile {
  return { change24hPct, dailyTurnoverKrw, dailyVolatility };
}

/** The sample 24-hour figures of each seeded market, by market id. */
export const MARKET_PROFILES: Record<string, MarketProfile> = {
  btc_krw: defineProfile(2.41, 184.25e9, 0.02),
  xrp_krw: defineProfile(-1.18, 121.75e9, 0.03),
  eth_krw: defineProfile(3.87, 96.45e9, 0.025),
  sol_krw: defineProfile(5.02, 48.95e9, 0.03),
  doge_krw: defineProfile(-2.71, 22.35e9, 0.04),
  ada_krw: defineProfile(0.66, 9.85e9, 0.035),
  ltc_krw: defineProfile(-0.43, 4.15e9, 0.03),
  zil_krw: defineProfile(7.6, 2.65e9, 0.045),
  usdt_krw: defineProfile(0.07, 2.25e9, 0.004),
  link_krw: defineProfile(1.54, 1.85e9, 0.035),
  xlm_krw: defineProfile(-0.96, 1.35e9, 0.035),
  trx_krw: defineProfile(0.25, 0.95e9, 0.025),
};
